import { search } from '@/functions/search';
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

/** The calculators that `query` finds, by group. */
export function searchCalculators(
  calculators: readonly Calculator[],
  query: string,
): { group: Group; calculators: Calculator[] }[] {
  const listed = query.trim() ? calculators : calculators.filter(({ searchOnly }) => !searchOnly);
  const found = search(listed, query, ({ title, group, keywords }) => `${title} ${group} ${keywords}`);
  return GROUPS.map((group) => ({ group, calculators: found.filter((calculator) => calculator.group === group) }));
}
