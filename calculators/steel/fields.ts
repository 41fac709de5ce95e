import { number, shortLength } from '@/calculators/fields/build';
import type { MeasureField, NumberField, Preset } from '@/calculators/fields/types';
import { COVERS, LAPS } from '@/data/lapsAndCovers';
import { DEFAULT_SETTINGS } from '@/data/defaults';
import { SHORT_UNIT } from '@/data/units';
import { typedText } from '@/functions/measure/format';
import type { UnitSystem } from '@/types/measure';

const ownFirst = (system: UnitSystem): UnitSystem[] => [system, system === 'metric' ? 'imperial' : 'metric'];

const lapPreset = ([name, multiplier]: readonly [string, number]): Preset => ({
  label: `${multiplier}d · ${name}`,
  entry: { text: String(multiplier) },
});

export const lapField = (system: UnitSystem, section?: string): NumberField =>
  number('lapMultiplier', 'Lap multiplier', {
    section,
    suffix: '× d',
    min: 1,
    max: 200,
    likely: [15, 120],
    initial: ({ lapMultiplier, decimalMark }) => ({ text: typedText(lapMultiplier, decimalMark) }),
    presets: [
      lapPreset(['Customary', DEFAULT_SETTINGS.lapMultiplier]),
      ...ownFirst(system).flatMap((code) => LAPS[code].map(lapPreset)),
    ],
  });

export const coverField = (system: UnitSystem, extras: Partial<MeasureField>): MeasureField =>
  shortLength('cover', 'Cover', {
    likely: [0.01, 0.15],
    presets: ownFirst(system).flatMap((code) =>
      COVERS[code].map(([name, text]) => ({
        label: `${text} ${SHORT_UNIT[code]} · ${name}`,
        entry: { text, unit: SHORT_UNIT[code] },
      })),
    ),
    ...extras,
  });
