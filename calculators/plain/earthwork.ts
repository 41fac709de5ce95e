import { choice, length, percent } from '@/calculators/fields/build';
import { dimensioner, sizeTexts } from '@/calculators/fields/labels';
import type { Preset } from '@/calculators/fields/types';
import type { FormCalculator } from '@/calculators/types';
import { fillToBring, looseSoil } from '@/functions/building/earthwork';
import { proportions, recede, rectangle } from '@/functions/drawing/shapes';
import { fail, ok } from '@/types/result';
import { bulkFigure, lineOf } from './measures';
import { boxSketch } from './sketch';

const preset = (share: number, name = ''): Preset => ({
  label: `${name} ${share}%`.trim(),
  entry: { text: `${share}` },
});

const WORK = choice('work', 'Work', [
  { value: 'excavation', label: 'Excavation' },
  { value: 'fill', label: 'Fill' },
]);

const SIZES = [
  length('length', 'Length', { half: true, likely: [0.2, 1000] }),
  length('width', 'Width', { half: true, likely: [0.1, 100] }),
  length('depth', 'Depth', { half: true, likely: [0.02, 30] }),
];

const BULKING = percent('bulking', 'Bulking', {
  half: true,
  initial: '25',
  help: 'How much the soil swells once it is dug',
  presets: [preset(12, 'Sand'), preset(25, 'Earth'), preset(40, 'Clay'), preset(65, 'Rock')],
});

const COMPACTION = percent('compaction', 'Compaction', {
  half: true,
  likely: [0, 40],
  initial: '10',
  help: 'How much loose fill shrinks when it is rammed',
  presets: [preset(10), preset(15)],
});

export const EARTHWORK: FormCalculator = {
  screen: 'form',
  key: 'earthwork',
  title: 'Excavation & fill',
  group: 'Area & Volume',
  icon: 'layers-outline',
  tone: 'sand',
  keywords: 'earthwork dig trench pit soil dirt backfill murum bulking swell compaction cut cft brass yards',
  resultLabel: 'Volume',
  fields: (chosen) => [WORK, ...SIZES, chosen('work') === 'fill' ? COMPACTION : BULKING],
  compute: (reading, basis) => {
    const { values, texts } = reading;
    const sizes = sizeTexts(SIZES, reading, basis.decimalMark).join(' × ');
    const measures = { areaM2: values.length * values.width };
    const volume = measures.areaM2 * values.depth;
    if (texts.work === 'fill') {
      if (values.compaction >= 100) return fail('Compaction must be under 100%', 'compaction');
      const headline = bulkFigure('fill', 'Fill to bring', fillToBring(volume, values.compaction), basis);
      const lines = [{ ...lineOf(headline, 'fill'), description: 'Fill material' }];
      return ok({
        title: `Fill ${sizes}`,
        measures,
        headline,
        figures: [bulkFigure('void', 'Space to fill', volume, basis)],
        lines,
      });
    }
    const headline = bulkFigure('excavation', 'Excavation', volume, basis);
    const loose = bulkFigure('loose', 'Loose soil to cart', looseSoil(volume, values.bulking), basis);
    return ok({
      title: `Excavation ${sizes}`,
      measures,
      headline,
      figures: [loose],
      lines: [lineOf(headline), lineOf(loose)],
    });
  },
  draw: (reading, basis) => {
    const { length, width, depth } = proportions(reading.values, { length: 5, width: 3.5, depth: 1.6 });
    const box = boxSketch(length, width, depth, 'depth', dimensioner(reading, basis.decimalMark));
    if (reading.texts.work === 'fill') return box;
    // A pit is seen from within: its far side, its left side and its floor, behind a dashed near face.
    const floor = rectangle(0, 0, length, width).map(([x, back]) => recede([x, 0], back));
    const rim = floor.map(([x, y]) => [x, y + depth] as const);
    return {
      outlines: [
        { ink: 'top', points: floor },
        { ink: 'front', points: [floor[3], floor[2], rim[2], rim[3]] },
        { ink: 'side', points: [floor[0], floor[3], rim[3], rim[0]] },
        { ink: 'hidden', points: [rim[0], rim[1], floor[1], rim[1], rim[2]] },
      ],
      dimensions: box.dimensions,
    };
  },
};
