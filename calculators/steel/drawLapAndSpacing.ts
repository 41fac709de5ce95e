import { dimensioner, shortText } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import { barSizeOf } from '@/calculators/schedule/barSizeField';
import { findBarSize } from '@/data/barSizes';
import { lapLength } from '@/functions/rebar/laps';
import { barRow, concreteFace, line } from '@/functions/rebar/sectionParts';
import type { BarRow } from '@/functions/rebar/spacing';
import type { Basis } from '@/types/basis';
import type { Drawing } from '@/types/drawing';

export const rowOf = (reading: Reading): BarRow => ({
  width: reading.values.width,
  cover: reading.values.cover,
  count: reading.values.count,
  diameter: barSizeOf(reading, 'size').diameter,
  link: findBarSize(reading.texts.stirrup)?.diameter ?? 0,
});

/** The foot of the section with its row of bars, and beside it two bars lapped. */
export function drawLapAndSpacing(reading: Reading, basis: Basis): Drawing {
  const typed = rowOf(reading);
  const width = typed.width || Math.max(0.23, typed.diameter * 10);
  const cover = Math.min(typed.cover || width / 9, width / 3);
  const inset = cover + Math.min(typed.link, width / 20);
  const diameter = Math.min(Math.max(typed.diameter, width / 60), width / 5);
  const height = width * 0.7;
  const [near, far] = [(cover + inset) / 2, width - (cover + inset) / 2];
  const stirrup = typed.link
    ? [line('thinBar', 'stirrup', [near, height], [near, near], [far, near], [far, height])]
    : [];

  const [lapX, lapFrom, lapTo] = [width * 1.2, height * 0.25, height * 0.75];
  const besideX = lapX + width * 0.05;
  const { lapMultiplier } = reading.values;
  const lap = lapMultiplier ? shortText(lapLength(barSizeOf(reading, 'size'), lapMultiplier), basis) : 'Lap';
  const dimension = dimensioner(reading, basis.decimalMark);
  return {
    outlines: [
      concreteFace(width, height),
      ...stirrup,
      ...barRow({ width, inset, y: inset + diameter / 2, diameter, count: typed.count || 3 }, 'count'),
      line('bar', 'lapMultiplier', [lapX, 0], [lapX, lapTo]),
      line('bar', 'lapMultiplier', [besideX, lapFrom], [besideX, height]),
    ],
    dimensions: [
      dimension('width', [0, 0], [width, 0], 'right'),
      dimension('cover', [0, 0], [0, cover], 'left'),
      { key: 'lapMultiplier', label: lap, from: [besideX, lapFrom], to: [besideX, lapTo], side: 'right' },
    ],
  };
}
