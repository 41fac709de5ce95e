import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import type { UnitId } from '@/data/units';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { FieldActions, TypedControl } from './controls';
import { FieldBox } from './FieldBox';
import { UnitStepper, UnitToggle } from './UnitToggle';

interface Props {
  control: TypedControl;
  /** Stands beside the label. */
  echo?: string;
  half: boolean;
  actions: FieldActions;
}

/** A label, and under it the box with its unit. */
export const TypedInput = memo(function TypedInput({ control, echo, half, actions }: Props): ReactElement {
  const { key, label, unit, focused, error, units, suffix } = control;
  const changeUnit = useStableCallback((chosen: UnitId) => actions.onUnit(key, chosen));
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
          'flex-row rounded-md border-[1.5px] bg-card',
          // Only the toggle reaches the corners, and a rounded clip costs at every paint.
          units && !half && 'overflow-hidden',
          error ? 'border-error' : focused ? 'border-deep' : 'border-fieldLine',
        )}
      >
        <FieldBox control={control} actions={actions} />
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
