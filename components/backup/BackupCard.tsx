import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconSquare } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useBusy } from '@/hooks/useBusy';
import { backUp, chooseBackup, restoreBackup, type Offer, type Progress } from '@/stores/backup';
import { useSettings } from '@/stores/settings';
import type { Backup } from '@/types/backup';
import type { Result } from '@/types/result';
import { RestoreSheet } from './RestoreSheet';
import { whenMade } from './wording';

function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} className="gap-1">
      <Text variant="caption">{`${label}: ${percent}%`}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

export function BackupCard(): ReactElement {
  const lastBackupAt = useSettings(({ settings }) => settings.lastBackupAt);
  const [progress, setProgress] = useState<{ label: string; share: number }>();
  const [error, setError] = useState<string>();
  const [offer, setOffer] = useState<Offer>();
  const [, runAlone] = useBusy();

  function run<T>(
    label: string,
    job: (on: Progress) => Promise<Result<T> | undefined>,
    done?: (value: T) => void,
  ): void {
    runAlone(async () => {
      setError(undefined);
      const result = await job((share) => setProgress({ label, share }));
      setProgress(undefined);
      if (result?.ok) done?.(result.value);
      else setError(result?.error);
    });
  }

  function restore(backup: Backup): void {
    setOffer(undefined);
    run(
      'Restoring',
      (on) => restoreBackup(backup, on),
      () => toast.done('Backup restored'),
    );
  }

  return (
    <Card title="Backup">
      <View className="flex-row items-center gap-3">
        <IconSquare
          name={lastBackupAt ? 'shield-checkmark' : 'shield-outline'}
          tone={lastBackupAt ? 'gravel' : 'sand'}
        />
        <Text variant="label" color="heading" className="flex-1">
          {lastBackupAt ? `Last backup: ${whenMade(lastBackupAt)}` : 'No backup yet'}
        </Text>
      </View>
      {/* Each takes the other's place, so that the buttons stay in sight. */}
      <View className="min-h-14 justify-center">
        {progress ? (
          <ProgressBar {...progress} />
        ) : error ? (
          <Notice tone="error" text={error} />
        ) : (
          <Text variant="caption">
            Your work is on this phone only. Keep a backup file somewhere else, and restore it on a new phone.
          </Text>
        )}
      </View>
      <View className="flex-row gap-3">
        <Button
          grow
          label="Back up"
          icon="share-outline"
          disabled={!!progress}
          onPress={() => run('Backing up', backUp)}
        />
        <Button
          grow
          label="Restore"
          icon="download-outline"
          disabled={!!progress}
          onPress={() => run('Checking the file', chooseBackup, setOffer)}
        />
      </View>
      {offer && (
        <RestoreSheet offer={offer} onRestore={() => restore(offer.backup)} onClose={() => setOffer(undefined)} />
      )}
    </Card>
  );
}
