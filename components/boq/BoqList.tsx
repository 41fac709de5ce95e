import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { BODY } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useShowAdded } from '@/components/common/useShowAdded';
import { showLine } from '@/components/projects/paths';
import { staleIds } from '@/functions/billing/follow';
import { formatMoney } from '@/functions/billing/money';
import { useBasis } from '@/hooks/useBasis';
import type { OpenProject } from '@/stores/projects';
import { BoqRow } from './BoqRow';
import { listRows, type ListRow } from './listRows';

const CONTENT = { ...BODY, gap: 0, paddingTop: 4 };

interface Props extends Pick<OpenProject, 'project' | 'calculations'> {
  /** Scrolls away with the lines. */
  header: ReactElement;
  onPrice: (id: string) => void;
}

function SectionHeading({ name, sum }: { name: string; sum: string }): ReactElement {
  return (
    <View className="mb-1 mt-2 flex-row flex-wrap items-center justify-end gap-x-3 rounded-sm bg-line px-3 py-1.5">
      <Text role="heading" variant="cardTitle" className="shrink grow">
        {name}
      </Text>
      <Text variant="figure">{sum}</Text>
    </View>
  );
}

export function BoqList({ project, calculations, header, onPrice }: Props): ReactElement {
  const { id: projectId, currency } = project;
  const { decimalMark } = useBasis();
  const rows = listRows(project, calculations);
  const stale = staleIds(project, calculations);
  const showAdded = useShowAdded<ListRow>(project.items, (id) => rows.findIndex((row) => row.id === id));
  const open = (id: string): void => showLine(projectId, id);

  const draw = ({ item: row }: { item: ListRow }): ReactElement => (
    <View>
      {row.section && (
        <SectionHeading name={row.section.name} sum={formatMoney(row.section.sum, currency, decimalMark)} />
      )}
      {row.title !== undefined && (
        <Text variant="chip" color="secondary" numberOfLines={1} className="px-1 pb-1 pt-1.5">
          {row.title}
        </Text>
      )}
      <BoqRow
        item={row.item}
        number={row.number}
        line={row.line}
        currency={currency}
        stale={stale.has(row.id)}
        onOpen={open}
        onPrice={onPrice}
      />
    </View>
  );

  return (
    <FlatList
      {...showAdded}
      testID="boq"
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={draw}
      className="border-t border-line"
      contentContainerStyle={CONTENT}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardDismissMode="on-drag"
      ListHeaderComponentStyle={{ marginBottom: 4, gap: 4 }}
      ListHeaderComponent={header}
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
