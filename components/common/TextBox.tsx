import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts } from '@/constants/theme';
import { endTyping, keepTyping } from '@/hooks/useAfterTyping';
import { InSheet } from './Sheet';
import { MAX_FONT_SCALE } from './Text';

const CONTAINED = { display: 'block', height: 48, width: '100%', contain: 'strict', scrollMarginBlock: '32px' };

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 12,
    // One font, empty or not: a change lays the input out again, and Android then selects what was just typed.
    fontFamily: fonts.medium,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    color: colors.heading,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A browser lays out the whole page at each key, unless the input is contained and is no flex item.
  contained: Platform.OS === 'web' ? (CONTAINED as object) : {},
});

/** A browser leaves a half-hidden field where it is, and its selectTextOnFocus acts on a timer that can swallow the first key. */
function focusInBrowser(input: HTMLInputElement, selects?: boolean): void {
  // By the next frame, the key bar has taken its room.
  requestAnimationFrame(() => input.scrollIntoView({ block: 'nearest' }));
  if (selects) input.select();
}

/** The bare input, to stand in a bordered row. A sheet rises with the keyboard only for its own input, which throws on the web. */
export function TextBox({
  style,
  value,
  onChangeText,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const inSheet = useContext(InSheet);
  // A sheet's content is drawn just after its owner. Given the old value meanwhile, a phone would put that back.
  const [keyed, setKeyed] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the owner's value arrives in the same second pass
  useLayoutEffect(() => setKeyed(undefined), [keyed]);
  const Input = inSheet && Platform.OS !== 'web' ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  const contained = Platform.OS === 'web' && !props.multiline;
  const input = (
    <Input
      placeholderTextColor={colors.placeholder}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoComplete="off"
      cssInterop={props.className === undefined ? false : undefined}
      style={[styles.input, contained && styles.contained, style]}
      value={keyed ?? value}
      onChangeText={(text) => {
        keepTyping();
        if (inSheet) setKeyed(text);
        onChangeText?.(text);
      }}
      selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
      onFocus={(event) => {
        if (Platform.OS === 'web') focusInBrowser(event.target as unknown as HTMLInputElement, selectTextOnFocus);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        endTyping();
        onBlur?.(event);
      }}
      {...props}
    />
  );
  if (!contained) return input;
  // At each key, a browser's autofill reads every field of the same form, or else of the whole page.
  return (
    <form className="min-w-0 flex-1 self-center" onSubmit={(event) => event.preventDefault()}>
      {input}
    </form>
  );
}
