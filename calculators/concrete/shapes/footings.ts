import { drawFooting } from '@/calculators/concrete/drawings/boxes';
import { drawSlopedFooting } from '@/calculators/concrete/drawings/slopedFooting';
import { SOLIDS } from '@/functions/concrete/solids';
import { settle } from '@/functions/measure/rounding';
import { fail } from '@/types/result';
import { layer, span } from './sizes';
import type { ConcreteShape } from './types';

export const FOOTING: ConcreteShape = {
  ...SOLIDS.footing,
  title: 'Footing',
  keywords: 'foundation pad strip trench isolated pile cap blinding pcc',
  fields: [span('length', 'Length', 0.2, 300), layer('width', 'Width', 0.2, 12), layer('depth', 'Depth', 0.04, 3)],
  extent: (s) => [s.length, s.width, s.depth],
  draw: drawFooting,
};

export const SLOPED_FOOTING: ConcreteShape = {
  ...SOLIDS.slopedFooting,
  title: 'Sloped footing',
  keywords: 'trapezoidal tapered frustum',
  fields: [
    span('length', 'Length', 0.3, 12),
    span('width', 'Width', 0.3, 12),
    layer('topLength', 'Top length', 0.1, 6),
    layer('topWidth', 'Top width', 0.1, 6),
    layer('baseDepth', 'Base depth', 0.05, 2),
    layer('slopeDepth', 'Slope depth', 0.05, 3),
  ],
  check(s) {
    if (settle(s.topLength) > settle(s.length)) return fail('Cannot be more than the length', 'topLength');
    return settle(s.topWidth) > settle(s.width) ? fail('Cannot be more than the width', 'topWidth') : undefined;
  },
  extent: (s) => [s.length, s.width, s.baseDepth + s.slopeDepth],
  draw: drawSlopedFooting,
};
