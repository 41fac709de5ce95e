import type { Purchase, SteelOrder } from '@/calculators/cutting/order';
import { showTonnage, showWeight } from '@/calculators/schedule/show';
import { counted } from '@/functions/measure/format';
import type { Display } from '@/types/basis';
import type { Settings } from '@/types/settings';
import { linesOf } from './heading';

/** What a supplier needs and no more: no patterns and no prices. */
export function steelOrderText(
  order: SteelOrder,
  display: Display,
  { companyName, contactLines }: Pick<Settings, 'companyName' | 'contactLines'>,
  title?: string,
): string {
  const bars = (purchase: Purchase): string => counted(purchase.bars, 'bar', display.decimalMark);
  const lines = [
    'Please supply:',
    ...order.sizes.map(
      (one) => `Rebar ${one.size.label}: ${bars(one)} of ${order.stock.label} (${showWeight(one.kg, display)})`,
    ),
    `Total: ${bars(order)}, ${showTonnage(order.kg, display)}`,
  ];
  return [title, lines.join('\n'), linesOf(`${companyName}\n${contactLines}`).join('\n')].filter(Boolean).join('\n\n');
}
