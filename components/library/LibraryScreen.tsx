import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { UnreadableNotice } from '@/components/backup/UnreadableNotice';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Row } from '@/components/common/Row';
import { BODY, Screen } from '@/components/common/Screen';
import { SearchBox } from '@/components/common/SearchBox';
import { TabHeader } from '@/components/common/TabHeader';
import { Text } from '@/components/common/Text';
import { LibraryFiles } from '@/components/importing/LibraryFiles';
import { formatRate } from '@/functions/billing/money';
import { formatNumber } from '@/functions/measure/format';
import { newId } from '@/functions/newId';
import { search } from '@/functions/search';
import { useBasis } from '@/hooks/useBasis';
import { useMaterials } from '@/stores/materials';
import type { Material } from '@/types/material';
import type { DecimalMark } from '@/types/measure';
import { goodsText, pricesText } from './labels';
import { materialIcon } from './materialIcon';

const show = (id: string): void => router.navigate(`/library/${id}`);

function MaterialCard({ material, mark }: { material: Material; mark: DecimalMark }): ReactElement {
  const { id, name, unit, unitPrice, currency, density } = material;
  const facts = [
    currency === undefined ? 'No price' : `Per ${unit}`,
    pricesText(material),
    density && `${formatNumber(density, mark)} kg/m³`,
  ].filter(Boolean);
  const price = currency === undefined ? undefined : formatRate({ quantity: 1, rate: unitPrice }, currency, mark);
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
  const { decimalMark } = useBasis();
  const [query, setQuery] = useState('');
  const found = search(materials, query, (material) => `${material.name} ${material.category} ${goodsText(material)}`);
  const unpriced = found.length > 0 && materials.every(({ currency }) => currency === undefined);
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
        renderItem={({ item }) => <MaterialCard material={item} mark={decimalMark} />}
        contentContainerStyle={[BODY, { gap: 8, paddingTop: 4 }]}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-2">
            <UnreadableNotice kinds={['material']} />
            {!query && <LibraryFiles />}
          </View>
        }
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
