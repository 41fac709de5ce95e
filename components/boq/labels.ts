import { computedQuantity } from '@/calculators/records/boqLine';
import type { PricedLine } from '@/calculators/records/pricedLine';
import { MEASURES } from '@/data/goods';
import { goodsOf, isUnpriced, priceOf, type ItemFigures } from '@/functions/billing/items';
import { materialPrice } from '@/functions/billing/library';
import {
  differenceOf,
  formatDifference,
  formatMoney,
  formatQuantity,
  formatRate,
  lineAmount,
} from '@/functions/billing/money';
import { isSamePrice, putLine } from '@/functions/billing/reach';
import { counted, quantityWithUnit, unitFor, withUnit } from '@/functions/measure/format';
import { totalsOf } from '@/functions/quote/totals';
import type { Basis } from '@/types/basis';
import type { Material } from '@/types/material';
import type { DecimalMark } from '@/types/measure';
import type { Price, Project } from '@/types/project';

/** How a project's money is written. */
export type MoneyStyle = Pick<Basis, 'currency' | 'decimalMark'>;

export const quantityText = ({ quantity, unit }: ItemFigures, mark: DecimalMark): string =>
  withUnit(formatQuantity(quantity, mark), unitFor(quantity, unit));

/** "12 bags × $9.50" */
export function workingText(item: ItemFigures, { currency, decimalMark }: MoneyStyle): string {
  const rate = isUnpriced(item) ? '· unpriced' : `× ${formatRate(item, currency, decimalMark)}`;
  return `${quantityText(item, decimalMark)} ${rate}`;
}

export const amountText = (item: ItemFigures, { currency, decimalMark }: MoneyStyle): string =>
  formatMoney(lineAmount(item), currency, decimalMark);

/** "$9.50 / bag" */
export const priceText = ({ rate, unit }: Price, { currency, decimalMark }: MoneyStyle): string =>
  `${formatRate({ quantity: 1, rate }, currency, decimalMark)} / ${unit || 'each'}`;

export const listedText = (material: Material, style: MoneyStyle): string => priceText(materialPrice(material), style);

/** Where a line's rate came from. */
export function originText(item: ItemFigures): string | undefined {
  if (isUnpriced(item)) return undefined;
  const { price, source, ownPrice } = item;
  const isKept = ownPrice && goodsOf(item) !== undefined;
  const name = price?.material?.name;
  if (name)
    return `${name === item.description ? 'Library price' : `Library: ${name}`}${isKept ? ', this line only' : ''}`;
  if (source?.rate !== undefined && !ownPrice) return 'Rate from the calculator';
  return isKept ? 'Typed for this line only' : goodsOf(item) ? 'Typed for this project' : 'Typed rate';
}

/** What the calculation gives, where a typed quantity stands in its place. */
export function computedText(item: ItemFigures, mark: DecimalMark): string | undefined {
  const { source, typed } = item;
  if (!source || !typed) return undefined;
  const quantity = computedQuantity(item);
  return quantityWithUnit(quantity ?? source.quantity, quantity === undefined ? source.unit : item.unit, mark);
}

export const followsText = ({ measure }: ItemFigures): string | undefined =>
  measure && `Follows ${MEASURES[measure].label.toLowerCase()}`;

/** "total +$6.00" */
export function effectText(before: Project, after: Project, mark: DecimalMark): string {
  const difference = differenceOf(totalsOf(after).total, totalsOf(before).total);
  return Number(difference) === 0 ? 'the total stays' : `total ${formatDifference(difference, before.currency, mark)}`;
}

/** "3 other lines. With this one, total +$6.00", where saving this line reprices others. */
export function repricedText(project: Project, line: PricedLine, mark: DecimalMark): string | undefined {
  const after = putLine(project, line.id, line.item, line.reach);
  const prices = new Map(project.items.map((item) => [item.id, priceOf(item)]));
  const { length } = after.items.filter(
    (item) => item.id !== line.id && !isSamePrice(priceOf(item), prices.get(item.id)),
  );
  return length > 0
    ? `${counted(length, 'other line')}. With this one, ${effectText(project, after, mark)}`
    : undefined;
}
