import { FRESH_BASIS } from '@/calculators/basis';
import { findProblem } from '@/calculators/fields/read';
import { readMaterial } from '@/calculators/records/material';
import { takeoffOf } from '@/calculators/work/kinds';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { costOfLines } from '@/functions/billing/cost';
import { isUnpriced } from '@/functions/billing/items';
import { lineAmount } from '@/functions/billing/money';
import type { Inputs } from '@/types/calculation';
import { fail, ok } from '@/types/result';
import { typeConcreteJob, type ConcreteJob } from './concrete';
import type { Handlers } from './job';
import { entriesOf, type Texts } from './schedule';

interface PriceJob {
  library: [name: string, unit: string, price: number | string][];
  of: ({ job: 'concrete' } & ConcreteJob) | ({ job: 'weight' } & Texts);
  line: string;
}

const workOf = (of: PriceJob['of']): Inputs =>
  of.job === 'concrete'
    ? { calculatorKey: 'slab', state: typeConcreteJob(of as ConcreteJob), basis: FRESH_BASIS }
    : { calculatorKey: 'barWeight', state: { kind: 'form', entries: entriesOf(of) }, basis: FRESH_BASIS };

export const priceJobs: Handlers = {
  price({ library, of, line }: PriceJob) {
    const materials = [...BUILT_IN_MATERIALS];
    for (const [at, [name, unit, unitPrice]] of library.entries()) {
      const form = readMaterial(String(at), undefined, entriesOf({ name, unit, unitPrice }), FRESH_BASIS);
      if (!form.reading.valid) return fail(findProblem(form.fields, form.reading).problem!);
      materials.push(form.material);
    }
    const takeoff = takeoffOf(workOf(of));
    if (!takeoff.ok) return takeoff;
    const lines = takeoff.value.billings[0]?.lines ?? [];
    const { items } = costOfLines(lines, undefined, { materials, currency: FRESH_BASIS.currency });
    const item = items.find(({ source }) => source?.kind === line);
    return item ? ok({ amount: isUnpriced(item) ? null : lineAmount(item) }) : fail(`This job has no ${line} line`);
  },
};
