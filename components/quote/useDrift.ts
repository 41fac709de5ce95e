import { differenceOf, formatDifference } from '@/functions/billing/money';
import { counted } from '@/functions/measure/format';
import type { Titled } from '@/functions/quote/outline';
import { quoteOf } from '@/functions/quote/quote';
import { findDrift, type Drift } from '@/functions/quote/revisions';
import { useBasis } from '@/hooks/useBasis';
import { useLetterhead } from '@/hooks/useLetterhead';
import type { Project } from '@/types/project';
import type { Revision } from '@/types/quote';

interface SinceIssue {
  last?: Revision;
  /** Left out while the bill is as it was last issued. Its `summary` reads "3 changes, +$120.00". */
  drift?: Drift & { summary: string };
}

/** The last issued revision, and how the live bill differs from it. */
export function useDrift(project: Project, calculations: readonly Titled[]): SinceIssue {
  const { decimalMark } = useBasis();
  const letterhead = useLetterhead();
  const last = project.revisions?.at(-1);
  if (!last) return {};
  const quote = quoteOf(project, calculations, decimalMark);
  const drift = findDrift(last, quote, letterhead);
  if (!drift) return { last };
  const count = counted(drift.changes.length + drift.reworded.length, 'change', decimalMark);
  const difference = differenceOf(quote.total, last.quote.total);
  const moved = Number(difference) ? `, ${formatDifference(difference, quote.currency, decimalMark)}` : '';
  return { last, drift: { ...drift, summary: count + moved } };
}
