import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrowserBack } from '@/hooks/useBrowserBack';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Takes over the back button, the back gesture, Android's key and a browser's Back, as for an editor within a screen. */
  onBack?: () => void;
  /** Actions at the right. */
  children?: ReactNode;
}

export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

function BackGuard({ onBack }: { onBack: () => void }): null {
  const navigation = useNavigation();
  useBrowserBack(onBack);
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP' ? onBack() : navigation.dispatch(action),
  );
  return null;
}

export function StackHeader({ title, subtitle, onBack, children }: Props): ReactElement {
  return (
    <View
      className="flex-row items-center gap-2 border-b border-line bg-card px-3 pb-1"
      style={{ paddingTop: useSafeAreaInsets().top + 4 }}
    >
      {onBack && <BackGuard onBack={onBack} />}
      <IconButton icon="arrow-back" label="Back" onPress={onBack ?? goBack} />
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
