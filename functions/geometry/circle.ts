export const circleArea = (diameter: number): number => (Math.PI * diameter ** 2) / 4;

/** Ramanujan's second approximation, from the ellipse's full length and width. It is never 0.05% out. */
export function ellipsePerimeter(length: number, width: number): number {
  const flatness = 3 * ((length - width) / (length + width)) ** 2;
  return ((Math.PI * (length + width)) / 2) * (1 + flatness / (10 + Math.sqrt(4 - flatness)));
}
