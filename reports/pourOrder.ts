import { describeLoads, describeShortLoad } from '@/calculators/concrete/loads';
import type { SolvedPour } from '@/calculators/concrete/runPour';
import { counted, formatNumber } from '@/functions/measure/format';
import { bagEntry } from '@/calculators/fields/shared';
import type { DecimalMark } from '@/types/measure';
import type { Settings } from '@/types/settings';
import type { MaterialLine } from '@/types/takeoff';
import { orderText } from './order';

/** "50 kg", for a line of cement. A premix line has its bag in its name. */
export function bagText({ kind, kgEach }: MaterialLine, mark: DecimalMark): string | undefined {
  if (kind !== 'cement') return undefined;
  const { text, unit } = bagEntry(kgEach!, mark);
  return `${text} ${unit}`;
}

function goodsText(line: MaterialLine, mark: DecimalMark): string[] {
  const { description, quantity, unit, truckLoad } = line;
  const whole = ['bag', 'roll', 'sheet'].includes(unit);
  const amount = whole ? counted(quantity, unit, mark) : `${formatNumber(quantity, mark, 3)} ${unit}`;
  const goods = `${description}: ${[amount, bagText(line, mark)].filter(Boolean).join(' of ')}`;
  return truckLoad ? [`${goods}, in ${describeLoads(line, mark)}`, describeShortLoad(line, mark) ?? ''] : [goods];
}

/** What a supplier needs and no more: no dry volume, no formwork and no prices. */
export function pourOrderText(
  { total, options }: SolvedPour,
  { title, project, site }: { title: string; project?: string; site?: string },
  settings: Pick<Settings, 'companyName' | 'contactLines'>,
  date: Date,
): string {
  const bought = total.lines.filter(({ kind }) => kind !== 'formwork');
  const order = {
    site: options.reading.texts.site || [project, site].filter(Boolean).join(', '),
    reference: options.reading.texts.reference || title,
    lines: bought.flatMap((line) => goodsText(line, options.basis.decimalMark)),
  };
  return orderText(order, settings, date);
}
