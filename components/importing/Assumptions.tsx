import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Assumption } from '@/calculators/importing/types';
import { Card } from '@/components/common/Card';
import { Chips } from '@/components/common/Chips';
import { Text } from '@/components/common/Text';

interface Props {
  assumptions: readonly Assumption[];
  onAnswer: (key: string, value: string) => void;
}

/** What was taken from the file, each to be changed in a tap. */
export function Assumptions({ assumptions, onAnswer }: Props): ReactElement | null {
  const choices = assumptions.filter(({ options }) => options.length > 1);
  if (choices.length === 0) return null;
  return (
    <Card>
      {choices.map(({ key, label, options, value, why }) => (
        <View key={key} className="gap-1">
          <Text variant="label">{label}</Text>
          <Chips label={label} options={options} value={value} onChange={(chosen) => onAnswer(key, chosen)} />
          {why ? <Text variant="caption">{why}</Text> : null}
        </View>
      ))}
    </Card>
  );
}
