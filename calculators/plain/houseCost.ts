import { choice, count, number, percent } from '@/calculators/fields/build';
import type { Reading } from '@/calculators/fields/types';
import { measureFigure } from '@/calculators/figures';
import type { Figure, FormCalculator } from '@/calculators/types';
import { LIMITS } from '@/constants/limits';
import { UNITS } from '@/data/units';
import { formatMoney } from '@/functions/billing/money';
import { counted, formatNumber } from '@/functions/measure/format';
import { roundTo } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import { fail, ok } from '@/types/result';
import { drawHouse } from './houseDrawing';
import { area } from './measures';

const TIERS = ['Basic', 'Standard', 'Premium'].map((label) => ({ value: label.toLowerCase(), label }));

const RATE_UNITS = (['m2', 'ft2'] as const).map((value) => ({ value, label: UNITS[value].symbol }));

const CATEGORIES = [
  { key: 'structure', label: 'Structure', initial: '40' },
  { key: 'finishing', label: 'Finishing', initial: '25' },
  { key: 'services', label: 'Services', initial: '15' },
  { key: 'labour', label: 'Labour', initial: '20' },
];

/** Each tier keeps a rate for each unit, so that a rate per m² is never taken for one per ft². */
const rateKey = (tier: string, unit: string): string => `houseRate:${tier}:${unit}`;

const moneyFigure = (key: string, label: string, value: number, { currency, decimalMark }: Basis): Figure => ({
  key,
  label,
  value,
  unit: currency,
  text: formatMoney(value, currency, decimalMark),
  unitInText: true,
});

/** The first of the largest shares takes the odd cent, so that the amounts shown add up to the total shown. */
function slicesOf(total: number, values: Reading['values'], basis: Basis): Figure[] {
  const amounts = CATEGORIES.map(({ key }) => (total * values[key]) / 100);
  const oddCents = roundTo(total, 2) - amounts.reduce((sum, amount) => sum + roundTo(amount, 2), 0);
  const largest = amounts.indexOf(Math.max(...amounts));
  return CATEGORIES.map(({ key, label }, at) => ({
    ...moneyFigure(key, label, amounts[at], basis),
    text: formatMoney(roundTo(amounts[at], 2) + (at === largest ? oddCents : 0), basis.currency, basis.decimalMark),
  }));
}

export const HOUSE_COST: FormCalculator = {
  screen: 'form',
  key: 'houseCost',
  title: 'House cost',
  group: 'House Cost',
  icon: 'cash-outline',
  keywords: 'home building construction budget estimate price rate built-up plinth area floors sqft sqm',
  resultLabel: 'Total cost',
  fields: (chosen, { unitSystem, currency }) => {
    const tier = TIERS.find(({ value }) => value === chosen('tier')) ?? TIERS[1];
    const unit =
      RATE_UNITS.find(({ value }) => value === chosen('houseRateUnit')) ?? RATE_UNITS[unitSystem === 'metric' ? 0 : 1];
    const section = 'Quality';
    return [
      area('area', 'Built-up area per floor'),
      count('floors', 'Floors', { initial: '1' }),
      choice('tier', 'Quality tier', TIERS, { control: 'list', initial: tier.value, section }),
      choice('houseRateUnit', 'Priced per', RATE_UNITS, {
        control: 'segments',
        initial: unit.value,
        pinned: true,
        remember: true,
        section,
      }),
      number(rateKey(tier.value, unit.value), `${tier.label} rate`, {
        suffix: `${currency}/${unit.label}`,
        max: LIMITS.rate,
        remember: true,
        help: 'Kept for the next estimate',
        section,
      }),
      ...CATEGORIES.map(({ key, label, initial }) => percent(key, label, { initial, section: 'Share of the cost' })),
    ];
  },
  check: ({ values }, { decimalMark }) => {
    // A share that cannot be read makes the sum NaN, and has an error of its own.
    const sum = roundTo(
      CATEGORIES.reduce((shares, { key }) => shares + values[key], 0),
      2,
    );
    if (Number.isNaN(sum) || sum === 100) return undefined;
    return fail(`The percentages add up to ${formatNumber(sum, decimalMark)}%, not 100%`, 'labour');
  },
  compute: ({ values, texts }, basis) => {
    const unit = texts.houseRateUnit as 'm2' | 'ft2';
    const rate = values[rateKey(texts.tier, unit)];
    const builtUp = measureFigure(
      'builtUp',
      'Total built-up area',
      values.area * values.floors,
      unit,
      basis.decimalMark,
    );
    const total = builtUp.value * rate;
    return ok({
      title: `House, ${counted(values.floors, 'floor', basis.decimalMark)}, ${texts.tier}`,
      headline: moneyFigure('total', 'Total cost', total, basis),
      figures: [builtUp, moneyFigure('perFloor', 'Cost per floor', total / values.floors, basis)],
      slices: slicesOf(total, values, basis),
      lines: CATEGORIES.filter(({ key }) => values[key] > 0).map(({ key, label }) => ({
        key,
        kind: 'other',
        description: `${label} (${texts.tier} quality)`,
        quantity: builtUp.value,
        unit: builtUp.unit,
        rate: (rate * values[key]) / 100,
      })),
    });
  },
  draw: drawHouse,
};
