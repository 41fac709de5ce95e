import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { accepted } from '@/components/common/toast';
import { counted } from '@/functions/measure/format';
import { needingBackup } from '@/functions/projects/notBackedUp';
import { useBusy } from '@/hooks/useBusy';
import { backUp } from '@/stores/backup';
import { useProjects } from '@/stores/projects';
import { useSettings } from '@/stores/settings';

/** One quiet line, for as long as much work is in no backup. */
export function BackupReminder(): ReactElement | null {
  const summaries = useProjects((store) => store.summaries);
  const backedUp = useSettings(({ settings }) => settings.backedUp);
  const lack = useSettings(({ settings }) =>
    settings.lastBackupAt ? 'work newer than your last backup' : 'no backup from this phone',
  );
  const [busy, run] = useBusy();
  const { length } = needingBackup(summaries, backedUp);
  if (length === 0) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-md bg-well pl-3">
      <Icon name="shield-outline" size={18} />
      <Text variant="caption" className="flex-1 py-1">
        {`${counted(length, 'project')} ${length === 1 ? 'has' : 'have'} ${lack}`}
      </Text>
      <Button
        kind="plain"
        label="Back up now"
        busy={busy}
        onPress={() => run(async () => accepted(await backUp(() => undefined)))}
      />
    </View>
  );
}
