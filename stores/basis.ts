import { basisOf, FRESH_BASIS } from '@/calculators/basis';
import { isChanged } from '@/calculators/work/changed';
import { phoneDecimalMark } from '@/services/locale';
import type { Basis } from '@/types/basis';
import type { Material } from '@/types/material';
import type { Settings } from '@/types/settings';
import { densitiesOf } from './materials';

let latest = FRESH_BASIS;

/** What new work starts from. It is the same object until one of its values changes, since results are cached by it. */
export function basisFor(settings: Settings, materials: Material[]): Basis {
  const basis = basisOf(settings, densitiesOf(materials), phoneDecimalMark());
  if (isChanged(basis, latest)) latest = basis;
  return latest;
}
