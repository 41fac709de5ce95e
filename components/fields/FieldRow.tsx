import { memo, useState, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { View, type TextInput } from 'react-native';
import type { Entry } from '@/types/measure';
import { ChoiceInput } from './ChoiceInput';
import type { Control } from './controls';
import { FieldNotes } from './FieldNotes';
import { TypedInput } from './TypedInput';

export interface FieldActions {
  onChange: (key: string, entry: Entry) => void;
  onActive: (key: string | undefined) => void;
  onNext: (key: string) => void;
  /** Handed each input, for the Next key of the field before. */
  onInput: (key: string, input: TextInput | null) => void;
}

/** An echo stands beside its label while both fit on one line, so that the box never moves under the thumb. */
const echoFits = ({ label, understood = '' }: Control, half: boolean): boolean =>
  label.length + understood.length <= (half ? 14 : 30);

/** One field or two halves. Their messages stand under both, where there is room to read them. */
export const FieldRow = memo(function FieldRow({
  controls,
  actions,
}: {
  controls: Control[];
  actions: FieldActions;
}): ReactElement {
  const [focused, setFocused] = useState<string>();
  const [inRow] = useState<FieldActions>({
    ...actions,
    onActive: (key) => {
      setFocused(key);
      actions.onActive(key);
    },
  });
  // A field that is taken away while it has the focus is never blurred.
  if (focused && !controls.some(({ key }) => key === focused)) setFocused(undefined);
  const half = controls.length > 1;
  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-2">
        {controls.map((control) =>
          control.kind === 'choice' ? (
            <ChoiceInput key={control.key} control={control} onChange={actions.onChange} />
          ) : (
            <TypedInput
              key={control.key}
              control={control}
              echo={echoFits(control, half) ? control.understood : undefined}
              half={half}
              focused={focused === control.key}
              actions={inRow}
            />
          ),
        )}
      </View>
      {controls.map((control) => (
        <FieldNotes
          key={control.key}
          control={control}
          echo={echoFits(control, half) ? undefined : control.understood}
          half={half}
          focused={focused === control.key}
          onChange={actions.onChange}
        />
      ))}
    </View>
  );
}, isEqual);
