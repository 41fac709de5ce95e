import { expect } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { findCalculator } from '@/calculators/catalogue';
import { runForm } from '@/calculators/runForm';
import { layOut } from '@/functions/drawing/layout';

export const IMPERIAL = { ...FRESH_BASIS, unitSystem: 'imperial' };

export function run(key, typed, basis = FRESH_BASIS) {
  const entries = Object.fromEntries(Object.entries(typed).map(([field, text]) => [field, { text: String(text) }]));
  const calculator = findCalculator(key);
  const result = runForm(calculator, { entries }, basis);
  const drawn =
    calculator.draw && layOut(calculator.draw(result.reading, basis), { width: 320, height: 130, fontSize: 12 });
  expect(JSON.stringify(drawn ?? '')).not.toMatch(/NaN|null|Infinity/);
  return result;
}

export function expectFigures(key, typed, expected, basis?) {
  const { outcome, problem } = run(key, typed, basis);
  expect(problem).toBeUndefined();
  const values = Object.fromEntries(
    [outcome.headline, ...outcome.figures, ...(outcome.slices ?? [])].map((figure) => [figure.key, figure.value]),
  );
  expect(values).toMatchObject(
    Object.fromEntries(Object.entries(expected).map(([name, value]) => [name, expect.closeTo(value, 4)])),
  );
}
