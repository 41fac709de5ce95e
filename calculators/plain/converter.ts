import { choice, number } from '@/calculators/fields/build';
import { bagEntry } from '@/calculators/fields/shared';
import type { ChoiceField } from '@/calculators/fields/types';
import { figureText } from '@/calculators/figures';
import type { FormCalculator } from '@/calculators/types';
import { UNITS, type UnitId } from '@/data/units';
import { converterUnit, convertValue, type ConverterUnit } from '@/functions/conversion/convertValue';
import { formatMeasure, unitFor } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { Dimension } from '@/types/measure';
import { ok } from '@/types/result';
import { decimalFigure } from './decimalFigure';

const CATEGORIES: { value: Dimension; label: string; from: UnitId; to: UnitId }[] = [
  { value: 'length', label: 'Length', from: 'm', to: 'ft' },
  { value: 'area', label: 'Area', from: 'm2', to: 'ft2' },
  { value: 'volume', label: 'Volume', from: 'm3', to: 'yd3' },
  { value: 'mass', label: 'Weight', from: 'kg', to: 'lb' },
];

const EVERY_UNIT = [...Object.keys(UNITS), 'bag'];

function unitOptions(dimension: Dimension, { bagMass, decimalMark }: Basis): ChoiceField['options'] {
  const options = Object.entries(UNITS)
    .filter(([, unit]) => unit.dimension === dimension)
    .map(([value, { name }]) => ({ value, label: name }));
  const bag = bagEntry(bagMass, decimalMark);
  return dimension === 'mass' ? [...options, { value: 'bag', label: `Bag (${bag.text} ${bag.unit})` }] : options;
}

export const CONVERTER: FormCalculator = {
  screen: 'form',
  key: 'converter',
  title: 'Unit converter',
  group: 'Converter',
  icon: 'swap-horizontal-outline',
  keywords: `convert conversion length area volume weight bag cft cum sqft sqm meter liter feet ${Object.values(UNITS)
    .map(({ name, symbol }) => `${name} ${symbol}`)
    .join(' ')}`,
  resultLabel: 'Result',
  billable: false,
  fields: (chosen, basis) => {
    const category = CATEGORIES.find(({ value }) => value === chosen('category')) ?? CATEGORIES[0];
    const options = unitOptions(category.value, basis);
    const from = (options.find(({ value }) => value === chosen('from'))?.value ?? category.from) as ConverterUnit;
    return [
      choice('category', 'Category', CATEGORIES, { control: 'segments' }),
      number('value', 'Value', {
        min: 0,
        suffix: unitFor(2, converterUnit(from, basis.bagMass).symbol),
        unit: from === 'bag' ? undefined : from,
        keys: category.value === 'length' ? ["'", '"', ' ', '/'] : [' ', '/'],
      }),
      choice('from', 'From', options, { control: 'list', initial: category.from, elsewhere: EVERY_UNIT }),
      choice('to', 'To', options, { control: 'list', initial: category.to, elsewhere: EVERY_UNIT }),
    ];
  },
  compute: ({ values, texts }, { bagMass, decimalMark }) => {
    const [from, to] = [texts.from, texts.to].map((id) => converterUnit(id as ConverterUnit, bagMass));
    const converted = convertValue(values.value, from, to);
    const given = figureText(decimalFigure('value', 'Value', values.value, from.symbol, decimalMark));
    const onTape = texts.to === 'ft' || texts.to === 'in';
    const note = onTape ? formatMeasure(values.value * from.factor, texts.to as UnitId, decimalMark) : undefined;
    return ok({
      title: `${given} in ${unitFor(2, to.symbol)}`,
      headline: { ...decimalFigure('result', 'Result', converted, to.symbol, decimalMark), note },
      figures: [
        decimalFigure(
          'factor',
          `One ${from.name.toLowerCase()}`.replace(' us ', ' US '),
          convertValue(1, from, to),
          to.symbol,
          decimalMark,
        ),
      ],
    });
  },
};
