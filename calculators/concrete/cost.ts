import { RESULT_UNITS } from '@/data/concreteSupply';
import { UNITS } from '@/data/units';
import { billTotals, formatMoney, formatRate } from '@/functions/billing/money';
import { priceLines, QUANTITY_DECIMALS } from '@/functions/billing/pricing';
import { fromBase } from '@/functions/measure/convert';
import { formatNumber } from '@/functions/measure/format';
import type { Material } from '@/types/material';
import type { Settings } from '@/types/settings';
import type { SolvedPour } from './runPour';

interface Amount {
  label: string;
  text: string;
  note?: string;
}

export interface PourCost {
  lines: Amount[];
  total: Amount;
  perVolume: Amount;
  /** Every line has a price. */
  complete: boolean;
}

/** The pour at the library's prices, exactly as its BOQ lines would be. Undefined while nothing has a price. */
export function costOf(
  { total, options }: SolvedPour,
  materials: readonly Material[],
  { lastMaterials, currency, unitSystem }: Settings,
): PourCost | undefined {
  const billed = priceLines(total.lines, materials, lastMaterials, unitSystem);
  if (!billed.some(({ rate }) => rate > 0)) return undefined;
  const mark = options.basis.decimalMark;
  const { volume } = RESULT_UNITS[options.basis.unitSystem];
  const { amounts, subtotal } = billTotals(billed, 0);
  const complete = billed.every(({ rate }) => rate > 0);
  return {
    lines: billed.map((line, at) => {
      if (!line.rate) return { label: line.description, text: 'No price' };
      const note = `${formatNumber(line.quantity, mark, QUANTITY_DECIMALS)} × ${formatRate(line, currency, mark)} per ${line.unit}`;
      return { label: line.description, text: formatMoney(amounts[at], currency, mark), note };
    }),
    total: { label: complete ? 'Total cost' : 'Part cost', text: formatMoney(subtotal, currency, mark) },
    perVolume: {
      label: `Per ${UNITS[volume].symbol} placed`,
      text: formatMoney(Number(subtotal) / fromBase(total.wetM3, volume), currency, mark),
    },
    complete,
  };
}
