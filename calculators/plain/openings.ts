import { count, length } from '@/calculators/fields/build';
import type { Field } from '@/calculators/fields/types';
import { rectangle } from '@/functions/drawing/shapes';
import { typedText } from '@/functions/measure/format';
import { settle } from '@/functions/measure/rounding';
import type { Outline } from '@/types/drawing';
import { fail, ok, type Result } from '@/types/result';

/** Usual sizes in metres and in feet. `sill` is the share of the spare wall that is drawn below the opening. */
const OPENINGS = [
  { key: 'door', label: 'Door', metric: [0.9, 2.1], imperial: [`3'`, `6' 8"`], sill: 0 },
  { key: 'window', label: 'Window', metric: [1.2, 1.2], imperial: [`4'`, `4'`], sill: 0.6 },
] as const;

/** A count of doors and of windows. Their sizes are asked for once there are some. */
export function openingFields(chosen: (key: string) => string | undefined): Field[] {
  const section = 'Doors and windows';
  return OPENINGS.flatMap(({ key, label, metric, imperial }) => {
    const sizes = ['Width', 'Height'].map((side, at) =>
      length(key + side, `${label} ${side.toLowerCase()}`, {
        section,
        initial: ({ unitSystem, decimalMark }) =>
          unitSystem === 'metric'
            ? { text: typedText(metric[at], decimalMark), unit: 'm' }
            : { text: imperial[at], unit: 'ft' },
      }),
    );
    const some = /[^0\s]/.test(chosen(`${key}s`) ?? '');
    return [count(`${key}s`, `${label}s`, { optional: true, placeholder: '0', section }), ...(some ? sizes : [])];
  });
}

/** The area of the doors and windows in `run` metres of wall, whose longest straight stretch is `longest`. */
export function openingsArea(values: Record<string, number>, run: number, longest: number): Result<number> {
  let area = 0;
  for (const { key } of OPENINGS) {
    const [number, width, height] = [values[`${key}s`], values[`${key}Width`], values[`${key}Height`]];
    if (!number) continue;
    if (settle(width) > settle(longest)) return fail(`The ${key} is wider than the wall`, `${key}Width`);
    if (settle(height) > settle(values.height)) return fail(`The ${key} is taller than the wall`, `${key}Height`);
    area += number * width * height;
    if (settle(area) >= settle(run * values.height)) return fail('The openings leave no wall', `${key}s`);
  }
  return ok(area);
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
