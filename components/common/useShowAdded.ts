import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';

/** Long enough for the list to lay out the rows that it has just scrolled to. */
const LAYOUT_MS = 120;
const MOST_TRIES = 25;

type ListProps<T> = Pick<FlatListProps<T>, 'onScrollToIndexFailed'> & { ref: RefObject<FlatList<T> | null> };

/** Props for a list that scrolls to the first item that joins it. `rowOf` gives an item's row, or -1. */
export function useShowAdded<T>(items: readonly { id: string }[], rowOf: (id: string) => number): ListProps<T> {
  const ref = useRef<FlatList<T>>(null);
  const known = useRef(items);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const wanted = useRef({ id: '', tries: 0 });
  const scroll = useStableCallback(() => {
    const index = rowOf(wanted.current.id);
    if (index >= 0) ref.current?.scrollToIndex({ index, viewOffset: 12, animated: false });
  });
  const scrollSoon = useStableCallback(() => {
    clearTimeout(timer.current);
    if (wanted.current.tries++ < MOST_TRIES) timer.current = setTimeout(scroll, LAYOUT_MS);
  });

  useEffect(() => {
    const before = new Set(known.current.map(({ id }) => id));
    known.current = items;
    const added = items.find(({ id }) => !before.has(id));
    if (!added) return;
    wanted.current = { id: added.id, tries: 0 };
    scrollSoon();
  }, [items, scrollSoon]);
  useEffect(() => () => clearTimeout(timer.current), []);

  return {
    ref,
    // Rows differ in height, so one that was never drawn is reached by way of an estimate.
    onScrollToIndexFailed: ({ index, averageItemLength }) => {
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      scrollSoon();
    },
  };
}
