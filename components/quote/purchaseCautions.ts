import { shortLoadText } from '@/calculators/concrete/loads';
import { isOutOfDate, type Billable } from '@/functions/billing/follow';
import { counted } from '@/functions/measure/format';
import { purchasesOf, unbilledPurchases } from '@/functions/quote/purchases';
import type { DecimalMark } from '@/types/measure';
import type { Project } from '@/types/project';

/** What a buyer should know before the list goes to a supplier. */
export function purchaseCautions(
  project: Project,
  calculations: readonly (Billable & { title: string })[],
  sectionId: string | undefined,
  mark: DecimalMark,
): string[] {
  const lines = purchasesOf(project, calculations, sectionId);
  // With an empty BOQ, the calculations are plainly all that there is to count.
  const unbilled = project.items.length > 0 ? unbilledPurchases(project, calculations, sectionId) : [];
  const titles = unbilled.slice(0, 3).map(({ title }) => `“${title}”`);
  const more = unbilled.length > 3 ? ` and ${counted(unbilled.length - 3, 'other', mark)}` : '';
  return [
    calculations.some((calculation) => isOutOfDate(project, calculation)) &&
      'These are the BOQ’s quantities, and some of its lines are out of date.',
    unbilled.length > 0 && `Counted here, but not in the BOQ: ${titles.join(', ')}${more}.`,
    lines.some(({ kind, grade }) => kind === 'readyMix' && !grade) &&
      'Some ready-mix has no grade. Give it one in its calculation before you order.',
    ...lines.map((line) => shortLoadText(line, mark)),
  ].filter((text) => typeof text === 'string');
}
