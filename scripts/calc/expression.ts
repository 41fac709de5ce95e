import { evaluateFormula } from '@/functions/formula/evaluate';
import { formatAmount } from '@/functions/tape/amount';
import { readTape } from '@/functions/tape/readTape';
import { fail, ok } from '@/types/result';
import type { Handlers } from './job';

export const expressionJobs: Handlers = {
  tape: ({ keys }: { keys: string[] }) => {
    const { running, problem } = readTape(keys);
    return running && !problem ? ok({ text: formatAmount(running, '.') }) : fail(problem ?? 'Key a length');
  },
  formula: ({ text, values = {} }: { text: string; values?: Record<string, number> }) => {
    const result = evaluateFormula(text, new Map(Object.entries(values)), '.');
    return result.ok ? ok({ value: result.value }) : result;
  },
};
