import type { ReactElement } from 'react';
import { withSavedMixes } from '@/calculators/concrete/savedMixes';
import type { Field } from '@/calculators/fields/types';
import type { Form } from '@/calculators/job/readForm';
import { FieldList } from '@/components/fields/FieldList';
import { useSettings } from '@/stores/settings';
import type { DecimalMark, Entries, Entry } from '@/types/measure';

interface Props {
  form: Form;
  /** Shows the field for a mix or grade of its own. */
  graded: boolean;
  mark: DecimalMark;
  onChange: (key: string, entry: Entry) => void;
}

export const hasOwnGrade = (entries: Entries): boolean => ['mix', 'mixFor', 'grade'].some((key) => entries[key]);

export const castingFields = ({ fields }: Form, graded: boolean): Field[] =>
  fields.filter(({ kind }) => graded || kind !== 'text');

/** How a member or a void is formed, and what it is cast from. */
export function CastingFields({ form, graded, mark, onChange }: Props): ReactElement | null {
  const savedMixes = useSettings((store) => store.settings.savedMixes);
  const fields = castingFields(form, graded);
  if (fields.length === 0) return null;
  return (
    <FieldList bare fields={withSavedMixes(fields, savedMixes, mark)} reading={form.reading} onChange={onChange} />
  );
}
