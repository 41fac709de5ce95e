import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/common/Pressable';
import type { MeasureField } from '@/calculators/fields/types';
import { KEEP_FOCUS } from '@/components/common/KeyBar';
import { Text } from '@/components/common/Text';
import { UNITS, type UnitId } from '@/data/units';

interface Props {
  field: MeasureField;
  unit?: string;
  onChange: (unit: UnitId) => void;
}

/** The units of the system that the field is now in, largest first. */
export function UnitToggle({ field, unit, onChange }: Props): ReactElement {
  const current = unit as UnitId;
  const offered = Object.values(field.units).find((units) => units.includes(current)) ?? [
    current,
    ...field.units.metric.slice(0, 1),
  ];
  return (
    <View
      {...KEEP_FOCUS}
      role="radiogroup"
      aria-label={`${field.label} unit`}
      className="flex-row border-l border-line bg-page"
    >
      {[...offered]
        .sort((a, b) => UNITS[b].factor - UNITS[a].factor)
        .map((id) => (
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
}
