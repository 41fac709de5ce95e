import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { confirm } from '@/components/common/confirm';
import { IconSquare } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { backUp, chooseBackup, restoreBackup, type Progress } from '@/stores/backup';
import { useSettings } from '@/stores/settings';
import { describeRestore, whenMade } from './wording';

type Message = { tone: 'error' | 'info'; text: string } | undefined;
type Stage = (label: string) => Progress;

async function create(stage: Stage): Promise<Message> {
  const made = await backUp(stage('Backing up'));
  return made.ok ? undefined : { tone: 'error', text: made.error };
}

async function restore(stage: Stage): Promise<Message> {
  const offer = await chooseBackup(stage('Checking the file'));
  if (!offer) return undefined;
  if (!offer.ok) return { tone: 'error', text: `${offer.error} Nothing was changed.` };
  const { backup, plan } = offer.value;
  const text = describeRestore(backup, plan);
  if (plan.changes.length === 0) return { tone: 'info', text };
  stage('Checking the file')(1);
  if (!(await confirm({ title: 'Restore this backup?', text, action: 'Restore' }))) return undefined;
  stage('Restoring')(0);
  const restored = await restoreBackup(backup, stage('Restoring'));
  if (!restored.ok) return { tone: 'error', text: restored.error };
  toast.done('Backup restored');
  return undefined;
}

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
  const [message, setMessage] = useState<Message>();
  // The share sheet and the file picker both throw if they are opened twice.
  const running = useRef(false);

  async function run(job: typeof create): Promise<void> {
    if (running.current) return;
    running.current = true;
    setMessage(undefined);
    setMessage(await job((label) => (share) => setProgress({ label, share })));
    setProgress(undefined);
    running.current = false;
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
      <Text variant="caption">
        Your work is on this phone only. Keep a backup file somewhere else, and restore it on a new phone.
      </Text>
      {progress && <ProgressBar {...progress} />}
      {message && <Notice {...message} />}
      <View className="flex-row gap-3">
        <Button grow label="Back up" icon="share-outline" disabled={!!progress} onPress={() => run(create)} />
        <Button grow label="Restore" icon="download-outline" disabled={!!progress} onPress={() => run(restore)} />
      </View>
    </Card>
  );
}
