import { create } from 'zustand';
import { dropCalculation } from '@/functions/billing/follow';
import { newId } from '@/functions/newId';
import { tellApart } from '@/functions/projects/tellApart';
import { timestampAfter } from '@/functions/timestamp';
import { repository } from '@/services/storage';
import type { Calculation } from '@/types/calculation';
import type { Note } from '@/types/note';
import type { Project } from '@/types/project';
import type { Result } from '@/types/result';
import type { Settings } from '@/types/settings';
import type { WholeProject } from '@/types/stored';
import type { ProjectSummary } from '@/types/summary';
import { loadDrafts } from './drafts';
import { including, newestFirst, without } from './lists';
import { flushPending } from './pending';
import { inTurn, Refusal, save, withinLimits } from './queue';
import { storedSettings } from './settings';

export type OpenProject = WholeProject;

type Change = (project: Project) => Project;

const unchanged: Change = (project) => project;

/** Every list is newest first, and no two summaries have one name. `open` has the contents of the projects that `openProject` has loaded. */
export const useProjects = create<{ summaries: ProjectSummary[]; open: Record<string, OpenProject> }>(() => ({
  summaries: [],
  open: {},
}));

export const PROJECT_NOT_FOUND = 'This project was deleted, or cannot be read.';

async function storedProject(id: string): Promise<Project> {
  const project = await repository.get('project', id);
  if (project) return project;
  forget(id);
  await repository.listProjects();
  throw new Refusal(PROJECT_NOT_FOUND);
}

async function changed(id: string, change: Change = unchanged): Promise<Project> {
  const before = await storedProject(id);
  return { ...change(before), id, updatedAt: timestampAfter(before.updatedAt) };
}

const listed = (): ProjectSummary[] => newestFirst(tellApart(repository.listed));

function show(project: Project, change?: (contents: OpenProject) => Partial<OpenProject>): void {
  useProjects.setState(({ open }) => {
    const contents = open[project.id];
    return {
      summaries: listed(),
      open: contents ? { ...open, [project.id]: { ...contents, ...change?.(contents), project } } : open,
    };
  });
}

function forget(id: string): void {
  useProjects.setState(({ open: { [id]: _gone, ...open } }) => ({ summaries: without(listed(), id), open }));
}

async function loadContents(project: Project): Promise<OpenProject> {
  const calculations = newestFirst(await repository.getAll('calculation', project.id));
  const contents = { project, calculations, notes: newestFirst(await repository.getAll('note', project.id)) };
  useProjects.setState(({ open }) => ({ open: { ...open, [project.id]: contents } }));
  return contents;
}

/** Reads the list, and again any project that is open. */
export async function loadProjects(): Promise<void> {
  await repository.listProjects();
  useProjects.setState({ summaries: listed() });
  for (const id of Object.keys(useProjects.getState().open)) {
    const project = await repository.get('project', id);
    if (project) await loadContents(project);
    else forget(id);
  }
}

export const openProject = (id: string): Promise<Result<OpenProject>> =>
  inTurn(async () => useProjects.getState().open[id] ?? loadContents(await storedProject(id)), PROJECT_NOT_FOUND);

type ProjectFields = Pick<Project, 'name'> & Partial<Omit<Project, 'items' | 'createdAt' | 'updatedAt'>>;

/** An empty project as it would be created. Nothing is stored. */
export function newProject(fields: ProjectFields, { currency }: Pick<Settings, 'currency'>): Project {
  const now = timestampAfter();
  return { id: newId(), currency, taxPct: 0, ...fields, items: [], createdAt: now, updatedAt: now };
}

/** A form that passes its own `id` makes one project however often it is submitted. */
export function createProject(fields: ProjectFields): Promise<Result<Project>> {
  return inTurn(async () => {
    const project = newProject(fields, await storedSettings());
    const existing = await repository.get('project', project.id);
    if (existing) return existing;
    await save({ kind: 'project', data: project });
    useProjects.setState(({ open }) => ({ open: { ...open, [project.id]: { project, calculations: [], notes: [] } } }));
    show(project);
    return project;
  });
}

export function changeProject(id: string, change: Change): Promise<Result<Project>> {
  return inTurn(async () => {
    const project = await changed(id, change);
    await save({ kind: 'project', data: project });
    show(project);
    return project;
  });
}

export function deleteProject(id: string): Promise<Result<void>> {
  void flushPending();
  return inTurn(async () => {
    await repository.deleteProject(id);
    forget(id);
    await loadDrafts();
  });
}

function showCalculation(project: Project, calculation: Calculation): Calculation {
  show(project, ({ calculations }) => ({ calculations: newestFirst(including(calculations, calculation)) }));
  return calculation;
}

/**
 * One write saves the calculation, makes `change` to its project and drops its draft.
 * With `created`, that write also makes the project, unless it is there already.
 */
export function saveCalculation(
  edited: Calculation,
  change: Change = unchanged,
  created?: Pick<Project, 'name'>,
): Promise<Result<Calculation>> {
  return inTurn(async () => {
    const id = edited.projectId;
    const project =
      created && !(await repository.get('project', id))
        ? change(newProject({ id, name: created.name }, await storedSettings()))
        : await changed(id, change);
    const calculation = { ...edited, updatedAt: project.updatedAt };
    const records = withinLimits({ kind: 'calculation', data: calculation }, { kind: 'project', data: project });
    await repository.delete('draft', [calculation.id], records);
    return showCalculation(project, calculation);
  });
}

/** Changes a saved calculation, as in a rename. Its draft stays. */
/** Nothing is written if `change` gives back the same calculation. */
export function changeCalculation(
  projectId: string,
  id: string,
  change: (calculation: Calculation) => Calculation,
): Promise<Result<Calculation>> {
  return inTurn(async () => {
    const project = await changed(projectId);
    const before = await repository.get('calculation', projectId, id);
    if (!before) throw new Refusal('This calculation was deleted, or cannot be read.');
    const after = change(before);
    if (after === before) return before;
    const calculation = { ...after, id, projectId, updatedAt: project.updatedAt };
    await save({ kind: 'calculation', data: calculation }, { kind: 'project', data: project });
    return showCalculation(project, calculation);
  });
}

/** Its BOQ lines stay, as if they had been typed. Its draft goes. */
export function deleteCalculation(projectId: string, id: string): Promise<Result<void>> {
  void flushPending();
  return inTurn(async () => {
    const project = await changed(projectId, (before) => dropCalculation(before, id));
    await repository.delete('calculation', [projectId, id], [{ kind: 'project', data: project }]);
    show(project, ({ calculations }) => ({ calculations: without(calculations, id) }));
    await loadDrafts();
  });
}

export function saveNote(edited: Omit<Note, 'updatedAt'> | Note): Promise<Result<Note>> {
  return inTurn(async () => {
    const project = await changed(edited.projectId);
    const note = { ...edited, updatedAt: project.updatedAt };
    await save({ kind: 'note', data: note }, { kind: 'project', data: project });
    show(project, ({ notes }) => ({ notes: newestFirst(including(notes, note)) }));
    return note;
  });
}

export function deleteNote(projectId: string, id: string): Promise<Result<void>> {
  return inTurn(async () => {
    const project = await changed(projectId);
    await repository.delete('note', [projectId, id], [{ kind: 'project', data: project }]);
    show(project, ({ notes }) => ({ notes: without(notes, id) }));
  });
}
