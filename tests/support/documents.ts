// Reads reports back with other people's programs: Chromium and Poppler for PDFs, LibreOffice for spreadsheets.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { Browser, Page } from 'playwright-core';

const OUTPUT = 'test-output';
const run = (command: string, ...args: string[]) => execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });

function keep(name: string, content: string | Uint8Array) {
  mkdirSync(OUTPUT, { recursive: true });
  writeFileSync(join(OUTPUT, name), content);
  return join(OUTPUT, name);
}

/** The page that the app sends to the print dialog when `act` is done. */
export async function printedPage(page: Page, act: () => Promise<unknown>): Promise<string> {
  await page.evaluate(`window.printed = undefined;
    document.addEventListener('load', ({ target }) => {
      if (target.title === 'Report') target.contentWindow.print = () => (window.printed = target.srcdoc);
    }, true);`);
  await act();
  return (await page.waitForFunction('window.printed')).jsonValue() as Promise<string>;
}

/** Prints a page to test-output/<name>.pdf and reads that file. `overflows` lists pages that outgrew their paper. */
export async function readPdf(browser: Browser, html: string, name: string) {
  const page = await browser.newPage();
  await page.setContent(html);
  const overflows = await page.$$eval('.page', (pages) =>
    pages.flatMap((one, at) => {
      const tooTall = one.clientHeight > Number.parseInt(getComputedStyle(one).minHeight);
      const tooWide = [...one.querySelectorAll('p')].some((text) => text.scrollWidth > text.clientWidth + 1);
      return tooTall || tooWide || one.scrollWidth > one.clientWidth ? [at + 1] : [];
    }),
  );
  const path = keep(`${name}.pdf`, await page.pdf({ preferCSSPageSize: true }));
  await page.close();
  const [width, height] = /Page size: +([\d.]+) x ([\d.]+)/.exec(run('pdfinfo', path))!.slice(1).map(Number);
  const pages = run('pdftotext', '-layout', path, '-')
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/[ \u00a0]+/g, ' '));
  const images = run('pdfimages', '-list', path).match(/^ *\d+ +\d+ image /gm)?.length ?? 0;
  return { path, pages, text: pages.join('\n'), points: [Math.round(width), Math.round(height)], images, overflows };
}

/** The file that the app downloads when `act` is done. */
export async function downloaded(page: Page, act: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return { name: download.suggestedFilename(), content: readFileSync(await download.path()) };
}

/** A spreadsheet without the stored results of its formulas, so that whoever opens it has to work them out. */
export function withoutResults({ name, content }: { name: string; content: string | Uint8Array }) {
  const stripped = (xml: string) => xml.replace(/(<\/f>)<v>[^<]*<\/v>|(ss:Formula="[^"]*">)<Data.*?<\/Data>/g, '$1$2');
  if (name.endsWith('.xls')) return { name, content: stripped(content.toString()) };
  const parts = Object.entries(unzipSync(content as Uint8Array));
  return {
    name,
    content: zipSync(Object.fromEntries(parts.map(([path, part]) => [path, strToU8(stripped(strFromU8(part)))]))),
  };
}

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function cellOf(attributes: string, inside = ''): string | number {
  const figure = /office:value="([^"]+)"/.exec(attributes);
  if (figure) return Number(figure[1]);
  return [...inside.matchAll(/<text:p\/>|<text:p>(.*?)<\/text:p>/gs)]
    .map(([, line = '']) => line)
    .join('\n')
    .replace(/<text:s(?: text:c="(\d+)")?\/>/g, (_, count = 1) => ' '.repeat(count))
    .replace(/<text:tab\/>/g, '\t')
    .replace(/<text:line-break\/>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&(\w+);/g, (_, entity) => ENTITIES[entity]);
}

function rowOf(xml: string) {
  const cells = [...xml.matchAll(/<table:table-cell([^>]*?)(?:\/>|>(.*?)<\/table:table-cell>)/gs)];
  const row = cells.flatMap(([, attributes, inside]) =>
    Array(Number(/columns-repeated="(\d+)"/.exec(attributes)?.[1] ?? 1)).fill(cellOf(attributes, inside)),
  );
  while (row.at(-1) === '') row.pop();
  return row as (string | number)[];
}

/** Each sheet's rows by its name, as LibreOffice reads them: numeric cells are numbers, and empty rows are left out. */
export function readSpreadsheet({ name, content }: { name: string; content: string | Uint8Array }) {
  const folder = mkdtempSync(join(tmpdir(), 'spreadsheet-'));
  try {
    const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
    run('soffice', profile, '--headless', '--convert-to', 'fods', '--outdir', folder, keep(name, content));
    const xml = readFileSync(join(folder, name.replace(/\w+$/, 'fods')), 'utf8');
    const sheets = [...xml.matchAll(/<table:table table:name="([^"]*)".*?<\/table:table>/gs)];
    const rowsOf = (sheet: string) => sheet.split('<table:table-row').slice(1).map(rowOf);
    return Object.fromEntries(sheets.map(([sheet, tab]) => [tab, rowsOf(sheet).filter((row) => row.length)]));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
