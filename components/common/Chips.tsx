import { clsx } from 'clsx';
import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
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
  const chips = (
    <View role="radiogroup" aria-label={label} className={clsx('flex-row gap-2', wrap && 'flex-wrap')}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              chosen &&
              scroller.current?.scrollTo({ x: layout.x + layout.width > 280 ? layout.x - 96 : 0, animated: false })
            }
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
      className="shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
