import { tileKeyOf } from '@/calculators/job/freshJob';
import type { Calculator } from '@/calculators/types';
import { SHAPE_KEYS, type ShapeKey } from '@/types/pour';
import { MEMBER_SHAPES } from './shapes';
import { sketchMember } from './sketch';

/** The other shapes are a chip away from these, and have a tile only in a search. */
const ON_THE_GRID: readonly ShapeKey[] = ['slab', 'footing', 'column', 'beam', 'stair', 'circularSlab'];

const SHARED_WORDS =
  'concrete pour cement bags sand gravel aggregate mix ready-mix readymix rmc premix yards formwork rcc psi ' +
  'm5 m7.5 m10 m15 m20 m25 m30';

export const CONCRETE_CALCULATORS: Calculator[] = SHAPE_KEYS.map((key) => ({
  key: tileKeyOf(key),
  title: MEMBER_SHAPES[key].title,
  group: 'Concrete',
  icon: 'cube-outline',
  keywords: `${MEMBER_SHAPES[key].keywords} ${SHARED_WORDS}`,
  searchOnly: !ON_THE_GRID.includes(key),
  screen: 'job',
  thumbnail: () => sketchMember(key),
}));
