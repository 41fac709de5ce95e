import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { addMember, addVoid, duplicateMember, insertMember, removeMember } from '@/calculators/concrete/edit';
import { editingIndex } from '@/calculators/concrete/runPour';
import { Button } from '@/components/common/Button';
import { accepted, toast } from '@/components/common/toast';
import type { PourState } from '@/types/pour';
import type { Result } from '@/types/result';

type Update = (change: (state: PourState) => PourState) => void;

function attempt(update: Update, change: (state: PourState) => Result<PourState>): void {
  Keyboard.dismiss();
  update((now) => accepted(change(now)) ?? now);
}

/** Undo puts back this member alone, so that what was typed since is kept. */
function remove(update: Update): void {
  update((now) => {
    const index = editingIndex(now);
    const member = now.members[index];
    const undo = (): void => attempt(update, (later) => insertMember(later, member, index));
    toast.done(`Removed ${member.entries.name?.text.trim() || `member ${index + 1}`}`, {
      label: 'Undo',
      onPress: undo,
    });
    return removeMember(now, member.id);
  });
}

/** A row of buttons that act on the member being edited. Its child takes the room that is left. */
export function MemberActions({
  removable,
  onUpdate,
  children,
}: {
  removable: boolean;
  onUpdate: Update;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button kind="plain" icon="copy-outline" label="Duplicate" onPress={() => attempt(onUpdate, duplicateMember)} />
      {removable && <Button kind="plain" icon="trash-outline" label="Remove" onPress={() => remove(onUpdate)} />}
      <View className="grow">{children}</View>
    </View>
  );
}

export function AddActions({ onUpdate }: { onUpdate: Update }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Button grow icon="add" label="Add member" onPress={() => attempt(onUpdate, addMember)} />
      <Button grow icon="remove" label="Add void" onPress={() => attempt(onUpdate, addVoid)} />
    </View>
  );
}
