import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { readFields } from '@/calculators/fields/read';
import { memberTitle } from '@/calculators/schedule/describe';
import { memberOf, moveMark, moveMember, renameMember } from '@/calculators/schedule/edit';
import { MEMBER } from '@/calculators/schedule/markFields';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { FieldList } from '@/components/fields/FieldList';
import { counted } from '@/functions/measure/format';
import type { Work } from '@/hooks/useWork';
import type { ScheduleState } from '@/types/schedule';
import type { MarkEditing } from './useMarkEditing';

interface Props {
  work: Work<ScheduleState>;
  editing: MarkEditing;
  onClose: () => void;
}

function MoveButtons({ at, of, onMove }: { at: number; of: number; onMove: (by: 1 | -1) => void }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Button grow icon="arrow-up" label="Move up" disabled={at === 0} onPress={() => onMove(-1)} />
      <Button grow icon="arrow-down" label="Move down" disabled={at === of - 1} onPress={() => onMove(1)} />
    </View>
  );
}

export function MarkActions({ id, work, editing, onClose }: Props & { id: string }): ReactElement | null {
  const mark = work.state.marks.find((one) => one.id === id);
  if (!mark) return null;
  const member = memberOf(mark);
  const group = work.state.marks.filter((one) => memberOf(one) === member);
  const at = group.indexOf(mark);
  const title = `Mark ${mark.entries.mark?.text ?? ''}`.trim();
  const closing = (act: () => void) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet title={title} subtitle={`${at + 1} of ${group.length}${member && ` in ${member}`}`} onClose={onClose}>
      <MoveButtons at={at} of={group.length} onMove={(by) => work.update((now) => moveMark(now, id, by))} />
      <Button icon="copy-outline" label="Duplicate" onPress={closing(() => editing.duplicate(id))} />
      <Button
        kind="danger"
        icon="trash-outline"
        label="Delete mark"
        onPress={closing(() => editing.remove([id], title))}
      />
    </Sheet>
  );
}

export function MemberActions({ member, work, editing, onClose }: Props & { member: string }): ReactElement {
  const [name, setName] = useState({ text: member });
  const reading = readFields([MEMBER], { member: name }, work.basis);
  const members = [...new Set(work.state.marks.map(memberOf))];
  const ids = work.state.marks.filter((one) => memberOf(one) === member).map(({ id }) => id);
  const at = members.indexOf(member);
  const close = (): void => {
    if (reading.valid && reading.texts.member !== member)
      work.update((now) => renameMember(now, member, reading.texts.member));
    onClose();
  };
  const remove = (): void => {
    onClose();
    editing.remove(ids, member || counted(ids.length, 'mark'));
  };
  return (
    <Sheet
      title={memberTitle(member)}
      subtitle={`${counted(ids.length, 'mark')}, member ${at + 1} of ${members.length}`}
      onClose={close}
    >
      <FieldList bare fields={[MEMBER]} reading={reading} onChange={(_, entry) => setName(entry)} onSubmit={close} />
      <MoveButtons at={at} of={members.length} onMove={(by) => work.update((now) => moveMember(now, member, by))} />
      <View className="flex-row gap-3">
        <Button grow kind="danger" icon="trash-outline" label="Delete member" onPress={remove} />
        <Button grow kind="brand" label="Done" disabled={!reading.valid} onPress={close} />
      </View>
    </Sheet>
  );
}
