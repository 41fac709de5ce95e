import { AppState } from 'react-native';

/** Calls `listener` when the app leaves the screen, after which the system may end it without warning. */
export function onBackground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription?.remove();
}
