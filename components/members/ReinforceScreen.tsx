import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { readPrefill } from '@/calculators/members/fromConcrete';
import { EMPTY_SCHEDULE } from '@/calculators/schedule/emptySchedule';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { Screen } from '@/components/common/Screen';
import { goBack, StackHeader } from '@/components/common/StackHeader';
import { toast } from '@/components/common/toast';
import { useBasis } from '@/hooks/useBasis';
import { findWork, replaceWork } from '@/stores/work';
import type { ScheduleState } from '@/types/schedule';
import { MemberTemplates } from './MemberTemplates';
import { openSchedule } from './ScheduleLink';

function add(next: ScheduleState, member: string): void {
  replaceWork(SCHEDULE.key, next, toast.error);
  goBack();
  toast.done(`${member} added to the bar schedule`, { label: 'View', onPress: openSchedule });
}

/** A concrete member's template. Its marks join the unfinished schedule, and the pour stays open underneath. */
export function ReinforceScreen(): ReactElement {
  const { member } = useLocalSearchParams<{ member?: string }>();
  const prefill = useMemo(() => readPrefill(member), [member]);
  const basis = useBasis();
  const [found, setFound] = useState<ScheduleState>();
  useEffect(() => {
    void findWork(SCHEDULE.key).then((draft) => setFound(draft?.kind === 'schedule' ? draft : EMPTY_SCHEDULE));
  }, []);
  // A schedule with no marks yet takes the member's units.
  const system = prefill?.system;
  const schedule = useMemo(
    () =>
      found?.marks.length === 0 && system && system !== (found.system ?? basis.unitSystem)
        ? { ...found, system }
        : found,
    [found, system, basis.unitSystem],
  );

  if (!schedule) return <Screen header={<StackHeader title="Reinforcement" />}>{null}</Screen>;
  return <MemberTemplates schedule={schedule} basis={basis} prefill={prefill} onAdd={add} />;
}
