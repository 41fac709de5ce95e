import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { sketchMember } from '@/calculators/concrete/sketch';
import { addMember } from '@/calculators/job/editMembers';
import { Button } from '@/components/common/Button';
import { Sketch } from '@/components/common/Diagram';
import { PressCover } from '@/components/common/PressCover';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { newId } from '@/functions/newId';
import { SHAPE_KEYS, type ShapeKey } from '@/types/pour';
import { attempt } from './attempt';
import type { JobProps } from './pages';

/** Every shape at once. The tap on one adds the member and starts the typing. */
export function NewMemberPage({ job, update, open, close }: JobProps): ReactElement {
  function add(shape?: ShapeKey): void {
    const memberId = newId();
    if (attempt(update, (now) => addMember(now, shape, memberId))) open({ kind: 'member', memberId });
  }
  return (
    <Screen header={<StackHeader title="Add member" onBack={close} />}>
      <ScrollBody>
        <View className="flex-row flex-wrap gap-2">
          {SHAPE_KEYS.map((shape) => (
            <View
              key={shape}
              className="grow basis-[30%] items-center gap-1 overflow-hidden rounded-lg border border-line bg-card px-1 py-2"
            >
              <Sketch drawing={sketchMember(shape)} width={84} height={60} />
              <Text variant="chip" className="text-center" maxFontSizeMultiplier={1.3}>
                {MEMBER_SHAPES[shape].title}
              </Text>
              <PressCover label={MEMBER_SHAPES[shape].title} onPress={() => add(shape)} />
            </View>
          ))}
        </View>
        {job.steelOnly && <Button label="Only a name and a count" onPress={() => add()} />}
      </ScrollBody>
    </Screen>
  );
}
