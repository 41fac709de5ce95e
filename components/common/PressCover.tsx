import type { ReactElement } from 'react';
import { Pressable } from './Pressable';

interface Props {
  label: string;
  hint?: string;
  expanded?: boolean;
  checked?: boolean;
  onPress: () => void;
}

/** Makes the whole of its parent one control, named by the parent's title and not by all of its text. It goes last. */
export function PressCover({ label, hint, expanded, checked, onPress }: Props): ReactElement {
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-expanded={expanded}
      aria-checked={checked}
      accessibilityHint={hint}
      onPress={() => onPress()}
      className="absolute bottom-0 left-0 right-0 top-0 bg-transparent active:bg-deep/10"
    />
  );
}
