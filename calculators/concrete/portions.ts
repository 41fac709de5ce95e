import { settle } from '@/functions/measure/rounding';
import type { PourOptions } from './options';
import type { MemberRun } from './readMember';
import type { Grade, Portion } from './supplies/types';
import { writerFor } from './writer';

/** What stops a pour from having a total. */
export interface Fault {
  message: string;
  /** The place of the member at fault, where it is a member. */
  index?: number;
  /** It is a fault in what was typed, and not just an empty field. */
  isError: boolean;
}

const UNNAMED: Grade = { key: '', name: '' };

export const pourGrade = ({ supply, reading, basis }: PourOptions): Grade =>
  supply.gradeOf(reading, basis.decimalMark) ?? UNNAMED;

function voidFault(portion: Portion, several: boolean, options: PourOptions): string {
  const { shown } = writerFor(options.basis);
  const concrete = several && portion.name ? `${portion.name} concrete` : 'concrete';
  if (several && !portion.grossM3)
    return `There is no ${concrete} to take this void from. Give it the mix of its member`;
  return `Voids (${shown(portion.voidM3)}) are larger than the ${concrete} (${shown(portion.grossM3)})`;
}

/** Adds up valid members by grade. A void comes out of its own grade. */
export function portionsOf(members: readonly MemberRun[], options: PourOptions): Portion[] | Fault {
  const usual = pourGrade(options);
  const byGrade = new Map<string, Portion>();
  const voids: [index: number, portion: Portion][] = [];
  members.forEach(({ grade = usual, isVoid, amounts }, index) => {
    const portion = byGrade.get(grade.key) ?? { ...grade, grossM3: 0, voidM3: 0, wetM3: 0 };
    byGrade.set(grade.key, portion);
    if (isVoid) voids.push([index, portion]);
    else portion.grossM3 += amounts!.m3;
  });
  for (const [index, portion] of voids) {
    portion.voidM3 += members[index].amounts!.m3;
    if (settle(portion.voidM3) > settle(portion.grossM3))
      return { message: voidFault(portion, byGrade.size > 1, options), index, isError: true };
  }
  const portions = [...byGrade.values()]
    .filter(({ grossM3, voidM3 }) => settle(grossM3) > settle(voidM3))
    .map((portion) => ({ ...portion, wetM3: portion.grossM3 - portion.voidM3 }));
  return portions.length
    ? portions
    : { message: 'The voids leave no concrete', index: voids.at(-1)?.[0], isError: true };
}
