import { inSystem } from '@/calculators/basis';
import { choice, length, text } from '@/calculators/fields/build';
import { sizeText } from '@/calculators/fields/labels';
import { entryOf, findProblem, readFields } from '@/calculators/fields/read';
import { WASTAGE } from '@/calculators/fields/shared';
import type { Field, MeasureField, TextField } from '@/calculators/fields/types';
import { lapField } from '@/calculators/steel/fields';
import { LIMITS } from '@/constants/limits';
import type { LengthUnit } from '@/data/units';
import { toBase } from '@/functions/measure/convert';
import type { Method } from '@/functions/rebar/types';
import type { Basis } from '@/types/basis';
import type { Entry, UnitSystem } from '@/types/measure';
import type { ScheduleState } from '@/types/schedule';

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

const STEPS: Record<string, number> = {
  None: 0,
  '5 mm': 0.005,
  '10 mm': 0.01,
  '25 mm': 0.025,
  '50 mm': 0.05,
  '1/4"': toBase(0.25, 'in'),
  '1/2"': toBase(0.5, 'in'),
  '1"': toBase(1, 'in'),
};

const stockOf = (text: string, unit: LengthUnit): NonNullable<Field['presets']>[number] => ({
  label: `${text} ${unit}`,
  entry: { text, unit },
});

export const STOCK: MeasureField = length('stock', 'Stock length', {
  initial: ({ unitSystem }) => (unitSystem === 'metric' ? stockOf('12', 'm') : stockOf('40', 'ft')).entry,
  presets: [stockOf('12', 'm'), stockOf('6', 'm'), stockOf('20', 'ft'), stockOf('40', 'ft'), stockOf('60', 'ft')],
  likely: [3, 25],
  max: LIMITS.stockM,
});

const headField = (key: string, label: string): TextField =>
  text(key, label, LIMITS.name, { optional: true, section: 'On the print' });

export const HEAD_FIELDS: readonly TextField[] = [
  headField('project', 'Project'),
  headField('reference', 'Schedule reference'),
  headField('revision', 'Revision'),
  headField('preparedBy', 'Prepared by'),
  headField('checkedBy', 'Checked by'),
];

/** What holds for every mark of a schedule. */
export function settingFields({ entries }: Pick<ScheduleState, 'entries'>, { unitSystem }: Basis): Field[] {
  const methods = Object.keys(METHOD_NAMES) as Method[];
  const method = methods.find((one) => one === entries.method?.text) ?? 'site';
  const section = 'Cut length';
  const lap = { ...lapField(unitSystem), key: 'lap', help: 'Used where a bar longer than stock is split.' };
  const methodOptions = methods.map((value) => ({ value, label: METHOD_NAMES[value] }));
  const stepOptions = Object.keys(STEPS).map((value) => ({ value, label: value }));
  return [
    choice('method', 'Method', methodOptions, { section, help: METHOD_HELP[method], control: 'segments' }),
    ...(method === 'bs8666' ? [] : [choice('step', 'Round up to', stepOptions, { section })]),
    ...[WASTAGE, STOCK, lap].map((field) => ({ ...field, section: 'Buying' })),
    ...HEAD_FIELDS,
  ];
}

export interface ScheduleRules {
  /** With the schedule's own unit system. */
  basis: Basis;
  method: Method;
  /** In metres, or 0 for no rounding. */
  step: number;
  /** In metres; infinite while the typed one cannot be read. */
  stock: number;
  /** The stock length in the unit that it was typed in. */
  stockText?: string;
  lapMultiplier: number;
  wastagePct: number;
  /** Each setting's text, the head of the print among them. */
  texts: Record<string, string>;
  /** A setting that cannot be read. */
  problem?: string;
}

export function scheduleRules(state: Pick<ScheduleState, 'entries' | 'system'>, base: Basis): ScheduleRules {
  const basis = inSystem(base, state.system);
  const fields = settingFields(state, basis);
  const reading = readFields(fields, state.entries, basis);
  const { texts, values } = reading;
  return {
    basis,
    method: texts.method as Method,
    step: STEPS[texts.step] ?? 0,
    stock: values.stock ?? Infinity,
    stockText: sizeText(reading, STOCK.key, basis.decimalMark),
    lapMultiplier: values.lap ?? basis.lapMultiplier,
    wastagePct: values.wastage ?? 0,
    texts,
    problem: findProblem(fields, reading).problem,
  };
}

export const withSetting = (state: ScheduleState, key: string, entry: Entry): ScheduleState => ({
  ...state,
  entries: { ...state.entries, [key]: entry },
});

/** Shows the schedule in other units. Legs keep their own, and once there are marks the stock keeps its length. */
export function withSystem(state: ScheduleState, basis: Basis, system: UnitSystem): ScheduleState {
  const stock = state.marks.length ? { stock: entryOf(STOCK, state.entries, basis) } : undefined;
  return { ...state, system, entries: { ...state.entries, ...stock } };
}
