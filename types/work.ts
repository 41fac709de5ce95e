import * as z from 'zod/mini';
import { workShape } from './calculation';

/** Work that is not saved, or unsaved edits to a saved calculation. It has that calculation's id. */
export const draftSchema = z.object({
  ...workShape,
  /** Set where it holds edits to a saved calculation. */
  projectId: z.optional(z.string()),
  /** For the list of unfinished work. */
  title: z.string(),
  /** Its tile opens it. Other drafts are opened from that list, or from their project. */
  onTile: z.boolean(),
  updatedAt: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;
