import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { findCalculator } from '@/calculators/catalogue';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { openProject } from '@/stores/projects';
import type { Calculation } from '@/types/calculation';
import { OpenCalculator } from './OpenCalculator';

/** A calculation reopened from its project. */
export function SavedRoute(): ReactElement {
  const { id, calculationId } = useLocalSearchParams<{ id: string; calculationId: string }>();
  const [found, setFound] = useState<{ reopened?: Calculation }>();
  useEffect(() => {
    void openProject(id).then((read) =>
      setFound({ reopened: read.ok ? read.value.calculations.find((each) => each.id === calculationId) : undefined }),
    );
  }, [id, calculationId]);

  if (!found) return <Screen header={<StackHeader title="Calculation" />}>{null}</Screen>;
  const { reopened } = found;
  const custom = reopened?.state.kind === 'form' ? reopened.state.custom : undefined;
  const calculator = reopened && findCalculator(reopened.calculatorKey, custom && [custom]);
  if (!reopened || calculator?.screen !== reopened.state.kind) return <NotFound what="calculation" />;
  return <OpenCalculator key={reopened.id} calculator={calculator} custom={custom} reopened={reopened} />;
}
