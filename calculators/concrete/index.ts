import { FRESH_BASIS } from '@/calculators/basis';
import { readFields } from '@/calculators/fields/read';
import type { Calculator } from '@/calculators/types';
import type { ShapeKey } from '@/types/pour';
import { SECTION } from './drawings/columns';
import { MEMBER_SHAPES } from './shapes';

/** Each tile's shape, and the shapes without a tile that a search for them should lead to it. */
const TILES: [ShapeKey, ...ShapeKey[]][] = [
  ['slab'],
  ['footing', 'slopedFooting'],
  ['column', 'roundColumn'],
  ['beam'],
  ['stair', 'solidSteps', 'landing'],
  ['circularSlab'],
];

const SHARED_WORDS = 'concrete pour cement bags sand gravel aggregate mix ready-mix premix yards formwork rcc';

export const CONCRETE_CALCULATORS: Calculator[] = TILES.map((keys) => {
  const { title, fields, draw } = MEMBER_SHAPES[keys[0]];
  return {
    key: keys[0],
    title,
    group: 'Concrete',
    icon: 'cube-outline',
    keywords: [...keys.map((key) => MEMBER_SHAPES[key].keywords), SHARED_WORDS].join(' '),
    screen: 'pour',
    thumbnail() {
      const { outlines } = draw(readFields(fields, {}, FRESH_BASIS), FRESH_BASIS.decimalMark);
      return { outlines: outlines.filter(({ key }) => key !== SECTION), dimensions: [] };
    },
  };
});
