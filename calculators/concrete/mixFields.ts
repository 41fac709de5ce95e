import { choice, number, percent, text } from '@/calculators/fields/build';
import { BAG_MASS, WASTAGE } from '@/calculators/fields/shared';
import type { ChoiceField, Field, Reading, TextField } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { BUYING_UNITS, RESULT_UNITS } from '@/data/concreteSupply';
import { DEFAULT_MIX, DRY_FACTOR, NOMINAL_MIXES, WATER_CEMENT_RATIO, type Mix } from '@/data/mixes';
import type { UnitId } from '@/data/units';
import { guessMix, isLikelyMix, parseMix, ratioText } from '@/functions/concrete/mix';
import type { Mixing } from '@/functions/concrete/siteMix';
import { typedText } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { DecimalMark, Entry } from '@/types/measure';

const mixFieldIn = (mark: DecimalMark): TextField =>
  text('mix', 'Mix ratio', LIMITS.typedText, {
    help: 'Cement : sand : gravel, by volume',
    keys: [':'],
    initial: DEFAULT_MIX,
    presets: NOMINAL_MIXES.map(({ grade, mix }) => ({ label: grade, entry: { text: ratioText(mix, mark) } })),
    check(text, typedMark) {
      const parsed = parseMix(text, typedMark);
      return parsed.ok ? undefined : parsed.error;
    },
    doubt(text, typedMark) {
      const parsed = parseMix(text, typedMark);
      if (!parsed.ok || isLikelyMix(parsed.value)) return undefined;
      const meant = guessMix(parsed.value);
      return { text: 'That is an unusual mix for concrete.', cure: meant && ratioText(meant, typedMark) };
    },
  });

const mixFields: Partial<Record<DecimalMark, TextField>> = {};

/** Made once, since every member is read with it. */
export const mixField = (mark: DecimalMark): TextField => (mixFields[mark] ??= mixFieldIn(mark));

/** Each unit system remembers its own choice, so that a switch to feet does not leave the sand in m³. */
const buyingUnitField = ({ unitSystem }: Basis): ChoiceField =>
  choice(`buyingUnit:${unitSystem}`, 'Buy sand and gravel in', BUYING_UNITS, {
    initial: RESULT_UNITS[unitSystem].volume,
    remember: true,
  });

/** What every site mix needs: ratio, wastage, bag mass and buying unit. */
export const siteMixFields = (basis: Basis): Field[] => [
  mixField(basis.decimalMark),
  WASTAGE,
  BAG_MASS,
  buyingUnitField(basis),
];

const decimal =
  (value: number) =>
  ({ decimalMark }: Basis): Entry => ({ text: typedText(value, decimalMark) });

/** Seldom changed. A form that leaves them out gets their defaults. */
export const FINE_MIX_FIELDS: Field[] = [
  number('dryFactor', 'Dry factor', {
    initial: decimal(DRY_FACTOR),
    min: 1,
    max: 2,
    help: 'Loose materials for each unit of concrete',
  }),
  percent('bulking', 'Sand bulking', { initial: '0', help: 'Damp sand swells by 20 to 40%' }),
  number('waterRatio', 'Water-cement ratio', {
    initial: decimal(WATER_CEMENT_RATIO),
    min: 0.2,
    max: 1.5,
    help: 'By mass',
  }),
];

/** The mix in a reading, unless its field is absent, empty or faulty. */
export function mixOf({ texts }: Reading, mark: DecimalMark): Mix | undefined {
  const parsed = texts.mix ? parseMix(texts.mix, mark) : undefined;
  return parsed?.ok ? parsed.value : undefined;
}

export const mixingOf = ({ values }: Reading, basis: Basis): Mixing => ({
  wastagePct: values.wastage,
  dryFactor: values.dryFactor ?? DRY_FACTOR,
  bulkingPct: values.bulking ?? 0,
  waterCementRatio: values.waterRatio ?? WATER_CEMENT_RATIO,
  bagKg: values.bagMass,
  cementDensity: basis.densities.cement,
});

export const buyingUnitOf = ({ texts }: Reading, basis: Basis): UnitId => texts[buyingUnitField(basis).key] as UnitId;
