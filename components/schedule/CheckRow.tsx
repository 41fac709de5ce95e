import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';

interface Props {
  label: string;
  /** Small, at the right. */
  note?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ label, note, checked, onChange }: Props): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-3 px-3">
      <Icon name={checked ? 'checkbox' : 'square-outline'} color={checked ? 'deep' : 'secondary'} size={24} />
      <Text variant="label" numberOfLines={2} className="flex-1">
        {label}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
      <PressCover label={label} hint={note} checked={checked} onPress={() => onChange(!checked)} />
    </View>
  );
}
