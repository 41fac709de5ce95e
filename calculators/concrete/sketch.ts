import { FRESH_BASIS } from '@/calculators/basis';
import { readFields } from '@/calculators/fields/read';
import type { Reading } from '@/calculators/fields/types';
import type { Drawing } from '@/types/drawing';
import type { ShapeKey } from '@/types/pour';
import { SECTION } from './drawings/columns';
import { MEMBER_SHAPES } from './shapes';

/** A shape's outline without its dimensions, in a member's proportions or else in usual ones. */
export function sketchMember(shape: ShapeKey, reading?: Reading): Drawing {
  const { fields, draw } = MEMBER_SHAPES[shape];
  const { outlines } = draw(reading ?? readFields(fields, {}, FRESH_BASIS), FRESH_BASIS.decimalMark);
  return { outlines: outlines.filter(({ key }) => key !== SECTION), dimensions: [] };
}
