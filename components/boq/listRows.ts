import { sumOf, type Money } from '@/functions/billing/money';
import { outlineOf, placesIn, type Titled } from '@/functions/quote/outline';
import { totalsOf, type LineTotal } from '@/functions/quote/totals';
import type { BoqItem, Project } from '@/types/project';

export interface ListRow {
  id: string;
  item: BoqItem;
  number: number;
  line: LineTotal;
  /** Set on the first line of a section. */
  section?: { name: string; sum: Money };
  /** Set on the first line of a calculation. */
  title?: string;
}

/** The bill's lines in the order, and with the numbers and prices, that the client's copy gives them. */
export function listRows(project: Project, calculations: readonly Titled[]): ListRow[] {
  const { lines } = totalsOf(project);
  const rows: ListRow[] = [];
  for (const part of outlineOf(project, calculations)) {
    const first = rows.length;
    for (const { title, places } of part.groups)
      for (const at of places) {
        const item = project.items[at];
        rows.push({ id: item.id, item, number: rows.length + 1, line: lines[at], ...(at === places[0] && { title }) });
      }
    if (part.name !== undefined)
      rows[first].section = { name: part.name, sum: sumOf(placesIn(part).map((at) => lines[at].amount)) };
  }
  return rows;
}
