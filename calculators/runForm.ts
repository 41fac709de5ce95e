import type { Basis } from '@/types/basis';
import type { FormState } from '@/types/form';
import type { Takeoff } from '@/types/takeoff';
import { inSystem } from './basis';
import { inputsOf } from './fields/entries';
import { sizeTexts } from './fields/labels';
import { readFields, refuse, findProblem } from './fields/read';
import type { Field, Reading, WithProblem } from './fields/types';
import { figureText, outputsOf } from './figures';
import type { FormCalculator, Outcome } from './types';

export interface FormRun extends WithProblem {
  /** With the screen's own unit system. */
  basis: Basis;
  fields: Field[];
  reading: Reading;
  outcome?: Outcome;
}

/** Reads a calculator's fields and, once they are valid, computes its results. */
export function runForm(
  calculator: FormCalculator,
  state: Pick<FormState, 'entries' | 'system'>,
  base: Basis,
): FormRun {
  const basis = inSystem(base, state.system);
  const fields = calculator.fields((key) => (state.entries[key] ?? basis.remembered[key])?.text, basis);
  const reading = readFields(fields, state.entries, basis);
  const fault = calculator.check?.(reading, basis);
  if (!fault && !reading.valid) return { basis, fields, reading, ...findProblem(fields, reading) };
  const result = fault ?? calculator.compute(reading, basis);
  if (result.ok) return { basis, fields, reading, isError: false, outcome: result.value };
  return { basis, fields, reading, ...refuse(reading, result) };
}

export function formTakeoff(
  calculator: FormCalculator,
  { fields, reading, basis }: FormRun,
  outcome: Outcome,
): Takeoff {
  const sizes = sizeTexts(fields, reading, basis.decimalMark);
  return {
    title: outcome.title ?? `${calculator.title} ${sizes.slice(0, 2).join(' × ')}`.trim(),
    summary: `${outcome.headline.label} ${figureText(outcome.headline)}`,
    inputs: inputsOf(fields, reading),
    outputs: outputsOf([outcome.headline, ...outcome.figures, ...(outcome.slices ?? [])]),
    billings: outcome.lines?.length ? [{ key: 'materials', label: 'Materials', lines: outcome.lines }] : [],
  };
}
