import { splitIntoLoads } from '@/functions/concrete/readyMix';
import { counted, quantityWithUnit } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';
import type { MaterialLine } from '@/types/takeoff';

/** "2 loads of 6 m³ and 1 of 2.5 m³", for a line of ready-mix. */
export function loadsText({ quantity, unit, truckLoad }: MaterialLine, mark: DecimalMark): string | undefined {
  if (!truckLoad || !quantity) return undefined;
  const { full, rest } = splitIntoLoads(quantity, truckLoad);
  const [whole, last] = [truckLoad, rest].map((size) => quantityWithUnit(size, unit, mark));
  if (full === 0) return `1 load of ${last}`;
  return `${counted(full, 'load', mark)} of ${whole}${rest ? ` and 1 of ${last}` : ''}`;
}

/** A word for the buyer, where a further truck comes for very little. */
export function shortLoadText(line: MaterialLine, mark: DecimalMark): string | undefined {
  const loads = line.truckLoad ? splitIntoLoads(line.quantity, line.truckLoad) : undefined;
  if (!loads?.nearlyEmpty) return undefined;
  return `${line.description}: the last load is only ${quantityWithUnit(loads.rest, line.unit, mark)}. Ask the supplier to spread it over the others.`;
}
