import { drawSolidSteps, drawStair } from '@/calculators/concrete/drawings/stairs';
import { count } from '@/calculators/fields/build';
import { section, span } from './sizes';
import type { ConcreteShape, Sizes } from './types';

const RISE = section('rise', 'Rise', 0.075, 0.3);
const TREAD = section('tread', 'Tread', 0.15, 1.2);
const WIDTH = span('width', 'Width', 0.4, 15);
const STEPS = count('steps', 'Steps');

/** One step seen from the side: its length of waist, which is measured square to the slope, and its triangle. */
const stepArea = (s: Sizes): number => s.waist * Math.hypot(s.rise, s.tread) + (s.rise * s.tread) / 2;
const STEP_AREA = '({waist} × √({rise}² + {tread}²) + {rise} × {tread} ÷ 2)';

export const STAIR: ConcreteShape = {
  title: 'Stair',
  keywords: 'stairs staircase flight waist',
  fields: [RISE, TREAD, WIDTH, section('waist', 'Waist', 0.06, 0.5), STEPS],
  volume: { of: (s) => s.steps * s.width * stepArea(s), formula: `{steps} × {width} × ${STEP_AREA}` },
  sides: {
    of: (s) => s.steps * (s.rise * s.width + 2 * stepArea(s)),
    formula: `{steps} × ({rise} × {width} + 2 × ${STEP_AREA})`,
  },
  soffit: {
    of: (s) => s.steps * s.width * Math.hypot(s.rise, s.tread),
    formula: '{steps} × {width} × √({rise}² + {tread}²)',
  },
  draw: drawStair,
};

const stackArea = (s: Sizes): number => (s.tread * s.rise * s.steps * (s.steps + 1)) / 2;
const STACK_AREA = '{tread} × {rise} × {steps} × ({steps} + 1) ÷ 2';

export const SOLID_STEPS: ConcreteShape = {
  title: 'Solid steps',
  keywords: 'solid steps porch stoop entrance',
  fields: [RISE, TREAD, WIDTH, STEPS],
  volume: { of: (s) => s.width * stackArea(s), formula: `{width} × ${STACK_AREA}` },
  sides: {
    of: (s) => s.steps * s.rise * s.width + 2 * stackArea(s),
    formula: `{steps} × {rise} × {width} + 2 × ${STACK_AREA}`,
  },
  draw: drawSolidSteps,
};
