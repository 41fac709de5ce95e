import { text } from '@/calculators/fields/build';
import type { Field, Reading, TextField } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import type { Entries } from '@/types/measure';
import type { Project } from '@/types/project';
import { currencyField } from './currency';

export type ProjectDetails = Pick<Project, 'name' | 'client' | 'location' | 'currency'>;

export const PROJECT_NAME: TextField = text('name', 'Project name', LIMITS.name);

export const PROJECT_FIELDS: Field[] = [
  PROJECT_NAME,
  text('client', 'Client', LIMITS.description, { optional: true }),
  text('location', 'Location', LIMITS.description, { optional: true }),
  currencyField('Changing it converts no rate'),
];

export const projectEntries = ({ name, client = '', location = '', currency }: ProjectDetails): Entries => ({
  name: { text: name },
  client: { text: client },
  location: { text: location },
  currency: { text: currency },
});

export const projectDetails = ({ texts }: Reading): ProjectDetails => ({
  name: texts.name,
  client: texts.client || undefined,
  location: texts.location || undefined,
  currency: texts.currency,
});
