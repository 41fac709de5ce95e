import type { ReactElement } from 'react';
import { withSavedMixes } from '@/calculators/concrete/savedMixes';
import type { Form } from '@/calculators/job/readForm';
import { FieldList } from '@/components/fields/FieldList';
import { useSettings } from '@/stores/settings';
import type { DecimalMark, Entry } from '@/types/measure';

interface Props {
  form: Form;
  /** Shows the field for a mix or grade of its own. */
  graded: boolean;
  mark: DecimalMark;
  onChange: (key: string, entry: Entry) => void;
}

/** How a member or a void is formed, and what it is cast from. */
export function CastingFields({ form, graded, mark, onChange }: Props): ReactElement | null {
  const savedMixes = useSettings((store) => store.settings.savedMixes);
  const fields = form.fields.filter(({ kind }) => graded || kind !== 'text');
  if (fields.length === 0) return null;
  return (
    <FieldList bare fields={withSavedMixes(fields, savedMixes, mark)} reading={form.reading} onChange={onChange} />
  );
}
