import type { Field, Reading } from '@/calculators/fields/types';
import type { Drawing } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import type { Failure } from '@/types/result';

/** A shape's sizes by field key, lengths in metres. */
export type Sizes = Record<string, number>;

/** An area or a volume, with the formula that the working prints. `{key}` stands for a size. */
interface Rule {
  of: (sizes: Sizes) => number;
  formula: string;
}

export interface ConcreteShape {
  title: string;
  /** The trade's words for it, for search. */
  keywords: string;
  fields: Field[];
  /** A refusal for sizes that are each legal but do not make this shape. */
  check?: (sizes: Sizes) => Failure | undefined;
  volume: Rule;
  /** The upright formwork. */
  sides: Rule;
  /** The formwork underneath. */
  soffit?: Rule;
  /** It may be cast on the ground, where it has no soffit to form. */
  mayRest?: boolean;
  /** Called with any reading, so sizes may be absent. */
  draw: (reading: Reading, mark: DecimalMark) => Drawing;
}
