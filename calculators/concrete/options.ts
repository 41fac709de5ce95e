import { choice } from '@/calculators/fields/build';
import { entryOf, findProblem, readFields } from '@/calculators/fields/read';
import type { Field, Reading } from '@/calculators/fields/types';
import type { Basis } from '@/types/basis';
import type { Entries } from '@/types/measure';
import { PREMIX } from './supplies/premix';
import { READY_MIX } from './supplies/readyMix';
import { SITE_MIX } from './supplies/siteMix';
import type { Supply } from './supplies/types';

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

/** What holds for the whole pour. */
export interface PourOptions {
  /** With the screen's own unit system. */
  basis: Basis;
  supply: Supply;
  withFormwork: boolean;
  /** The supply's `fineFields` are read too, but are not among these. */
  fields: Field[];
  reading: Reading;
  problem?: string;
}

export function readOptions(entries: Entries, basis: Basis): PourOptions {
  const supply = SUPPLIES[entryOf(SUPPLY, entries, basis).text];
  const fields = [SUPPLY, ...supply.fields(entries, basis), FORMWORK];
  const all = [...fields, ...supply.fineFields];
  const reading = readFields(all, entries, basis);
  const withFormwork = reading.texts.formwork === 'yes';
  return { basis, supply, withFormwork, fields, reading, problem: findProblem(all, reading).problem };
}
