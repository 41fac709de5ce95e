import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/common/Pressable';
import { SIGNS } from '@/calculators/plain/tape';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { fractionFor, type FractionKey, type TapeKey } from '@/functions/tape/press';
import { isSign } from '@/functions/tape/readTape';

import type { DecimalMark } from '@/types/measure';

export type PadKey = TapeKey | 'clear';

const FRACTIONS: FractionKey[] = ['/2', '/4', '/8', '/16'];

const ROWS: PadKey[][] = [
  [...FRACTIONS, 'clear'],
  ['7', '8', '9', 'ft', '/'],
  ['4', '5', '6', 'in', '*'],
  ['1', '2', '3', 'backspace', '-'],
  ['0', '.', '=', '+'],
];

function groundOf(key: PadKey): string {
  if (/^[\d.]$/.test(key)) return 'border-line bg-card';
  return key === 'clear' || key === 'backspace' || isSign(key) ? 'border-line bg-well' : 'border-tintLine bg-tint';
}

function Key({ name: key, label, onKey }: { name: PadKey; label: string; onKey: (key: PadKey) => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onKey(key)}
      className={`p-[3px] active:opacity-60 ${key === '0' ? 'w-2/5' : 'w-1/5'}`}
    >
      <View className={`flex-1 items-center justify-center rounded-md border ${groundOf(key)}`}>
        {key === 'backspace' ? (
          <Icon name="backspace-outline" size={24} color="heading" />
        ) : (
          <Text
            variant={key === 'clear' ? 'label' : key.length > 1 ? 'cardTitle' : 'tabTitle'}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

interface Props {
  /** The tape so far. */
  keys: readonly string[];
  mark: DecimalMark;
  onKey: (key: PadKey) => void;
}

/** Each fraction key shows what it will enter: 1/8 at first, and 3/8 once 3 has been tapped. */
export function Keypad({ keys, mark, onKey }: Props): ReactElement {
  const labels: Partial<Record<PadKey, string>> = { ...SIGNS, '.': mark, clear: 'Clear', backspace: 'Backspace' };
  for (const key of FRACTIONS) labels[key] = fractionFor(keys, key)?.split(' ').at(-1) ?? `1${key}`;
  return (
    <View className="max-h-[380px] min-h-[270px] w-full max-w-[560px] flex-[3] self-center px-[9px] pb-1">
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-1 flex-row">
          {row.map((key) => (
            <Key key={key} name={key} label={labels[key] ?? key} onKey={onKey} />
          ))}
        </View>
      ))}
    </View>
  );
}
