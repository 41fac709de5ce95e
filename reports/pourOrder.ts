import type { SolvedPour } from '@/calculators/concrete/runPour';
import { figureText } from '@/calculators/figures';
import { counted, formatNumber } from '@/functions/measure/format';
import { bagEntry } from '@/calculators/fields/shared';
import type { DecimalMark } from '@/types/measure';
import type { Settings } from '@/types/settings';
import type { MaterialLine } from '@/types/takeoff';
import { linesOf } from './heading';

/** "50 kg", for a line of cement. A premix line has its bag in its name. */
export function bagText({ kind, kgEach }: MaterialLine, mark: DecimalMark): string | undefined {
  if (kind !== 'cement') return undefined;
  const { text, unit } = bagEntry(kgEach!, mark);
  return `${text} ${unit}`;
}

function lineText(line: MaterialLine, mark: DecimalMark): string {
  const { description, quantity, unit } = line;
  const amount = unit === 'bag' ? counted(quantity, unit, mark) : `${formatNumber(quantity, mark, 3)} ${unit}`;
  return `${description}: ${[amount, bagText(line, mark)].filter(Boolean).join(' of ')}`;
}

/** What a supplier needs and no more: no dry volume, no formwork and no prices. */
export function pourOrderText(
  { total, options }: SolvedPour,
  { companyName, contactLines }: Pick<Settings, 'companyName' | 'contactLines'>,
): string {
  const trucks = total.stats.find(({ key }) => key === 'trucks');
  const order = [
    'Please supply:',
    ...total.lines.filter(({ kind }) => kind !== 'formwork').map((line) => lineText(line, options.basis.decimalMark)),
    ...(trucks ? [`Delivery: ${figureText(trucks)}`] : []),
  ];
  return [order.join('\n'), linesOf(`${companyName}\n${contactLines}`).join('\n')].filter(Boolean).join('\n\n');
}
