import type { PourState } from '@/types/pour';

export const freshPour = (shape: string): PourState =>
  ({ kind: 'pour', members: [{ id: 'first', shape, entries: {} }], entries: {} }) as PourState;
