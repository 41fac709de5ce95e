import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  banner: ReactNode;
  /** ToolButtons. */
  tools?: ReactNode;
  /** Stays in sight under the row. */
  children?: ReactNode;
}

/** A view's result and its actions, in one row over its list. */
export function BannerRow({ banner, tools, children }: Props): ReactElement {
  return (
    <View className="w-full max-w-[960px] gap-1 self-center px-3 py-1">
      <View className="flex-row gap-1">
        <View className="flex-1 justify-center">{banner}</View>
        {tools}
      </View>
      {children}
    </View>
  );
}
