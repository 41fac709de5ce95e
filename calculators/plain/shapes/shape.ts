import { length } from '@/calculators/fields/build';
import type { Dimensioner } from '@/calculators/fields/labels';
import type { Field, MeasureField } from '@/calculators/fields/types';
import type { BodySize } from '@/functions/geometry/bodies';
import type { PlaneSize } from '@/functions/geometry/planes';
import type { Drawing } from '@/types/drawing';
import type { Failure } from '@/types/result';

type Sizes = Record<string, number>;

export interface GeometricShape {
  /** Stored with each saved calculation. */
  key: string;
  label: string;
  fields: Field[];
  /** Why these sizes make no such shape. */
  check?: (sizes: Sizes) => Failure | false;
  measure: (sizes: Sizes) => PlaneSize | BodySize;
  /** Any size may be absent. */
  draw: (typed: Partial<Sizes>, line: Dimensioner) => Drawing;
}

/** Anything from a dowel to a plot of land. */
export const side = (key: string, label: string, extras?: Pick<MeasureField, 'help'>): MeasureField =>
  length(key, label, { half: true, likely: [0.005, 1000], ...extras });
