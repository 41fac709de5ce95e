import type { ReactElement, Ref } from 'react';
import {
  Platform,
  // eslint-disable-next-line no-restricted-imports -- this is the wrapper that the rule asks for
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from 'react-native';
import { DOUBLE_TAP } from '@/constants/touch';
import { endTyping, keepTyping } from '@/hooks/useAfterTyping';

interface Tap {
  x: number;
  y: number;
  time: number;
  repeats: boolean;
}

/** One for the whole app, since the second tap often lands on a control that the first has put under the finger. */
let lastTap: Tap | undefined;

/** A press from a keyboard or a screen reader has no place. The time is the touch's own, however long the app was busy. */
function readTap(event: GestureResponderEvent | undefined, repeats: boolean): Tap | undefined {
  if (!event?.nativeEvent?.pageX) return undefined;
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { x: pageX, y: pageY, time: timestamp, repeats };
}

const isDoubleTap = (first: Tap, second: Tap): boolean =>
  !(first.repeats && second.repeats) &&
  Math.abs(second.time - first.time) < DOUBLE_TAP.ms &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP.points;

/** Says whether a press counts, and takes note of one that does. */
function admitPress(event: GestureResponderEvent | undefined, repeats: boolean): boolean {
  const tap = readTap(event, repeats);
  if (tap && lastTap && isDoubleTap(lastTap, tap)) return false;
  lastTap = tap;
  if (repeats) keepTyping();
  else endTyping();
  return true;
}

/** A phone's field keeps the focus under a tap. A browser's would lose it, and the page would shift before the tap ends. */
const KEEP_FOCUS: object = Platform.OS === 'web' ? { onMouseDown: (event: Event) => event.preventDefault() } : {};

interface Props extends PressableProps {
  ref?: Ref<View>;
  /** A key, which counts however soon it follows another key. */
  repeats?: boolean;
}

/** Everything that can be tapped is one of these, so a double tap acts once. */
export function Pressable({ repeats = false, onPress, ...props }: Props): ReactElement {
  return (
    <NativePressable {...KEEP_FOCUS} {...props} onPress={(event) => admitPress(event, repeats) && onPress?.(event)} />
  );
}
