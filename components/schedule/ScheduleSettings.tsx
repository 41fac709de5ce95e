import type { ReactElement } from 'react';
import { readFields } from '@/calculators/fields/read';
import { settingFields, withSetting, withSystem } from '@/calculators/schedule/rules';
import { SystemSwitch } from '@/components/calculator/CalculatorHeader';
import { Button } from '@/components/common/Button';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { FieldList } from '@/components/fields/FieldList';
import type { Work } from '@/hooks/useWork';
import type { Basis } from '@/types/basis';
import type { ScheduleState } from '@/types/schedule';

interface Props {
  work: Work<ScheduleState>;
  /** With the schedule's own unit system. */
  basis: Basis;
  onClose: () => void;
}

export function ScheduleSettings({ work: { state, update }, basis, onClose }: Props): ReactElement {
  const fields = settingFields(state, basis);
  return (
    <Screen
      header={
        <StackHeader title="Schedule settings" onBack={onClose}>
          <SystemSwitch system={basis.unitSystem} onSystem={(to) => update((now) => withSystem(now, basis, to))} />
        </StackHeader>
      }
      footer={<Button grow kind="brand" label="Done" onPress={onClose} />}
    >
      <ScrollBody>
        <FieldList
          fields={fields}
          reading={readFields(fields, state.entries, basis)}
          onChange={(key, entry) => update((now) => withSetting(now, key, entry))}
        />
      </ScrollBody>
    </Screen>
  );
}
