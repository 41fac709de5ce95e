import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Assumption } from '@/calculators/importing/types';
import { Card, Disclosure } from '@/components/common/Card';
import { Chips } from '@/components/common/Chips';
import { Text } from '@/components/common/Text';

interface Props {
  assumptions: readonly Assumption[];
  onAnswer: (key: string, value: string) => void;
}

/** What was inferred stands open, to be changed in a tap. What the file states is summed up in a line. */
export function Assumptions({ assumptions, onAnswer }: Props): ReactElement {
  const choices = assumptions.filter(({ options }) => options.length > 1);
  const [inferred, stated] = [true, false].map((open) => choices.filter((one) => !!one.inferred === open));
  const choiceOf = ({ key, label, options, value, why }: Assumption): ReactElement => (
    <View key={key} className="gap-1">
      <Text variant="label">{label}</Text>
      <Chips label={label} options={options} value={value} onChange={(chosen) => onAnswer(key, chosen)} />
      {why ? <Text variant="caption">{why}</Text> : null}
    </View>
  );
  const summary = stated.map(
    ({ label, options, value }) => `${label}: ${options.find((one) => one.value === value)?.label}`,
  );
  return (
    <>
      {inferred.length > 0 && <Card>{inferred.map(choiceOf)}</Card>}
      {stated.length > 0 && (
        <Disclosure title="Units and figures" summary={summary.join(' · ')}>
          {stated.map(choiceOf)}
        </Disclosure>
      )}
    </>
  );
}
