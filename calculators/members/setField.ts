import type { Field, Preset, TextField } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { BAR_SIZES, USUAL_SIZES, type BarSize } from '@/data/barSizes';
import { parseBars, SIZES_END, type Callout } from '@/functions/members/notation';
import { writeBars, writeSize } from '@/functions/members/writeNotation';
import type { Basis } from '@/types/basis';
import { readSet, sayBars, spacingText } from './readSet';
import type { FormContext, Notation, SetField } from './types';

const COUNT_KEYS = ['-', '+', '#'];
const SPACING_KEYS = ['@', '#', '"', ' ', '/'];

const KEYS: Record<Notation, string[]> = {
  counts: COUNT_KEYS,
  count: ['-', '#'],
  spacing: SPACING_KEYS,
  layer: ['@', '-', ...SPACING_KEYS.slice(1)],
  size: ['#'],
};

/** In metres. */
const WIDEST_LIKELY_SPACING = 1.25;

export const isSetField = (field: Field): field is SetField => 'notation' in field;

const inOtherSystem = (callouts: readonly Callout[]): Callout[] =>
  callouts.map((callout) => ({ ...callout, size: callout.other ?? callout.size }));

function findDoubt(callouts: readonly Callout[], basis: Basis): ReturnType<NonNullable<TextField['doubt']>> {
  const twoWays = callouts.find(({ other }) => other);
  if (twoWays) {
    const { id, number } = twoWays.size;
    return {
      text: `Read as ${id}. If that is meant, type ${number}mm.`,
      cure: writeBars(inOtherSystem(callouts), basis),
    };
  }
  const { spacing = 0 } = callouts[0] ?? {};
  return spacing > WIDEST_LIKELY_SPACING
    ? { text: `${spacingText(spacing, basis)} is unusually far apart.` }
    : undefined;
}

/** The text with this size in its last term. Where that has no count or spacing yet, the next digits give it. */
function withSize(text: string, size: BarSize, notation: Notation, basis: Basis): string {
  const named = writeSize(size, basis.unitSystem);
  if (notation === 'size') return named;
  const terms = notation === 'counts' ? text.split('+').map((term) => term.trim()) : [text.trim()];
  const last = terms.pop()!;
  const byNumber = notation === 'counts' || notation === 'count';
  const rewrite = (): string => {
    if (/^[1-9]\d*-?$/.test(last)) {
      const number = parseInt(last, 10);
      const isCount = byNumber || (notation === 'layer' && size.system === 'metric' && number < SIZES_END);
      return isCount ? `${number}-${named}` : `${named}@${number}`;
    }
    const parsed = parseBars(last, basis);
    const { count, spacing } = (parsed.ok && parsed.value[0]) || {};
    if (count ?? spacing) return writeBars([{ size, count, spacing }], basis);
    return byNumber ? `${named.replace(/^\d+$/, '$&mm')}×` : `${named}@`;
  };
  return [...terms, rewrite()].join(' + ');
}

const preset = (label: string, text: string): Preset => ({ label, entry: { text } });

/** The field with what can be tapped in place of typing: both readings of a size that has two, or else the usual sizes. */
export function withChips(field: SetField, text: string, editing: boolean, basis: Basis): SetField {
  const parsed = text.includes('#') ? parseBars(text, basis) : undefined;
  if (parsed?.ok && basis.unitSystem === 'metric' && parsed.value.some(({ other }) => other)) {
    const readings = [inOtherSystem(parsed.value), parsed.value];
    return { ...field, presets: readings.map((one) => preset(sayBars(one, basis), writeBars(one, basis))) };
  }
  if (!editing) return field;
  const sizes = BAR_SIZES[basis.unitSystem].filter(({ number }) => USUAL_SIZES[basis.unitSystem].includes(number));
  const chips = sizes.map((size) => preset(size.id, withSize(text, size, field.notation, basis)));
  return { ...field, presets: field.example ? [...chips, preset('None', '0')] : chips };
}

/** A field for one set of bars. A main set has an `example` for each system. */
export function setField(
  { basis }: FormContext,
  key: string,
  label: string,
  notation: Notation,
  examples?: readonly [metric: string, imperial: string],
): SetField {
  const example = examples?.[basis.unitSystem === 'metric' ? 0 : 1];
  const barsIn = (text: string): Callout[] => {
    const read = readSet(text, notation, basis);
    return read.ok ? read.value : [];
  };
  return {
    kind: 'text',
    key,
    label,
    notation,
    example,
    maxLength: LIMITS.typedText,
    optional: true,
    half: true,
    keys: KEYS[notation],
    placeholder: example ? `e.g. ${example}` : 'None',
    check: (text) => {
      const read = readSet(text, notation, basis);
      return read.ok ? undefined : read.error;
    },
    echo: (text) => sayBars(barsIn(text), basis),
    doubt: (text) => findDoubt(barsIn(text), basis),
  };
}
