import { settle } from '@/functions/measure/rounding';
import type { MemberRun } from './readMember';

/**
 * The places of the voids that take more than the member above them has left. Such a void is doubted and still
 * deducted, since it may pass through several members. Every member must be valid.
 */
export function oversizeVoids(members: readonly MemberRun[]): number[] {
  const places: number[] = [];
  let [grossM3, voidM3] = [Infinity, 0];
  members.forEach(({ isVoid, amounts }, index) => {
    if (isVoid) voidM3 += amounts!.m3;
    else [grossM3, voidM3] = [amounts!.m3, 0];
    if (isVoid && settle(voidM3) > settle(grossM3)) places.push(index);
  });
  return places;
}
