// The router answers a browser's Back with a reset, which `usePreventRemove` cannot stop.
import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useStableCallback } from './useStableCallback';

let guard: { path: string; onBack: () => void } | undefined;

/** Call it before the router starts, since listeners on the window are told in the order that they were added. */
export function watchBrowserBack(): void {
  if (Platform.OS !== 'web') return;
  addEventListener('popstate', (event) => {
    if (!guard || location.pathname === guard.path) return;
    event.stopImmediatePropagation();
    history.forward();
    guard.onBack();
  });
}

/** Takes over a browser's Back button while this screen has the focus. */
export function useBrowserBack(handler: () => void): void {
  const path = usePathname();
  const onBack = useStableCallback(handler);
  useFocusEffect(
    useCallback(() => {
      const own = { path, onBack };
      guard = own;
      return () => {
        if (guard === own) guard = undefined;
      };
    }, [path, onBack]),
  );
}
