import type { ReactElement, ReactNode } from 'react';
import { withSystem } from '@/calculators/schedule/rules';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScrollBody } from '@/components/common/Screen';
import type { Work } from '@/hooks/useWork';
import type { Basis } from '@/types/basis';
import type { UnitSystem } from '@/types/measure';
import type { ScheduleState } from '@/types/schedule';

export type Panel = 'settings' | 'templates';

interface Props {
  work: Work<ScheduleState>;
  /** With the schedule's own unit system. */
  basis: Basis;
  tabs: ReactNode;
  onAdd: () => void;
  onPanel: (panel: Panel) => void;
}

export function NoMarks({ work, basis, tabs, onAdd, onPanel }: Props): ReactElement {
  const changeSystem = (to: UnitSystem): void => work.update((now) => withSystem(now, basis, to));
  return (
    <Screen
      header={<CalculatorHeader title={SCHEDULE.title} work={work} system={basis.unitSystem} onSystem={changeSystem} />}
    >
      <ScrollBody>
        {tabs}
        <EmptyState
          icon="list"
          title="No bar marks yet"
          text="Add bars by shape, or let a slab, footing, beam or column make its own."
        >
          <Button kind="brand" icon="add" label="Add mark" onPress={onAdd} />
          <Button icon="cube-outline" label="From a member" onPress={() => onPanel('templates')} />
          <Button kind="plain" icon="options-outline" label="Settings" onPress={() => onPanel('settings')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
