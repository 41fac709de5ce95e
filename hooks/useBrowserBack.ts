import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useStableCallback } from './useStableCallback';

/** Takes over a browser's Back button. The router answers that with a reset, which `usePreventRemove` cannot stop. */
export function useBrowserBack(onBack: () => void): void {
  const path = usePathname();
  const back = useStableCallback(onBack);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return undefined;
      const stay = (event: PopStateEvent): void => {
        if (location.pathname === path) return;
        event.stopImmediatePropagation();
        history.forward();
        back();
      };
      addEventListener('popstate', stay, { capture: true });
      return () => removeEventListener('popstate', stay, { capture: true });
    }, [path, back]),
  );
}
