import { useState, type ReactElement } from 'react';
import { runPour } from '@/calculators/concrete/runPour';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { hasSteel } from '@/calculators/schedule/readSteel';
import { Button } from '@/components/common/Button';
import { Columns, ScrollBody, useIsWide } from '@/components/common/Screen';
import { PourOptionsCard } from '@/components/concrete/PourOptionsCard';
import { PourResults } from '@/components/concrete/PourResults';
import { MemberActions } from './MemberActions';
import { MemberDiagram } from './MemberDiagram';
import { MemberEditor } from './MemberEditor';
import type { JobProps } from './pages';

/** A job's only member, typed in place. Until it has steel, the mix and the results follow it. */
export function LoneMember(props: JobProps): ReactElement {
  const { job, basis, update, open } = props;
  const [sized] = sizeMembers(job, basis);
  const [active, setActive] = useState<string>();
  const wide = useIsWide();
  const whole = !hasSteel(sized.member);
  const diagram = <MemberDiagram sized={sized} mark={basis.decimalMark} active={active} />;
  return (
    <ScrollBody>
      <Columns
        inputs={
          <>
            <MemberEditor {...props} sized={sized} diagram={!wide && diagram} onActive={setActive} />
            <MemberActions memberId={sized.member.id} update={update} open={open}>
              <Button grow icon="add" label="Add member" onPress={() => open({ kind: 'newMember' })} />
            </MemberActions>
            {whole && <PourOptionsCard options={runPour(job, basis).options} update={update} />}
          </>
        }
        results={
          <>
            {wide && diagram}
            {whole && <PourResults {...props} />}
          </>
        }
      />
    </ScrollBody>
  );
}
