import type { OwnScreenCalculator } from '@/calculators/types';
import { LIMITS } from '@/constants/limits';
import { formatAmount, shownValue, type Amount } from '@/functions/tape/amount';
import type { TapeLine } from '@/functions/tape/readTape';
import type { DecimalMark, Quantity } from '@/types/measure';
import type { Takeoff } from '@/types/takeoff';

export const FEET_INCHES: OwnScreenCalculator = {
  screen: 'tape',
  key: 'feetInches',
  title: 'Feet-inches',
  group: 'Feet-Inches',
  icon: 'calculator-outline',
  keywords: 'tape measure fractions feet foot inch lumber framing add subtract multiply divide',
};

export const SIGNS = { '+': '+', '-': '−', '*': '×', '/': '÷', '=': '=' } as const;

export const lineText = ({ sign, operand }: TapeLine, mark: DecimalMark): string =>
  `${sign ? SIGNS[sign] : ''} ${operand.replace('.', mark)}`.trim();

const quantityOf = (amount: Amount): Quantity => ({ value: shownValue(amount), unit: amount.isLength ? 'in' : '' });

/** The result is that of the tape's last sum, so that sum names it. */
export function tapeTakeoff(tape: TapeLine[], result: Amount, mark: DecimalMark): Takeoff {
  const lines = tape.slice(tape.map(({ sign }) => sign).lastIndexOf(undefined));
  const sum = lines
    .filter(({ operand }) => operand)
    .map((line) => lineText(line, mark))
    .join(' ');
  return {
    title: sum.length > LIMITS.name ? `${sum.slice(0, LIMITS.name - 1)}…` : sum,
    summary: `Result ${formatAmount(result, mark)}`,
    inputs: lines[0].running ? { first: quantityOf(lines[0].running) } : {},
    outputs: { result: quantityOf(result) },
    billings: [],
  };
}
