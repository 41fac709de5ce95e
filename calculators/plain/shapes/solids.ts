import { length } from '@/calculators/fields/build';
import { boxSketch } from '@/calculators/plain/sketch';
import { type Dimensioner } from '@/calculators/fields/labels';
import { arc, cylinder, proportions, TILT } from '@/functions/drawing/shapes';
import { circleArea } from '@/functions/geometry/circle';
import type { DimensionLine } from '@/types/drawing';
import type { Shape } from './shape';

const DIAMETER = length('diameter', 'Diameter');
const HEIGHT = length('height', 'Height');

/** The diameter and height of an upright round solid whose base is centred on the origin. */
function roundDimensions(diameter: number, height: number, line: Dimensioner): DimensionLine[] {
  const [radius, foot] = [diameter / 2, (-diameter / 2) * TILT];
  return [line('diameter', [-radius, foot], [radius, foot]), line('height', [-radius, height], [-radius, 0])];
}

export const BOX: Shape = {
  key: 'box',
  label: 'Cube / box',
  fields: [length('length', 'Length'), length('width', 'Width'), HEIGHT],
  measure: ({ length, width, height }) => ({
    volume: length * width * height,
    surface: 2 * (length * width + width * height + height * length),
  }),
  draw: (typed, line) => {
    const { length, width, height } = proportions(typed, { length: 4, width: 3, height: 2.5 });
    return boxSketch(length, width, height, 'height', line);
  },
};

export const CYLINDER: Shape = {
  key: 'cylinder',
  label: 'Cylinder',
  fields: [DIAMETER, HEIGHT],
  measure: ({ diameter, height }) => ({
    volume: circleArea(diameter) * height,
    surface: 2 * circleArea(diameter) + Math.PI * diameter * height,
  }),
  draw: (typed, line) => {
    const { diameter, height } = proportions(typed, { diameter: 3, height: 3 });
    return { outlines: cylinder(diameter, height), dimensions: roundDimensions(diameter, height, line) };
  },
};

export const CONE: Shape = {
  key: 'cone',
  label: 'Cone',
  fields: [DIAMETER, HEIGHT],
  measure: ({ diameter, height }) => ({
    volume: (circleArea(diameter) * height) / 3,
    surface: circleArea(diameter) + ((Math.PI * diameter) / 2) * Math.hypot(diameter / 2, height),
  }),
  draw: (typed, line) => {
    const { diameter, height } = proportions(typed, { diameter: 3, height: 3 }, 5);
    const radius = diameter / 2;
    return {
      outlines: [
        { ink: 'front', points: [...arc([0, 0], radius, radius * TILT, 180, 360), [0, height]] },
        { ink: 'hidden', points: arc([0, 0], radius, radius * TILT, 0, 180) },
        {
          ink: 'hidden',
          points: [
            [-radius, height],
            [0, height],
          ],
        },
      ],
      dimensions: roundDimensions(diameter, height, line),
    };
  },
};

export const SPHERE: Shape = {
  key: 'sphere',
  label: 'Sphere',
  fields: [DIAMETER],
  measure: ({ diameter }) => ({ volume: (Math.PI * diameter ** 3) / 6, surface: 4 * circleArea(diameter) }),
  draw: (_, line) => ({
    outlines: [
      { ink: 'front', points: arc([0, 0], 1) },
      { ink: 'line', points: arc([0, 0], 1, TILT, 180, 360) },
      { ink: 'hidden', points: arc([0, 0], 1, TILT, 0, 180) },
    ],
    dimensions: [line('diameter', [1, -1], [1, 1])],
  }),
};
