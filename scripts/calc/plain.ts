import { FRESH_BASIS } from '@/calculators/basis';
import { FLOORING } from '@/calculators/plain/rooms/flooring';
import { runForm } from '@/calculators/runForm';
import { converterUnit, convertValue } from '@/functions/conversion/convertValue';
import { isUnitId } from '@/functions/measure/convert';
import { fail, ok } from '@/types/result';
import type { Handlers } from './job';

export const plainJobs: Handlers = {
  tiles: ({ wastagePct = 0, ...sizes }: Record<string, string | number>) => {
    const entries = Object.fromEntries(
      Object.entries({ ...sizes, wastage: wastagePct }).map(([key, text]) => [key, { text: String(text) }]),
    );
    const { outcome, problem } = runForm(FLOORING, { entries }, FRESH_BASIS);
    return outcome ? ok({ tiles: outcome.headline.value }) : fail(problem!);
  },
  convert: ({ value, from, to }: { value: number; from: string; to: string }) => {
    const [source, target] = [from, to].map((id) =>
      isUnitId(id) || id === 'bag' ? converterUnit(id, FRESH_BASIS.bagMass) : undefined,
    );
    if (!source || !target) return fail(`There is no unit ${source ? to : from}`);
    const converted = convertValue(value, source, target);
    return converted.ok ? ok({ value: converted.value }) : converted;
  },
};
