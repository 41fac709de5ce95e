import * as z from 'zod/mini';

export const noteSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  title: z.string(),
  contentHtml: z.string(),
  updatedAt: z.string(),
});
export type Note = z.infer<typeof noteSchema>;
