import { useMemo } from 'react';
import { basisOf } from '@/calculators/basis';
import { phoneDecimalMark } from '@/services/locale';
import { densitiesOf, useMaterials } from '@/stores/materials';
import { useSettings } from '@/stores/settings';
import type { Basis } from '@/types/basis';

/** What new work takes from Settings, the library and the phone. It is the same object until one of its values changes. */
export function useBasis(): Basis {
  const settings = useSettings((store) => store.settings);
  const materials = useMaterials((store) => store.materials);
  const text = useMemo(
    () => JSON.stringify(basisOf(settings, densitiesOf(materials), phoneDecimalMark())),
    [settings, materials],
  );
  return useMemo(() => JSON.parse(text), [text]);
}
