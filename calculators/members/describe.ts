import { shortText } from '@/calculators/fields/labels';
import type { Basis } from '@/types/basis';
import type { BarSet } from './types';

const spaced = ({ role, spacing }: BarSet, basis: Basis): string =>
  spacing ? `${role} at ${shortText(spacing, basis)}` : role;

export const noteOf = (set: BarSet, basis: Basis): string =>
  [spaced(set, basis), set.detail].filter(Boolean).join(', ');

/** A member's bars as a drawing would call them: "3 × 16 mm bottom · 8 mm stirrups at 150 mm · 25 mm cover". */
export function summaryOf(sets: readonly BarSet[], cover: number, basis: Basis): string {
  const calls = sets.map(
    (set) => `${set.spacing ? '' : `${set.each} × `}${set.size.id} ${spaced(set, basis).toLowerCase()}`,
  );
  return [...new Set(calls), `${shortText(cover, basis)} cover`].join(' · ').replace(/ mm/g, '\u00a0mm');
}
