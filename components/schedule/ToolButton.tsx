import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/common/Icon';
import { Pressable } from '@/components/common/Pressable';
import { Text } from '@/components/common/Text';

interface Props {
  /** Only its first word is shown. */
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A labelled icon that stands beside the banner, so that the actions take no row from the list. */
export function ToolButton({ label, icon, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 items-center justify-center rounded-md border border-tintLine bg-tint px-0.5 active:opacity-70"
    >
      <Icon name={icon} color="deep" />
      <Text variant="chip" color="deep" maxFontSizeMultiplier={1.15}>
        {label.split(' ')[0]}
      </Text>
    </Pressable>
  );
}
