import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { ChoiceProps } from '@/components/common/Chips';
import { Icon } from '@/components/common/Icon';
import { Pressable } from '@/components/common/Pressable';
import { Text } from '@/components/common/Text';
import { colors, fonts } from '@/constants/theme';

const CLOSED = { minHeight: 48, color: colors.heading, backgroundColor: colors.card };
const IN_BROWSER = { borderWidth: 0, marginHorizontal: 8, fontFamily: fonts.medium, fontSize: 16 };

/** The platform's own picker. On iOS that is a tall wheel, so a row opens and closes it. */
export function ListPicker({ label, options, value, onChange }: ChoiceProps<string>): ReactElement {
  const wheel = Platform.OS === 'ios';
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <View className="overflow-hidden rounded-md border-[1.5px] border-fieldLine bg-card">
      {wheel && (
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={chosen}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          className="min-h-12 flex-row items-center gap-2 px-3 active:bg-well"
        >
          <Text variant="cardTitle" className="flex-1">
            {chosen ?? 'Choose'}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        </Pressable>
      )}
      {(open || !wheel) && (
        <Picker
          testID={`${label} picker`}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(picked) => onChange(String(picked))}
          itemStyle={{ color: colors.heading }}
          style={wheel ? undefined : [CLOSED, Platform.OS === 'web' && IN_BROWSER]}
        >
          {chosen === undefined && <Picker.Item value={value} label="Choose" />}
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      )}
    </View>
  );
}
