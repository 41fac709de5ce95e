import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/** Makes all of its parent one button with a short name, and leaves the text under it to be read line by line. */
export function PressCover({
  label,
  hint,
  onPress,
}: {
  label: string;
  hint: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      className="absolute bottom-0 left-0 right-0 top-0 bg-transparent active:bg-deep/10"
    />
  );
}
