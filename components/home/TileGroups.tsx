import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Calculator, Group } from '@/calculators/types';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { WIDE_SCREEN } from '@/constants/theme';
import { CalculatorTile, shareOf } from './Tile';

interface Found {
  group: Group;
  calculators: Calculator[];
}

export const createCalculator = (): void => router.push('/custom/new');

/** The groups of one tile stand together where the first of them would, and so share a row. */
function packed(groups: readonly Found[]): Found[] {
  const lone = groups.filter(({ group, calculators }) => calculators.length === 1 && group !== 'My Custom Calcs');
  return groups.flatMap((found) => (found === lone[0] ? lone : lone.includes(found) ? [] : found));
}

/** The grid. Each group is as wide as its tiles, so short groups stand side by side. */
export function TileGroups({ groups }: { groups: readonly Found[] }): ReactElement {
  const columns = useWindowDimensions().width >= WIDE_SCREEN ? 6 : 3;
  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-2">
      {packed(groups).map(({ group, calculators }) => {
        const custom = group === 'My Custom Calcs';
        const across = custom ? columns : Math.min(columns, calculators.length);
        return (
          <View key={group} style={{ width: shareOf(across, columns) }}>
            <View className="flex-row flex-wrap items-center justify-between pl-2">
              <Text role="heading" variant="eyebrow" numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {group}
              </Text>
              {custom && <Button kind="plain" icon="add" label="New calculator" onPress={createCalculator} />}
            </View>
            <View className="grow flex-row flex-wrap content-stretch">
              {calculators.map((calculator) => (
                <CalculatorTile key={calculator.key} calculator={calculator} columns={across} />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
