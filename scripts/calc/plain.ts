import { FRESH_BASIS } from '@/calculators/basis';
import { CONVERTER } from '@/calculators/plain/converter';
import { FLOORING } from '@/calculators/plain/rooms/flooring';
import { runForm, type FormRun } from '@/calculators/runForm';
import type { FormCalculator } from '@/calculators/types';
import { UNITS } from '@/data/units';
import { isUnitId } from '@/functions/measure/convert';
import { typedText } from '@/functions/measure/format';
import { fail, ok } from '@/types/result';
import type { Handlers } from './job';

function typeInto(calculator: FormCalculator, typed: Record<string, string | number>): FormRun {
  const entries = Object.entries(typed).map(([key, text]) => [
    key,
    { text: typeof text === 'number' ? typedText(text, '.', 12) : text },
  ]);
  return runForm(calculator, { entries: Object.fromEntries(entries) }, FRESH_BASIS);
}

export const plainJobs: Handlers = {
  tiles: ({ wastagePct = 0, ...sizes }: Record<string, string | number>) => {
    const { outcome, problem } = typeInto(FLOORING, { ...sizes, wastage: wastagePct });
    return outcome ? ok({ tiles: outcome.headline.value }) : fail(problem!);
  },
  convert: ({ value, from, to }: { value: number | string; from: string; to: string }) => {
    const category = isUnitId(from) ? UNITS[from].dimension : 'mass';
    const { outcome, problem, reading } = typeInto(CONVERTER, { category, value, from, to });
    if (!outcome) return fail(problem!);
    // The screen offers only the units of one category.
    return reading.texts.to === to
      ? ok({ value: outcome.headline.value })
      : fail(`${from} cannot be converted to ${to}`);
  },
};
