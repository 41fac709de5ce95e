import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';

interface Props {
  /** The cover and the bars start at defaults further down the form, so they are named beside the button. */
  summary?: string;
  /** The member's name, where the schedule already has marks under it. */
  taken?: string;
  disabled: boolean;
  onAdd: (replacing: boolean) => void;
}

export function TemplateFooter({ summary, taken, disabled, onAdd }: Props): ReactElement {
  return (
    <View className="flex-1 gap-1.5">
      {summary !== undefined && (
        <Text variant="caption" numberOfLines={3}>
          {summary}
        </Text>
      )}
      {taken === undefined ? (
        <Button label="Add to schedule" icon="add" kind="brand" disabled={disabled} onPress={() => onAdd(false)} />
      ) : (
        <>
          <Text variant="chip" color="warning" numberOfLines={2}>{`The schedule already has bars for ${taken}.`}</Text>
          <View className="flex-row gap-3">
            <Button grow label="Add to them" onPress={() => onAdd(false)} />
            <Button grow label="Replace them" onPress={() => onAdd(true)} />
          </View>
        </>
      )}
    </View>
  );
}
