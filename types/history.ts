import * as z from 'zod/mini';

/** A writer is one run of the app on one copy of a record. With `~`, it stands for that writer's edits without their prices. */
const writerSchema = z.string().check(z.regex(/^[\w-]{10}~?$/));

const editsSchema = z.object({
  /** How many edits of each writer this copy includes. */
  seen: z.record(writerSchema, z.int().check(z.gte(1), z.lte(1e12))),
});
export type Edits = z.infer<typeof editsSchema>;

/** What tells, without a clock, whether one copy of a record grew out of another. It is stored beside the record. */
export const historySchema = z.extend(editsSchema, {
  /** How a restore named a second copy. Such a name is no edit, and does not travel back. */
  renamed: z.optional(z.object({ from: z.string(), suffix: z.string() })),
  /** Each setting has edits of its own. */
  fields: z.optional(z.record(z.string(), editsSchema)),
});
export type History = z.infer<typeof historySchema>;
