import type { Pausing } from '@/functions/steps';
import { markup, type Html } from '@/reports/html';
import type { Block, Signatures, Stats, Totals } from '@/reports/types';
import type { Flow, Strip } from './paginate';
import { SPACE } from './styles';
import { tableParts } from './table';
import { tagStrips } from './tags';
import { cutText, paragraph, stacked, tallest, textWidth, type Box, type TypeName } from './text';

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

function textStrip(text: string, width: number): Strip {
  const cut: Strip['cut'] = (room) => {
    const parts = cutText(text, 'body', width, room);
    return parts && [textStrip(parts[0], width), textStrip(parts[1], width)];
  };
  return { ...paragraph(text, 'body', width), cut };
}

/** No page gets the first or the last of several lines alone. */
const textStrips = (lines: string[], width: number): Strip[] =>
  lines.map((line, at) => ({
    ...textStrip(line, width),
    staysWithNext: at < lines.length - 1 && (at === 0 || at === lines.length - 2),
  }));

function signatureStrip({ parties }: Signatures, width: number): Strip {
  const each = width / parties.length - 3 * SPACE.gap;
  const places = parties.map((party) =>
    stacked([paragraph(party, 'strong', each), paragraph('Signature and date', 'small', each)]),
  );
  return {
    html: markup`<div class="split signatures">${places.map(({ html }) => markup`<div>${html}</div>`)}</div>`,
    height: tallest(places) + SPACE.signature + SPACE.cellY + 1,
    staysWithLast: true,
  };
}

/** Measures a block for pages that have `width` by at least `room` for their content. */
export function* flowOf(block: Block, width: number, room: number): Pausing<Flow> {
  const title = 'title' in block ? block.title : undefined;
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
      const { head, strips } = yield* tableParts(block, width);
      const look = block.dense && 'dense';
      return flow(
        block.unbroken ? strips.map((strip, at) => ({ ...strip, staysWithLast: at > 0 })) : strips,
        head.height,
        (rows) => markup`<table class="${look}">${head.html}<tbody>${rows}</tbody></table>`,
      );
    }
    case 'tags':
      return flow(yield* tagStrips(block, width, room - SPACE.gap));
    case 'totals':
      return flow([totalsStrip(block, width)]);
    case 'stats':
      return flow(panels(block.stats, 'figure', width, 4));
    case 'text':
      return flow(textStrips(block.lines, width));
    case 'signatures':
      return flow([signatureStrip(block, width)]);
  }
}
