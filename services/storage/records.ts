import * as z from 'zod/mini';
import {
  FORMAT_VERSION,
  recordSchemas,
  type RecordKind,
  type RecordOf,
  type StoredRecord,
  type Unreadable,
} from '@/types/stored';
import { parseJson } from './json';
import { beside, keyOf, pathOf, projectIdOf } from './keys';
import type { TextStore } from './textStore';

const envelopeSchema = z.object({ version: z.int().check(z.gte(1)), data: z.optional(z.unknown()) });

export const encode = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

function decode(kind: RecordKind, text: string): StoredRecord | Unreadable['cause'] {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope) return 'damaged';
  if (envelope.version > FORMAT_VERSION) return 'newer';
  const data = recordSchemas[kind].safeParse(envelope.data).data;
  return data ? ({ kind, data } as StoredRecord) : 'damaged';
}

/** Reads records, and keeps a list of those that it could not. */
export class RecordReader {
  readonly unreadable = new Map<string, Unreadable>();
  /** The latest record of each kind. An edit then need not check it again, and its unchanged rows stay the same objects. */
  private readonly latest = new Map<RecordKind, { text: string; record: StoredRecord }>();

  constructor(private readonly texts: TextStore) {}

  /** The record, if there is one, and the key at which it is safe to write it. */
  async find<Kind extends RecordKind>(kind: Kind, own: string): Promise<{ key: string; data?: RecordOf<Kind> }> {
    let failedReads = 0;
    for (let key = own; ; key = beside(key)) {
      const found = await this.texts.read(key).then(
        (text) => (text === null ? undefined : this.check(kind, own, text)),
        () => 'failedRead' as const,
      );
      if (typeof found !== 'string') {
        this.unreadable.delete(key);
        return { key, data: found?.data as RecordOf<Kind> | undefined };
      }
      if (found === 'failedRead' && ++failedReads > 1) throw new Error('The store cannot be read');
      this.unreadable.set(key, { key, kind, projectId: projectIdOf(key), cause: found });
    }
  }

  remember(text: string, record: StoredRecord): void {
    this.latest.set(record.kind, { text, record });
  }

  private check(kind: RecordKind, own: string, text: string): StoredRecord | Unreadable['cause'] {
    const known = this.latest.get(kind);
    const record = known?.text === text ? known.record : decode(kind, text);
    if (typeof record === 'string') return record;
    this.remember(text, record);
    return keyOf(kind, pathOf(record)) === own ? record : 'damaged';
  }
}
