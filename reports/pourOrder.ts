import type { SolvedPour } from '@/calculators/concrete/runPour';
import { splitIntoLoads } from '@/functions/concrete/readyMix';
import type { DecimalMark } from '@/types/measure';
import type { Settings } from '@/types/settings';
import type { MaterialLine } from '@/types/takeoff';
import { orderLineText, orderText } from './order';

function goodsText(line: MaterialLine, mark: DecimalMark): string[] {
  const loads = line.truckLoad ? splitIntoLoads(line.quantity, line.truckLoad) : undefined;
  const plea = loads?.nearlyEmpty ? 'The last load is nearly empty. Please spread it over the others if you can.' : [];
  return [orderLineText(line, mark)].concat(plea);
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
