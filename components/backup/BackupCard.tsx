import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconSquare } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { backUp } from '@/stores/backup';
import { useSettings } from '@/stores/settings';
import { ProgressBar } from './ProgressBar';
import { useRestore } from './useRestore';
import { whenMade } from './wording';

export function BackupCard(): ReactElement {
  const lastBackupAt = useSettings(({ settings }) => settings.lastBackupAt);
  const { progress, error, run, choose, sheet } = useRestore('everything');
  return (
    <Card title="Backup">
      <View className="flex-row items-center gap-3">
        <IconSquare name={lastBackupAt ? 'document-text' : 'shield-outline'} tone={lastBackupAt ? 'gravel' : 'sand'} />
        <Text variant="label" color="heading" className="flex-1">
          {lastBackupAt ? `Last backup file made ${whenMade(lastBackupAt)}` : 'No backup made on this phone'}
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
            {lastBackupAt
              ? 'The app cannot tell whether that file was sent or kept. Check that you have it somewhere else.'
              : 'Your work is on this phone only. Keep a backup file somewhere else, and restore it on a new phone.'}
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
        <Button grow label="Restore" icon="download-outline" disabled={!!progress} onPress={choose} />
      </View>
      {sheet}
    </Card>
  );
}
