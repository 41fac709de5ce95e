import * as z from 'zod/mini';
import { parseJson } from '@/functions/parseJson';
import { attempt, type KeyValueStore, type Pair } from './keyValue';
import { ownerOf, PART_LENGTH, partsOf, split, textOf, type StoredText } from './parts';

/** Present while a write of several steps is under way. Once it lists the new values, that write has happened. */
const COMMIT = 'commit';
const commitSchema = z.array(z.tuple([z.string(), z.nullable(z.string())]));

const PARTS_A_BATCH = 25;

/** A key's new text, or null to remove it. A text is made only when its turn comes, so they are never all in memory. */
export type Change = [key: string, text: (() => string) | null];

/** Told how many of how many steps are done. It is awaited, so that it can let the screen draw. */
export type OnProgress = (done: number, total: number) => Promise<void>;

/** Texts of any length, changed several at a time, all or none. Calls must not overlap a write. */
export class TextStore {
  /** Values that are committed but may not be under their own keys yet. */
  private committed = new Map<string, string | null>();
  private settled = false;
  /** Writes that found no room, oldest first. They are read as if made, and no other write passes them. */
  private waiting: Map<string, string | null>[] = [];

  constructor(private readonly store: KeyValueStore) {}

  /** Finishes or drops a write that was interrupted. */
  async recover(): Promise<void> {
    this.settled = false;
    const value = await this.store.get(COMMIT);
    const commit = value === null ? [] : parseJson((await textOf(this.store, COMMIT, value)).text);
    this.committed = new Map(commitSchema.safeParse(commit).data);
    if (value === null) this.settled = true;
    else await this.finish(() => this.unusedParts());
  }

  async keys(): Promise<string[]> {
    const keys = new Set(await this.store.keys());
    for (const values of [this.committed, ...this.waiting]) {
      for (const [key, value] of values) keys[value === null ? 'delete' : 'add'](key);
    }
    return [...keys].filter((key) => key !== COMMIT && !ownerOf(key));
  }

  async read(key: string): Promise<StoredText | null> {
    const text = this.waiting.find((texts) => texts.has(key))?.get(key);
    if (text !== undefined) return text === null ? null : { text };
    const value = this.committed.has(key) ? this.committed.get(key) : await this.store.get(key);
    return typeof value === 'string' ? textOf(this.store, key, value) : null;
  }

  /** Whatever can still be read of these keys and their parts, exactly as stored. */
  async salvage(owners: string[]): Promise<Record<string, string | null>> {
    const found: Record<string, string | null> = {};
    for (const key of await this.store.keys()) {
      if (owners.includes(ownerOf(key) ?? key)) found[key] = (await attempt(this.store.get(key))) ?? null;
    }
    return found;
  }

  async write(changes: Change[], onProgress?: OnProgress): Promise<void> {
    await this.writeWaiting();
    await this.writeNow(changes, onProgress);
  }

  /** For texts that can be made again at the next start. If they cannot be written, they wait in memory. */
  async writeOrHold(texts: Map<string, string | null>): Promise<void> {
    if (this.waiting.push(texts) === 1) await attempt(this.writeWaiting());
  }

  private async writeWaiting(): Promise<void> {
    for (; this.waiting.length > 0; this.waiting.shift()) {
      await this.writeNow([...this.waiting[0]].map(([key, text]) => [key, text === null ? null : () => text]));
    }
  }

  private async writeNow(changes: Change[], onProgress?: OnProgress): Promise<void> {
    if (!this.settled) await this.recover();
    const replaced = await this.partsUnder(changes.map(([key]) => key));
    const only = changes.length === 1 ? changes[0][1]?.() : undefined;
    if (only !== undefined && only.length <= PART_LENGTH && replaced.length === 0) {
      return this.store.set(changes[0][0], only);
    }
    await this.commit(only === undefined ? changes : [[changes[0][0], () => only]], onProgress);
    await attempt(this.finish(async () => replaced));
  }

  /** A store that is too full to take a commit can still be emptied: then the first key goes first. */
  async remove(keys: string[]): Promise<void> {
    if (!this.settled) await attempt(this.recover());
    const rest = [...keys.slice(1), ...(await this.partsUnder(keys))];
    const atOnce = rest.length > 0 && (await attempt(this.write(keys.map((key) => [key, null])).then(() => true)));
    if (atOnce) return;
    if (keys.some((key) => this.committed.has(key))) throw new Error('The last write is not finished');
    await this.store.remove([keys[0]]);
    await attempt(this.store.remove(rest));
    for (const texts of this.waiting) for (const key of keys) texts.delete(key);
  }

  private async partsUnder(keys: string[]): Promise<string[]> {
    return (await Promise.all(keys.map(async (key) => partsOf(key, await attempt(this.store.get(key)))))).flat();
  }

  private async commit(changes: Change[], onProgress?: OnProgress): Promise<void> {
    this.settled = false;
    const values = new Map<string, string | null>();
    const stage = (key: string, text: string, batch: Pair[]): string => {
      const { pointer, parts } = split(key, text);
      batch.push(...parts);
      return pointer;
    };
    try {
      await this.store.set(COMMIT, '[]');
      for (let done = 0; done < changes.length;) {
        const batch: Pair[] = [];
        for (; done < changes.length && batch.length < PARTS_A_BATCH; done++) {
          const [key, text] = changes[done];
          values.set(key, text && stage(key, text(), batch));
        }
        await this.store.setMany(batch);
        await onProgress?.(done, changes.length);
      }
      const list = JSON.stringify([...values]);
      const batch: Pair[] = [];
      const commit = list.length > PART_LENGTH ? stage(COMMIT, list, batch) : list;
      await this.store.setMany(batch);
      await this.store.set(COMMIT, commit);
    } catch (error) {
      await attempt(this.recover());
      throw error;
    }
    this.committed = values;
  }

  /** Every step can be repeated, and the commit key goes last. */
  private async finish(unusedParts: () => Promise<string[]>): Promise<void> {
    const values = [...this.committed];
    await this.store.remove(values.filter(([, value]) => value === null).map(([key]) => key));
    await this.store.setMany(values.filter((pair): pair is Pair => pair[1] !== null));
    await this.store.remove([...(await unusedParts()), ...(await this.partsUnder([COMMIT]))]);
    await this.store.remove([COMMIT]);
    this.committed = new Map();
    this.settled = true;
  }

  /** Parts that their key no longer points to. Those of a key that cannot be read are kept. */
  private async unusedParts(): Promise<string[]> {
    const unused: string[] = [];
    for (const key of await this.store.keys()) {
      const owner = ownerOf(key);
      const value = owner && (await attempt(this.store.get(owner)));
      if (!owner || value === undefined) continue;
      const used = partsOf(owner, value);
      if (value === null || (used.length > 0 ? !used.includes(key) : parseJson(value) !== undefined)) unused.push(key);
    }
    return unused;
  }
}
