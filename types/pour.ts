import * as z from 'zod/mini';
import { entriesSchema, unitSystemSchema } from './measure';

export const SHAPE_KEYS = [
  'slab',
  'footing',
  'column',
  'beam',
  'stair',
  'circularSlab',
  'roundColumn',
  'slopedFooting',
  'solidSteps',
  'landing',
  'wall',
  'thickenedSlab',
] as const;
export type ShapeKey = (typeof SHAPE_KEYS)[number];

/** One member as typed. Its entries outlive a change of shape, so they may hold sizes that this shape does not use. */
const memberSchema = z.object({ id: z.string(), shape: z.enum(SHAPE_KEYS), entries: entriesSchema });
export type Member = z.infer<typeof memberSchema>;

export const pourStateSchema = z.object({
  kind: z.literal('pour'),
  /** Set once the user switches this screen's units; until then it follows the basis. */
  system: z.optional(unitSystemSchema),
  members: z.array(memberSchema).check(z.minLength(1)),
  /** The id of the member being edited. Without one it is the first. */
  editing: z.optional(z.string()),
  /** What holds for the whole pour: supply, mix, wastage and buying units. */
  entries: entriesSchema,
});
export type PourState = z.infer<typeof pourStateSchema>;
