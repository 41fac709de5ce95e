import * as z from 'zod/mini';
import { customCalcSchema } from './customCalc';
import { entriesSchema, unitSystemSchema } from './measure';

/** What is typed into a calculator that runs on the shared screen. */
export const formStateSchema = z.object({
  kind: z.literal('form'),
  /** Set once the user switches this screen's units; until then it follows the basis. */
  system: z.optional(unitSystemSchema),
  entries: entriesSchema,
  /** A custom calculator's formulas as they were when it was saved. */
  custom: z.optional(customCalcSchema),
});
export type FormState = z.infer<typeof formStateSchema>;
