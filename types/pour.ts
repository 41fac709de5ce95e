import * as z from 'zod/mini';

export const pourStateSchema = z.object({ kind: z.literal('pour') });
export type PourState = z.infer<typeof pourStateSchema>;
