import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { showTonnage, showWeight } from '@/calculators/schedule/show';
import { scheduleTakeoff } from '@/calculators/schedule/takeoff';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { SteelTabs } from '@/components/calculator/SteelTabs';
import { Button, IconButton } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { toast } from '@/components/common/toast';
import { TotalBanner } from '@/components/common/TotalBanner';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { formatNumber } from '@/functions/measure/format';
import type { Work } from '@/hooks/useWork';
import { useProjects } from '@/stores/projects';
import type { ScheduleState } from '@/types/schedule';
import { MarkActions, MemberActions } from './ActionSheets';
import { MarkList } from './MarkList';
import { NoMarks, type Panel } from './NoMarks';
import { ScheduleExport } from './ScheduleExport';
import { TotalsView } from './TotalsView';
import type { MarkEditing } from './useMarkEditing';

const VIEWS = [
  { value: 'marks', label: 'Marks' },
  { value: 'totals', label: 'Totals' },
] as const;

interface Props {
  work: Work<ScheduleState>;
  editing: MarkEditing;
  onPanel: (panel: Panel) => void;
}

export function ScheduleOverview({ work, editing, onPanel }: Props): ReactElement {
  const { entries, system, marks } = work.state;
  const schedule = useMemo(
    () => readSchedule({ entries, system, marks }, work.basis),
    [entries, system, marks, work.basis],
  );
  const { rules, totals } = schedule;
  const { basis } = rules;
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('marks');
  const [markMenu, setMarkMenu] = useState<string>();
  const [memberMenu, setMemberMenu] = useState<string>();
  const [sharing, setSharing] = useState(false);
  const project = useProjects(({ summaries }) => summaries.find(({ id }) => id === work.saved?.projectId)?.name);
  const tabs = !work.reopened && <SteelTabs current={SCHEDULE.key} />;
  const settings = (): void => onPanel('settings');

  if (marks.length === 0)
    return <NoMarks work={work} basis={basis} tabs={tabs} onAdd={editing.add} onPanel={onPanel} />;

  const firstFault = (): void =>
    rules.problem ? settings() : editing.open(schedule.marks.find(({ read }) => !read.bar)!.id);
  return (
    <Screen
      header={
        <CalculatorHeader title={SCHEDULE.title} work={work}>
          <IconButton icon="share-outline" label="Share" disabled={!totals} onPress={() => setSharing(true)} />
        </CalculatorHeader>
      }
      pinned={
        <TotalBanner
          label="Net weight"
          text={totals && showWeight(totals.netKg, basis)}
          note={totals && showTonnage(totals.netKg, basis)}
          aside={[{ label: 'Marks', text: formatNumber(marks.length, basis.decimalMark) }]}
          problem={schedule.problem}
          onProblem={firstFault}
          faulty
        />
      }
      footer={<SaveFooter work={work} takeoff={totals && (() => scheduleTakeoff(totals, rules))} />}
    >
      <View className="flex-1">
        {view === 'totals' && totals ? (
          <TotalsView totals={totals} rules={rules} />
        ) : (
          <MarkList
            schedule={schedule}
            rules={rules}
            editing={editing}
            onMarkMenu={setMarkMenu}
            onMemberMenu={setMemberMenu}
          >
            {tabs}
            <View className="flex-row gap-3">
              <Button grow icon="cube-outline" label="From a member" onPress={() => onPanel('templates')} />
              <Button grow icon="options-outline" label="Settings" onPress={settings} />
            </View>
          </MarkList>
        )}
      </View>
      <View className="border-t border-line bg-card">
        <View className="w-full max-w-[960px] flex-row gap-2 self-center px-3 py-1.5">
          <View className="flex-1">
            <Segments
              label="View"
              options={VIEWS}
              value={totals ? view : 'marks'}
              onChange={(chosen) => (totals || chosen === 'marks' ? setView(chosen) : toast.error(schedule.problem!))}
            />
          </View>
          <Button icon="add" label="Add mark" onPress={editing.add} />
        </View>
      </View>
      {markMenu !== undefined && (
        <MarkActions id={markMenu} work={work} editing={editing} onClose={() => setMarkMenu(undefined)} />
      )}
      {memberMenu !== undefined && (
        <MemberActions member={memberMenu} work={work} editing={editing} onClose={() => setMemberMenu(undefined)} />
      )}
      {sharing && totals && (
        <ScheduleExport totals={totals} rules={rules} project={project} onClose={() => setSharing(false)} />
      )}
    </Screen>
  );
}
