import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View, type TextInput, type TextInputProps } from 'react-native';
import type { ChoiceField, Field } from '@/calculators/fields/types';
import { Chips } from '@/components/common/Chips';
import { offerKeys } from '@/components/common/KeyBar';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { useSettled } from '@/hooks/useSettled';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Entry } from '@/types/measure';
import { UnitToggle } from './UnitToggle';

type TypedField = Exclude<Field, ChoiceField>;

interface Props {
  field: TypedField;
  text: string;
  unit?: string;
  error?: string;
  doubt?: string;
  understood?: string;
  last: boolean;
  autoFocus: boolean;
  onChange: (key: string, entry: Entry) => void;
  onActive?: (key: string | undefined) => void;
  onNext: (key: string) => void;
  /** Handed the input, for the Next key of the field before. */
  onInput: (key: string, input: TextInput | null) => void;
}

const TAPE_KEYS = ["'", '"', ' ', '/', '+'];

function keysOf(field: TypedField, unit?: string): readonly string[] {
  if (field.kind === 'text') return field.keys ?? [];
  if (field.kind === 'number') return (field.min ?? 0) < 0 ? ['-'] : [];
  return unit === 'ft' || unit === 'in' ? TAPE_KEYS : [];
}

function keyboardOf(field: TypedField): TextInputProps {
  const literal = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
  if (field.kind !== 'text' || field.keys)
    return {
      ...literal,
      inputMode: field.kind === 'count' ? 'numeric' : 'decimal',
      selectTextOnFocus: Platform.OS !== 'web',
    };
  if (field.multiline)
    return {
      multiline: true,
      submitBehavior: 'newline',
      returnKeyType: 'default',
      style: { minHeight: 96, textAlignVertical: 'top' },
    };
  return field.literal ? literal : {};
}

/** A browser leaves a half-hidden field where it is, and its selectTextOnFocus acts on a timer that can swallow the first key. */
function focusInBrowser(input: HTMLInputElement, { kind }: TypedField): void {
  input.scrollIntoView({ block: 'nearest' });
  if (kind !== 'text') input.select();
}

export function TypedInput(props: Props): ReactElement {
  const { field, text, unit, understood, last, autoFocus, onChange, onActive, onNext, onInput } = props;
  const { key, label, presets } = field;
  const input = useRef<TextInput>(null);
  const caret = useRef<number>(undefined);
  const inserted = useRef<number>(undefined);
  const [focused, setFocused] = useState(false);
  const error = useSettled(props.error, text, focused);
  const doubt = useSettled(props.doubt, text, focused);

  const insert = useStableCallback((typed: string) => {
    const at = Math.min(caret.current ?? text.length, text.length);
    caret.current = inserted.current = at + typed.length;
    onChange(key, { text: text.slice(0, at) + typed + text.slice(at), unit });
  });
  // Given new text, Android keeps the selection: the next digit would replace the text that was selected on focus.
  useEffect(() => {
    if (inserted.current !== undefined && Platform.OS !== 'web')
      input.current?.setSelection(inserted.current, inserted.current);
    inserted.current = undefined;
  }, [text]);
  const changeUnit = (chosen: string): void => onChange(key, { text, unit: chosen });
  const keys = keysOf(field, unit).join('');
  useEffect(
    () => (focused && keys ? offerKeys({ owner: input, keys: [...keys], insert }) : undefined),
    [focused, keys, insert],
  );
  useEffect(() => {
    onInput(key, input.current);
    return () => onInput(key, null);
  }, [key, onInput]);

  const focus = (now: boolean): void => {
    setFocused(now);
    onActive?.(now ? key : undefined);
  };
  const message = error ?? doubt ?? field.help;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {understood !== undefined && (
          <Text variant="chip" color="deep">
            {`= ${understood}`}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'flex-row overflow-hidden rounded-md border-[1.5px] bg-card',
          error ? 'border-error' : focused ? 'border-deep' : 'border-fieldLine',
        )}
      >
        <TextBox
          ref={input}
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error}
          value={text}
          placeholder={field.placeholder}
          autoFocus={autoFocus}
          returnKeyType={last ? 'done' : 'next'}
          submitBehavior="submit"
          blurOnSubmit={false}
          {...keyboardOf(field)}
          onChangeText={(typed) => onChange(key, { text: typed, unit })}
          onSelectionChange={({ nativeEvent: { selection } }) => (caret.current = selection.end)}
          onSubmitEditing={field.kind === 'text' && field.multiline ? undefined : () => onNext(key)}
          onFocus={({ target }) => {
            if (Platform.OS === 'web') focusInBrowser(target as unknown as HTMLInputElement, field);
            focus(true);
          }}
          onBlur={() => focus(false)}
        />
        {field.kind === 'measure' && <UnitToggle field={field} unit={unit} onChange={changeUnit} />}
        {field.kind === 'number' && field.suffix ? (
          <Text variant="label" color="secondary" className="max-w-[50%] self-center px-3">
            {field.suffix}
          </Text>
        ) : null}
      </View>
      {message ? (
        <Text
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'error' : doubt ? 'warning' : undefined}
        >
          {message}
        </Text>
      ) : null}
      {presets && presets.length > 0 && (
        <View className="mt-1">
          <Chips
            label={`${label} presets`}
            options={presets.map((preset, at) => ({ value: String(at), label: preset.label }))}
            value={String(presets.findIndex(({ entry }) => entry.text === text.trim() && entry.unit === unit))}
            onChange={(at) => onChange(key, presets[Number(at)].entry)}
          />
        </View>
      )}
    </View>
  );
}
