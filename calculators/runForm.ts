import type { Basis } from '@/types/basis';
import type { FormState } from '@/types/form';
import type { Takeoff } from '@/types/takeoff';
import { inputsOf } from './fields/entries';
import { sizeText } from './fields/labels';
import { problemOf, readFields } from './fields/read';
import type { Field, Reading } from './fields/types';
import { figureText, outputsOf } from './figures';
import type { FormCalculator, Outcome } from './types';

export interface FormRun {
  /** With the screen's own unit system. */
  basis: Basis;
  fields: Field[];
  reading: Reading;
  outcome?: Outcome;
  /** Why there is no outcome. */
  problem?: string;
  /** The problem is a fault in what was typed, and not just an empty field. */
  faulty: boolean;
}

/** Reads a calculator's fields and, once they are valid, computes its results. */
export function runForm(
  calculator: FormCalculator,
  state: Pick<FormState, 'entries' | 'system'>,
  base: Basis,
): FormRun {
  const basis = state.system ? { ...base, unitSystem: state.system } : base;
  const fields = calculator.fields((key) => (state.entries[key] ?? basis.remembered[key])?.text, basis);
  const reading = readFields(fields, state.entries, basis);
  const fault = calculator.check?.(reading, basis);
  if (!fault && !reading.valid) {
    const faulty = fields.some(({ key }) => reading.fields[key].error);
    return { basis, fields, reading, faulty, problem: problemOf(fields, reading) };
  }
  const result = fault ?? calculator.compute(reading, basis);
  if (result.ok) return { basis, fields, reading, faulty: false, outcome: result.value };
  if (result.field && reading.fields[result.field]) reading.fields[result.field].error = result.error;
  return { basis, fields, reading, faulty: true, problem: result.error };
}

export function formTakeoff(
  calculator: FormCalculator,
  { fields, reading, basis }: FormRun,
  outcome: Outcome,
): Takeoff {
  const sizes = fields.flatMap(
    ({ kind, key }) => (kind === 'measure' && sizeText(reading, key, basis.decimalMark)) || [],
  );
  return {
    title: outcome.title ?? `${calculator.title} ${sizes.slice(0, 2).join(' × ')}`.trim(),
    summary: `${outcome.headline.label} ${figureText(outcome.headline)}`,
    inputs: inputsOf(fields, reading),
    outputs: outputsOf([outcome.headline, ...outcome.figures, ...(outcome.slices ?? [])]),
    billings: outcome.lines?.length ? [{ key: 'materials', label: 'Materials', lines: outcome.lines }] : [],
  };
}
