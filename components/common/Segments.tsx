import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, Platform, View, type ViewStyle } from 'react-native';
import { Pressable } from './Pressable';
import { colors, radii } from '@/constants/theme';
import type { ChoiceProps } from './Chips';
import { Text } from './Text';

const INSET = 3;
const THUMB: ViewStyle = {
  position: 'absolute',
  top: INSET,
  right: INSET,
  bottom: INSET,
  left: INSET,
  borderRadius: radii.md - INSET,
  backgroundColor: colors.brand,
};
const SLIDE = { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' };

/** Two to four choices in one track. The thumb belongs to the chosen one, and slides there from the last. */
export function Segments<T extends string>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  const places = useRef(new Map<T | undefined, number>());
  const last = useRef(value);
  useLayoutEffect(() => {
    const [from, to] = [places.current.get(last.current), places.current.get(value)];
    last.current = value;
    if (from === undefined || to === undefined || from === to) return;
    offset.setValue(from - to);
    Animated.timing(offset, SLIDE).start();
  }, [value, offset]);

  return (
    <View role="tablist" aria-label={label} className="flex-row overflow-hidden rounded-md border border-line bg-well">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => places.current.set(option.value, nativeEvent.layout.x)}
            className="min-h-12 min-w-12 shrink grow items-center justify-center px-[9px] py-[3px] active:opacity-70"
          >
            {chosen && <Animated.View style={[THUMB, { transform: [{ translateX: offset }] }]} />}
            <Text variant="chip" color={chosen ? 'card' : 'secondary'} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
