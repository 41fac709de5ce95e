import { emptyMember } from '@/calculators/job/freshJob';
import { gradeOf, parseMix, ratioText } from '@/functions/concrete/mix';
import { SOLIDS } from '@/functions/concrete/solids';
import type { JobState, Member, Void } from '@/types/job';
import type { DecimalMark, Entries } from '@/types/measure';
import type { ShapeKey } from '@/types/pour';
import type { OldPour } from './schemas';

type Part = OldPour['members'][number];

const OLD_DEFAULT_MIX = '1:2:4';

/** The same solid with no soffit, and what it calls its thickness. */
const WITHOUT_SOFFIT: Partial<Record<ShapeKey, [ShapeKey, string]>> = {
  slab: ['footing', 'depth'],
  circularSlab: ['roundColumn', 'height'],
};

const isVoid = ({ entries }: Part): boolean => entries.role?.text === 'void';

const has = (entries: Entries, key: string): boolean => Boolean(entries[key]?.text.trim());

const isPropped = ({ shape, entries }: Pick<Member, 'shape' | 'entries'>): boolean =>
  Boolean(shape && SOLIDS[shape].soffit && (!SOLIDS[shape].footprint || entries.support?.text === 'suspended'));

/** An untouched grade of ready-mix was the site mix that had been chosen. */
function withGrade(entries: Entries, mark: DecimalMark): Entries {
  const mix = parseMix(entries.mix?.text ?? '', mark);
  if (entries.grade || !mix.ok) return entries;
  return { ...entries, grade: { text: gradeOf(mix.value) ?? ratioText(mix.value, mark) } };
}

/** A void was counted in all, was of the pour's mix unless it had its own, and was formed in its own way. */
function voidIn(member: Member, part: Part, concrete: Entries): Void {
  const { role: _role, support: _support, ...entries } = part.entries;
  entries.counted = { text: 'all' };
  for (const [key, usual] of Object.entries({
    mix: concrete.mix ?? { text: OLD_DEFAULT_MIX },
    grade: concrete.grade,
  })) {
    if (usual && has(member.entries, key) && !has(entries, key)) entries[key] = usual;
  }
  const other =
    concrete.formwork?.text === 'yes' && isPropped(member) && !isPropped(part) && WITHOUT_SOFFIT[part.shape];
  if (!other || !entries.thickness) return { id: part.id, shape: part.shape, entries };
  return { id: part.id, shape: other[0], entries: { ...entries, [other[1]]: entries.thickness } };
}

/** In a pour that names no grade, a void has no way to say that it has none while its member has one. */
const keepsGrade = (member: Member, part: Part, concrete: Entries): boolean =>
  concrete.supply?.text !== 'readyMix' ||
  has(concrete, 'grade') ||
  has(part.entries, 'grade') ||
  !has(member.entries, 'grade');

/** A void now takes from the soffit only where its member has one. */
const keepsSoffit = (member: Member, part: Part, concrete: Entries): boolean =>
  concrete.formwork?.text !== 'yes' || !isPropped(part) || isPropped(member);

/** A void goes to the member above it or, where that would move a figure, to the nearest one where it would not. */
export function jobOfPour(pour: OldPour, mark: DecimalMark): JobState {
  const isReadyMix = pour.entries.supply?.text === 'readyMix';
  const graded = (entries: Entries): Entries => (isReadyMix ? withGrade(entries, mark) : entries);
  const concrete = graded(pour.entries);
  const members: Member[] = [];
  const voids: [Part, membersAbove: number][] = [];
  for (const old of pour.members) {
    const part = { ...old, entries: graded(old.entries) };
    const { role: _role, ...entries } = part.entries;
    if (isVoid(part)) voids.push([part, members.length]);
    else members.push({ ...emptyMember(part.id, part.shape), entries });
  }
  if (members.length === 0) members.push(emptyMember('member', voids[0][0].shape));

  for (const [part, above] of voids) {
    const nearest = [...members.slice(0, above).reverse(), ...members.slice(above)];
    const able = nearest.filter((member) => keepsGrade(member, part, concrete));
    const member = able.find((one) => keepsSoffit(one, part, concrete)) ?? able[0] ?? nearest[0];
    member.voids.push(voidIn(member, part, concrete));
  }
  return { kind: 'job', steelOnly: false, system: pour.system, members, concrete, steel: {}, lastMark: 0 };
}
