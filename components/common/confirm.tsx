import type { ReactElement } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  text: string;
  /** The label of the button that says yes. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

const useQuestion = create<{ asked?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

/** Asks in the app's own dialog, which works on every platform. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  // On a small phone the keyboard would cover the buttons.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ asked: undefined });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmDialog(): ReactElement | null {
  const { asked } = useQuestion();
  if (!asked) return null;
  const { title, text, action, cancel = 'Cancel', danger, answer } = asked;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View className="flex-1 items-center justify-center bg-heading/50 p-6">
        <View testID="confirm" className="w-full max-w-96 gap-2 rounded-xl bg-card p-6">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondary">{text}</Text>
          <View className="mt-3 flex-row gap-3">
            <Button grow label={cancel} onPress={() => answer(false)} />
            <Button grow kind={danger ? 'danger' : 'brand'} label={action} onPress={() => answer(true)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}
