import { FRESH_BASIS } from '@/calculators/basis';
import { findProblem, readFields } from '@/calculators/fields/read';
import type { Field, Reading } from '@/calculators/fields/types';
import { QUANTITY, RATE } from '@/calculators/records/boqLine';
import { QUOTE_FIELDS, quoteSettings } from '@/calculators/records/quote';
import { totalsOf, type Bill } from '@/functions/quote/totals';
import { fail, ok, type Result } from '@/types/result';
import type { Handlers } from './job';

type Typed = number | string | undefined;

function read(fields: Field[], typed: Record<string, Typed>): Result<Reading> {
  const given = Object.entries(typed).filter(([, text]) => text !== undefined);
  const entries = Object.fromEntries(given.map(([key, text]) => [key, { text: String(text) }]));
  const reading = readFields(fields, entries, FRESH_BASIS);
  const { problem } = findProblem(fields, reading);
  return problem ? fail(problem) : ok(reading);
}

type BillJob = { lines: Typed[][] } & Record<'taxPct' | 'markupPct' | 'markup' | 'discountPct', Typed>;

export const billJobs: Handlers = {
  bill: ({ lines: typedLines, taxPct, markupPct, markup, discountPct }: BillJob) => {
    const items: Bill['items'][number][] = [];
    for (const [quantity, rate, taxing] of typedLines) {
      const line = read([QUANTITY, RATE], { [QUANTITY.key]: quantity, [RATE.key]: rate });
      if (!line.ok) return line;
      const { values } = line.value;
      items.push({ quantity: values[QUANTITY.key], rate: values[RATE.key] ?? 0, exempt: taxing === 'exempt' });
    }
    const settings = read(QUOTE_FIELDS, { taxPct, markupPct, markup, discountPct });
    if (!settings.ok) return settings;
    const { lines, subtotal, tax, total } = totalsOf({ ...quoteSettings(settings.value), items });
    return ok({ amounts: lines.map(({ amount }) => amount), subtotal, tax, total });
  },
};
