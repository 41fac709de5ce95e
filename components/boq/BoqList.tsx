import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { BODY } from '@/components/common/Screen';
import { useShowAdded } from '@/components/common/useShowAdded';
import { showLine } from '@/components/projects/paths';
import { headingsOf } from '@/functions/billing/headings';
import { isUnpriced } from '@/functions/billing/items';
import { counted } from '@/functions/measure/format';
import { useBasis } from '@/hooks/useBasis';
import type { Calculation } from '@/types/calculation';
import type { BoqItem } from '@/types/project';
import { BoqRow } from './BoqRow';
import { amountText, workingText } from './labels';
import { Prompt } from './Prompt';

const CONTENT = { ...BODY, gap: 0, paddingTop: 4 };

interface Props {
  projectId: string;
  items: BoqItem[];
  calculations: Calculation[];
  onPrice: (id: string) => void;
  onPriceAll: () => void;
}

export function BoqList({ projectId, items, calculations, onPrice, onPriceAll }: Props): ReactElement {
  const basis = useBasis();
  const headings = useMemo(() => headingsOf(items, calculations), [items, calculations]);
  const unpriced = items.filter(isUnpriced).length;
  const showAdded = useShowAdded<BoqItem>(items, (id) => items.findIndex((item) => item.id === id));
  const open = (id: string): void => showLine(projectId, id);

  const row = ({ item, index }: { item: BoqItem; index: number }): ReactElement => (
    <BoqRow
      id={item.id}
      number={index + 1}
      description={item.description}
      working={workingText(item, basis)}
      amount={isUnpriced(item) ? undefined : amountText(item, basis)}
      heading={headings[index]}
      onOpen={open}
      onPrice={onPrice}
    />
  );

  return (
    <FlatList
      {...showAdded}
      testID="boq"
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={row}
      className="border-t border-line"
      contentContainerStyle={CONTENT}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardDismissMode="on-drag"
      ListHeaderComponentStyle={{ marginBottom: 4 }}
      ListHeaderComponent={
        unpriced > 0 ? (
          <Prompt
            text={counted(unpriced, 'unpriced line', basis.decimalMark)}
            action={unpriced === 1 ? 'Price it' : 'Price them'}
            onPress={onPriceAll}
          />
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
}
