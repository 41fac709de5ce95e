import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { readJob } from '@/calculators/job/readJob';
import { hasSteel } from '@/calculators/schedule/readSteel';
import { Button } from '@/components/common/Button';
import { Columns, ScrollBody, useIsWide } from '@/components/common/Screen';
import { PourOptionsCard } from '@/components/concrete/PourOptionsCard';
import { PourResults } from '@/components/concrete/PourResults';
import { MemberActions } from './MemberActions';
import { MemberDiagram } from './MemberDiagram';
import { MemberEditor } from './MemberEditor';
import { useJobAfterTyping, useJobPart, useOpenJob } from './useJob';

/** From this height, a screen may show some of the mix without a scroll. */
const TALL = 860;

/** It stands out of sight on a phone, and is nearly half of the form. So it waits for a scroll or for the first result. */
function Mix({ inSight }: { inSight: boolean }): ReactElement {
  const { basis } = useOpenJob();
  const job = useJobAfterTyping();
  const [drawn, setDrawn] = useState(false);
  const due = inSight || readJob(job, basis).problem?.memberId === undefined;
  if (due && !drawn) setDrawn(true);
  return due || drawn ? <PourOptionsCard /> : <View className="h-96" />;
}

/** A job's only member, typed in place. Until it has steel, the mix and the results follow it. */
export function LoneMember({ memberId }: { memberId: string }): ReactElement {
  const { update, open } = useOpenJob();
  const whole = useJobPart(({ members }) => !members.some(hasSteel));
  const [active, setActive] = useState<string>();
  const [scrolled, setScrolled] = useState(false);
  const wide = useIsWide();
  const tall = useWindowDimensions().height >= TALL;
  const diagram = <MemberDiagram memberId={memberId} active={active} />;
  return (
    <ScrollBody onScroll={() => setScrolled(true)} scrollEventThrottle={16}>
      <Columns
        inputs={
          <>
            <MemberEditor memberId={memberId} diagram={!wide && diagram} onActive={setActive} />
            <MemberActions memberId={memberId} update={update} open={open}>
              <Button grow icon="add" label="Add member" onPress={() => open({ kind: 'newMember' })} />
            </MemberActions>
            {whole && <Mix inSight={scrolled || tall} />}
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
