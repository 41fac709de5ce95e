import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { ChoiceInput } from './ChoiceInput';
import type { Control, FieldActions } from './controls';
import { FieldNotes } from './FieldNotes';
import { TypedInput } from './TypedInput';

/** A row's echoes stand beside their labels while all fit there, and else under their boxes, which must not move. */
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
  const beside = controls.every((control) => echoFits(control, half));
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
              echo={beside ? control.understood : undefined}
              half={half}
              actions={actions}
            />
          ),
        )}
      </View>
      {!beside && (
        <View className="flex-row gap-2">
          {controls.map(({ key, understood }) => (
            <Text key={key} variant="chip" color="deep" className="flex-1">
              {understood && `= ${understood}`}
            </Text>
          ))}
        </View>
      )}
      {controls.map((control) => (
        <FieldNotes key={control.key} control={control} half={half} onChange={actions.onChange} />
      ))}
    </View>
  );
}, isEqual);
