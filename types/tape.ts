import * as z from 'zod/mini';

export const tapeStateSchema = z.object({ kind: z.literal('tape') });
export type TapeState = z.infer<typeof tapeStateSchema>;
