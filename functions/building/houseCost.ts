import { lineAmount, sumOf } from '@/functions/billing/money';
import { QUANTITY_DECIMALS } from '@/functions/billing/pricing';
import { roundTo } from '@/functions/measure/rounding';

interface HouseCost {
  /** As a bill holds it. */
  area: number;
  shares: { rate: number; amount: number }[];
  total: number;
}

/** Each share is reckoned as its line in a bill is, so the two agree to the cent. `builtUp` is in the rate's unit. */
export function houseCost(builtUp: number, rate: number, percents: readonly number[]): HouseCost {
  const area = roundTo(builtUp, QUANTITY_DECIMALS);
  const rates = percents.map((percent) => (rate * percent) / 100);
  const amounts = rates.map((part) => lineAmount({ quantity: area, rate: part }));
  return {
    area,
    shares: rates.map((part, at) => ({ rate: part, amount: Number(amounts[at]) })),
    total: Number(sumOf(amounts)),
  };
}
