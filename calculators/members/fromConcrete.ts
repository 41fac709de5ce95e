import type { Reading } from '@/calculators/fields/types';
import type { Entries } from '@/types/measure';
import type { TemplateKey } from './types';

/** A template to open, with what is already known of its member. */
export interface Prefill {
  template: TemplateKey;
  entries: Entries;
}

/** For each concrete shape that has a template: the template's sizes, and the concrete fields that they come from. */
const MATCHES: Record<string, [TemplateKey, Record<string, string>]> = {
  slab: ['slab', { length: 'length', width: 'width', thickness: 'thickness' }],
  footing: ['footing', { length: 'length', width: 'width', depth: 'depth' }],
  slopedFooting: ['footing', { length: 'length', width: 'width', depth: 'baseDepth' }],
  beam: ['beam', { length: 'length', width: 'width', depth: 'depth' }],
  column: ['column', { width: 'width', depth: 'depth', height: 'height' }],
  roundColumn: ['roundColumn', { diameter: 'diameter', height: 'height' }],
};

/** A footing more than this many times as long as it is wide is taken for a strip. */
const STRIP_RATIO = 4;

/** The template for a concrete member, with its name, sizes and count exactly as they were typed. */
export function prefillOf(shape: string, name: string, { fields, values }: Reading): Prefill | undefined {
  if (!Object.hasOwn(MATCHES, shape)) return undefined;
  const [template, sizes] = MATCHES[shape];
  const entries: Entries = { name: { text: name } };
  for (const [key, from] of Object.entries({ ...sizes, count: 'count' }))
    if (fields[from]) entries[key] = fields[from].entry;
  const isStrip = shape === 'footing' && values.length > STRIP_RATIO * values.width;
  return { template: isStrip ? 'stripFooting' : template, entries };
}
