import { markup, type Html } from '@/reports/html';
import type { Block, Stats, Totals } from '@/reports/types';
import type { Flow, Strip } from './paginate';
import { SPACE } from './styles';
import { tableParts } from './table';
import { paragraph, stacked, tallest, textWidth, type Box, type TypeName } from './text';

const PANEL_TRIM = 2 * SPACE.panel + 1;

/** Labelled values side by side, in rows of at most `across`. A longer value gets a wider place. */
export function panels(all: Stats['stats'], type: TypeName, width: number, across: number): Box[] {
  const perRow = Math.ceil(all.length / Math.ceil(all.length / across));
  const rows: Box[] = [];
  for (let first = 0; first < all.length; first += perRow) {
    const stats = all.slice(first, first + perRow);
    const wanted = stats.map(({ value }) => Math.min(Math.max(textWidth(value, type) + PANEL_TRIM, 120), 320));
    const scale = width / wanted.reduce((sum, one) => sum + one);
    const places = stats.map(({ label, value, note }, at): Box => {
      const outer = Math.floor(wanted[at] * scale);
      const inner = outer - PANEL_TRIM;
      const { html, height } = stacked([
        paragraph(label.toUpperCase(), 'label', inner),
        paragraph(value, type, inner),
        paragraph(note, 'small', inner),
      ]);
      return { html: markup`<div style="width:${outer}px">${html}</div>`, height };
    });
    rows.push({
      html: markup`<div class="panel">${stacked(places).html}</div>`,
      height: tallest(places) + PANEL_TRIM + SPACE.cellY,
    });
  }
  return rows;
}

function totalsStrip({ lines, total, note }: Totals, room: number): Strip {
  const trim = 2 * SPACE.cellX + SPACE.gap;
  const needed = trim + textWidth(total.label, 'section') + textWidth(total.value, 'figure');
  const width = Math.min(room, Math.max(SPACE.totalsWidth, needed));
  const line = ({ label, value }: Totals['total'], band?: boolean): Box => {
    const [labelType, valueType] = band ? (['section', 'figure'] as const) : (['body', 'strong'] as const);
    const labelWidth = Math.max(width - trim - textWidth(value, valueType), width / 4);
    const sides = [paragraph(label, labelType, labelWidth), paragraph(value, valueType, width - trim - labelWidth)];
    return {
      html: markup`<div class="split${band && ' band'}">${stacked(sides).html}</div>`,
      height: tallest(sides) + (band ? 2 * SPACE.panel + SPACE.cellY : 2 * SPACE.cellY),
    };
  };
  const small = paragraph(note, 'small', width - trim);
  const remark = note
    ? { html: markup`<div class="split">${small.html}</div>`, height: small.height + 2 * SPACE.cellY }
    : small;
  const { html, height } = stacked([...lines.map((one) => line(one)), line(total, true), remark]);
  return { html: markup`<div class="totals" style="width:${width}px">${html}</div>`, height, staysWithLast: true };
}

/** Measures a block for a page whose content is `width` wide. */
export function flowOf(block: Block, width: number): Flow {
  const title = block.kind === 'totals' ? undefined : block.title;
  const titled = (continued: boolean): Box =>
    paragraph(title && continued ? `${title} (continued)` : title, 'section', width);
  const flow = (strips: Strip[], headHeight = 0, wrap = (inside: Html[]): Html | Html[] => inside): Flow => ({
    strips,
    frameHeight: SPACE.gap + (title ? titled(true).height + SPACE.cellY : 0) + headHeight,
    frame: (inside, continued) =>
      markup`<section class="${block.kind}-block">${titled(continued).html}${wrap(inside)}</section>`,
  });

  switch (block.kind) {
    case 'table': {
      const { head, strips } = tableParts(block, width);
      return flow(strips, head.height, (rows) => markup`<table>${head.html}<tbody>${rows}</tbody></table>`);
    }
    case 'totals':
      return flow([totalsStrip(block, width)]);
    case 'stats':
      return flow(panels(block.stats, 'figure', width, 4));
    case 'text':
      return flow(block.lines.map((line) => paragraph(line, 'body', width)));
  }
}
