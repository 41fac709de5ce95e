import { length, number } from '@/calculators/fields/build';
import { arc, proportions } from '@/functions/drawing/shapes';
import { settle } from '@/functions/measure/rounding';
import { circleArea, ellipsePerimeter } from '@/functions/geometry/circle';
import { fail } from '@/types/result';
import type { Shape } from './shape';

export const CIRCLE: Shape = {
  key: 'circle',
  label: 'Circle',
  fields: [length('diameter', 'Diameter')],
  measure: ({ diameter }) => ({ area: circleArea(diameter), perimeter: Math.PI * diameter }),
  draw: (_, line) => ({
    outlines: [{ ink: 'front', points: arc([0, 0], 1) }],
    dimensions: [line('diameter', [-1, 0], [1, 0], 'on')],
  }),
};

export const ELLIPSE: Shape = {
  key: 'ellipse',
  label: 'Ellipse',
  fields: [length('length', 'Length'), length('width', 'Width')],
  measure: ({ length, width }) => ({
    area: (Math.PI * length * width) / 4,
    perimeter: ellipsePerimeter(length, width),
  }),
  draw: (typed, line) => {
    const { length: x, width: y } = proportions(typed, { length: 5, width: 3 });
    return {
      outlines: [{ ink: 'front', points: arc([x / 2, y / 2], x / 2, y / 2) }],
      dimensions: [line('length', [0, 0], [x, 0]), line('width', [x, 0], [x, y])],
    };
  },
};

export const SECTOR: Shape = {
  key: 'sector',
  label: 'Sector',
  fields: [length('radius', 'Radius'), number('angle', 'Angle', { suffix: '°', max: 360 })],
  measure: ({ radius, angle }) => ({
    area: (circleArea(2 * radius) * angle) / 360,
    perimeter: (Math.PI * radius * angle) / 180 + (angle < 360 ? 2 * radius : 0),
  }),
  draw: ({ angle = 75 }, line) => ({
    outlines: [
      { ink: 'front', points: [[0, 0], ...arc([0, 0], 1, 1, 0, angle)] },
      { ink: 'line', key: 'angle', points: arc([0, 0], 0.25, 0.25, 0, angle) },
    ],
    dimensions: [line('radius', [0, 0], [1, 0])],
  }),
};

export const ANNULUS: Shape = {
  key: 'annulus',
  label: 'Annulus',
  fields: [length('outerDiameter', 'Outer diameter'), length('innerDiameter', 'Inner diameter')],
  refuse: ({ outerDiameter, innerDiameter }) =>
    settle(innerDiameter) >= settle(outerDiameter) &&
    fail('The inner diameter must be less than the outer diameter', 'innerDiameter'),
  measure: ({ outerDiameter, innerDiameter }) => ({
    area: circleArea(outerDiameter) - circleArea(innerDiameter),
    perimeter: Math.PI * (outerDiameter + innerDiameter),
  }),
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
