import { inSystem } from '@/calculators/basis';
import { findCalculator } from '@/calculators/catalogue';
import type { SteelOrder } from '@/calculators/cutting/order';
import type { Field } from '@/calculators/fields/types';
import { freshJob } from '@/calculators/job/freshJob';
import { mapJobForms } from '@/calculators/job/forms';
import { jobTakeoff } from '@/calculators/job/takeoff';
import { tapeTakeoff } from '@/calculators/plain/tape';
import { formTakeoff, runForm } from '@/calculators/runForm';
import type { Calculator } from '@/calculators/types';
import { readTape } from '@/functions/tape/readTape';
import type { Basis } from '@/types/basis';
import type { CalculatorState, Inputs } from '@/types/calculation';
import type { CustomCalc } from '@/types/customCalc';
import type { Entries } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { Takeoff } from '@/types/takeoff';
import { isChanged } from './changed';

// What differs between a form, a job and a tape. The rest of saving treats them alike.

export function freshState(calculator: Calculator, custom?: CustomCalc): CalculatorState {
  if (calculator.screen === 'form') return { kind: 'form', entries: {}, custom };
  return calculator.screen === 'tape' ? { kind: 'tape', keys: [] } : freshJob(calculator.key);
}

interface Identity {
  calculatorKey: string;
  state: { kind: CalculatorState['kind']; custom?: CustomCalc };
}

/** A custom calculator is the one that the work itself holds. */
export function calculatorOf({ calculatorKey, state }: Identity): Calculator | undefined {
  const calculator = findCalculator(calculatorKey, state.custom ? [state.custom] : []);
  return calculator?.screen === state.kind ? calculator : undefined;
}

/** Work on a custom calculator with that calculator as it now is. Any other work is returned as it was. */
export function withFormulas(state: CalculatorState, customCalcs: readonly CustomCalc[]): CalculatorState {
  if (state.kind !== 'form' || !state.custom) return state;
  const { id, updatedAt } = state.custom;
  const custom = customCalcs.find((one) => one.id === id);
  return custom && isChanged({ ...custom, updatedAt }, state.custom) ? { ...state, custom } : state;
}

/** In the unit system that the work has been switched to. */
export const ownBasis = ({ state, basis }: Inputs): Basis =>
  state.kind === 'tape' ? basis : inSystem(basis, state.system);

/** Visits each form of the work under an id that no edit changes, and puts back the entries that `visit` returns. */
export function mapForms(
  inputs: Inputs,
  visit: (id: string, fields: readonly Field[], entries: Entries) => Entries,
): CalculatorState {
  const { state, basis } = inputs;
  if (state.kind === 'job') return mapJobForms(state, ownBasis(inputs), visit);
  const calculator = calculatorOf(inputs);
  if (state.kind !== 'form' || calculator?.screen !== 'form') return state;
  return { ...state, entries: visit('form', runForm(calculator, state, basis).fields, state.entries) };
}

/** With a job's cutting plan, its steel can also be billed as bars to buy. */
export function takeoffOf(inputs: Inputs, plan?: SteelOrder): Result<Takeoff> {
  const { state, basis } = inputs;
  if (state.kind === 'job') return jobTakeoff(state, ownBasis(inputs), plan);
  if (state.kind === 'tape') {
    const { lines, running, problem } = readTape(state.keys);
    return running && !problem ? ok(tapeTakeoff(lines, running, basis.decimalMark)) : fail(problem ?? 'Key a length');
  }
  const calculator = calculatorOf(inputs);
  if (calculator?.screen !== 'form') return fail('This calculator no longer exists');
  const run = runForm(calculator, state, basis);
  return run.outcome ? ok(formTakeoff(calculator, run, run.outcome)) : fail(run.problem!);
}
