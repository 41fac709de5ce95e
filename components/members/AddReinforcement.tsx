import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Reading } from '@/calculators/fields/types';
import { prefillOf } from '@/calculators/members/fromConcrete';
import { Button } from '@/components/common/Button';
import { dismissToast } from '@/components/common/toast';
import type { ShapeKey } from '@/types/pour';

interface Props {
  shape: ShapeKey;
  name: string;
  reading: Reading;
}

/** Opens a concrete member's template over the pour. A shape with no template has no button. */
export function AddReinforcement({ shape, name, reading }: Props): ReactElement | null {
  const prefill = prefillOf(shape, name, reading);
  if (!prefill) return null;
  const open = (): void => {
    // The last member's toast would cover this one's summary.
    dismissToast();
    router.navigate({ pathname: '/reinforce', params: { member: JSON.stringify(prefill) } });
  };
  return <Button label="Add reinforcement" icon="grid-outline" onPress={open} />;
}
