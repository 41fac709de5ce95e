import { switchSystem } from '@/calculators/fields/entries';
import { findDoubts, findProblem, readFields, refuse } from '@/calculators/fields/read';
import type { Field, Reading, WithProblem } from '@/calculators/fields/types';
import type { SizedMember } from '@/calculators/job/types';
import type { Method } from '@/functions/rebar/types';
import type { Basis } from '@/types/basis';
import type { Doubt } from '@/types/doubt';
import type { Entries, UnitSystem } from '@/types/measure';
import type { ShapeKey } from '@/types/pour';
import { noteOf, summaryOf } from './describe';
import { legEntry } from './legEntry';
import { SLAB } from './slab';

/** What a member's bars need to know of their schedule. */
export interface BarRules {
  basis: Basis;
  method: Method;
  step: number;
  lapMultiplier: number;
}

/** Like bars of one member, whole: the schedule numbers them, counts the members and laps them. */
export interface DerivedMark {
  /** Names the set of bars, and is the same after any edit. */
  key: string;
  entries: Entries;
  /** How its length and its number were found. */
  rule: string;
  flags: string[];
}

export interface Reinforcement extends WithProblem {
  fields: Field[];
  reading: Reading;
  doubts: Doubt<Entries>[];
  summary: string;
  marks?: DerivedMark[];
}

export const canReinforce = (shape?: ShapeKey): boolean => shape === 'slab';

export const reinforcementFields = ({ member }: SizedMember, basis: Basis): Field[] =>
  canReinforce(member.shape) ? SLAB.fields((key) => member.reinforcement?.[key]?.text, basis).slice(3) : [];

/** A member's reinforcement in other units, with the same bars. */
export const switchReinforcement = (sized: SizedMember, basis: Basis, to: UnitSystem): Entries | undefined =>
  sized.member.reinforcement &&
  switchSystem(reinforcementFields(sized, basis), sized.member.reinforcement, basis, to, true);

export function reinforce(sized: SizedMember, { basis }: BarRules): Reinforcement {
  const fields = reinforcementFields(sized, basis);
  const reading = readFields(fields, sized.member.reinforcement ?? {}, basis);
  const read = { fields, reading, doubts: findDoubts(fields, reading), summary: '', ...findProblem(fields, reading) };
  if (!sized.member.reinforcement || !sized.geometry || !reading.valid || !fields.length) return read;
  const sets = SLAB.bars({ ...reading, values: { ...reading.values, ...sized.geometry.sizes } }, basis);
  if (!sets.ok) return { ...read, ...refuse(reading, sets) };
  const marks = sets.value.map((set, at): DerivedMark => {
    const texts = { code: set.code, size: set.size.id, each: String(set.each), note: noteOf(set, basis) };
    const entries = Object.fromEntries([
      ...Object.entries(texts).map(([key, text]) => [key, { text }]),
      ...Object.entries(set.legs).map(([key, leg]) => [key, legEntry(leg, basis)]),
    ]);
    return { key: `bottom:${at}`, entries, rule: 'From cover to cover.', flags: [] };
  });
  return { ...read, marks, summary: summaryOf(sets.value, reading.values.cover, basis) };
}
