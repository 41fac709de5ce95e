import type { JobProblem } from '@/calculators/job/types';
import { settle } from '@/functions/measure/rounding';
import type { PourOptions } from './options';
import type { Part } from './parts';
import type { Portion } from './supplies/types';
import { writerFor } from './writer';

function describeShortfall(portion: Portion, several: boolean, options: PourOptions): string {
  const { shown } = writerFor(options.basis);
  const concrete = several && portion.name ? `${portion.name} concrete` : 'concrete';
  if (several && !portion.grossM3)
    return `There is no ${concrete} to take this void from. Give it the mix of its member`;
  return `Voids (${shown(portion.voidM3)}) are larger than the ${concrete} (${shown(portion.grossM3)})`;
}

/** Adds up the parts by grade. A void comes out of its own grade. */
export function portionsOf(parts: readonly Part[], options: PourOptions): Portion[] | JobProblem {
  const byGrade = new Map<string, Portion>();
  const voids: [Part, Portion][] = [];
  for (const part of parts) {
    const { grade = options.grade } = part;
    if (!byGrade.has(grade.key)) byGrade.set(grade.key, { ...grade, grossM3: 0, voidM3: 0, wetM3: 0 });
    const portion = byGrade.get(grade.key)!;
    if (part.isVoid) voids.push([part, portion]);
    else portion.grossM3 += part.amounts.m3;
  }
  for (const [{ amounts, memberId }, portion] of voids) {
    portion.voidM3 += amounts.m3;
    if (settle(portion.voidM3) > settle(portion.grossM3))
      return { problem: describeShortfall(portion, byGrade.size > 1, options), memberId, isError: true };
  }
  const portions = [...byGrade.values()]
    .filter(({ grossM3, voidM3 }) => settle(grossM3) > settle(voidM3))
    .map((portion) => ({ ...portion, wetM3: portion.grossM3 - portion.voidM3 }));
  if (portions.length > 0) return portions;
  return parts.length > 0
    ? { problem: 'The voids leave no concrete', memberId: voids.at(-1)?.[0].memberId, isError: true }
    : { problem: 'Add a member', isError: false };
}
