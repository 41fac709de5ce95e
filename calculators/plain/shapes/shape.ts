import type { Field } from '@/calculators/fields/types';
import type { Dimensioner } from '@/calculators/fields/labels';
import type { Drawing } from '@/types/drawing';
import type { Failure } from '@/types/result';

export type Sizes = Record<string, number>;

/** In base units. A perimeter is absent where the sizes asked for do not fix it. */
export type Measures = { area: number; perimeter?: number } | { volume: number; surface: number };

export interface Shape {
  /** Stored with each saved calculation. */
  key: string;
  label: string;
  fields: Field[];
  /** Why these sizes make no such shape. */
  refuse?: (sizes: Sizes) => Failure | false;
  measure: (sizes: Sizes) => Measures;
  /** Any size may be absent. */
  draw: (typed: Partial<Sizes>, line: Dimensioner) => Drawing;
}
