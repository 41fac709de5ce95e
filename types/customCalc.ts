import * as z from 'zod/mini';

export const customCalcSchema = z.object({
  id: z.string(),
  name: z.string(),
  variables: z.array(z.object({ name: z.string(), unit: z.string() })),
  formulas: z.array(z.object({ label: z.string(), expr: z.string(), unit: z.string() })),
  updatedAt: z.string(),
});
export type CustomCalc = z.infer<typeof customCalcSchema>;
