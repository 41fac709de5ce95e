import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Pressable } from '@/components/common/Pressable';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { shadows } from '@/constants/theme';

export const TABS = [
  { name: '(tabs)/(calculators)', label: 'Calculators', icon: 'calculator' },
  { name: '(tabs)/projects', label: 'Projects', icon: 'folder-open' },
  { name: '(tabs)/library', label: 'Library', icon: 'cube' },
  { name: '(tabs)/settings', label: 'Settings', icon: 'settings' },
] as const;

/** Shows on each tab's first screen. Inner screens give its room to their own footer. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const segments: string[] = useSegments();
  if (segments.length !== 2) return null;
  return (
    <View className="bg-page">
      <View
        role="tablist"
        className="flex-row justify-center rounded-t-xl border border-b-0 border-line bg-card px-2"
        style={{ paddingBottom: insets.bottom, boxShadow: shadows.tabBar }}
      >
        {TABS.map(({ name, label, icon }) => {
          const chosen = state.routes[state.index].name === name;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={chosen}
              onPress={() => {
                Keyboard.dismiss();
                navigation.navigate(name);
              }}
              className="max-w-40 grow items-center py-1.5 active:opacity-60"
            >
              <View
                collapsable={false}
                className={`h-[34px] w-[46px] items-center justify-center rounded-full ${chosen ? 'bg-tint' : 'bg-card'}`}
              >
                <Icon name={chosen ? icon : `${icon}-outline`} size={22} color={chosen ? 'deep' : 'secondary'} />
              </View>
              <Text variant="chip" color={chosen ? 'deep' : 'secondary'} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
