import type { Field, Reading } from '@/calculators/fields/types';
import type { Sizes, Solid } from '@/functions/concrete/solids';
import type { Drawing } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import type { Failure } from '@/types/result';

export interface ConcreteShape extends Solid {
  title: string;
  /** The trade's words for it, for search. */
  keywords: string;
  fields: Field[];
  /** The error of sizes that are each legal but do not make this shape. */
  check?: (sizes: Sizes) => Failure | undefined;
  /** The two sides of the face that a void opens in, and the way through. */
  extent: (sizes: Sizes) => [length: number, width: number, thickness: number];
  /** Its voids pass through it sideways, so they have a height in place of a width. */
  upright?: boolean;
  /** Called with any reading, so sizes may be absent. */
  draw: (reading: Reading, mark: DecimalMark) => Drawing;
}
