import { shortestEndLeg } from './bending';
import { linkHookKey } from './path';
import type { BarSpec, Cut, Gauge, Sizes } from './types';

type Formula = NonNullable<Cut['formula']>;

const TERMS = new Map<string, { factor: number; letter: string }[]>();

/** The value of a sum of terms such as `2A + 0.57B − d`. */
function evaluate(formula: string, sizes: Sizes, gauge: Sizes): number {
  if (!TERMS.has(formula)) {
    const terms = formula.replace(/− /g, '+ -').split(' + ');
    const factorOf = (text: string): number => (text === '' ? 1 : text === '-' ? -1 : Number(text));
    TERMS.set(
      formula,
      terms.map((term) => ({ factor: factorOf(term.slice(0, -1)), letter: term.slice(-1) })),
    );
  }
  return TERMS.get(formula)!.reduce(
    (total, { factor, letter }) => total + factor * (gauge[letter] ?? sizes[letter]),
    0,
  );
}

/** The centreline of an arc, a ring or a helix. */
export function curveFormula({ shape, sizes: { A, B, C } }: BarSpec, { d }: Gauge): Formula | undefined {
  if (shape.form === 'arc') return { text: 'A', length: A };
  if (shape.form === 'ring') return { text: 'π(A − d) + B', length: Math.PI * (A - d) + B };
  if (shape.form === 'helix') return { text: 'C√((π(A − d))² + B²)', length: C * Math.hypot(Math.PI * (A - d), B) };
  return undefined;
}

/** BS 8666 gives a link's hook its shortest end leg, but in code 51, which has a formula for that case. */
export function withBsHook(spec: BarSpec, gauge: Gauge): BarSpec {
  const key = linkHookKey(spec.shape);
  if (!key || spec.sizes[key] || spec.shape.code === '51') return spec;
  return { ...spec, sizes: { ...spec.sizes, [key]: shortestEndLeg(spec.size, gauge, true) } };
}

/** The length by BS 8666:2020, before end hooks and rounding. Code 99 has no formula. */
export function bsFormula(spec: BarSpec, gauge: Gauge): Formula | undefined {
  const { shape, size, sizes } = spec;
  const { A, B, C } = sizes;
  const { d, r } = gauge;
  const text = shape.formula;
  if (shape.form === 'ring') return { text, length: Math.PI * (A - d) + B + 0.025 };
  if (shape.form === 'helix') return B > A / 5 ? curveFormula(spec, gauge) : { text, length: C * Math.PI * (A - d) };
  if (shape.code === '51' && !C)
    return { text: '2A + 2B + max(16d, 160)', length: 2 * (A + B) + Math.max(16 * d, 0.16) };
  return text ? { text, length: evaluate(text, sizes, { d, r, q: size.hookWidth ?? 3 * d + 2 * r }) } : undefined;
}
