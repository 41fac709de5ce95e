import { FRESH_BASIS } from '@/calculators/basis';
import { findProblem, readFields } from '@/calculators/fields/read';
import type { Field } from '@/calculators/fields/types';
import { QUANTITY, RATE } from '@/calculators/records/boqLine';
import { TAX } from '@/calculators/records/project';
import { billTotals, type PricedLine } from '@/functions/billing/money';
import { fail, ok, type Result } from '@/types/result';
import type { Handlers } from './job';

function read(fields: Field[], typed: (number | string)[]): Result<number[]> {
  const entries = Object.fromEntries(fields.map(({ key }, at) => [key, { text: String(typed[at]) }]));
  const reading = readFields(fields, entries, FRESH_BASIS);
  const { problem } = findProblem(fields, reading);
  return problem ? fail(problem) : ok(fields.map(({ key }) => reading.values[key]));
}

export const billJobs: Handlers = {
  bill: (job: { lines: (number | string)[][]; taxPct?: number | string }) => {
    const lines: PricedLine[] = [];
    for (const typed of job.lines) {
      const line = read([QUANTITY, RATE], typed);
      if (!line.ok) return line;
      lines.push({ quantity: line.value[0], rate: line.value[1] });
    }
    const tax = read([TAX], [job.taxPct ?? '']);
    return tax.ok ? ok(billTotals(lines, tax.value[0])) : tax;
  },
};
