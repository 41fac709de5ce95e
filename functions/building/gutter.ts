import { toBase } from '@/functions/measure/convert';
import { roundUp } from '@/functions/measure/rounding';

/** The roof that one downspout drains, in ft², by its size in inches. */
const ROOF_FT2 = { '2x3': 600, '3x4': 1200 };

export type SpoutSize = keyof typeof ROOF_FT2;

/** The larger of the counts that the spacing and the roof ask for. */
export function downspouts(
  { length, spacing, roof }: Record<string, number>,
  size: SpoutSize,
): { count: number; byRoof: boolean } {
  const byLength = roundUp(length / spacing);
  const byRoof = roundUp(roof / toBase(ROOF_FT2[size], 'ft2'));
  return { count: Math.max(byLength, byRoof), byRoof: byRoof > byLength };
}
