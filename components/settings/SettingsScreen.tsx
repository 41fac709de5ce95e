import type { ReactElement } from 'react';
import { BackupCard } from '@/components/backup/BackupCard';
import { UnreadableNotice } from '@/components/backup/UnreadableNotice';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Columns, Screen, ScrollBody } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { FieldList } from '@/components/fields/FieldList';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { Alternatives } from './Alternatives';
import { LogoCard } from './LogoCard';

export function SettingsScreen(): ReactElement {
  const { fields, reading, change, error, retry } = useSettingsForm();
  const company = fields.findIndex(({ key }) => key === 'companyName');
  return (
    <Screen
      overTabs
      header={<TabHeader icon="settings" title="Settings" caption="Changes are saved as you make them" />}
      pinned={
        error !== undefined && (
          <Notice tone="error" text={error}>
            <Button label="Try again" onPress={retry} />
          </Notice>
        )
      }
    >
      <ScrollBody>
        <UnreadableNotice />
        <Alternatives />
        <Columns
          inputs={<FieldList fields={fields.slice(0, company)} reading={reading} onChange={change} showMissing />}
          results={
            <>
              <FieldList fields={fields.slice(company)} reading={reading} onChange={change} />
              <LogoCard />
              <BackupCard />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}
