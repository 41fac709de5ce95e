import { choice, length, shortLength, usually } from '@/calculators/fields/build';
import type { ChoiceField, MeasureField } from '@/calculators/fields/types';
import { barSizeField } from '@/calculators/schedule/barSizeField';
import { coverField } from '@/calculators/steel/fields';
import type { UnitSystem } from '@/types/measure';

export const SIZES = 'Member';

/** A default in millimetres or in inches, whichever is in use. */
export const usual = (mm: string, inches: string): MeasureField['initial'] => usually([mm, 'mm'], [inches, 'in']);

export const longSide = (key: string, label: string): MeasureField =>
  length(key, label, { section: SIZES, likely: [0.2, 300] });

export const shortSide = (key: string, label: string): MeasureField =>
  shortLength(key, label, { section: SIZES, likely: [0.05, 3] });

export const cover = (system: UnitSystem, mm: string, inches: string): MeasureField =>
  coverField(system, { section: SIZES, initial: usual(mm, inches) });

export const barSize = (
  key: string,
  label: string,
  system: UnitSystem,
  section: string,
  [metric, imperial]: [string, string],
): ChoiceField => ({ ...barSizeField(key, label, system, { metric, imperial }), section });

export const spacing = (key: string, label: string, section: string, mm: string, inches: string): MeasureField =>
  shortLength(key, label, { section, initial: usual(mm, inches), likely: [0.04, 1] });

/** A choice among `{value: label}`, in order. Numbers cannot be the values, since objects sort them first. */
export const oneOf = (key: string, label: string, section: string, labels: Record<string, string>): ChoiceField =>
  choice(
    key,
    label,
    Object.entries(labels).map(([value, text]) => ({ value, label: text })),
    { section },
  );
