import type { ReactElement } from 'react';
import { FlatList, View, type ViewStyle } from 'react-native';
import { memberTitle } from '@/calculators/schedule/describe';
import type { MemberSteel } from '@/calculators/schedule/readSteel';
import type { ScheduleRow } from '@/calculators/schedule/rows';
import { showWeight } from '@/calculators/schedule/show';
import { PressCover } from '@/components/common/PressCover';
import { BODY, useIsWide } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useShowAdded } from '@/components/common/useShowAdded';
import type { JobProps } from '@/components/job/pages';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Display } from '@/types/basis';
import { MarkRow } from './MarkRow';

const EDGE_TO_EDGE: ViewStyle = { ...BODY, gap: 0, padding: 0 };

interface Props extends Pick<JobProps, 'open'> {
  /** Every row, so that one which is added is scrolled to and one which a search brings back is not. */
  all: readonly ScheduleRow[];
  rows: readonly ScheduleRow[];
  display: Display;
}

function MemberLine({ member, display, open }: Omit<Props, 'all' | 'rows'> & { member: MemberSteel }): ReactElement {
  const { id, name, kg, marks, problem, isError, problemIn } = member;
  const title = memberTitle(name);
  const missing = problem ?? (marks.length === 0 ? 'No bars yet' : undefined);
  return (
    <View className={`justify-center border-b border-line bg-well px-3 py-0.5 ${missing ? 'min-h-14' : ''}`}>
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="label" color="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {!missing && (
          <Text variant="chip" color="secondary">
            {showWeight(kg, display)}
          </Text>
        )}
      </View>
      {missing && (
        <>
          <Text variant="caption" color={isError ? 'error' : undefined}>
            {missing}
          </Text>
          <PressCover
            label={`Bars of ${title}`}
            hint={missing}
            onPress={() => open({ kind: problemIn, memberId: id })}
          />
        </>
      )}
    </View>
  );
}

export function MarkList({ all, rows, display, open }: Props): ReactElement {
  const wide = useIsWide();
  const showAdded = useShowAdded<ScheduleRow>(all, (id) => rows.findIndex((row) => row.id === id));
  const openMark = useStableCallback((memberId: string, markId: string) => open({ kind: 'mark', memberId, markId }));
  return (
    <FlatList
      {...showAdded}
      data={rows}
      renderItem={({ item: { member, mark } }) =>
        mark ? (
          <MarkRow mark={mark} memberId={member.id} display={display} wide={wide} onOpen={openMark} />
        ) : (
          <MemberLine member={member} display={display} open={open} />
        )
      }
      ListEmptyComponent={
        <Text color="secondary" className="p-6 text-center">
          No mark matches. Clear the search to see them all.
        </Text>
      }
      contentContainerStyle={EDGE_TO_EDGE}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={5}
    />
  );
}
