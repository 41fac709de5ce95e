import { choice, percent, shortLength, usually } from '@/calculators/fields/build';
import type { ChoiceField, Field, MeasureField, NumberField } from '@/calculators/fields/types';
import { coverField } from '@/calculators/steel/fields';
import type { FormContext } from './types';

const half = true;

/** A default in millimetres or in inches, whichever is in use. */
const usual = (mm: string, inches: string): MeasureField['initial'] => usually([mm, 'mm'], [inches, 'in']);

export const cover = ({ basis }: FormContext, mm: string, inches: string): MeasureField =>
  coverField(basis.unitSystem, { initial: usual(mm, inches), half });

export const edgeCover = ({ basis }: FormContext): MeasureField => ({
  ...coverField(basis.unitSystem, { optional: true, placeholder: 'Same', half }),
  key: 'edgeCover',
  label: 'Edge cover',
});

/** A length of bar that has a customary size. */
export const usualLength = (key: string, label: string, mm: string, inches: string): MeasureField =>
  shortLength(key, label, { initial: usual(mm, inches), likely: [0.025, 3], half });

export const optionalLength = (key: string, label: string, placeholder: string, most = 3): MeasureField =>
  shortLength(key, label, { optional: true, placeholder, likely: [0.025, most], half });

/** A share of a span. */
export const share = (key: string, label: string, initial: string, max: number, min = 0): NumberField =>
  percent(key, label, { initial, min, max, optional: min === 0, half });

/** A choice among `{value: label}`, in order. Numbers cannot be the values, since objects sort them first. */
export function oneOf(key: string, label: string, labels: Record<string, string>, initial?: string): ChoiceField {
  const options = Object.entries(labels).map(([value, text]) => ({ value, label: text }));
  return choice(key, label, options, { initial, ...(options.length === 2 && { control: 'segments', half }) });
}

export const when = (wanted: unknown, ...fields: Field[]): Field[] => (wanted ? fields : []);

export const ENDS = { straight: 'Straight', hook90: '90° hooks', hook180: '180° hooks' };
