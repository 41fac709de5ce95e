import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { issuedCopy } from '@/functions/quote/revisions';
import { launchChromium } from '../support/browser';
import { readPdf, readSpreadsheet, withoutResults } from '../support/documents';
import { everyReport } from '../support/everyReport';
import { revisionOf } from '../support/quotes';
import { billOf, brandingOf, documentsOf, fileOf, pageOf, projectOf } from '../support/reports';
import { LOGO, times } from '../unit/storage/samples';

let browser;
before(async () => (browser = await launchChromium()));
after(() => browser.close());

const print = (report, branding, name) => readPdf(browser, pageOf(report, branding).html, name);
const count = (text, part) => text.split(part).length - 1;

for (const [paper, points] of Object.entries({ A4: [595, 842], Letter: [612, 792] })) {
  test(`a long bill on ${paper} has its heads, footer and number on every page, and each line once`, async () => {
    const words = (at) => 'cut, bent and fixed in position '.repeat(at % 7);
    const lines = times(150, (at) => ({ description: `Item${at}x ${words(at)}End${at}x`, quantity: 2, rate: 1000.25 }));
    const branding = brandingOf('Apex Builders', { paper, footer: 'Valid for 30 days', logo: LOGO });
    const pdf = await print(billOf(lines, {}, '₹').report(), branding, `bill-${paper}`);

    assert.deepEqual([pdf.points, pdf.overflows, pdf.images], [points, [], 1]);
    assert.ok(pdf.pages.length > 4);
    pdf.pages.forEach((page, at) => {
      const parts = ['Apex Builders', 'No Description Qty Unit Rate (₹) Amount (₹)', 'Valid for 30 days'];
      for (const part of [...parts, `Page ${at + 1} of ${pdf.pages.length}`]) assert.ok(page.includes(part), part);
    });
    lines.forEach((_, at) => assert.deepEqual([count(pdf.text, `Item${at}x`), count(pdf.text, `End${at}x`)], [1, 1]));
    assert.match(pdf.pages.at(-1), /End149x.*Subtotal ₹3,00,075.00.*\(18%\) ₹54,013.50.*Grand total ₹3,54,088.50/s);
  });
}

test('no page outgrows its paper with the longest texts and the largest amounts', async () => {
  const alphabets = ['W', 'mw ', 'il ', 'ABC DEF', 'rtf-1 ', '🏗', 'निर्माण ', 'خرسانة ', '鉄筋', 'கட்டிடம் ', 'a\n'];
  for (const [at, alphabet] of alphabets.entries()) {
    const text = (length) => alphabet.repeat(length).slice(0, length);
    const lengths = [...fc.sample(fc.integer({ min: 1, max: 200 }), { seed: at, numRuns: 24 }), 2000];
    const figure = at % 2 ? 999_999_999.99 : 12.5;
    const lines = lengths.map((length) => ({
      description: text(length),
      unit: text(20),
      quantity: figure,
      rate: figure,
    }));
    const clientCopy = { title: 'Quotation', detail: 'lines', number: text(30), terms: text(4000), signature: true };
    const sections = [{ id: 's', name: text(80), calculationIds: [] }];
    const more = { name: text(80), client: text(80), location: text(80), taxName: text(20), clientCopy, sections };
    const issued = ['A', 'B'].map((letter, last) => {
      const items = lines.with(last, { ...lines.at(-1), sectionId: 's', exempt: true });
      return revisionOf(letter, projectOf(items, more, text(8)), { listsChanges: true, letterhead: {} });
    });
    const bill = documentsOf(issuedCopy(issued, issued[1]));
    const branding = brandingOf(text(400), { companyName: text(80), logo: LOGO, paper: at % 3 ? 'A4' : 'Letter' });
    const pdf = await print(bill.report(), branding, 'bill-longest');
    assert.deepEqual(pdf.overflows, [], alphabet);
    assert.ok(pdf.text.includes(`Page ${pdf.pages.length} of ${pdf.pages.length}`), alphabet);
  }
});

const LATIN = ['=SUM(1;2)', '<b>x</b>&amp;', `"R&D's"]]>`, '</style><img src=x>', '_x0041_', '+1 @2', '007', '$& ${a}'];
const TEXTS = [...LATIN, 'शर्मा निर्माण', 'شركة البناء', 'Crane 🏗️👷🏽‍♀️'];
const ALL = [...TEXTS, 'bell\u0007\u001b\ud83d'];
const textAt = (row) => ALL[row % ALL.length];
const EXPECTED = [...TEXTS, 'bell'];

/** The paragraphs of a page as the browser parsed it, which keeps scripts that a PDF holds only as shaped glyphs. */
async function paragraphsOf(html) {
  const page = await browser.newPage();
  await page.setContent(html);
  assert.equal(await page.locator('b, img, script').count(), 0);
  const paragraphs = await page.locator('p').allTextContents();
  await page.close();
  return paragraphs;
}

test('users’ text is the same text in every PDF', async () => {
  const reports = everyReport(ALL.length * 4, textAt);
  for (const [name, { report }] of Object.entries(reports)) {
    const { html } = pageOf(report(), brandingOf(ALL.join(' ')));
    const rows = (await paragraphsOf(html)).filter((text) => text !== EXPECTED.join(' '));
    for (const text of EXPECTED)
      assert.ok(
        rows.some((row) => row.includes(text)),
        `${name}: ${text}`,
      );
    const pdf = await readPdf(browser, html, `text-${name}`);
    assert.deepEqual(pdf.overflows, [], name);
    for (const text of LATIN) assert.ok(pdf.text.includes(text), `${name}: ${text}`);
  }
});

test('users’ text is the same text in the head, the units and the currency of a bill', async () => {
  for (const [at, text] of ALL.entries()) {
    const bill = billOf([{ description: text, unit: text }], { name: text, client: text, location: text }, text);
    const paragraphs = await paragraphsOf(pageOf(bill.report(), brandingOf(text)).html);
    // Company, contact, subject, three facts, description, unit and footer.
    assert.equal(paragraphs.filter((each) => each === EXPECTED[at]).length, 9, text);
    assert.ok(paragraphs.includes(`Amount (${EXPECTED[at]})`), text);
  }
});

for (const format of ['xls', 'xlsx'] as const) {
  test(`users’ text is the same text in each .${format}, and figures are numbers`, async () => {
    const branding = brandingOf(ALL.join('\n'), { companyName: ALL[0] });
    const read = ({ workbook }) => readSpreadsheet(withoutResults(fileOf(format, workbook(), branding)));

    const lines = ALL.map((text) => ({ description: text, unit: text, quantity: 1.005, rate: 1 }));
    const { BOQ } = read(billOf(lines, { name: ALL.join(''), client: ALL[1], taxPct: 12.5 }, '=1&'));
    const small = EXPECTED.map((text) => [text]);
    assert.deepEqual(BOQ, [
      ...[[ALL[0]], ...small, ['Bill of quantities'], [EXPECTED.join('')]],
      ...[
        ['Client', ALL[1]],
        ['Currency', '=1&'],
        ['Date', '2 Mar 2026'],
      ],
      ['No', 'Description', 'Qty', 'Unit', 'Rate', 'Amount'],
      ...EXPECTED.map((text, at) => [at + 1, text, 1.005, text, 1, 1.01]),
      ['', 'Subtotal', '', '', '', 12.12],
      ['', 'Tax', 12.5, '%', '', 1.52],
      ['', 'Grand total', '', '', '', 13.64],
      ...small,
    ]);

    const sheets = read(everyReport(ALL.length * 4, textAt).schedule);
    for (const name of ['Schedule', 'By member']) {
      const members = sheets[name].filter((row) => row.length > 2).map(([member]) => member);
      assert.deepEqual([...new Set(members)].slice(1, -1), EXPECTED, name);
    }
  });
}
