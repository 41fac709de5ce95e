import { drawLanding, drawSlab } from '@/calculators/concrete/drawings/boxes';
import { drawCircularSlab } from '@/calculators/concrete/drawings/circularSlab';
import { layer, span } from './sizes';
import type { ConcreteShape } from './types';

const THICKNESS = layer('thickness', 'Thickness', 0.025, 1.2);

export const SLAB: ConcreteShape = {
  title: 'Slab',
  keywords: 'floor roof patio driveway pavement raft mat pad screed wall',
  fields: [span('length', 'Length', 0.2, 200), span('width', 'Width', 0.2, 100), THICKNESS],
  volume: { of: (s) => s.length * s.width * s.thickness, formula: '{length} × {width} × {thickness}' },
  sides: { of: (s) => 2 * (s.length + s.width) * s.thickness, formula: '2 × ({length} + {width}) × {thickness}' },
  soffit: { of: (s) => s.length * s.width, formula: '{length} × {width}' },
  mayRest: true,
  draw: drawSlab,
};

export const LANDING: ConcreteShape = {
  ...SLAB,
  title: 'Landing',
  keywords: 'landing',
  fields: [span('length', 'Length', 0.5, 12), span('width', 'Width', 0.5, 12), THICKNESS],
  mayRest: false,
  draw: drawLanding,
};

export const CIRCULAR_SLAB: ConcreteShape = {
  title: 'Circular slab',
  keywords: 'round circle disc base cover',
  fields: [span('diameter', 'Diameter', 0.1, 100), THICKNESS],
  volume: { of: (s) => Math.PI * (s.diameter / 2) ** 2 * s.thickness, formula: 'π × ({diameter} ÷ 2)² × {thickness}' },
  sides: { of: (s) => Math.PI * s.diameter * s.thickness, formula: 'π × {diameter} × {thickness}' },
  soffit: { of: (s) => Math.PI * (s.diameter / 2) ** 2, formula: 'π × ({diameter} ÷ 2)²' },
  mayRest: true,
  draw: drawCircularSlab,
};
