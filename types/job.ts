import * as z from 'zod/mini';
import { entriesSchema, unitSystemSchema } from './measure';
import { SHAPE_KEYS } from './pour';
import { derivedMarkSchema, markSchema } from './schedule';

const shapeSchema = z.enum(SHAPE_KEYS);

/** An opening in a member. An empty thickness or mix is its member's. */
const voidSchema = z.object({ id: z.string(), shape: shapeSchema, entries: entriesSchema });
export type Void = z.infer<typeof voidSchema>;

const memberSchema = z.object({
  id: z.string(),
  /** A member without one is only a name and a count over its own marks. */
  shape: z.optional(shapeSchema),
  /** Its sizes, count, name and mix. They outlive a change of shape, so they may hold sizes that this shape does not use. */
  entries: entriesSchema,
  voids: z.array(voidSchema),
  /** Its bars and cover, as the drawing gives them. */
  reinforcement: z.optional(entriesSchema),
  /** What is kept of each mark that its reinforcement has made, by the key of its set of bars. */
  derived: z.record(z.string(), derivedMarkSchema),
  /** Marks that were typed or imported. */
  marks: z.array(markSchema),
});
export type Member = z.infer<typeof memberSchema>;

/** A set of members with their concrete and steel. */
export const jobStateSchema = z.object({
  kind: z.literal('job'),
  /** Its members' concrete is neither ordered nor billed. */
  steelOnly: z.boolean(),
  /** Set once the user switches this job's units; until then it follows the basis. */
  system: z.optional(unitSystemSchema),
  members: z.array(memberSchema),
  /** Supply, mix, wastage and buying units. */
  concrete: entriesSchema,
  /** Method, rounding, grade, wastage, stock, lap, saw cut and the head of the print. */
  steel: entriesSchema,
  /** The highest mark number given so far. Bent bars carry theirs, so none is given twice. */
  lastMark: z.int().check(z.gte(0)),
});
export type JobState = z.infer<typeof jobStateSchema>;
