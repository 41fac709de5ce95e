import { dropCalculation } from '@/functions/billing/follow';
import { withoutPrices } from '@/functions/billing/rates';
import { withoutQuote } from '@/functions/quote/copies';
import type { Calculation } from '@/types/calculation';
import type { WholeProject } from '@/types/stored';

/** One that is worked out from a rate, as House cost is. Without the rate nothing would be left of it. */
const isCosting = ({ lines, outputs, basis }: Calculation): boolean =>
  lines.some(({ rate }) => rate !== undefined) ||
  (basis.currency !== '' && Object.values(outputs).some(({ unit }) => unit === basis.currency));

/** A basis holds all that the phone remembered, rates of other jobs too. What the work took from that is in its defaults. */
export const withoutRemembered = (whole: WholeProject): WholeProject => ({
  ...whole,
  calculations: whole.calculations.map((one) => ({ ...one, basis: { ...one.basis, remembered: {} } })),
});

/** No rate, markup, terms or issued quote. A costing is left out, and its lines stay as quantities. */
export function quantitiesOnly({ project, calculations, notes }: WholeProject): WholeProject {
  const left = calculations.filter(isCosting).reduce((bill, { id }) => dropCalculation(bill, id), project);
  return {
    project: withoutQuote(withoutPrices(left)),
    calculations: calculations.filter((one) => !isCosting(one)),
    notes,
  };
}

export function hasPrices({ project, calculations }: WholeProject): boolean {
  const { items, rates = {}, markupPct, discountPct, clientCopy, revisions } = project;
  return (
    items.some(({ rate, price }) => rate > 0 || price) ||
    calculations.some(isCosting) ||
    Boolean(Object.keys(rates).length || markupPct || discountPct || clientCopy || revisions?.length)
  );
}
