import type { Outline, Point } from '@/types/drawing';

/** Solids are drawn obliquely: the front face is true, and depth recedes up and to the right. */
export const recede = ([x, y]: Point, depth: number): Point => [x + depth * 0.5, y + depth * 0.32];

export const rectangle = (x: number, y: number, width: number, height: number): Point[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

/** Points along an ellipse, anticlockwise from `from` to `to` degrees. */
export function arc([x, y]: Point, radiusX: number, radiusY = radiusX, from = 0, to = 360): Point[] {
  const steps = Math.max(2, Math.ceil(Math.abs(to - from) / 10));
  return Array.from({ length: steps + 1 }, (_, step): Point => {
    const angle = ((from + ((to - from) * step) / steps) * Math.PI) / 180;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });
}

/** The visible faces of an anticlockwise profile that is drawn out to `depth`. */
export function prism(profile: Point[], depth: number): Outline[] {
  const [awayX, awayY] = recede([0, 0], 1);
  const faces = profile.flatMap((from, at): Outline[] => {
    const to = profile[(at + 1) % profile.length];
    const [outX, outY] = [to[1] - from[1], from[0] - to[0]];
    if (outX * awayX + outY * awayY <= 0) return [];
    return [{ ink: outY > outX ? 'top' : 'side', points: [from, to, recede(to, depth), recede(from, depth)] }];
  });
  const reach = ({ points: [from, to] }: Outline): number => (from[0] + to[0]) * awayX + (from[1] + to[1]) * awayY;
  return [...faces.sort((a, b) => reach(a) - reach(b)), { ink: 'front', points: profile }];
}

/** How flat a horizontal circle looks. */
export const TILT = 0.3;

/** An upright cylinder whose base is centred on the origin. */
export function cylinder(diameter: number, height: number): Outline[] {
  const radius = diameter / 2;
  return [
    { ink: 'front', points: [...arc([0, 0], radius, radius * TILT, 180, 360), [radius, height], [-radius, height]] },
    { ink: 'top', points: arc([0, height], radius, radius * TILT) },
  ];
}

/**
 * Sizes to draw with. One that is not typed yet keeps its sample's proportion to the rest, and none is
 * thinner than `1 / widest` of the largest, so that every face can still be seen.
 */
export function proportions<K extends string>(
  typed: Partial<Record<string, number>>,
  samples: Record<K, number>,
  widest = 14,
): Record<K, number> {
  const keys = Object.keys(samples) as K[];
  const first = keys.find((key) => typed[key]);
  const scale = first ? typed[first]! / samples[first] : 1;
  const sizes = keys.map((key) => typed[key] || samples[key] * scale);
  const least = Math.max(...sizes) / widest;
  return Object.fromEntries(keys.map((key, at) => [key, Math.max(sizes[at], least)])) as Record<K, number>;
}
