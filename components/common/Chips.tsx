import { clsx } from 'clsx';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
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

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** Asked to bring the chosen chip into sight. */
  onReveal: (chip: View) => void;
}

function Chip({ label, chosen, onPress, onReveal }: ChipProps): ReactElement {
  const box = useRef<View>(null);
  const tapped = useRef(false);
  const reveal = useEffectEvent(onReveal);
  useEffect(() => {
    // A tapped chip is in sight already, and must not move from under the thumb.
    if (chosen && !tapped.current && box.current) reveal(box.current);
    tapped.current = false;
  }, [chosen]);
  return (
    <Pressable
      ref={box}
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={() => {
        tapped.current = !chosen;
        onPress();
      }}
      className={clsx(
        'min-h-12 min-w-12 max-w-full items-center justify-center rounded-xl border-[1.5px] px-3.5 active:opacity-70',
        chosen ? 'border-brand bg-brand' : 'border-line bg-card',
      )}
    >
      <Text variant="chip" color={chosen ? 'card' : 'body'}>
        {label}
      </Text>
    </Pressable>
  );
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

  // Only the chosen chip is measured: watching the place of each made a form slow to open.
  const reveal = (chip: View): void => {
    if (wrap || !row.current) return;
    chip.measureLayout(row.current, (x, _y, width) =>
      scroller.current?.scrollTo({ x: x + width > 280 ? x - 96 : 0, animated: false }),
    );
  };
  const chips = (
    <View ref={row} role="radiogroup" aria-label={label} className={clsx('flex-row gap-2', wrap && 'flex-wrap')}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          onReveal={reveal}
        />
      ))}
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
