import { choice } from '@/calculators/fields/build';
import { BAG_MASS, WASTAGE } from '@/calculators/fields/shared';
import type { Field, Reading } from '@/calculators/fields/types';
import { wholeFigure } from '@/calculators/figures';
import { cementLine } from '@/calculators/materialLines';
import type { Figure } from '@/calculators/types';
import { mortarMaterials } from '@/functions/masonry/mortar';
import type { Basis } from '@/types/basis';
import type { MaterialLine } from '@/types/takeoff';
import { bulkFigure, lineOf } from './measures';

/** The ratio, as parts of sand with the default first, then wastage and the bag. */
export function mortarFields(sandParts: readonly number[], section: string): Field[] {
  const ratios = sandParts.map((parts) => ({ value: String(parts), label: `1:${parts}` }));
  const fields = [choice('mortar', 'Cement : sand', ratios, { control: 'segments' }), WASTAGE, BAG_MASS];
  return fields.map((field) => ({ ...field, section }));
}

/** The cement and sand to buy, from a valid reading that holds `mortarFields`. */
export function mortarToBuy(
  wetM3: number,
  { values, texts }: Reading,
  basis: Basis,
): { bags: Figure; sand: Figure; lines: MaterialLine[] } {
  const { densities, decimalMark } = basis;
  const { cementM3, sandM3 } = mortarMaterials(wetM3, Number(texts.mortar), values.wastage);
  const bags = wholeFigure('cement', 'Cement', (cementM3 * densities.cement) / values.bagMass, 'bag', decimalMark);
  const sand = bulkFigure('sand', 'Sand', sandM3, basis);
  return {
    bags,
    sand,
    lines: [
      cementLine(bags.value, values.bagMass, densities.cement),
      { ...lineOf(sand, 'sand'), density: densities.sand },
    ],
  };
}
