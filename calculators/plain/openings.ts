import { count, length } from '@/calculators/fields/build';
import type { Field, Reading } from '@/calculators/fields/types';
import type { FieldDoubt } from '@/calculators/types';
import type { UnitId } from '@/data/units';
import { areaOfOpenings, fitSideBySide, widthOfOpenings, type Openings } from '@/functions/building/openings';
import { rectangle } from '@/functions/drawing/shapes';
import { formatMeasure, typedText } from '@/functions/measure/format';
import { settle } from '@/functions/measure/rounding';
import type { Outline } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';

/** Usual sizes in metres and in feet. `sill` is the share of the spare wall that is drawn below the opening. */
const OPENINGS = [
  { key: 'door', label: 'Door', metric: [0.9, 2.1], imperial: [`3'`, `6' 8"`], sill: 0 },
  { key: 'window', label: 'Window', metric: [1.2, 1.2], imperial: [`4'`, `4'`], sill: 0.6 },
] as const;

/** A count of doors and of windows. Their sizes are asked for once there are some. */
export function openingFields(chosen: (key: string) => string | undefined): Field[] {
  const shared = { section: 'Doors and windows', half: true };
  const counts = OPENINGS.map(({ key, label }) =>
    count(`${key}s`, `${label}s`, { ...shared, optional: true, placeholder: '0' }),
  );
  const sizes = OPENINGS.filter(({ key }) => /[^0\s]/.test(chosen(`${key}s`) ?? '')).flatMap(
    ({ key, label, metric, imperial }) =>
      ['Width', 'Height'].map((side, at) =>
        length(key + side, `${label} ${side.toLowerCase()}`, {
          ...shared,
          likely: [0.2, 10],
          initial: ({ unitSystem, decimalMark }) =>
            unitSystem === 'metric'
              ? { text: typedText(metric[at], decimalMark), unit: 'm' }
              : { text: imperial[at], unit: 'ft' },
        }),
      ),
  );
  return [...counts, ...sizes];
}

type Values = Reading['values'];

/** Those whose count and sizes can be read. */
const openingsIn = (values: Values): (Openings & { key: string })[] =>
  OPENINGS.map(({ key }) => ({
    key,
    count: values[`${key}s`],
    width: values[`${key}Width`],
    height: values[`${key}Height`],
  })).filter(({ count, width, height }) => count && width && height);

/** The area of the doors and windows in `gross` m² of wall. Where its sizes are known, each must also fit within them. */
export function openingsArea(values: Values, gross: number, longest = Infinity, tallest = Infinity): Result<number> {
  const openings = openingsIn(values);
  for (const [at, { key, width, height }] of openings.entries()) {
    if (settle(width) > settle(longest)) return fail(`The ${key} is wider than the wall`, `${key}Width`);
    if (settle(height) > settle(tallest)) return fail(`The ${key} is taller than the wall`, `${key}Height`);
    if (settle(areaOfOpenings(openings.slice(0, at + 1))) >= settle(gross))
      return fail('The openings leave no wall', `${key}s`);
  }
  return ok(areaOfOpenings(openings));
}

/** Doubts doors and windows that are together wider than the `run` of their wall. */
export function doubtOpenings({ values, fields }: Reading, run: number, mark: DecimalMark): FieldDoubt | undefined {
  const openings = openingsIn(values);
  if (!run || !values.height || fitSideBySide(openings, run, values.height)) return undefined;
  const [wide, wall] = [widthOfOpenings(openings), run].map((size) =>
    formatMeasure(size, fields.length.entry.unit as UnitId, mark),
  );
  return { field: `${openings.at(-1)!.key}s`, text: `The openings are ${wide} wide in all, in ${wall} of wall.` };
}

/** One door and one window, where there are any, on a wall that is drawn `length` by `height`. */
export function openingOutlines(typed: Partial<Record<string, number>>, length: number, height: number): Outline[] {
  const scale = typed.height ? height / typed.height : height / 2.7;
  return OPENINGS.flatMap(({ key, metric, sill }, at): Outline[] => {
    if (!typed[`${key}s`]) return [];
    const across = Math.min((typed[`${key}Width`] ?? metric[0]) * scale, length * 0.4);
    const up = Math.min((typed[`${key}Height`] ?? metric[1]) * scale, height);
    const left = length * (0.27 + at * 0.45) - across / 2;
    return [{ ink: 'void', key: `${key}s`, points: rectangle(left, (height - up) * sill, across, up) }];
  });
}
