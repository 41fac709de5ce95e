import { text, choice, count, length, number, shortLength } from '@/calculators/fields/build';
import type { Field } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { NO_SHAPE, SHAPE_CODES } from '@/data/shapeCodes';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { linkHookKey, takesHooks } from '@/functions/rebar/path';
import type { Entries } from '@/types/measure';
import { barSizeField } from './barSizeField';
import { chosenShape, shapeFields } from './markShape';
import type { ScheduleRules } from './rules';

export const MARK_LENGTH = 12;

const half = true;

const CODE = choice(
  'code',
  'Shape',
  [...SHAPE_CODES, NO_SHAPE].map(({ code, name }) => ({ value: code, label: name })),
);

const SIZE = {
  metric: barSizeField('size', 'Bar size', 'metric'),
  imperial: barSizeField('size', 'Bar size', 'imperial'),
};

const HOOKS = ['0', '90', '135', '180'].map((value) => ({ value, label: value === '0' ? 'None' : `${value}°` }));

const allowanceField = (key: string, label: string): Field =>
  number(key, label, { suffix: '× d', min: 1, max: 100, optional: true, placeholder: 'Usual', half });

const HOOK_ENDS = ['Start', 'End'].map((end) => ({
  hook: choice(`hook${end}`, `${end} hook`, HOOKS, { control: 'segments' }),
  allowance: allowanceField(`allowance${end}`, `${end} allowance`),
}));

const BENT_AS = choice(
  'bentAs',
  'Bends and hooks of',
  [
    { value: 'bar', label: 'A main bar' },
    { value: 'link', label: 'A tie' },
  ],
  { control: 'segments' },
);

const UNHOOKED = [...HOOK_ENDS.map(({ hook }) => hook), BENT_AS];

const LINK_ALLOWANCE = allowanceField('allowance', 'Hook allowance');

export const isHookKey = (key: string): boolean => /^(hook|allowance|bentAs)/.test(key);

function hookFields(shape: ShapeCode, entries: Entries, bySiteRule: boolean): Field[] {
  const linkHook = linkHookKey(shape);
  if (linkHook) return bySiteRule && !entries[linkHook]?.text.trim() ? [LINK_ALLOWANCE] : [];
  if (!takesHooks(shape)) return [];
  if (!entries.hookStart && !entries.hookEnd) return UNHOOKED;
  const hooked = HOOK_ENDS.filter(({ hook }) => bySiteRule && Number(entries[hook.key]?.text));
  return [...HOOK_ENDS.map(({ hook }) => hook), ...hooked.map(({ allowance }) => allowance), BENT_AS];
}

const COUNT_BY = choice(
  'countBy',
  'Count',
  [
    { value: 'count', label: 'By number' },
    { value: 'spacing', label: 'By spacing' },
  ],
  { control: 'segments' },
);
const BY_NUMBER = [count('each', 'Bars in each', { half })];
const BY_SPACING = [
  length('span', 'Span', { help: 'First bar to last', likely: [0.05, 200], half }),
  shortLength('spacing', 'Spacing', { likely: [0.025, 1.5], half }),
];

/** While it is empty the mark follows its member's count. A typed one cannot be 0. */
const MEMBERS = {
  empty: count('members', 'Members', { optional: true, half }),
  typed: count('members', 'Members', { optional: false, half }),
};

const MARK = text('mark', 'Mark', MARK_LENGTH, { literal: true, half });
const STATED = shortLength('stated', 'Stated length', { optional: true, half });
const LAP = number('lap', 'Own lap', { suffix: '× d', min: 1, max: 200, optional: true, half });
const OVER_STOCK = choice(
  'overStock',
  'If longer than stock',
  [
    { value: 'lap', label: 'Lap it' },
    { value: 'whole', label: 'Keep it whole' },
  ],
  { control: 'segments' },
);
const NOTE = text('note', 'Note', LIMITS.description, { optional: true });

/** A mark's fields, in the groups that its editor shows. */
export interface MarkFields {
  code: Field;
  size: Field;
  legs: Field[];
  count: Field[];
  members: Field;
  countBy: Field;
  hooks: Field[];
  mark: Field;
  more: Field[];
}

export function markFields(entries: Entries, { basis, method }: Pick<ScheduleRules, 'basis' | 'method'>): MarkFields {
  const shape = chosenShape(entries);
  return {
    code: CODE,
    size: SIZE[basis.unitSystem],
    legs: shapeFields(shape, entries),
    count: entries.countBy?.text === 'spacing' ? BY_SPACING : BY_NUMBER,
    members: entries.members?.text.trim() ? MEMBERS.typed : MEMBERS.empty,
    countBy: COUNT_BY,
    hooks: hookFields(shape, entries, method === 'site'),
    mark: MARK,
    more: [NOTE, STATED, LAP, OVER_STOCK],
  };
}

export const listOf = ({ code, size, legs, count, members, countBy, hooks, mark, more }: MarkFields): Field[] =>
  [code, size].concat(legs, count, members, countBy, hooks, mark, more);
