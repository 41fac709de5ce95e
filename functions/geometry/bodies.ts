import { circleArea } from './circle';

export interface BodySize {
  volume: number;
  surface: number;
}

/** The volume and whole surface of each solid shape, from its sizes in metres. */
export const BODY_SIZES = {
  box: ({ length, width, height }) => ({
    volume: length * width * height,
    surface: 2 * (length * width + width * height + height * length),
  }),
  cylinder: ({ diameter, height }) => ({
    volume: circleArea(diameter) * height,
    surface: 2 * circleArea(diameter) + Math.PI * diameter * height,
  }),
  cone: ({ diameter, height }) => ({
    volume: (circleArea(diameter) * height) / 3,
    surface: circleArea(diameter) + ((Math.PI * diameter) / 2) * Math.hypot(diameter / 2, height),
  }),
  sphere: ({ diameter }) => ({ volume: (Math.PI * diameter ** 3) / 6, surface: 4 * circleArea(diameter) }),
} satisfies Record<string, (sizes: Record<string, number>) => BodySize>;
