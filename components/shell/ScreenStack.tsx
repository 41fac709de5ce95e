import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';

/** Screens draw their own headers. */
export function ScreenStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />;
}
