import { drawFooting } from '@/calculators/concrete/drawings/boxes';
import { drawSlopedFooting } from '@/calculators/concrete/drawings/slopedFooting';
import { settle } from '@/functions/measure/rounding';
import { fail } from '@/types/result';
import { layer, span } from './sizes';
import type { ConcreteShape } from './types';

export const FOOTING: ConcreteShape = {
  title: 'Footing',
  keywords: 'foundation pad strip trench isolated pile cap blinding pcc',
  fields: [span('length', 'Length', 0.2, 300), layer('width', 'Width', 0.2, 12), layer('depth', 'Depth', 0.04, 3)],
  volume: { of: (s) => s.length * s.width * s.depth, formula: '{length} × {width} × {depth}' },
  sides: { of: (s) => 2 * (s.length + s.width) * s.depth, formula: '2 × ({length} + {width}) × {depth}' },
  draw: drawFooting,
};

export const SLOPED_FOOTING: ConcreteShape = {
  title: 'Sloped footing',
  keywords: 'sloped footing trapezoidal tapered frustum',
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
  // The prismoidal rule: the average of the two end areas would be up to a quarter too much.
  volume: {
    of: (s) =>
      s.length * s.width * s.baseDepth +
      (s.slopeDepth / 6) *
        (s.length * s.width + s.topLength * s.topWidth + (s.length + s.topLength) * (s.width + s.topWidth)),
    formula:
      '{length} × {width} × {baseDepth} + {slopeDepth} ÷ 6 × ({length} × {width} + {topLength} × {topWidth} + ({length} + {topLength}) × ({width} + {topWidth}))',
  },
  sides: { of: (s) => 2 * (s.length + s.width) * s.baseDepth, formula: '2 × ({length} + {width}) × {baseDepth}' },
  draw: drawSlopedFooting,
};
