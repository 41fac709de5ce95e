import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { offerKeys } from '@/components/common/KeyBar';
import { useStableCallback } from '@/hooks/useStableCallback';
import { phoneDecimalMark } from '@/services/locale';
import type { TypedControl } from './controls';

/** Some Android number pads offer only a point, whatever the region. */
const lacksComma = (keyboard: TypedControl['keyboard']): boolean =>
  keyboard === 'decimal' && Platform.OS !== 'ios' && phoneDecimalMark() === ',';

/**
 * Puts a focused field's keys on the key bar. They type at the caret, which the returned handlers follow.
 * After a preset or a cure has changed the text, the caret stands at its end.
 */
export function useExtraKeys(
  input: RefObject<TextInput | null>,
  control: TypedControl,
  text: string,
  onText: (text: string) => void,
): Required<Pick<TextInputProps, 'onChangeText' | 'onSelectionChange'>> {
  const { focused, keyboard } = control;
  const caret = useRef<number>(undefined);
  /** The text that the keyboard last gave, and where a key of the bar wants the caret. */
  const keyed = useRef<{ text: string; caret?: number }>({ text });
  const insert = useStableCallback((key: string) => {
    const at = Math.min(caret.current ?? text.length, text.length);
    keyed.current = { text: text.slice(0, at) + key + text.slice(at), caret: at + key.length };
    onText(keyed.current.text);
  });
  // Given new text, Android keeps the selection: the next digit would replace the text that was selected on focus.
  useEffect(() => {
    const at = keyed.current.text === text ? keyed.current.caret : text.length;
    keyed.current = { text };
    if (at === undefined || !focused) return;
    caret.current = at;
    if (Platform.OS === 'web') (input.current as unknown as HTMLInputElement | null)?.setSelectionRange(at, at);
    else input.current?.setSelection(at, at);
  }, [input, text, focused]);

  const ownKeys = control.keys.join('\n');
  useEffect(() => {
    const keys = focused ? [...ownKeys.split('\n').filter(Boolean), ...(lacksComma(keyboard) ? [','] : [])] : [];
    return keys.length > 0 ? offerKeys({ keys, insert }) : undefined;
  }, [focused, keyboard, ownKeys, insert]);
  return {
    onChangeText: (typed) => {
      keyed.current = { text: typed };
      onText(typed);
    },
    onSelectionChange: ({ nativeEvent }) => void (caret.current = nativeEvent.selection.end),
  };
}
