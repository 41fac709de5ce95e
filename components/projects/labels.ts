import { format } from 'date-fns/format';
import type { ProjectSummary } from '@/types/summary';

export const projectFacts = ({ client, location }: Pick<ProjectSummary, 'client' | 'location'>): string =>
  [client, location].filter(Boolean).join(' · ');

export const projectText = (project: ProjectSummary): string => `${project.name} ${projectFacts(project)}`;

export const updatedText = (timestamp: string): string => `Updated ${format(timestamp, 'd MMM yyyy')}`;
