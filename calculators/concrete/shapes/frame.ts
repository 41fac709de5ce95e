import { drawBeam } from '@/calculators/concrete/drawings/beam';
import { drawWall } from '@/calculators/concrete/drawings/boxes';
import { drawColumn, drawRoundColumn } from '@/calculators/concrete/drawings/columns';
import { SOLIDS } from '@/functions/concrete/solids';
import { section, span } from './sizes';
import type { ConcreteShape } from './types';

const HEIGHT = span('height', 'Height', 0.1, 30);

export const COLUMN: ConcreteShape = {
  ...SOLIDS.column,
  title: 'Column',
  keywords: 'pillar post pedestal stub square rectangular',
  fields: [section('width', 'Width', 0.075, 3), section('depth', 'Depth', 0.075, 3), HEIGHT],
  extent: (s) => [s.depth, s.width, s.height - (s.slab ?? 0)],
  draw: drawColumn,
};

export const ROUND_COLUMN: ConcreteShape = {
  ...SOLIDS.roundColumn,
  title: 'Round column',
  keywords: 'circular pier pile post hole sonotube cylinder',
  fields: [section('diameter', 'Diameter', 0.1, 3), HEIGHT],
  extent: (s) => [s.diameter, s.diameter, s.height - (s.slab ?? 0)],
  draw: drawRoundColumn,
};

export const BEAM: ConcreteShape = {
  ...SOLIDS.beam,
  title: 'Beam',
  keywords: 'lintel plinth tie grade girder kerb curb continuous',
  fields: [
    span('length', 'Length', 0.3, 300),
    section('width', 'Width', 0.075, 2),
    section('depth', 'Depth', 0.075, 3),
  ],
  extent: (s) => [s.length, s.depth - (s.slab ?? 0), s.width],
  upright: true,
  draw: drawBeam,
};

export const WALL: ConcreteShape = {
  ...SOLIDS.wall,
  title: 'Concrete wall',
  keywords: 'retaining shear basement stem foundation poured',
  fields: [span('length', 'Length', 0.2, 300), HEIGHT, section('thickness', 'Thickness', 0.05, 1.5)],
  extent: (s) => [s.length, s.height, s.thickness],
  upright: true,
  draw: drawWall,
};
