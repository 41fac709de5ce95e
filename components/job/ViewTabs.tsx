import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Pressable } from '@/components/common/Pressable';
import { Text } from '@/components/common/Text';

interface Props<T> {
  names: readonly T[];
  chosen: T;
  onChoose: (name: T) => void;
}

/** Tabs that continue the header, and so take no room around them. */
export function ViewTabs<T extends string>({ names, chosen, onChoose }: Props<T>): ReactElement {
  return (
    <View role="tablist" aria-label="View" className="-mt-px flex-row justify-center border-b border-line bg-card">
      {names.map((name) => (
        <Pressable
          key={name}
          role="tab"
          aria-label={name}
          aria-selected={name === chosen}
          onPress={() => {
            Keyboard.dismiss();
            onChoose(name);
          }}
          className={clsx(
            'min-h-12 max-w-60 shrink grow items-center justify-center border-b-[3px] px-1 active:opacity-60',
            name === chosen ? 'border-brand' : 'border-transparent',
          )}
        >
          <Text variant="label" color={name === chosen ? 'deep' : 'secondary'} maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
