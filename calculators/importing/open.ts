import { LIMITS } from '@/constants/limits';
import { findTables } from '@/functions/table/findTables';
import { readSources } from '@/functions/table/readSources';
import { REFUSALS } from '@/functions/table/refusals';
import type { FoundTable, Source, Vocabulary } from '@/functions/table/types';
import { fail, type Failure, type Result } from '@/types/result';

type Rules = Vocabulary<string>['rules'];

const found = new WeakMap<readonly Source[], FoundTable[]>();

/** Looked for once in each file, whatever is then corrected. */
export function tablesOf(sources: readonly Source[], rules: Rules): FoundTable[] {
  if (!found.has(sources)) found.set(sources, findTables(sources, rules));
  return found.get(sources)!;
}

export function checkSize({ length }: Uint8Array): Failure | undefined {
  if (length === 0) return fail(REFUSALS.empty);
  return length > LIMITS.importBytes ? fail(REFUSALS.size) : undefined;
}

/** The sheets of a file that holds a table. */
export function openTable(bytes: Uint8Array, rules: Rules): Result<Source[]> {
  const read = readSources(bytes);
  return read.ok && tablesOf(read.value, rules).length === 0 ? fail(REFUSALS.notATable) : read;
}
