import { readOptions } from '@/calculators/concrete/options';
import { readMember } from '@/calculators/concrete/readMember';
import type { Field } from '@/calculators/fields/types';
import { reinforcementFields } from '@/calculators/members/reinforce';
import { mapSteelForms } from '@/calculators/schedule/forms';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { Entries } from '@/types/measure';
import type { Form } from './readForm';
import { sizeMembers } from './sizeMembers';

/** Is given a form under an id that no edit changes, and returns the entries to keep. */
type Visit = (id: string, fields: Field[], entries: Entries) => Entries;

const fieldsOf = (...forms: (Form | undefined)[]): Field[] => forms.flatMap((form) => form?.fields ?? []);

/** Visits each member, its voids and its reinforcement. A member that no visit changes stays the same object. */
export function mapMemberForms(job: JobState, basis: Basis, visit: Visit): JobState {
  const options = readOptions(job, basis);
  const members = sizeMembers(job, basis).map((sized): Member => {
    const { member } = sized;
    const cast = member.shape && !job.steelOnly ? readMember(sized, options) : undefined;
    const layers = cast?.layers.map(({ form }) => form) ?? [];
    const entries = visit(`member:${member.id}`, fieldsOf(sized.form, cast?.casting, ...layers), member.entries);
    const voids = member.voids.map((opening, at) => {
      const own = visit(
        `void:${member.id}:${opening.id}`,
        fieldsOf(sized.voids[at]?.form, cast?.voidCastings[at]),
        opening.entries,
      );
      return own === opening.entries ? opening : { ...opening, entries: own };
    });
    const reinforcement =
      member.reinforcement &&
      visit(`bars:${member.id}`, reinforcementFields(sized, options.basis), member.reinforcement);
    const same =
      entries === member.entries &&
      reinforcement === member.reinforcement &&
      voids.every((opening, at) => opening === member.voids[at]);
    return same ? member : { ...member, entries, voids, ...(reinforcement && { reinforcement }) };
  });
  return { ...job, members };
}

/** Visits every form of a job. */
export function mapJobForms(job: JobState, basis: Basis, visit: Visit): JobState {
  const { fields, supply } = readOptions(job, basis);
  const concrete = job.steelOnly ? job.concrete : visit('concrete', [...fields, ...supply.fineFields], job.concrete);
  return mapSteelForms({ ...mapMemberForms(job, basis, visit), concrete }, basis, visit);
}
