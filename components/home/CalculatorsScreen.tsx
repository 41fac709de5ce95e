import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { catalogue, searchCalculators } from '@/calculators/catalogue';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { SearchBox } from '@/components/common/SearchBox';
import { TabHeader } from '@/components/common/TabHeader';
import { Text } from '@/components/common/Text';
import { WIDE_SCREEN } from '@/constants/theme';
import { useLogo } from '@/hooks/useLogo';
import { useCustomCalcs } from '@/stores/customCalcs';
import { useSettings } from '@/stores/settings';
import { CalculatorTile, IconTile } from './Tile';

export function CalculatorsScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const companyName = useSettings(({ settings }) => settings.companyName);
  const logo = useLogo();
  const customCalcs = useCustomCalcs((store) => store.customCalcs);
  const calculators = useMemo(() => catalogue(customCalcs), [customCalcs]);
  const columns = useWindowDimensions().width >= WIDE_SCREEN ? 6 : 3;
  const searching = query.trim() !== '';
  const groups = searchCalculators(calculators, query).filter((found) => found.calculators.length > 0 || !searching);
  const create = (): void => router.push('/custom/new');

  return (
    <Screen
      overTabs
      header={
        <TabHeader
          icon="construct"
          logoUri={logo}
          title={companyName || 'Calculators'}
          caption="Size it, price it, send the bill"
        >
          <SearchBox label="Search calculators" value={query} onChange={setQuery} />
        </TabHeader>
      }
    >
      <ScrollBody>
        {groups.map(({ group, calculators: members }) => (
          <View key={group} className="gap-1">
            <Text role="heading" variant="eyebrow" className="px-1">
              {group}
            </Text>
            <View className="-mx-1 flex-row flex-wrap">
              {members.map((calculator) => (
                <CalculatorTile key={calculator.key} calculator={calculator} columns={columns} />
              ))}
              {group === 'My Custom Calcs' && !searching && (
                <IconTile title="New calculator" icon="add" columns={columns} onPress={create} />
              )}
            </View>
          </View>
        ))}
        {groups.length === 0 && (
          <EmptyState
            icon="search"
            title="No calculator found"
            text="Try another word, or make your own from a formula."
          >
            <Button label="New calculator" icon="add" onPress={create} />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
