import { format } from 'date-fns/format';
import type { ProjectSummary } from '@/types/project';

export const projectFacts = ({ client, location }: ProjectSummary): string =>
  [client, location].filter(Boolean).join(' · ');

export const projectText = (project: ProjectSummary): string => `${project.name} ${projectFacts(project)}`;

export function updatedText(timestamp: string): string {
  const date = new Date(timestamp);
  return Number.isNaN(date.getTime()) ? '' : `Updated ${format(date, 'd MMM yyyy')}`;
}
