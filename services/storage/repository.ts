import type { ProjectSummary } from '@/types/project';
import type { RecordKind, RecordOf, StoredRecord, Unreadable } from '@/types/stored';
import { isWritable } from './checks';
import { childIdOf, keyOf, keyOfRecord, ownKey, projectIdOf, type Path } from './keys';
import { attempt, type KeyValueStore } from './keyValue';
import { INDEX, readIndex, summaryOf, writeIndex } from './projectIndex';
import { Records } from './records';
import { TextStore, type Change, type OnProgress } from './textStore';

const READS_AT_ONCE = 25;

/**
 * Every record of the app, over the phone's store or an in-memory one. A record that cannot be read is left out and
 * listed in `unreadable`. A write that fails throws and changes nothing. Calls must not overlap a write.
 */
export class Repository {
  private readonly texts: TextStore;
  private readonly records: Records;

  constructor(store: KeyValueStore) {
    this.texts = new TextStore(store);
    this.records = new Records(this.texts);
  }

  get unreadable(): Unreadable[] {
    return this.records.missing;
  }

  /** Finishes or drops whatever was under way when the app last stopped. */
  async start(): Promise<void> {
    await attempt(this.texts.recover());
    await this.records.start();
  }

  async get<Kind extends RecordKind>(kind: Kind, ...path: Path): Promise<RecordOf<Kind> | undefined> {
    return (await this.records.find(kind, keyOf(kind, path))).data;
  }

  /** All of a kind, or all of a project's. */
  async getAll<Kind extends RecordKind>(kind: Kind, ...path: Path): Promise<RecordOf<Kind>[]> {
    const all: RecordOf<Kind>[] = [];
    await this.each(kind, path, (data) => void all.push(data));
    return all;
  }

  /** Like `getAll`, holding only a few records at a time. */
  async each<Kind extends RecordKind>(
    kind: Kind,
    path: Path,
    visit: (data: RecordOf<Kind>) => void | Promise<void>,
  ): Promise<void> {
    const keys = [...new Set((await this.records.keysUnder(kind, path)).map(ownKey))].sort();
    for (let start = 0; start < keys.length; start += READS_AT_ONCE) {
      const batch = keys.slice(start, start + READS_AT_ONCE).map((key) => attempt(this.records.find(kind, key)));
      for (const found of await Promise.all(batch)) if (found?.data) await visit(found.data);
    }
  }

  /** Saves all of the records or none. */
  put(records: StoredRecord[], onProgress?: OnProgress): Promise<void> {
    return this.write(records, [], onProgress);
  }

  /** `along` is saved in the same step. A calculation takes its draft with it. */
  async delete(kind: Exclude<RecordKind, 'project'>, path: Path, along: StoredRecord[] = []): Promise<void> {
    const { key } = await this.records.find(kind, keyOf(kind, path));
    const keys = [key, ...(kind === 'calculation' ? await this.draftsOf([key]) : [])];
    await (along.length > 0 ? this.write(along, keys) : this.texts.remove(keys));
  }

  /** With its BOQ, its calculations, their bars and drafts, and its notes. */
  async deleteProject(id: string): Promise<void> {
    const own = keyOf('project', [id]);
    const { key } = await this.records.find('project', own);
    const children = (await this.texts.keys()).filter((other) => projectIdOf(other) === id && ownKey(other) !== own);
    await this.texts.remove([key, ...children, ...(await this.draftsOf(children))]);
    for (const child of children) this.records.unreadable.delete(child);
    await this.listProjects();
  }

  /** From the index. A project is read only if the index lacks it, or if it has an unreadable copy. */
  async listProjects(): Promise<ProjectSummary[]> {
    const index = await readIndex(this.texts);
    const keys = await this.records.keysUnder('project', []);
    const suspect = new Set(keys.filter((key) => key !== ownKey(key) || this.records.unreadable.has(key)).map(ownKey));
    const summaries: ProjectSummary[] = [];
    let stale = false;
    for (const key of new Set(keys.map(ownKey))) {
      const indexed = suspect.has(key) ? undefined : index.get(projectIdOf(key) ?? '');
      const summary = indexed ?? (await attempt(this.records.find('project', key)))?.data;
      if (summary) summaries.push(summaryOf(summary));
      stale ||= summary !== indexed;
    }
    if (stale || summaries.length !== index.size) await attempt(writeIndex(this.texts, summaries));
    return summaries;
  }

  /** How many records there are, without reading any. Throws if the store cannot be listed. */
  async count(): Promise<number> {
    return (await this.texts.keys()).filter((key) => key !== INDEX).length;
  }

  /** The stored text of every unreadable record met so far, by key. */
  salvage(): Promise<Record<string, string | null>> {
    return this.texts.salvage([...this.records.unreadable.keys()]);
  }

  private async draftsOf(keys: string[]): Promise<string[]> {
    const drafts = new Set(keys.map((key) => keyOf('draft', [childIdOf(key)])));
    return (await this.texts.keys()).filter((key) => drafts.has(key));
  }

  private async write(records: StoredRecord[], removed: string[], onProgress?: OnProgress): Promise<void> {
    const changes = removed.map((key): Change => [key, null]);
    for (const record of records) {
      const { key } = await this.records.find(record.kind, keyOfRecord(record));
      changes.push([key, () => this.textFor(record)]);
    }
    const projects = records.flatMap(({ kind, data }) => (kind === 'project' ? [data] : []));
    const write = (): Promise<void> => this.texts.write(changes, onProgress);
    await (projects.length > 0 ? this.reindexing(projects, write) : write());
    for (const [key] of changes) this.records.written(key);
  }

  /** The index is away while projects change, so that a stop in between leaves nothing stale. */
  private async reindexing(projects: ProjectSummary[], write: () => Promise<void>): Promise<void> {
    const index = await readIndex(this.texts);
    await this.texts.remove([INDEX]);
    try {
      await write();
      for (const project of projects) index.set(project.id, summaryOf(project));
    } finally {
      await attempt(writeIndex(this.texts, index.values()));
    }
  }

  private textFor(record: StoredRecord): string {
    if (!isWritable(record)) throw new Error(`This ${record.kind} could not be read back`);
    return this.records.encode(record);
  }
}
