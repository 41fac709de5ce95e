import type { Purchase, SteelOrder } from '@/calculators/cutting/order';
import type { SteelPrint } from '@/calculators/schedule/print';
import { showTonnage, showWeight } from '@/calculators/schedule/show';
import type { BarSize } from '@/data/barSizes';
import { counted } from '@/functions/measure/format';
import type { Settings } from '@/types/settings';
import { orderText } from './order';

type Sender = Pick<Settings, 'companyName' | 'contactLines'>;

const goodsOf = ({ label }: BarSize, { rules: { grade } }: SteelPrint): string =>
  grade ? `Rebar ${label}, ${grade}` : `Rebar ${label}`;

/** What a supplier needs and no more: no patterns, prices or terms. */
function steelOrderText(lines: string[], print: SteelPrint, sender: Sender, date: Date): string {
  const { heading, rules, totals } = print;
  const { reference, revision } = rules.texts;
  return orderText(
    {
      site: [heading.project, heading.site].filter(Boolean).join(', '),
      reference: (reference || heading.title) + (revision && `, revision ${revision}`),
      lines: [...lines, ...(totals.wireKg ? [`Binding wire: ${showWeight(totals.wireKg, rules.basis)}`] : [])],
    },
    sender,
    date,
  );
}

export function stockOrderText(order: SteelOrder, print: SteelPrint, sender: Sender, date: Date): string {
  const { basis } = print.rules;
  const bars = (purchase: Purchase): string => counted(purchase.bars, 'bar', basis.decimalMark);
  const lines = order.sizes.map(
    (one) => `${goodsOf(one.size, print)}: ${bars(one)} of ${order.stock.label} (${showWeight(one.kg, basis)})`,
  );
  return steelOrderText([...lines, `Total: ${bars(order)}, ${showTonnage(order.kg, basis)}`], print, sender, date);
}

export function cutAndBentText(print: SteelPrint, sender: Sender, date: Date): string {
  const { rules, totals, members, share } = print;
  const { basis } = rules;
  const amount = (count: number, kg: number): string =>
    `${counted(count, 'piece', basis.decimalMark)}, ${showTonnage(kg, basis)}`;
  const lines = [
    `Cut and bent to the schedule${share ? `, for ${members.flatMap(({ name }) => name || []).join(', ')}` : ''}`,
    ...totals.bySize.map(({ size, count, kg }) => `${goodsOf(size, print)}: ${amount(count, kg)}`),
    `Total: ${amount(totals.count, totals.netKg)}`,
  ];
  return steelOrderText(lines, print, sender, date);
}
