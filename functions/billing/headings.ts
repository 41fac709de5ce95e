import type { Calculation } from '@/types/calculation';
import type { BoqItem } from '@/types/project';

export type Titled = Pick<Calculation, 'id' | 'title'>;

/** For each line, the heading that stands over it where it is the first of a run from one calculation. */
export function headingsOf(items: readonly BoqItem[], calculations: readonly Titled[]): (string | undefined)[] {
  const titles = new Map<string | undefined, string>(calculations.map(({ id, title }) => [id, title]));
  return items.map(({ calculationId }, at) => {
    const above = items[at - 1]?.calculationId;
    return calculationId === above
      ? undefined
      : (titles.get(calculationId) ?? (titles.has(above) ? 'Other lines' : undefined));
  });
}
