import { wetFigure } from '@/calculators/concrete/siteMixFigures';
import { writerFor } from '@/calculators/concrete/writer';
import { entryFor } from '@/calculators/fields/entries';
import { readFields } from '@/calculators/fields/read';
import { WASTAGE } from '@/calculators/fields/shared';
import type { MeasureField, Reading } from '@/calculators/fields/types';
import { measureFigure, wholeFigure } from '@/calculators/figures';
import { PREMIX_BAGS, PREMIX_YIELD, RESULT_UNITS } from '@/data/concreteSupply';
import { plusPercent } from '@/functions/measure/arithmetic';
import { fromBase } from '@/functions/measure/convert';
import { counted, formatMeasure } from '@/functions/measure/format';
import { roundUp, settle } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { Supply } from './types';

export function premixBagField({ unitSystem }: Basis): MeasureField {
  const { unit, masses } = PREMIX_BAGS[unitSystem];
  const presets = masses.map((mass) => ({ label: `${mass} ${unit}`, entry: { text: String(mass), unit } }));
  return {
    kind: 'measure',
    key: `premixBag:${unitSystem}`,
    label: 'Premix bag',
    units: { metric: ['kg', 'lb'], imperial: ['lb', 'kg'] },
    likely: [4, 50],
    initial: () => presets[0].entry,
    remember: true,
    presets,
  };
}

function bagOf({ values, fields }: Reading, basis: Basis): { kg: number; unit: 'kg' | 'lb' } {
  const { key } = premixBagField(basis);
  return { kg: values[key] ?? 0, unit: fields[key].entry.unit === 'lb' ? 'lb' : 'kg' };
}

/** Each bag size has its own key, so that a yield typed for one size never stays on for another. */
function yieldField(reading: Reading, basis: Basis): MeasureField {
  const { kg, unit } = bagOf(reading, basis);
  const usualM3 = fromBase(kg, unit) * PREMIX_YIELD[unit];
  return {
    kind: 'measure',
    key: `premixYield:${settle(kg)}`,
    label: 'Yield of a bag',
    help: 'As printed on the bag',
    units: { metric: ['L', 'ft3', 'm3'], imperial: ['ft3', 'L', 'm3'] },
    likely: kg ? [usualM3 / 2, usualM3 * 2] : undefined,
    initial: () => (kg ? entryFor(usualM3, RESULT_UNITS[basis.unitSystem].box, basis.decimalMark) : undefined),
    remember: true,
  };
}

function bagsOf(wetM3: number, reading: Reading, basis: Basis): { neededM3: number; yieldM3: number; bags: number } {
  const neededM3 = plusPercent(wetM3, reading.values.wastage);
  const yieldM3 = reading.values[yieldField(reading, basis).key];
  return { neededM3, yieldM3, bags: neededM3 / yieldM3 };
}

/** Premix has no grades, so a pour is always one portion. */
export const PREMIX: Supply = {
  label: 'Premix bags',
  resultLabel: 'Premix',
  fields(entries, basis) {
    const bag = premixBagField(basis);
    return [WASTAGE, bag, yieldField(readFields([bag], entries, basis), basis)];
  },
  fineFields: [],
  gradeOf: () => undefined,
  order([{ wetM3 }], reading, basis) {
    const mark = basis.decimalMark;
    const { neededM3, bags } = bagsOf(wetM3, reading, basis);
    const { kg, unit } = bagOf(reading, basis);
    const headline = wholeFigure('bags', 'Premix', bags, 'bag', mark);
    const wet = wetFigure(wetM3, basis);
    return {
      headline,
      stats: [
        wet,
        measureFigure('needed', 'With wastage', neededM3, RESULT_UNITS[basis.unitSystem].volume, mark),
        measureFigure('load', 'Load to carry', headline.value * kg, unit, mark),
      ],
      glance: [{ ...wet, label: 'Net' }],
      details: [],
      describePortion: () => '',
      lines: [
        {
          key: 'premix',
          kind: 'premix',
          description: `Premix concrete, ${formatMeasure(kg, unit, mark)} bag`,
          quantity: headline.value,
          unit: 'bag',
          kgEach: kg,
        },
      ],
    };
  },
  working([{ wetM3 }], reading, basis) {
    const { number, exact, plus, units } = writerFor(basis);
    const { neededM3, yieldM3, bags } = bagsOf(wetM3, reading, basis);
    const steps = [
      {
        label: 'With wastage',
        formula: 'wet volume × (1 + wastage)',
        sum: `${exact(wetM3, units.fine)} × ${plus(reading.values.wastage)}`,
        result: exact(neededM3, units.fine),
      },
      {
        label: 'Bags',
        formula: 'volume ÷ yield of a bag, rounded up',
        sum: `${exact(neededM3, units.fine)} ÷ ${exact(yieldM3, units.fine)} = ${number(bags)}`,
        result: counted(roundUp(bags), 'bag', basis.decimalMark),
      },
    ];
    return [{ title: 'Premix', steps }];
  },
};
