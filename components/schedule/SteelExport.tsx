import { useState, type ReactElement } from 'react';
import { steelPrint } from '@/calculators/schedule/print';
import { barsOf, readSchedule } from '@/calculators/schedule/readSchedule';
import { showTonnage } from '@/calculators/schedule/show';
import { Card } from '@/components/common/Card';
import { Segments } from '@/components/common/Segments';
import { ExportSheet } from '@/components/export/ExportSheet';
import { BvbsExport } from '@/components/importing/BvbsExport';
import type { JobProps } from '@/components/job/pages';
import { counted } from '@/functions/measure/format';
import { finishCuttingPlan } from '@/calculators/cutting/turns';
import { CheckRow } from './CheckRow';
import { confirmSteel } from './confirmSteel';
import { GradePrompt } from './GradePrompt';
import { MemberChoice } from './MemberChoice';
import { cutAndBentExports, scheduleExports } from './steelExports';

const KINDS = [
  { value: 'schedule', label: 'Schedule' },
  { value: 'order', label: 'Cut-and-bent order' },
] as const;

interface Props extends JobProps {
  /** The tab that it opens on. */
  first?: (typeof KINDS)[number]['value'];
  onClose: () => void;
}

/** Sends the schedule to the bender, or orders it cut and bent. */
export function SteelExport({ first = 'schedule', onClose, ...props }: Props): ReactElement {
  const { job, basis, heading } = props;
  const [kind, setKind] = useState(first);
  const [memberIds, setMemberIds] = useState<string[]>();
  const [withPlan, setWithPlan] = useState(true);
  const schedule = readSchedule(job, basis);
  const members = schedule.members.filter(({ marks }) => marks.length > 0);
  const print = steelPrint(job, basis, heading, memberIds);
  const { marks, netKg } = print.totals;
  const problem = schedule.problem ?? (marks ? undefined : 'Choose at least one member');
  const before = (): Promise<boolean> => confirmSteel(props, memberIds);
  const plan = withPlan ? () => finishCuttingPlan(job, basis, memberIds) : undefined;
  return (
    <ExportSheet
      title="Share steel"
      subtitle={`${counted(marks, 'mark', basis.decimalMark)}, ${showTonnage(netKg, basis)}`}
      onClose={onClose}
      before={before}
      problem={problem}
      after={
        kind === 'order' &&
        !problem && (
          <BvbsExport rules={print.rules} heading={print.heading} bars={barsOf(print.members)} before={before} />
        )
      }
      {...(kind === 'order' ? cutAndBentExports(print) : scheduleExports(print, plan))}
    >
      <Segments label="What to send" options={KINDS} value={kind} onChange={setKind} />
      {members.length > 1 && (
        <MemberChoice
          members={members}
          chosen={print.members.map(({ id }) => id)}
          display={basis}
          onChange={setMemberIds}
        />
      )}
      {kind === 'order' ? (
        <GradePrompt {...props} />
      ) : (
        <Card flush>
          <CheckRow label="Cutting plan follows in the PDF" checked={withPlan} onChange={setWithPlan} />
        </Card>
      )}
    </ExportSheet>
  );
}
