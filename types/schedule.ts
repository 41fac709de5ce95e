import * as z from 'zod/mini';

export const scheduleStateSchema = z.object({ kind: z.literal('schedule') });
export type ScheduleState = z.infer<typeof scheduleStateSchema>;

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
