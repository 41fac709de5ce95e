import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PourOptions } from '@/calculators/concrete/options';
import { sketchMember } from '@/calculators/concrete/sketch';
import { describeMember } from '@/calculators/job/describeMember';
import type { MemberReading } from '@/calculators/job/sizeMembers';
import { scheduleRules } from '@/calculators/schedule/rules';
import { Sketch } from '@/components/common/Diagram';
import { IconSquare } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';
import type { Entries } from '@/types/measure';
import type { JobProps } from './pages';

interface Props extends Pick<JobProps, 'basis' | 'open'> {
  sized: MemberReading;
  /** Absent where the job's concrete is not counted. */
  options?: PourOptions;
  steelSettings: Entries;
  /** A problem of the whole job that lies with this member, such as too large a void. */
  problem?: string;
}

/** A member with its sketch, its concrete and its steel. */
export function MemberRow({ sized, options, steelSettings, basis, problem, open }: Props): ReactElement {
  const { member, form } = sized;
  const told = describeMember(sized, options, scheduleRules({ steel: steelSettings }, basis));
  const error = told.problem ?? problem;
  const detail = error ?? told.caution ?? told.sizes;
  const [first = '–', second] = told.amounts;
  return (
    <View
      className={clsx(
        'min-h-14 flex-row items-center gap-2 border-t border-line px-3 py-1',
        error ? 'bg-errorTint' : 'bg-card',
      )}
    >
      <View className="w-12 items-center">
        {member.shape ? (
          <Sketch drawing={sketchMember(member.shape, form.reading)} width={48} height={44} />
        ) : (
          <IconSquare name="list" tone="steel" />
        )}
      </View>
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="label" color="heading" numberOfLines={2} className="flex-1">
            {told.title}
          </Text>
          <Text variant="figure" className="max-w-[60%] text-right">
            {first}
          </Text>
        </View>
        <View className="flex-row items-baseline gap-2">
          <Text
            variant="caption"
            color={error ? 'error' : told.caution ? 'warning' : undefined}
            numberOfLines={error ? undefined : 2}
            className="flex-1"
          >
            {detail}
          </Text>
          {second ? <Text variant="chip">{second}</Text> : null}
        </View>
      </View>
      <PressCover
        label={sized.name || told.title}
        hint={[detail, ...told.amounts].join(', ')}
        onPress={() => open({ kind: 'member', memberId: member.id })}
      />
    </View>
  );
}
