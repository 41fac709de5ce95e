import * as z from 'zod/mini';
import { basisSchema } from './basis';
import { formStateSchema } from './form';
import { quantitySchema } from './measure';
import { pourStateSchema } from './pour';
import { bbsBarSchema, scheduleStateSchema } from './schedule';
import { tapeStateSchema } from './tape';

/** Everything typed into a calculator. With a basis, it is enough to recompute the results. */
export const calculatorStateSchema = z.discriminatedUnion('kind', [
  formStateSchema,
  pourStateSchema,
  scheduleStateSchema,
  tapeStateSchema,
]);
export type CalculatorState = z.infer<typeof calculatorStateSchema>;

export const calculationSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  calculatorKey: z.string(),
  title: z.string(),
  /** The user wrote the title, so it stays when the sizes change. */
  ownTitle: z.optional(z.boolean()),
  /** The main result as one line, for lists. */
  summary: z.string(),
  inputs: z.record(z.string(), quantitySchema),
  outputs: z.record(z.string(), quantitySchema),
  state: calculatorStateSchema,
  basis: basisSchema,
  bars: z.optional(z.array(bbsBarSchema)),
  /** The keys of the lines that it last offered to the BOQ. One that the BOQ lacks was deleted by the user. */
  billedKeys: z.optional(z.array(z.string())),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Calculation = z.infer<typeof calculationSchema>;
