import type { UnitId } from '@/data/units';
import type { ChoiceField, CountField, MeasureField, NumberField, TextField } from './types';

type Extras<F> = Partial<Omit<F, 'kind' | 'key' | 'label'>>;

/** A length that starts in metres or feet. */
export const length = (key: string, label: string, extras?: Extras<MeasureField>): MeasureField => ({
  kind: 'measure',
  key,
  label,
  units: { metric: ['m', 'cm', 'mm'], imperial: ['ft', 'in'] },
  ...extras,
});

/** A length that starts in millimetres or inches. */
export const shortLength = (key: string, label: string, extras?: Extras<MeasureField>): MeasureField =>
  length(key, label, { units: { metric: ['mm', 'cm', 'm'], imperial: ['in', 'ft'] }, ...extras });

export const count = (key: string, label: string, extras?: Extras<CountField>): CountField => ({
  kind: 'count',
  key,
  label,
  ...extras,
});

export const number = (key: string, label: string, extras?: Extras<NumberField>): NumberField => ({
  kind: 'number',
  key,
  label,
  ...extras,
});

export const percent = (key: string, label: string, extras?: Extras<NumberField>): NumberField =>
  number(key, label, { suffix: '%', min: 0, max: 100, optional: true, ...extras });

export const choice = (
  key: string,
  label: string,
  options: ChoiceField['options'],
  extras?: Extras<ChoiceField>,
): ChoiceField => ({
  kind: 'choice',
  key,
  label,
  options,
  ...extras,
});

export const text = (key: string, label: string, maxLength: number, extras?: Extras<TextField>): TextField => ({
  kind: 'text',
  key,
  label,
  maxLength,
  ...extras,
});

/** A default that is a round figure in each system, given as `[text, unit]`. */
export const usually =
  (metric: [string, UnitId], imperial: [string, UnitId]): MeasureField['initial'] =>
  ({ unitSystem }) => {
    const [text, unit] = unitSystem === 'metric' ? metric : imperial;
    return { text, unit };
  };
