import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Pressable } from '@/components/common/Pressable';
import { Text } from '@/components/common/Text';
import type { QuoteSheet } from './types';

const TOOLS: { sheet: QuoteSheet; label: string; icon: IconName }[] = [
  { sheet: 'sections', label: 'Sections', icon: 'layers-outline' },
  { sheet: 'markup', label: 'Markup', icon: 'pricetag-outline' },
  { sheet: 'purchases', label: 'To buy', icon: 'cart-outline' },
  { sheet: 'summary', label: 'Summary', icon: 'pie-chart-outline' },
];

/** One row that leads to all that a bill can do without. */
export function QuoteTools({ onOpen }: { onOpen: (sheet: QuoteSheet) => void }): ReactElement {
  return (
    <View className="flex-row overflow-hidden rounded-md border border-line bg-card">
      {TOOLS.map(({ sheet, label, icon }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => onOpen(sheet)}
          className="min-h-12 min-w-12 shrink grow items-center justify-center py-1 active:bg-tint"
        >
          <Icon name={icon} size={18} color="deep" />
          <Text variant="chip" color="deep">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
