import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import type { Total } from '@/components/common/TotalBanner';

/** Figures side by side. Amounts can be long, so one that does not fit moves down whole. */
export function WrappingStrip({ stats }: { stats: readonly Total[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-1 rounded-md bg-well px-2 py-2">
      {stats.map(({ label, text, note }) => (
        <View key={label} className="max-w-full items-center">
          <Text variant="caption">{label}</Text>
          <Text variant="figure">{text}</Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </View>
      ))}
    </View>
  );
}
