import type { ReactElement } from 'react';
import { View } from 'react-native';
import { markTitle, memberTitle } from '@/calculators/schedule/describe';
import { moveMark } from '@/calculators/schedule/editMarks';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useMarkOnPage } from './markOnPage';

/** A derived mark has its place from its member, so it can only be copied. */
export function MarkActions({ onClose }: { onClose: () => void }): ReactElement {
  const { props, shown, editing } = useMarkOnPage();
  const { mark, sized } = shown;
  const { marks } = sized.member;
  const at = marks.findIndex(({ id }) => id === mark.id);
  const move = (by: 1 | -1): void => props.update((now) => moveMark(now, editing.place, by));
  const where = at < 0 ? sized.name : `${at + 1} of ${marks.length} typed in ${memberTitle(sized.name)}`;
  return (
    <Sheet title={markTitle(mark.name)} subtitle={where} onClose={onClose}>
      {at >= 0 && (
        <View className="flex-row gap-3">
          <Button grow icon="arrow-up" label="Move up" disabled={at === 0} onPress={() => move(-1)} />
          <Button grow icon="arrow-down" label="Move down" disabled={at === marks.length - 1} onPress={() => move(1)} />
        </View>
      )}
      <Button icon="copy-outline" label="Duplicate" onPress={() => (onClose(), editing.duplicate())} />
    </Sheet>
  );
}
