import * as z from 'zod/mini';
import { measureKeySchema } from './takeoff';

export const MATERIAL_CATEGORIES = ['cement', 'aggregate', 'steel', 'masonry', 'finish', 'other'] as const;

export const GOODS_KINDS = [
  'cement',
  'sand',
  'gravel',
  'readyMix',
  'premix',
  'steel',
  'bindingWire',
  'mesh',
  'formwork',
  'membrane',
  'fill',
  'base',
  'brick',
  'block',
  'tile',
  'paint',
  'work',
  'other',
] as const;

/** What a price is for. A size or grade that is left out is any. */
export const goodsSchema = z.object({
  kind: z.enum(GOODS_KINDS),
  /** Bar sizes (`8 to 12 mm`, `#5`), or the sides of a brick, block or tile (`600 × 300 mm`). */
  size: z.optional(z.string()),
  grade: z.optional(z.string()),
  /** What tells one kind of work, or one of the other results, from the next. */
  name: z.optional(z.string()),
  /** The quantity of a calculation that work follows. */
  measure: z.optional(measureKeySchema),
  /** The custom calculator whose result it is. */
  customId: z.optional(z.string()),
  /** The key of the lines that ask for it, where its name changes with a label or a unit. A project's rate goes by this. */
  lineKey: z.optional(z.string()),
});
export type Goods = z.infer<typeof goodsSchema>;
export type GoodsKind = Goods['kind'];

export const materialSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(MATERIAL_CATEGORIES),
  /** Without it, the material prices only a line that it is chosen for, or a result of its very name. */
  goods: z.optional(goodsSchema),
  unit: z.string(),
  /** What one bag, bar, tin or roll holds: `25 kg`, `12 m`. */
  pack: z.optional(z.string()),
  unitPrice: z.number().check(z.gte(0)),
  /** The currency of its price. Left out while it has no price. */
  currency: z.optional(z.string()),
  /** kg/m³ */
  density: z.optional(z.number().check(z.positive())),
  /** When the user last chose it over other materials for the same goods. */
  preferredAt: z.optional(z.string()),
  isBuiltIn: z.boolean(),
  updatedAt: z.optional(z.string()),
});
export type Material = z.infer<typeof materialSchema>;

export interface Library {
  /** Indexed once for each array, so keep the array while its materials stay the same. */
  materials: readonly Material[];
  /** The currency of work that is in no project yet. */
  currency: string;
}
