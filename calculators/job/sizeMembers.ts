import { inSystem } from '@/calculators/basis';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { ShapeKey } from '@/types/pour';
import { nameMembers } from './memberNames';
import { readSizes, type FollowedSlab, type MemberSizes } from './readSizes';
import type { SizedMember } from './types';

/** A sized member, with the forms that its sizes were read from. */
export type MemberReading = SizedMember & MemberSizes;

const SLAB_SHAPES: readonly (ShapeKey | undefined)[] = ['slab', 'circularSlab', 'landing', 'thickenedSlab'];

/** Whether a beam or a column can stand under it. */
export const isSlab = ({ shape }: Member): boolean => SLAB_SHAPES.includes(shape);

const known = new WeakMap<Member, { context: string; slab?: FollowedSlab; sized: MemberReading }>();
const knownLists = new WeakMap<readonly Member[], { context: string; sized: MemberReading[] }>();

/** Reads every member's sizes. One that is unchanged, under an unchanged slab, gives the same object again. */
export function sizeMembers({ members, system }: Pick<JobState, 'members' | 'system'>, own: Basis): MemberReading[] {
  const basis = inSystem(own, system);
  const context = basis.unitSystem + basis.decimalMark;
  const list = knownLists.get(members);
  if (list?.context === context) return list.sized;

  const slabs = new Map<string, FollowedSlab>();
  for (const member of members) if (isSlab(member)) slabs.set(member.id, member.entries.thickness ?? 'empty');
  const names = nameMembers(members);
  const all = members.map((member, at) => {
    const link = member.shape && MEMBER_SHAPES[member.shape].underSlab && member.entries.slabFrom;
    const slab = link && (slabs.get(link.text) ?? 'gone');
    const last = known.get(member);
    const unchanged = last?.context === context && last.slab === slab;
    if (unchanged && last.sized.name === names[at]) return last.sized;
    const sized = { ...(unchanged ? last.sized : readSizes(member, slab, basis)), member, name: names[at] };
    known.set(member, { context, slab, sized });
    return sized;
  });
  knownLists.set(members, { context, sized: all });
  return all;
}
