import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SIGNS } from '@/calculators/plain/tape';
import { Icon } from '@/components/common/Icon';
import { Pressable } from '@/components/common/Pressable';
import { Text } from '@/components/common/Text';
import { useToastsAbove } from '@/components/common/toast';
import { fractionRow, sixteenthKey } from '@/functions/tape/fractionKeys';
import type { TapeKey } from '@/functions/tape/press';
import { isSign } from '@/functions/tape/readTape';
import type { DecimalMark } from '@/types/measure';

const rowsWith = (sixteenth: TapeKey): TapeKey[][] => [
  ['7', '8', '9', 'ft', '/'],
  ['4', '5', '6', 'in', '*'],
  ['1', '2', '3', sixteenth, '-'],
  ['0', '.', 'backspace', '=', '+'],
];

const LABELS: Partial<Record<TapeKey, string>> = { ...SIGNS, backspace: 'Backspace' };

function groundOf(key: TapeKey): string {
  if (/^[\d.]$/.test(key)) return 'border-line bg-card';
  return key === 'backspace' || isSign(key) ? 'border-line bg-well' : 'border-tintLine bg-tint';
}

interface KeyProps {
  name: TapeKey;
  label?: string;
  /** One of seven in a row. */
  small?: boolean;
  onKey: (key: TapeKey) => void;
}

const Key = memo(function Key({ name, label, small, onKey }: KeyProps): ReactElement {
  const text = label ?? LABELS[name] ?? name;
  const variant = small ? (name.length > 3 ? 'chip' : 'label') : name.length > 1 ? 'cardTitle' : 'tabTitle';
  return (
    <Pressable
      repeats
      role="button"
      aria-label={text}
      onPress={() => onKey(name)}
      className={`flex-1 py-[3px] active:opacity-60 ${small ? 'px-0.5' : 'px-[3px]'}`}
    >
      <View className={`flex-1 items-center justify-center rounded-md border ${groundOf(name)}`}>
        {name === 'backspace' ? (
          <Icon name="backspace-outline" size={24} color="heading" />
        ) : (
          <Text variant={variant} maxFontSizeMultiplier={small ? 1.15 : 1.3}>
            {text}
          </Text>
        )}
      </View>
    </Pressable>
  );
});

interface Props extends Pick<KeyProps, 'onKey'> {
  /** Digits that wait to stand over a fraction's line. */
  top: string;
  /** The fraction that has just been keyed. */
  fraction: string;
  mark: DecimalMark;
}

export function Keypad({ top, fraction, mark, onKey }: Props): ReactElement {
  const [height, setHeight] = useState(0);
  useToastsAbove(height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="max-h-[380px] min-h-[270px] w-full max-w-[560px] flex-[2] self-center px-[9px] pb-1"
    >
      <View className="flex-1 flex-row px-px">
        {fractionRow(fraction).map((key, at) => (
          <Key key={at} small name={key} onKey={onKey} />
        ))}
      </View>
      {rowsWith(sixteenthKey(top)).map((row) => (
        <View key={row[0]} className="flex-1 flex-row">
          {row.map((key, at) => (
            <Key key={at} name={key} label={key === '.' ? mark : undefined} onKey={onKey} />
          ))}
        </View>
      ))}
    </View>
  );
}
