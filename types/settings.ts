import * as z from 'zod/mini';
import { entriesSchema, unitSystemSchema } from './measure';

/** What the user sets on the Settings tab. */
const choicesSchema = z.object({
  unitSystem: unitSystemSchema,
  /** The one that new projects and Library prices take. */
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
});
export type ChoiceKey = keyof z.infer<typeof choicesSchema>;
export const CHOICE_KEYS = Object.keys(choicesSchema.shape) as ChoiceKey[];

const alternativeSchema = z
  .object({ key: z.enum(CHOICE_KEYS), value: z.union([z.string(), z.number()]) })
  .check(z.refine(({ key, value }) => choicesSchema.shape[key].safeParse(value).success));
export type Alternative = z.infer<typeof alternativeSchema>;

export const settingsSchema = z.extend(choicesSchema, {
  savedMixes: z.array(z.object({ name: z.string(), ratio: z.string() })),
  /** A backup's values for settings that this phone had changed too. They wait until the user takes or discards them. */
  alternatives: z.optional(z.array(alternativeSchema)),
  /** The last entry in each field that remembers it, by field key. */
  remembered: entriesSchema,
  /** Set on a fresh install in the US, until the offer of feet, 94 lb bags and Letter is answered. */
  offerUsUnits: z.optional(z.boolean()),
  /** When this phone last made a backup file. */
  lastBackupAt: z.optional(z.string()),
  /** How many edits of each project are in a backup, by its id. */
  backedUp: z.optional(z.record(z.string(), z.number())),
});
export type Settings = z.infer<typeof settingsSchema>;
