import * as z from 'zod/mini';

export const MATERIAL_CATEGORIES = ['cement', 'aggregate', 'steel', 'masonry', 'finish', 'other'] as const;

export const materialSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(MATERIAL_CATEGORIES),
  unit: z.string(),
  unitPrice: z.number().check(z.gte(0)),
  /** kg/m³ */
  density: z.optional(z.number().check(z.positive())),
  isBuiltIn: z.boolean(),
  updatedAt: z.optional(z.string()),
});
export type Material = z.infer<typeof materialSchema>;
