import type { ShapeKey } from '@/types/pour';
import { FOOTING, SLOPED_FOOTING } from './footings';
import { BEAM, COLUMN, ROUND_COLUMN, WALL } from './frame';
import { CIRCULAR_SLAB, LANDING, SLAB, THICKENED_SLAB } from './slabs';
import { SOLID_STEPS, STAIR } from './stairs';
import type { ConcreteShape } from './types';

export const MEMBER_SHAPES: Record<ShapeKey, ConcreteShape> = {
  slab: SLAB,
  footing: FOOTING,
  column: COLUMN,
  beam: BEAM,
  stair: STAIR,
  circularSlab: CIRCULAR_SLAB,
  roundColumn: ROUND_COLUMN,
  slopedFooting: SLOPED_FOOTING,
  solidSteps: SOLID_STEPS,
  landing: LANDING,
  wall: WALL,
  thickenedSlab: THICKENED_SLAB,
};
