import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { Chips } from '@/components/common/Chips';
import { Segments } from '@/components/common/Segments';
import { Text } from '@/components/common/Text';
import type { Entry } from '@/types/measure';
import type { ChoiceControl } from './controls';
import { ListPicker } from './ListPicker';

interface Props {
  control: ChoiceControl;
  onChange: (key: string, entry: Entry) => void;
}

const CHOOSERS = { chips: Chips, segments: Segments, list: ListPicker };

export const ChoiceInput = memo(function ChoiceInput({ control, onChange }: Props): ReactElement {
  const { key, label, options, text: chosen } = control;
  const Chooser = CHOOSERS[control.control ?? 'chips'];
  return (
    <View className="flex-1 gap-1">
      <Text variant="label">{label}</Text>
      <Chooser label={label} options={options} value={chosen} onChange={(text) => onChange(key, { text })} />
    </View>
  );
}, isEqual);
