import type { ReactElement } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';
import { endTyping, keepTyping } from '@/hooks/useAfterTyping';

interface Props extends PressableProps {
  /** A key, which counts however fast it is tapped again. */
  repeats?: boolean;
}

/** Everything that can be tapped is one of these. */
export function Pressable({ repeats = false, onPress, ...props }: Props): ReactElement {
  return (
    <NativePressable
      {...props}
      onPress={(event) => {
        if (repeats) keepTyping();
        else endTyping();
        onPress?.(event);
      }}
    />
  );
}
