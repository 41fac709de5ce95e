import { clsx } from 'clsx';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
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
  /** Told where the chosen chip stands. */
  onPlaced: (place: LayoutRectangle) => void;
}

function Chip({ label, chosen, onPress, onPlaced }: ChipProps): ReactElement {
  const place = useRef<LayoutRectangle>(undefined);
  const tapped = useRef(false);
  const reveal = useEffectEvent(onPlaced);
  useEffect(() => {
    // A tapped chip is in sight already, and must not move from under the thumb.
    if (chosen && !tapped.current && place.current) reveal(place.current);
    tapped.current = false;
  }, [chosen]);
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={() => {
        tapped.current = !chosen;
        onPress();
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        place.current = layout;
        if (chosen) onPlaced(layout);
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

  const reveal = ({ x, width }: LayoutRectangle): void =>
    scroller.current?.scrollTo({ x: x + width > 280 ? x - 96 : 0, animated: false });
  const chips = (
    <View role="radiogroup" aria-label={label} className={clsx('flex-row gap-2', wrap && 'flex-wrap')}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          onPlaced={reveal}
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
      className="shrink-0 grow-0 web:!transform-none"
    >
      {chips}
    </ScrollView>
  );
}
