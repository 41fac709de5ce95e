import type { Repository } from '@/services/storage/repository';
import type { History } from '@/types/history';
import type { Stored, StoredRecord, WholeProject } from '@/types/stored';
import type { Copy } from './covers';
import { copyOf, ofKind } from './planning';

export interface ProjectCopy extends Copy<WholeProject> {
  /** Each calculation's, by its id. */
  histories: Map<string, History | undefined>;
}

function projectCopy(project: Stored<'project'>, children: StoredRecord[]): ProjectCopy {
  const calculations = ofKind(children, 'calculation');
  return {
    ...copyOf(project),
    content: {
      project: project.data,
      calculations: calculations.map(({ data }) => data),
      notes: ofKind(children, 'note').map(({ data }) => data),
    },
    histories: new Map(calculations.map(({ data, history }) => [data.id, history])),
  };
}

export function fileProjects(records: StoredRecord[]): ProjectCopy[] {
  const projects = ofKind(records, 'project');
  const children = new Map(projects.map(({ data }): [string, StoredRecord[]] => [data.id, []]));
  for (const record of records) {
    if (record.kind === 'calculation' || record.kind === 'note') children.get(record.data.projectId)?.push(record);
  }
  return projects.map((project) => projectCopy(project, children.get(project.data.id)!));
}

export async function readProject(repository: Repository, id: string): Promise<ProjectCopy | undefined> {
  const project = await repository.getStored('project', id);
  if (!project) return undefined;
  const calculations = await repository.getAllStored('calculation', id);
  return projectCopy(project, [...calculations, ...(await repository.getAllStored('note', id))]);
}

export const recordsOf = ({ name, history, content, histories }: ProjectCopy): StoredRecord[] => [
  { kind: 'project', data: { ...content.project, name }, history },
  ...content.calculations.map((data): StoredRecord => ({ kind: 'calculation', data, history: histories.get(data.id) })),
  ...content.notes.map((data): StoredRecord => ({ kind: 'note', data })),
];
