import { steelLine } from '@/calculators/materialLines';
import type { MaterialLine } from '@/types/takeoff';
import type { SteelOrder } from './order';

/** Whole stock bars, one line a size. A line has the key of its size's weight line, so it keeps that line's rate. */
export const stockLines = ({ stock, sizes }: SteelOrder): MaterialLine[] =>
  sizes.map(({ size, bars }) => ({
    ...steelLine(size, bars, 'bar'),
    description: `Rebar ${size.label}, ${stock.label} bars`,
    kgEach: stock.length * size.kgPerM,
    metresEach: stock.length,
  }));
