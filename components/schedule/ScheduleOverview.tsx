import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { stockBilling } from '@/calculators/cutting/billing';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { withSetting } from '@/calculators/schedule/rules';
import { showTonnage, showWeight } from '@/calculators/schedule/show';
import { scheduleTakeoff } from '@/calculators/schedule/takeoff';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { SteelTabs } from '@/components/calculator/SteelTabs';
import { Button, IconButton } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { toast } from '@/components/common/toast';
import { TotalBanner } from '@/components/common/TotalBanner';
import { CuttingView } from '@/components/cutting/CuttingView';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { formatNumber } from '@/functions/measure/format';
import { finishCuttingPlan } from '@/hooks/useCuttingPlan';
import type { Work } from '@/hooks/useWork';
import { useProjects } from '@/stores/projects';
import type { ScheduleState } from '@/types/schedule';
import type { Takeoff } from '@/types/takeoff';
import { MarkActions, MemberActions } from './ActionSheets';
import { MarkList } from './MarkList';
import { NoMarks, type Panel } from './NoMarks';
import { ScheduleExport } from './ScheduleExport';
import { TotalsView } from './TotalsView';
import type { MarkEditing } from './useMarkEditing';
import { ViewBar, type ScheduleView } from './ViewBar';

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
  const { rules, bars, totals } = schedule;
  const { basis } = rules;
  const [chosenView, setView] = useState<ScheduleView>('marks');
  const [markMenu, setMarkMenu] = useState<string>();
  const [memberMenu, setMemberMenu] = useState<string>();
  const [sharing, setSharing] = useState(false);
  const project = useProjects(({ summaries }) => summaries.find(({ id }) => id === work.saved?.projectId)?.name);
  const tabs = !work.reopened && <SteelTabs current={SCHEDULE.key} />;
  const settings = (): void => onPanel('settings');

  if (marks.length === 0)
    return <NoMarks work={work} basis={basis} tabs={tabs} onAdd={editing.add} onPanel={onPanel} />;

  // The stock length is typed in the cutting view, which must stay while that is unreadable.
  const ready = { marks: true, totals, cutting: bars };
  const view = ready[chosenView] ? chosenView : 'marks';
  const changeView = (to: ScheduleView): void => (ready[to] ? setView(to) : toast.error(schedule.problem!));
  const takeoff =
    totals &&
    (async (mayBill: boolean): Promise<Takeoff> => {
      const order = mayBill ? await finishCuttingPlan(totals.bars, entries, basis) : undefined;
      return scheduleTakeoff(totals, rules, order?.ok ? [stockBilling(order.value)] : []);
    });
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
          isError
        />
      }
      footer={<SaveFooter work={work} takeoff={takeoff} />}
    >
      <View className="flex-1">
        {view === 'totals' && totals ? (
          <TotalsView totals={totals} rules={rules} />
        ) : view === 'cutting' && bars ? (
          <CuttingView
            bars={bars}
            entries={entries}
            basis={basis}
            title={rules.texts.project || project}
            onEntry={(key, entry) => work.update((now) => withSetting(now, key, entry))}
            onSplit={editing.split}
          />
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
      <ViewBar view={view} onView={changeView} onAdd={editing.add} />
      {markMenu !== undefined && (
        <MarkActions id={markMenu} work={work} editing={editing} onClose={() => setMarkMenu(undefined)} />
      )}
      {memberMenu !== undefined && (
        <MemberActions member={memberMenu} work={work} editing={editing} onClose={() => setMemberMenu(undefined)} />
      )}
      {sharing && totals && (
        <ScheduleExport
          entries={entries}
          totals={totals}
          rules={rules}
          project={project}
          onClose={() => setSharing(false)}
        />
      )}
    </Screen>
  );
}
