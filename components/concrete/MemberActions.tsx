import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { addMember, addVoid, duplicateMember, insertMember, removeMember } from '@/calculators/concrete/edit';
import { editingIndex } from '@/calculators/concrete/runPour';
import { Button } from '@/components/common/Button';
import { toast } from '@/components/common/toast';
import type { PourState } from '@/types/pour';
import type { Result } from '@/types/result';

type Update = (change: (state: PourState) => PourState) => void;

function attempt(update: Update, change: (state: PourState) => Result<PourState>): void {
  Keyboard.dismiss();
  update((now) => {
    const changed = change(now);
    if (!changed.ok) toast.error(changed.error);
    return changed.ok ? changed.value : now;
  });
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

/** Buttons for a row, which act on the member being edited. */
export const MemberActions = memo(function MemberActions({
  removable,
  update,
}: {
  removable: boolean;
  update: Update;
}): ReactElement {
  return (
    <>
      <Button kind="plain" icon="copy-outline" label="Duplicate" onPress={() => attempt(update, duplicateMember)} />
      {removable && <Button kind="plain" icon="trash-outline" label="Remove" onPress={() => remove(update)} />}
    </>
  );
});

export const AddActions = memo(function AddActions({ update }: { update: Update }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Button grow icon="add" label="Add member" onPress={() => attempt(update, addMember)} />
      <Button grow icon="remove" label="Add void" onPress={() => attempt(update, addVoid)} />
    </View>
  );
});
