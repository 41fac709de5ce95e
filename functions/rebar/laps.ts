import type { BarSize } from '@/data/barSizes';

export const lapLength = ({ diameter }: BarSize, multiplier: number): number => multiplier * diameter;
