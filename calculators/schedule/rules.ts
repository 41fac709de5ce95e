import { inSystem } from '@/calculators/basis';
import { sizeText } from '@/calculators/fields/labels';
import { findDoubts, findProblem, readFields } from '@/calculators/fields/read';
import type { Method } from '@/functions/rebar/types';
import type { Basis } from '@/types/basis';
import type { Doubt } from '@/types/doubt';
import type { JobState } from '@/types/job';
import type { Entries, Entry } from '@/types/measure';
import { cachedBy } from './cachedBy';
import { settingFields, STEPS } from './settingFields';

/** A job's steel settings, read. */
export interface ScheduleRules {
  /** With the job's own unit system. */
  basis: Basis;
  method: Method;
  /** In metres, or 0 for no rounding. */
  step: number;
  /** In metres; infinite while the typed one cannot be read. */
  stock: number;
  /** The stock length in the unit that it was typed in. */
  stockText?: string;
  lapMultiplier: number;
  wastagePct: number;
  /** Kilograms of binding wire to a tonne of bars, or 0 for none. */
  wirePerTonne: number;
  grade?: string;
  /** Each setting's text, the head of the print among them. */
  texts: Record<string, string>;
  doubts: Doubt<Entries>[];
  /** A setting that cannot be read. */
  problem?: string;
}

const readRules = cachedBy(
  (steel: Entries, base: Basis, system: JobState['system']): ScheduleRules => {
    const basis = inSystem(base, system);
    const fields = settingFields(steel, basis.unitSystem);
    const reading = readFields(fields, steel, basis);
    const { texts, values } = reading;
    return {
      basis,
      method: texts.method as Method,
      step: STEPS[texts.step] ?? 0,
      stock: values.stock ?? Infinity,
      stockText: sizeText(reading, 'stock', basis.decimalMark),
      lapMultiplier: values.lap ?? basis.lapMultiplier,
      wastagePct: values.wastage ?? 0,
      wirePerTonne: values.wire ?? 0,
      grade: texts.steelGrade || undefined,
      texts,
      doubts: findDoubts(fields, reading),
      problem: findProblem(fields, reading).problem,
    };
  },
  (base, system) => [base, system],
);

/** It is the same object for as long as the job's settings and the basis are. */
export const scheduleRules = ({ steel, system }: Pick<JobState, 'steel' | 'system'>, basis: Basis): ScheduleRules =>
  readRules(steel, basis, system);

export const changeSettings = (job: JobState, change: (steel: Entries) => Entries): JobState => ({
  ...job,
  steel: change(job.steel),
});

export const setSteelEntry = (job: JobState, key: string, entry: Entry): JobState =>
  changeSettings(job, (steel) => ({ ...steel, [key]: entry }));
