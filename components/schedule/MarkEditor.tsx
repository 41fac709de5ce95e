import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Field } from '@/calculators/fields/types';
import { takenMarks } from '@/calculators/schedule/edit';
import { withMember, withShape } from '@/calculators/schedule/editor';
import { chosenShape, isLetter } from '@/calculators/schedule/markShape';
import { readMark } from '@/calculators/schedule/readMark';
import { markKey, withTakenMark } from '@/calculators/schedule/readSchedule';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Columns, Screen, ScrollBody } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { FieldList } from '@/components/fields/FieldList';
import type { Entry } from '@/types/measure';
import type { Mark } from '@/types/schedule';
import { MarkWarnings, MarkWorking, PinnedMark } from './MarkResult';
import { ShapePicker } from './ShapePicker';
import type { MarkEditing } from './useMarkEditing';

interface Props {
  mark: Mark;
  marks: readonly Mark[];
  rules: ScheduleRules;
  editing: MarkEditing;
}

function NameRow({ member, mark }: { member: ReactNode; mark: ReactNode }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="flex-[2]">{member}</View>
      <View className="flex-1">{mark}</View>
    </View>
  );
}

export function MarkEditor({ mark: { id, entries }, marks, rules, editing }: Props): ReactElement {
  const [active, setActive] = useState<string>();
  const [triedId, setTriedId] = useState<string>();
  const { isNew, taken } = useMemo(() => {
    const others = marks.filter((one) => one.id !== id);
    return { isNew: others.length === marks.length, taken: takenMarks(others) };
  }, [marks, id]);
  const read = useMemo(() => {
    const own = readMark(entries, rules);
    return markKey(entries) && taken.has(markKey(entries)) ? withTakenMark(own) : own;
  }, [entries, rules, taken]);
  const { groups, reading } = read;

  const change = (key: string, entry: Entry): void =>
    editing.change((now) =>
      isNew && key === groups.member.key ? withMember(now, entry, marks) : { ...now, [key]: entry },
    );
  const changeShape = (code: string): void => editing.change((now) => withShape(now, code));
  const addAndNext = (): void => (read.bar ? editing.addAndNext() : setTriedId(id));
  const list = (fields: Field[], more?: { autoFocus?: string; onSubmit?: () => void }): ReactElement => (
    <FieldList
      bare
      fields={fields}
      reading={reading}
      onChange={change}
      onActive={setActive}
      showMissing={triedId === id}
      {...more}
    />
  );

  const title = `Mark ${reading.texts.mark}`.trim();
  const firstLeg = groups.legs.find(({ key }) => isLetter(key))?.key;
  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={editing.justAdded && `Mark ${editing.justAdded} added`}
          onBack={editing.close}
        >
          <IconButton
            kind="danger"
            icon="trash-outline"
            label="Delete mark"
            onPress={() => editing.remove([id], title)}
          />
        </StackHeader>
      }
      pinned={<PinnedMark read={read} rules={rules} active={active} />}
      footer={
        <>
          <Button grow kind={isNew ? 'quiet' : 'brand'} label="Done" onPress={editing.close} />
          {isNew && <Button grow kind="brand" label="Add and next" onPress={addAndNext} />}
        </>
      }
    >
      <ScrollBody key={id}>
        <Columns
          inputs={
            <>
              <Card>
                <NameRow member={list([groups.member])} mark={list([groups.mark])} />
                <ShapePicker shape={chosenShape(entries)} onChange={changeShape} />
                {list([groups.size, ...groups.legs, ...groups.count], {
                  autoFocus: editing.justAdded ? firstLeg : undefined,
                  onSubmit: isNew ? addAndNext : undefined,
                })}
              </Card>
              <AfterPaint>
                <MarkWarnings read={read} rules={rules} />
              </AfterPaint>
              <Card>{list([...groups.hooks, groups.note])}</Card>
            </>
          }
          results={
            <AfterPaint>
              <MarkWorking read={read} rules={rules} active={active} />
            </AfterPaint>
          }
        />
      </ScrollBody>
    </Screen>
  );
}
