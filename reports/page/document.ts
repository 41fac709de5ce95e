import { inSteps, type Pausing, type Steps } from '@/functions/steps';
import { fileNameOf, stationeryOf } from '@/reports/heading';
import { markup } from '@/reports/html';
import type { Block, Branding, Report } from '@/reports/types';
import { flowOf } from './blocks';
import { firstHead, footOf, runningHead, slimHead } from './letterhead';
import { paginate, type Flow } from './paginate';
import { SPACE, pageCss } from './styles';
import { NOTHING } from './text';

/** A page to print. Its width and height are in points. */
export interface Printable {
  html: string;
  width: number;
  height: number;
  fileName: string;
}

const PAPER_POINTS = { A4: [595, 842], Letter: [612, 792] } as const;
const PIXELS_PER_POINT = 96 / 72;
/** A page is this much shorter than its paper, so that an engine's rounding never starts a blank one. */
const SHORTFALL = 6;

function* layOutPages(report: Report, branding: Branding, date: Date): Pausing<Printable> {
  const [short, long] = PAPER_POINTS[branding.paper];
  const [width, height] = report.landscape ? [long, short] : [short, long];
  const pageWidth = Math.floor(width * PIXELS_PER_POINT);
  const pageHeight = Math.floor(height * PIXELS_PER_POINT) - SHORTFALL;
  const margin = report.slim || report.bare ? SPACE.slimMargin : SPACE.margin;
  const inner = pageWidth - 2 * margin;

  const first = report.bare ? NOTHING : (report.slim ? slimHead : firstHead)(report, branding, date, inner);
  const later = report.bare ? NOTHING : runningHead(report, branding, inner);
  const foot = footOf(branding, inner);
  const room = pageHeight - 2 * margin - foot.height;
  const flows: Flow[] = [];
  for (const block of report.blocks) flows.push(yield* flowOf(block, inner, room - first.height));
  const pages = (yield* paginate(flows, room - first.height, room - later.height)).map(
    (body, at, all) =>
      markup`<div class="page">${(at ? later : first).html}<main>${body}</main>${foot.on(at + 1, all.length)}</div>`,
  );

  const fileName = fileNameOf(report, date, 'pdf');
  const paper = `${branding.paper} ${report.landscape ? 'landscape' : 'portrait'}`;
  const html = markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${pageWidth}"><meta name="format-detection" content="telephone=no">
<title>${fileName.slice(0, -'.pdf'.length)}</title><style>${pageCss(pageWidth, pageHeight, margin, paper)}</style>
</head><body>${pages}</body></html>`;
  return { html: String(html), width, height, fileName };
}

/** A row is made, then laid out. */
const pausesIn = (block: Block): number =>
  block.kind === 'table' ? 2 * block.rows.length : block.kind === 'tags' ? block.tags.length : 0;

/** Lays a report out on numbered pages under the company's letterhead. The page can fetch and run nothing. */
export const printableOf = (report: Report, branding: Branding, today: Date): Steps<Printable> =>
  inSteps(
    layOutPages(report, ...stationeryOf(report, branding, today)),
    report.blocks.reduce((sum, block) => sum + pausesIn(block), 1),
  );
