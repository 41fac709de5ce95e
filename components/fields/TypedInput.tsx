import { clsx } from 'clsx';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { Platform, View, type TextInput, type TextInputProps } from 'react-native';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import type { UnitId } from '@/data/units';
import { useSettled } from '@/hooks/useSettled';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { TypedControl } from './controls';
import type { FieldActions } from './FieldRow';
import { UnitStepper, UnitToggle } from './UnitToggle';
import { useExtraKeys } from './useExtraKeys';

interface Props {
  control: TypedControl;
  /** Stands beside the label. */
  echo?: string;
  half: boolean;
  focused: boolean;
  actions: FieldActions;
}

const LITERAL = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
const NUMBER_PAD = { ...LITERAL, selectTextOnFocus: Platform.OS !== 'web' };

const KEYBOARDS: Record<TypedControl['keyboard'], TextInputProps> = {
  numeric: { ...NUMBER_PAD, inputMode: 'numeric' },
  decimal: { ...NUMBER_PAD, inputMode: 'decimal' },
  literal: LITERAL,
  line: {},
  paragraph: {
    multiline: true,
    submitBehavior: 'newline',
    returnKeyType: 'default',
    style: { minHeight: 96, textAlignVertical: 'top' },
  },
};

/** A browser leaves a half-hidden field where it is, and its selectTextOnFocus acts on a timer that can swallow the first key. */
function focusInBrowser(input: HTMLInputElement): void {
  // By the next frame, the key bar has taken its room.
  requestAnimationFrame(() => input.scrollIntoView({ block: 'nearest' }));
  if (input.inputMode) input.select();
}

export const TypedInput = memo(function TypedInput({ control, echo, half, focused, actions }: Props): ReactElement {
  const { key, label, keyboard, cap, units, suffix } = control;
  const { text, unit } = control.entry;
  const { onChange, onActive, onNext, onInput } = actions;
  const input = useRef<TextInput>(null);
  const error = useSettled(control.error, text, focused);
  const changeText = (typed: string): void => onChange(key, { text: typed.slice(0, cap), unit });
  const changeUnit = useStableCallback((chosen: UnitId) => onChange(key, { text, unit: chosen }));
  const typing = useExtraKeys(input, control, focused, changeText);
  useEffect(() => {
    onInput(key, input.current);
    return () => onInput(key, null);
  }, [key, onInput]);

  const Units = half ? UnitStepper : UnitToggle;
  return (
    <View className="flex-1 gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {echo ? <Text variant="chip" color="deep">{`= ${echo}`}</Text> : null}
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
          placeholder={control.placeholder}
          autoFocus={control.autoFocus}
          returnKeyType={control.last ? 'done' : 'next'}
          submitBehavior="submit"
          blurOnSubmit={false}
          {...KEYBOARDS[keyboard]}
          {...typing}
          onSubmitEditing={keyboard === 'paragraph' ? undefined : () => onNext(key)}
          onFocus={({ target }) => {
            if (Platform.OS === 'web') focusInBrowser(target as unknown as HTMLInputElement);
            onActive(key);
          }}
          onBlur={() => onActive(undefined)}
        />
        {units && <Units label={label} units={units} unit={unit as UnitId} onChange={changeUnit} />}
        {suffix ? (
          <Text variant="label" color="secondary" className="max-w-[50%] self-center pr-3">
            {suffix}
          </Text>
        ) : null}
      </View>
    </View>
  );
}, isEqual);
