import { basisOf } from '@/calculators/basis';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { DEFAULT_DENSITIES, DEFAULT_SETTINGS } from '@/data/defaults';
import { adoptMaterial } from '@/functions/billing/adopt';
import { choicesIn } from '@/functions/history/choices';
import { NO_EDITS, startFrom } from '@/functions/history/edits';
import type { Basis } from '@/types/basis';
import type { Material } from '@/types/material';
import type { DecimalMark, Entries } from '@/types/measure';
import type { Stored } from '@/types/stored';
import type { Old } from './schemas';

/** What the app showed while no settings were stored, in every region. */
const OLD_SETTINGS: Old<'settings'> = { ...DEFAULT_SETTINGS, lastMaterials: {} };

export const latestBasis = (calculations: Old<'calculation'>[]): Basis | undefined =>
  [...calculations].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))[0]?.basis;

/** For settings that cannot be read: the last calculation saved tells the currency. */
export const settingsBehind = (calculations: Old<'calculation'>[]): Old<'settings'> => ({
  ...OLD_SETTINGS,
  currency: latestBasis(calculations)?.currency ?? OLD_SETTINGS.currency,
});

const withCurrency = ({ remembered, currency }: Old<'settings'>): Entries =>
  Object.fromEntries(
    Object.entries(remembered).map(([key, entry]) => [
      key,
      key.startsWith('houseRate:') ? { ...entry, unit: currency } : entry,
    ]),
  );

/** A setting that is not as installed was chosen once. */
export function convertSettings(old: Old<'settings'>, backedUp?: Record<string, number>): Stored<'settings'> {
  const { lastMaterials: _used, ...data } = { ...old, remembered: withCurrency(old) };
  const installed = choicesIn(OLD_SETTINGS);
  const chosen = Object.entries(choicesIn(data)).filter(([key, value]) => value !== installed[key]);
  const fields = Object.fromEntries(chosen.map((choice) => [choice[0], startFrom(choice)]));
  return { kind: 'settings', data: { ...data, backedUp }, history: { ...NO_EDITS, fields } };
}

export const convertMaterial = (old: Old<'material'>, settings: Old<'settings'>): Stored<'material'> => ({
  kind: 'material',
  data: adoptMaterial(old, settings),
  history: startFrom([old, settings.currency]),
});

export const convertCustomCalc = (data: Old<'customCalc'>): Stored<'customCalc'> => ({
  kind: 'customCalc',
  data,
  history: startFrom(data),
});

export const withBuiltIns = (stored: Material[]): Material[] => [
  ...stored,
  ...BUILT_IN_MATERIALS.filter(({ id }) => !stored.some((material) => material.id === id)),
];

/** What unsaved work was computed from. */
export function basisThen(settings: Old<'settings'>, materials: readonly Material[], mark: DecimalMark): Basis {
  const density = (id: keyof Basis['densities']): number =>
    materials.find((material) => material.id === id)?.density ?? DEFAULT_DENSITIES[id];
  return basisOf(settings, { cement: density('cement'), sand: density('sand'), gravel: density('gravel') }, mark);
}
