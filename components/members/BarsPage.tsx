import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { standsAlone } from '@/calculators/job/slabChoice';
import { enterBars, removeBars, restoreBars } from '@/calculators/members/edit';
import { Button, IconButton } from '@/components/common/Button';
import { Columns, Screen, ScrollBody, useIsWide } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { toast } from '@/components/common/toast';
import { sizeMember, useOpenJob } from '@/components/job/useJob';
import { BarsBanner } from './BarsBanner';
import { BarsFields } from './BarsFields';
import { BarsPicture } from './BarsPicture';
import { FrameQuestion } from './FrameQuestion';
import { MadeMarks } from './MadeMarks';
import { useActiveField } from './useActiveField';
import { readBars, useBarsPart } from './useBars';

interface Props {
  memberId: string;
}

function BarsEditor({ memberId }: Props): ReactElement {
  const { typed, basis, update, close } = useOpenJob();
  const { name, faceHeight, drawn, finishLabel, preview } = useBarsPart(memberId, (own) => ({
    name: own.sized.name,
    faceHeight: own.sized.member.shape === 'beam' ? 104 : 124,
    drawn: own.bars.draw !== undefined,
    finishLabel: own.bars.examples ? 'Use the examples' : 'Done',
    preview: own.preview,
  }));
  const [active, setActive] = useActiveField();
  const wide = useIsWide();

  function finish(): void {
    const { examples } = readBars(typed.get(), basis, memberId).bars;
    if (examples) update((now) => enterBars(now, memberId, examples));
    close();
  }
  function remove(): void {
    const { member } = sizeMember(typed.get(), basis, memberId);
    update((now) => removeBars(now, memberId));
    close();
    toast.done('Reinforcement removed', { label: 'Undo', onPress: () => update((now) => restoreBars(now, member)) });
  }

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
  const { typed, basis } = useOpenJob();
  const [asking, setAsking] = useState(() => {
    const { member } = sizeMember(typed.get(), basis, memberId);
    return !member.reinforcement && standsAlone(member);
  });
  if (asking) return <FrameQuestion memberId={memberId} onAnswered={() => setAsking(false)} />;
  return <BarsEditor memberId={memberId} />;
}
