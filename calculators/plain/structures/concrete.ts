import { siteMixFields } from '@/calculators/concrete/mixFields';
import { siteMixOutcome } from '@/calculators/concrete/siteMixFigures';
import type { Field, Reading } from '@/calculators/fields/types';
import type { Outcome } from '@/calculators/types';
import type { Basis } from '@/types/basis';

export const concreteFields = (basis: Basis): Field[] =>
  siteMixFields(basis).map((field) => ({ ...field, section: 'Concrete' }));

/** Site mix for a wet volume, from a valid reading that holds `concreteFields`. */
export const concreteOutcome = (wetM3: number, reading: Reading, basis: Basis): Outcome => ({
  ...siteMixOutcome(wetM3, reading, basis),
  measures: { concreteM3: wetM3 },
});
