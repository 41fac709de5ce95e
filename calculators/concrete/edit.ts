import { switchSystem } from '@/calculators/fields/entries';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/functions/newId';
import type { Basis } from '@/types/basis';
import type { Entries, UnitSystem } from '@/types/measure';
import type { Member, PourState } from '@/types/pour';
import { fail, ok, type Result } from '@/types/result';
import { isVoid } from './memberFields';
import { editingIndex } from './runPour';
import { MEMBER_SHAPES } from './shapes';

/** A void keeps in step with its member in these, until it is given its own. */
const FOLLOWED_BY_VOID = ['mix', 'grade', 'support'];

function following(opening: Member, before: Entries, after: Entries): Member {
  const keys = FOLLOWED_BY_VOID.filter(
    (key) => after[key] !== before[key] && (opening.entries[key]?.text ?? '') === (before[key]?.text ?? ''),
  );
  if (keys.length === 0) return opening;
  return { ...opening, entries: { ...opening.entries, ...Object.fromEntries(keys.map((key) => [key, after[key]])) } };
}

/** Changes the member being edited, and the voids right after it. The others stay the same objects, so they are not read again. */
export function changeMember(state: PourState, change: (member: Member) => Member): PourState {
  const index = editingIndex(state);
  const members = [...state.members];
  const before = members[index];
  members[index] = change(before);
  for (let at = index + 1; !isVoid(before) && isVoid(members[at]); at++)
    members[at] = following(members[at], before.entries, members[index].entries);
  return { ...state, members };
}

/** Puts a member into the list and starts editing it. */
export function insertMember(state: PourState, member: Member, index: number): Result<PourState> {
  if (state.members.length >= LIMITS.pourMembers)
    return fail(`A pour holds at most ${LIMITS.pourMembers} members. Save this one and start another.`);
  const members = [...state.members.slice(0, index), member, ...state.members.slice(index)];
  return ok({ ...state, members, editing: member.id });
}

/** A new member at the end, of the shape that was last worked on. */
export function addMember(state: PourState): Result<PourState> {
  const { shape } = state.members[editingIndex(state)];
  return insertMember(state, { id: newId(), shape, entries: {} }, state.members.length);
}

/** A void right after the member being edited, in that member's mix and thickness. */
export function addVoid(state: PourState): Result<PourState> {
  const index = editingIndex(state);
  const { shape, entries: own } = state.members[index];
  const entries: Entries = { role: { text: 'void' } };
  for (const key of ['thickness', ...FOLLOWED_BY_VOID]) if (own[key]) entries[key] = own[key];
  return insertMember(state, { id: newId(), shape, entries }, index + 1);
}

/** The copy stands after the member's voids, which would otherwise become the copy's. */
export function duplicateMember(state: PourState): Result<PourState> {
  const index = editingIndex(state);
  const { shape, entries } = state.members[index];
  const name = entries.name?.text.trim();
  const copy = name ? { ...entries, name: { text: `${name} copy`.slice(0, LIMITS.name) } } : entries;
  let place = index + 1;
  while (isVoid(state.members[place])) place++;
  return insertMember(state, { id: newId(), shape, entries: copy }, place);
}

/** A pour always keeps one member. */
export function removeMember(state: PourState, id: string): PourState {
  const index = state.members.findIndex((member) => member.id === id);
  if (index < 0 || state.members.length === 1) return state;
  const members = state.members.filter((member) => member.id !== id);
  const wasEditing = index === editingIndex(state);
  return { ...state, members, editing: wasEditing ? members[Math.max(0, index - 1)].id : state.editing };
}

/** Keeps every member's physical sizes. `basis` has the system that is being left. */
export const switchPour = (state: PourState, basis: Basis, system: UnitSystem): PourState => ({
  ...state,
  system,
  members: state.members.map((member) => ({
    ...member,
    entries: switchSystem(MEMBER_SHAPES[member.shape].fields, member.entries, basis, system),
  })),
});
