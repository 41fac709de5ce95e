import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { isSolved, runPour } from '@/calculators/concrete/runPour';
import type { Step } from '@/calculators/concrete/supplies/types';
import { workingOf } from '@/calculators/concrete/working';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { BODY, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import type { JobProps } from '@/components/job/pages';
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

/** Each step with the user's own numbers. It is worked out only while it is on show. */
export function WorkingPage({ job, basis, heading, close }: JobProps): ReactElement {
  const pour = runPour(job, basis);
  // An Undo can take the total away while its working is on show.
  const solved = isSolved(pour) ? pour : undefined;
  const sections = solved ? workingOf(solved).map((group) => ({ title: group.title, data: group.steps })) : [];
  return (
    <Screen
      header={<StackHeader title="The working" subtitle={heading.title} onBack={close} />}
      pinned={pour.problem && <Notice tone="info" text={pour.problem.problem} />}
      footer={solved && <SharePour />}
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
