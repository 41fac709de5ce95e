import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/common/Pressable';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';

interface Props {
  id: string;
  number: number;
  description: string;
  /** Quantity, unit and rate. */
  working: string;
  /** Left out while the line is unpriced. */
  amount?: string;
  /** The title of the calculation that the lines from here on came from. */
  heading?: string;
  onOpen: (id: string) => void;
  onPrice: (id: string) => void;
}

/** Takes plain text, so that saving one line redraws no other. */
export function BoqRow({ id, number, description, working, amount, heading, onOpen, onPrice }: Props): ReactElement {
  return (
    <View testID="boq-line" className="pb-1.5">
      {heading !== undefined && (
        <Text variant="chip" color="secondary" numberOfLines={1} className="px-1 pb-1 pt-1.5">
          {heading}
        </Text>
      )}
      <View className="flex-row items-center overflow-hidden rounded-md border border-line bg-card">
        <View className="min-h-14 flex-1 flex-row items-center gap-2 px-3 py-2">
          <Text variant="caption" className="min-w-4">
            {number}
          </Text>
          <View className="flex-1">
            <Text variant="label" color="heading">
              {description}
            </Text>
            <Text variant="caption" color={amount ? undefined : 'warning'}>
              {working}
            </Text>
          </View>
          {amount !== undefined && (
            <Text variant="figure" className="max-w-[55%] text-right">
              {amount}
            </Text>
          )}
          <PressCover label={description} hint={`${working}, ${amount ?? 'unpriced'}`} onPress={() => onOpen(id)} />
        </View>
        {amount === undefined && (
          <Pressable
            role="button"
            aria-label={`Price ${description}`}
            onPress={() => onPrice(id)}
            className="min-w-16 items-center justify-center self-stretch bg-warningTint px-4 active:opacity-70"
          >
            <Text variant="label" color="warning">
              Price
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
