import { choice, length, number, text, usually } from '@/calculators/fields/build';
import { WASTAGE } from '@/calculators/fields/shared';
import type { Field, MeasureField, Preset, TextField } from '@/calculators/fields/types';
import { lapField } from '@/calculators/steel/fields';
import { LIMITS } from '@/constants/limits';
import type { LengthUnit } from '@/data/units';
import { toBase } from '@/functions/measure/convert';
import type { Method } from '@/functions/rebar/types';
import type { Entries, UnitSystem } from '@/types/measure';

export const METHOD_NAMES: Record<Method, string> = {
  site: 'Site rule',
  bs8666: 'BS 8666:2020',
  exact: 'Exact geometry',
};

const METHOD_HELP: Record<Method, string> = {
  site: 'The sum of the legs, less 2d a 90° bend and 1d a 45° bend, plus hooks.',
  bs8666: 'The formula of each shape code, rounded up to 25 mm. Metric bars only.',
  exact: 'The length of the centreline, with true diameters and bend radii.',
};

export const STEPS: Record<string, number> = {
  None: 0,
  '5 mm': 0.005,
  '10 mm': 0.01,
  '25 mm': 0.025,
  '50 mm': 0.05,
  '1/4"': toBase(0.25, 'in'),
  '1/2"': toBase(0.5, 'in'),
  '1"': toBase(1, 'in'),
};

const stockOf = (text: string, unit: LengthUnit): Preset => ({ label: `${text} ${unit}`, entry: { text, unit } });

const STOCKS: Record<UnitSystem, Preset[]> = {
  metric: [stockOf('12', 'm'), stockOf('6', 'm')],
  imperial: [stockOf('20', 'ft'), stockOf('40', 'ft'), stockOf('60', 'ft')],
};

export const stockField = (system: UnitSystem): MeasureField =>
  length('stock', 'Stock length', {
    initial: usually(['12', 'm'], ['40', 'ft']),
    presets: [...STOCKS[system], ...STOCKS[system === 'metric' ? 'imperial' : 'metric']],
    likely: [3, 25],
    max: LIMITS.stockM,
  });

const headField = (key: string, label: string): TextField =>
  text(key, label, LIMITS.name, { optional: true, section: 'On the print' });

const HEAD_FIELDS: readonly TextField[] = [
  headField('project', 'Project'),
  headField('site', 'Site'),
  headField('reference', 'Schedule reference'),
  headField('revision', 'Revision'),
  headField('preparedBy', 'Prepared by'),
  headField('checkedBy', 'Checked by'),
];

const GRADES: Record<UnitSystem, string[]> = {
  metric: ['Fe 500D', 'B500B', 'Fe 550D', 'Grade 60'],
  imperial: ['Grade 60', 'Grade 40', 'Fe 500D', 'B500B'],
};

export const gradeField = (system: UnitSystem): TextField =>
  text('steelGrade', 'Steel grade', LIMITS.unit, {
    optional: true,
    remember: true,
    literal: true,
    presets: GRADES[system].map((grade) => ({ label: grade, entry: { text: grade } })),
  });

const WIRE = number('wire', 'Binding wire', {
  suffix: 'kg/t',
  optional: true,
  max: 100,
  help: 'For each tonne of bars. Left empty, none is billed.',
  presets: [{ label: '10 kg a tonne (20 lb a ton)', entry: { text: '10' } }],
});

const METHODS = Object.keys(METHOD_NAMES) as Method[];

/** What holds for every mark of a job. */
export function settingFields(entries: Entries, system: UnitSystem): Field[] {
  const method = METHODS.find((one) => one === entries.method?.text) ?? 'site';
  const section = 'Cut length';
  const lap = { ...lapField(system), key: 'lap', help: 'Every bar longer than stock is lapped by this much.' };
  const methodOptions = METHODS.map((value) => ({ value, label: METHOD_NAMES[value] }));
  const stepOptions = Object.keys(STEPS).map((value) => ({ value, label: value }));
  return [
    ...[gradeField(system), stockField(system), lap, WASTAGE, WIRE].map((field) => ({
      ...field,
      section: 'Buying',
      half: false,
    })),
    choice('method', 'Method', methodOptions, { section, help: METHOD_HELP[method], control: 'segments' }),
    ...(method === 'bs8666' ? [] : [choice('step', 'Round up to', stepOptions, { section })]),
    ...HEAD_FIELDS,
  ];
}
