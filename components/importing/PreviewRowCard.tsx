import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PreviewRow } from '@/calculators/importing/types';
import { Icon } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';

export function PreviewRowCard({ row, onPress }: { row: PreviewRow; onPress: () => void }): ReactElement {
  const { title, detail, value } = row.words();
  const cover = (
    <PressCover label={title} hint={[detail, value, row.remark].filter(Boolean).join(', ')} onPress={onPress} />
  );
  if (row.heading)
    return (
      <View className="min-h-12 justify-center px-1">
        <View className="flex-row items-center gap-2">
          <Text variant="cardTitle" className="shrink">
            {title}
          </Text>
          <Icon name="pencil" size={16} />
        </View>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {cover}
      </View>
    );
  return (
    <View className="min-h-14 justify-center gap-1 overflow-hidden rounded-md border border-line bg-card px-3 py-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label" color="heading">
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        {value ? <Text variant="figure">{value}</Text> : null}
      </View>
      {row.remark ? (
        <Text variant="caption" color="warning">
          {row.remark}
        </Text>
      ) : null}
      {cover}
    </View>
  );
}
