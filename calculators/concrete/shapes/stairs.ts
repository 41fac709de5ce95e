import { drawSolidSteps, drawStair } from '@/calculators/concrete/drawings/stairs';
import { count } from '@/calculators/fields/build';
import { SOLIDS } from '@/functions/concrete/solids';
import { section, span } from './sizes';
import type { ConcreteShape } from './types';

const RISE = section('rise', 'Rise', 0.075, 0.3);
const TREAD = section('tread', 'Tread', 0.15, 1.2);
const WIDTH = span('width', 'Width', 0.4, 15);
const STEPS = count('steps', 'Steps', { likely: [1, 30], half: true });

export const STAIR: ConcreteShape = {
  ...SOLIDS.stair,
  title: 'Stair',
  keywords: 'stairs staircase flight waist',
  fields: [RISE, TREAD, WIDTH, section('waist', 'Waist', 0.06, 0.5), STEPS],
  extent: (s) => [s.steps * Math.hypot(s.rise, s.tread), s.width, s.waist],
  draw: drawStair,
};

export const SOLID_STEPS: ConcreteShape = {
  ...SOLIDS.solidSteps,
  title: 'Solid steps',
  keywords: 'porch stoop entrance',
  fields: [RISE, TREAD, WIDTH, STEPS],
  extent: (s) => [s.steps * s.tread, s.width, s.steps * s.rise],
  draw: drawSolidSteps,
};
