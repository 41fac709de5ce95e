import * as z from 'zod/mini';
import { parseJson } from '@/functions/parseJson';
import { historySchema } from '@/types/history';
import { FORMAT_VERSION, type RecordKind, type StoredRecord, type Unreadable } from '@/types/stored';
import { checked, isWritable, spotChecked } from './checks';
import type { StoredText } from './parts';

const envelopeSchema = z.object({
  version: z.int().check(z.gte(1)),
  data: z.optional(z.unknown()),
  history: z.optional(z.unknown()),
});

/** What a stored text has in every version. Undefined if it is damaged. */
export const envelopeOf = ({ text, whole }: StoredText): z.infer<typeof envelopeSchema> | undefined =>
  whole === false ? undefined : envelopeSchema.safeParse(parseJson(text)).data;

/** A history that cannot be read does not cost the record. Without one, no restore replaces it. */
export const withHistory = (record: StoredRecord, history: unknown): StoredRecord => ({
  ...record,
  history: historySchema.safeParse(history).data,
});

export function decode(kind: RecordKind, stored: StoredText): { record: StoredRecord } | Pick<Unreadable, 'cause'> {
  const envelope = envelopeOf(stored);
  if (envelope && envelope.version > FORMAT_VERSION) return { cause: 'newer' };
  // The upgrade leaves only what is damaged in an older format.
  const record = envelope?.version === FORMAT_VERSION && (stored.whole ? spotChecked : checked)(kind, envelope.data);
  return record ? { record: withHistory(record, envelope.history) } : { cause: 'damaged' };
}

/** Throws if the record could not be read back. */
export function encode(record: StoredRecord): string {
  if (!isWritable(record)) throw new Error(`This ${record.kind} could not be read back`);
  return JSON.stringify({ version: FORMAT_VERSION, data: record.data, history: record.history });
}
