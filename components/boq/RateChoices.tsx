import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PriceChoices, PricedLine } from '@/calculators/records/pricedLine';
import { Icon } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Segments } from '@/components/common/Segments';
import { Text } from '@/components/common/Text';
import { goodsOf } from '@/functions/billing/items';
import { linesReached, type Reach } from '@/functions/billing/reach';
import type { Project } from '@/types/project';

interface Props {
  project: Project;
  line: PricedLine;
  onChoose: (choices: PriceChoices) => void;
}

/** Which lines a rate is for. It draws nothing where there is no choice. */
export function ReachChoice({ project, line, onChoose }: Props): ReactElement | null {
  const { id, item, reach, reaches } = line;
  if (reaches.length === 0) return null;
  const goods = goodsOf(item);
  const count = linesReached(project, id, item, 'goods').length + 1;
  const labels: Record<Reach, string> = {
    sizes: 'All sizes',
    otherSizes: 'Unpriced sizes',
    goods: goods?.kind === 'steel' && goods.size ? goods.size : count > 1 ? `All ${count} lines` : 'Whole project',
    line: 'This line only',
  };
  return (
    <Segments
      label="Rate is for"
      options={reaches.map((value) => ({ value, label: labels[value] }))}
      value={reach}
      onChange={(chosen) => onChoose({ reach: chosen })}
    />
  );
}

/** Whether the Library learns from this price. */
export function LibraryChoice({ line: { lesson }, onChoose }: Omit<Props, 'project'>): ReactElement | null {
  if (!lesson) return null;
  const { text, chosen } = lesson;
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <Icon
        name={chosen === undefined ? 'information-circle-outline' : chosen ? 'checkbox' : 'square-outline'}
        color="deep"
        size={24}
      />
      <Text variant="label" numberOfLines={2} className="flex-1">
        {text}
      </Text>
      {chosen !== undefined && (
        <PressCover label={text} checked={chosen} onPress={() => onChoose({ toLibrary: !chosen })} />
      )}
    </View>
  );
}
