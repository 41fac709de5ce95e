import { circleArea } from '@/functions/geometry/circle';

type Sizes = Record<string, number>;

/** From a tank's inside sizes: a `diameter`, or a `length` and a `width`. An open tank has a `roof` of 0. */
export function tankVolumes(sizes: Sizes): { capacityM3: number; concreteM3: number } {
  const { length, width, diameter, depth, wall, base, roof } = sizes;
  const plan = (extra: number): number =>
    diameter ? circleArea(diameter + extra) : (length + extra) * (width + extra);
  const capacityM3 = plan(0) * depth;
  return { capacityM3, concreteM3: plan(2 * wall) * (base + depth + roof) - capacityM3 };
}

/** For all `count` tubes. A solid one has a `bore` of 0. */
export function tubeVolumes({
  diameter,
  bore,
  length,
  count,
}: Sizes): Record<'wholeM3' | 'boreM3' | 'concreteM3', number> {
  const [wholeM3, boreM3] = [diameter, bore].map((across) => circleArea(across) * length * count);
  return { wholeM3, boreM3, concreteM3: wholeM3 - boreM3 };
}
