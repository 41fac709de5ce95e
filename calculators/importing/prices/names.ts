import type { Layout } from '@/calculators/importing/layout';
import { LIMITS } from '@/constants/limits';
import { nameKey } from '@/functions/billing/goods';
import { nounNamed, sureUnit } from '@/functions/billing/unitNames';
import type { PriceRole } from './columns';
import type { FilePrice } from './readPrices';

/** The same for cum and m³, and for nos and each. */
export const unitKey = (unit: string): string => sureUnit(unit) ?? nounNamed(unit);

export const priceKey = ({ name, unit }: Pick<FilePrice, 'name' | 'unit'>): string =>
  `${nameKey(name)}\n${unitKey(unit)}`;

/** The end of a long name is often what tells it from the next, so its middle goes. */
function shortened(name: string, tag: string): string {
  const suffix = tag && ` (${tag})`;
  const room = LIMITS.name - suffix.length;
  if (name.length <= room) return name + suffix;
  const end = Math.floor(room * 0.4);
  const [head, tail] = [name.slice(0, room - end - 1), name.slice(-end)];
  return `${head.replace(/[\ud800-\udbff]$/, '')}…${tail.replace(/^[\udc00-\udfff]/, '')}${suffix}`;
}

/**
 * Gives each price a name that fits the Library and is the same at the next import. One that is too long, or that
 * another row has, ends in its code. A row that only repeats another is left out.
 */
export function namePrices(
  prices: readonly FilePrice[],
  { leaveOut, labelOf }: Layout<PriceRole>,
): (FilePrice & { fitted: string })[] {
  if (labelOf('goods') !== undefined) return prices.map((price) => ({ ...price, fitted: shortened(price.name, '') }));
  const seen = new Map<string, FilePrice>();
  const sharing = new Map<string, number>();
  const distinct = prices.flatMap((price) => {
    const key = priceKey(price);
    const whole = `${key}\n${price.price}\n${price.row.cells.code}`;
    const first = seen.get(whole);
    if (first) leaveOut(price.row, `It repeats row ${first.row.at + 1}`);
    else sharing.set(key, (sharing.get(key) ?? 0) + 1);
    seen.set(whole, first ?? price);
    return first ? [] : { price, key };
  });
  const uses = new Map<string, number>();
  return distinct.map(({ price, key }) => {
    if (sharing.get(key) === 1 && price.name.length <= LIMITS.name) return { ...price, fitted: price.name };
    const code = String(price.row.cells.code ?? '').slice(0, LIMITS.unit);
    const coded = shortened(price.name, code);
    const codedKey = priceKey({ ...price, name: coded });
    const use = (uses.get(codedKey) ?? 0) + 1;
    uses.set(codedKey, use);
    return { ...price, fitted: use === 1 ? coded : shortened(price.name, `${code} ${use}`.trim()) };
  });
}
