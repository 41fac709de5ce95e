import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextBox } from './TextBox';

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  return (
    <View className="flex-row items-center rounded-md border border-fieldLine bg-page pl-3">
      <Icon name="search" />
      <TextBox
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && <IconButton kind="bare" icon="close-circle" label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}
