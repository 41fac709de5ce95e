import type { ReactElement } from 'react';
import { setMemberEntry } from '@/calculators/job/editMembers';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { FRAME_KEYS, withSlabChoice } from '@/calculators/job/slabChoice';
import { FieldList } from '@/components/fields/FieldList';
import type { JobProps } from './pages';

interface Props extends Pick<JobProps, 'job' | 'basis' | 'update'> {
  memberId: string;
}

/** What a beam or a column meets: its supports and the slab above. Its bars run on into them. */
export function FrameFields({ job, basis, update, memberId }: Props): ReactElement {
  const sized = sizeMembers(job, basis).find(({ member }) => member.id === memberId)!;
  const { fields, reading } = withSlabChoice(sized, job, basis);
  return (
    <FieldList
      bare
      fields={fields.filter(({ key }) => FRAME_KEYS.includes(key))}
      reading={reading}
      onChange={(key, entry) => update((now) => setMemberEntry(now, memberId, key, entry))}
    />
  );
}
