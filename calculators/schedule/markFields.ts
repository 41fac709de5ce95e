import { text, choice, count, length, number, shortLength } from '@/calculators/fields/build';
import type { Field } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { SHAPE_CODES } from '@/data/shapeCodes';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { linkHookKey, takesHooks } from '@/functions/rebar/path';
import type { Entries } from '@/types/measure';
import { barSizeField } from './barSizeField';
import { chosenShape, shapeFields } from './markShape';
import type { ScheduleRules } from './rules';

export const MARK_LENGTH = 12;

const CODE = choice(
  'code',
  'Shape',
  SHAPE_CODES.map(({ code, name }) => ({ value: code, label: name })),
);

const SIZE = {
  metric: barSizeField('size', 'Bar size', 'metric'),
  imperial: barSizeField('size', 'Bar size', 'imperial'),
};

const HOOKS = ['0', '90', '135', '180'].map((value) => ({ value, label: value === '0' ? 'None' : `${value}°` }));

const HOOK_ENDS = [
  { hook: choice('hookStart', 'Start hook', HOOKS, { control: 'segments' }), allowance: 'allowanceStart' },
  { hook: choice('hookEnd', 'End hook', HOOKS, { control: 'segments' }), allowance: 'allowanceEnd' },
];

const allowanceField = (key: string, label: string): Field =>
  number(key, label, { suffix: '× d', min: 1, max: 100, optional: true, help: 'Leave empty for the standard one.' });

function hookFields(shape: ShapeCode, entries: Entries, bySiteRule: boolean): Field[] {
  const linkHook = linkHookKey(shape);
  if (linkHook)
    return bySiteRule && !entries[linkHook]?.text.trim() ? [allowanceField('allowance', 'Hook allowance')] : [];
  if (!takesHooks(shape)) return [];
  return HOOK_ENDS.flatMap(({ hook, allowance }) =>
    bySiteRule && Number(entries[hook.key]?.text)
      ? [hook, allowanceField(allowance, `${hook.label} allowance`)]
      : [hook],
  );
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
const MEMBERS = count('members', 'Members', { initial: '1' });
const BY_NUMBER = [COUNT_BY, count('each', 'Bars in each'), MEMBERS];
const BY_SPACING = [
  COUNT_BY,
  length('span', 'Span', { help: 'From the first bar to the last, inside the covers.' }),
  shortLength('spacing', 'Spacing', { likely: [0.025, 1.5] }),
  MEMBERS,
];

export const MEMBER = text('member', 'Member', LIMITS.name, { optional: true, placeholder: 'Such as Beam B1' });
const MARK = text('mark', 'Mark', MARK_LENGTH, { literal: true });
const NOTE = text('note', 'Note', LIMITS.description, { optional: true });

/** A mark's fields, in the groups that its editor shows. */
export interface MarkFields {
  code: Field;
  size: Field;
  legs: Field[];
  count: Field[];
  hooks: Field[];
  member: Field;
  mark: Field;
  note: Field;
}

export function markFields(entries: Entries, { basis, method }: Pick<ScheduleRules, 'basis' | 'method'>): MarkFields {
  const shape = chosenShape(entries);
  return {
    code: CODE,
    size: SIZE[basis.unitSystem],
    legs: shapeFields(shape, entries),
    count: entries.countBy?.text === 'spacing' ? BY_SPACING : BY_NUMBER,
    hooks: hookFields(shape, entries, method === 'site'),
    member: MEMBER,
    mark: MARK,
    note: NOTE,
  };
}

export const listOf = (groups: MarkFields): Field[] => Object.values(groups).flat();
