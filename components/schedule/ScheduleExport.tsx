import type { ReactElement } from 'react';
import type { ScheduleTotals } from '@/calculators/schedule/readSchedule';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { ExportSheet } from '@/components/export/ExportSheet';
import { scheduleReport } from '@/reports/schedule';
import { scheduleWorkbook } from '@/reports/scheduleSheets';

interface Props {
  totals: ScheduleTotals;
  rules: ScheduleRules;
  /** The name of the project that the schedule is saved in. */
  project?: string;
  onClose: () => void;
}

export function ScheduleExport({ totals, rules, project, onClose }: Props): ReactElement {
  return (
    <ExportSheet
      title="Share schedule"
      onClose={onClose}
      report={() => scheduleReport(totals, rules, project)}
      workbook={() => scheduleWorkbook(totals, rules, project)}
    />
  );
}
