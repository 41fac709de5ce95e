import type { ReactElement } from 'react';
import { View } from 'react-native';
import { statedText } from '@/calculators/schedule/describe';
import type { StatedTotal } from '@/calculators/schedule/readSchedule';
import { showTonnage } from '@/calculators/schedule/show';
import { Icon } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';
import type { Display } from '@/types/basis';

interface Props {
  stated: StatedTotal;
  display: Display;
  onPress: () => void;
}

const LOOKS = {
  differs: { icon: 'warning', tone: 'warning', ground: 'bg-warningTint' },
  agrees: { icon: 'checkmark-circle', tone: 'success', ground: 'bg-successTint' },
  unchecked: { icon: 'information-circle', tone: 'deep', ground: 'bg-tint' },
} as const;

/** The tonnage by the lengths that a drawing or a file states, under ours. */
export function StatedStrip({ stated, display, onPress }: Props): ReactElement {
  const { icon, tone, ground } = LOOKS[stated.differing ? 'differs' : stated.checked ? 'agrees' : 'unchecked'];
  const text = `As stated: ${showTonnage(stated.kg, display)}`;
  return (
    <View testID="stated" className={`min-h-12 flex-row items-center gap-2 rounded-md px-3 ${ground}`}>
      <Icon name={icon} color={tone} />
      <View className="flex-1">
        <Text variant="label" color={tone}>
          {text}
        </Text>
        <Text variant="caption" color={tone}>
          {statedText(stated, display)}
        </Text>
      </View>
      {stated.differing > 0 && (
        <>
          <Icon name="funnel-outline" color={tone} />
          <PressCover label={text} hint="Shows only the flagged marks" onPress={onPress} />
        </>
      )}
    </View>
  );
}
