import { useMaterials } from '@/stores/materials';
import { useSettings } from '@/stores/settings';
import type { Library } from '@/types/material';

export function useLibrary(): Library {
  const materials = useMaterials((store) => store.materials);
  const currency = useSettings((store) => store.settings.currency);
  return { materials, currency };
}
