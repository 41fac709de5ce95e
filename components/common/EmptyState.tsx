import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconSquare, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** One line on what to do next. */
  text: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <IconSquare name={icon} size={84} />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-80 text-center">
        {text}
      </Text>
      <View className="mt-2 min-w-48 max-w-full gap-2">{children}</View>
    </View>
  );
}
