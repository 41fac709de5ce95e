import { choice, length, usually } from '@/calculators/fields/build';
import { dimensioner } from '@/calculators/fields/labels';
import { area, countFigure, lengthFigure, lineOf } from '@/calculators/plain/measures';
import type { FormCalculator } from '@/calculators/types';
import { downspouts, type SpoutSize } from '@/functions/building/gutter';
import { proportions, rectangle } from '@/functions/drawing/shapes';
import type { Outline } from '@/types/drawing';
import { ok } from '@/types/result';

const SPOUTS: { value: SpoutSize; label: string }[] = [
  { value: '2x3', label: '2 × 3 in' },
  { value: '3x4', label: '3 × 4 in' },
];

const MOST_DRAWN = 8;

export const GUTTER: FormCalculator = {
  screen: 'form',
  key: 'gutter',
  title: 'Gutter',
  group: 'Structures',
  icon: 'rainy-outline',
  keywords: 'guttering downspout downpipe rainwater eaves roof drainage',
  resultLabel: 'Downspouts',
  fields: () => [
    length('length', 'Length', { half: true, likely: [0.5, 500], placeholder: 'Of eaves' }),
    length('height', 'Height', { half: true, optional: true, likely: [1, 100], placeholder: 'Optional' }),
    area('roof', 'Roof area', { half: true, optional: true, likely: [2, 20_000], placeholder: 'Optional' }),
    length('spacing', 'Greatest spacing', { half: true, initial: usually(['10', 'm'], ['35', 'ft']), likely: [2, 30] }),
    choice('size', 'Downspout size', SPOUTS, {
      control: 'segments',
      help: 'A large roof needs more downspouts. The height, from eaves to ground, gives their length.',
    }),
  ],
  compute: ({ values, texts }, basis) => {
    const { count, byRoof } = downspouts(values, texts.size as SpoutSize);
    const headline = {
      ...countFigure('downspouts', 'Downspouts', count, basis),
      note: byRoof ? 'Set by the roof area' : 'Set by the spacing',
    };
    const gutter = lengthFigure('gutter', 'Gutter', values.length, basis);
    const pipe = values.height ? lengthFigure('pipe', 'Downspout length', count * values.height, basis) : undefined;
    return ok({
      headline,
      figures: pipe ? [gutter, pipe] : [gutter],
      lines: [lineOf(gutter), lineOf(pipe ?? headline)],
    });
  },
  draw: (reading, { decimalMark }) => {
    const { length, height } = proportions(reading.values, { length: 8, height: 3 }, 5);
    const count = reading.valid
      ? Math.min(MOST_DRAWN, downspouts(reading.values, reading.texts.size as SpoutSize).count)
      : 2;
    const bore = Math.min(length, height * 3) / 24;
    const spouts = Array.from({ length: count }, (_, at): Outline => ({
      ink: 'side',
      key: 'spacing',
      points: rectangle(((at + 0.5) * length) / count - bore / 2, 0, bore, height),
    }));
    const top = height + bore * 1.4;
    const line = dimensioner(reading, decimalMark);
    return {
      outlines: [
        { ink: 'top', points: rectangle(0, 0, length, height) },
        ...spouts,
        { ink: 'front', points: rectangle(0, height, length, top - height) },
      ],
      dimensions: [line('length', [length, top], [0, top]), line('height', [0, height], [0, 0])],
    };
  },
};
