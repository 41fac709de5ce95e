import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { colors } from '@/constants/theme';

export function ReadingProgress({ percent }: { percent: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-md bg-tint p-3">
      <ActivityIndicator aria-label="Reading" aria-valuenow={percent} color={colors.deep} />
      <Text variant="label" color="deep" testID="import-progress">
        {percent ? `Reading the rows: ${percent}%` : 'Opening the file'}
      </Text>
    </View>
  );
}
