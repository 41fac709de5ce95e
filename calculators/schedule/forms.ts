import { EFFORT, SAW_CUT } from '@/calculators/cutting/stock';
import { entryOf } from '@/calculators/fields/read';
import type { Field } from '@/calculators/fields/types';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { Entries } from '@/types/measure';
import { listOf, markFields } from './markFields';
import { hasSteel } from './readSteel';
import { changeSettings, scheduleRules } from './rules';
import { settingFields, stockField } from './settingFields';

/** Visits the steel settings and each own mark. A derived mark's entries are its member's to make, so they are no form. */
export function mapSteelForms(
  job: JobState,
  basis: Basis,
  visit: (id: string, fields: Field[], entries: Entries) => Entries,
): JobState {
  const rules = scheduleRules(job, basis);
  const mapMarks = (member: Member): Member => {
    const marks = member.marks.map((mark) => {
      const entries = visit(`mark:${mark.id}`, listOf(markFields(mark.entries, rules)), mark.entries);
      return entries === mark.entries ? mark : { ...mark, entries };
    });
    return marks.every((mark, at) => mark === member.marks[at]) ? member : { ...member, marks };
  };
  const fields = [...settingFields(job.steel, rules.basis.unitSystem), SAW_CUT, EFFORT];
  return { ...job, steel: visit('steel', fields, job.steel), members: job.members.map(mapMarks) };
}

/** Before a switch of units: once there are bars, the stock keeps its length. Legs keep their own units. */
export function keepStock(job: JobState, base: Basis): JobState {
  if (!job.members.some(hasSteel)) return job;
  const { basis } = scheduleRules(job, base);
  return changeSettings(job, (steel) => ({ ...steel, stock: entryOf(stockField(basis.unitSystem), steel, basis) }));
}
