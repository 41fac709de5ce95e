import * as z from 'zod/mini';

export type Dimension = 'length' | 'area' | 'volume' | 'mass';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const decimalMarkSchema = z.enum(['.', ',']);
export type DecimalMark = z.infer<typeof decimalMarkSchema>;

/** What the user put in one field, exactly as typed. A choice keeps its option's value in `text`. */
export const entrySchema = z.object({
  text: z.string(),
  unit: z.optional(z.string()),
  /** The size in base units, where the app wrote `text` by converting it and had to round. Typing drops it. */
  exact: z.optional(z.number()),
});
export type Entry = z.infer<typeof entrySchema>;

/** Entries by field key. A field that was never touched has none, and takes its default. */
export const entriesSchema = z.record(z.string(), entrySchema);
export type Entries = z.infer<typeof entriesSchema>;

export const quantitySchema = z.object({ value: z.number(), unit: z.string() });
export type Quantity = z.infer<typeof quantitySchema>;
