import type { ReactElement } from 'react';
import { nameOf } from '@/calculators/concrete/readMember';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import { statOf } from '@/components/calculator/Results';
import type { Pour } from '@/hooks/usePour';

interface Props {
  pour: Pour;
  /** The place of the member whose fields are on show. */
  editing?: number;
  onEdit: (id: string) => void;
}

/** The answer at a glance, or what stands in its way and in which member. */
export function PourBanner({ pour: { run, cost }, editing, onEdit }: Props): ReactElement {
  const { total, fault, members, options } = run;
  if (total) {
    const stats = total.glance.map(statOf);
    const aside = cost?.complete ? [stats[0], cost.total] : stats;
    // The cubic feet beside a wet volume would crowd the banner; the exact figure behind whole bags belongs there.
    const note = total.headline.key === 'wet' ? undefined : total.headline.note;
    const doubts = members.map(({ doubt }) => doubt);
    for (const index of total.oversize) doubts[index] ??= 'Check void size';
    const doubted = doubts.findIndex(Boolean);
    const caution = doubts[editing ?? -1] ?? (doubted < 0 ? undefined : `Check member ${doubted + 1}`);
    return <ResultBanner {...statOf(total.headline)} note={note} caution={caution} aside={aside} narrow />;
  }
  const { index, message, isError } = fault!;
  const where = index !== undefined && members.length > 1 ? `${nameOf(members[index], index)} – ` : '';
  const elsewhere = index !== undefined && index !== editing;
  return (
    <ResultBanner
      label={options.supply.resultLabel}
      problem={where + message + (elsewhere ? '. Tap to go there.' : '')}
      isError={isError}
      onProblem={elsewhere ? () => onEdit(members[index].member.id) : undefined}
    />
  );
}
