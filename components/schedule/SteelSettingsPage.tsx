import type { ReactElement } from 'react';
import { readFields } from '@/calculators/fields/read';
import { switchJob } from '@/calculators/job/switchJob';
import { setSteelEntry } from '@/calculators/schedule/rules';
import { settingFields } from '@/calculators/schedule/settingFields';
import { SystemSwitch } from '@/components/calculator/SystemSwitch';
import { Button } from '@/components/common/Button';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { FieldList } from '@/components/fields/FieldList';
import type { JobProps } from '@/components/job/pages';

export function SteelSettingsPage({ job, basis, update, close, heading }: JobProps): ReactElement {
  const fields = settingFields(job.steel, basis.unitSystem).map((field) =>
    field.key === 'project' || field.key === 'site' ? { ...field, placeholder: heading[field.key] } : field,
  );
  return (
    <Screen
      header={
        <StackHeader title="Steel settings" onBack={close}>
          <SystemSwitch system={basis.unitSystem} onSystem={(to) => update((now) => switchJob(now, basis, to))} />
        </StackHeader>
      }
      footer={<Button grow kind="brand" label="Done" onPress={close} />}
    >
      <ScrollBody>
        <FieldList
          fields={fields}
          reading={readFields(fields, job.steel, basis)}
          onChange={(key, entry) => update((now) => setSteelEntry(now, key, entry))}
        />
      </ScrollBody>
    </Screen>
  );
}
