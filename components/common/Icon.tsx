import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type ColorName, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'secondary',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});

/** An icon in a tinted rounded square. */
export function IconSquare({
  name,
  tone = 'brand',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.29, backgroundColor: tones[tone].ground }}
    >
      <Ionicons aria-hidden name={name} size={size / 2} color={tones[tone].ink} />
    </View>
  );
}
