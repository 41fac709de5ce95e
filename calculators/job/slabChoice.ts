import { SLAB_ABOVE, SUPPORT_WIDTH } from '@/calculators/concrete/frameFields';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { choice } from '@/calculators/fields/build';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { Form } from './readForm';
import { isSlab, sizeMembers, type MemberReading } from './sizeMembers';

/** The fields that say what a beam or a column meets. */
export const FRAME_KEYS: readonly string[] = [SUPPORT_WIDTH.key, SLAB_ABOVE.key, 'slabFrom'];

/** A beam or a column with nothing typed of its supports or its slab. */
export const standsAlone = ({ shape, entries }: Member): boolean =>
  Boolean(shape && MEMBER_SHAPES[shape].underSlab) && !FRAME_KEYS.some((key) => entries[key]?.text.trim());

/** A member's form as it is shown: after the slab above, the job's own slabs are offered to follow. */
export function withSlabChoice({ member, form }: MemberReading, job: JobState, basis: Basis): Form {
  const at = form.fields.findIndex(({ key }) => key === SLAB_ABOVE.key);
  if (at < 0) return form;
  const slabs = sizeMembers(job, basis).filter((one) => isSlab(one.member));
  const { slab, slabFrom } = member.entries;
  if (slabs.length === 0 && !slabFrom) return form;
  const options = [...slabs.map((one) => ({ value: one.member.id, label: one.name })), { value: '', label: 'No slab' }];
  // A typed thickness is none of the options.
  const entry = slabFrom ?? { text: slab?.text.trim() ? 'typed' : '' };
  return {
    ...form,
    fields: [
      ...form.fields.slice(0, at + 1),
      choice('slabFrom', 'Stands under', options),
      ...form.fields.slice(at + 1),
    ],
    reading: { ...form.reading, fields: { ...form.reading.fields, slabFrom: { entry } } },
  };
}
