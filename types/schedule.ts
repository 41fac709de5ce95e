import * as z from 'zod/mini';
import { entriesSchema } from './measure';

/** One bar mark, exactly as typed. */
export const markSchema = z.object({ id: z.string(), entries: entriesSchema });
export type Mark = z.infer<typeof markSchema>;

/** A mark that a member's reinforcement makes. Only its number and the user's edit are stored. */
export const derivedMarkSchema = z.object({
  /** A copy has none until it is numbered. */
  mark: z.optional(z.string()),
  /** `entries` stand over the derived ones. `over` is what was derived then, to tell when the member has changed since. */
  edit: z.optional(z.object({ entries: entriesSchema, over: entriesSchema })),
});

export type KeptMark = z.infer<typeof derivedMarkSchema>;

/** One mark of a saved schedule, in millimetres. A US bar has `barSize`; a metric bar has `diameterMm`. */
export const bbsBarSchema = z.object({
  id: z.string(),
  calculationId: z.string(),
  mark: z.string(),
  shapeCode: z.string(),
  barSize: z.optional(z.int()),
  diameterMm: z.optional(z.number()),
  count: z.int().check(z.gte(1)),
  segments: z.array(z.number()),
  bendDeduction: z.number(),
  cutLength: z.number(),
});
export type BbsBar = z.infer<typeof bbsBarSchema>;
