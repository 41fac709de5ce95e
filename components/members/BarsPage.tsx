import { useState, type ReactElement } from 'react';
import { editJob } from '@/calculators/job/editJob';
import { findMember } from '@/calculators/job/editMembers';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { standsAlone } from '@/calculators/job/slabChoice';
import { enterBars, removeBars, restoreBars } from '@/calculators/members/edit';
import { reinforce } from '@/calculators/members/reinforce';
import { readSteel } from '@/calculators/schedule/readSteel';
import { scheduleRules } from '@/calculators/schedule/rules';
import { Button, IconButton } from '@/components/common/Button';
import { Columns, Screen, ScrollBody, useIsWide } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { toast } from '@/components/common/toast';
import type { JobProps } from '@/components/job/pages';
import type { Entries } from '@/types/measure';
import { BarsBanner } from './BarsBanner';
import { BarsFields } from './BarsFields';
import { BarsPicture } from './BarsPicture';
import { FrameQuestion } from './FrameQuestion';
import { MadeMarks } from './MadeMarks';
import { useActiveField } from './useActiveField';

type Props = JobProps & { memberId: string };

function BarsEditor({ job, basis, update, open, close, memberId }: Props): ReactElement {
  const [active, setActive] = useActiveField();
  const wide = useIsWide();
  const member = findMember(job, memberId)!;
  // A member has no bars until one is typed or the examples are taken, so a look at this page changes nothing.
  const shown = member.reinforcement ? job : editJob(job, basis, (now) => enterBars(now, memberId, {}));
  const sized = sizeMembers(shown, basis).find((one) => one.member.id === memberId)!;
  const rules = scheduleRules(shown, basis);
  const bars = reinforce(sized, rules);
  const steel = readSteel(sized, rules);
  const { examples, draw } = bars;

  const enter = (entries: Entries): void => update((now) => enterBars(now, memberId, entries));
  const finish = (): void => {
    if (examples) enter(examples);
    close();
  };
  const remove = (): void => {
    update((now) => removeBars(now, memberId));
    close();
    toast.done('Reinforcement removed', { label: 'Undo', onPress: () => update((now) => restoreBars(now, member)) });
  };
  const openMark = (markId: string): void => open({ kind: 'mark', memberId, markId });

  return (
    <Screen
      header={
        <StackHeader title="Reinforcement" subtitle={sized.name} onBack={close}>
          {member.reinforcement && <IconButton icon="trash-outline" label="Remove reinforcement" onPress={remove} />}
        </StackHeader>
      }
      pinned={
        <BarsBanner bars={bars} steel={steel} count={sized.count} basis={basis}>
          {!wide && draw && <BarsPicture draw={draw} view="section" active={active} height={78} />}
        </BarsBanner>
      }
      footer={<Button grow kind="brand" label={examples ? 'Use the examples' : 'Done'} onPress={finish} />}
    >
      <ScrollBody>
        <Columns
          inputs={
            <>
              {!wide && draw && (
                <BarsPicture draw={draw} view="face" active={active} height={member.shape === 'beam' ? 104 : 124} />
              )}
              <BarsFields
                bars={bars}
                entries={member.reinforcement}
                basis={basis}
                active={active}
                onEnter={enter}
                onActive={setActive}
              />
            </>
          }
          results={
            <>
              {wide && draw && <BarsPicture draw={draw} view="section" active={active} height={180} />}
              {wide && draw && <BarsPicture draw={draw} view="face" active={active} height={200} />}
              <MadeMarks steel={steel} display={basis} onOpen={member.reinforcement ? openMark : undefined} />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}

/** A member's bars, as its drawing gives them. What is typed counts at once. */
export function BarsPage(props: Props): ReactElement {
  const member = findMember(props.job, props.memberId)!;
  const [asking, setAsking] = useState(!member.reinforcement && standsAlone(member));
  return asking ? <FrameQuestion {...props} onAnswered={() => setAsking(false)} /> : <BarsEditor {...props} />;
}
