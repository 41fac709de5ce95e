import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { counted } from '@/functions/measure/format';
import { findWork } from '@/stores/work';

export const openSchedule = (): void => router.navigate(`/calculator/${SCHEDULE.key}`, { withAnchor: true });

/** A pour's BOQ lines hold no steel, so the pour points to the unfinished schedule while that has marks. */
export function ScheduleLink(): ReactElement | null {
  const [marks, setMarks] = useState(0);
  useFocusEffect(
    useCallback(() => {
      void findWork(SCHEDULE.key).then((draft) => setMarks(draft?.kind === 'schedule' ? draft.marks.length : 0));
    }, []),
  );
  if (marks === 0) return null;
  return (
    <Card flush>
      <Row
        icon="list"
        title="Open the bar schedule"
        subtitle={`${counted(marks, 'mark')}, billed from there`}
        onPress={openSchedule}
      />
    </Card>
  );
}
