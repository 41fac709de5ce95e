import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findCalculator } from '@/calculators/catalogue';
import { customKey } from '@/calculators/custom';
import { NotFound } from '@/components/common/NotFound';
import { useCustomCalcs } from '@/stores/customCalcs';
import { OpenCalculator } from './OpenCalculator';

/** A calculator opened from its tile. */
export function TileRoute(): ReactElement {
  const { calculatorKey } = useLocalSearchParams<{ calculatorKey: string }>();
  const customCalcs = useCustomCalcs((store) => store.customCalcs);
  const calculator = findCalculator(calculatorKey, customCalcs);
  if (!calculator) return <NotFound what="calculator" />;
  const custom = customCalcs.find((each) => customKey(each.id) === calculatorKey);
  return <OpenCalculator key={calculatorKey + custom?.updatedAt} calculator={calculator} custom={custom} />;
}
