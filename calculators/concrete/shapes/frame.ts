import { drawBeam } from '@/calculators/concrete/drawings/boxes';
import { drawColumn, drawRoundColumn } from '@/calculators/concrete/drawings/columns';
import { FOOTING } from './footings';
import { section, span } from './sizes';
import type { ConcreteShape } from './types';

const HEIGHT = span('height', 'Height', 0.1, 30);

export const COLUMN: ConcreteShape = {
  title: 'Column',
  keywords: 'pillar post pedestal stub square rectangular',
  fields: [section('width', 'Width', 0.075, 3), section('depth', 'Depth', 0.075, 3), HEIGHT],
  volume: { of: (s) => s.width * s.depth * s.height, formula: '{width} × {depth} × {height}' },
  sides: { of: (s) => 2 * (s.width + s.depth) * s.height, formula: '2 × ({width} + {depth}) × {height}' },
  draw: drawColumn,
};

export const ROUND_COLUMN: ConcreteShape = {
  title: 'Round column',
  keywords: 'round column circular pier pile post hole sonotube cylinder',
  fields: [section('diameter', 'Diameter', 0.1, 3), HEIGHT],
  volume: { of: (s) => Math.PI * (s.diameter / 2) ** 2 * s.height, formula: 'π × ({diameter} ÷ 2)² × {height}' },
  sides: { of: (s) => Math.PI * s.diameter * s.height, formula: 'π × {diameter} × {height}' },
  draw: drawRoundColumn,
};

export const BEAM: ConcreteShape = {
  title: 'Beam',
  keywords: 'lintel plinth tie grade girder kerb curb',
  fields: [
    span('length', 'Length', 0.3, 300),
    section('width', 'Width', 0.075, 2),
    section('depth', 'Depth', 0.075, 3),
  ],
  volume: FOOTING.volume,
  sides: { of: (s) => 2 * s.depth * s.length, formula: '2 × {depth} × {length}' },
  soffit: { of: (s) => s.width * s.length, formula: '{width} × {length}' },
  draw: drawBeam,
};
