import { choice, count, number, percent } from '@/calculators/fields/build';
import { measureFigure } from '@/calculators/figures';
import type { Figure, FormCalculator } from '@/calculators/types';
import { LIMITS } from '@/constants/limits';
import { UNITS } from '@/data/units';
import { formatMoney } from '@/functions/billing/money';
import { houseCost } from '@/functions/building/houseCost';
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
    // The area starts in the unit that the rate is per.
    const units = unit.value === 'm2' ? (['m2', 'ft2'] as const) : (['ft2', 'm2'] as const);
    return [
      choice('tier', 'Quality tier', TIERS, { initial: tier.value }),
      area('area', 'Area per floor', {
        placeholder: 'Built-up',
        half: true,
        likely: [5, 20_000],
        units: { metric: units, imperial: units },
      }),
      count('floors', 'Floors', { half: true, likely: [1, 30], initial: '1' }),
      number(rateKey(tier.value, unit.value), `${tier.label} rate`, {
        half: true,
        suffix: currency,
        max: LIMITS.rate,
        remember: true,
        isMoney: true,
        help: 'Remembered when you save',
      }),
      choice('houseRateUnit', 'Priced per', RATE_UNITS, {
        half: true,
        control: 'segments',
        initial: unit.value,
        pinned: true,
        remember: true,
      }),
      ...CATEGORIES.map(({ key, label, initial }) =>
        percent(key, label, { half: true, initial, section: 'Share of the cost' }),
      ),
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
    const areaM2 = values.area * values.floors;
    const builtUp = measureFigure('builtUp', 'Total built-up area', areaM2, unit, basis.decimalMark);
    const percents = CATEGORIES.map(({ key }) => values[key]);
    const { area: quantity, shares, total } = houseCost(builtUp.value, values[rateKey(texts.tier, unit)], percents);
    const parts = CATEGORIES.map((category, at) => ({ ...category, ...shares[at] }));
    return ok({
      title: `House, ${counted(values.floors, 'floor', basis.decimalMark)}, ${texts.tier}`,
      headline: moneyFigure('total', 'Total cost', total, basis),
      figures: [builtUp, moneyFigure('perFloor', 'Cost per floor', total / values.floors, basis)],
      slices: parts.map(({ key, label, amount }) => moneyFigure(key, label, amount, basis)),
      lines: parts
        .filter(({ rate }) => rate > 0)
        .map(({ key, label, rate }) => ({
          key,
          kind: 'other',
          description: `${label} (${texts.tier} quality)`,
          quantity,
          unit: builtUp.unit,
          rate,
        })),
      measures: { areaM2 },
    });
  },
  draw: drawHouse,
};
