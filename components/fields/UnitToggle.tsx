import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Pressable } from '@/components/common/Pressable';
import { Text } from '@/components/common/Text';
import { UNITS, type UnitId } from '@/data/units';

interface Props {
  /** The field's label. */
  label: string;
  units: readonly UnitId[];
  unit: UnitId;
  onChange: (unit: UnitId) => void;
}

const largestFirst = (units: readonly UnitId[]): UnitId[] =>
  [...units].sort((a, b) => UNITS[b].factor - UNITS[a].factor);

/** Each unit, side by side. */
export const UnitToggle = memo(function UnitToggle({ label, units, unit, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={`${label} unit`} className="flex-row border-l border-line bg-page">
      {largestFirst(units).map((id) => (
        <Pressable
          key={id}
          role="radio"
          aria-label={UNITS[id].symbol}
          aria-checked={id === unit}
          onPress={() => onChange(id)}
          className="min-h-12 min-w-12 p-1 active:opacity-60"
        >
          <View
            className={clsx(
              'grow items-center justify-center rounded-sm border px-1',
              id === unit ? 'border-deep bg-tint' : 'border-page bg-page',
            )}
          >
            <Text variant="chip" color={id === unit ? 'deep' : 'secondary'}>
              {UNITS[id].symbol}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}, isEqual);

/** One key for half a row. It steps up through the units and round again, so metres are one tap from millimetres. */
export const UnitStepper = memo(function UnitStepper({ label, units, unit, onChange }: Props): ReactElement {
  const ordered = largestFirst(units);
  const next = ordered.at(ordered.indexOf(unit) - 1)!;
  return (
    <Pressable
      repeats={units.length > 2}
      role="button"
      aria-label={`${label} unit: ${UNITS[unit].symbol}`}
      accessibilityHint={`Changes to ${UNITS[next].symbol}`}
      onPress={() => onChange(next)}
      className="min-h-12 min-w-12 py-1 pl-0.5 pr-1 active:opacity-60"
    >
      <View className="grow items-center justify-center rounded-sm bg-tint px-1">
        <Text variant="chip" color="deep">
          {UNITS[unit].symbol}
        </Text>
        {units.length > 1 && <Icon name="swap-horizontal" size={12} color="deep" />}
      </View>
    </Pressable>
  );
}, isEqual);
