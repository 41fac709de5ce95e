import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} className="gap-1">
      <Text variant="caption">{`${label}: ${percent}%`}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
