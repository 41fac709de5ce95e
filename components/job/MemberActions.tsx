import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { duplicateMember, insertMember, moveMember, removeMember } from '@/calculators/job/editMembers';
import { nameMembers } from '@/calculators/job/memberNames';
import { Button, IconButton } from '@/components/common/Button';
import { toast } from '@/components/common/toast';
import { newId } from '@/functions/newId';
import { attempt } from './attempt';
import type { JobProps } from './pages';

interface Props extends Pick<JobProps, 'update'> {
  memberId: string;
}

/** Duplicate, beside its children. */
export function MemberActions({
  memberId,
  update,
  open,
  children,
}: Props & Pick<JobProps, 'open'> & { children?: ReactNode }): ReactElement {
  function duplicate(): void {
    const copyId = newId();
    if (attempt(update, (now) => duplicateMember(now, memberId, copyId))) open({ kind: 'member', memberId: copyId });
  }
  return (
    <View className="flex-row gap-3">
      {children}
      <Button grow icon="copy-outline" label="Duplicate" onPress={duplicate} />
    </View>
  );
}

/** Undo puts back this member alone, so that what was typed since is kept. */
function remove({ memberId, update }: Props): void {
  update((now) => {
    const at = now.members.findIndex(({ id }) => id === memberId);
    if (at < 0) return now;
    const undo = (): void => void attempt(update, (later) => insertMember(later, now.members[at], at));
    toast.done(`Removed ${nameMembers(now.members)[at] || 'the member'}`, { label: 'Undo', onPress: undo });
    return removeMember(now, memberId);
  });
}

/** Moves a member in the list, or takes it out with its voids and steel. */
export function PlaceActions({ first, last, ...props }: Props & { first: boolean; last: boolean }): ReactElement {
  const move = (by: number): void => props.update((now) => moveMember(now, props.memberId, by));
  return (
    <View className="flex-row gap-3">
      <IconButton icon="arrow-up" label="Move up" disabled={first} onPress={() => move(-1)} />
      <IconButton icon="arrow-down" label="Move down" disabled={last} onPress={() => move(1)} />
      <View className="flex-1" />
      <Button kind="danger" icon="trash-outline" label="Remove" onPress={() => remove(props)} />
    </View>
  );
}
