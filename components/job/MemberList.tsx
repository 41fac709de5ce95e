import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { readJob } from '@/calculators/job/readJob';
import { sizeMembers, type MemberReading } from '@/calculators/job/sizeMembers';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Hairline } from '@/components/common/Row';
import { BODY } from '@/components/common/Screen';
import { useToastsAbove } from '@/components/common/toast';
import { useShowAdded } from '@/components/common/useShowAdded';
import { MemberRow } from './MemberRow';
import { useJob } from './useJob';

const LIST = { ...BODY, gap: 0, padding: 0, paddingBottom: 0 };
const ADD_ROW_HEIGHT = 48;

export function MemberList(): ReactElement {
  const { job, basis, open } = useJob();
  const { pour, problem } = readJob(job, basis);
  useToastsAbove(ADD_ROW_HEIGHT);
  const showAdded = useShowAdded<MemberReading>(job.members, (id) => job.members.findIndex((one) => one.id === id));
  const add = (): void => open({ kind: 'newMember' });
  if (job.members.length === 0)
    return (
      <EmptyState icon="cube-outline" title="No members yet" text="Type a member as it is drawn, and then its bars.">
        <Button icon="add" label="Add member" onPress={add} />
      </EmptyState>
    );
  return (
    <>
      <FlatList
        {...showAdded}
        data={sizeMembers(job, basis)}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => (
          <MemberRow
            sized={item}
            options={pour?.options}
            steelSettings={job.steel}
            basis={basis}
            problem={problem?.memberId === item.member.id && !problem.inSteel ? problem.problem : undefined}
            open={open}
          />
        )}
        ListFooterComponent={Hairline}
        contentContainerStyle={LIST}
        initialNumToRender={12}
        windowSize={7}
      />
      <View className="border-t border-line bg-card px-3">
        <Button kind="plain" icon="add" label="Add member" onPress={add} />
      </View>
    </>
  );
}
