import type { Glance } from '@/types/quote';
import type { Measures } from '@/types/takeoff';
import { totalsOf, type Bill } from './totals';

/** The bill's grand total, and the concrete and steel of all the project's calculations. */
export function glanceOf(bill: Bill, calculations: readonly { id: string; measures?: Measures }[]): Glance {
  const sum = (key: keyof Measures): number | undefined =>
    calculations.reduce((all, { measures }) => all + (measures?.[key] ?? 0), 0) || undefined;
  const { total } = totalsOf(bill);
  return { total: Number(total) > 0 ? total : undefined, concreteM3: sum('concreteM3'), steelKg: sum('steelKg') };
}
