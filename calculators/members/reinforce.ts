import { shortText } from '@/calculators/fields/labels';
import { findDoubts, findProblem, readFields, refuse } from '@/calculators/fields/read';
import type { Field, Reading, WithProblem } from '@/calculators/fields/types';
import type { SizedMember } from '@/calculators/job/types';
import { cachedBy } from '@/calculators/schedule/cachedBy';
import type { Basis } from '@/types/basis';
import type { Doubt } from '@/types/doubt';
import type { Entries } from '@/types/measure';
import { fail, type Result } from '@/types/result';
import { detailingOf, fieldsOf, formOf } from './forms';
import { marksOf, type BarRules, type DerivedMark } from './marks';
import { checkCover } from './panel';
import { readSet } from './readSet';
import { isSetField } from './setField';
import type { BarsForm, Drawn, Pictures, SetField, WordedBars } from './types';

export { canReinforce, reinforcementFields, switchReinforcement } from './forms';
export type { DerivedMark } from './marks';

export interface Reinforcement extends WithProblem {
  form: BarsForm;
  fields: Field[];
  reading: Reading;
  /** The entries that would confirm the sets that still stand at their examples. Undefined where none does. */
  examples?: Entries;
  doubts: Doubt<Entries>[];
  /** Its sets in a line: "Bottom 3-16 · Top 2-12 · Stirrups 8@150 · Cover 25 mm". */
  summary: string;
  /** Absent while there is a problem, or the member's sizes cannot be read. */
  marks?: DerivedMark[];
  /** Absent while the member's sizes cannot be read. */
  draw?: () => Pictures;
}

const textOf = ({ key, example = '' }: SetField, { texts }: Reading): string => texts[key] || example;

function doubtExamples(fields: readonly SetField[], examples: Entries): Doubt<Entries> {
  const listed = fields.map(({ label, example }) => `${label.toLowerCase()} ${example}`).join(', ');
  return {
    caution: 'Example bars',
    text: `These bars are only examples: ${listed}. Enter the drawing’s own.`,
    cure: { label: 'Keep these bars', apply: (entries) => ({ ...entries, ...examples }) },
  };
}

function summarise(fields: readonly SetField[], sets: Drawn['sets'], reading: Reading, basis: Basis): string {
  const { values, texts } = reading;
  const named = fields
    .filter(({ key }) => sets[key]?.length)
    .map((field) => `${field.label.replace(/,.*/, '')} ${texts[field.key] || `e.g. ${field.example}`}`);
  return [...named, ...(values.cover ? [`Cover ${shortText(values.cover, basis)}`] : [])].join(' · ');
}

function readReinforcement(sized: SizedMember, rules: BarRules): Reinforcement {
  const { member, geometry } = sized;
  const { basis } = rules;
  const form = formOf(sized, basis);
  const fields = fieldsOf(form);
  const reading = readFields(fields, member.reinforcement ?? {}, basis);
  const { values, texts } = reading;

  const setFields = fields.filter(isSetField);
  const sets: Drawn['sets'] = {};
  for (const field of setFields) {
    const read = readSet(textOf(field, reading), field.notation, basis);
    if (read.ok) sets[field.key] = read.value;
  }
  const unconfirmed = setFields.filter(({ key, example }) => example && !texts[key]);
  const examples = unconfirmed.length
    ? Object.fromEntries(unconfirmed.map((field) => [field.key, { text: textOf(field, reading) }]))
    : undefined;
  const doubts = [...findDoubts(fields, reading), ...(examples ? [doubtExamples(unconfirmed, examples)] : [])];
  const summary = summarise(setFields, sets, reading, basis);
  const read = { form, fields, reading, examples, doubts, summary, ...findProblem(fields, reading) };
  const detailing = detailingOf(member.shape);
  if (!geometry || !detailing) return read;

  const typedValues = Object.fromEntries(
    Object.entries(values).filter(([key]) => reading.fields[key].entry.text.trim()),
  );
  const drawn: Drawn = {
    ...geometry,
    values,
    typedValues,
    texts,
    sets,
    lap: values.ownLap || rules.lapMultiplier,
    basis,
  };
  // The other sets are still drawn while one is half typed.
  const numbersRead = fields.every(({ kind, key }) => kind === 'text' || kind === 'choice' || key in values);
  const bars: Result<WordedBars[]> = numbersRead ? detailing.bars(drawn) : fail('');
  const draw = (): Pictures => detailing.draw(drawn, bars.ok ? bars.value : []);
  if (!reading.valid) return { ...read, draw };
  const marks = bars.ok ? marksOf(bars.value, drawn, rules) : bars;
  if (marks.ok) return { ...read, draw, marks: marks.value };
  refuse(reading, checkCover(drawn) ?? marks);
  return { ...read, draw, ...findProblem(fields, reading) };
}

/** Reads a member's reinforcement and makes its marks. A member that has none reads as its examples. */
export const reinforce = cachedBy(readReinforcement, ({ basis, method, step, lapMultiplier }) => [
  basis.unitSystem,
  basis.decimalMark,
  method,
  step,
  lapMultiplier,
]);
