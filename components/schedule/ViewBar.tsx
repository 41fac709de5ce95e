import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Segments } from '@/components/common/Segments';
import { useToastsAbove } from '@/components/common/toast';

const VIEWS = [
  { value: 'marks', label: 'Marks' },
  { value: 'totals', label: 'Totals' },
  { value: 'cutting', label: 'Cutting' },
] as const;

export type ScheduleView = (typeof VIEWS)[number]['value'];

interface Props {
  view: ScheduleView;
  onView: (view: ScheduleView) => void;
  onAdd: () => void;
}

/** Under the list, within reach of the thumb. */
export function ViewBar({ view, onView, onAdd }: Props): ReactElement {
  const [height, setHeight] = useState(0);
  useToastsAbove(height);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} className="border-t border-line bg-card">
      <View className="w-full max-w-[960px] flex-row gap-2 self-center px-3 py-1.5">
        <View className="grow">
          <Segments label="View" options={VIEWS} value={view} onChange={onView} />
        </View>
        <View className="shrink">
          <Button icon="add" label="Add mark" onPress={onAdd} />
        </View>
      </View>
    </View>
  );
}
