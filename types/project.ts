import * as z from 'zod/mini';
import { LIMITS } from '@/constants/limits';
import { goodsSchema } from './material';
import { itemQuoteFields, quoteFields } from './quote';
import { materialLineSchema, measureKeySchema } from './takeoff';

const figure = z.number().check(z.gte(0));

/** A rate with all that is needed to apply it, so that it outlives the material that it was copied from. */
const priceSchema = z.object({
  rate: figure,
  unit: z.string(),
  /** What one counted unit holds: `25 kg`. Without it, a bag or bar is the calculation's own. */
  pack: z.optional(z.string()),
  /** kg/m³ */
  density: z.optional(z.number().check(z.positive())),
  /** The Library material that it was taken from, or saved to. */
  material: z.optional(z.object({ id: z.string(), name: z.string() })),
});
export type Price = z.infer<typeof priceSchema>;

export const boqItemSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  calculationId: z.optional(z.string()),
  /** What its calculation last asked for. */
  source: z.optional(materialLineSchema),
  /** Set where the user tied the line to one of the calculation's measures. */
  measure: z.optional(measureKeySchema),
  /** The goods of a line that has no source to tell them. */
  goods: z.optional(goodsSchema),
  /** A quantity that the user typed, which stands whatever the source says. */
  typed: z.optional(z.object({ quantity: figure, unit: z.string(), pack: z.optional(z.string()) })),
  /** The price in force. A bare typed rate above 0 needs none. */
  price: z.optional(priceSchema),
  /** The price is kept to this line, so the project's rate for its goods does not reach it. */
  ownPrice: z.optional(z.boolean()),
  ownDescription: z.optional(z.boolean()),
  materialId: z.optional(z.string()),
  description: z.string(),
  quantity: figure,
  unit: z.string(),
  /** The cost, before any markup. It is 0 on an unpriced line. */
  rate: figure,
  sortOrder: z.int(),
  ...itemQuoteFields,
});
export type BoqItem = z.infer<typeof boqItemSchema>;

/** A project is saved whole, with its bill of quantities. */
export const projectSchema = z.object({
  id: z.string(),
  name: z.string().check(z.minLength(1), z.maxLength(LIMITS.name)),
  client: z.optional(z.string()),
  location: z.optional(z.string()),
  createdAt: z.string(),
  updatedAt: z.string(),
  currency: z.string(),
  taxPct: z.number().check(z.gte(0), z.lte(100)),
  /** The one price of each goods, by `rateKey`. */
  rates: z.optional(z.record(z.string(), priceSchema)),
  /** The calculations that the bill follows, by id, each with the names (`namesOf`) of its lines that the user deleted. */
  billed: z.optional(z.record(z.string(), z.object({ deleted: z.array(z.string()) }))),
  items: z.array(boqItemSchema),
  ...quoteFields,
});
export type Project = z.infer<typeof projectSchema>;
