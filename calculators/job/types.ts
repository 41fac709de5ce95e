import type { Member } from '@/types/job';
import type { ShapeKey } from '@/types/pour';

/** A member as it is drawn, in metres. Concrete takes the overlaps out of these sizes; steel uses them whole. */
export interface Geometry {
  shape: ShapeKey;
  /** By field key. `slab` is the thickness of the slab above a beam or column, or 0. */
  sizes: Record<string, number>;
  /** A beam's clear spans. Other shapes have none. */
  spans: number[];
  /** The widths of a beam's supports, one more than its spans. Each is 0 where none was typed. */
  supports: number[];
  /** `count` is the number in each member. */
  voids: { id: string; shape: ShapeKey; count: number; sizes: Record<string, number> }[];
}

/** What a member's steel needs to know of it. It stays the same object while the member and its slab are unchanged. */
export interface SizedMember {
  member: Member;
  /** The user's name for it, or one made from its shape. Empty where it has neither. */
  name: string;
  /** Absent while it cannot be read. */
  count?: number;
  /** Absent while a size cannot be read, and for a member with no shape. */
  geometry?: Geometry;
}

/** What stops a job from having a total. */
export interface JobProblem {
  problem: string;
  /** Something typed is wrong, and not just missing. */
  isError: boolean;
  /** Where it is a member's. */
  memberId?: string;
  /** It lies in the steel: in this mark, or else in the member's bars or the steel settings. */
  inSteel?: boolean;
  markId?: string;
}
