import { createContext, use, useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { TextBox } from '@/components/common/TextBox';
import type { FieldActions, TypedControl } from './controls';
import { useExtraKeys } from './useExtraKeys';

/** Carries the text of the focused field straight to its box, so that a key draws nothing on the way. */
export const FocusedText = createContext('');

const LITERAL = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
const NUMBER_PAD = { ...LITERAL, selectTextOnFocus: true };

const KEYBOARDS: Record<TypedControl['keyboard'], TextInputProps> = {
  numeric: { ...NUMBER_PAD, inputMode: 'numeric' },
  decimal: { ...NUMBER_PAD, inputMode: 'decimal' },
  literal: LITERAL,
  line: {},
  wrapped: {
    multiline: true,
    style: { maxHeight: 160, textAlignVertical: 'top' },
    // A browser's box does not grow by itself, and takes Return for Next only where it may also blur.
    ...(Platform.OS === 'web' && { className: 'web:[field-sizing:content]', blurOnSubmit: true }),
  },
  paragraph: {
    multiline: true,
    submitBehavior: 'newline',
    returnKeyType: 'default',
    style: { minHeight: 96, textAlignVertical: 'top' },
  },
};

/** Half a row has just room for 24' 6 1/2". */
const { besideUnit } = StyleSheet.create({ besideUnit: { paddingRight: 0 } });

interface Props {
  control: TypedControl;
  actions: FieldActions;
}

export function FieldBox({ control, actions }: Props): ReactElement {
  const { key, label, unit, keyboard, cap, error } = control;
  const { onChange, onActive, onNext, onInput } = actions;
  const text = control.focused ? use(FocusedText) : control.text;
  const input = useRef<TextInput>(null);
  const typing = useExtraKeys(input, control, text, (typed) => onChange(key, { text: typed.slice(0, cap), unit }));
  useEffect(() => {
    onInput(key, input.current);
    return () => onInput(key, null);
  }, [key, onInput]);

  return (
    <TextBox
      ref={input}
      aria-label={label}
      aria-invalid={error !== undefined}
      accessibilityHint={error}
      value={text}
      placeholder={control.placeholder}
      autoFocus={control.autoFocus}
      returnKeyType={control.last ? 'done' : 'next'}
      submitBehavior="submit"
      blurOnSubmit={false}
      style={control.units ? besideUnit : undefined}
      {...KEYBOARDS[keyboard]}
      {...typing}
      onSubmitEditing={keyboard === 'paragraph' ? undefined : () => onNext(key)}
      onFocus={() => onActive(key, true)}
      onBlur={() => onActive(key, false)}
    />
  );
}
