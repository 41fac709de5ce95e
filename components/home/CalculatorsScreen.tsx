import { useState, type ReactElement } from 'react';
import { catalogue, searchCalculators } from '@/calculators/catalogue';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { SearchBox } from '@/components/common/SearchBox';
import { TabHeader } from '@/components/common/TabHeader';
import { UsUnitsOffer } from '@/components/settings/UsUnitsOffer';
import { useLogo } from '@/hooks/useLogo';
import { useCustomCalcs } from '@/stores/customCalcs';
import { useSettings } from '@/stores/settings';
import { createCalculator, TileGroups } from './TileGroups';
import { Unfinished } from './Unfinished';

export function CalculatorsScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const companyName = useSettings(({ settings }) => settings.companyName);
  const logo = useLogo();
  const customCalcs = useCustomCalcs((store) => store.customCalcs);
  const searching = query.trim() !== '';
  const groups = searchCalculators(catalogue(customCalcs), query).filter(
    ({ calculators }) => calculators.length > 0 || !searching,
  );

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
        {!searching && <UsUnitsOffer />}
        {!searching && <Unfinished />}
        <TileGroups groups={groups} />
        {groups.length === 0 && (
          <EmptyState
            icon="search"
            title="No calculator found"
            text="Try another word, or make your own from a formula."
          >
            <Button label="New calculator" icon="add" onPress={createCalculator} />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
