import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardProvider } from '@/components/common/keyboard';
import { ConfirmDialog } from '@/components/common/confirm';
import { UnderSheets } from '@/components/common/Sheet';
import { SheetLayer } from '@/components/common/SheetLayer';
import { Toasts } from '@/components/common/toast';
import { boot } from '@/stores/boot';
import { AppTabs } from './AppTabs';
import { GestureHandlerRootView } from './gestures';

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored settings are in. */
export function AppRoot(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font });
  const [booted, setBooted] = useState(false);
  const ready = booted && (fontsLoaded || fontError !== null);
  useEffect(() => void boot().then(() => setBooted(true)), []);
  useEffect(() => (ready ? hide() : undefined), [ready]);
  if (!ready) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <UnderSheets>
          <AppTabs />
        </UnderSheets>
        <SheetLayer />
        <ConfirmDialog />
        <Toasts />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
