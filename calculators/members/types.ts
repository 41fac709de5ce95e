import type { Field, Reading } from '@/calculators/fields/types';
import type { BarSize } from '@/data/barSizes';
import type { Basis } from '@/types/basis';
import type { Drawing } from '@/types/drawing';
import type { Result } from '@/types/result';

export interface BarShape {
  code: string;
  /** In metres, by the code's letters. */
  legs: Record<string, number>;
  /** A helix's number of turns. */
  turns?: number;
  /** The angle of a standard hook at both ends. */
  hooks?: string;
}

/** Like bars in one member. They become one mark, or several where they have to be lapped. */
export interface BarSet extends BarShape {
  /** What the bars are. With `spacing` and `detail`, it makes the mark's note. */
  role: string;
  spacing?: number;
  detail?: string;
  size: BarSize;
  each: number;
  /** The depth between the covers, in which its hooks or bent ends have to stand. */
  headroom?: number;
  /** The field to correct if such a bar cannot be made. */
  field: string;
}

export const TEMPLATE_KEYS = ['slab', 'beam', 'column', 'footing', 'stripFooting', 'roundColumn'] as const;

export type TemplateKey = (typeof TEMPLATE_KEYS)[number];

/** A kind of member, as it is described on a drawing. */
export interface MemberTemplate {
  title: string;
  /** Its own fields, without the name, count and lap that every template has. */
  fields: (chosen: (key: string) => string | undefined, basis: Basis) => Field[];
  /** Called only with a valid reading. */
  bars: (reading: Reading, basis: Basis) => Result<BarSet[]>;
  /** Called with any reading, so sizes may be absent. */
  draw: (reading: Reading, basis: Basis) => Drawing;
}
