import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countText, markTitle, plainSketch } from '@/calculators/schedule/describe';
import type { ListedMark } from '@/calculators/schedule/listMark';
import type { MemberSteel } from '@/calculators/schedule/readSteel';
import { Card } from '@/components/common/Card';
import { Sketch } from '@/components/common/Diagram';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';
import { useOpenJob } from '@/components/job/useJob';
import { counted } from '@/functions/measure/format';
import type { Display } from '@/types/basis';
import { useBarsAfterTyping } from './useBars';

/** More than most members have, so that many voids or spans cannot stall the form. */
const MOST_SHOWN = 16;

interface Props {
  steel: MemberSteel;
  display: Display;
  /** Left out while the marks are only those of the examples. */
  onOpen?: (markId: string) => void;
}

function MadeMark({ mark, display, onOpen }: Omit<Props, 'steel'> & { mark: ListedMark }): ReactElement {
  const { id, name, read, problem, flags, derived } = mark;
  const title = [onOpen && name, read.spec.size.id, read.reading.texts.note].filter(Boolean).join(' · ');
  const counts = problem ?? countText(mark, display) + (derived?.edited ? ' · edited' : '');
  return (
    <View className="flex-row items-center gap-2 border-t border-line px-3 py-2">
      <View className="rounded-sm bg-tint">
        <Sketch drawing={plainSketch(read.spec)} width={60} height={42} weight={0.65} />
      </View>
      <View className="flex-1">
        <Text variant="label" color="heading">
          {title}
        </Text>
        <Text variant="chip" color={problem ? 'error' : undefined}>
          {counts}
        </Text>
        {derived && <Text variant="caption">{derived.rule}</Text>}
        {flags.map((flag) => (
          <Text key={flag} variant="caption" color="warning">
            {flag}
          </Text>
        ))}
      </View>
      {onOpen && <PressCover label={markTitle(name)} hint={`${title}, ${counts}`} onPress={() => onOpen(id)} />}
    </View>
  );
}

function MarkCard({ steel: { marks }, display, onOpen }: Props): ReactElement | null {
  if (marks.length === 0) return null;
  const more = marks.length - MOST_SHOWN;
  return (
    <Card flush title="Its marks">
      <Text variant="caption" className="px-3 pb-2">
        This counts the steel on your drawing. It does not check the design.
      </Text>
      {marks.slice(0, MOST_SHOWN).map((mark) => (
        <MadeMark key={mark.id} mark={mark} display={display} onOpen={onOpen} />
      ))}
      {more > 0 && (
        <Text variant="label" className="border-t border-line p-3">
          {`And ${counted(more, 'more mark', display.decimalMark)} in the schedule`}
        </Text>
      )}
    </Card>
  );
}

/** The member's marks, each with its rule. They follow once typing has paused. */
export function MadeMarks({ memberId }: { memberId: string }): ReactElement {
  const { open } = useOpenJob();
  const { steel, basis, preview } = useBarsAfterTyping(memberId);
  const openMark = (markId: string): void => open({ kind: 'mark', memberId, markId });
  return <MarkCard steel={steel} display={basis} onOpen={preview ? undefined : openMark} />;
}
