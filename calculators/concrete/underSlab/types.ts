import type { PourOptions } from '@/calculators/concrete/options';
import type { Part } from '@/calculators/concrete/parts';
import type { Step } from '@/calculators/concrete/supplies/types';
import type { Field, Reading } from '@/calculators/fields/types';
import type { Figure } from '@/calculators/types';
import type { Sizes } from '@/functions/concrete/solids';
import type { Failure } from '@/types/result';
import type { MaterialLine } from '@/types/takeoff';

/** A slab that has a layer, with the valid reading of that layer's fields. */
export interface Laid {
  slab: Part;
  reading: Reading;
}

/** Something to buy for a layer, over all the slabs that have it. */
export interface LayerNeed {
  figure: Figure;
  line: MaterialLine;
  steps: () => Step[];
}

/** Something that may be laid under or in a slab. */
export interface Layer {
  /** A slab has the layer while it has an entry under this key. */
  key: string;
  title: string;
  fields: Field[];
  check?: (values: Sizes) => Failure | undefined;
  order: (slabs: Laid[], options: PourOptions) => LayerNeed[];
}
