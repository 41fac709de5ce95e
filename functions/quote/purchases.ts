import { isLineOf } from '@/functions/billing/boq';
import type { Billable } from '@/functions/billing/follow';
import { goodsKey, goodsOfLine } from '@/functions/billing/goods';
import { goodsOf, needOf } from '@/functions/billing/items';
import { readUnit, sameThing, type PriceUnit } from '@/functions/billing/priceUnit';
import { isRepacked, QUANTITY_DECIMALS, quantityIn, unitFor } from '@/functions/billing/pricing';
import { findBarSize } from '@/data/barSizes';
import { roundTo, roundUp, settle } from '@/functions/measure/rounding';
import type { Goods, GoodsKind } from '@/types/material';
import type { BoqItem, Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { sectionFinder, type Placed } from './sections';

/** What a supplier delivers, in the order of a list. */
const BOUGHT: readonly GoodsKind[] = [
  'cement',
  'sand',
  'gravel',
  'readyMix',
  'premix',
  'steel',
  'bindingWire',
  'mesh',
  'membrane',
  'fill',
  'base',
  'brick',
  'block',
  'tile',
  'paint',
];

interface Need extends Placed {
  goods?: Goods;
  line: MaterialLine;
}

/** Sold loose, by weight or by volume, as each yard likes. */
const LOOSE: readonly GoodsKind[] = ['sand', 'gravel', 'fill', 'base'];

const truckLoadIn = (line: MaterialLine | undefined, unit: string): number | undefined =>
  line?.truckLoad && quantityIn({ ...line, quantity: line.truckLoad }, { unit });

/** A line as its supplier sells it: in the packs that it was priced in, and loose goods in the unit of their price. */
function asSold(item: BoqItem): MaterialLine {
  const { source, price, quantity, description } = item;
  const need = needOf(item);
  const isOtherPack = price && isRepacked(need, price) && readUnit(price.unit).lot === 1;
  const isLoose = price && LOOSE.includes(goodsOf(item)?.kind ?? 'other');
  if (!isOtherPack && !isLoose) return { ...need, truckLoad: truckLoadIn(source, need.unit) };
  const sold = needOf({ ...item, typed: { quantity, unit: price.unit, pack: price.pack } });
  // A calculation's description may name its own bag.
  return { ...sold, density: price.density ?? need.density, ...(isOtherPack && { description }) };
}

const notInBill = <One extends Billable>({ items }: Project, calculations: readonly One[]): One[] =>
  calculations.filter(({ id }) => !items.some((item) => isLineOf(item, id)));

/** The calculations whose materials are on the list although they are not in the bill. */
export function unbilledPurchases<One extends Billable>(
  project: Project,
  calculations: readonly One[],
  sectionId?: string,
): One[] {
  const bare = { ...project, items: [] };
  return notInBill(project, calculations).filter((one) => purchasesOf(bare, [one], sectionId).length > 0);
}

/** A billed calculation counts as the bill has it, with typed quantities and without deleted lines. */
const needsOf = (project: Project, calculations: readonly Billable[]): Need[] => [
  ...project.items.map((item) => ({ ...item, goods: goodsOf(item), line: asSold(item) })),
  ...notInBill(project, calculations).flatMap(({ id, lines }) =>
    lines.map((line) => ({ calculationId: id, goods: goodsOfLine(line), line })),
  ),
];

const isSized = ({ holds }: PriceUnit): boolean => Object.values(holds).some(Boolean);

/** Packs of different sizes are different things to order. Loose goods are one, whatever their unit. */
function isPackedAlike(a: MaterialLine, b: MaterialLine): boolean {
  const [one, other] = [unitFor(a), unitFor(b)];
  if (one.noun === undefined && other.noun === undefined) return true;
  return sameThing(one, other) && isSized(one) === isSized(other);
}

/** No yard weighs to the gram. */
const toOrder = ({ quantity, unit }: MaterialLine): number =>
  (unit === 'kg' || unit === 'lb') && quantity >= 10 ? roundUp(quantity) : roundTo(quantity, QUANTITY_DECIMALS);

/** The materials of a project, or of one of its sections, with like goods added together. No price is in them. */
export function purchasesOf(project: Project, calculations: readonly Billable[], sectionId?: string): MaterialLine[] {
  const sectionOf = sectionFinder(project.sections);
  const sums = new Map<string, { goods: Goods; line: MaterialLine }[]>();
  for (const need of needsOf(project, calculations)) {
    const { goods, line } = need;
    if (!goods || !BOUGHT.includes(goods.kind) || line.quantity <= 0) continue;
    if (sectionId !== undefined && sectionOf(need)?.id !== sectionId) continue;
    const key = goodsKey(goods);
    const like = sums.get(key) ?? [];
    sums.set(key, like);
    const inUnit = ({ unit }: MaterialLine): number | undefined =>
      unit === line.unit ? line.quantity : quantityIn(line, { unit });
    const sum = like.find((other) => isPackedAlike(other.line, line) && inUnit(other.line) !== undefined)?.line;
    if (sum) {
      sum.quantity = settle(sum.quantity + inUnit(sum)!);
      sum.truckLoad ??= truckLoadIn(line, sum.unit);
    } else like.push({ goods, line: { ...line, key: `${key} ${like.length}`, rate: undefined } });
  }
  const thickness = ({ size = '' }: Goods): number => findBarSize(size)?.kgPerM ?? 0;
  return [...sums.values()]
    .flat()
    .sort(
      (a, b) => BOUGHT.indexOf(a.goods.kind) - BOUGHT.indexOf(b.goods.kind) || thickness(a.goods) - thickness(b.goods),
    )
    .map(({ line }) => ({ ...line, quantity: toOrder(line) }));
}
