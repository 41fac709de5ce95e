import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bendingNotes, legList, dimensionedSketch, shapeTitle } from '@/calculators/schedule/describe';
import { isOverStock, warningsOf, type ScheduledBar } from '@/calculators/schedule/readMark';
import type { ListedMark } from '@/calculators/schedule/readSchedule';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { showLength, showRun, showWeight } from '@/calculators/schedule/show';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sketch } from '@/components/common/Diagram';
import { Notice } from '@/components/common/Notice';
import { PressCover } from '@/components/common/PressCover';
import { StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { counted } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';

interface Props {
  listed: ListedMark;
  rules: ScheduleRules;
  onOpen: (id: string) => void;
  onMenu: (id: string) => void;
  onSplit: (id: string) => void;
}

/** The characters of sizes that fit around a card's sketch. With more, it shows letters and the sizes are listed. */
const SKETCH_ROOM = 16;

const countText = ({ members, each, count }: ScheduledBar, { decimalMark }: Basis): string =>
  `${members > 1 ? `${members} × ${each} = ` : ''}${counted(count, 'bar', decimalMark)}`;

export function MarkCard({ listed: { id, read }, rules, onOpen, onMenu, onSplit }: Props): ReactElement {
  const { basis } = rules;
  const { bar, spec, problem } = read;
  const title = `Mark ${read.reading.texts.mark}`.trim();
  const sketch = dimensionedSketch(spec, basis, SKETCH_ROOM);
  const notes = [
    ...(sketch.lettered ? legList(spec, basis) : []),
    ...(bar ? [...bendingNotes(bar, basis), bar.note] : []),
  ]
    .filter(Boolean)
    .join(' · ');
  const warnings = warningsOf(read, rules);
  return (
    <Card flush>
      <View className="gap-2 p-3">
        <View className="flex-row gap-3">
          <View className="self-start rounded-md bg-tint">
            <Sketch drawing={sketch} width={132} height={76} fontSize={11} weight={0.7} />
          </View>
          <View className="flex-1">
            <Text variant="cardTitle" className="pr-8">
              {title}
            </Text>
            <Text variant="label" className="pr-8">
              {spec.size.label}
            </Text>
            <Text variant="caption">{shapeTitle(spec.shape)}</Text>
            {bar && <Text variant="caption">{countText(bar, basis)}</Text>}
          </View>
        </View>
        {notes ? <Text variant="caption">{notes}</Text> : null}
        {bar ? (
          <StatStrip
            stats={[
              { label: 'Cut length', text: showLength(bar.cutLength, basis) },
              { label: 'Total length', text: showRun(bar.totalLength, basis) },
              { label: 'Weight', text: showWeight(bar.kg, basis) },
            ]}
          />
        ) : (
          <Notice tone="error" text={problem ?? ''} />
        )}
        <PressCover label={title} hint={shapeTitle(spec.shape)} onPress={() => onOpen(id)} />
      </View>
      {warnings.length > 0 && (
        <View className="px-3 pb-3">
          <Notice tone="warning" text={warnings.join('\n')}>
            {bar && isOverStock(bar, rules) && (
              <Button icon="cut-outline" label="Split with laps" onPress={() => onSplit(id)} />
            )}
          </Notice>
        </View>
      )}
      <View className="absolute right-0 top-0">
        <IconButton kind="bare" icon="ellipsis-vertical" label={`${title} actions`} onPress={() => onMenu(id)} />
      </View>
    </Card>
  );
}
