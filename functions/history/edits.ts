import { newId } from '@/functions/newId';
import type { Edits } from '@/types/history';
import { fingerprint } from './fingerprint';

export const NO_EDITS: Edits = { seen: {} };

const WRITER_LENGTH = 10;

const priced = (writer: string): string => writer.slice(0, WRITER_LENGTH);

/** A copy that has an edit with its prices also has it without them. */
const countOf = ({ seen }: Edits, writer: string): number => Math.max(seen[writer] ?? 0, seen[priced(writer)] ?? 0);

export const countEdits = ({ seen }: Edits): number => Object.values(seen).reduce((sum, count) => sum + count, 0);

export const includes = (whole: Edits, part: Edits): boolean =>
  Object.entries(part.seen).every(([writer, count]) => countOf(whole, writer) >= count);

/** Like `includes`, but nothing is known to have grown out of a copy that has no history. */
export const descendsFrom = (later: Edits, earlier: Edits): boolean =>
  countEdits(earlier) > 0 && includes(later, earlier);

/** The same edits, as a copy that was handed over without its prices has them. */
export function unpriced(edits: Edits): Edits {
  const writers = Object.keys(edits.seen).map((writer) => `${priced(writer)}~`);
  return { seen: Object.fromEntries(writers.map((writer) => [writer, countOf(edits, writer)])) };
}

export const shareEdits = (one: Edits, other: Edits): boolean =>
  Object.keys(unpriced(one).seen).some((writer) => countOf(other, writer) > 0);

export const newWriter = (): string => newId().slice(0, WRITER_LENGTH);

/** One more edit, by this writer. */
export const advance = <T extends Edits>(edits: T, writer: string): T => ({
  ...edits,
  seen: { ...edits.seen, [writer]: (edits.seen[writer] ?? 0) + 1 },
});

/** `edits`, once they also include those of `others`. */
export function join<T extends Edits>(edits: T, ...others: Edits[]): T {
  const seen = { ...edits.seen };
  for (const other of others)
    for (const [writer, count] of Object.entries(other.seen)) seen[writer] = Math.max(count, seen[writer] ?? 0);
  return { ...edits, seen };
}

/** The start of a history for a record that had none. Equal records get the same one, on whichever phone. */
export const startFrom = (content: unknown, edits = 1): Edits => ({
  seen: { [fingerprint(JSON.stringify(content))]: edits },
});
