import { circleArea, ellipsePerimeter } from './circle';

type Sizes = Record<string, number>;

/** A perimeter is absent where the sizes asked for do not fix it. */
export interface PlaneSize {
  area: number;
  perimeter?: number;
}

/** The area and perimeter of each flat shape, from its sizes in metres and its angle in degrees. */
export const PLANE_SIZES = {
  rectangle: ({ length, width }) => ({ area: length * width, perimeter: 2 * (length + width) }),
  square: ({ side }) => ({ area: side * side, perimeter: 4 * side }),
  circle: ({ diameter }) => ({ area: circleArea(diameter), perimeter: Math.PI * diameter }),
  triangle: ({ base, height }) => ({ area: (base * height) / 2 }),
  trapezoid: ({ base, top, height }) => ({ area: ((base + top) / 2) * height }),
  parallelogram: ({ base, height }) => ({ area: base * height }),
  ellipse: ({ length, width }) => ({
    area: (Math.PI * length * width) / 4,
    perimeter: ellipsePerimeter(length, width),
  }),
  sector: ({ radius, angle }) => ({
    area: (circleArea(2 * radius) * angle) / 360,
    perimeter: (Math.PI * radius * angle) / 180 + (angle < 360 ? 2 * radius : 0),
  }),
  annulus: ({ outerDiameter, innerDiameter }) => ({
    area: circleArea(outerDiameter) - circleArea(innerDiameter),
    perimeter: Math.PI * (outerDiameter + innerDiameter),
  }),
  rhombus: ({ longDiagonal: long, shortDiagonal: short }) => ({
    area: (long * short) / 2,
    perimeter: 2 * Math.hypot(long, short),
  }),
  polygon: ({ sides, side }) => ({
    area: (sides * side ** 2) / (4 * Math.tan(Math.PI / sides)),
    perimeter: sides * side,
  }),
  lShape: ({ length, width, cutLength, cutWidth }) => ({
    area: length * width - cutLength * cutWidth,
    perimeter: 2 * (length + width),
  }),
} satisfies Record<string, (sizes: Sizes) => PlaneSize>;
