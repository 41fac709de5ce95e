// Membrane and mesh: goods of a size, laid with laps and bought whole.
import type { Step } from '@/calculators/concrete/supplies/types';
import { writerFor, type Writer } from '@/calculators/concrete/writer';
import { length, shortLength, text, usually } from '@/calculators/fields/build';
import { sizeText } from '@/calculators/fields/labels';
import type { MeasureField } from '@/calculators/fields/types';
import { figureText, wholeFigure } from '@/calculators/figures';
import { sidesKey } from '@/calculators/materialLines';
import { LIMITS } from '@/constants/limits';
import { gradeKey } from '@/functions/concrete/grades';
import { layMembrane, layMesh, type Plan } from '@/functions/concrete/underSlab';
import { sumOf } from '@/functions/measure/arithmetic';
import { settle } from '@/functions/measure/rounding';
import { fail } from '@/types/result';
import type { Laid, Layer } from './types';

const side = (key: string, label: string, metres: string, feet: string, most: number): MeasureField =>
  length(key, label, {
    initial: (basis) => ({
      text: basis.unitSystem === 'metric' ? metres.replace('.', basis.decimalMark) : feet,
      unit: basis.unitSystem === 'metric' ? 'm' : 'ft',
    }),
    likely: [0.5, most],
    half: true,
  });

const lap = (key: string, label: string, mm: string, inches: string): MeasureField =>
  shortLength(key, label, {
    initial: usually([mm, 'mm'], [inches, 'in']),
    likely: [0.025, 1],
    optional: true,
    half: true,
  });

interface Goods {
  key: 'membrane' | 'mesh';
  title: string;
  /** What one is called. */
  noun: string;
  sizes: [length: MeasureField, width: MeasureField, lap: MeasureField];
  /** How many some like slabs take, and how that is worked out. */
  lay: (
    slab: Plan,
    piece: Plan,
    lap: number,
    count: number,
  ) => [number, (writer: Writer) => Pick<Step, 'formula' | 'sum'>];
}

function sheetLayer({ key, title, noun, sizes, lay }: Goods): Layer {
  const [long, wide, lapKey] = sizes.map((field) => field.key);
  const type = text(`${key}Type`, `${title} type`, LIMITS.unit, {
    placeholder: 'Optional',
    optional: true,
    half: true,
  });
  const layOver = ({ slab, reading: { values } }: Laid): ReturnType<Goods['lay']> => {
    const [along, across] = slab.shape.extent(slab.sizes);
    return lay([along, across], [values[long], values[wide]], values[lapKey], slab.count);
  };
  return {
    key,
    title,
    fields: [...sizes, type],
    check: (values) =>
      settle(2 * values[lapKey]) > settle(Math.min(values[long], values[wide]))
        ? fail(`Must be at most half of the ${noun}’s shorter side`, lapKey)
        : undefined,
    order(slabs, { basis }) {
      const writer = writerFor(basis);
      const mark = basis.decimalMark;
      const byGoods = new Map<string, Laid[]>();
      for (const laid of slabs) {
        const { texts, values } = laid.reading;
        const lineKey = [key, sidesKey([values[long], values[wide]]), gradeKey(texts[type.key])].join(':');
        byGoods.set(lineKey, [...(byGoods.get(lineKey) ?? []), laid]);
      }
      return [...byGoods].map(([lineKey, alike]) => {
        const { reading } = alike[0];
        const grade = reading.texts[type.key] || undefined;
        const sides = [long, wide].map((one) => sizeText(reading, one, mark)).join(' × ');
        const description = [title, grade, sides].filter(Boolean).join(' ');
        const exact = sumOf(alike, (laid) => layOver(laid)[0]);
        const figure = wholeFigure(lineKey, description, exact, noun, mark);
        const steps = (): Step[] => [
          ...alike.map((laid) => {
            const [taken, spell] = layOver(laid);
            return { label: `${laid.slab.name}, ${key}`, ...spell(writer), result: writer.number(taken) };
          }),
          {
            label: description,
            formula: `${noun}s, rounded up`,
            sum: writer.number(exact),
            result: figureText(figure),
          },
        ];
        const memberIds = alike.map(({ slab }) => slab.memberId);
        const goods = { grade, m2Each: reading.values[long] * reading.values[wide] };
        return {
          figure,
          line: { key: lineKey, memberIds, kind: key, description, quantity: figure.value, unit: noun, ...goods },
          steps,
        };
      });
    },
  };
}

export const MEMBRANE: Layer = sheetLayer({
  key: 'membrane',
  title: 'Membrane',
  noun: 'roll',
  sizes: [
    side('rollLength', 'Roll length', '25', '100', 200),
    side('rollWidth', 'Roll width', '4', '10', 15),
    lap('membraneLap', 'Membrane lap', '150', '6'),
  ],
  lay(slab, roll, overlap, count) {
    const { strips, stripLength, rolls } = layMembrane(slab, roll, overlap, count);
    return [
      rolls,
      ({ number, exact, units }) => {
        const [run, whole] = [
          `${number(count * strips)} × ${exact(stripLength, units.length)}`,
          exact(roll[0], units.length),
        ];
        const less = ` − ${exact(overlap, units.length)}`;
        return rolls > 1
          ? {
              formula: '(lapped strips × their length − lap) ÷ (roll length − lap)',
              sum: `(${run}${less}) ÷ (${whole}${less})`,
            }
          : { formula: 'lapped strips × their length ÷ roll length', sum: `${run} ÷ ${whole}` };
      },
    ];
  },
});

export const MESH: Layer = sheetLayer({
  key: 'mesh',
  title: 'Mesh',
  noun: 'sheet',
  sizes: [
    side('sheetLength', 'Sheet length', '4.8', '10', 60),
    side('sheetWidth', 'Sheet width', '2.4', '5', 5),
    lap('meshLap', 'Mesh lap', '300', '12'),
  ],
  lay(slab, sheet, overlap, count) {
    const [along, across] = layMesh(slab, sheet, overlap);
    const factors = count > 1 ? [count, along, across] : [along, across];
    return [
      count * along * across,
      ({ number }) => ({
        formula: `${count > 1 ? 'count × ' : ''}lapped sheets end to end × side by side`,
        sum: factors.map(number).join(' × '),
      }),
    ];
  },
});
