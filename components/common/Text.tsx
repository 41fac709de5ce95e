import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, type ColorName } from '@/constants/theme';

const type = (fontFamily: string, fontSize: number, lineHeight: number, color: ColorName): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  color: colors[color],
});

// Inter's tabular set also widens hyphens and colons, so only the variants for figures take it.
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

/** With Inter's narrow space, 1 1/2 would read as 11/2. */
const WIDE_SPACES: TextStyle = { ...TABULAR, letterSpacing: 0.3 };

const VARIANTS = StyleSheet.create({
  headline: { ...type(fonts.bold, 30, 36, 'heading'), ...TABULAR },
  tabTitle: type(fonts.bold, 22, 28, 'heading'),
  title: type(fonts.bold, 18, 22, 'heading'),
  cardTitle: type(fonts.bold, 16, 22, 'heading'),
  figure: { ...type(fonts.bold, 16, 22, 'heading'), ...TABULAR },
  label: type(fonts.medium, 14, 20, 'body'),
  body: type(fonts.regular, 14, 20, 'body'),
  chip: type(fonts.medium, 13, 18, 'body'),
  caption: type(fonts.regular, 13, 18, 'secondary'),
  eyebrow: { ...type(fonts.bold, 12, 16, 'secondary'), textTransform: 'uppercase', letterSpacing: 0.5 },
});

const inks: Partial<Record<ColorName, TextStyle>> = {};

/** A browser compiles a registered style once, and an inline one at every draw. */
const inkOf = (name: ColorName): TextStyle => (inks[name] ??= StyleSheet.create({ ink: { color: colors[name] } }).ink);

/** The system's text size is followed up to this factor. */
export const MAX_FONT_SCALE = 1.6;

interface Props extends Omit<TextProps, 'onPress'> {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** It holds a mixed number. Only needed where its child is not a plain string. */
  mixed?: boolean;
}

export const hasMixedNumber = (text: unknown): boolean => typeof text === 'string' && /\d \d+\//.test(text);

export const Text = memo(function Text({ variant = 'body', color, mixed, style, ...props }: Props): ReactElement {
  const fraction = mixed ?? hasMixedNumber(props.children);
  return (
    <NativeText
      // Most text has no class, and is then spared NativeWind's wrapper.
      cssInterop={props.className === undefined ? false : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[VARIANTS[variant], fraction && WIDE_SPACES, color && inkOf(color), style]}
      {...props}
    />
  );
});
