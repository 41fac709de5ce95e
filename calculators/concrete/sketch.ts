import { FRESH_BASIS } from '@/calculators/basis';
import { readFields } from '@/calculators/fields/read';
import type { Reading } from '@/calculators/fields/types';
import type { Drawing } from '@/types/drawing';
import type { ShapeKey } from '@/types/pour';
import { SECTION } from './drawings/columns';
import { MEMBER_SHAPES } from './shapes';

/** A shape's bare outline, in a member's proportions or else in usual ones. Its supports and slab would be a blur. */
export function sketchMember(shape: ShapeKey, reading?: Reading): Drawing {
  const { fields, draw } = MEMBER_SHAPES[shape];
  const read = reading ?? readFields(fields, {}, FRESH_BASIS);
  const own = Object.entries(read.values).filter(([key]) => fields.some((field) => field.key === key));
  const { outlines } = draw({ ...read, values: Object.fromEntries(own) }, FRESH_BASIS.decimalMark);
  return { outlines: outlines.filter(({ key }) => key !== SECTION), dimensions: [] };
}
