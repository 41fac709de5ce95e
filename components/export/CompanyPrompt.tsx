import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { FieldList } from '@/components/fields/FieldList';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { useSettings } from '@/stores/settings';

/** Asks for the company's name where a report is about to go out with neither a name nor a logo. */
export function CompanyPrompt(): ReactElement | null {
  const { fields, reading, change, error } = useSettingsForm();
  const hasLetterhead = useSettings(({ settings }) => Boolean(settings.companyName || settings.logoPath));
  const [hadLetterhead] = useState(hasLetterhead);
  if (hadLetterhead) return null;
  const asked = fields
    .filter(({ key }) => key === 'companyName')
    .map((field) => ({ ...field, placeholder: 'Optional, for your letterhead' }));
  return (
    <>
      <FieldList bare fields={asked} reading={reading} onChange={change} />
      {error !== undefined && <Notice tone="error" text={error} />}
    </>
  );
}
