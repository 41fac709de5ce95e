import { SHAPE_KEYS, type PourState } from '@/types/pour';

/** An empty pour for a tile, whose key is that of its shape. */
export const freshPour = (tileKey: string): PourState => ({
  kind: 'pour',
  members: [{ id: 'first', shape: SHAPE_KEYS.find((key) => key === tileKey) ?? 'slab', entries: {} }],
  entries: {},
});
