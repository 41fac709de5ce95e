import { splitIntoLoads } from '@/functions/concrete/readyMix';
import { counted, formatNumber } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';
import type { MaterialLine } from '@/types/takeoff';

/** A line of ready-mix, which has a truck load. */
type Delivered = Pick<MaterialLine, 'quantity' | 'unit' | 'truckLoad' | 'grade'>;

/** "2 loads of 6 m³ and 1 load of 1.5 m³" */
export function describeLoads({ quantity, unit, truckLoad }: Delivered, mark: DecimalMark): string {
  const { full, rest } = splitIntoLoads(quantity, truckLoad!);
  const loads = (count: number, size: number): string =>
    `${counted(count, 'load', mark)} of ${formatNumber(size, mark, 3)} ${unit}`;
  return [full && loads(full, truckLoad!), rest && loads(1, rest)].filter(Boolean).join(' and ');
}

/** Points out a last truck that would come nearly empty. */
export function describeShortLoad(
  { quantity, unit, truckLoad, grade }: Delivered,
  mark: DecimalMark,
): string | undefined {
  const { rest, nearlyEmpty } = splitIntoLoads(quantity, truckLoad!);
  if (!nearlyEmpty) return undefined;
  return `The last load${grade ? ` of ${grade}` : ''} is only ${formatNumber(rest, mark, 3)} ${unit}.`;
}
