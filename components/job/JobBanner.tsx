import type { ReactElement } from 'react';
import { netVolume } from '@/calculators/concrete/parts';
import { isSolved, type SolvedPour } from '@/calculators/concrete/runPour';
import { writerFor } from '@/calculators/concrete/writer';
import { readJob } from '@/calculators/job/readJob';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import type { JobProblem } from '@/calculators/job/types';
import { findScheduleDoubts, findSteelDoubts } from '@/calculators/schedule/doubts';
import { showWeight } from '@/calculators/schedule/show';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import { statOf } from '@/components/calculator/Results';
import { formatMoney } from '@/functions/billing/money';
import { useLiveCost } from '@/hooks/useLiveCost';
import { useSource } from '@/hooks/useSource';
import type { JobPage } from './pages';
import { useOpenJob } from './useJob';

interface Props {
  compact?: boolean;
  /** The id of the member whose fields are in sight. */
  onShow?: string;
}

/** A longer name would wrap, and take a row from the list. */
const LONGEST_NAME = 16;

const shorten = (name: string): string => (name.length > LONGEST_NAME ? `${name.slice(0, LONGEST_NAME - 1)}…` : name);

function findCaution({ members, total }: SolvedPour, onShow?: string): string | undefined {
  if (total.doubts.length === 0) return undefined;
  const doubted = members.filter(({ doubts }) => doubts.length > 0);
  const shown = doubted.find(({ sized }) => sized.member.id === onShow);
  if (shown) return shown.doubts[0].caution;
  return doubted.length > 0 ? `Check ${shorten(doubted[0].sized.name)}` : total.doubts[0].caution;
}

function pageOfProblem({ memberId, markId, inSteel }: JobProblem, onShow?: string): JobPage | undefined {
  if (markId) return { kind: 'mark', memberId, markId };
  return memberId && memberId !== onShow ? { kind: inSteel ? 'bars' : 'member', memberId } : undefined;
}

/** The answer at a glance, or what stands in its way and in which member. */
export function JobBanner({ compact, onShow }: Props): ReactElement {
  const { typed, basis, open, saved } = useOpenJob();
  const job = useSource(typed);
  const { pour, steel, problem } = readJob(job, basis);
  const solved = pour && isSolved(pour) ? pour : undefined;
  const cost = useLiveCost(solved && !steel ? solved.total.lines : [], saved);
  const weight = steel?.totals && { label: 'Steel', text: showWeight(steel.totals.netKg, basis) };
  if (solved) {
    const { headline, glance } = solved.total;
    const stats = glance.map(statOf);
    const shown = solved.members.length > 1 && solved.members.find(({ sized }) => sized.member.id === onShow);
    const share = shown && { label: 'This member', text: writerFor(basis).shown(netVolume(shown.parts)) };
    const priced = cost && cost.items.length > 0 && cost.unpriced === 0;
    const second =
      weight ?? (priced && { label: 'Total cost', text: formatMoney(cost.total, cost.currency, basis.decimalMark) });
    const steelCaution = problem
      ? 'Check the steel'
      : steel && findSteelDoubts(job, steel.members, steel.rules)[0]?.caution;
    return (
      <ResultBanner
        {...statOf(headline)}
        // The cubic feet beside a wet volume would crowd the banner; the exact figure behind whole bags belongs there.
        note={headline.key === 'wet' ? undefined : headline.note}
        caution={findCaution(solved, onShow) ?? steelCaution}
        aside={share ? [share, weight ?? stats[0]] : second ? [stats[0], second] : stats.slice(0, compact ? 2 : 3)}
        compact={compact}
        narrow
      />
    );
  }
  if (!problem) {
    const caution = findScheduleDoubts(job, basis)[0]?.caution;
    return <ResultBanner label="Net steel" text={weight?.text} caution={caution} compact={compact} />;
  }
  const page = pageOfProblem(problem, onShow);
  const name =
    page?.kind === 'member' && sizeMembers(job, basis).find(({ member }) => member.id === page.memberId)?.name;
  return (
    <ResultBanner
      label={name ? shorten(name) : (pour?.options.supply.resultLabel ?? 'Net steel')}
      problem={problem.problem + (page ? '. Tap to go there.' : '')}
      isError={problem.isError}
      onProblem={page && (() => open(page))}
      compact={compact}
    />
  );
}
