import type { ReactElement } from 'react';
import { addImport, type ScheduleImport } from '@/calculators/importing/schedule/add';
import { accepted, toast } from '@/components/common/toast';
import type { JobProps } from '@/components/job/pages';
import { sumOf } from '@/functions/measure/arithmetic';
import { counted } from '@/functions/measure/format';
import { ImportScreen } from './ImportScreen';

const WORDS = {
  formats: 'Excel (.xlsx, .xls), CSV or BVBS (.abs)',
  needs: 'Each row needs a bar size, a number of bars, and a length or a shape.',
  example: 'Mark, Size, Bars, Length\n01, H16, 12, 4400\n02, H10, 40, 1250',
};

export function ImportPage({ job, basis, update, close }: JobProps): ReactElement {
  function add(file: ScheduleImport): void {
    const added = accepted(addImport(file, job, basis));
    if (!added) return;
    update(() => added.job);
    close();
    const marks = sumOf(file.members, (member) => member.marks.length);
    toast.done(`Added ${counted(marks, 'mark', basis.decimalMark)}`, {
      label: 'Undo',
      onPress: () => update(added.undo),
    });
  }
  return (
    <ImportScreen
      title="Import a schedule"
      words={WORDS}
      importer={({ scheduleImporter }) => scheduleImporter(job, basis)}
      onAdd={add}
      onClose={close}
    />
  );
}
