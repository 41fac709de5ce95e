import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceField } from '@/calculators/fields/types';
import { Chips } from '@/components/common/Chips';
import { Segments } from '@/components/common/Segments';
import { Text } from '@/components/common/Text';
import type { Entry } from '@/types/measure';
import { ListPicker } from './ListPicker';

interface Props {
  field: ChoiceField;
  value: string;
  error?: string;
  onChange: (key: string, entry: Entry) => void;
}

const CONTROLS = { chips: Chips, segments: Segments, list: ListPicker };

export function ChoiceInput({ field, value, error, onChange }: Props): ReactElement {
  const Control = CONTROLS[field.control ?? 'chips'];
  const message = error ?? field.help;
  return (
    <View className="gap-1">
      <Text variant="label">{field.label}</Text>
      <Control
        label={field.label}
        options={field.options}
        value={value}
        onChange={(text) => onChange(field.key, { text })}
      />
      {message ? (
        <Text variant="caption" role={error ? 'alert' : undefined} color={error ? 'error' : undefined}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}
