import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { standsAlone } from '@/calculators/job/slabChoice';
import { enterBars, removeBars, restoreBars } from '@/calculators/members/edit';
import { Button, IconButton } from '@/components/common/Button';
import { Columns, Screen, ScrollBody, useIsWide } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { toast } from '@/components/common/toast';
import { useJob, useMember } from '@/components/job/useJob';
import { useStableCallback } from '@/hooks/useStableCallback';
import { BarsBanner } from './BarsBanner';
import { BarsFields } from './BarsFields';
import { BarsPicture } from './BarsPicture';
import { FrameQuestion } from './FrameQuestion';
import { MadeMarks } from './MadeMarks';
import { useActiveField } from './useActiveField';
import { useBars } from './useBars';

interface Props {
  memberId: string;
}

function BarsEditor({ memberId }: Props): ReactElement {
  const { update, close } = useJob();
  const { sized, bars, preview } = useBars(memberId);
  const [active, setActive] = useActiveField();
  const wide = useIsWide();
  const { name, member } = sized;
  const drawn = bars.draw !== undefined;
  const faceHeight = member.shape === 'beam' ? 104 : 124;
  const finishLabel = bars.examples ? 'Use the examples' : 'Done';

  const finish = useStableCallback(() => {
    const { examples } = bars;
    if (examples) update((now) => enterBars(now, memberId, examples));
    close();
  });
  const remove = useStableCallback(() => {
    update((now) => removeBars(now, memberId));
    close();
    toast.done('Reinforcement removed', { label: 'Undo', onPress: () => update((now) => restoreBars(now, member)) });
  });

  return (
    <Screen
      header={
        <StackHeader title="Reinforcement" subtitle={name} onBack={close}>
          {!preview && <IconButton icon="trash-outline" label="Remove reinforcement" onPress={remove} />}
        </StackHeader>
      }
      pinned={
        <View className="flex-row gap-2">
          <View className="flex-[3]">
            <BarsBanner memberId={memberId} />
          </View>
          {drawn && !wide && (
            <View className="flex-[2]">
              <BarsPicture memberId={memberId} view="section" active={active} height={78} />
            </View>
          )}
        </View>
      }
      footer={<Button grow kind="brand" label={finishLabel} onPress={finish} />}
    >
      <ScrollBody>
        <Columns
          inputs={
            <>
              {drawn && !wide && <BarsPicture memberId={memberId} view="face" active={active} height={faceHeight} />}
              <BarsFields memberId={memberId} active={active} onActive={setActive} />
            </>
          }
          results={
            <>
              {drawn && wide && <BarsPicture memberId={memberId} view="section" active={active} height={180} />}
              {drawn && wide && <BarsPicture memberId={memberId} view="face" active={active} height={200} />}
              <MadeMarks memberId={memberId} />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}

/** A member's bars, as its drawing gives them. What is typed counts at once. */
export function BarsPage({ memberId }: Props): ReactElement {
  const { member } = useMember(memberId);
  const [asking, setAsking] = useState(!member.reinforcement && standsAlone(member));
  if (asking) return <FrameQuestion memberId={memberId} onAnswered={() => setAsking(false)} />;
  return <BarsEditor memberId={memberId} />;
}
