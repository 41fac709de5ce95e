import * as z from 'zod/mini';
import type { Reading } from '@/calculators/fields/types';
import { parseJson } from '@/functions/parseJson';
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

/** In metres: two covers of 50 mm, a layer of 12 mm bars, and the 125 mm leg that such a bar needs to be bent up. */
const LEAST_DEPTH_TO_BEND = 0.237;

/** The template for a concrete member, with its name, sizes and count exactly as they were typed. */
export function prefillOf(shape: ShapeKey, name: string, { fields, values }: Reading): Prefill | undefined {
  const match = MATCHES[shape];
  if (!match) return undefined;
  const [templates, sizes] = match;
  const entries: Entries = { name: { text: name }, count: fields.count.entry };
  // A sloped footing's bars end at its edge, where it is only as deep as its base.
  for (const key of sizes) entries[key === 'baseDepth' ? 'depth' : key] = fields[key].entry;
  if (templates[0] === 'footing' && values[sizes[2]] < LEAST_DEPTH_TO_BEND) entries.ends = { text: 'straight' };
  const inFeet = sizes.every((key) => ['ft', 'in'].includes(fields[key].entry.unit ?? ''));
  const isLong = values.length > STRIP_RATIO * values.width;
  return { templates: isLong ? [...templates].reverse() : templates, entries, system: inFeet ? 'imperial' : 'metric' };
}

/** A prefill from a link's JSON, which may be anything. */
export const readPrefill = (json = ''): Prefill | undefined => prefillSchema.safeParse(parseJson(json)).data;
