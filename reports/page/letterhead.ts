import { factsOf, linesOf, oneLine } from '@/reports/heading';
import { markup, type Html } from '@/reports/html';
import type { Branding, Heading } from '@/reports/types';
import { panels } from './blocks';
import { SPACE } from './styles';
import { paragraph, stacked, tallest, type Box } from './text';

const MOST_LINES = 6;

/** Small lines as they were typed, or run together where there are too many for the head or foot of a page. */
function smallPrint(text: string, width: number): Box {
  const lines = linesOf(text);
  return stacked(
    (lines.length > MOST_LINES ? [lines.join(' · ')] : lines).map((line) => paragraph(line, 'small', width)),
  );
}

/** The first page's banner and strip of facts. With no company to name, the title takes its place on the left. */
export function firstHead(heading: Heading, branding: Branding, date: Date, width: number): Box {
  const { logo, companyName, contactLines } = branding;
  const plateRoom = logo ? SPACE.logoWidth + 2 * SPACE.plate + SPACE.gap : 0;
  const half = (width - 2 * SPACE.banner - plateRoom - SPACE.gap) / 2;
  const sender = stacked([paragraph(oneLine(companyName), 'figure', half), smallPrint(contactLines, half)]);
  const title = stacked([paragraph(heading.title, 'title', half), paragraph(oneLine(heading.subject), 'body', half)]);
  const plate = logo && markup`<figure class="plate"><img class="logo" src="${logo}" alt="Logo"></figure>`;
  const words = sender.height
    ? markup`<div>${sender.html}</div><div class="right">${title.html}</div>`
    : markup`<div>${title.html}</div>`;
  const facts = stacked(panels(factsOf(heading, date), 'strong', width, 5));
  const bannerHeight = Math.max(tallest([sender, title]), logo ? SPACE.logoHeight + 2 * SPACE.plate : 0);
  return {
    html: markup`<header><div class="banner split">${plate}${words}</div><section>${facts.html}</section></header>`,
    height: bannerHeight + 2 * SPACE.banner + SPACE.gap + facts.height,
  };
}

/** The line that opens each later page. */
export function runningHead({ title, subject, edition }: Heading, { companyName }: Branding, width: number): Box {
  const half = (width - SPACE.gap) / 2;
  const sides = [
    paragraph(oneLine(companyName) || title, 'strong', half),
    paragraph(oneLine([oneLine(companyName) && title, edition, subject].filter(Boolean).join(' · ')), 'body', half),
  ];
  return {
    html: markup`<header class="running split"><div>${sides[0].html}</div><div class="right">${sides[1].html}</div></header>`,
    height: tallest(sides) + SPACE.cellY + 2,
  };
}

/** The head of a working print's first page: the running head, with the facts and the contact lines under it. */
export function slimHead(heading: Heading, branding: Branding, date: Date, width: number): Box {
  const { logo, contactLines } = branding;
  const words = width - (logo ? SPACE.logoWidth + SPACE.gap : 0);
  const facts = factsOf(heading, date).map(({ label, value }) => `${label}: ${value}`);
  const { html, height } = stacked([
    runningHead(heading, branding, words),
    paragraph(facts.join(' · '), 'body', words),
    paragraph(linesOf(contactLines).join(' · '), 'small', words),
  ]);
  const picture = logo && markup`<img class="logo" src="${logo}" alt="Logo">`;
  return {
    html: markup`<div class="split">${picture}<div>${html}</div></div>`,
    height: Math.max(height + SPACE.cellY, logo ? SPACE.logoHeight : 0),
  };
}

export function footOf(
  { footer }: Branding,
  width: number,
): { height: number; on: (page: number, of: number) => Html } {
  const words = smallPrint(footer, width - SPACE.gap - SPACE.pageNumber);
  return {
    height: tallest([words, paragraph('Page', 'small', SPACE.pageNumber)]) + SPACE.gap + SPACE.cellY + 1,
    on: (page, of) =>
      markup`<footer class="split"><div>${words.html}</div><p class="small right">Page ${page} of ${of}</p></footer>`,
  };
}
