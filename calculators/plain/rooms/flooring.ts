import { shortLength } from '@/calculators/fields/build';
import { sizeText, dimensioner } from '@/calculators/fields/labels';
import { WASTAGE } from '@/calculators/fields/shared';
import { wholeFigure } from '@/calculators/figures';
import { sidesKey } from '@/calculators/materialLines';
import { areaFigure, lineOf } from '@/calculators/plain/measures';
import { RECTANGLE } from '@/calculators/plain/shapes/straight';
import type { FormCalculator } from '@/calculators/types';
import { tilesNeeded } from '@/functions/building/finishes';
import { proportions, rectangle } from '@/functions/drawing/shapes';
import { roundUp } from '@/functions/measure/rounding';
import type { Outline } from '@/types/drawing';
import { ok } from '@/types/result';
import { FLOOR_FIELDS } from './room';

const MOST_TILES_DRAWN = 20;

const TILE = { half: true, likely: [0.02, 3] } as const;

/** Where the joints fall along a side. */
const joints = (side: number, tile: number): number[] =>
  Array.from({ length: roundUp(side / tile) - 1 }, (_, at) => (at + 1) * tile);

export const FLOORING: FormCalculator = {
  screen: 'form',
  key: 'flooring',
  title: 'Flooring',
  group: 'Area & Volume',
  icon: 'grid-outline',
  keywords: 'floor tiles tiling pavers paving plank laminate vinyl marble granite sqft sqm',
  resultLabel: 'Flooring',
  fields: () => [
    ...FLOOR_FIELDS,
    shortLength('tileLength', 'Tile length', TILE),
    shortLength('tileWidth', 'Tile width', TILE),
    WASTAGE,
  ],
  compute: (reading, basis) => {
    const { length, width, tileLength, tileWidth, wastage } = reading.values;
    const [floor, tile] = [length * width, tileLength * tileWidth];
    const headline = wholeFigure('tiles', 'Flooring', tilesNeeded(floor, tile, wastage), 'tile', basis.decimalMark);
    const size = ['tileLength', 'tileWidth'].map((key) => sizeText(reading, key, basis.decimalMark)).join(' × ');
    const key = `tiles:${sidesKey([tileLength, tileWidth])}`;
    return ok({
      headline,
      figures: [
        areaFigure('floor', 'Floor area', floor, basis),
        areaFigure('bought', 'Area of the tiles', headline.value * tile, basis),
      ],
      lines: [{ ...lineOf(headline, 'tile'), key, description: `Tiles ${size}`, unit: 'nos' }],
      measures: { areaM2: floor },
    });
  },
  draw: (reading, basis) => {
    const { values } = reading;
    const { length, width } = proportions(values, { length: 5, width: 3 });
    const drawn = (side: number, tile = side / 5): number => Math.min(side, Math.max(tile, side / MOST_TILES_DRAWN));
    const [across, up] = [drawn(length, values.tileLength), drawn(width, values.tileWidth ?? length / 5)];
    const { outlines, dimensions } = RECTANGLE.draw(values, dimensioner(reading, basis.decimalMark));
    const grid = [
      ...joints(length, across).map((x): Outline => ({
        ink: 'line',
        points: [
          [x, 0],
          [x, width],
        ],
      })),
      ...joints(width, up).map((y): Outline => ({
        ink: 'line',
        points: [
          [0, y],
          [length, y],
        ],
      })),
    ];
    const first: Outline = { ink: 'top', key: 'tileLength', points: rectangle(0, 0, across, up) };
    return { outlines: [...outlines, ...grid, first], dimensions };
  },
};
