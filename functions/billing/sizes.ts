import { BAR_SIZES, type BarSize } from '@/data/barSizes';
import { UNITS, type UnitId } from '@/data/units';
import { sureUnit } from './unitNames';

type Bound = (size: number, limit: number, upper: number) => boolean;

/** How a range is worded, with `n` for each size in it. "Above 12" leaves 12 out; "12 and above" takes it in. */
const RANGES: [RegExp, Bound][] = [
  [/^(from )?n (-|to|up ?to) n$/, (size, least, most) => size >= least && size <= most],
  [/^(above|over) n (and )?(to|up ?to) n$/, (size, limit, most) => size > limit && size <= most],
  [/^(above|over|(more|larger|greater) than|>) n$/, (size, limit) => size > limit],
  [/^(below|under|(less|smaller) than|<) n$/, (size, limit) => size < limit],
  [/^((from|≥|>=) n|n ((and|or|&) (above|over|up|larger|more)|\+))$/, (size, least) => size >= least],
  [/^((up ?to|≤|<=) n|n (and|or|&) (below|under|smaller|less))$/, (size, most) => size <= most],
];
const LIST = /^n( (, |\/ |& |and |or )?n)*$/;

/** The bars that a text names, if all of it is understood: "#5", "T12", "8-12 mm", "8, 10 mm", "above 12 mm". */
export function barSizesIn(text: string): BarSize[] | undefined {
  const marked = text
    .toLowerCase()
    .replace(/[–—]/g, '-')
    .replace(/\b([1-7])\/([248])(?!\d) ?(["”″]|in(ch)?\b\.?)?/g, (_, top, bottom) => `#${(8 * top) / bottom}`)
    .replace(/\bno\.? ?(?=\d)/g, '#')
    .replace(/(# ?\d+) \(?\d+(\.\d)? ?mm\)?/g, '$1')
    .replace(/(?:\b[tyhrn]|[øφ⌀] ?)(\d\d?)(?!\d)/g, '$1mm')
    .replace(/dia(meter)?\b\.?|[øφ⌀]/g, 'mm');
  const [us, metric] = [marked.includes('#'), marked.includes('mm')];
  if (us === metric) return undefined;
  const numbers = marked.match(/\d+/g)?.map(Number) ?? [];
  const wording = marked.replace(/#|mm/g, ' ').replace(/\d+/g, ' n ').replace(/\s+/g, ' ').trim();
  const sizes = BAR_SIZES[us ? 'imperial' : 'metric'];
  if (LIST.test(wording)) {
    const listed = sizes.filter(({ number }) => numbers.includes(number));
    return listed.length > 0 && listed.length === new Set(numbers).size ? listed : undefined;
  }
  const within = RANGES.find(([pattern]) => pattern.test(wording))?.[1];
  const found = sizes.filter(({ number }) => within?.(number, numbers[0], numbers[1]));
  return found.length > 0 ? found : undefined;
}

const SIDE = /^(\d+(?:\.\d+)?) ?(mm|cm|m|in(?:ch)?|"|ft|')?\.?$/;
const SIDE_UNITS: readonly UnitId[] = ['mm', 'cm', 'm', 'in', 'ft'];

/** The sides in "600 × 300 mm", in millimetres and smallest first. With no unit, there is one reading for each. */
export function sidesIn(text: string): number[][] | undefined {
  const sides = text.split(/[x×*]/i).map((side) => SIDE.exec(side.trim().toLowerCase()));
  if (sides.length < 2 || sides.length > 3 || !sides.every((side) => side !== null)) return undefined;
  const named = sides.map(([, , spelling]) => (spelling === '"' ? 'in' : sureUnit(spelling ?? '')));
  const last = named.findLast(Boolean);
  return (last ? [last] : SIDE_UNITS).map((unit) =>
    sides.map(([, digits], at) => 1000 * Number(digits) * UNITS[named[at] ?? unit].factor).sort((a, b) => a - b),
  );
}
