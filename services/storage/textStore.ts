import * as z from 'zod/mini';
import { parseJson } from './json';
import { attempt, type KeyValueStore } from './keyValue';
import { ownerOf, PART_LENGTH, partsOf, stageParts, textOf } from './parts';

/** Present while a write of several steps is under way. Once it names the new values, that write has happened. */
const COMMIT = 'commit';
const commitSchema = z.array(z.tuple([z.string(), z.string()]));

export type Texts = [key: string, text: () => string][];

/** Texts of any length, written several at a time, all or none. Calls must not overlap a write. */
export class TextStore {
  /** Values that are committed but may not be under their own keys yet. */
  private committed = new Map<string, string>();
  private settled = false;

  constructor(private readonly store: KeyValueStore) {}

  /** Finishes or drops a write that was interrupted. */
  async recover(): Promise<void> {
    this.settled = false;
    const head = await this.store.get(COMMIT);
    const commit = head === null ? [] : parseJson(await textOf(this.store, COMMIT, head));
    this.committed = new Map(commitSchema.safeParse(commit).data);
    if (head === null) this.settled = true;
    else await this.finish(() => this.unusedParts());
  }

  async keys(): Promise<string[]> {
    const keys = new Set([...(await this.store.keys()), ...this.committed.keys()]);
    return [...keys].filter((key) => key !== COMMIT && !ownerOf(key));
  }

  async read(key: string): Promise<string | null> {
    const head = this.committed.get(key) ?? (await this.store.get(key));
    return head === null ? null : textOf(this.store, key, head);
  }

  /** Each text is made only when its turn comes, so that a restore never holds them all at once. */
  async write(texts: Texts, onStaged?: () => Promise<void>): Promise<void> {
    if (!this.settled) await this.recover();
    const replaced: string[] = [];
    for (const [key] of texts) replaced.push(...partsOf(key, await this.store.get(key)));

    const only = texts.length === 1 ? texts[0][1]() : undefined;
    if (only !== undefined && only.length <= PART_LENGTH && replaced.length === 0) {
      return this.store.set(texts[0][0], only);
    }
    await this.commit(only === undefined ? texts : [[texts[0][0], () => only]], onStaged);
    await attempt(this.finish(async () => replaced));
  }

  /** Needs no free space, so that a full store can be emptied. The first key goes first; the rest follow if they can. */
  async remove([first, ...rest]: string[]): Promise<void> {
    if (!this.settled) await attempt(this.recover());
    if (this.committed.has(first)) throw new Error('The last write is not finished');
    await this.store.remove([first]);
    await attempt(this.store.remove(rest).then(() => this.sweep()));
  }

  /** Removes the parts of keys that are gone. */
  async sweep(): Promise<void> {
    const keys = await this.store.keys();
    const owners = new Set([...keys, ...this.committed.keys()]);
    await this.store.remove(keys.filter((key) => !owners.has(ownerOf(key) ?? key)));
  }

  private async commit(texts: Texts, onStaged?: () => Promise<void>): Promise<void> {
    this.settled = false;
    const heads = new Map<string, string>();
    try {
      await this.store.set(COMMIT, '[]');
      for (const [key, text] of texts) {
        heads.set(key, await stageParts(this.store, key, text()));
        await onStaged?.();
      }
      const commit = JSON.stringify([...heads]);
      await this.store.set(COMMIT, commit.length > PART_LENGTH ? await stageParts(this.store, COMMIT, commit) : commit);
    } catch (error) {
      await attempt(this.recover());
      throw error;
    }
    this.committed = heads;
  }

  private async finish(unused: () => Promise<string[]>): Promise<void> {
    for (const [key, head] of this.committed) await this.store.set(key, head);
    await this.store.remove(await unused());
    const commitParts = partsOf(COMMIT, await this.store.get(COMMIT));
    await this.store.remove([COMMIT]);
    this.committed = new Map();
    this.settled = true;
    await this.store.remove(commitParts);
  }

  /** Parts that their key no longer points to. Those of a key that cannot be read are kept. */
  private async unusedParts(): Promise<string[]> {
    const unused: string[] = [];
    for (const key of await this.store.keys()) {
      const owner = ownerOf(key);
      const head = owner && (await this.store.get(owner).catch(() => undefined));
      if (!owner || head === undefined) continue;
      const used = partsOf(owner, head);
      if (head === null || (used.length > 0 ? !used.includes(key) : parseJson(head) !== undefined)) unused.push(key);
    }
    return unused;
  }
}
