import type { ReactElement, ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  caption: string;
  icon: IconName;
  /** An image to show in the icon's place. */
  logoUri?: string;
  action?: ReactNode;
  /** Stands under the title, as a search box does. */
  children?: ReactNode;
}

export function TabHeader({ title, caption, icon, logoUri, action, children }: Props): ReactElement {
  return (
    <View className="gap-3 border-b border-line bg-card px-4 pb-3" style={{ paddingTop: useSafeAreaInsets().top + 12 }}>
      <View className="flex-row items-center gap-3">
        {logoUri ? (
          <Image aria-hidden source={{ uri: logoUri }} resizeMode="contain" style={{ width: 46, height: 46 }} />
        ) : (
          <View className="h-[46px] w-[46px] items-center justify-center rounded-md bg-brand">
            <Icon name={icon} size={24} color="card" />
          </View>
        )}
        <View className="flex-1">
          <Text role="heading" variant="tabTitle" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
