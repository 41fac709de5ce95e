import { findCalculator } from '@/calculators/catalogue';
import type { Draft } from '@/types/work';

/** A sum or a conversion that was never saved stays on its tile, and is no job to come back to. */
export function isWorthListing({ calculatorKey, projectId, state }: Draft): boolean {
  const calculator = findCalculator(calculatorKey);
  const passing = state.kind === 'tape' || (calculator?.screen === 'form' && calculator.billable === false);
  return projectId !== undefined || !passing;
}
