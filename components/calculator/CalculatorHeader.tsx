import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Work } from '@/hooks/useWork';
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

interface Shown {
  title: string;
  subtitle?: string;
  resetLabel?: string;
  onReset: () => void;
  system?: UnitSystem;
  onSystem: (to: UnitSystem) => void;
  children?: ReactNode;
}

const Header = memo(function Header({
  title,
  subtitle,
  resetLabel,
  onReset,
  system,
  onSystem,
  children,
}: Shown): ReactElement {
  return (
    <StackHeader title={title} subtitle={subtitle}>
      {resetLabel !== undefined && <IconButton icon="refresh" label={resetLabel} onPress={onReset} />}
      {system && <SystemSwitch system={system} onSystem={onSystem} />}
      {children}
    </StackHeader>
  );
});

interface Props {
  title: string;
  work: Work;
  /** Left out where no field has a unit. */
  system?: UnitSystem;
  onSystem?: (to: UnitSystem) => void;
  children?: ReactNode;
}

/** Every calculator's header: whether it is saved, a way to start again, and the metric/imperial switch. */
export function CalculatorHeader({ title, work, system, onSystem, children }: Props): ReactElement {
  const { saved, edited, reopened } = work;
  const reset = useStableCallback(() =>
    toast.done(reopened ? 'Back to the saved inputs' : 'Cleared', { label: 'Undo', onPress: work.reset() }),
  );
  const changeSystem = useStableCallback((to: UnitSystem) => onSystem?.(to));
  const resettable = edited || (saved !== undefined && !reopened);
  return (
    <Header
      title={reopened && saved ? saved.title : title}
      subtitle={saved && (edited ? 'Changes not saved' : 'Saved')}
      resetLabel={resettable ? (reopened ? 'Discard changes' : 'Start again') : undefined}
      onReset={reset}
      system={system}
      onSystem={changeSystem}
    >
      {children}
    </Header>
  );
}
