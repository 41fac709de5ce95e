import type { ReactElement } from 'react';
import { standsAlone } from '@/calculators/job/slabChoice';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { FrameFields } from '@/components/job/FrameFields';
import { MemberDiagram } from '@/components/job/MemberDiagram';
import { useJob, useMember } from '@/components/job/useJob';

const WORDS = {
  beam: {
    title: 'What does it rest on, and carry?',
    why: 'Its bars run on into the supports and up into the slab. The length is the clear span, and the depth includes the slab.',
    alone: 'It has no supports or slab',
  },
  column: {
    title: 'Is there a slab above it?',
    why: 'Its bars run on through the slab. The height is from floor to floor, and the slab is not counted twice.',
    alone: 'It has no slab above',
  },
};

/** Asked before the bars of a beam or a column that has no supports and no slab, as they would come out too short. */
export function FrameQuestion({ memberId, onAnswered }: { memberId: string; onAnswered: () => void }): ReactElement {
  const { job, basis, update, close } = useJob();
  const sized = useMember(memberId);
  const { title, why, alone } = WORDS[sized.member.shape === 'beam' ? 'beam' : 'column'];
  const unanswered = standsAlone(sized.member);
  return (
    <Screen
      header={<StackHeader title="Reinforcement" subtitle={sized.name} onBack={close} />}
      footer={
        <Button
          grow
          kind={unanswered ? 'quiet' : 'brand'}
          label={unanswered ? alone : 'Continue'}
          onPress={onAnswered}
        />
      }
    >
      <ScrollBody>
        <MemberDiagram memberId={memberId} />
        <Card title={title}>
          <Text>{why}</Text>
          <FrameFields job={job} basis={basis} update={update} memberId={memberId} />
          {sized.form.isError && (
            <Text role="alert" variant="caption" color="error">
              {sized.form.problem}
            </Text>
          )}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
