import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { settingsText } from '@/calculators/schedule/describe';
import { needsLook } from '@/calculators/schedule/rows';
import type { Schedule } from '@/calculators/schedule/readSchedule';
import { Card } from '@/components/common/Card';
import { Hairline, Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import type { JobProps } from '@/components/job/pages';
import { counted } from '@/functions/measure/format';

interface Props extends Pick<JobProps, 'open'> {
  schedule: Schedule;
  onTotals: () => void;
  onFind: () => void;
  onFlagged: () => void;
  onClose: () => void;
}

type Action = Pick<ComponentProps<typeof Row>, 'title' | 'subtitle' | 'icon'> & { act?: () => void };

export function SteelMenu({ schedule, open, onTotals, onFind, onFlagged, onClose }: Props): ReactElement {
  const { rules, members } = schedule;
  const flagged = members.flatMap(({ marks }) => marks.filter(needsLook)).length;
  const actions: Action[] = [
    { title: 'Totals', subtitle: 'Tonnage by size', icon: 'pie-chart', act: onTotals },
    {
      title: 'Steel settings',
      subtitle: settingsText(rules),
      icon: 'options',
      act: () => open({ kind: 'steelSettings' }),
    },
    { title: 'Find a mark', icon: 'search', act: onFind },
    {
      title: 'Flagged marks',
      subtitle: `${counted(flagged, 'mark', rules.basis.decimalMark)} to look at`,
      icon: 'warning',
      act: flagged ? onFlagged : undefined,
    },
    {
      title: 'From a member',
      subtitle: 'Marks from its sizes and bars',
      icon: 'cube',
      act: () => open({ kind: 'newMember' }),
    },
    {
      title: 'Import schedule',
      subtitle: 'Excel, CSV, pasted rows or BVBS',
      icon: 'document',
      act: () => open({ kind: 'import' }),
    },
  ];
  return (
    <Sheet title="Steel" onClose={onClose}>
      <Card flush>
        {actions
          .filter(({ act }) => act)
          .map(({ act, ...row }, at) => (
            <Fragment key={row.title}>
              {at > 0 && <Hairline />}
              <Row {...row} onPress={() => (onClose(), act?.())} />
            </Fragment>
          ))}
      </Card>
    </Sheet>
  );
}
