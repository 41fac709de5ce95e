import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { readJob } from '@/calculators/job/readJob';
import { Card } from '@/components/common/Card';
import { useIsWide } from '@/components/common/Screen';
import { PourOptionsCard } from '@/components/concrete/PourOptionsCard';
import { useJobAfterTyping, useOpenJob } from './useJob';

/** From this height, a screen may show some of the mix without a scroll. */
const TALL = 860;

/**
 * The mix, under a lone member. On a phone it starts out of sight and is nearly half of the form, so its fields wait for
 * a scroll or for the sizes. Its heading is there from the start, for a screen reader to scroll to.
 */
export function MixBelow({ scrolled }: { scrolled: boolean }): ReactElement {
  const { basis } = useOpenJob();
  const sized = readJob(useJobAfterTyping(), basis).problem?.memberId === undefined;
  const wide = useIsWide();
  const tall = useWindowDimensions().height >= TALL;
  const [drawn, setDrawn] = useState(false);
  const due = drawn || scrolled || sized || wide || tall;
  if (due && !drawn) setDrawn(true);
  if (due) return <PourOptionsCard />;
  return (
    <Card title="Mix and supply">
      <View className="h-96" />
    </Card>
  );
}
