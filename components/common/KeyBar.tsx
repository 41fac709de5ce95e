import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from './keyboard';
import { create } from 'zustand';
import { tapFeedback } from '@/services/haptics';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Typing {
  keys: readonly string[];
  insert: (key: string) => void;
}

const useTyping = create<{ typing?: Typing }>(() => ({}));

/** Shows a focused field's extra keys. The returned function takes them away. */
export function offerKeys(typing: Typing): () => void {
  useTyping.setState({ typing });
  return () => useTyping.setState((now) => (now.typing === typing ? { typing: undefined } : now));
}

const NAMES: Record<string, string> = { "'": 'ft', '"': 'in', ' ': 'space' };

/** The keys that a phone's number pad lacks, docked on top of it. */
export function KeyBar(): ReactElement | null {
  const { typing } = useTyping();
  const onThisScreen = useIsFocused();
  const keyboardUp = useKeyboardState(({ isVisible }) => isVisible);
  if (!typing || !onThisScreen) return null;
  const bar = (
    <View className="flex-row flex-wrap justify-center border-t border-line bg-well px-0.5">
      {typing.keys.map((key) => (
        <Pressable
          key={key}
          repeats
          role="button"
          aria-label={NAMES[key] ?? key}
          onPress={() => {
            tapFeedback();
            typing.insert(key);
          }}
          className="min-h-12 min-w-12 max-w-32 grow px-0.5 py-1 active:opacity-60"
        >
          <View className="grow items-center justify-center rounded-sm border border-line bg-card">
            <Text variant={key === ' ' ? 'chip' : 'cardTitle'}>{NAMES[key] ? `${NAMES[key]} ${key}`.trim() : key}</Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
  if (Platform.OS === 'web') return bar;
  return keyboardUp ? (
    <KeyboardStickyView style={{ position: 'absolute', left: 0, right: 0, bottom: 0, zIndex: 1 }}>
      {bar}
    </KeyboardStickyView>
  ) : null;
}
