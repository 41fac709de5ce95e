import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { findDoubts } from '@/calculators/fields/read';
import { measureSolid } from '@/functions/concrete/solids';
import { sumOf } from '@/functions/measure/arithmetic';
import { settle } from '@/functions/measure/rounding';
import { liftDoubt, type Doubt } from '@/types/doubt';
import type { JobState } from '@/types/job';
import type { Entries } from '@/types/measure';
import { changeMember } from './editMembers';
import type { MemberReading } from './sizeMembers';

/** The user's name for a void, or else "Void in Slab 1". */
export const nameVoid = ({ name, voids }: MemberReading, at: number): string =>
  voids[at].form.reading.texts.name || `Void${voids.length > 1 ? ` ${at + 1}` : ''} in ${name}`;

export const liftMemberDoubt = (doubt: Doubt<Entries>, { member, name }: MemberReading): Doubt<JobState> =>
  liftDoubt(
    doubt,
    (job, apply) => changeMember(job, member.id, (own) => ({ ...own, entries: apply(own.entries) })),
    name,
  );

const LARGER = ['longer', 'wider', 'thicker'];
const LARGER_UPRIGHT = ['longer', 'taller', 'thicker'];

/** Why a member's voids do not fit in it. They are deducted all the same, since one may run on into the next member. */
export function describeMisfits(sized: MemberReading): string[] {
  const { geometry, count, voids } = sized;
  if (!geometry || voids.length === 0) return [];
  const shape = MEMBER_SHAPES[geometry.shape];
  const room = shape.extent(geometry.sizes);
  const misfits = voids.flatMap(({ opening, solid }, at) => {
    const extent = solid ? MEMBER_SHAPES[opening.shape].extent(solid.sizes) : [];
    const way = extent.findIndex((size, axis) => settle(size) > settle(room[axis]));
    return way < 0
      ? []
      : `${nameVoid(sized, at)} is ${(shape.upright ? LARGER_UPRIGHT : LARGER)[way]} than its member.`;
  });
  if (misfits.length > 0) return misfits;
  const voidM3 = sumOf(voids, ({ opening, solid }) =>
    solid ? measureSolid(MEMBER_SHAPES[opening.shape], solid.sizes, solid.count).m3 : 0,
  );
  const overfull = settle(voidM3) > settle(measureSolid(shape, geometry.sizes, count!).m3);
  return overfull ? [`The voids in ${sized.name} are together larger than it is.`] : [];
}

/** What is unlikely in a member's sizes and voids, which both its concrete and its steel come from. */
export const findSizeDoubts = (sized: MemberReading): Doubt<JobState>[] => [
  ...findDoubts(sized.form.fields, sized.form.reading).map((doubt) => liftMemberDoubt(doubt, sized)),
  ...describeMisfits(sized).map((text) => ({ caution: 'Check void size', text })),
];
