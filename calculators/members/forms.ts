import { number } from '@/calculators/fields/build';
import { switchSystem } from '@/calculators/fields/entries';
import type { Field } from '@/calculators/fields/types';
import type { SizedMember } from '@/calculators/job/types';
import { writeBars } from '@/functions/members/writeNotation';
import type { Basis } from '@/types/basis';
import type { Entries, UnitSystem } from '@/types/measure';
import type { ShapeKey } from '@/types/pour';
import { BAY_KEYS, baysWithUnits } from './bays';
import { BEAM } from './beam';
import { COLUMN } from './column';
import { FOOTING } from './footing';
import { readSet } from './readSet';
import { ROUND_COLUMN } from './roundColumn';
import { isSetField } from './setField';
import { SLAB } from './slab';
import { STAIR } from './stair';
import type { BarsForm, Detailing, Extra } from './types';
import { WALL } from './wall';

const DETAILING: Partial<Record<ShapeKey, Detailing>> = {
  slab: SLAB,
  landing: SLAB,
  circularSlab: SLAB,
  thickenedSlab: SLAB,
  footing: FOOTING,
  slopedFooting: FOOTING,
  column: COLUMN,
  roundColumn: ROUND_COLUMN,
  beam: BEAM,
  wall: WALL,
  stair: STAIR,
};

export const detailingOf = (shape?: ShapeKey): Detailing | undefined => shape && DETAILING[shape];

export const canReinforce = (shape?: ShapeKey): boolean => detailingOf(shape) !== undefined;

const OWN_LAP = number('ownLap', 'Own lap', {
  suffix: '× d',
  min: 1,
  max: 200,
  optional: true,
  placeholder: 'The job’s',
  half: true,
});

export function formOf({ member, geometry }: SizedMember, basis: Basis): BarsForm {
  const typed = (key: string): string => member.reinforcement?.[key]?.text.trim() ?? '';
  const form = detailingOf(member.shape)?.form({ member, geometry, basis, typed });
  return form ? { ...form, rules: [...form.rules, OWN_LAP] } : { main: [], extras: [], rules: [] };
}

export const fieldsOf = ({ main, extras, rules }: BarsForm): Field[] => [
  ...main,
  ...extras.flatMap(({ fields }) => fields),
  ...rules,
];

/** Whether anything of it has been typed or chosen. A size that only has a customary value does not count. */
export const isInUse = ({ fields }: Extra, entries: Entries = {}): boolean =>
  fields.some((field) => {
    const text = entries[field.key]?.text.trim();
    return Boolean(text) && !field.initial && (field.kind !== 'choice' || text !== field.options[0].value);
  });

export const reinforcementFields = (sized: SizedMember, basis: Basis): Field[] => fieldsOf(formOf(sized, basis));

/** A member's reinforcement in other units, with the same bars. A bare number means another size there, so notes are rewritten. */
export function switchReinforcement(sized: SizedMember, basis: Basis, to: UnitSystem): Entries | undefined {
  const entries = sized.member.reinforcement;
  if (!entries) return undefined;
  const fields = reinforcementFields(sized, basis);
  const switched = switchSystem(fields, entries, basis, to, true);
  for (const { key, notation } of fields.filter(isSetField)) {
    const read = readSet(entries[key]?.text ?? '', notation, basis);
    if (read.ok && read.value.length) switched[key] = { text: writeBars(read.value, { ...basis, unitSystem: to }) };
  }
  for (const key of BAY_KEYS) if (entries[key]) switched[key] = { text: baysWithUnits(entries[key].text, basis) };
  return switched;
}
