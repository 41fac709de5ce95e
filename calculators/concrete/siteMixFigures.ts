import type { Reading } from '@/calculators/fields/types';
import { measureFigure, wholeFigure } from '@/calculators/figures';
import { cementLine } from '@/calculators/materialLines';
import type { Figure, Outcome } from '@/calculators/types';
import { UNITS } from '@/data/units';
import { ingredientsOf, type Ingredients } from '@/functions/concrete/siteMix';
import type { Basis } from '@/types/basis';
import type { MaterialLine } from '@/types/takeoff';
import { buyingUnitOf, mixingOf, mixOf } from './mixFields';
import { writerFor } from './writer';

/** The concrete in place. In cubic yards it carries the cubic feet beside it. */
export function wetFigure(wetM3: number, basis: Basis): Figure {
  const { units, shown } = writerFor(basis);
  const note = units.fine === units.volume ? undefined : shown(wetM3, units.fine);
  return { ...measureFigure('wet', 'Wet volume', wetM3, units.volume, basis.decimalMark), note };
}

interface SiteMixFigures {
  /** Cement, sand and gravel, as they are bought. */
  toBuy: Figure[];
  /** Figures that are not bought. */
  details: Figure[];
  lines: MaterialLine[];
}

export function siteMixFigures(total: Ingredients, reading: Reading, basis: Basis): SiteMixFigures {
  const { decimalMark: mark, densities } = basis;
  const { units, shown } = writerFor(basis);
  const unit = buyingUnitOf(reading, basis);

  // Bulking adds volume and no sand, so the weight comes from the dry volume.
  function aggregate(kind: 'sand' | 'gravel', label: string, dryM3: number, looseM3: number): [Figure, MaterialLine] {
    const kg = dryM3 * densities[kind];
    const figure = measureFigure(kind, label, UNITS[unit].dimension === 'mass' ? kg : looseM3, unit, mark);
    const note = unit === units.volume ? undefined : shown(looseM3);
    const density = densities[kind] * (dryM3 / looseM3);
    return [
      { ...figure, note },
      { key: kind, kind, description: label, quantity: figure.value, unit: figure.unit, density },
    ];
  }

  const bags = wholeFigure('bags', 'Cement', total.bags, 'bag', mark);
  const [sand, sandLine] = aggregate('sand', 'Sand', total.sandM3, total.bulkedSandM3);
  const [gravel, gravelLine] = aggregate('gravel', 'Gravel', total.gravelM3, total.gravelM3);
  return {
    toBuy: [bags, sand, gravel],
    details: [
      { ...measureFigure('dry', 'Dry volume', total.dryM3, units.volume, mark), note: 'Before mixing; not to order' },
      measureFigure('cement', 'Cement volume', total.cementM3, units.fine, mark),
      measureFigure('water', 'Water', total.waterM3, units.water, mark),
    ],
    lines: [cementLine(bags.value, reading.values.bagMass, densities.cement), sandLine, gravelLine],
  };
}

/** The materials for a wet volume, from a valid reading that holds `siteMixFields`. */
export function siteMixOutcome(
  wetM3: number,
  reading: Reading,
  basis: Basis,
): Required<Pick<Outcome, 'headline' | 'figures' | 'lines'>> {
  const ingredients = ingredientsOf(wetM3, mixOf(reading, basis.decimalMark)!, mixingOf(reading, basis));
  const { toBuy, details, lines } = siteMixFigures(ingredients, reading, basis);
  return { headline: wetFigure(wetM3, basis), figures: [...toBuy, ...details], lines };
}
