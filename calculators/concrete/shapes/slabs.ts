import { drawLanding, drawSlab } from '@/calculators/concrete/drawings/boxes';
import { drawCircularSlab } from '@/calculators/concrete/drawings/circularSlab';
import { drawThickenedSlab } from '@/calculators/concrete/drawings/thickenedSlab';
import type { MeasureField } from '@/calculators/fields/types';
import { SOLIDS } from '@/functions/concrete/solids';
import { settle } from '@/functions/measure/rounding';
import { fail } from '@/types/result';
import { layer, span } from './sizes';
import type { ConcreteShape } from './types';

export const THICKNESS: MeasureField = layer('thickness', 'Thickness', 0.025, 1.2);

export const SLAB: ConcreteShape = {
  ...SOLIDS.slab,
  title: 'Slab',
  keywords: 'floor roof patio driveway garage sidewalk pavement raft mat pad screed',
  fields: [span('length', 'Length', 0.2, 200), span('width', 'Width', 0.2, 100), THICKNESS],
  extent: (s) => [s.length, s.width, s.thickness],
  draw: drawSlab,
};

export const LANDING: ConcreteShape = {
  ...SOLIDS.landing,
  title: 'Landing',
  keywords: 'half quarter',
  fields: [span('length', 'Length', 0.5, 12), span('width', 'Width', 0.5, 12), THICKNESS],
  extent: SLAB.extent,
  draw: drawLanding,
};

export const CIRCULAR_SLAB: ConcreteShape = {
  ...SOLIDS.circularSlab,
  title: 'Circular slab',
  keywords: 'round circle disc base cover',
  fields: [span('diameter', 'Diameter', 0.1, 100), THICKNESS],
  extent: (s) => [s.diameter, s.diameter, s.thickness],
  draw: drawCircularSlab,
};

export const THICKENED_SLAB: ConcreteShape = {
  ...SOLIDS.thickenedSlab,
  title: 'Thickened-edge slab',
  keywords: 'thickened edge monolithic turned down turndown haunch toe garage',
  fields: [...SLAB.fields, layer('edgeWidth', 'Edge width', 0.1, 2), layer('edgeDepth', 'Edge depth', 0.1, 2)],
  check(s) {
    if (settle(s.edgeDepth) <= settle(s.thickness))
      return fail('Measure it from the top: it must be more than the thickness', 'edgeDepth');
    const reach = s.edgeWidth + s.edgeDepth - s.thickness;
    return settle(2 * reach) > settle(Math.min(s.length, s.width))
      ? fail('The edges and their 45° haunches would overlap in the middle', 'edgeWidth')
      : undefined;
  },
  extent: SLAB.extent,
  draw: drawThickenedSlab,
};
