import { recordSchemas, type RecordKind, type StoredRecord } from '@/types/stored';

const ALWAYS_CHECKED = 16;

/** Rows that have passed. Records are never changed in place, so an edit to one row of 2,000 checks only that row. */
const passed = new WeakSet<object>();

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;

/** A copy whose long lists keep only their first rows, and those of the rest that `keep` chooses. */
function thinned(value: unknown, keep: (row: unknown) => boolean): unknown {
  if (Array.isArray(value)) return value.filter((row, index) => index < ALWAYS_CHECKED || keep(row));
  if (!isObject(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([name, field]) => [name, thinned(field, keep)]));
}

/** A date that cannot be read would stop the list that shows it. */
export const hasDates = (data: object): boolean =>
  Object.entries(data).every(
    ([name, value]) => !name.endsWith('At') || value === undefined || !isNaN(Date.parse(value)),
  );

/** The record, if `data` has the shape of its kind. */
export function checked(kind: RecordKind, data: unknown): StoredRecord | undefined {
  const parsed = recordSchemas[kind].safeParse(data).data;
  return parsed && hasDates(parsed) ? ({ kind, data: parsed } as StoredRecord) : undefined;
}

/** For a text that was checked when written and has come back whole: checking every row again would make opening slow. */
export const spotChecked = (kind: RecordKind, data: unknown): StoredRecord | undefined =>
  checked(
    kind,
    thinned(data, () => false),
  ) && ({ kind, data } as StoredRecord);

/** Whether the record could be read back. */
export function isWritable({ kind, data }: StoredRecord): boolean {
  const fresh: unknown[] = [];
  const unproven = thinned(data, (row) => !(isObject(row) && passed.has(row)) && fresh.push(row) > 0);
  if (!checked(kind, unproven)) return false;
  for (const row of fresh) if (isObject(row)) passed.add(row);
  return true;
}
