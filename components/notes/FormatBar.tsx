import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';
import type { NoteFormat } from './editorPage';

const FORMATS: { format: NoteFormat; label: string; icon?: IconName; sign?: string }[] = [
  { format: 'heading', label: 'Heading', sign: 'H' },
  { format: 'bold', label: 'Bold', sign: 'B' },
  { format: 'bullets', label: 'Bullets', icon: 'list' },
  { format: 'numbers', label: 'Numbers', sign: '1.' },
  { format: 'checklist', label: 'Checklist', icon: 'checkbox-outline' },
  { format: 'tick', label: 'Tick', icon: 'checkmark' },
];

/** `active` are the formats that apply at the caret. */
export function FormatBar({
  active,
  onToggle,
}: {
  active: NoteFormat[];
  onToggle: (format: NoteFormat) => void;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-center border-t border-line bg-card p-1">
      {FORMATS.map(({ format, label, icon, sign }) => {
        const on = active.includes(format);
        const color = on ? 'deep' : 'secondary';
        return (
          <View
            key={format}
            className={`min-h-12 min-w-12 max-w-32 grow items-center justify-end rounded-sm ${on ? 'bg-tint' : 'bg-card'}`}
          >
            {icon ? (
              <Icon name={icon} color={color} size={22} />
            ) : (
              <Text variant="cardTitle" color={color}>
                {sign}
              </Text>
            )}
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.15} className="pb-1">
              {label}
            </Text>
            <PressCover label={label} checked={on} onPress={() => onToggle(format)} />
          </View>
        );
      })}
    </View>
  );
}
