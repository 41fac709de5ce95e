import type { ReactElement } from 'react';
import { Icon } from '@/components/common/Icon';
import { Pressable } from '@/components/common/Pressable';
import { Text } from '@/components/common/Text';
import type { UnitSystem } from '@/types/measure';

/** Shows the screen's unit system, and changes to the other. */
export function SystemSwitch({
  system,
  onSystem,
}: {
  system: UnitSystem;
  onSystem: (to: UnitSystem) => void;
}): ReactElement {
  const label = system === 'metric' ? 'Metric' : 'Imperial';
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint="Changes the units, and keeps the sizes"
      onPress={() => onSystem(system === 'metric' ? 'imperial' : 'metric')}
      className="min-h-12 min-w-14 items-center justify-center rounded-md bg-well px-2 active:opacity-60"
    >
      <Icon name="swap-horizontal" size={16} color="deep" />
      <Text variant="chip" color="deep" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}
