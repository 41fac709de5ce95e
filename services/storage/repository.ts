import type { ProjectSummary } from '@/types/project';
import { recordSchemas, type RecordKind, type RecordOf, type StoredRecord, type Unreadable } from '@/types/stored';
import { attempt, type KeyValueStore } from './keyValue';
import { isUnder, keyOf, ownKey, pathOf, projectIdOf, type Path } from './keys';
import { INDEX, readIndex, summaryOf, writeIndex } from './projectIndex';
import { encode, RecordReader } from './records';
import { TextStore, type Texts } from './textStore';

/**
 * Every record of the app, over the phone's store or an in-memory one. A record that cannot be read is left out and
 * listed in `unreadable`. A write that fails throws and changes nothing. Calls must not overlap a write.
 */
export class Repository {
  private readonly texts: TextStore;
  private readonly reader: RecordReader;

  constructor(store: KeyValueStore) {
    this.texts = new TextStore(store);
    this.reader = new RecordReader(this.texts);
  }

  get unreadable(): Unreadable[] {
    return [...this.reader.unreadable.values()];
  }

  /** Finishes whatever was under way when the app last stopped. */
  async start(): Promise<void> {
    this.reader.unreadable.clear();
    await attempt(this.texts.recover());
    await attempt(this.sweep());
  }

  async get<Kind extends RecordKind>(kind: Kind, ...path: Path): Promise<RecordOf<Kind> | undefined> {
    return (await this.reader.find(kind, keyOf(kind, path))).data;
  }

  /** All of a kind, or all of a project's. */
  async getAll<Kind extends RecordKind>(kind: Kind, ...path: Path): Promise<RecordOf<Kind>[]> {
    const prefix = keyOf(kind, path);
    const keys = new Set((await this.texts.keys()).filter((key) => isUnder(key, prefix)).map(ownKey));
    const found = await Promise.all([...keys].map((key) => this.reader.find(kind, key)));
    return found.flatMap(({ data }) => (data ? [data] : []));
  }

  /** Saves all of the records or none. `onStep` is awaited after each of several. */
  async put(records: StoredRecord[], onStep?: () => Promise<void>): Promise<void> {
    const texts: Texts = [];
    for (const record of records) {
      recordSchemas[record.kind].parse(record.data);
      const { key } = await this.reader.find(record.kind, keyOf(record.kind, pathOf(record)));
      texts.push([key, () => this.encoded(record)]);
    }
    const projects = records.flatMap(({ kind, data }) => (kind === 'project' ? [data] : []));
    if (projects.length === 0) return this.texts.write(texts, onStep);

    // The index is away while projects change, so that a stop in between leaves nothing stale.
    const index = await readIndex(this.texts);
    await this.texts.remove([INDEX]);
    await this.texts.write(texts, onStep);
    for (const project of projects) index.set(project.id, summaryOf(project));
    await attempt(writeIndex(this.texts, index.values()));
  }

  async delete(kind: Exclude<RecordKind, 'project'>, ...path: Path): Promise<void> {
    const { key } = await this.reader.find(kind, keyOf(kind, path));
    await this.texts.remove([key]);
  }

  /** The project goes first, with its BOQ. Its calculations, their bars and its notes follow now or at the next start. */
  async deleteProject(id: string): Promise<void> {
    const { key } = await this.reader.find('project', keyOf('project', [id]));
    const children = (await this.texts.keys()).filter(
      (other) => projectIdOf(other) === id && !isUnder(other, 'project'),
    );
    await this.texts.remove([key, ...children]);
    for (const child of children) this.reader.unreadable.delete(child);
    await attempt(this.listProjects());
  }

  /** From the index, reading a project only if the index lacks it or it has since proved unreadable. */
  async listProjects(): Promise<ProjectSummary[]> {
    const index = await readIndex(this.texts);
    const summaries: ProjectSummary[] = [];
    let stale = false;
    for (const [id, suspect] of await this.projectIds()) {
      const indexed = suspect ? undefined : index.get(id);
      const summary = indexed ?? (await this.get('project', id));
      if (summary) summaries.push(summaryOf(summary));
      if (summary && !indexed) stale = true;
    }
    if (stale || summaries.length !== index.size) await attempt(writeIndex(this.texts, summaries));
    return summaries;
  }

  /** Each project's id, and whether it has an unreadable copy. */
  private async projectIds(): Promise<Map<string, boolean>> {
    const ids = new Map<string, boolean>();
    for (const key of await this.texts.keys()) {
      const id = isUnder(key, 'project') ? projectIdOf(key) : undefined;
      if (id !== undefined) ids.set(id, ids.get(id) || key !== ownKey(key) || this.reader.unreadable.has(key));
    }
    return ids;
  }

  /** Only a project whose key is gone loses its children, never one that is unreadable. */
  private async sweep(): Promise<void> {
    const projects = await this.projectIds();
    const orphans = (await this.texts.keys()).filter((key) => {
      const id = projectIdOf(key);
      return id !== undefined && !projects.has(id);
    });
    await (orphans.length > 0 ? this.texts.remove(orphans) : this.texts.sweep());
  }

  private encoded(record: StoredRecord): string {
    const text = encode(record.data);
    this.reader.remember(text, record);
    return text;
  }
}
