import { choice, number, text } from '@/calculators/fields/build';
import type { Field, Reading } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { COMMON_UNITS } from '@/functions/billing/items';
import { typedText } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import { MATERIAL_CATEGORIES, type Material } from '@/types/material';
import { RATE } from './boqLine';

export const categoryLabel = (category: Material['category']): string => category[0].toUpperCase() + category.slice(1);

/** The fields start at the material's own values. `unit` is the unit as it is now typed. */
export function materialFields(
  material: Material | undefined,
  unit: string,
  { unitSystem, currency, decimalMark }: Basis,
): Field[] {
  const figure = (value?: number): string => (value ? typedText(value, decimalMark) : '');
  const builtIn = material?.isBuiltIn ?? false;
  const categories = MATERIAL_CATEGORIES.map((value) => ({ value, label: categoryLabel(value) }));
  const presets = COMMON_UNITS[unitSystem].map((text) => ({ label: text, entry: { text } }));
  return [
    text('name', 'Name', LIMITS.name, { initial: material?.name, placeholder: 'Cement bag, 12 mm rebar' }),
    text('unit', 'Unit', LIMITS.unit, { initial: material?.unit, literal: true, presets }),
    {
      ...RATE,
      key: 'unitPrice',
      label: 'Unit price',
      initial: figure(material?.unitPrice),
      suffix: unit ? `${currency} / ${unit}` : currency,
    },
    choice('category', 'Category', categories, { control: 'list', initial: material?.category ?? 'other' }),
    // The range also catches a density typed in t/m³ or lb/ft³, which would make every bag count wrong.
    number('density', 'Density', {
      suffix: 'kg/m³',
      optional: !builtIn,
      min: builtIn ? 300 : 0,
      max: builtIn ? 5000 : 25_000,
      initial: figure(material?.density),
      help: builtIn
        ? 'New calculations use this density. Saved ones keep their own.'
        : 'Optional. It converts between volume and weight.',
    }),
  ];
}

export const materialOf = (id: string, { texts, values }: Reading): Material => ({
  id,
  name: texts.name,
  category: texts.category as Material['category'],
  unit: texts.unit,
  unitPrice: values.unitPrice,
  density: values.density || undefined,
  isBuiltIn: false,
});
