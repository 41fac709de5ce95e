import type { RecordKind, Stored, StoredRecord, Unreadable } from '@/types/stored';
import { decode, encode } from './envelope';
import { beside, isUnder, keyOf, keyOfRecord, ownKey, projectIdOf, type Path } from './keys';
import { attempt } from './keyValue';
import type { TextStore } from './textStore';

/** What reading one key gives. */
type Reading =
  | { outcome: 'record'; record: StoredRecord }
  | { outcome: 'absent' }
  | { outcome: 'unreadable'; cause: Unreadable['cause'] }
  | { outcome: 'storeFailed' };

/** A record, if there is one, and the key at which it is safe to write it. */
interface Place<Kind extends RecordKind> {
  key: string;
  record?: Stored<Kind>;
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

  /** Looks at a record's own key, and then beside it for as long as what is there cannot be read. Throws if the store fails. */
  async find<Kind extends RecordKind>(kind: Kind, own: string): Promise<Place<Kind>> {
    let failures = 0;
    for (let key = own; ; key = beside(key)) {
      const reading = await this.read(kind, key);
      switch (reading.outcome) {
        case 'storeFailed':
          if (failures++ > 0) throw new Error('The store cannot be read');
          this.note(kind, key, 'failedRead');
          if (this.proven.has(key)) throw new Error('The store cannot be read just now');
          continue;
        case 'unreadable':
          this.note(kind, key, reading.cause);
          continue;
        case 'record':
        case 'absent':
          this.note(kind, key, undefined);
          if (this.displaced.has(beside(key))) continue;
          this.proven.add(key);
          return { key, record: reading.outcome === 'record' ? (reading.record as Stored<Kind>) : undefined };
      }
    }
  }

  encode(record: StoredRecord): string {
    const text = encode(record);
    this.latest.set(record.kind, { text, record });
    return text;
  }

  private async read(kind: RecordKind, key: string): Promise<Reading> {
    const stored = await attempt(this.texts.read(key));
    if (stored === undefined) return { outcome: 'storeFailed' };
    if (stored === null) return { outcome: 'absent' };
    const known = this.latest.get(kind);
    const decoded = known?.text === stored.text ? known : decode(kind, stored);
    if ('cause' in decoded) return { outcome: 'unreadable', cause: decoded.cause };
    const { record } = decoded;
    this.latest.set(kind, { text: stored.text, record });
    return keyOfRecord(record) === ownKey(key)
      ? { outcome: 'record', record }
      : { outcome: 'unreadable', cause: 'damaged' };
  }

  private note(kind: RecordKind, key: string, cause: Unreadable['cause'] | undefined): void {
    if (cause) this.unreadable.set(key, { key, kind, projectId: projectIdOf(key), cause });
    else this.unreadable.delete(key);
  }
}
