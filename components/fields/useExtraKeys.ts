import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { offerKeys } from '@/components/common/KeyBar';
import { useStableCallback } from '@/hooks/useStableCallback';
import { phoneDecimalMark } from '@/services/locale';
import type { TypedControl } from './controls';

/** Some Android number pads offer only a point, whatever the region. */
const lacksComma = ({ keyboard }: TypedControl): boolean =>
  keyboard === 'decimal' && Platform.OS !== 'ios' && phoneDecimalMark() === ',';

/** Puts a focused field's keys on the key bar. They type at the caret, which the returned handler follows. */
export function useExtraKeys(
  input: RefObject<TextInput | null>,
  control: TypedControl,
  focused: boolean,
  onText: (text: string) => void,
): TextInputProps['onSelectionChange'] {
  const { text } = control.entry;
  const caret = useRef<number>(undefined);
  const inserted = useRef<number>(undefined);
  const insert = useStableCallback((typed: string) => {
    const at = Math.min(caret.current ?? text.length, text.length);
    caret.current = inserted.current = at + typed.length;
    onText(text.slice(0, at) + typed + text.slice(at));
  });
  // Given new text, Android keeps the selection: the next digit would replace the text that was selected on focus.
  useEffect(() => {
    if (inserted.current !== undefined && Platform.OS !== 'web')
      input.current?.setSelection(inserted.current, inserted.current);
    inserted.current = undefined;
  }, [input, text]);

  const offered = focused ? [...control.keys, ...(lacksComma(control) ? [','] : [])].join('\n') : '';
  useEffect(() => (offered ? offerKeys({ keys: offered.split('\n'), insert }) : undefined), [offered, insert]);
  return ({ nativeEvent }) => void (caret.current = nativeEvent.selection.end);
}
