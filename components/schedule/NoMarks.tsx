import type { ReactElement } from 'react';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { canReinforce } from '@/calculators/members/reinforce';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { SteelTabs } from '@/components/calculator/SteelTabs';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollBody } from '@/components/common/Screen';
import type { JobProps } from '@/components/job/pages';

export function NoMarks({ job, basis, saved, open }: JobProps): ReactElement {
  const plain = sizeMembers(job, basis).find(({ member }) => canReinforce(member.shape));
  return (
    <ScrollBody>
      {job.steelOnly && job.members.length === 0 && !saved && <SteelTabs current={SCHEDULE.key} />}
      <EmptyState icon="list" title="No bar marks yet" text="Type them, read a file, or let a member make its own.">
        <Button kind="brand" icon="add" label="Add mark" onPress={() => open({ kind: 'mark' })} />
        <Button
          icon="cube-outline"
          label={plain ? `Add bars to ${plain.name}` : 'From a member'}
          onPress={() => open(plain ? { kind: 'bars', memberId: plain.member.id } : { kind: 'newMember' })}
        />
        <Button icon="document-outline" label="Import schedule" onPress={() => open({ kind: 'import' })} />
        <Button
          kind="plain"
          icon="options-outline"
          label="Steel settings"
          onPress={() => open({ kind: 'steelSettings' })}
        />
      </EmptyState>
    </ScrollBody>
  );
}
