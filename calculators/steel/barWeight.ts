import { count, length } from '@/calculators/fields/build';
import { sizeText } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import { measureFigure } from '@/calculators/figures';
import { steelLine } from '@/calculators/materialLines';
import { barSizeField, barSizeOf } from '@/calculators/schedule/barSizeField';
import { SCHEDULE_UNITS } from '@/calculators/schedule/show';
import type { Figure, FormCalculator } from '@/calculators/types';
import type { BarSize } from '@/data/barSizes';
import { UNITS } from '@/data/units';
import { rectangle } from '@/functions/drawing/shapes';
import { fromBase, toBase } from '@/functions/measure/convert';
import { formatNumber } from '@/functions/measure/format';
import { line, spread } from '@/functions/rebar/sectionParts';
import type { Basis } from '@/types/basis';
import type { Drawing } from '@/types/drawing';
import { ok } from '@/types/result';

function unitWeight({ kgPerM }: BarSize, { unitSystem, decimalMark }: Basis): Figure {
  const { weight, run } = SCHEDULE_UNITS[unitSystem];
  const value = fromBase(kgPerM * toBase(1, run), weight);
  const unit = `${UNITS[weight].symbol}/${UNITS[run].symbol}`;
  return { key: 'unitWeight', label: 'Unit weight', value, unit, text: formatNumber(value, decimalMark, 3, 3) };
}

/** A ribbed bar. It is far thicker than life, but one size is to another as it should be. */
function drawBar(reading: Reading, { decimalMark }: Basis): Drawing {
  const size = barSizeOf(reading, 'size');
  const thickness = 0.05 + size.diameter * 2.5;
  const ribs = spread(0.04, 0.92, 14).map((x) => line('line', undefined, [x, 0], [x + 0.04, thickness]));
  const label = sizeText(reading, 'length', decimalMark) ?? 'Length';
  return {
    outlines: [{ ink: 'side', key: 'size', points: rectangle(0, 0, 1, thickness) }, ...ribs],
    dimensions: [
      { key: 'length', label, from: [0, 0], to: [1, 0], side: 'right' },
      { key: 'size', label: size.label, from: [0, thickness], to: [1, thickness], side: 'left', bare: true },
    ],
  };
}

export const BAR_WEIGHT: FormCalculator = {
  key: 'barWeight',
  title: 'Bar weight',
  group: 'Steel',
  icon: 'barbell-outline',
  tone: 'steel',
  keywords: 'rebar reinforcement steel tmt rod kg lb per metre foot tonnage ton',
  screen: 'form',
  resultLabel: 'Total weight',
  fields: (_, { unitSystem }) => [
    barSizeField('size', 'Bar size', unitSystem),
    length('length', 'Length', { half: true, likely: [0.05, 100] }),
    count('count', 'Number of bars', { half: true, initial: '1' }),
  ],
  draw: drawBar,
  compute: (reading, basis) => {
    const { values } = reading;
    const size = barSizeOf(reading, 'size');
    const { weight, tonnage, run } = SCHEDULE_UNITS[basis.unitSystem];
    const mark = basis.decimalMark;
    const kg = size.kgPerM * values.length * values.count;
    return ok({
      title: `${values.count} × ${size.id} bar, ${sizeText(reading, 'length', mark)}`,
      headline: measureFigure('weight', 'Total weight', kg, weight, mark),
      figures: [
        measureFigure('tonnage', 'Tonnage', kg, tonnage, mark),
        measureFigure('each', 'One bar', kg / values.count, weight, mark),
        measureFigure('totalLength', 'Total length', values.length * values.count, run, mark),
        unitWeight(size, basis),
      ],
      lines: [steelLine(size, fromBase(kg, weight), UNITS[weight].symbol)],
      measures: { steelKg: kg },
    });
  },
};
