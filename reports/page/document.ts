import { fileNameOf } from '@/reports/heading';
import { markup } from '@/reports/html';
import type { Branding, Report } from '@/reports/types';
import { flowOf } from './blocks';
import { firstHead, footOf, runningHead } from './letterhead';
import { paginate } from './paginate';
import { SPACE, styleSheet } from './styles';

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

/** Lays a report out on numbered pages under the company's letterhead. The page can fetch and run nothing. */
export function printableOf(report: Report, branding: Branding, date: Date): Printable {
  const [short, long] = PAPER_POINTS[branding.paper];
  const [width, height] = report.landscape ? [long, short] : [short, long];
  const pageWidth = Math.floor(width * PIXELS_PER_POINT);
  const pageHeight = Math.floor(height * PIXELS_PER_POINT) - SHORTFALL;
  const inner = pageWidth - 2 * SPACE.margin;

  const first = firstHead(report, branding, date, inner);
  const later = runningHead(report, branding, inner);
  const foot = footOf(branding, inner);
  const room = pageHeight - 2 * SPACE.margin - foot.height;
  const flows = report.blocks.map((block) => flowOf(block, inner));
  const pages = paginate(flows, room - first.height, room - later.height).map(
    (body, at, all) =>
      markup`<div class="page">${(at ? later : first).html}<main>${body}</main>${foot.on(at + 1, all.length)}</div>`,
  );

  const fileName = fileNameOf(report, date, 'pdf');
  const paper = `${branding.paper} ${report.landscape ? 'landscape' : 'portrait'}`;
  const html = markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${pageWidth}"><meta name="format-detection" content="telephone=no">
<title>${fileName.slice(0, -'.pdf'.length)}</title><style>${styleSheet(pageWidth, pageHeight, paper)}</style>
</head><body>${pages}</body></html>`;
  return { html: String(html), width, height, fileName };
}
