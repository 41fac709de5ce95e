import * as z from 'zod/mini';
import { parseJson } from '@/functions/parseJson';
import { FORMAT_VERSION, type RecordKind, type RecordOf, type StoredRecord, type Unreadable } from '@/types/stored';
import { checked, spotChecked } from './checks';
import { beside, isUnder, keyOf, keyOfRecord, ownKey, projectIdOf, type Path } from './keys';
import { attempt } from './keyValue';
import type { StoredText } from './parts';
import type { TextStore } from './textStore';

const envelopeSchema = z.object({ version: z.int().check(z.gte(1)), data: z.optional(z.unknown()) });

function decode(kind: RecordKind, { text, whole }: StoredText): StoredRecord | Unreadable['cause'] {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope || whole === false) return 'damaged';
  if (envelope.version > FORMAT_VERSION) return 'newer';
  return (whole ? spotChecked : checked)(kind, envelope.data) ?? 'damaged';
}

/** Turns stored texts into records and back, and keeps a list of those that cannot be read. */
export class Records {
  readonly unreadable = new Map<string, Unreadable>();
  /** Keys that have been read since the start. If one fails now, the fault is a passing one. */
  private readonly proven = new Set<string>();
  /** Keys that stand beside an unreadable one. */
  private displaced = new Set<string>();
  /** The latest record of each kind. An edit need not parse it again, and its unchanged rows stay the same objects. */
  private readonly latest = new Map<RecordKind, { text: string; record: StoredRecord }>();

  constructor(private readonly texts: TextStore) {}

  async start(): Promise<void> {
    this.unreadable.clear();
    this.proven.clear();
    this.displaced = new Set((await attempt(this.texts.keys()))?.filter((key) => key !== ownKey(key)));
  }

  /** Those without a good copy beside them. Settings are also saved unasked, so a copy of them is no cure. */
  get missing(): Unreadable[] {
    return [...this.unreadable.values()].filter(
      ({ key, kind }) => kind === 'settings' || !this.displaced.has(beside(key)),
    );
  }

  written(key: string): void {
    if (key !== ownKey(key)) this.displaced.add(key);
  }

  async keysUnder(kind: RecordKind, path: Path): Promise<string[]> {
    const prefix = keyOf(kind, path);
    const keys = await attempt(this.texts.keys());
    this.note(kind, `${prefix}:`, keys ? undefined : 'failedRead');
    return (keys ?? []).filter((key) => isUnder(key, prefix));
  }

  /** The record, if there is one, and the key at which it is safe to write it. Throws if there is no such key. */
  async find<Kind extends RecordKind>(kind: Kind, own: string): Promise<{ key: string; data?: RecordOf<Kind> }> {
    let failedReads = 0;
    for (let key = own; ; key = beside(key)) {
      const stored = await attempt(this.texts.read(key));
      if (stored === undefined && failedReads++ > 0) throw new Error('The store cannot be read');
      const found = stored === undefined ? 'failedRead' : stored && this.recordIn(kind, own, stored);
      this.note(kind, key, typeof found === 'string' ? found : undefined);
      if (found === 'failedRead' && this.proven.has(key)) throw new Error('The store cannot be read just now');
      if (typeof found === 'string' || this.displaced.has(beside(key))) continue;
      this.proven.add(key);
      return { key, data: found?.data as RecordOf<Kind> | undefined };
    }
  }

  encode(record: StoredRecord): string {
    const text = JSON.stringify({ version: FORMAT_VERSION, data: record.data });
    this.latest.set(record.kind, { text, record });
    return text;
  }

  private recordIn(kind: RecordKind, own: string, stored: StoredText): StoredRecord | Unreadable['cause'] {
    const known = this.latest.get(kind);
    const record = known?.text === stored.text ? known.record : decode(kind, stored);
    if (typeof record === 'string') return record;
    this.latest.set(kind, { text: stored.text, record });
    return keyOfRecord(record) === own ? record : 'damaged';
  }

  private note(kind: RecordKind, key: string, cause: Unreadable['cause'] | undefined): void {
    if (cause) this.unreadable.set(key, { key, kind, projectId: projectIdOf(key), cause });
    else this.unreadable.delete(key);
  }
}
