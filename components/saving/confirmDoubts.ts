import { choose } from '@/components/common/confirm';
import type { Doubt } from '@/types/doubt';

const MOST_LISTED = 3;

/** Asks about a doubted result before it is saved, billed or sent. False if the user goes back to it, cured or not. */
export async function confirmDoubts<S>(
  doubts: readonly Doubt<S>[] | undefined,
  update: (change: (state: S) => S) => void,
): Promise<boolean> {
  if (!doubts?.length) return true;
  const [{ caution, cure }] = doubts;
  const more = doubts.length - MOST_LISTED;
  const reasons = doubts.slice(0, MOST_LISTED).map(({ text }) => text);
  const answer = await choose({
    title: cure ? `${cure.label}?` : caution,
    text: [...reasons, ...(more > 0 ? [`And ${more} more.`] : [])].join('\n'),
    answers: [
      { label: cure ? `Change to ${cure.label}` : 'Go back', value: 'check', kind: 'brand' },
      { label: 'Keep as typed', value: 'keep' },
      ...(cure ? [{ label: 'Go back', value: 'back', kind: 'plain' } as const] : []),
    ],
  });
  if (answer === 'check' && cure) update(cure.apply);
  return answer === 'keep';
}
