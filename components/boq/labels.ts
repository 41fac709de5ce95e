import { isUnpriced, type ItemFigures } from '@/functions/billing/items';
import { formatMoney, formatRate, lineAmount } from '@/functions/billing/money';
import { formatNumber } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';

export const quantityText = ({ quantity, unit }: ItemFigures, { decimalMark }: Basis): string =>
  `${formatNumber(quantity, decimalMark, 6)} ${unit}`.trim();

/** "12 bag × $9.50" */
export const workingText = (item: ItemFigures, basis: Basis): string =>
  `${quantityText(item, basis)} ${isUnpriced(item) ? '· unpriced' : `× ${formatRate(item, basis.currency, basis.decimalMark)}`}`;

export const amountText = (item: ItemFigures, { currency, decimalMark }: Basis): string =>
  formatMoney(lineAmount(item), currency, decimalMark);
