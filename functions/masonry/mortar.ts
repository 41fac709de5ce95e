import { MORTAR_DRY_FACTOR } from '@/data/masonry';
import { plusPercent } from '@/functions/measure/arithmetic';

/** The loose cement and sand in a wet volume of mortar or plaster, mixed 1 : `sandParts` by volume. */
export function mortarMaterials(
  wetM3: number,
  sandParts: number,
  wastagePct: number,
): { cementM3: number; sandM3: number } {
  const cementM3 = plusPercent(wetM3 * MORTAR_DRY_FACTOR, wastagePct) / (1 + sandParts);
  return { cementM3, sandM3: cementM3 * sandParts };
}
