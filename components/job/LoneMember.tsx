import { useState, type ReactElement } from 'react';
import { hasSteel } from '@/calculators/schedule/readSteel';
import { Button } from '@/components/common/Button';
import { Columns, ScrollBody, useIsWide } from '@/components/common/Screen';
import { PourResults } from '@/components/concrete/PourResults';
import { MemberActions } from './MemberActions';
import { MemberDiagram } from './MemberDiagram';
import { MemberEditor } from './MemberEditor';
import { MixBelow } from './MixBelow';
import { useJobPart, useOpenJob } from './useJob';

/** A job's only member, typed in place. Until it has steel, the mix and the results follow it. */
export function LoneMember({ memberId }: { memberId: string }): ReactElement {
  const { update, open } = useOpenJob();
  const whole = useJobPart(({ members }) => !members.some(hasSteel));
  const [active, setActive] = useState<string>();
  const [scrolled, setScrolled] = useState(false);
  const wide = useIsWide();
  const diagram = <MemberDiagram memberId={memberId} active={active} />;
  return (
    <ScrollBody onScroll={scrolled ? undefined : () => setScrolled(true)} scrollEventThrottle={16}>
      <Columns
        inputs={
          <>
            <MemberEditor memberId={memberId} diagram={!wide && diagram} onActive={setActive} />
            <MemberActions memberId={memberId} update={update} open={open}>
              <Button grow icon="add" label="Add member" onPress={() => open({ kind: 'newMember' })} />
            </MemberActions>
            {whole && <MixBelow scrolled={scrolled} />}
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
