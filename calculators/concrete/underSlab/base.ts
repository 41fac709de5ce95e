import { writerFor } from '@/calculators/concrete/writer';
import { choice, percent, shortLength, usually } from '@/calculators/fields/build';
import type { ChoiceField } from '@/calculators/fields/types';
import { figureText, measureFigure } from '@/calculators/figures';
import { BUYING_UNITS, RESULT_UNITS } from '@/data/concreteSupply';
import { UNITS, type UnitId } from '@/data/units';
import { looseBase } from '@/functions/concrete/underSlab';
import { sumOf } from '@/functions/measure/arithmetic';
import type { Basis } from '@/types/basis';
import type { Laid, Layer, LayerNeed } from './types';

export const baseUnitField = ({ unitSystem }: Basis): ChoiceField =>
  choice(`baseUnit:${unitSystem}`, 'Buy the gravel base in', BUYING_UNITS, {
    initial: RESULT_UNITS[unitSystem].volume,
    remember: true,
  });

const areaOf = ({ slab }: Laid): number => slab.count * slab.solid.footprint!.of(slab.sizes);

const looseOf = (laid: Laid): number =>
  looseBase(areaOf(laid), laid.reading.values.gravelDepth, laid.reading.values.compaction);

export const BASE: Layer = {
  key: 'base',
  title: 'Gravel base',
  fields: [
    shortLength('gravelDepth', 'Base depth', {
      initial: usually(['100', 'mm'], ['4', 'in']),
      likely: [0.025, 1],
      half: true,
    }),
    percent('compaction', 'Compaction', { initial: '15', max: 50, half: true }),
  ],
  order(slabs, { reading, basis }) {
    const { exact, number, units, shown } = writerFor(basis);
    const unit = reading.texts[baseUnitField(basis).key] as UnitId;
    const density = basis.densities.gravel;
    const looseM3 = sumOf(slabs, looseOf);
    const byMass = UNITS[unit].dimension === 'mass';
    const figure = measureFigure('base', BASE.title, byMass ? looseM3 * density : looseM3, unit, basis.decimalMark);
    const steps: LayerNeed['steps'] = () => [
      ...slabs.map((laid) => ({
        label: `${laid.slab.name}, base`,
        formula: 'area × depth ÷ (1 − compaction)',
        sum: `${exact(areaOf(laid), units.area)} × ${exact(laid.reading.values.gravelDepth, units.length)} ÷ (1 − ${number(laid.reading.values.compaction)}%)`,
        result: exact(looseOf(laid)),
      })),
      {
        label: BASE.title,
        formula: byMass ? 'loose volume × density' : 'loose volume',
        sum: byMass ? `${exact(looseM3, 'm3')} × ${number(density)} kg/m³` : exact(looseM3),
        result: figureText(figure),
      },
    ];
    return [
      {
        figure: { ...figure, note: unit === units.volume ? undefined : shown(looseM3) },
        line: {
          key: 'base',
          kind: 'base',
          description: BASE.title,
          quantity: figure.value,
          unit: figure.unit,
          density,
        },
        steps,
      },
    ];
  },
};
