import { clsx } from 'clsx';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface Option<T extends string = string> {
  value: T;
  label: string;
}

export interface ChoiceProps<T extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** One choice from a row that scrolls sideways, or wraps. */
export function Chips<T extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<T> & { wrap?: boolean }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosenChip = useRef<View>(null);
  const tapped = useRef<T>(undefined);

  // Only the chosen chip is measured: watching the place of each made a form slow to open.
  useEffect(() => {
    // A tapped chip is in sight already, and must not move from under the thumb.
    if (value !== tapped.current && row.current && scroller.current)
      chosenChip.current?.measureLayout(row.current, (x, _y, width) =>
        scroller.current?.scrollTo({ x: x + width > 280 ? x - 96 : 0, animated: false }),
      );
    tapped.current = undefined;
  }, [value]);
  function choose(option: T): void {
    if (option !== value) tapped.current = option;
    onChange(option);
  }

  const chips = (
    <View ref={row} role="radiogroup" aria-label={label} className={clsx('flex-row gap-2', wrap && 'flex-wrap')}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            ref={chosen ? chosenChip : undefined}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => choose(option.value)}
            className={clsx(
              'min-h-12 min-w-12 max-w-full items-center justify-center rounded-xl border-[1.5px] px-3.5 active:opacity-70',
              chosen ? 'border-brand bg-brand' : 'border-line bg-card',
            )}
          >
            <Text variant="chip" color={chosen ? 'card' : 'body'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0 web:![transform:none]"
    >
      {chips}
    </ScrollView>
  );
}
