import { router } from 'expo-router';

/** Opens a saved calculation over its project. */
export const showCalculation = ({ projectId, id }: { projectId: string; id: string }): void =>
  router.navigate({
    pathname: '/projects/[id]/calculation/[calculationId]',
    params: { id: projectId, calculationId: id },
  });

/** Opens a calculator on the Calculators tab: on the unfinished `work` of this id, or as its tile does. */
export const showCalculator = (calculatorKey: string, work?: string): void =>
  router.navigate({ pathname: '/calculator/[calculatorKey]', params: { calculatorKey, ...(work && { work }) } });
