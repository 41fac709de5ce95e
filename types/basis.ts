import * as z from 'zod/mini';
import { decimalMarkSchema, entriesSchema, unitSystemSchema } from './measure';

const positive = z.number().check(z.positive());

/** Bulk densities in kg/m³. */
export const densitiesSchema = z.object({ cement: positive, sand: positive, gravel: positive });
export type Densities = z.infer<typeof densitiesSchema>;

/**
 * All that a calculator takes from Settings, the library and the phone. New work follows the current basis;
 * a saved calculation keeps its own, so that no later setting changes an old job.
 */
export const basisSchema = z.object({
  unitSystem: unitSystemSchema,
  decimalMark: decimalMarkSchema,
  currency: z.string(),
  wastagePct: z.number(),
  lapMultiplier: positive,
  /** Kilograms in a bag of cement. */
  bagMass: positive,
  densities: densitiesSchema,
  /** The last entry in each field that remembers it (a buying unit, a tier's rate), by field key. */
  remembered: entriesSchema,
});
export type Basis = z.infer<typeof basisSchema>;

/** What decides how a figure is written. */
export type Display = Pick<Basis, 'unitSystem' | 'decimalMark'>;
