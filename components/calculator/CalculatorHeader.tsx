import type { ReactElement, ReactNode } from 'react';
import { Pressable } from '@/components/common/Pressable';
import { IconButton } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { Icon } from '@/components/common/Icon';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import type { Work } from '@/hooks/useWork';
import type { CalculatorState } from '@/types/calculation';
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

interface Props {
  title: string;
  work: Work;
  /** Left out where no field has a unit. */
  system?: UnitSystem;
  onSystem?: (to: UnitSystem) => void;
  children?: ReactNode;
}

/** Too much to trust to an Undo that lasts a few seconds. */
const isLong = (state: CalculatorState): boolean =>
  (state.kind === 'pour' && state.members.length > 1) || (state.kind === 'schedule' && state.marks.length > 0);

/** Every calculator's header: whether it is saved, a way to start again, and the metric/imperial switch. */
export function CalculatorHeader({ title, work, system, onSystem, children }: Props): ReactElement {
  const { saved, edited, reopened } = work;
  async function reset(): Promise<void> {
    const text = reopened ? 'This goes back to what was saved.' : 'What is typed here has not been saved to a project.';
    const question = reopened
      ? { title: 'Discard changes?', action: 'Discard' }
      : { title: 'Start again?', action: 'Clear' };
    if (edited && isLong(work.state) && !(await confirm({ ...question, text, danger: true }))) return;
    toast.done(reopened ? 'Back to the saved inputs' : 'Cleared', { label: 'Undo', onPress: work.reset() });
  }
  const resettable = edited || (saved !== undefined && !reopened);
  return (
    <StackHeader
      title={reopened && saved ? saved.title : title}
      subtitle={saved && (edited ? 'Changes not saved' : 'Saved')}
    >
      {resettable && (
        <IconButton icon="refresh" label={reopened ? 'Discard changes' : 'Start again'} onPress={() => void reset()} />
      )}
      {system && onSystem && <SystemSwitch system={system} onSystem={onSystem} />}
      {children}
    </StackHeader>
  );
}
