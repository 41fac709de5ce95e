import { beamFields, ownSupportFields, SLAB_ABOVE } from '@/calculators/concrete/frameFields';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { choice, count, text } from '@/calculators/fields/build';
import type { ChoiceField, CountField, Field, TextField } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import type { Member, Void } from '@/types/job';

export const NAME: TextField = text('name', 'Name', LIMITS.name, {
  placeholder: 'Optional',
  optional: true,
  half: true,
});

export const COUNT: CountField = count('count', 'Count', { initial: '1', half: true });

/** The slab answers for its own thickness, so a member that follows it does not doubt it again. */
const FOLLOWED_SLAB: Field = { ...SLAB_ABOVE, likely: undefined };

/** A member's sizes as the drawing gives them, its count and its name. */
export function memberFields({ shape, entries }: Pick<Member, 'shape' | 'entries'>): Field[] {
  if (!shape) return [COUNT, NAME];
  const { fields, underSlab } = MEMBER_SHAPES[shape];
  const slab = entries.slabFrom ? FOLLOWED_SLAB : SLAB_ABOVE;
  if (shape === 'beam') return [...beamFields(fields, entries), slab, COUNT, NAME, ...ownSupportFields(entries)];
  return [...fields, ...(underSlab ? [slab] : []), COUNT, NAME];
}

export const COUNTED: ChoiceField = choice(
  'counted',
  'Counted',
  [
    { value: 'each', label: 'In each member' },
    { value: 'all', label: 'In all' },
  ],
  { control: 'segments' },
);

/** A void may be as small as a pipe, and is held against its member's sizes in place of a likely range. */
function asVoidSize(field: Field): Field {
  if (field.kind !== 'measure') return field;
  const size = { ...field, likely: undefined };
  return field.key === 'thickness' ? { ...size, optional: true, placeholder: 'Through' } : size;
}

export const voidFields = ({ shape }: Pick<Void, 'shape'>): Field[] =>
  [...MEMBER_SHAPES[shape].fields.map(asVoidSize), COUNT, NAME]
    .map((field): Field => ({ ...field, label: `Void ${field.label.toLowerCase()}` }))
    .concat(COUNTED);
