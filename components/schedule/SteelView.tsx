import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { findScheduleDoubts } from '@/calculators/schedule/doubts';
import { readSchedule, totalStated } from '@/calculators/schedule/readSchedule';
import { listRows } from '@/calculators/schedule/rows';
import { showTonnage, showWeight } from '@/calculators/schedule/show';
import { Button, IconButton } from '@/components/common/Button';
import { SearchBox } from '@/components/common/SearchBox';
import { toast } from '@/components/common/toast';
import { TotalBanner } from '@/components/common/TotalBanner';
import type { JobProps } from '@/components/job/pages';
import { BannerRow } from './BannerRow';
import { MarkList } from './MarkList';
import { NoMarks } from './NoMarks';
import { problemPage } from './problemPage';
import { StatedStrip } from './StatedStrip';
import { SteelExport } from './SteelExport';
import { SteelMenu } from './SteelMenu';
import { ToolButton } from './ToolButton';
import { TotalsSheet } from './TotalsSheet';

type SteelSheet = 'menu' | 'totals' | 'share';

/** Which marks are listed: those that a text finds, or the flagged ones. */
type Filter = { query: string } | 'flagged';

/** A job's marks under their net weight. */
export function SteelView(props: JobProps): ReactElement {
  const { job, open } = props;
  const [sheet, setSheet] = useState<SteelSheet>();
  const [filter, setFilter] = useState<Filter>();
  const schedule = readSchedule(job, props.basis);
  const { rules, members, totals, problem, isError } = schedule;
  const { basis } = rules;
  if (members.length === 0) return <NoMarks {...props} />;

  const all = listRows(members);
  const rows = filter === 'flagged' ? listRows(members, '', true) : filter ? listRows(members, filter.query) : all;
  const stated = totals && totalStated(members);
  const close = (): void => setSheet(undefined);
  const showIfTotalled = (wanted: SteelSheet): void => (problem ? toast.error(problem) : setSheet(wanted));
  return (
    <View className="flex-1">
      <BannerRow
        banner={
          <TotalBanner
            compact
            narrow
            label="Net"
            text={totals && showWeight(totals.netKg, basis)}
            note={totals && showTonnage(totals.netKg, basis)}
            caution={totals && findScheduleDoubts(job, props.basis)[0]?.caution}
            problem={problem}
            isError={isError}
            onProblem={() => open(problemPage(schedule))}
          />
        }
        tools={
          <>
            <ToolButton icon="add" label="Add mark" onPress={() => (setFilter(undefined), open({ kind: 'mark' }))} />
            <ToolButton icon="share-outline" label="Share" onPress={() => showIfTotalled('share')} />
            <ToolButton icon="ellipsis-horizontal" label="More" onPress={() => setSheet('menu')} />
          </>
        }
      >
        {filter === 'flagged' ? (
          <Button icon="close" label="Show all marks" onPress={() => setFilter(undefined)} />
        ) : filter ? (
          <View className="flex-row items-center gap-1">
            <View className="flex-1">
              <SearchBox
                label="Find a mark or member"
                value={filter.query}
                onChange={(query) => setFilter({ query })}
              />
            </View>
            <IconButton icon="close" label="Show all marks" onPress={() => setFilter(undefined)} />
          </View>
        ) : (
          stated && <StatedStrip stated={stated} display={basis} onPress={() => setFilter('flagged')} />
        )}
      </BannerRow>
      <MarkList all={all} rows={rows} display={basis} open={open} />
      {sheet === 'menu' && (
        <SteelMenu
          schedule={schedule}
          open={open}
          onTotals={() => showIfTotalled('totals')}
          onFind={() => setFilter({ query: '' })}
          onFlagged={() => setFilter('flagged')}
          onClose={close}
        />
      )}
      {sheet === 'totals' && totals && <TotalsSheet totals={totals} stated={stated} rules={rules} onClose={close} />}
      {sheet === 'share' && totals && <SteelExport {...props} onClose={close} />}
    </View>
  );
}
