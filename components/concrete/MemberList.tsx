import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { PourRun } from '@/calculators/concrete/runPour';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Hairline } from '@/components/common/Row';
import { BODY, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { counted } from '@/functions/measure/format';
import type { Pour } from '@/hooks/usePour';
import { MemberRow } from './MemberRow';
import { PourBanner } from './PourBanner';

interface Props {
  /** The place of the member being edited. */
  editing: number;
  onEdit: (id: string) => void;
}

function rowOf({ members, options, fault }: PourRun, index: number, { editing, onEdit }: Props): ReactElement {
  return (
    <MemberRow
      run={members[index]}
      index={index}
      basis={options.basis}
      editing={index === editing}
      fault={fault?.index === index ? fault.message : undefined}
      onEdit={onEdit}
    />
  );
}

const NEARBY = 4;

/** The few members around the one being edited, so that a key costs the same in a pour of any length. */
export function NearbyMembers({
  run,
  onShowAll,
  ...props
}: Props & { run: PourRun; onShowAll: () => void }): ReactElement {
  const { length } = run.members;
  const first = Math.max(0, Math.min(props.editing - NEARBY / 2, length - NEARBY));
  return (
    <Card flush>
      <View className="min-h-12 flex-row items-center pl-3">
        <Text role="heading" variant="cardTitle" className="flex-1">
          {counted(length, 'member')}
        </Text>
        {length > NEARBY && <Button kind="plain" icon="list" label="Show all" onPress={onShowAll} />}
      </View>
      {Array.from({ length: Math.min(NEARBY, length) }, (_, at) => (
        <AfterPaint key={run.members[first + at].member.id}>{rowOf(run, first + at, props)}</AfterPaint>
      ))}
    </Card>
  );
}

const LIST = { ...BODY, gap: 0 };

export function AllMembers({ pour, onBack, ...props }: Props & { pour: Pour; onBack: () => void }): ReactElement {
  const { run } = pour;
  return (
    <Screen
      header={
        <StackHeader title={counted(run.members.length, 'member')} subtitle="Tap one to edit it" onBack={onBack} />
      }
      pinned={<PourBanner pour={pour} onEdit={props.onEdit} />}
    >
      <FlatList
        data={run.members}
        keyExtractor={({ member }) => member.id}
        renderItem={({ index }) => rowOf(run, index, props)}
        ListFooterComponent={Hairline}
        contentContainerStyle={LIST}
        initialNumToRender={14}
        windowSize={7}
      />
    </Screen>
  );
}
