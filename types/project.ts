import * as z from 'zod/mini';
import { LIMITS } from '@/constants/limits';
import { itemQuoteFields, quoteFields } from './quote';
import { materialLineSchema } from './takeoff';

export const boqItemSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  calculationId: z.optional(z.string()),
  /** The calculation's material line as it was last billed, so that adding it again updates this item. */
  source: z.optional(materialLineSchema),
  /** Which of its calculation's billings the item came from. */
  billingKey: z.optional(z.string()),
  materialId: z.optional(z.string()),
  /** The material's density in kg/m³, copied in as its rate is. */
  density: z.optional(z.number().check(z.positive())),
  description: z.string(),
  quantity: z.number().check(z.gte(0)),
  unit: z.string(),
  rate: z.number().check(z.gte(0)),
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
  taxPct: z.number().check(z.gte(0), z.lte(100)),
  items: z.array(boqItemSchema),
  ...quoteFields,
});
export type Project = z.infer<typeof projectSchema>;

/** What the list shows of a project, known without reading its contents. */
export type ProjectSummary = Pick<Project, 'id' | 'name' | 'client' | 'location' | 'updatedAt'>;
