import { boxSketch } from '@/calculators/plain/sketch';
import { type Dimensioner } from '@/calculators/fields/labels';
import { arc, cylinder, proportions, TILT } from '@/functions/drawing/shapes';
import { BODY_SIZES } from '@/functions/geometry/bodies';
import type { DimensionLine } from '@/types/drawing';
import { side, type GeometricShape } from './shape';

const DIAMETER = side('diameter', 'Diameter');
const HEIGHT = side('height', 'Height');

/** The diameter and height of an upright round solid whose base is centred on the origin. */
function roundDimensions(diameter: number, height: number, line: Dimensioner): DimensionLine[] {
  const [radius, foot] = [diameter / 2, (-diameter / 2) * TILT];
  return [line('diameter', [-radius, foot], [radius, foot]), line('height', [-radius, height], [-radius, 0])];
}

export const BOX: GeometricShape = {
  key: 'box',
  label: 'Cube / box',
  fields: [side('length', 'Length'), side('width', 'Width'), HEIGHT],
  measure: BODY_SIZES.box,
  draw: (typed, line) => {
    const { length, width, height } = proportions(typed, { length: 4, width: 3, height: 2.5 });
    return boxSketch(length, width, height, 'height', line);
  },
};

export const CYLINDER: GeometricShape = {
  key: 'cylinder',
  label: 'Cylinder',
  fields: [DIAMETER, HEIGHT],
  measure: BODY_SIZES.cylinder,
  draw: (typed, line) => {
    const { diameter, height } = proportions(typed, { diameter: 3, height: 3 });
    return { outlines: cylinder(diameter, height), dimensions: roundDimensions(diameter, height, line) };
  },
};

export const CONE: GeometricShape = {
  key: 'cone',
  label: 'Cone',
  fields: [DIAMETER, HEIGHT],
  measure: BODY_SIZES.cone,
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

export const SPHERE: GeometricShape = {
  key: 'sphere',
  label: 'Sphere',
  fields: [DIAMETER],
  measure: BODY_SIZES.sphere,
  draw: (_, line) => ({
    outlines: [
      { ink: 'front', points: arc([0, 0], 1) },
      { ink: 'line', points: arc([0, 0], 1, TILT, 180, 360) },
      { ink: 'hidden', points: arc([0, 0], 1, TILT, 0, 180) },
    ],
    dimensions: [line('diameter', [1, -1], [1, 1])],
  }),
};
