import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { counted } from '@/functions/measure/format';
import type { Offer } from '@/stores/restore';
import { describeOutcomes } from './outcomes';
import { whenMade } from './wording';

interface Props {
  offer: Offer;
  onRestore: () => void;
  onClose: () => void;
}

const ICONS = {
  twice: { name: 'copy-outline', color: 'warning' },
  replaced: { name: 'swap-horizontal', color: 'deep' },
  added: { name: 'add-circle-outline', color: 'success' },
  kept: { name: 'phone-portrait-outline', color: 'secondary' },
} as const;

const PRICES = { priced: ', with prices', unpriced: ', without prices' };

function titleOf({ plan, projectsOnly }: Offer, useful: boolean): string {
  if (!useful) return projectsOnly ? 'Nothing new in this file' : 'Nothing to restore';
  if (!projectsOnly) return 'Restore this backup?';
  return plan.projects.length === 1 ? 'Open this project?' : 'Open these projects?';
}

/** Says what a file would add, replace and keep twice, and asks. */
export function RestoreSheet({ offer, onRestore, onClose }: Props): ReactElement {
  const { backup, plan, projectsOnly } = offer;
  const useful = plan.outcomes.some(({ fate }) => fate !== 'kept');
  const rest = projectsOnly ? 'Your Settings, Library and other projects stay as they are.' : 'Nothing else changes.';
  return (
    <Sheet
      title={titleOf(offer, useful)}
      subtitle={`Made ${whenMade(backup.createdAt)}${backup.handover ? PRICES[backup.handover] : ''}`}
      onClose={onClose}
    >
      {describeOutcomes(plan.outcomes).map(({ fate, title, lines }) => (
        <View key={fate} className="flex-row gap-2">
          <Icon {...ICONS[fate]} />
          <View className="flex-1 gap-1">
            <Text variant="label" color="heading">
              {title}
            </Text>
            {lines.map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </View>
        </View>
      ))}
      {backup.leftOut > 0 && (
        <Notice tone="warning" text={`${counted(backup.leftOut, 'item')} in it cannot be read and will be left out.`} />
      )}
      <Notice tone="info" text={useful ? rest : 'It has nothing that this phone lacks.'} />
      {useful && (
        <View className="flex-row gap-3">
          <Button grow label="Cancel" onPress={onClose} />
          <Button grow kind="brand" label={projectsOnly ? 'Open' : 'Restore'} onPress={onRestore} />
        </View>
      )}
    </Sheet>
  );
}
