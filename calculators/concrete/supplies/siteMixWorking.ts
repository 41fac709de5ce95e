import { buyingUnitOf, mixingOf } from '@/calculators/concrete/mixFields';
import { writerFor, type Writer } from '@/calculators/concrete/writer';
import type { Reading } from '@/calculators/fields/types';
import { UNITS } from '@/data/units';
import { ingredientsOf, totalOf, type Ingredients, type Mixing } from '@/functions/concrete/siteMix';
import { counted } from '@/functions/measure/format';
import { roundUp } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { Portion, Step, StepGroup } from './types';

const PARTS = [
  ['Cement', 'cementM3'],
  ['Sand', 'sandM3'],
  ['Gravel', 'gravelM3'],
] as const;

function mixSteps({ wetM3, mix }: Portion, got: Ingredients, mixing: Mixing, { number, exact, plus }: Writer): Step[] {
  const parts = number(mix![0] + mix![1] + mix![2]);
  return [
    {
      label: 'Dry volume',
      formula: 'wet volume × dry factor × (1 + wastage)',
      sum: `${exact(wetM3)} × ${number(mixing.dryFactor)} × ${plus(mixing.wastagePct)}`,
      result: exact(got.dryM3),
    },
    ...PARTS.map(([label, key], at) => ({
      label,
      formula: 'dry volume × part ÷ sum of parts',
      sum: `${exact(got.dryM3)} × ${number(mix![at])} ÷ ${parts}`,
      result: exact(got[key]),
    })),
  ];
}

/** Densities are in kg/m³ in either system, as the library holds them, so these steps start from m³. */
function buyingSteps(total: Ingredients, mixing: Mixing, reading: Reading, basis: Basis): Step[] {
  const { number, exact, plus, units } = writerFor(basis);
  const unit = buyingUnitOf(reading, basis);
  const metric = (m3: number): string => (units.volume === 'm3' ? exact(m3) : `${exact(m3, 'm3')} (${exact(m3)})`);
  const cementKg = total.cementM3 * mixing.cementDensity;

  function aggregate(label: string, dryM3: number, density: number, bulkingPct: number, looseM3: number): Step[] {
    const { dimension, symbol, factor } = UNITS[unit];
    if (dimension === 'mass') {
      const sum = `${metric(dryM3)} × ${number(density)} kg/m³ ÷ ${exact(factor, 'kg')}`;
      return [{ label, formula: `volume × density ÷ one ${symbol}`, sum, result: exact(dryM3 * density, unit) }];
    }
    const terms = [['volume', exact(dryM3)]];
    if (bulkingPct) terms.push(['× (1 + bulking)', `× ${plus(bulkingPct)}`]);
    if (unit !== units.volume) terms.push([`÷ one ${symbol}`, `÷ ${exact(factor)}`]);
    if (terms.length === 1) return [];
    const [formula, sum] = [0, 1].map((at) => terms.map((term) => term[at]).join(' '));
    return [{ label, formula, sum, result: exact(looseM3, unit) }];
  }

  const litres = units.water === 'L' ? '' : ` = ${exact(total.waterM3, 'L')}`;
  return [
    {
      label: 'Cement mass',
      formula: 'cement volume × density',
      sum: `${metric(total.cementM3)} × ${number(mixing.cementDensity)} kg/m³`,
      result: exact(cementKg, 'kg'),
    },
    {
      label: 'Cement bags',
      formula: 'cement mass ÷ bag mass, rounded up',
      sum: `${exact(cementKg, 'kg')} ÷ ${exact(mixing.bagKg, 'kg')} = ${number(total.bags)}`,
      result: counted(roundUp(total.bags), 'bag', basis.decimalMark),
    },
    ...aggregate('Sand to buy', total.sandM3, basis.densities.sand, mixing.bulkingPct, total.bulkedSandM3),
    ...aggregate('Gravel to buy', total.gravelM3, basis.densities.gravel, 0, total.gravelM3),
    {
      label: 'Water',
      formula: 'cement mass × water-cement ratio, at 1 kg a litre',
      sum: `${exact(cementKg, 'kg')} × ${number(mixing.waterCementRatio)}${litres}`,
      result: exact(total.waterM3, units.water),
    },
  ];
}

export function siteMixWorking(portions: Portion[], reading: Reading, basis: Basis): StepGroup[] {
  const mixing = mixingOf(reading, basis);
  const writer = writerFor(basis);
  const each = portions.map(({ wetM3, mix }) => ingredientsOf(wetM3, mix!, mixing));
  const total = totalOf(each);
  const sums = PARTS.map(([label, key]) => ({
    label,
    formula: 'sum of the mixes',
    sum: each.map((one) => writer.exact(one[key])).join(' + '),
    result: writer.exact(total[key]),
  }));
  return [
    ...portions.map((portion, at) => ({
      title: `Mix ${portion.name}`,
      steps: mixSteps(portion, each[at], mixing, writer),
    })),
    { title: 'To buy', steps: [...(each.length > 1 ? sums : []), ...buyingSteps(total, mixing, reading, basis)] },
  ];
}
