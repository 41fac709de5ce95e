import * as z from 'zod/mini';

export const customCalcSchema = z.object({
  id: z.string(),
  name: z.string(),
  variables: z.array(z.object({ name: z.string(), unit: z.string() })),
  formulas: z.array(
    z.object({
      /** Never changes, so that its result keeps its line in a BOQ. Left out while it is the same as the label. */
      id: z.optional(z.string()),
      label: z.string(),
      expr: z.string(),
      unit: z.string(),
    }),
  ),
  updatedAt: z.string(),
});
export type CustomCalc = z.infer<typeof customCalcSchema>;
