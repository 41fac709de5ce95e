import { colors } from '@/constants/theme';
import { markup, type Html } from '@/reports/html';
import { TYPES, type Type } from './text';

/** Lengths in CSS pixels that both the style sheet and the pagination use. */
export const SPACE = {
  margin: 40,
  slimMargin: 28,
  gap: 16,
  cellX: 8,
  cellY: 6,
  denseX: 4,
  denseY: 2,
  signature: 52,
  panel: 12,
  banner: 20,
  logoWidth: 132,
  logoHeight: 60,
  plate: 8,
  totalsWidth: 340,
  pageNumber: 110,
} as const;

const { gap, cellX, cellY, denseX, denseY, signature, panel, banner, logoWidth, logoHeight, plate, pageNumber } = SPACE;

const typeRules = Object.entries<Type>(TYPES).map(
  ([name, { size, leading, bold }]) =>
    markup`.${name}{font-size:${size}px;line-height:${leading}px;font-weight:${bold ? 700 : 400}}`,
);

/**
 * The body is as wide as the paper at 96 pixels an inch. WebKit would print narrower content larger than Chromium does,
 * but shrinks this to fit, so both come to one scale. Nothing has a fixed height, so nothing can be clipped.
 */
export const pageCss = (width: number, height: number, margin: number, paper: string): Html => markup`
@page{size:${paper};margin:0}
*{box-sizing:border-box;margin:0;padding:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
html{-webkit-text-size-adjust:none}
body{width:${width}px;font-family:Helvetica,Arial,Roboto,sans-serif;color:${colors.body};background:${colors.card};overflow-wrap:anywhere}
${typeRules}
.label,.small{color:${colors.secondary}}
.section,.figure,.strong{color:${colors.heading}}
p{white-space:pre-line}
svg{display:block}
.page{display:flex;flex-direction:column;min-height:${height}px;padding:${margin}px}
.page+.page{page-break-before:always}
main{flex:1 0 auto}
section{padding-top:${gap}px}
section>.section{padding-bottom:${cellY}px}
.split{display:flex;gap:${gap}px;align-items:center}
.split>div{flex:1;min-width:0}
.right{text-align:right}
.banner{padding:${banner}px;border-radius:12px;background:${colors.heading}}
.banner p{color:${colors.card}}
.banner .small,.banner .body{color:${colors.tint}}
.plate{flex:none;padding:${plate}px;border-radius:8px;background:${colors.card}}
.logo{display:block;height:${logoHeight}px;max-width:${logoWidth}px;object-fit:contain}
.running{padding-bottom:${cellY}px;border-bottom:2px solid ${colors.heading};align-items:flex-end}
.running+p{padding-top:${cellY}px}
.panel{display:flex;border-radius:8px;background:${colors.well}}
.panel+.panel{margin-top:${cellY}px}
.panel>div{padding:${panel}px}
.panel>div+div{border-left:1px solid ${colors.line}}
.stats-block .panel{background:${colors.tint}}
.stats-block .panel>div+div{border-color:${colors.tintLine}}
table{width:100%;table-layout:fixed;border-spacing:0}
th,td{padding:${cellY}px ${cellX}px;text-align:left;vertical-align:top}
.dense th,.dense td{padding:${denseY}px ${denseX}px}
td{border-bottom:1px solid ${colors.line}}
th{background:${colors.deep};vertical-align:bottom}
th .label{color:${colors.card}}
.striped{background:${colors.page}}
.pictured td{vertical-align:middle}
.heading{background:${colors.line}}
.minor p{color:${colors.deep}}
.sums{background:${colors.tint}}
.totals{margin-left:auto}
.totals .split{padding:${cellY}px ${cellX}px;justify-content:space-between}
.totals .band{margin-top:${cellY}px;padding:${panel}px ${cellX}px;border-radius:8px;background:${colors.tint}}
.band p{color:${colors.deep}}
.tags{display:flex}
.tag{padding:${panel}px;border:1px dashed ${colors.fieldLine}}
.signatures{align-items:flex-start;gap:${3 * gap}px;padding-top:${signature}px}
.signatures>div{padding-top:${cellY}px;border-top:1px solid ${colors.heading}}
footer.split{margin-top:${gap}px;padding-top:${cellY}px;border-top:1px solid ${colors.line};align-items:flex-end}
footer>p{width:${pageNumber}px}
`;
