import type { Field, Preset } from '@/calculators/fields/types';
import type { Mix } from '@/data/mixes';
import { parseMix, ratioText } from '@/functions/concrete/mix';
import type { DecimalMark } from '@/types/measure';
import type { Settings } from '@/types/settings';

type SavedMixes = Settings['savedMixes'];

/** Ratios are stored with a decimal point, so that they read the same on any phone. */
const STORED_MARK = '.';

export const savedPresets = (saved: SavedMixes, mark: DecimalMark): Preset[] =>
  saved.flatMap(({ name, ratio }) => {
    const mix = parseMix(ratio, STORED_MARK);
    return mix.ok ? [{ label: name, entry: { text: ratioText(mix.value, mark) } }] : [];
  });

/** Offers the user's own mixes on each mix field, ahead of the nominal grades. */
export function withSavedMixes(fields: readonly Field[], saved: SavedMixes, mark: DecimalMark): Field[] {
  return fields.map((field) => {
    if (field.key !== 'mix' || !field.presets) return field;
    const firstGrade = field.presets.findIndex(({ entry }) => entry.text);
    const presets = [...field.presets];
    presets.splice(firstGrade, 0, ...savedPresets(saved, mark));
    return { ...field, presets };
  });
}

export const withoutMix = (saved: SavedMixes, name: string): SavedMixes => saved.filter((mix) => mix.name !== name);

export const withMix = (saved: SavedMixes, name: string, mix: Mix): SavedMixes => [
  { name, ratio: ratioText(mix, STORED_MARK) },
  ...withoutMix(saved, name),
];
