import { FRESH_BASIS } from '@/calculators/basis';
import { length } from '@/calculators/fields/build';
import { findProblem, readFields } from '@/calculators/fields/read';
import { runForm } from '@/calculators/runForm';
import { BAR_WEIGHT } from '@/calculators/steel/barWeight';
import { LAP_SPACING } from '@/calculators/steel/lapSpacing';
import type { FormCalculator } from '@/calculators/types';
import { findBarSize } from '@/data/barSizes';
import { fromBase } from '@/functions/measure/convert';
import { barsInSpan } from '@/functions/rebar/barCount';
import { spliceRun } from '@/functions/rebar/laps';
import type { Entries } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { Handlers } from './job';

type Job = Record<string, string | number | undefined>;

const entriesOf = (job: Job): Entries =>
  Object.fromEntries(
    Object.entries(job).flatMap(([key, text]) => (text == null ? [] : [[key, { text: String(text) }]])),
  );

/** Runs a calculator in metric units, and answers with one of its figures. */
function figureOf(calculator: FormCalculator, job: Job, figureKey: string, answerKey: string): Result<object> {
  // A picker cannot hold a size that does not exist, and would fall back to its default.
  const sizes = [job.size, job.stirrup ?? job.size].map(String);
  const unknown = sizes.find((size) => !findBarSize(size));
  if (unknown !== undefined) return fail(`There is no bar of size ${unknown}`);
  const { outcome, problem } = runForm(calculator, { entries: entriesOf(job) }, FRESH_BASIS);
  const figure = outcome && [outcome.headline, ...outcome.figures].find(({ key }) => key === figureKey);
  return figure ? ok({ [answerKey]: figure.value }) : fail(problem ?? outcome?.notices?.at(-1)?.text ?? 'No result');
}

function lengthsOf(job: Job, keys: string[]): Result<Record<string, number>> {
  const fields = keys.map((key) => length(key, key));
  const reading = readFields(fields, entriesOf(job), FRESH_BASIS);
  return reading.valid ? ok(reading.values) : fail(findProblem(fields, reading).problem!);
}

export const memberJobs: Handlers = {
  weight: (job: Job) => figureOf(BAR_WEIGHT, job, 'weight', 'kg'),
  lap: ({ size, multiplier }: Job) => figureOf(LAP_SPACING, { size, lapMultiplier: multiplier }, 'lap', 'mm'),
  spacing: (job: Job) => figureOf(LAP_SPACING, job, 'clearSpacing', 'clearMm'),
  count: (job: Job) => {
    const read = lengthsOf(job, ['span', 'spacing']);
    return read.ok ? ok({ bars: barsInSpan(read.value.span, read.value.spacing) }) : read;
  },
  splice: (job: Job) => {
    const read = lengthsOf(job, ['run', 'stock', 'lap']);
    const splice = read.ok ? spliceRun(read.value.run, read.value.stock, read.value.lap) : read;
    return splice.ok ? ok({ pieces: splice.value.pieces, totalMm: fromBase(splice.value.total, 'mm') }) : splice;
  },
};
