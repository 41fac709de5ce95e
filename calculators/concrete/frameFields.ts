// What a drawing gives of a beam or a column beyond its own three sizes.
import type { Field, MeasureField, Reading } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import type { Sizes } from '@/functions/concrete/solids';
import { roundUp } from '@/functions/measure/rounding';
import type { Entries } from '@/types/measure';
import { section, span } from './shapes/sizes';

const optional = (field: MeasureField, placeholder: string): MeasureField => ({
  ...field,
  optional: true,
  placeholder,
});

export const SLAB_ABOVE: MeasureField = optional(section('slab', 'Slab above', 0.025, 1.2), 'None');

export const SUPPORT_WIDTH: MeasureField = optional(section('supportWidth', 'Support width', 0.075, 3), 'None');

/** The first span is the beam's `length`. */
const FURTHER_SPANS = Array.from({ length: LIMITS.spans - 1 }, (_, at) =>
  optional(span(`span${at + 2}`, `Span ${at + 2}`, 0.3, 300), 'None'),
);

const OWN_SUPPORTS = Array.from({ length: LIMITS.spans + 1 }, (_, at) =>
  optional(section(`support${at + 1}`, `Support ${at + 1}`, 0.075, 3), 'Same'),
);

/** Each support has a field of its own once this entry exists. */
export const FIRST_SUPPORT: string = OWN_SUPPORTS[0].key;

const isTyped = (entries: Entries, { key }: Field): boolean => Boolean(entries[key]?.text.trim());

/** A beam's sizes. Spans stand in pairs, and an empty one always follows the last, so that one more costs no tap. */
export function beamFields([length, ...section]: readonly Field[], entries: Entries): Field[] {
  const last = FURTHER_SPANS.findLastIndex((field) => isTyped(entries, field)) + 2;
  const spans = [last > 1 ? { ...length, label: 'Span 1' } : length, ...FURTHER_SPANS];
  return [...spans.slice(0, roundUp(last + 1, 2)), ...section, SUPPORT_WIDTH];
}

/** A field for each of a beam's supports, once the user has said that they differ. */
export const ownSupportFields = (entries: Entries): Field[] =>
  entries[FIRST_SUPPORT]
    ? OWN_SUPPORTS.slice(0, FURTHER_SPANS.filter((field) => isTyped(entries, field)).length + 2)
    : [];

/** The keys of a beam's spans, in order. One that was left empty is passed over. */
export const spanKeysOf = (values: Sizes): string[] => [
  'length',
  ...FURTHER_SPANS.flatMap(({ key }) => (values[key] ? key : [])),
];

/** The width of each support: its own where one is typed, 0 included, and else the common one. */
export const supportsOf = ({ values, fields }: Reading, spans: number): number[] =>
  OWN_SUPPORTS.slice(0, spans + 1).map(
    ({ key }) => values[fields[key]?.entry.text.trim() ? key : SUPPORT_WIDTH.key] ?? 0,
  );
