import { FRESH_BASIS } from '@/calculators/basis';
import { runForm } from '@/calculators/runForm';
import { BAR_WEIGHT } from '@/calculators/steel/barWeight';
import { LAP_SPACING } from '@/calculators/steel/lapSpacing';
import type { FormCalculator } from '@/calculators/types';
import { fail, ok, type Result } from '@/types/result';
import type { Handlers } from './job';
import { entriesOf, type Texts } from './schedule';

/** Runs a calculator in metric units, and answers with one of its figures. */
function figureOf(calculator: FormCalculator, job: Texts, figureKey: string, answerKey: string): Result<object> {
  const { outcome, problem } = runForm(calculator, { entries: entriesOf(job) }, FRESH_BASIS);
  const figure = outcome && [outcome.headline, ...outcome.figures].find(({ key }) => key === figureKey);
  return figure ? ok({ [answerKey]: figure.value }) : fail(problem ?? outcome?.notices?.at(-1)?.text ?? 'No result');
}

export const memberJobs: Handlers = {
  weight: (job: Texts) => figureOf(BAR_WEIGHT, job, 'weight', 'kg'),
  lap: ({ size, multiplier }: Texts) => figureOf(LAP_SPACING, { size, lapMultiplier: multiplier }, 'lap', 'mm'),
  spacing: (job: Texts) => figureOf(LAP_SPACING, job, 'clearSpacing', 'clearMm'),
};
