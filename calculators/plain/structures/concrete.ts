import { siteMixFields } from '@/calculators/concrete/mixFields';
import type { Field } from '@/calculators/fields/types';
import type { Basis } from '@/types/basis';

export const concreteFields = (basis: Basis): Field[] =>
  siteMixFields(basis).map((field) => ({ ...field, section: 'Concrete' }));
