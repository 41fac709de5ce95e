import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { memberTitle } from '@/calculators/schedule/describe';
import type { ListedMark, ScheduleReading } from '@/calculators/schedule/readSchedule';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { showWeight } from '@/calculators/schedule/show';
import { IconButton } from '@/components/common/Button';
import { BODY } from '@/components/common/Screen';
import { SearchBox } from '@/components/common/SearchBox';
import { Text } from '@/components/common/Text';
import { useShowAdded } from '@/components/common/useShowAdded';
import { search } from '@/functions/search';
import { MarkCard } from './MarkCard';
import type { MarkEditing } from './useMarkEditing';

/** From this many marks, the list can be searched. */
const LONG_LIST = 12;

/** A mark, or the name of the member whose marks follow. */
type Item = ListedMark | string;

function itemsOf(marks: readonly ListedMark[], query: string): Item[] {
  const found = search(
    marks,
    query,
    ({ read: { reading, spec } }) => `${reading.texts.mark} ${reading.texts.member} ${spec.shape.name}`,
  );
  const memberAt = (at: number): string | undefined => found[at]?.read.reading.texts.member;
  const named = marks.some(({ read }) => read.reading.texts.member);
  return found.flatMap((mark, at) => (named && memberAt(at) !== memberAt(at - 1) ? [memberAt(at)!, mark] : [mark]));
}

interface Props {
  schedule: ScheduleReading;
  rules: ScheduleRules;
  editing: MarkEditing;
  onMarkMenu: (id: string) => void;
  onMemberMenu: (member: string) => void;
  /** Stands over the marks, and scrolls with them. */
  children: ReactNode;
}

export function MarkList({
  schedule: { marks, totals },
  rules,
  editing,
  onMarkMenu,
  onMemberMenu,
  children,
}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const items = useMemo(() => itemsOf(marks, query), [marks, query]);
  const showAdded = useShowAdded<Item>(marks, (id) => {
    const row = items.findIndex((item) => typeof item !== 'string' && item.id === id);
    return typeof items[row - 1] === 'string' ? row - 1 : row;
  });

  const memberRow = (member: string): ReactElement => {
    const kg = totals?.byMember.find((one) => one.member === member)?.kg;
    return (
      <View className="-my-2 flex-row items-center gap-2 pl-1">
        <Text role="heading" variant="cardTitle" numberOfLines={2} className="flex-1">
          {memberTitle(member)}
        </Text>
        {kg !== undefined && (
          <Text variant="label" color="secondary">
            {showWeight(kg, rules.basis)}
          </Text>
        )}
        <IconButton
          kind="bare"
          icon="ellipsis-vertical"
          label={`${memberTitle(member)} actions`}
          onPress={() => onMemberMenu(member)}
        />
      </View>
    );
  };
  return (
    <FlatList
      {...showAdded}
      data={items}
      keyExtractor={(item, at) => (typeof item === 'string' ? `member:${(items[at + 1] as ListedMark).id}` : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          memberRow(item)
        ) : (
          <MarkCard listed={item} rules={rules} onOpen={editing.open} onMenu={onMarkMenu} onSplit={editing.split} />
        )
      }
      ListHeaderComponent={
        <View className="gap-3">
          {children}
          {(marks.length >= LONG_LIST || query !== '') && (
            <SearchBox label="Find a mark or member" value={query} onChange={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={
        <Text color="secondary" className="text-center">
          No mark matches. Clear the search to see them all.
        </Text>
      }
      contentContainerStyle={BODY}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={5}
    />
  );
}
