import { useState, type ReactElement } from 'react';
import { readFields } from '@/calculators/fields/read';
import { scheduleRules, setSteelEntry } from '@/calculators/schedule/rules';
import { gradeField } from '@/calculators/schedule/settingFields';
import { FieldList } from '@/components/fields/FieldList';
import type { JobProps } from '@/components/job/pages';

/** Asks for the steel's grade where an order is about to go out with none. */
export function GradePrompt({ job, basis, update }: JobProps): ReactElement | null {
  const [known] = useState(scheduleRules(job, basis).grade);
  if (known) return null;
  const fields = [gradeField(basis.unitSystem)];
  return (
    <FieldList
      bare
      fields={fields}
      reading={readFields(fields, job.steel, basis)}
      onChange={(key, entry) => update((now) => setSteelEntry(now, key, entry))}
    />
  );
}
