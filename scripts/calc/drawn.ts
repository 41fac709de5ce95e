import { FRESH_BASIS } from '@/calculators/basis';
import { runPour } from '@/calculators/concrete/runPour';
import { editJob } from '@/calculators/job/editJob';
import { emptyMember, freshJob } from '@/calculators/job/freshJob';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { enterBars } from '@/calculators/members/edit';
import { reinforcementFields } from '@/calculators/members/reinforce';
import { isSetField } from '@/calculators/members/setField';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import type { JobState } from '@/types/job';
import type { ShapeKey } from '@/types/pour';
import { fail, ok } from '@/types/result';
import type { Handlers } from './job';
import { entriesOf, type Texts } from './schedule';

type MemberJob = { shape: ShapeKey; spans?: string[]; bays?: (number | string[])[] } & Record<string, unknown>;

/** The fields whose keys are not the job's own words. */
const RENAMED: Partial<Record<ShapeKey, Record<string, string>>> = {
  beam: { support: 'supportWidth' },
  slab: { top: 'topBars' },
  landing: { top: 'topBars' },
  thickenedSlab: { top: 'topBars' },
  stair: { main: 'waistBars', distribution: 'stairCross', top: 'stairTop' },
  wall: { dowels: 'wallDowels' },
};

function textsOf({ shape, spans = [], bays = [], faces, ...given }: MemberJob): Texts {
  const [baysAlong, baysAcross] = bays.map((one) => [one].flat().join(' + '));
  return {
    ...Object.fromEntries(spans.map((span, at) => [at ? `span${at + 1}` : 'length', span])),
    ...Object.fromEntries(Object.entries(given).map(([key, text]) => [RENAMED[shape]?.[key] ?? key, text as string])),
    baysAlong,
    baysAcross,
    faces: faces === undefined ? undefined : (['one', 'two'][Number(faces) - 1] ?? String(faces)),
  };
}

/** The member as its screens would hold it. A user whose sizes are in feet or inches has switched the job to them. */
function typeMember(input: MemberJob): JobState {
  const entries = entriesOf(textsOf(input));
  const inFeet = /ft|in\b|['"]/.test(String(input.width ?? input.diameter ?? input.length));
  const system = inFeet ? 'imperial' : 'metric';
  const member = { ...emptyMember('member', input.shape), entries, reinforcement: entries };
  const job: JobState = { ...freshJob(input.shape), system, members: [member] };
  const sets = reinforcementFields(sizeMembers(job, FRESH_BASIS)[0], { ...FRESH_BASIS, unitSystem: system }).filter(
    isSetField,
  );
  // "0" leaves out a set that is not named, which would otherwise stand at its example.
  const none = entriesOf(
    Object.fromEntries(sets.flatMap(({ key, example }) => (example && !entries[key] ? [[key, '0']] : []))),
  );
  return editJob(job, FRESH_BASIS, (now) => enterBars(now, member.id, none));
}

export const drawnJobs: Handlers = {
  member(input: MemberJob) {
    const job = typeMember(input);
    const pour = runPour(job, FRESH_BASIS);
    if (!pour.total) return fail(pour.problem!.problem);
    const { totals, problem, members } = readSchedule(job, FRESH_BASIS);
    if (!totals && members.some((one) => one.problem ?? one.marks.length)) return fail(problem!);
    return ok({ wetM3: pour.total.wetM3, pieces: totals?.count ?? 0, kg: totals?.netKg ?? 0 });
  },
};
