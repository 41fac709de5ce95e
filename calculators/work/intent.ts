import { billCalculation, followCalculation } from '@/functions/billing/follow';
import { isUnpriced } from '@/functions/billing/items';
import { isSameCurrency } from '@/functions/billing/library';
import { formatMoney } from '@/functions/billing/money';
import { totalsOf } from '@/functions/quote/totals';
import type { Calculation } from '@/types/calculation';
import type { Library } from '@/types/material';
import type { DecimalMark } from '@/types/measure';
import type { Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';

/** Save to project, or Add to BOQ. */
export type Intent = 'save' | 'boq';

/** The project once the calculation is in it. The sheet's preview and the write are both this. */
export const withCalculation = (
  project: Project,
  calculation: Pick<Calculation, 'id' | 'lines' | 'measures'>,
  intent: Intent,
  library: Library,
): Project => (intent === 'boq' ? billCalculation : followCalculation)(project, calculation, library);

/** "Total $114.00 → $133.00 · 2 unpriced", or undefined where the calculation has no line before or after. */
export function describeEffect(before: Project, after: Project, id: string, mark: DecimalMark): string | undefined {
  const [had, has] = [before, after].map(({ items }) => items.filter(({ calculationId }) => calculationId === id));
  if (had.length + has.length === 0) return undefined;
  const [was, now] = [before, after].map((project) => formatMoney(totalsOf(project).total, project.currency, mark));
  const unpriced = has.filter(isUnpriced).length;
  const change = was === now ? `stays ${now}` : `${was} → ${now}`;
  return `Total ${before.items.length === 0 ? now : change}${unpriced ? ` · ${unpriced} unpriced` : ''}`;
}

/** What a user must agree to before a calculator's own rates, as in House cost, enter a project in another currency. */
export function describeCurrencyClash(
  lines: readonly MaterialLine[],
  own: string,
  project: string,
): string | undefined {
  if (isSameCurrency(own, project) || lines.every(({ rate }) => rate === undefined)) return undefined;
  return `Its rates are in ${own}, and the project is in ${project}. Nothing is converted: the same figures would count as ${project}.`;
}
