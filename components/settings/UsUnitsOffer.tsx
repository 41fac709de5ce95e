import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { accepted, toast } from '@/components/common/toast';
import { US_SETTINGS } from '@/data/defaults';
import { updateSettings, useSettings } from '@/stores/settings';

async function accept(): Promise<void> {
  const saved = accepted(await updateSettings({ ...US_SETTINGS, offerUsUnits: undefined }));
  if (saved) toast.done('Now in feet, with 94 lb bags and Letter paper');
}

const decline = (): void => void updateSettings({ offerUsUnits: undefined }).then(accepted);

/** Shown on a fresh install in the US, until it is answered or the unit system is chosen in Settings. */
export function UsUnitsOffer(): ReactElement | null {
  const offered = useSettings(({ settings }) => settings.offerUsUnits && settings.unitSystem === 'metric');
  if (!offered) return null;
  return (
    <View className="flex-row items-center gap-1 rounded-md border border-tintLine bg-tint pl-3">
      <Text variant="caption" color="deep" className="flex-1 py-1">
        Feet, 94 lb bags and Letter paper?
      </Text>
      <Button kind="plain" label="Use US units" onPress={() => void accept()} />
      <IconButton kind="bare" icon="close" label="Keep metric" onPress={decline} />
    </View>
  );
}
