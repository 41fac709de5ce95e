import { inSystem } from '@/calculators/basis';
import { choice, text } from '@/calculators/fields/build';
import { findDoubts, readFields } from '@/calculators/fields/read';
import type { Field, Reading, WithProblem } from '@/calculators/fields/types';
import { readForm } from '@/calculators/job/readForm';
import { LIMITS } from '@/constants/limits';
import { SOLIDS } from '@/functions/concrete/solids';
import type { Basis } from '@/types/basis';
import { liftDoubt, type Doubt } from '@/types/doubt';
import type { JobState } from '@/types/job';
import type { Entries } from '@/types/measure';
import { PREMIX } from './supplies/premix';
import { READY_MIX } from './supplies/readyMix';
import { SITE_MIX } from './supplies/siteMix';
import type { Grade, Supply } from './supplies/types';
import { BASE, baseUnitField } from './underSlab/base';

const SUPPLIES: Record<string, Supply> = { site: SITE_MIX, readyMix: READY_MIX, premix: PREMIX };

const SUPPLY = choice(
  'supply',
  'Supply',
  Object.entries(SUPPLIES).map(([value, { label }]) => ({ value, label })),
  { control: 'segments' },
);

const FORMWORK = choice(
  'formwork',
  'Formwork',
  [
    { value: 'no', label: 'Leave out' },
    { value: 'yes', label: 'Measure and bill' },
  ],
  { control: 'segments' },
);

/** They head the order. Left empty, they are the project's and the calculation's names. */
export const ORDER_FIELDS: Field[] = [
  text('site', 'Site', LIMITS.name, { optional: true, placeholder: 'The project’s' }),
  text('reference', 'Order reference', LIMITS.name, { optional: true, placeholder: 'The calculation’s title' }),
];

/** What holds for the whole pour. */
export interface PourOptions extends WithProblem {
  /** With the job's own unit system. */
  basis: Basis;
  supply: Supply;
  /** That of the members which have none of their own. */
  grade: Grade;
  withFormwork: boolean;
  /** The supply's `fineFields` and `ORDER_FIELDS` are read too, but are not among these. */
  fields: Field[];
  reading: Reading;
  doubts: Doubt<JobState>[];
}

function read(entries: Entries, basis: Basis, withBase: boolean): PourOptions {
  const supply = SUPPLIES[readFields([SUPPLY], entries, basis).texts.supply];
  const fields = [SUPPLY, ...supply.fields(entries, basis), ...(withBase ? [baseUnitField(basis)] : []), FORMWORK];
  const {
    reading,
    problem,
    isError,
    fields: all,
  } = readForm([...fields, ...supply.fineFields, ...ORDER_FIELDS], entries, basis);
  const doubts = findDoubts(all, reading).map((doubt) =>
    liftDoubt(doubt, (job: JobState, apply) => ({ ...job, concrete: apply(job.concrete) })),
  );
  const grade = supply.gradeOf(reading, basis.decimalMark) ?? { key: '', name: '' };
  const withFormwork = reading.texts.formwork === 'yes';
  return { basis, supply, grade, withFormwork, fields, reading, doubts, problem, isError };
}

const known = new WeakMap<Entries, { basis: Basis; context: string; options: PourOptions }>();

/** They stay the same object while only members' sizes are edited. */
export function readOptions({ concrete, system, members }: JobState, basis: Basis): PourOptions {
  const withBase = members.some(({ shape, entries }) => entries[BASE.key] && shape && SOLIDS[shape].footprint);
  const context = `${system} ${withBase}`;
  const last = known.get(concrete);
  if (last?.basis === basis && last.context === context) return last.options;
  const options = read(concrete, inSystem(basis, system), withBase);
  known.set(concrete, { basis, context, options });
  return options;
}
