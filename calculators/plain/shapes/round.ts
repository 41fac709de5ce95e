import { number } from '@/calculators/fields/build';
import { arc, proportions } from '@/functions/drawing/shapes';
import { PLANE_SIZES } from '@/functions/geometry/planes';
import { settle } from '@/functions/measure/rounding';
import { fail } from '@/types/result';
import { side, type GeometricShape } from './shape';

export const CIRCLE: GeometricShape = {
  key: 'circle',
  label: 'Circle',
  fields: [side('diameter', 'Diameter')],
  measure: PLANE_SIZES.circle,
  draw: (_, line) => ({
    outlines: [{ ink: 'front', points: arc([0, 0], 1) }],
    dimensions: [line('diameter', [-1, 0], [1, 0], 'on')],
  }),
};

export const ELLIPSE: GeometricShape = {
  key: 'ellipse',
  label: 'Ellipse',
  fields: [side('length', 'Length'), side('width', 'Width')],
  measure: PLANE_SIZES.ellipse,
  draw: (typed, line) => {
    const { length: x, width: y } = proportions(typed, { length: 5, width: 3 });
    return {
      outlines: [{ ink: 'front', points: arc([x / 2, y / 2], x / 2, y / 2) }],
      dimensions: [line('length', [0, 0], [x, 0]), line('width', [x, 0], [x, y])],
    };
  },
};

export const SECTOR: GeometricShape = {
  key: 'sector',
  label: 'Sector',
  fields: [side('radius', 'Radius'), number('angle', 'Angle', { suffix: '°', max: 360, half: true })],
  measure: PLANE_SIZES.sector,
  draw: ({ angle = 75 }, line) => ({
    outlines: [
      { ink: 'front', points: [[0, 0], ...arc([0, 0], 1, 1, 0, angle)] },
      { ink: 'line', key: 'angle', points: arc([0, 0], 0.25, 0.25, 0, angle) },
    ],
    dimensions: [line('radius', [0, 0], [1, 0])],
  }),
};

export const ANNULUS: GeometricShape = {
  key: 'annulus',
  label: 'Annulus',
  fields: [side('outerDiameter', 'Outer diameter'), side('innerDiameter', 'Inner diameter')],
  check: ({ outerDiameter, innerDiameter }) =>
    settle(innerDiameter) >= settle(outerDiameter) &&
    fail('The inner diameter must be less than the outer diameter', 'innerDiameter'),
  measure: PLANE_SIZES.annulus,
  draw: (typed, line) => {
    const { outerDiameter, innerDiameter } = proportions(typed, { outerDiameter: 5, innerDiameter: 3 });
    const inner = Math.min(innerDiameter / outerDiameter, 0.95);
    return {
      outlines: [
        { ink: 'front', points: arc([0, 0], 1) },
        { ink: 'top', points: arc([0, 0], inner) },
        ...[-inner, inner].map((y) => ({ ink: 'hidden' as const, points: [[0, y] as const, [1, y] as const] })),
      ],
      dimensions: [line('outerDiameter', [-1, -1], [1, -1]), line('innerDiameter', [1, -inner], [1, inner])],
    };
  },
};
