import * as z from 'zod/mini';
import { entriesSchema, unitSystemSchema } from './measure';

export const settingsSchema = z.object({
  unitSystem: unitSystemSchema,
  currency: z.string(),
  wastagePct: z.number().check(z.gte(0), z.lte(100)),
  lapMultiplier: z.number().check(z.positive()),
  /** Kilograms in a bag of cement. */
  bagMass: z.number().check(z.positive()),
  companyName: z.string(),
  /** Relative to the document folder, whose own path changes when the app is updated. */
  logoPath: z.optional(z.string()),
  contactLines: z.string(),
  footer: z.string(),
  paper: z.enum(['A4', 'Letter']),
  savedMixes: z.array(z.object({ name: z.string(), ratio: z.string() })),
  /** The last entry in each field that remembers it, by field key. */
  remembered: entriesSchema,
  /** The id of the material that last priced each kind of line. */
  lastMaterials: z.record(z.string(), z.string()),
  lastBackupAt: z.optional(z.string()),
  /** When these settings were first saved. It tells a restore whether two copies share a history. */
  createdAt: z.optional(z.string()),
  updatedAt: z.optional(z.string()),
});
export type Settings = z.infer<typeof settingsSchema>;
