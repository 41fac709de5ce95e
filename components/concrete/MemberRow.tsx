import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeMember, nameOf, type MemberRun } from '@/calculators/concrete/readMember';
import { writerFor } from '@/calculators/concrete/writer';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';
import { useSettled } from '@/hooks/useSettled';
import type { Basis } from '@/types/basis';

interface Props {
  run: MemberRun;
  index: number;
  basis: Basis;
  editing: boolean;
  /** A fault of the pour that lies with this member, such as too large a void. */
  fault?: string;
  onEdit: (id: string) => void;
}

/** A member and its subtotal. The row being edited keeps to one line, so that typing never moves the fields under it. */
export function MemberRow({ run, index, basis, editing, fault, onEdit }: Props): ReactElement {
  const { amounts, isVoid, problem, isError, member, shape } = run;
  const error = useSettled(problem ? (isError || !editing ? problem : undefined) : fault, run, editing);
  const name = nameOf(run, index);
  const detail = error ?? (describeMember(run, basis.decimalMark) || shape.title);
  const volume = amounts && writerFor(basis).shown(isVoid ? -amounts.m3 : amounts.m3);
  return (
    <View
      className={clsx(
        'min-h-14 justify-center border-l-4 border-t border-t-line py-2 pl-2 pr-3',
        error ? 'border-l-error bg-errorTint' : editing ? 'border-l-brand bg-tint' : 'border-l-card bg-card',
      )}
    >
      <View className="flex-row items-baseline gap-3">
        <Text variant="label" color="heading" numberOfLines={editing ? 1 : 2} className="flex-1">
          {name}
        </Text>
        <Text variant="figure" color={isVoid ? 'warning' : undefined} className="max-w-[60%] text-right">
          {volume ?? '–'}
        </Text>
      </View>
      <Text variant="caption" color={error ? 'error' : undefined} numberOfLines={editing && !error ? 1 : undefined}>
        {detail}
      </Text>
      <PressCover label={name} hint={[detail, volume].filter(Boolean).join(', ')} onPress={() => onEdit(member.id)} />
    </View>
  );
}
