import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';

/** Screens draw their own headers. `global.css` finds a stack's covered screens by its class. */
export function ScreenStack(): ReactElement {
  return (
    <View className="screen-stack flex-1">
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
    </View>
  );
}
