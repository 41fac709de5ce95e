import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { addMember, addVoid, duplicateMember, insertMember, removeMember } from '@/calculators/concrete/edit';
import { editingIndex } from '@/calculators/concrete/runPour';
import { Button } from '@/components/common/Button';
import { toast } from '@/components/common/toast';
import type { PourState } from '@/types/pour';
import type { Result } from '@/types/result';

interface Props {
  removable: boolean;
  update: (change: (state: PourState) => PourState) => void;
}

export const MemberActions = memo(function MemberActions({ removable, update }: Props): ReactElement {
  function attempt(change: (state: PourState) => Result<PourState>): void {
    Keyboard.dismiss();
    update((now) => {
      const changed = change(now);
      if (!changed.ok) toast.error(changed.error);
      return changed.ok ? changed.value : now;
    });
  }

  // Undo puts back this member alone, so that what was typed since is kept.
  const remove = (): void =>
    update((now) => {
      const index = editingIndex(now);
      const member = now.members[index];
      const undo = (): void => attempt((later) => insertMember(later, member, index));
      toast.done(`Removed ${member.entries.name?.text.trim() || 'the member'}`, { label: 'Undo', onPress: undo });
      return removeMember(now, member.id);
    });

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <Button grow icon="add" label="Add member" onPress={() => attempt(addMember)} />
        <Button grow icon="remove" label="Add void" onPress={() => attempt(addVoid)} />
      </View>
      <View className="flex-row gap-3">
        <Button grow icon="copy-outline" label="Duplicate" onPress={() => attempt(duplicateMember)} />
        {removable && <Button grow kind="danger" icon="trash-outline" label="Remove" onPress={remove} />}
      </View>
    </View>
  );
});
