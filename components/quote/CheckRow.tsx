import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';

interface Props {
  title: string;
  subtitle?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ title, subtitle, checked, onChange }: Props): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-3 px-3 py-1.5">
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} color={checked ? 'deep' : 'secondary'} />
      <View className="flex-1">
        <Text variant="label" color="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <PressCover label={title} hint={subtitle} checked={checked} onPress={() => onChange(!checked)} />
    </View>
  );
}
