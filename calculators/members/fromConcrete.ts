import * as z from 'zod/mini';
import type { Reading } from '@/calculators/fields/types';
import { entriesSchema, unitSystemSchema, type Entries } from '@/types/measure';
import type { ShapeKey } from '@/types/pour';
import { TEMPLATE_KEYS, type TemplateKey } from './types';

/** What is already known of a member. The first of `templates` opens; the others are filled in as well. */
const prefillSchema = z.object({
  templates: z.array(z.enum(TEMPLATE_KEYS)).check(z.minLength(1)),
  entries: entriesSchema,
  system: unitSystemSchema,
});
export type Prefill = z.infer<typeof prefillSchema>;

/** For each concrete shape that has a template: its templates, and the sizes that they take from it. */
const MATCHES: Partial<Record<ShapeKey, [TemplateKey[], string[]]>> = {
  slab: [['slab'], ['length', 'width', 'thickness']],
  landing: [['slab'], ['length', 'width', 'thickness']],
  footing: [
    ['footing', 'stripFooting'],
    ['length', 'width', 'depth'],
  ],
  slopedFooting: [['footing'], ['length', 'width', 'baseDepth']],
  beam: [['beam'], ['length', 'width', 'depth']],
  column: [['column'], ['width', 'depth', 'height']],
  roundColumn: [['roundColumn'], ['diameter', 'height']],
};

/** A footing more than this many times as long as it is wide is taken for a strip. */
const STRIP_RATIO = 4;

/** The template for a concrete member, with its name, sizes and count exactly as they were typed. */
export function prefillOf(shape: ShapeKey, name: string, { fields, values }: Reading): Prefill | undefined {
  const match = MATCHES[shape];
  if (!match) return undefined;
  const [templates, sizes] = match;
  const entries: Entries = { name: { text: name }, count: fields.count.entry };
  // A sloped footing's bars end at its edge, where it is only as deep as its base.
  for (const key of sizes) entries[key === 'baseDepth' ? 'depth' : key] = fields[key].entry;
  const inFeet = sizes.every((key) => ['ft', 'in'].includes(fields[key].entry.unit ?? ''));
  const isLong = values.length > STRIP_RATIO * values.width;
  return { templates: isLong ? [...templates].reverse() : templates, entries, system: inFeet ? 'imperial' : 'metric' };
}

/** A prefill from a link's JSON, which may be anything. */
export function readPrefill(json: string | undefined): Prefill | undefined {
  try {
    return prefillSchema.safeParse(JSON.parse(json ?? '')).data;
  } catch {
    return undefined;
  }
}
