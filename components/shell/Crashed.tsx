import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { goBack } from '@/components/common/StackHeader';

/** Stands in for a screen that threw. */
export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View className="flex-1 bg-page">
      <EmptyState icon="warning-outline" title="This screen stopped working" text="Your saved work is safe.">
        <Button kind="brand" label="Go back" onPress={goBack} />
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
