import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import type { Offer } from '@/stores/backup';
import { cautionsOf, holdingsOf, outlookOf, whenMade } from './wording';

interface Props {
  offer: Offer;
  onRestore: () => void;
  onClose: () => void;
}

/** Says what a file holds and what restoring it would do, and asks. */
export function RestoreSheet({ offer: { backup, plan }, onRestore, onClose }: Props): ReactElement {
  const useful = plan.changes.length > 0;
  return (
    <Sheet
      title={useful ? 'Restore this backup?' : 'Nothing to restore'}
      subtitle={`Made ${whenMade(backup.createdAt)}`}
      onClose={onClose}
    >
      <View className="gap-1.5">
        <Text variant="eyebrow">It holds</Text>
        {holdingsOf(backup, plan).map((holding) => (
          <View key={holding} className="flex-row items-center gap-2">
            <Icon name="checkmark" color="success" size={16} />
            <Text className="flex-1">{holding}</Text>
          </View>
        ))}
      </View>
      {cautionsOf(plan).map((text) => (
        <Notice key={text} tone="warning" text={text} />
      ))}
      <Notice tone="info" text={outlookOf(plan)} />
      {useful && (
        <View className="flex-row gap-3">
          <Button grow label="Cancel" onPress={onClose} />
          <Button grow kind="brand" label="Restore" onPress={onRestore} />
        </View>
      )}
    </Sheet>
  );
}
