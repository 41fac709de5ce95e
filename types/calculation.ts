import * as z from 'zod/mini';
import { basisSchema } from './basis';
import { formStateSchema } from './form';
import { jobStateSchema } from './job';
import { entriesSchema, quantitySchema } from './measure';
import { bbsBarSchema } from './schedule';
import { materialLineSchema, measuresSchema } from './takeoff';
import { tapeStateSchema } from './tape';

/** Everything typed into a calculator. With a basis, it is enough to recompute the results. */
export const calculatorStateSchema = z.discriminatedUnion('kind', [formStateSchema, jobStateSchema, tapeStateSchema]);
export type CalculatorState = z.infer<typeof calculatorStateSchema>;

/** The entries of the fields that were never touched. Forms that have the same ones are listed together, by id. */
const defaultsSchema = z.array(z.object({ forms: z.array(z.string()), entries: entriesSchema }));
export type Defaults = z.infer<typeof defaultsSchema>;

/** All that a calculation is computed from, saved or not. */
export const workShape = {
  id: z.string(),
  calculatorKey: z.string(),
  state: calculatorStateSchema,
  basis: basisSchema,
  defaults: defaultsSchema,
};

export const calculationSchema = z.object({
  ...workShape,
  projectId: z.string(),
  title: z.string(),
  /** The user wrote the title, so it stays when the sizes change. */
  ownTitle: z.optional(z.boolean()),
  /** The main result as one line, for lists. */
  summary: z.string(),
  inputs: z.record(z.string(), quantitySchema),
  outputs: z.record(z.string(), quantitySchema),
  bars: z.optional(z.array(bbsBarSchema)),
  /** Set once the user chooses how it is billed. */
  billingKey: z.optional(z.string()),
  /** What it needs, whether or not that is in the BOQ. */
  lines: z.array(materialLineSchema),
  measures: measuresSchema,
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Calculation = z.infer<typeof calculationSchema>;

/** What a result is computed from. */
export type Inputs<S extends CalculatorState = CalculatorState> = Pick<Calculation, 'calculatorKey' | 'basis'> & {
  state: S;
};
