import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { describeSteel } from '@/calculators/job/describeMember';
import { canReinforce } from '@/calculators/members/reinforce';
import { scheduleRules } from '@/calculators/schedule/rules';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { sizeMember, useJobAfterTyping, useOpenJob } from './useJob';

interface Props {
  memberId: string;
  /** Stands beside the button that adds bars. */
  children: ReactNode;
}

/** A member's steel in a line, and the way to it. */
export function MemberBars({ memberId, children }: Props): ReactElement {
  const { basis, open } = useOpenJob();
  const job = useJobAfterTyping();
  const sized = sizeMember(job, basis, memberId);
  const { shape, reinforcement, marks } = sized.member;
  const takesBars = canReinforce(shape);
  const reinforced = takesBars && reinforcement !== undefined;
  const steel = reinforced || marks.length > 0 ? describeSteel(sized, scheduleRules(job, basis)) : undefined;
  const openBars = (): void => open({ kind: 'bars', memberId });
  return (
    <>
      {steel && (
        <Card flush>
          <Row
            icon="grid-outline"
            tone="steel"
            title="Bars"
            subtitle={steel.problem ?? steel.summary}
            value={steel.weight}
            onPress={reinforced ? openBars : undefined}
          />
        </Card>
      )}
      <View className="flex-row gap-3">
        {takesBars && !reinforced ? (
          <Button grow icon="grid-outline" label="Add bars" onPress={openBars} />
        ) : (
          <Button grow icon="add" label="Add mark" onPress={() => open({ kind: 'mark', memberId })} />
        )}
        {children}
      </View>
    </>
  );
}
