import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { parseFormula, type Formula } from './parse';
import type { Operator } from './tokens';

const RESULT_UNDEFINED = 'Result undefined';

/** Terms that cancel leave exactly 0, so that dividing by 0.1 + 0.2 − 0.3 is undefined and not 1.8e16. */
const add = (left: number, right: number): number =>
  Math.abs(left + right) < Math.abs(left) * 4 * Number.EPSILON ? 0 : left + right;

const OPERATIONS: Record<Operator, (left: number, right: number) => number> = {
  '+': add,
  '-': (left, right) => add(left, -right),
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '^': Math.pow,
};

/** NaN as soon as any step is not finite, since later steps could hide it: 1 ÷ (1 ÷ 0) would be 0. */
function valueOf(formula: Formula, values: ReadonlyMap<string, number>): number {
  switch (formula.kind) {
    case 'number':
      return formula.value;
    case 'variable':
      return values.get(formula.name) ?? NaN;
    case 'negate':
      return -valueOf(formula.of, values);
    case 'sqrt':
      return Math.sqrt(valueOf(formula.of, values));
    default: {
      const [left, right] = [valueOf(formula.left, values), valueOf(formula.right, values)];
      const value = OPERATIONS[formula.kind](left, right);
      return [left, right, value].every(Number.isFinite) ? value : NaN;
    }
  }
}

export function evaluateFormula(text: string, values: ReadonlyMap<string, number>, mark: DecimalMark): Result<number> {
  const formula = parseFormula(text, [...values.keys()], mark);
  if (!formula.ok) return formula;
  const value = valueOf(formula.value, values);
  return Number.isFinite(value) ? ok(value + 0) : fail(RESULT_UNDEFINED);
}
