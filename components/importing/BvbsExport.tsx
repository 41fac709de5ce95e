import type { ReactElement } from 'react';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import type { ScheduledBar } from '@/calculators/schedule/scheduledBar';
import { Notice } from '@/components/common/Notice';
import { ExportRows } from '@/components/export/ExportRows';
import { bvbsFile, bvbsGaps } from '@/reports/bvbs';

interface Props {
  bars: readonly ScheduledBar[];
  rules: ScheduleRules;
  heading: { title: string; project?: string };
  /** Asked first. Nothing is sent if it answers no. */
  before?: () => Promise<boolean>;
}

/** The row that sends the file, under the marks that it cannot describe. */
export function BvbsExport({ bars, rules, heading, before }: Props): ReactElement {
  return (
    <>
      {bvbsGaps(bars).map((gap) => (
        <Notice key={gap} tone="warning" text={gap} />
      ))}
      <ExportRows
        before={before}
        more={[
          {
            format: 'file',
            title: 'BVBS (.abs)',
            subtitle: 'For the fabricator’s bending machine',
            icon: 'hardware-chip',
            tone: 'steel',
            exports: { file: () => bvbsFile(bars, rules, heading, new Date()) },
          },
        ]}
      />
    </>
  );
}
