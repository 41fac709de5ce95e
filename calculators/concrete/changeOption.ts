import { DEFAULT_MIX } from '@/data/mixes';
import { gradeOf, parseMix, ratioText } from '@/functions/concrete/mix';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { DecimalMark, Entries, Entry } from '@/types/measure';

// A pour, a member and a void each name their concrete in `mix` for a site mix and in `grade` for ready-mix.
// `mixFor` holds a grade that has no nominal ratio, so that its mix is asked for and the grade can come back.

function mixToGrade({ mix, mixFor, grade: _stale, ...entries }: Entries, mark: DecimalMark): Entries {
  const typed = mix?.text.trim();
  const parsed = parseMix(typed ?? '', mark);
  const name = parsed.ok
    ? (gradeOf(parsed.value) ?? mixFor?.text ?? ratioText(parsed.value, mark))
    : (typed ?? mixFor?.text);
  return name ? { ...entries, grade: { text: name } } : entries;
}

function gradeToMix({ grade, mixFor: _asked, mix: _stale, ...entries }: Entries, mark: DecimalMark): Entries {
  const text = grade?.text.trim();
  if (!text) return entries;
  const parsed = parseMix(text, mark);
  return parsed.ok ? { ...entries, mix: { text: ratioText(parsed.value, mark) } } : { ...entries, mixFor: { text } };
}

function changeSupply(job: JobState, supply: Entry, { unitSystem, decimalMark }: Basis): JobState {
  const from = job.concrete.supply?.text ?? 'site';
  const concrete: Entries = { ...job.concrete, supply };
  if (supply.text === from || supply.text === 'premix') return { ...job, concrete };
  const toGrade = supply.text === 'readyMix';
  // Where concrete is sold by the yard, nobody orders the untouched default as "M15", so the order asks for a grade.
  if (toGrade && from === 'site' && unitSystem === 'metric' && !concrete.mixFor) concrete.mix ??= { text: DEFAULT_MIX };

  function carry<T extends { entries: Entries }>(owner: T): T {
    const { mix, mixFor, grade } = owner.entries;
    // Premix shows neither, and leaves what the supply before it had.
    const named = from !== 'premix' ? (mix ?? mixFor ?? grade) : toGrade ? (mix ?? mixFor) : grade;
    return named ? { ...owner, entries: (toGrade ? mixToGrade : gradeToMix)(owner.entries, decimalMark) } : owner;
  }
  return {
    ...job,
    concrete: carry({ entries: concrete }).entries,
    members: job.members.map((member) =>
      carry(member.voids.length ? { ...member, voids: member.voids.map(carry) } : member),
    ),
  };
}

/** Sets something that holds for all of a job's concrete. A change of supply takes each mix or grade along. */
export const changeOption = (job: JobState, basis: Basis, key: string, entry: Entry): JobState =>
  key === 'supply' ? changeSupply(job, entry, basis) : { ...job, concrete: { ...job.concrete, [key]: entry } };
