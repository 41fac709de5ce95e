import { FRESH_BASIS } from '@/calculators/basis';
import { length } from '@/calculators/fields/build';
import { readFields } from '@/calculators/fields/read';
import { parseSum } from '@/functions/measure/parseSum';
import type { DecimalMark } from '@/types/measure';
import { fail, ok } from '@/types/result';
import type { Handlers } from './job';

export const measureJobs: Handlers = {
  length: ({ text, unit, decimalMark = '.' }: { text: string; unit: string; decimalMark?: DecimalMark }) => {
    const { values, fields, valid } = readFields(
      [length('m', 'Length')],
      { m: { text, unit } },
      { ...FRESH_BASIS, decimalMark },
    );
    return valid ? ok(values) : fail(fields.m.error ?? 'Enter length');
  },
  number: ({ text, decimalMark = '.' }: { text: string; decimalMark?: DecimalMark }) => {
    const parsed = parseSum(text, decimalMark);
    return parsed.ok ? ok({ value: parsed.value }) : parsed;
  },
};
