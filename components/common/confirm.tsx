import type { ComponentProps, ReactElement } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Text } from './Text';

export interface Answer<T> {
  label: string;
  value: T;
  kind?: ComponentProps<typeof Button>['kind'];
}

interface Question<T> {
  title: string;
  text: string;
  /** Two stand side by side, and more stand one under another. */
  answers: readonly Answer<T>[];
}

interface Asked extends Question<unknown> {
  /** Takes the place of the chosen answer, or nothing if the dialog was dismissed. */
  settle: (at?: number) => void;
}

const useQuestion = create<{ asked?: Asked }>(() => ({}));

/** Asks in the app's own dialog, which works on every platform. A dismissed question gives nothing. */
export function choose<T>(question: Question<T>): Promise<T | undefined> {
  useQuestion.getState().asked?.settle();
  // On a small phone the keyboard would cover the buttons.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const settle = (at?: number): void => {
      useQuestion.setState({ asked: undefined });
      resolve(at === undefined ? undefined : question.answers[at].value);
    };
    useQuestion.setState({ asked: { ...question, settle } });
  });
}

interface YesOrNo {
  title: string;
  text: string;
  /** The label of the button that says yes. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export async function confirm({ action, cancel = 'Cancel', danger, ...words }: YesOrNo): Promise<boolean> {
  const answers: Answer<boolean>[] = [
    { label: cancel, value: false },
    { label: action, value: true, kind: danger ? 'danger' : 'brand' },
  ];
  return (await choose({ ...words, answers })) ?? false;
}

export function ConfirmDialog(): ReactElement | null {
  const { asked } = useQuestion();
  if (!asked) return null;
  const { title, text, answers, settle } = asked;
  const inRow = answers.length <= 2;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={() => settle()}
    >
      <View className="flex-1 items-center justify-center bg-heading/50 p-6">
        <View testID="confirm" className="max-h-[90%] w-full max-w-96 gap-2 rounded-xl bg-card p-6">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <ScrollView className="shrink grow-0">
            <Text color="secondary">{text}</Text>
            <View className={inRow ? 'mt-5 flex-row gap-3' : 'mt-5 gap-2'}>
              {answers.map(({ label, kind }, at) => (
                <Button key={at} grow={inRow} kind={kind} label={label} onPress={() => settle(at)} />
              ))}
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
