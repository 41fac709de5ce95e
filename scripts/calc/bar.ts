import { FRESH_BASIS } from '@/calculators/basis';
import { readMark } from '@/calculators/schedule/readMark';
import { scheduleRules } from '@/calculators/schedule/rules';
import type { Entries } from '@/types/measure';
import { fail, ok } from '@/types/result';
import type { Handlers } from './job';

interface BarJob {
  method?: string;
  code: string;
  size: string;
  dims: Record<string, string | number>;
  count?: number;
  hooks?: number[];
}

const typed = (values: Record<string, string | number>): Entries =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, { text: String(value) }]));

export const barJobs: Handlers = {
  bar: ({ method = 'site', code, size, dims, count = 1, hooks = [] }: BarJob) => {
    const rules = scheduleRules({ entries: typed({ method }) }, FRESH_BASIS);
    const choices = { code, size, hookStart: hooks[0] || 0, hookEnd: hooks[1] || 0 };
    const { bar, problem, reading } = readMark(typed({ ...dims, ...choices, mark: '01', each: count }), rules);
    // A screen offers only the choices that exist, and a field takes its default in place of any other.
    const taken: Record<string, string> = { hookStart: '0', hookEnd: '0', ...reading.texts, method: rules.method };
    const refused = Object.entries({ ...choices, method, ...(dims.legs ? { legs: dims.legs } : {}) }).find(
      ([key, value]) => taken[key] !== String(value),
    );
    if (refused) return fail(`${refused[1]} is not offered for ${refused[0]}`);
    return bar ? ok({ cutMm: Math.round(bar.cutLength * 1e9) / 1e6, kg: bar.kg }) : fail(problem!);
  },
};
