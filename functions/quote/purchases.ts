import { isLineOf } from '@/functions/billing/boq';
import type { Billable } from '@/functions/billing/follow';
import { goodsKey, goodsOfLine } from '@/functions/billing/goods';
import { goodsOf, needOf } from '@/functions/billing/items';
import { packOf, QUANTITY_DECIMALS, quantityIn, unitFor } from '@/functions/billing/pricing';
import { findBarSize } from '@/data/barSizes';
import { roundTo, roundUp, settle } from '@/functions/measure/rounding';
import type { Goods, GoodsKind } from '@/types/material';
import type { Project } from '@/types/project';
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

/** A billed calculation counts as the bill has it, with typed quantities and without deleted lines. */
function needsOf({ items }: Project, calculations: readonly Billable[]): Need[] {
  const unbilled = calculations.filter(({ id }) => !items.some((item) => isLineOf(item, id)));
  return [
    ...items.map((item) => ({ ...item, goods: goodsOf(item), line: needOf(item) })),
    ...unbilled.flatMap(({ id, lines }) =>
      lines.map((line) => ({ calculationId: id, goods: goodsOfLine(line), line })),
    ),
  ];
}

/** Packs of different sizes are different things to order. Loose goods are one, whatever their unit. */
const packKey = (line: MaterialLine): string =>
  unitFor(line).noun === undefined ? '' : `${unitFor(line).noun} ${packOf(line, line.unit)}`;

/** No yard weighs to the gram. */
const toOrder = ({ quantity, unit }: MaterialLine): number =>
  (unit === 'kg' || unit === 'lb') && quantity >= 10 ? roundUp(quantity) : roundTo(quantity, QUANTITY_DECIMALS);

/** The materials of a project, or of one of its sections, with like goods added together. No price is in them. */
export function purchasesOf(project: Project, calculations: readonly Billable[], sectionId?: string): MaterialLine[] {
  const sectionOf = sectionFinder(project.sections);
  const sums = new Map<string, { goods: Goods; line: MaterialLine }>();
  for (const need of needsOf(project, calculations)) {
    const { goods, line } = need;
    if (!goods || !BOUGHT.includes(goods.kind) || line.quantity <= 0) continue;
    if (sectionId !== undefined && sectionOf(need)?.id !== sectionId) continue;
    const like = `${goodsKey(goods)} ${packKey(line)}`;
    const unit = sums.get(like)?.line.unit ?? line.unit;
    const quantity = unit === line.unit ? line.quantity : quantityIn(line, { unit });
    const key = quantity === undefined ? `${like} ${line.unit}` : like;
    const sum = sums.get(key) ?? { goods, line: { ...line, key, quantity: 0, rate: undefined } };
    sums.set(key, { goods, line: { ...sum.line, quantity: settle(sum.line.quantity + (quantity ?? line.quantity)) } });
  }
  const thickness = ({ size = '' }: Goods): number => findBarSize(size)?.kgPerM ?? 0;
  return [...sums.values()]
    .sort(
      (a, b) => BOUGHT.indexOf(a.goods.kind) - BOUGHT.indexOf(b.goods.kind) || thickness(a.goods) - thickness(b.goods),
    )
    .map(({ line }) => ({ ...line, quantity: toOrder(line) }));
}
