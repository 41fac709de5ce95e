import type { Basis } from '@/types/basis';
import { liftDoubt, type Doubt } from '@/types/doubt';
import type { FormState } from '@/types/form';
import type { Entries } from '@/types/measure';
import type { Takeoff } from '@/types/takeoff';
import { inSystem } from './basis';
import { inputsOf } from './fields/entries';
import { sizeTexts } from './fields/labels';
import { findDoubts, findProblem, readFields, refuse } from './fields/read';
import type { Field, Reading, WithProblem } from './fields/types';
import { figureText, outputsOf } from './figures';
import type { Figure, FormCalculator, Outcome } from './types';

type Typed = Pick<FormState, 'entries' | 'system'>;

export interface FormRun extends WithProblem {
  /** With the screen's own unit system. */
  basis: Basis;
  fields: Field[];
  reading: Reading;
  outcome?: Outcome;
  /** Results that can be shown although the main one has a problem. */
  figures?: Figure[];
}

/** The fields that a calculator shows for what is now typed in it. */
export const formFields = (calculator: FormCalculator, { entries, system }: Typed, basis: Basis): Field[] =>
  calculator.fields((key) => (entries[key] ?? basis.remembered[key])?.text, inSystem(basis, system));

/** Reads a calculator's fields and, once they are valid, computes its results. */
export function runForm(calculator: FormCalculator, state: Typed, base: Basis): FormRun {
  const basis = inSystem(base, state.system);
  const fields = formFields(calculator, state, base);
  const reading = readFields(fields, state.entries, basis);
  const doubt = calculator.doubt?.(reading, basis);
  if (doubt) reading.fields[doubt.field].doubt ??= doubt.text;
  const failure = calculator.check?.(reading, basis);
  if (failure) return { basis, fields, reading, ...refuse(reading, failure) };
  if (!reading.valid) return { basis, fields, reading, ...findProblem(fields, reading) };
  const result = calculator.compute(reading, basis);
  if (result.ok) return { basis, fields, reading, isError: false, outcome: result.value };
  return { basis, fields, reading, figures: result.figures, ...refuse(reading, result) };
}

/** The doubts of the fields, then those of the result. */
export const formDoubts = ({ fields, reading, outcome }: FormRun): Doubt<FormState>[] => [
  ...findDoubts(fields, reading).map((doubt) =>
    liftDoubt<Entries, FormState>(doubt, (state, cure) => ({ ...state, entries: cure(state.entries) })),
  ),
  ...(outcome?.doubt ? [outcome.doubt] : []),
];

export function formTakeoff(calculator: FormCalculator, run: FormRun, outcome: Outcome): Takeoff<FormState> {
  const { fields, reading, basis } = run;
  const leading = fields.filter(({ optional, initial }) => !optional && !initial);
  const sizes = sizeTexts(leading, reading, basis.decimalMark);
  return {
    title: outcome.title ?? `${calculator.title} ${sizes.slice(0, 2).join(' × ')}`.trim(),
    summary: `${outcome.headline.label} ${figureText(outcome.headline)}`,
    inputs: inputsOf(fields, reading),
    outputs: outputsOf([outcome.headline, ...outcome.figures, ...(outcome.slices ?? [])]),
    billings: outcome.lines?.length ? [{ key: 'materials', label: 'Materials', lines: outcome.lines }] : [],
    measures: outcome.measures,
    doubts: formDoubts(run),
    warning: outcome.warning,
  };
}
