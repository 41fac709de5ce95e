import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { IconSquare, type IconName } from './Icon';
import { PressCover } from './PressCover';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;

  icon?: IconName;
  tone?: Tone;

  /** A bold figure at the right. */
  value?: string;
  /** Controls of its own, beside the pressable part. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A list row, for a flush Card or a Sheet. Its accessible name is its title. */
export function Row({ title, subtitle, icon, tone, value, trailing, onPress }: Props): ReactElement {
  return (
    <View className="flex-row items-center bg-card">
      <View className="min-h-14 flex-1 flex-row items-center gap-3 px-3 py-2">
        {icon && <IconSquare name={icon} tone={tone} />}
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
          <View className="shrink grow basis-24">
            <Text variant="label" color="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
          {value !== undefined && (
            <Text variant="figure" className="max-w-full text-right">
              {value}
            </Text>
          )}
        </View>
        {onPress && <PressCover label={title} hint={[subtitle, value].filter(Boolean).join(', ')} onPress={onPress} />}
      </View>
      {trailing}
    </View>
  );
}

export function Hairline(): ReactElement {
  return <View className="h-px bg-line" />;
}
