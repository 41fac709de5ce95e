import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useProject } from '@/hooks/useProject';
import { OpenCalculator } from './OpenCalculator';

/** A calculation reopened from its project. */
export function SavedRoute(): ReactElement {
  const { id, calculationId } = useLocalSearchParams<{ id: string; calculationId: string }>();
  const { contents, missing } = useProject(id);
  if (!contents && !missing) return <Screen header={<StackHeader title="Calculation" />}>{null}</Screen>;
  const saved = contents?.calculations.find((one) => one.id === calculationId);
  if (!saved) return <NotFound what="calculation" />;
  return (
    <OpenCalculator
      key={saved.id}
      id={saved.id}
      calculatorKey={saved.calculatorKey}
      fresh={saved.state}
      onTile={false}
    />
  );
}
