import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { box: 'bg-tint', ink: 'deep', icon: 'information-circle' },
  success: { box: 'bg-successTint', ink: 'success', icon: 'checkmark-circle' },
  warning: { box: 'bg-warningTint', ink: 'warning', icon: 'warning' },
  error: { box: 'bg-errorTint', ink: 'error', icon: 'alert-circle' },
} as const;

/** A tinted message. Children, such as a button, stand under it. */
export function Notice({
  tone,
  text,
  children,
}: {
  tone: keyof typeof TONES;
  text: string;
  children?: ReactNode;
}): ReactElement {
  const { box, ink, icon } = TONES[tone];
  return (
    <View role={tone === 'error' ? 'alert' : undefined} className={`gap-2 rounded-md p-3 ${box}`}>
      <View className="flex-row gap-2">
        <Icon name={icon} color={ink} />
        <Text color={ink} className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
