import { useState, type ReactElement } from 'react';
import { switchJob } from '@/calculators/job/switchJob';
import { SystemSwitch } from '@/components/calculator/SystemSwitch';
import { Button } from '@/components/common/Button';
import { Columns, Screen, ScrollBody, useIsWide } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { JobBanner } from './JobBanner';
import { MemberActions, PlaceActions } from './MemberActions';
import { MemberDiagram } from './MemberDiagram';
import { MemberEditor } from './MemberEditor';
import { sizeMember, useJobPart, useOpenJob } from './useJob';

/** One member of several. What is typed counts at once, so Done and Back do the same. */
export function MemberPage({ memberId }: { memberId: string }): ReactElement {
  const { basis, update, open, close } = useOpenJob();
  const at = useJobPart(({ members }) => members.findIndex(({ id }) => id === memberId));
  const length = useJobPart(({ members }) => members.length);
  const name = useJobPart((job) => sizeMember(job, basis, memberId).name);
  const [active, setActive] = useState<string>();
  const wide = useIsWide();
  const diagram = <MemberDiagram memberId={memberId} active={active} />;
  return (
    <Screen
      header={
        <StackHeader title={name || 'Member'} subtitle={`Member ${at + 1} of ${length}`} onBack={close}>
          <SystemSwitch
            system={basis.unitSystem}
            onSystem={(system) => update((now) => switchJob(now, basis, system))}
          />
        </StackHeader>
      }
      pinned={<JobBanner compact onShow={memberId} />}
      footer={
        <>
          <Button grow icon="add" label="Add member" onPress={() => open({ kind: 'newMember' })} />
          <Button grow kind="brand" label="Done" onPress={close} />
        </>
      }
    >
      <ScrollBody>
        <Columns
          inputs={
            <>
              <MemberEditor memberId={memberId} diagram={!wide && diagram} onActive={setActive} prompts />
              <MemberActions memberId={memberId} update={update} open={open} />
              <PlaceActions memberId={memberId} first={at === 0} last={at === length - 1} update={update} />
            </>
          }
          results={wide && diagram}
        />
      </ScrollBody>
    </Screen>
  );
}
