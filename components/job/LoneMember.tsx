import { useState, type ReactElement } from 'react';
import { hasSteel } from '@/calculators/schedule/readSteel';
import { Button } from '@/components/common/Button';
import { Columns, ScrollBody, useIsWide } from '@/components/common/Screen';
import { PourOptionsCard } from '@/components/concrete/PourOptionsCard';
import { PourResults } from '@/components/concrete/PourResults';
import { MemberActions } from './MemberActions';
import { MemberDiagram } from './MemberDiagram';
import { MemberEditor } from './MemberEditor';
import { useJobPart, useOpenJob } from './useJob';

/** A job's only member, typed in place. Until it has steel, the mix and the results follow it. */
export function LoneMember({ memberId }: { memberId: string }): ReactElement {
  const { update, open } = useOpenJob();
  const whole = useJobPart(({ members }) => !members.some(hasSteel));
  const [active, setActive] = useState<string>();
  const wide = useIsWide();
  const diagram = <MemberDiagram memberId={memberId} active={active} />;
  return (
    <ScrollBody>
      <Columns
        inputs={
          <>
            <MemberEditor memberId={memberId} diagram={!wide && diagram} onActive={setActive} />
            <MemberActions memberId={memberId} update={update} open={open}>
              <Button grow icon="add" label="Add member" onPress={() => open({ kind: 'newMember' })} />
            </MemberActions>
            {whole && <PourOptionsCard />}
          </>
        }
        results={
          <>
            {wide && diagram}
            {whole && <PourResults />}
          </>
        }
      />
    </ScrollBody>
  );
}
