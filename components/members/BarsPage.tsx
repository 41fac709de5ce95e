import type { ReactElement } from 'react';
import { changeMember } from '@/calculators/job/editMembers';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { reinforce } from '@/calculators/members/reinforce';
import { scheduleRules } from '@/calculators/schedule/rules';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { FieldList } from '@/components/fields/FieldList';
import type { JobProps } from '@/components/job/pages';

export function BarsPage({ job, basis, update, close, memberId }: JobProps & { memberId: string }): ReactElement | null {
  const sized = sizeMembers(job, basis).find(({ member }) => member.id === memberId);
  if (!sized) return null;
  const { fields, reading } = reinforce(sized, scheduleRules(job, basis));
  return (
    <Screen header={<StackHeader title="Reinforcement" subtitle={sized.name} onBack={close} />}>
      <ScrollBody>
        <FieldList
          fields={fields}
          reading={reading}
          onChange={(key, entry) =>
            update((now) =>
              changeMember(now, memberId, (one) => ({ ...one, reinforcement: { ...one.reinforcement, [key]: entry } })),
            )
          }
        />
      </ScrollBody>
    </Screen>
  );
}
