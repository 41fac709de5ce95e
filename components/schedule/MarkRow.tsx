import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { barName, countText, markTitle, plainSketch, sizedSketch } from '@/calculators/schedule/describe';
import type { ListedMark } from '@/calculators/schedule/listMark';
import { showWeight } from '@/calculators/schedule/show';
import { sumAll } from '@/calculators/schedule/subtotals';
import { Sketch } from '@/components/common/Diagram';
import { Icon } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';
import type { Display } from '@/types/basis';

interface Props {
  mark: ListedMark;
  memberId: string;
  display: Display;
  /** There is room for the sizes on its sketch. */
  wide: boolean;
  onOpen: (memberId: string, markId: string) => void;
}

function RowSketch({ mark: { read }, display, wide }: Pick<Props, 'mark' | 'display' | 'wide'>): ReactElement {
  const box = wide ? { width: 200, height: 72 } : { width: 60, height: 42 };
  const drawing = wide ? sizedSketch(read.spec, display) : plainSketch(read.spec);
  return (
    <View testID="sketch" className="items-center justify-center rounded-sm bg-tint" style={box}>
      {read.spec.shape.form === 'bare' ? (
        <Icon name="help" color="deep" />
      ) : (
        <Sketch drawing={drawing} width={box.width - 4} height={box.height} fontSize={11} weight={0.65} />
      )}
    </View>
  );
}

export const MarkRow = memo(function MarkRow({ mark, memberId, display, wide, onOpen }: Props): ReactElement {
  const { id, name, read, whole, bars, problem, flags, derived } = mark;
  const what = read.reading.texts.note || barName(read.spec);
  const counts = whole && `${whole.size.id} · ${countText(mark, display)}`;
  const weight = whole && showWeight(sumAll(bars).kg, display);
  const tags = [derived?.edited && 'Edited', bars[0]?.piece && 'Lapped'].filter(Boolean).join(', ');
  const flag = read.doubts[0]?.text ?? flags[0];
  return (
    <View testID="mark" className="min-h-[51px] flex-row items-center gap-2 border-b border-line bg-card px-3 py-1">
      <RowSketch mark={mark} display={display} wide={wide} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="figure" color="deep">
            {name}
          </Text>
          <Text variant="label" numberOfLines={1} className="flex-1">
            {what}
          </Text>
          {tags !== '' && (
            <Text variant="chip" color="deep">
              {tags}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="caption" color={problem ? 'error' : undefined} className="shrink">
            {problem ?? counts}
          </Text>
          {weight && <Text variant="chip">{weight}</Text>}
        </View>
        {flag && !problem && (
          <View className="flex-row gap-1">
            <Icon name="warning" color="warning" size={16} />
            <Text variant="caption" color="warning" numberOfLines={1} className="flex-1">
              {flag}
            </Text>
          </View>
        )}
      </View>
      <PressCover
        label={markTitle(name)}
        hint={[what, tags, problem, counts, weight, flag].filter(Boolean).join(', ')}
        onPress={() => onOpen(memberId, id)}
      />
    </View>
  );
});
