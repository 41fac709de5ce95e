import type { DecimalMark } from '@/types/measure';
import { FORMAT_VERSION, type RecordKind, type RecordOf, type Removal, type Stored, type StoredRecord, type Unreadable } from '@/types/stored';
import type { ProjectSummary } from '@/types/summary';
import { childIdOf, keyOf, keyOfRecord, ownKey, projectIdOf, type Path } from './keys';
import { attempt, type KeyValueStore } from './keyValue';
import { INDEX, indexChange, readIndex, summarise, summaryOf, type Summaries } from './projectIndex';
import { Records } from './records';
import { Stamper, type Step } from './stamp';
import { TextStore, type Change, type OnProgress } from './textStore';

const READS_AT_ONCE = 25;

/**
 * Every record of the app, over the phone's store or an in-memory one. A record that cannot be read is left out and
 * listed in `unreadable`. A write that fails throws and changes nothing. Calls must not overlap a write.
 */
export class Repository {
  private readonly texts: TextStore;
  private readonly records: Records;
  private readonly stamper = new Stamper();
  private summaries: Summaries = new Map();
  /** The oldest that a record may have. */
  private format = FORMAT_VERSION;

  constructor(store: KeyValueStore) {
    this.texts = new TextStore(store);
    this.records = new Records(this.texts);
  }

  get unreadable(): Unreadable[] {
    return this.records.missing;
  }

  /** Finishes or drops whatever was under way when the app last stopped, and upgrades what an older release stored. */
  async start(mark: DecimalMark): Promise<void> {
    await attempt(this.texts.recover());
    const upgrade = async (): Promise<boolean> => {
      const keys = await this.keys();
      return keys.length === 0 || (await import('@/services/format1')).upgradeStore(this.texts, keys, mark);
    };
    const isCurrent = (await readIndex(this.texts)).format === FORMAT_VERSION || (await attempt(upgrade()));
    this.format = isCurrent ? FORMAT_VERSION : 1;
    await this.records.start();
  }

  async getStored<Kind extends RecordKind>(kind: Kind, ...path: Path): Promise<Stored<Kind> | undefined> {
    return (await this.records.find(kind, keyOf(kind, path))).record;
  }

  async get<Kind extends RecordKind>(kind: Kind, ...path: Path): Promise<RecordOf<Kind> | undefined> {
    return (await this.getStored(kind, ...path))?.data;
  }

  /** All of a kind, or all of a project's. */
  async getAllStored<Kind extends RecordKind>(kind: Kind, ...path: Path): Promise<Stored<Kind>[]> {
    const all: Stored<Kind>[] = [];
    await this.each(kind, path, (record) => void all.push(record));
    return all;
  }

  async getAll<Kind extends RecordKind>(kind: Kind, ...path: Path): Promise<RecordOf<Kind>[]> {
    return (await this.getAllStored(kind, ...path)).map(({ data }) => data);
  }

  /** Like `getAllStored`, holding only a few records at a time. */
  async each<Kind extends RecordKind>(
    kind: Kind,
    path: Path,
    visit: (record: Stored<Kind>) => void | Promise<void>,
  ): Promise<void> {
    const keys = [...new Set((await this.records.keysUnder(kind, path)).map(ownKey))].sort();
    for (let start = 0; start < keys.length; start += READS_AT_ONCE) {
      const batch = keys.slice(start, start + READS_AT_ONCE).map((key) => attempt(this.records.find(kind, key)));
      for (const found of await Promise.all(batch)) if (found?.record) await visit(found.record);
    }
  }

  /** Saves all of the records or none. */
  put(records: StoredRecord[], onProgress?: OnProgress): Promise<void> {
    return this.change(records, [], onProgress);
  }

  /** Saves some records and removes others: all of that, or none. */
  async change(records: StoredRecord[], removals: Removal[], onProgress?: OnProgress): Promise<void> {
    const stepAt = async (kind: RecordKind, own: string, after?: StoredRecord): Promise<Step> => {
      const { key, record } = await this.records.find(kind, own);
      return { key, before: record as StoredRecord | undefined, after };
    };
    const planned: Step[] = [];
    for (const [kind, ...path] of removals) planned.push(await stepAt(kind, keyOf(kind, path)));
    for (const record of records) planned.push(await stepAt(record.kind, keyOfRecord(record), record));
    const steps = this.stamper.stamp(planned);
    const changes = steps.map(({ key, after }): Change => [key, after ? () => this.records.encode(after) : null]);

    let { summaries } = this;
    if (records.some(({ kind }) => kind === 'project')) {
      const index = await readIndex(this.texts);
      summaries = index.format === undefined ? new Map(summaries) : index.summaries;
      await summarise(summaries, steps, (id) => this.getAll('calculation', id));
      // One that cannot be read just now must not come back stale. The next listing makes it again.
      if (index.format === undefined) await this.texts.remove([INDEX]);
      else changes.push(indexChange(this.format, summaries));
    }
    await this.texts.write(changes, onProgress);
    this.summaries = summaries;
    for (const [key] of changes) this.records.written(key);
  }

  /** `along` is saved in the same step. A calculation takes its draft with it. */
  async delete(kind: Removal[0], path: Path, along: StoredRecord[] = []): Promise<void> {
    const removals: Removal[] = [[kind, ...path]];
    if (kind === 'calculation') removals.push(['draft', path[1]]);
    if (along.length + removals.length > 1) return this.change(along, removals);
    await this.texts.remove([(await this.records.find(kind, keyOf(kind, path))).key]);
  }

  /** With its BOQ, its calculations, their bars and drafts, and its notes. */
  async deleteProject(id: string): Promise<void> {
    const own = keyOf('project', [id]);
    const { key } = await this.records.find('project', own);
    const keys = await this.texts.keys();
    const children = keys.filter((other) => projectIdOf(other) === id && ownKey(other) !== own);
    const drafts = new Set(children.map((child) => keyOf('draft', [childIdOf(child)])));
    await this.texts.remove([key, ...children, ...keys.filter((other) => drafts.has(ownKey(other)))]);
    for (const child of children) this.records.unreadable.delete(child);
    await this.listProjects();
  }

  /** From the index. A project is read only if the index lacks it, or if it has an unreadable copy. */
  async listProjects(): Promise<ProjectSummary[]> {
    const index = await readIndex(this.texts);
    const keys = await this.records.keysUnder('project', []);
    const suspect = new Set(keys.filter((key) => key !== ownKey(key) || this.records.unreadable.has(key)).map(ownKey));
    const summaries: Summaries = new Map();
    let stale = index.format !== this.format;
    for (const key of new Set(keys.map(ownKey))) {
      const indexed = suspect.has(key) ? undefined : index.summaries.get(projectIdOf(key) ?? '');
      const summary = indexed ?? (await attempt(this.readSummary(key)));
      if (summary) summaries.set(summary.id, summary);
      stale ||= summary !== indexed;
    }
    if (stale || summaries.size !== index.summaries.size) {
      await attempt(this.texts.write([indexChange(this.format, summaries)]));
    }
    this.summaries = summaries;
    return this.listed;
  }

  /** As the last write or listing left it. */
  get listed(): ProjectSummary[] {
    return [...this.summaries.values()];
  }

  /** The key of every record, readable or not. Throws if the store cannot be listed. */
  async keys(): Promise<string[]> {
    return (await this.texts.keys()).filter((key) => key !== INDEX);
  }

  /** The stored text of every unreadable record met so far, by key. */
  salvage(): Promise<Record<string, string | null>> {
    return this.texts.salvage([...this.records.unreadable.keys()]);
  }

  private async readSummary(key: string): Promise<ProjectSummary | undefined> {
    const { record } = await this.records.find('project', key);
    return record && summaryOf(record, await this.getAll('calculation', record.data.id));
  }
}
