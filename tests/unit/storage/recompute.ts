import { findCalculator } from '@/calculators/catalogue';
import { pourOptions, runPour } from '@/calculators/concrete/runPour';
import { pourTakeoff } from '@/calculators/concrete/takeoff';
import { formTakeoff, runForm } from '@/calculators/runForm';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { scheduleTakeoff } from '@/calculators/schedule/takeoff';

/** A saved pour, schedule or form, worked out again from its state and its basis alone. */
export function recompute({ calculatorKey, state, basis }) {
  if (state.kind === 'pour') return pourTakeoff(runPour(state, pourOptions(state, basis)));
  if (state.kind === 'schedule') {
    const { totals, rules } = readSchedule(state, basis);
    return scheduleTakeoff(totals, rules);
  }
  const calculator = findCalculator(calculatorKey, state.custom ? [state.custom] : []);
  const run = runForm(calculator, state, basis);
  return formTakeoff(calculator, run, run.outcome);
}
