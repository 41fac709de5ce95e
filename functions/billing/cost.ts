import type { Library } from '@/types/material';
import type { BoqItem, Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { isLineOf } from './boq';
import { billCalculation, followCalculation, isBilled } from './follow';
import { isUnpriced } from './items';
import { lineAmount, sumOf, type Money } from './money';

export interface Cost {
  items: BoqItem[];
  /** Of the lines that have a price, before markup and tax. */
  total: Money;
  unpriced: number;
  currency: string;
}

const NO_PROJECT = { id: '', name: '', createdAt: '', updatedAt: '', taxPct: 0 };

/** A calculator's live cost: its lines exactly as its project's bill would hold them, or a new project's. */
export function costOfLines(
  lines: readonly MaterialLine[],
  project: Project | undefined,
  library: Library,
  calculationId = '',
): Cost {
  const own = project?.items.filter((item) => isLineOf(item, calculationId)) ?? [];
  const before = { ...(project ?? { ...NO_PROJECT, currency: library.currency }), items: own };
  const bill = isBilled(before, calculationId) ? followCalculation : billCalculation;
  const { items, currency } = bill(before, { id: calculationId, lines }, library);
  return { items, total: sumOf(items.map(lineAmount)), unpriced: items.filter(isUnpriced).length, currency };
}
