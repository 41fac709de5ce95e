import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { BODY } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { showLine } from '@/components/projects/paths';
import { isUnpriced } from '@/functions/billing/items';
import { counted } from '@/functions/measure/format';
import { useBasis } from '@/hooks/useBasis';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Calculation } from '@/types/calculation';
import type { BoqItem } from '@/types/project';
import { BoqRow } from './BoqRow';
import { amountText, workingText } from './labels';

const CONTENT = { ...BODY, gap: 0, paddingTop: 4 };

interface Props {
  projectId: string;
  items: BoqItem[];
  calculations: Calculation[];
  onPrice: (id: string) => void;
  onPriceAll: () => void;
}

export const BoqList = memo(function BoqList({
  projectId,
  items,
  calculations,
  onPrice,
  onPriceAll,
}: Props): ReactElement {
  const basis = useBasis();
  const titles = useMemo(
    () => new Map<string | undefined, string>(calculations.map(({ id, title }) => [id, title])),
    [calculations],
  );
  const unpriced = items.filter(isUnpriced).length;
  const open = useStableCallback((id: string) => showLine(projectId, id));

  const row = ({ item, index }: { item: BoqItem; index: number }): ReactElement => {
    const [title, above] = [item, items[index - 1]].map((each) => titles.get(each?.calculationId));
    const startsGroup = item.calculationId !== items[index - 1]?.calculationId;
    return (
      <BoqRow
        id={item.id}
        number={index + 1}
        description={item.description}
        working={workingText(item, basis)}
        amount={isUnpriced(item) ? undefined : amountText(item, basis)}
        heading={startsGroup ? (title ?? (above && 'Other lines')) : undefined}
        onOpen={open}
        onPrice={onPrice}
      />
    );
  };

  return (
    <FlatList
      testID="boq"
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={row}
      contentContainerStyle={CONTENT}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        unpriced > 1 ? (
          <View className="mb-1 flex-row items-center gap-2 rounded-md bg-warningTint pl-3">
            <Text color="warning" className="flex-1">
              {counted(unpriced, 'line', basis.decimalMark)} have no price
            </Text>
            <Button kind="plain" label="Price them" onPress={onPriceAll} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="receipt-outline"
          title="No lines yet"
          text="Tap Add to BOQ on any calculator, or add a line here."
        >
          <Button icon="cube-outline" label="From library" onPress={() => showLine(projectId, 'library')} />
        </EmptyState>
      }
    />
  );
});
