import type { CustomCalc } from '@/types/customCalc';
import { CONCRETE_CALCULATORS } from './concrete';
import { customCalculator } from './custom';
import { PLAIN_CALCULATORS } from './plain';
import { STEEL_CALCULATORS } from './steel';
import { GROUPS, type Calculator, type Group } from './types';

const BUILT_IN: readonly Calculator[] = [...CONCRETE_CALCULATORS, ...STEEL_CALCULATORS, ...PLAIN_CALCULATORS];

export const catalogue = (customCalcs: readonly CustomCalc[] = []): Calculator[] => [
  ...BUILT_IN,
  ...customCalcs.map(customCalculator),
];

export const findCalculator = (key: string, customCalcs?: readonly CustomCalc[]): Calculator | undefined =>
  catalogue(customCalcs).find((calculator) => calculator.key === key);

/** The calculators that every word of `query` finds, by group. A plural finds its singular. */
export function searchCalculators(
  calculators: readonly Calculator[],
  query: string,
): { group: Group; calculators: Calculator[] }[] {
  const words = query
    .toLowerCase()
    .split(/[\s,]+/)
    .map((word) => (word.length > 3 ? word.replace(/s$/, '') : word));
  const found = calculators.filter(({ title, group, keywords }) => {
    const text = `${title} ${group} ${keywords}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
  return GROUPS.map((group) => ({ group, calculators: found.filter((calculator) => calculator.group === group) }));
}
