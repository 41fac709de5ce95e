import type { ReactElement } from 'react';
import { nameOf } from '@/calculators/concrete/readMember';
import { figureText } from '@/calculators/figures';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import { statOf } from '@/components/calculator/Results';
import type { Pour } from '@/hooks/usePour';

/** The answer at a glance, or what stands in its way and in which member. */
export function PourBanner({ pour: { run, cost } }: { pour: Pour }): ReactElement {
  const { total, fault, members, options } = run;
  if (total) {
    const stats = total.stats.map(statOf);
    const aside = cost ? [stats[0], cost.total] : stats;
    return <ResultBanner label={total.headline.label} text={figureText(total.headline)} aside={aside} />;
  }
  const { index, message, faulty } = fault!;
  const where = index !== undefined && members.length > 1 ? `${nameOf(members[index], index)} – ` : '';
  return <ResultBanner label={options.supply.resultLabel} problem={where + message} faulty={faulty} />;
}
