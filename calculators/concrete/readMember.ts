import { sizeTexts } from '@/calculators/fields/labels';
import { findDoubts, readFields, refuse, findProblem } from '@/calculators/fields/read';
import type { Field, Reading, WithProblem } from '@/calculators/fields/types';
import { counted, formatNumber } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';
import type { Member } from '@/types/pour';
import { COUNT, isVoid, NAME, ROLE, SUPPORT, VOID_COUNT } from './memberFields';
import type { PourOptions } from './options';
import { MEMBER_SHAPES } from './shapes';
import type { ConcreteShape } from './shapes/types';
import type { Grade } from './supplies/types';

export interface MemberRun extends WithProblem {
  member: Member;
  shape: ConcreteShape;
  /** Its sizes, count and name, and what its formwork needs. */
  baseFields: Field[];
  /** What matters only among other members: its role, and a mix of its own. */
  detailFields: Field[];
  reading: Reading;
  isVoid: boolean;
  doubt?: string;
  /** Set where it has a mix or grade of its own. */
  grade?: Grade;
  /** For its whole count. All are positive, also for a void. Absent while there is a problem. */
  amounts?: { m3: number; sidesM2: number; soffitM2: number };
}

function read(member: Member, { basis, supply, withFormwork }: PourOptions): MemberRun {
  const shape = MEMBER_SHAPES[member.shape];
  const ownGrade = supply.ownGradeField?.(member.entries, basis.decimalMark);
  const count = isVoid(member) ? VOID_COUNT : COUNT;
  const baseFields = [...shape.fields, count, NAME, ...(withFormwork && shape.footprint ? [SUPPORT] : [])];
  const detailFields = [ROLE, ...(ownGrade ? [ownGrade] : [])];
  const fields = [...baseFields, ...detailFields];
  const reading = readFields(fields, member.entries, basis);
  const { values, texts } = reading;
  const misfit = reading.valid ? shape.check?.(values) : undefined;
  if (misfit) refuse(reading, misfit);
  const run: MemberRun = {
    member,
    shape,
    baseFields,
    detailFields,
    reading,
    isVoid: isVoid(member),
    grade: supply.gradeOf(reading, basis.decimalMark),
    doubt: findDoubts(fields, reading)[0]?.caution,
    ...findProblem(fields, reading),
  };
  if (!reading.valid) return run;
  const soffit = shape.footprint && texts.support !== 'suspended' ? undefined : shape.soffit;
  const amounts = {
    m3: values.count * shape.volume.of(values),
    sidesM2: values.count * shape.sides.of(values),
    soffitM2: values.count * (soffit?.of(values) ?? 0),
  };
  return { ...run, amounts };
}

const runs = new WeakMap<Member, { context: string; run: MemberRun }>();

/** Reads each member. One that is the same object as before, read in the same way, gives the same run again. */
export function readMembers(members: readonly Member[], options: PourOptions): MemberRun[] {
  const { basis, supply, withFormwork } = options;
  const context = [basis.unitSystem, basis.decimalMark, supply.label, withFormwork].join();
  return members.map((member) => {
    const known = runs.get(member);
    if (known?.context === context) return known.run;
    const run = read(member, options);
    runs.set(member, { context, run });
    return run;
  });
}

/** The user's name for a member, or one from its shape and its place in the list. */
export const nameOf = ({ reading, shape, isVoid }: MemberRun, index: number): string =>
  reading.texts.name || `${isVoid ? 'Void' : shape.title} ${index + 1}`;

/** "4 m × 3 m × 0.15 m", from the sizes that can be read. */
export function sizesOf({ shape, reading }: MemberRun, mark: DecimalMark): string {
  const sizes = sizeTexts(shape.fields, reading, mark);
  const { steps } = reading.values;
  return [sizes.join(' × '), steps && counted(steps, 'step', mark)].filter(Boolean).join(', ');
}

/** Its sizes, with its count and its own mix where it has them. */
export function describeMember(run: MemberRun, mark: DecimalMark): string {
  const { count } = run.reading.values;
  return [count > 1 && `${formatNumber(count, mark)} of`, sizesOf(run, mark), run.grade && `· ${run.grade.name}`]
    .filter(Boolean)
    .join(' ');
}
