import type { PourOptions } from '@/calculators/concrete/options';
import { describeSizes, netVolume } from '@/calculators/concrete/parts';
import { readMember } from '@/calculators/concrete/readMember';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { writerFor } from '@/calculators/concrete/writer';
import { reinforce } from '@/calculators/members/reinforce';
import { hasSteel, readSteel } from '@/calculators/schedule/readSteel';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { showWeight } from '@/calculators/schedule/show';
import { sumOf } from '@/functions/measure/arithmetic';
import { counted, formatNumber } from '@/functions/measure/format';
import { findSizeDoubts } from './memberDoubts';
import type { MemberReading } from './sizeMembers';

interface SteelLine {
  summary: string;
  weight?: string;
  problem?: string;
  caution?: string;
}

export function describeSteel(sized: MemberReading, rules: ScheduleRules): SteelLine {
  const { marks, kg, doubts, problem: inBars } = readSteel(sized, rules);
  const wrong = marks.find((mark) => mark.problem);
  const problem = inBars ?? (wrong && `Mark ${wrong.name}: ${wrong.problem}`);
  const own = sized.member.marks.length;
  const bars = marks.length > own && reinforce(sized, rules).summary;
  const typed = own > 0 && counted(own, bars ? 'more mark' : 'mark', rules.basis.decimalMark);
  return {
    summary: [bars, typed].filter(Boolean).join(' · ') || 'No marks',
    weight: problem ? undefined : showWeight(kg, rules.basis),
    problem,
    caution: doubts[0]?.caution,
  };
}

interface MemberLine extends Pick<SteelLine, 'problem' | 'caution'> {
  /** With its count, where there are several. */
  title: string;
  sizes: string;
  /** Its net concrete and its steel, as far as it has them. */
  amounts: string[];
}

const REPEATED_UNIT = / (mm|cm|m)(?= [×+] [^×+]* \1\b)/g;

/** "4 m × 3 m × 150 mm" as a drawing writes it: "4 × 3 m × 150 mm". */
const shareUnits = (sizes: string): string => sizes.replace(REPEATED_UNIT, '');

/** A member as a list shows it. Without `options`, its concrete is not counted. */
export function describeMember(
  sized: MemberReading,
  options: PourOptions | undefined,
  rules: ScheduleRules,
): MemberLine {
  const { member, name, form, count = 1, voids } = sized;
  const mark = rules.basis.decimalMark;
  const cast = options && member.shape ? readMember(sized, options) : undefined;
  const steel = hasSteel(member) ? describeSteel(sized, rules) : undefined;
  const parts = cast?.parts ?? [];
  const sizes = [
    member.shape
      ? shareUnits(describeSizes(MEMBER_SHAPES[member.shape], form.reading, mark))
      : (steel?.summary ?? 'No marks yet'),
    voids.length > 0 &&
      counted(
        sumOf(voids, ({ form }) => form.reading.values.count ?? 1),
        'void',
        mark,
      ),
  ];
  const grade = parts[0]?.grade?.name;
  return {
    title: [count > 1 && `${formatNumber(count, mark)} ×`, name || 'No member', grade && `· ${grade}`]
      .filter(Boolean)
      .join(' '),
    sizes: sizes.filter(Boolean).join(', '),
    amounts: [parts.length > 0 && writerFor(rules.basis).shown(netVolume(parts)), steel?.weight].flatMap(
      (text) => text || [],
    ),
    problem: (cast ?? form).problem ?? steel?.problem,
    caution: (cast?.doubts ?? findSizeDoubts(sized))[0]?.caution ?? steel?.caution,
  };
}
