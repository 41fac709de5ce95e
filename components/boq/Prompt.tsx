import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';

/** A warning and its remedy in one row, for screens with no height to spare. */
export function Prompt({ text, action, onPress }: { text: string; action: string; onPress: () => void }): ReactElement {
  return (
    <View className="flex-row items-center rounded-md bg-warningTint pl-3">
      <Text color="warning" aria-live="polite" className="flex-1 py-1">
        {text}
      </Text>
      <Button kind="plain" label={action} onPress={onPress} />
    </View>
  );
}
