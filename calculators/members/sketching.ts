import { SHORT_UNIT } from '@/data/units';
import { formatMeasure } from '@/functions/measure/format';
import type { EndZone } from '@/functions/members/links';
import type { Counted, Run } from '@/functions/members/types';
import { barsInSpan } from '@/functions/rebar/barCount';
import { spread } from '@/functions/rebar/sectionParts';
import type { DimensionLine, Point } from '@/types/drawing';
import type { Drawn } from './types';

/** More bars than this in a section would only paint a solid line. */
const MOST_BARS = 40;

/** A bar's diameter as it is drawn in a section of this size: true, unless it would vanish or fill the section. */
export const drawnDiameter = (diameter: number, section: number): number =>
  Math.min(Math.max(diameter, section / 24), section / 6);

export const drawnCover = ({ values }: Drawn, section: number): number =>
  Math.min(Math.max(values.cover ?? 0, section / 10), section / 4);

/** A section's sides, with the thinner one stretched to at least `1 / most` of the other. */
export const stretched = (width: number, height: number, most: number): [number, number] => [
  Math.max(width, height / most),
  Math.max(height, width / most),
];

/** One diameter for each bar of these groups, in order. */
export const diametersOf = (groups: readonly Counted[]): number[] =>
  groups
    .flatMap(({ size, count }) => Array<number>(Math.min(count, MOST_BARS)).fill(size.diameter))
    .slice(0, MOST_BARS);

/** Puts the first items at the two ends of a row, and the last in its middle. */
export const endsFirst = <T>(items: readonly T[]): T[] => [
  ...items.filter((_, at) => at % 2 === 0),
  ...items.filter((_, at) => at % 2 === 1).reverse(),
];

export function sizeLine(
  { basis }: Drawn,
  size: number,
  from: Point,
  to: Point,
  side: 'left' | 'right',
): DimensionLine {
  const unit = size < 1 ? SHORT_UNIT[basis.unitSystem] : basis.unitSystem === 'metric' ? 'm' : 'ft';
  return { key: 'size', label: formatMeasure(size, unit, basis.decimalMark), from, to, side };
}

/** Where links are drawn along a run, each with the field that it shows. They are thinned to stand at least `least` apart. */
export function linkStations(
  [from, to]: Run,
  key: string,
  spacing: number,
  least: number,
  zone?: EndZone,
): [number, string][] {
  const thinning = Math.max(1, least / Math.min(spacing, zone?.spacing ?? spacing));
  const along = (start: number, end: number, pitch: number, shown: string): [number, string][] =>
    spread(start, end, barsInSpan(Math.max(0, end - start), pitch * thinning)).map((at) => [at, shown]);
  if (!zone) return along(from, to, spacing, key);
  const length = Math.min(zone.length, (to - from) / 2);
  return [
    ...along(from + length, to - length, spacing, key).slice(1, -1),
    ...along(from, from + length, zone.spacing, 'endSpacing'),
    ...along(to - length, to, zone.spacing, 'endSpacing'),
  ];
}
