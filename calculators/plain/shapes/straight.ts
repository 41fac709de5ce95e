import { count } from '@/calculators/fields/build';
import { proportions, rectangle } from '@/functions/drawing/shapes';
import { PLANE_SIZES } from '@/functions/geometry/planes';
import { settle } from '@/functions/measure/rounding';
import type { DimensionLine, Drawing, Point } from '@/types/drawing';
import { fail } from '@/types/result';
import type { Dimensioner } from '@/calculators/fields/labels';
import { side, type GeometricShape } from './shape';

const flat = (points: Point[], ...dimensions: DimensionLine[]): Drawing => ({
  outlines: [{ ink: 'front', points }],
  dimensions,
});

/** A shape on a level base, with its top edge from `left` to `right` and its height measured square to the base. */
function standing(base: number, height: number, [left, right]: Point, line: Dimensioner): Drawing {
  const edge = Math.min(0, left);
  const points: Point[] = [
    [0, 0],
    [base, 0],
    [right, height],
    [left, height],
  ];
  return {
    outlines: [
      {
        ink: 'hidden',
        points: [
          [edge, height],
          [left, height],
        ],
      },
      { ink: 'front', points },
    ],
    dimensions: [line('base', [0, 0], [base, 0]), line('height', [edge, height], [edge, 0])],
  };
}

const BASE = side('base', 'Base');
const HEIGHT = side('height', 'Height', { help: 'Measured square to the base' });
const SIDE = side('side', 'Side');

export const RECTANGLE: GeometricShape = {
  key: 'rectangle',
  label: 'Rectangle',
  fields: [side('length', 'Length'), side('width', 'Width')],
  measure: PLANE_SIZES.rectangle,
  draw: (typed, line) => {
    const { length, width } = proportions(typed, { length: 5, width: 3 });
    const corners = rectangle(0, 0, length, width);
    return flat(corners, line('length', corners[0], corners[1]), line('width', corners[1], corners[2]));
  },
};

export const SQUARE: GeometricShape = {
  key: 'square',
  label: 'Square',
  fields: [SIDE],
  measure: PLANE_SIZES.square,
  draw: (_, line) => flat(rectangle(0, 0, 1, 1), line('side', [0, 0], [1, 0])),
};

export const TRIANGLE: GeometricShape = {
  key: 'triangle',
  label: 'Triangle',
  fields: [BASE, HEIGHT],
  measure: PLANE_SIZES.triangle,
  draw: (typed, line) => {
    const { base, height } = proportions(typed, { base: 5, height: 3 });
    return standing(base, height, [base * 0.35, base * 0.35], line);
  },
};

export const TRAPEZOID: GeometricShape = {
  key: 'trapezoid',
  label: 'Trapezoid',
  fields: [BASE, side('top', 'Top'), HEIGHT],
  measure: PLANE_SIZES.trapezoid,
  draw: (typed, line) => {
    const { base, top, height } = proportions(typed, { base: 6, top: 3.5, height: 3 });
    const [left, right] = [(base - top) / 2, (base + top) / 2];
    const { outlines, dimensions } = standing(base, height, [left, right], line);
    return { outlines, dimensions: [...dimensions, line('top', [right, height], [left, height])] };
  },
};

export const PARALLELOGRAM: GeometricShape = {
  key: 'parallelogram',
  label: 'Parallelogram',
  fields: [BASE, HEIGHT],
  measure: PLANE_SIZES.parallelogram,
  draw: (typed, line) => {
    const { base, height } = proportions(typed, { base: 5, height: 3 });
    return standing(base, height, [height * 0.4, base + height * 0.4], line);
  },
};

export const RHOMBUS: GeometricShape = {
  key: 'rhombus',
  label: 'Rhombus',
  fields: [side('longDiagonal', 'Long diagonal'), side('shortDiagonal', 'Short diagonal')],
  measure: PLANE_SIZES.rhombus,
  draw: (typed, line) => {
    const { longDiagonal: x, shortDiagonal: y } = proportions(typed, { longDiagonal: 5, shortDiagonal: 3 });
    return {
      outlines: [
        {
          ink: 'front',
          points: [
            [0, y / 2],
            [x / 2, 0],
            [x, y / 2],
            [x / 2, y],
          ],
        },
        {
          ink: 'hidden',
          key: 'longDiagonal',
          points: [
            [0, y / 2],
            [x, y / 2],
          ],
        },
        {
          ink: 'hidden',
          key: 'shortDiagonal',
          points: [
            [x / 2, 0],
            [x / 2, y],
          ],
        },
      ],
      dimensions: [line('longDiagonal', [0, 0], [x, 0]), line('shortDiagonal', [x, 0], [x, y])],
    };
  },
};

/** More sides than this look like a circle. */
const MOST_SIDES_DRAWN = 24;

export const POLYGON: GeometricShape = {
  key: 'polygon',
  label: 'Regular polygon',
  fields: [count('sides', 'Number of sides', { initial: '6', half: true }), SIDE],
  check: ({ sides }) => sides < 3 && fail('A polygon has at least 3 sides', 'sides'),
  measure: PLANE_SIZES.polygon,
  draw: (typed, line) => {
    const sides = Math.min(Math.max(typed.sides ?? 6, 3), MOST_SIDES_DRAWN);
    const corners = Array.from({ length: sides }, (_, corner): Point => {
      const angle = ((2 * corner - 1) * Math.PI) / sides;
      return [Math.sin(angle), -Math.cos(angle)];
    });
    return flat(corners, line('side', corners[0], corners[1]));
  },
};

export const L_SHAPE: GeometricShape = {
  key: 'lShape',
  label: 'L-shape',
  fields: [...RECTANGLE.fields, side('cutLength', 'Cut length'), side('cutWidth', 'Cut width')],
  check: ({ length, width, cutLength, cutWidth }) =>
    (settle(cutLength) >= settle(length) && fail('The corner cut out must be shorter than the length', 'cutLength')) ||
    (settle(cutWidth) >= settle(width) && fail('The corner cut out must be narrower than the width', 'cutWidth')),
  measure: PLANE_SIZES.lShape,
  draw: (typed, line) => {
    const { length, width, cutLength, cutWidth } = proportions(typed, {
      length: 6,
      width: 4,
      cutLength: 3,
      cutWidth: 2,
    });
    const [x, y] = [Math.max(length - cutLength, length / 20), Math.max(width - cutWidth, width / 20)];
    return flat(
      [
        [0, 0],
        [length, 0],
        [length, y],
        [x, y],
        [x, width],
        [0, width],
      ],
      line('length', [0, 0], [length, 0]),
      line('width', [0, width], [0, 0]),
      line('cutLength', [length, width], [x, width]),
      line('cutWidth', [length, y], [length, width]),
    );
  },
};
