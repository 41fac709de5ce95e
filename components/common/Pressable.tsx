import type { ReactElement } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

/** Everything that can be tapped is one of these. */
export function Pressable(props: PressableProps): ReactElement {
  return <NativePressable {...props} />;
}
