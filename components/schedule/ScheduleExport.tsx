import type { ReactElement } from 'react';
import type { ScheduleTotals } from '@/calculators/schedule/readSchedule';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { ExportSheet } from '@/components/export/ExportSheet';
import { finishCuttingPlan } from '@/hooks/useCuttingPlan';
import { cuttingSections } from '@/reports/cutting';
import { scheduleReport } from '@/reports/schedule';
import { scheduleWorkbook } from '@/reports/scheduleSheets';
import type { Block, Report } from '@/reports/types';
import type { Entries } from '@/types/measure';

interface Props {
  entries: Entries;
  totals: ScheduleTotals;
  rules: ScheduleRules;
  /** The name of the project that the schedule is saved in. */
  project?: string;
  onClose: () => void;
}

export function ScheduleExport({ entries, totals, rules, project, onClose }: Props): ReactElement {
  const report = async (): Promise<Report> => {
    const order = await finishCuttingPlan(totals.bars, entries, rules.basis);
    const plan: Block[] = order.ok
      ? cuttingSections(order.value, rules.basis)
      : [{ kind: 'text', title: 'No cutting plan', lines: [order.error] }];
    return scheduleReport(totals, rules, project, plan);
  };
  return (
    <ExportSheet
      title="Share schedule"
      onClose={onClose}
      report={report}
      workbook={() => scheduleWorkbook(totals, rules, project)}
    />
  );
}
