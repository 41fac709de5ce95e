import type { JobState, Member } from '@/types/job';
import { SHAPE_KEYS, type ShapeKey } from '@/types/pour';

export const emptyMember = (id: string, shape?: ShapeKey): Member => ({
  id,
  ...(shape && { shape }),
  entries: {},
  voids: [],
  derived: {},
  marks: [],
});

/** `wall` is the masonry calculator's. */
export const tileKeyOf = (shape: ShapeKey): string => (shape === 'wall' ? 'concreteWall' : shape);

/** An empty job for a tile. A shape's tile starts it with one such member, and any other as steel only. */
export function freshJob(tileKey: string): JobState {
  const shape = SHAPE_KEYS.find((key) => tileKeyOf(key) === tileKey);
  const members = shape ? [emptyMember('first', shape)] : [];
  return { kind: 'job', steelOnly: !shape, members, concrete: {}, steel: {}, lastMark: 0 };
}
