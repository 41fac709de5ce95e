import type { SolvedPour } from '@/calculators/concrete/runPour';
import { figureText } from '@/calculators/figures';
import { counted, formatNumber } from '@/functions/measure/format';
import { bagEntry } from '@/calculators/fields/shared';
import type { DecimalMark } from '@/types/measure';
import type { Settings } from '@/types/settings';
import type { MaterialLine } from '@/types/takeoff';
import { linesOf } from './heading';

function lineText({ kind, description, quantity, unit, kgEach }: MaterialLine, mark: DecimalMark): string {
  if (unit !== 'bag') return `${description}: ${formatNumber(quantity, mark, 3)} ${unit}`;
  const bag = kind === 'cement' && bagEntry(kgEach!, mark);
  return `${description}: ${counted(quantity, 'bag', mark)}${bag ? ` of ${bag.text} ${bag.unit}` : ''}`;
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
