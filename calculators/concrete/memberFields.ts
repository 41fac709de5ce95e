import { choice, count, text } from '@/calculators/fields/build';
import type { ChoiceField, CountField, TextField } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import type { Member } from '@/types/pour';

export const NAME: TextField = text('name', 'Name', LIMITS.name, { placeholder: 'Optional', optional: true });

export const COUNT: CountField = count('count', 'Count', { initial: '1' });

export const VOID_COUNT: CountField = { ...COUNT, help: 'Voids in all, and not in each member.' };

export const ROLE: ChoiceField = choice(
  'role',
  'Counts as',
  [
    { value: 'concrete', label: 'Concrete' },
    { value: 'void', label: 'Void (deduct)' },
  ],
  { control: 'segments' },
);

export const isVoid = (member?: Member): boolean => member?.entries.role?.text === 'void';

export const SUPPORT: ChoiceField = choice(
  'support',
  'Formed as',
  [
    { value: 'ground', label: 'On the ground' },
    { value: 'suspended', label: 'Suspended' },
  ],
  { control: 'segments' },
);
