import { findProblem, readFields, refuse } from '@/calculators/fields/read';
import type { Field, Reading, WithProblem } from '@/calculators/fields/types';
import type { Sizes } from '@/functions/concrete/solids';
import type { Basis } from '@/types/basis';
import type { Entries } from '@/types/measure';
import type { Failure } from '@/types/result';

/** Some fields, and what was read from them. */
export interface Form extends WithProblem {
  fields: Field[];
  reading: Reading;
}

/** A rule that spans fields. It is asked only once each of them can be read. */
type Check = (values: Sizes) => Failure | undefined;

export function checkForm(fields: Field[], reading: Reading, check?: Check): Form {
  const misfit = reading.valid ? check?.(reading.values) : undefined;
  if (misfit) refuse(reading, misfit);
  return { fields, reading, ...findProblem(fields, reading) };
}

export const readForm = (fields: Field[], entries: Entries, basis: Basis, check?: Check): Form =>
  checkForm(fields, readFields(fields, entries, basis), check);

/** The first that has a problem. A wrong entry comes before an empty one. */
export const firstProblem = <T extends WithProblem>(all: readonly T[]): T | undefined =>
  all.find(({ isError }) => isError) ?? all.find(({ problem }) => problem);
