import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { colors, fonts } from '@/constants/theme';
import { InSheet } from './Sheet';
import { MAX_FONT_SCALE } from './Text';

const STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingHorizontal: 12,
  paddingVertical: 12,
  fontFamily: fonts.medium,
  fontSize: 16,
  fontVariant: ['tabular-nums'],
  color: colors.heading,
  // The box around it shows the focus.
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** The bare input, to stand in a bordered row. A sheet rises with the keyboard only for its own input, which throws on the web. */
export function TextBox({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const inSheet = useContext(InSheet) && Platform.OS !== 'web';
  const Input = inSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return (
    <Input
      placeholderTextColor={colors.placeholder}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoComplete="off"
      style={[STYLE, !props.value && { fontFamily: fonts.regular }, style]}
      {...props}
    />
  );
}
