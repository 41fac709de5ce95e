import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { scheduleRules } from '@/calculators/schedule/rules';
import { toast } from '@/components/common/toast';
import { MemberTemplates } from '@/components/members/MemberTemplates';
import type { Work } from '@/hooks/useWork';
import type { ScheduleState } from '@/types/schedule';
import { Covered } from './Covered';
import { MarkEditor } from './MarkEditor';
import type { Panel } from './NoMarks';
import { ScheduleOverview } from './ScheduleOverview';
import { ScheduleSettings } from './ScheduleSettings';
import { useMarkEditing } from './useMarkEditing';

/** The schedule, and over it the mark, the member or the settings being edited. */
export function ScheduleScreen({ work }: { work: Work<ScheduleState> }): ReactElement {
  const { state, basis } = work;
  const { entries, system } = state;
  const rules = useMemo(() => scheduleRules({ entries, system }, basis), [entries, system, basis]);
  const editing = useMarkEditing(work, rules);
  const [panel, setPanel] = useState<Panel>();
  const close = (): void => setPanel(undefined);

  const addMember = (next: ScheduleState, member: string): void => {
    work.update(() => next);
    close();
    toast.done(`${member} added`);
  };
  const over = editing.mark ? (
    <MarkEditor mark={editing.mark} marks={state.marks} rules={rules} editing={editing} />
  ) : panel === 'settings' ? (
    <ScheduleSettings work={work} basis={rules.basis} onClose={close} />
  ) : panel === 'templates' ? (
    <MemberTemplates schedule={state} basis={rules.basis} onAdd={addMember} onClose={close} />
  ) : undefined;

  return (
    <View className="flex-1">
      <Covered covered={over !== undefined}>
        <ScheduleOverview work={work} editing={editing} onPanel={setPanel} />
      </Covered>
      {over && <View className="absolute bottom-0 left-0 right-0 top-0">{over}</View>}
    </View>
  );
}
