import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIGNS } from '@/calculators/plain/tape';
import { Icon } from '@/components/common/Icon';
import { Pressable } from '@/components/common/Pressable';
import { Text } from '@/components/common/Text';
import { fractionKeys, otherFractions } from '@/functions/tape/fractionKeys';
import type { TapeKey } from '@/functions/tape/press';
import { isSign } from '@/functions/tape/readTape';
import type { DecimalMark } from '@/types/measure';

export type PadKey = TapeKey | 'clear';

const ROWS: PadKey[][] = [
  ['7', '8', '9', 'ft', '/'],
  ['4', '5', '6', 'in', '*'],
  ['1', '2', '3', 'backspace', '-'],
  ['0', '.', '=', '+'],
];

const LABELS: Partial<Record<PadKey, string>> = { ...SIGNS, clear: 'Clear', backspace: 'Backspace' };

function groundOf(key: PadKey): string {
  if (/^[\d.]$/.test(key)) return 'border-line bg-card';
  return key === 'clear' || key === 'backspace' || isSign(key) ? 'border-line bg-well' : 'border-tintLine bg-tint';
}

interface KeyProps {
  name: PadKey;
  label?: string;
  /** One of as many as seven in a row. */
  small?: boolean;
  onKey: (key: PadKey) => void;
}

function Key({ name, label, small, onKey }: KeyProps): ReactElement {
  const text = label ?? LABELS[name] ?? name;
  const variant = small ? 'chip' : name === 'clear' ? 'label' : name.length > 1 ? 'cardTitle' : 'tabTitle';
  const size = small ? 'max-w-28 flex-1 px-px py-[3px]' : name === '0' ? 'w-2/5 p-[3px]' : 'w-1/5 p-[3px]';
  return (
    <Pressable
      repeats
      role="button"
      aria-label={text}
      onPress={() => onKey(name)}
      className={`active:opacity-60 ${size}`}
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
}

/** What the fraction just keyed can be changed to. */
export function OtherFractions({
  fraction,
  onKey,
}: { fraction: string } & Pick<KeyProps, 'onKey'>): ReactElement | null {
  const others = otherFractions(fraction);
  if (others.length === 0) return null;
  return (
    <View role="group" aria-label="Change the fraction" className="h-12 flex-row justify-center px-[9px]">
      {others.map((key) => (
        <Key key={key} small name={key} onKey={onKey} />
      ))}
    </View>
  );
}

interface Props extends Pick<KeyProps, 'onKey'> {
  /** Digits that wait to stand over a fraction's line. */
  top: string;
  mark: DecimalMark;
}

export function Keypad({ top, mark, onKey }: Props): ReactElement {
  return (
    <View className="max-h-[380px] min-h-[270px] w-full max-w-[560px] flex-[2] self-center px-[9px] pb-1">
      <View className="flex-1 flex-row">
        {fractionKeys(top).map((key, at) => (
          <Key key={at} name={key} onKey={onKey} />
        ))}
        <Key name="clear" onKey={onKey} />
      </View>
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-1 flex-row">
          {row.map((key) => (
            <Key key={key} name={key} label={key === '.' ? mark : undefined} onKey={onKey} />
          ))}
        </View>
      ))}
    </View>
  );
}
