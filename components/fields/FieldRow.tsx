import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { ChoiceInput } from './ChoiceInput';
import type { Control, FieldActions } from './controls';
import { FieldNotes } from './FieldNotes';
import { TypedInput } from './TypedInput';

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
              actions={actions}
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
          onChange={actions.onChange}
        />
      ))}
    </View>
  );
}, isEqual);
