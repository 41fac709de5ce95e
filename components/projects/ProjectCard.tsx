import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Icon, IconSquare, type IconName } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { SwipeRow } from '@/components/common/SwipeRow';
import { Text } from '@/components/common/Text';
import { quantityFigures } from '@/components/quote/glanceFigures';
import { WrappingStrip } from '@/components/quote/WrappingStrip';
import { confirmDelete } from '@/components/saving/confirmDelete';
import { formatMoney } from '@/functions/billing/money';
import { useBasis } from '@/hooks/useBasis';
import { deleteProject } from '@/stores/projects';
import type { ProjectSummary } from '@/types/summary';
import { projectFacts, updatedText } from './labels';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-sm bg-well px-2 py-1">
      <Icon name={icon} size={14} />
      <Text variant="caption" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function ProjectCard({ project }: { project: ProjectSummary }): ReactElement {
  const { id, name, client, location, updatedAt, total, currency } = project;
  const basis = useBasis();
  const figures = [
    ...(total ? [{ label: 'Total', text: formatMoney(total, currency, basis.decimalMark) }] : []),
    ...quantityFigures(project, basis),
  ];
  const hint = [projectFacts(project), ...figures.map(({ label, text }) => `${label} ${text}`)].filter(Boolean);
  const remove = (): void =>
    void confirmDelete(name, () => deleteProject(id), 'Its calculations, BOQ and notes are deleted with it.');
  return (
    <SwipeRow onPress={() => router.navigate(`/projects/${id}`)} onDelete={remove}>
      {(press) => (
        <View className="overflow-hidden rounded-lg border border-line bg-card">
          <View className="h-1 bg-brand" />
          <View className="gap-3 p-3">
            <View className="flex-row items-center gap-3 pr-11">
              <IconSquare name="business" size={44} />
              <View className="flex-1">
                <Text variant="cardTitle">{name}</Text>
                <Text variant="caption">{updatedText(updatedAt)}</Text>
              </View>
            </View>
            {client || location ? (
              <View className="flex-row flex-wrap gap-2">
                {client ? <Fact icon="person-outline" text={client} /> : null}
                {location ? <Fact icon="location-outline" text={location} /> : null}
              </View>
            ) : null}
            {figures.length > 0 && <WrappingStrip stats={figures} />}
            <PressCover label={name} hint={hint.join(', ')} onPress={press} />
          </View>
          <View className="absolute right-1 top-3.5">
            <IconButton kind="bare" icon="trash-outline" label={`Delete ${name}`} onPress={remove} />
          </View>
        </View>
      )}
    </SwipeRow>
  );
}
