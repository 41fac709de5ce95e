import { basisFor } from '@/stores/basis';
import { useMaterials } from '@/stores/materials';
import { useSettings } from '@/stores/settings';
import type { Basis } from '@/types/basis';

/** What new work takes from Settings, the library and the phone. */
export function useBasis(): Basis {
  const settings = useSettings((store) => store.settings);
  const materials = useMaterials((store) => store.materials);
  return basisFor(settings, materials);
}
