import { leftText, marksText, offcutText, piecesText, proofText, stockText } from '@/calculators/cutting/describe';
import type { Stock } from '@/calculators/cutting/lists';
import type { BarPattern, Purchase, SizeOrder, SteelOrder } from '@/calculators/cutting/order';
import { stretchesOf } from '@/calculators/cutting/picture';
import { showWeight, unbroken } from '@/calculators/schedule/show';
import { colors } from '@/constants/theme';
import { counted, formatNumber } from '@/functions/measure/format';
import { roundTo } from '@/functions/measure/rounding';
import type { Display } from '@/types/basis';
import { right } from './columns';
import { markup, type Html } from './html';
import type { Block, Cell } from './types';

const BAR_HEIGHT = 20;
const FONT_SIZE = 10;

function barSvg(pattern: BarPattern, stock: Stock, width: number): Html {
  const pieces = stretchesOf(pattern, stock, width, FONT_SIZE).map(
    ({ x, width: each, color, label }) =>
      markup`<rect x="${roundTo(x, 1)}" width="${roundTo(each, 1)}" height="${BAR_HEIGHT}" fill="${color}"/>${
        label && markup`<text x="${roundTo(x + each / 2, 1)}" y="14" stroke="none">${label}</text>`
      }`,
  );
  return markup`<svg width="${width}" height="${BAR_HEIGHT}" display="block" font-size="${FONT_SIZE}" font-weight="bold" text-anchor="middle" fill="${colors.card}" stroke="${colors.card}"><rect x="1" y="1" width="${width - 2}" height="${BAR_HEIGHT - 2}" stroke="${colors.fieldLine}" stroke-dasharray="3 2"/>${pieces}</svg>`;
}

function patternTable({ size, bars, patterns }: SizeOrder, stock: Stock, display: Display): Block {
  const row = (pattern: BarPattern, at: number): Cell[] => [
    String(at + 1),
    { text: formatNumber(pattern.repeat, display.decimalMark), strong: true },
    { paint: (width) => barSvg(pattern, stock, width), height: BAR_HEIGHT },
    pattern.cuts.map((cut) => `${unbroken(piecesText(cut, display))} for ${marksText(cut, display)}`).join('; '),
    leftText(pattern, display),
  ];
  return {
    kind: 'table',
    title: `Cutting ${size.label}: ${counted(bars, 'bar', display.decimalMark)} of ${stock.label}`,
    dense: true,
    columns: [
      { label: 'No' },
      right('Bars'),
      { label: 'Pattern', width: 280 },
      { label: 'From each bar', grow: 1 },
      right('Offcut'),
    ],
    rows: patterns.map((pattern, at) => () => row(pattern, at)),
  };
}

/** The bars to buy, then each size's patterns. */
export function cuttingSections(order: SteelOrder, display: Display): Block[] {
  const { stock, sizes } = order;
  const cells = (name: string, purchase: Purchase): Cell[] => [
    name,
    { text: formatNumber(purchase.bars, display.decimalMark), strong: true },
    showWeight(purchase.kg, display),
    showWeight(purchase.netKg, display),
    offcutText(purchase, display),
    proofText(purchase, display),
  ];
  const summary: Block = {
    kind: 'table',
    title: `Cutting plan: ${stockText(stock, display)}`,
    dense: true,
    unbroken: true,
    columns: [{ label: 'Size' }, ...['Bars to buy', 'Weight to buy', 'Net weight', 'Offcut', 'Plan'].map(right)],
    rows: [...sizes.map((size) => cells(size.size.label, size)), { sums: cells('Total', order) }],
  };
  return [summary, ...sizes.map((size) => patternTable(size, stock, display))];
}
