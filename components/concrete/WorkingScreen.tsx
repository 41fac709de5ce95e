import { useMemo, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import type { SolvedPour } from '@/calculators/concrete/runPour';
import type { Step } from '@/calculators/concrete/supplies/types';
import { pourTitle } from '@/calculators/concrete/takeoff';
import { workingOf } from '@/calculators/concrete/working';
import { Card } from '@/components/common/Card';
import { BODY, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { SharePour } from './SharePour';

const LIST = { ...BODY, gap: 6 };

const stepOf = ({ item: { label, formula, sum, result } }: { item: Step }): ReactElement => (
  <Card>
    <View className="gap-0.5">
      <View className="flex-row items-baseline gap-3">
        <Text variant="label" color="heading" className="flex-1">
          {label}
        </Text>
        <Text variant="figure" className="max-w-[60%] text-right">
          {result}
        </Text>
      </View>
      <Text variant="caption">{formula}</Text>
      {sum ? <Text color="deep">{sum}</Text> : null}
    </View>
  </Card>
);

interface Props {
  pour: SolvedPour;
  /** The name that the pour is saved under. */
  title?: string;
  onBack: () => void;
}

/** Each step with the user's own numbers. It is worked out only while it is on show. */
export function WorkingScreen({ pour, title, onBack }: Props): ReactElement {
  const sections = useMemo(() => workingOf(pour).map((group) => ({ title: group.title, data: group.steps })), [pour]);
  return (
    <Screen
      header={<StackHeader title="The working" subtitle={title ?? pourTitle(pour)} onBack={onBack} />}
      footer={<SharePour pour={pour} title={title} />}
    >
      <SectionList
        tabIndex={0}
        sections={sections}
        renderItem={stepOf}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="cardTitle" className="pt-2">
            {section.title}
          </Text>
        )}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={LIST}
        initialNumToRender={20}
        windowSize={7}
      />
    </Screen>
  );
}
