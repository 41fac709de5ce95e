import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { categoryLabel } from '@/calculators/records/material';
import { UnreadableNotice } from '@/components/backup/UnreadableNotice';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Row } from '@/components/common/Row';
import { BODY, Screen } from '@/components/common/Screen';
import { SearchBox } from '@/components/common/SearchBox';
import { TabHeader } from '@/components/common/TabHeader';
import { Text } from '@/components/common/Text';
import { formatRate } from '@/functions/billing/money';
import { formatNumber } from '@/functions/measure/format';
import { newId } from '@/functions/newId';
import { search } from '@/functions/search';
import { useBasis } from '@/hooks/useBasis';
import { useMaterials } from '@/stores/materials';
import type { Basis } from '@/types/basis';
import type { Material } from '@/types/material';
import { materialIcon } from './materialIcon';

const show = (id: string): void => router.navigate(`/library/${id}`);

function MaterialCard({ material, basis }: { material: Material; basis: Basis }): ReactElement {
  const { id, name, category, unit, unitPrice, density } = material;
  const { currency, decimalMark } = basis;
  const facts = [
    unitPrice ? `Per ${unit}` : 'No price',
    density ? `${formatNumber(density, decimalMark)} kg/m³` : categoryLabel(category),
  ];
  const price = unitPrice ? formatRate({ quantity: 1, rate: unitPrice }, currency, decimalMark) : undefined;
  return (
    <Card flush>
      <Row
        {...materialIcon(material)}
        title={name}
        subtitle={facts.join(' · ')}
        value={price}
        onPress={() => show(id)}
      />
    </Card>
  );
}

export function LibraryScreen(): ReactElement {
  const materials = useMaterials((store) => store.materials);
  const basis = useBasis();
  const [query, setQuery] = useState('');
  const found = search(materials, query, ({ name, category }) => `${name} ${category}`);
  const unpriced = found.length > 0 && materials.every(({ unitPrice }) => unitPrice === 0);
  return (
    <Screen
      overTabs
      header={
        <TabHeader
          icon="cube"
          title="Library"
          caption="Prices and densities"
          action={<Button kind="brand" icon="add" label="Add" onPress={() => show(newId())} />}
        >
          <SearchBox label="Search materials" value={query} onChange={setQuery} />
        </TabHeader>
      }
    >
      <FlatList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MaterialCard material={item} basis={basis} />}
        contentContainerStyle={[BODY, { gap: 8, paddingTop: 4 }]}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<UnreadableNotice kinds={['material']} />}
        ListEmptyComponent={
          <EmptyState icon="search" title="No material matches" text="Try part of its name, or add it." />
        }
        ListFooterComponent={
          unpriced ? (
            <Text color="secondary" className="p-3 text-center">
              Tap a material to give it a price, or add your own. Prices then fill in your bills by themselves.
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}
