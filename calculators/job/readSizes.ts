import { spanKeysOf, supportsOf } from '@/calculators/concrete/frameFields';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { THICKNESS } from '@/calculators/concrete/shapes/slabs';
import { entryOf, readFields, refuse } from '@/calculators/fields/read';
import type { Field, Reading } from '@/calculators/fields/types';
import type { Sizes } from '@/functions/concrete/solids';
import { sum } from '@/functions/measure/arithmetic';
import { settle } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { Member, Void } from '@/types/job';
import type { Entry } from '@/types/measure';
import type { ShapeKey } from '@/types/pour';
import { fail, type Failure } from '@/types/result';
import { checkForm, type Form } from './readForm';
import { memberFields, voidFields } from './sizeFields';
import type { Geometry } from './types';

export interface VoidSizes {
  opening: Void;
  form: Form;
  /** With its member's thickness where it has none, and its number in all the members. Absent until both can be read. */
  solid?: { sizes: Sizes; count: number };
}

export interface MemberSizes {
  form: Form;
  voids: VoidSizes[];
  count?: number;
  geometry?: Geometry;
}

/** The thickness that is typed in the slab that a member follows. */
export type FollowedSlab = Entry | 'empty' | 'gone';

function checkShape(shape: ShapeKey, sizes: Sizes): Failure | undefined {
  const { check, underSlab } = MEMBER_SHAPES[shape];
  if (underSlab && sizes.slab && settle(sizes.slab) >= settle(sizes[underSlab]))
    return fail('Must be more than the slab above, which it includes', underSlab);
  return check?.(sizes);
}

const formOf = (shape: ShapeKey | undefined, fields: Field[], reading: Reading): Form =>
  checkForm(fields, reading, shape && ((sizes) => checkShape(shape, sizes)));

function readMemberForm(member: Member, slab: FollowedSlab | undefined, basis: Basis): Form {
  const fields = memberFields(member);
  const followed = typeof slab === 'object' && { slab: entryOf(THICKNESS, { thickness: slab }, basis) };
  const reading = readFields(fields, { ...member.entries, ...followed }, basis);
  if (slab === 'gone') refuse(reading, fail('Its slab is no longer in the job. Choose again', 'slab'));
  else if (slab && !reading.values.slab) {
    // The error, if there is one, is shown in the slab, where it can be mended.
    reading.fields.slab.error = undefined;
    reading.missing.push('The thickness of its slab');
    reading.valid = false;
  }
  return formOf(member.shape, fields, reading);
}

function readVoid(opening: Void, member: { thickness: number; count: number } | undefined, basis: Basis): VoidSizes {
  const fields = voidFields(opening);
  const reading = readFields(fields, opening.entries, basis);
  const { values, texts } = reading;
  if (values.thickness === 0 && reading.fields.thickness.entry.text.trim())
    refuse(reading, fail('Must be greater than 0, or empty to go right through', 'thickness'));
  const form = formOf(opening.shape, fields, reading);
  if (!member || !reading.valid) return { opening, form };
  const sizes = values.thickness === 0 ? { ...values, thickness: member.thickness } : values;
  return { opening, form, solid: { sizes, count: values.count * (texts.counted === 'all' ? 1 : member.count) } };
}

/** Reads a member's sizes and those of its voids. */
export function readSizes(member: Member, slab: FollowedSlab | undefined, basis: Basis): MemberSizes {
  const { shape } = member;
  const form = readMemberForm(member, slab, basis);
  const { values, valid } = form.reading;
  const { count } = values;
  if (!shape) return { form, count, voids: [] };
  if (!valid) return { form, count, voids: member.voids.map((opening) => readVoid(opening, undefined, basis)) };

  const spans = shape === 'beam' ? spanKeysOf(values).map((key) => values[key]) : [];
  const supports = shape === 'beam' ? supportsOf(form.reading, spans.length) : [];
  const sizes = { slab: 0, ...values, ...(shape === 'beam' && { length: sum(spans) }) };
  const thickness = MEMBER_SHAPES[shape].extent(sizes)[2];
  const voids = member.voids.map((opening) => readVoid(opening, { thickness, count }, basis));
  // Like members have like bars, so bars run through a void that only some of them have.
  const inEach = voids.flatMap(({ opening: { id, shape }, solid }) =>
    solid && solid.count % count === 0 ? { id, shape, sizes: solid.sizes, count: solid.count / count } : [],
  );
  return { form, count, voids, geometry: { shape, sizes, spans, supports, voids: inEach } };
}
