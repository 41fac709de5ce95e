import type { ReactElement } from 'react';
import { formatMoney, type Money } from '@/functions/billing/money';
import { formatNumber } from '@/functions/measure/format';
import { totalsOf } from '@/functions/quote/totals';
import { useBasis } from '@/hooks/useBasis';
import type { Project } from '@/types/project';
import { WrappingStrip } from './WrappingStrip';

/** Cost, price and margin. The last two are `unknown` while a field that they hang on has an error. */
export function Margin({ project, unknown }: { project: Project; unknown?: boolean }): ReactElement {
  const { decimalMark } = useBasis();
  const { cost, price, margin } = totalsOf(project);
  const money = (amount: Money): string => formatMoney(amount, project.currency, decimalMark);
  const share =
    Number(price) > 0 && `${formatNumber((100 * Number(margin)) / Number(price), decimalMark, 1)}% of price`;
  return (
    <WrappingStrip
      stats={[
        { label: 'Cost', text: money(cost) },
        { label: 'Price', text: unknown ? '–' : money(price), note: 'before tax' },
        { label: 'Margin', text: unknown ? '–' : money(margin), note: (!unknown && share) || undefined },
      ]}
    />
  );
}
