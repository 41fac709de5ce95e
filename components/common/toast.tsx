import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Pressable } from './Pressable';
import { useKeyboardState } from './keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast as sonner, Toaster } from 'sonner-native';
import { create } from 'zustand';
import type { Result } from '@/types/result';
import { Icon } from './Icon';
import { Text } from './Text';

interface Action {
  label: string;
  onPress: () => void;
}

let showing: string | number | undefined;

const useToasted = create(() => false);

/** Takes the toast away, as when its Undo no longer applies. */
export function dismissToast(): void {
  if (showing !== undefined) sonner.dismiss(showing);
  showing = undefined;
}

function show(failed: boolean, text: string, action?: Action): void {
  dismissToast();
  useToasted.setState(true);
  // A phone's screen reader does not speak a view for its role alone.
  AccessibilityInfo.announceForAccessibility(text);
  const act = (): void => {
    dismissToast();
    action?.onPress();
  };
  showing = sonner.custom(
    <View role={failed ? 'alert' : 'status'} className="w-full max-w-[560px] self-center px-4">
      <View className={`min-h-12 flex-row items-center gap-2 rounded-md pl-3 ${failed ? 'bg-error' : 'bg-heading'}`}>
        <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color="card" />
        <Text variant="label" color="card" className="flex-1 py-2 pr-3">
          {text}
        </Text>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={act}
            className="min-h-12 min-w-12 justify-center px-4 active:opacity-70"
          >
            <Text variant="label" color="tintLine">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>,
    { duration: failed || action ? 6000 : 2500 },
  );
}

export const toast = {
  done: (text: string, action?: Action): void => show(false, text, action),
  error: (text: string): void => show(true, text),
};

/** A result's value. A refusal is shown, and gives nothing. */
export function accepted<T>(result: Result<T>): T | undefined {
  if (!result.ok) toast.error(result.error);
  return result.ok ? result.value : undefined;
}

const useLift = create(() => 0);

/** Raises toasts over a bar that stands on this screen's footer. */
export function useToastsAbove(height: number): void {
  useFocusEffect(
    useCallback(() => {
      useLift.setState(height);
      return () => useLift.setState(0);
    }, [height]),
  );
}

/** Toasts stand clear of the footer and the tab bar, or of the keyboard and its extra keys. */
function PlacedToaster(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const lift = useLift();
  // On iOS the library's overlay is modal, and would hold VoiceOver for as long as a toast shows.
  return (
    <Toaster
      position="bottom-center"
      theme="light"
      fullWindowOverlay={false}
      offset={keyboard ? keyboard + 64 : bottom + 80 + lift}
    />
  );
}

/** The library is not loaded until the first toast. */
export const Toasts = (): ReactElement | null => (useToasted() ? <PlacedToaster /> : null);
