import { RESULT_UNITS } from '@/data/concreteSupply';
import { UNITS } from '@/data/units';
import { costOfLines } from '@/functions/billing/cost';
import { isUnpriced } from '@/functions/billing/items';
import { formatMoney, formatQuantity, formatRate, lineAmount } from '@/functions/billing/money';
import { fromBase } from '@/functions/measure/convert';
import type { Library } from '@/types/material';
import type { Project } from '@/types/project';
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

/** The pour exactly as its BOQ lines would be priced. Undefined while nothing has a price. */
export function costOf(
  { total, options }: SolvedPour,
  library: Library,
  project?: Project,
  calculationId?: string,
): PourCost | undefined {
  const { items, total: subtotal, unpriced, currency } = costOfLines(total.lines, project, library, calculationId);
  if (unpriced === items.length) return undefined;
  const mark = options.basis.decimalMark;
  const { volume } = RESULT_UNITS[options.basis.unitSystem];
  const complete = unpriced === 0;
  return {
    lines: items.map((line) => {
      if (isUnpriced(line)) return { label: line.description, text: 'No price' };
      const note = `${formatQuantity(line.quantity, mark)} × ${formatRate(line, currency, mark)} per ${line.unit}`;
      return { label: line.description, text: formatMoney(lineAmount(line), currency, mark), note };
    }),
    total: { label: complete ? 'Total cost' : 'Part cost', text: formatMoney(subtotal, currency, mark) },
    perVolume: {
      label: `Per ${UNITS[volume].symbol} placed`,
      text: formatMoney(Number(subtotal) / fromBase(total.wetM3, volume), currency, mark),
    },
    complete,
  };
}
