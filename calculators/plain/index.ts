import type { Calculator } from '@/calculators/types';
import { CONVERTER } from './converter';
import { EARTHWORK } from './earthwork';
import { HOUSE_COST } from './houseCost';
import { FLOORING } from './rooms/flooring';
import { PAINT } from './rooms/paint';
import { PLASTER } from './rooms/plaster';
import { ROOM } from './rooms/room';
import { SHAPES_CALCULATOR } from './shapes';
import { PAD_OR_STRIP } from './structures/footing';
import { GUTTER } from './structures/gutter';
import { STAIRCASE } from './structures/staircase';
import { TANK } from './structures/tank';
import { TUBE } from './structures/tube';
import { WALL } from './structures/wall';
import { FEET_INCHES } from './tape';

export const PLAIN_CALCULATORS: Calculator[] = [
  FEET_INCHES,
  SHAPES_CALCULATOR,
  ROOM,
  PLASTER,
  PAINT,
  FLOORING,
  EARTHWORK,
  CONVERTER,
  TANK,
  WALL,
  STAIRCASE,
  PAD_OR_STRIP,
  GUTTER,
  TUBE,
  HOUSE_COST,
];
