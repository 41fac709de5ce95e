import { decode, encode, envelopeOf } from '@/services/storage/envelope';
import { beside, isUnder, keyOf, keyOfRecord, ownKey } from '@/services/storage/keys';
import { attempt } from '@/services/storage/keyValue';
import type { TextStore } from '@/services/storage/textStore';
import type { RecordKind, RecordOf, StoredRecord } from '@/types/stored';
import { checkedOld, type Old } from './schemas';

/** What a key holds. With neither `old` nor `current`, it is damaged, newer or could not be read. */
export interface Held<Kind extends RecordKind> {
  old?: Old<Kind>;
  current?: RecordOf<Kind>;
  failed?: boolean;
}

function keyOfOld(kind: RecordKind, data: Old<RecordKind>): string {
  if (!('id' in data)) return keyOf(kind, []);
  return keyOf(kind, 'projectId' in data ? [data.projectId, data.id] : [data.id]);
}

/** A store whose records may be of either format. */
export class OldStore {
  /** No read has failed, so no good record is being left in the old format. */
  complete = true;
  /** For each record's own key, the last of the keys beside it, which is the one in use. */
  private readonly inUse = new Map<string, string>();

  constructor(
    private readonly texts: TextStore,
    keys: string[],
  ) {
    for (const key of [...keys].sort()) this.inUse.set(ownKey(key), key);
  }

  keysOf(kind: RecordKind): string[] {
    return [...this.inUse.keys()].filter((key) => isUnder(key, kind));
  }

  async read<Kind extends RecordKind>(kind: Kind, own: string): Promise<Held<Kind>> {
    const key = this.inUse.get(own);
    const stored = key === undefined ? null : await attempt(this.texts.read(key));
    this.complete &&= stored !== undefined;
    if (!stored) return { failed: stored === undefined };
    const envelope = envelopeOf(stored);
    if (envelope?.version === 1) {
      const old = checkedOld(kind, envelope.data);
      return old && keyOfOld(kind, old) === own ? { old } : {};
    }
    const decoded = decode(kind, stored);
    return 'record' in decoded ? { current: decoded.record.data as RecordOf<Kind> } : {};
  }

  async readAll<Kind extends RecordKind>(kind: Kind, keys = this.keysOf(kind)): Promise<Held<Kind>[]> {
    const all: Held<Kind>[] = [];
    for (const key of keys) all.push(await this.read(kind, key));
    return all;
  }

  /** In one step, each record takes the place of its old self. */
  async replace(records: StoredRecord[]): Promise<void> {
    const placed = records.map(
      (record) => [this.inUse.get(keyOfRecord(record)) ?? keyOfRecord(record), encode(record)] as const,
    );
    if (placed.length > 0) await this.texts.writeOrHold(new Map(placed));
  }

  /** In one step, the records at `from` go, and these are stored under keys of their own, or beside what holds those. */
  async move(from: string[], records: StoredRecord[]): Promise<void> {
    const texts = new Map<string, string | null>(from.map((own) => [this.inUse.get(own)!, null]));
    for (const record of records) {
      const held = this.inUse.get(keyOfRecord(record));
      texts.set(held && !texts.has(held) ? beside(held) : (held ?? keyOfRecord(record)), encode(record));
    }
    if (texts.size > 0) await this.texts.writeOrHold(texts);
  }
}
