import * as z from 'zod/mini';

export const tapeStateSchema = z.object({
  kind: z.literal('tape'),
  /** Operands as they were keyed (`5' 7 3/8"`, `2.5`) and the signs + - * / = between them. */
  keys: z.array(z.string()),
});
export type TapeState = z.infer<typeof tapeStateSchema>;
