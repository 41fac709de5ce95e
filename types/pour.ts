export const SHAPE_KEYS = [
  'slab',
  'footing',
  'column',
  'beam',
  'stair',
  'circularSlab',
  'roundColumn',
  'slopedFooting',
  'solidSteps',
  'landing',
  'wall',
  'thickenedSlab',
] as const;
export type ShapeKey = (typeof SHAPE_KEYS)[number];
