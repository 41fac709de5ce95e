import * as z from 'zod/mini';
import { projectSchema } from './project';
import { glanceSchema } from './quote';

/** What the list shows of a project, known without reading its contents. */
export const summarySchema = z.object({
  ...z.pick(projectSchema, { id: true, name: true, client: true, location: true, currency: true }).shape,
  createdAt: z.string(),
  updatedAt: z.string(),
  ...glanceSchema.shape,
  /** How many edits it has had. */
  edits: z.number(),
});
export type ProjectSummary = z.infer<typeof summarySchema>;
