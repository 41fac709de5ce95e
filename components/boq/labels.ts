import { isUnpriced, type ItemFigures } from '@/functions/billing/items';
import { formatMoney, formatQuantity, formatRate, lineAmount } from '@/functions/billing/money';
import type { Basis } from '@/types/basis';

export const quantityText = ({ quantity, unit }: ItemFigures, { decimalMark }: Basis): string =>
  `${formatQuantity(quantity, decimalMark)} ${unit}`.trim();

/** "12 bag × $9.50" */
export const workingText = (item: ItemFigures, basis: Basis): string =>
  `${quantityText(item, basis)} ${isUnpriced(item) ? '· unpriced' : `× ${formatRate(item, basis.currency, basis.decimalMark)}`}`;

export const amountText = (item: ItemFigures, { currency, decimalMark }: Basis): string =>
  formatMoney(lineAmount(item), currency, decimalMark);
