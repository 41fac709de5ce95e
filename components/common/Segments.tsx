import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ChoiceProps } from './Chips';
import { steady } from './steady';
import { Text } from './Text';

/** Two to four choices in one track. */
export const Segments = steady(function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-md border border-line bg-well">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className="min-h-12 min-w-12 shrink grow p-[3px] active:opacity-70"
          >
            <View
              className={clsx('grow items-center justify-center rounded-[9px] px-1.5', chosen ? 'bg-brand' : 'bg-well')}
            >
              <Text variant="chip" color={chosen ? 'card' : 'secondary'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
});
