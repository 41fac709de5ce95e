import type { BarSize } from '@/data/barSizes';
import { sumOf } from '@/functions/measure/arithmetic';

export interface Subtotal {
  count: number;
  /** In metres. */
  totalLength: number;
  kg: number;
}

export type SizeSubtotal = Subtotal & { size: BarSize };

export const sumAll = (parts: readonly Subtotal[]): Subtotal => ({
  count: sumOf(parts, ({ count }) => count),
  totalLength: sumOf(parts, ({ totalLength }) => totalLength),
  kg: sumOf(parts, ({ kg }) => kg),
});

/** Adds up bars, or subtotals of them, by size. Thinnest first. */
export function sumBySize(parts: readonly SizeSubtotal[]): SizeSubtotal[] {
  const sums = new Map<BarSize, SizeSubtotal>();
  for (const { size, count, totalLength, kg } of parts) {
    const sum = sums.get(size) ?? { size, count: 0, totalLength: 0, kg: 0 };
    sum.count += count;
    sum.totalLength += totalLength;
    sum.kg += kg;
    sums.set(size, sum);
  }
  return [...sums.values()].sort((a, b) => a.size.diameter - b.size.diameter);
}
