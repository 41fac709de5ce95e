import { loadsText, shortLoadText } from '@/calculators/concrete/loads';
import { wetFigure } from '@/calculators/concrete/siteMixFigures';
import { writerFor } from '@/calculators/concrete/writer';
import { text } from '@/calculators/fields/build';
import { WASTAGE } from '@/calculators/fields/shared';
import type { MeasureField, Reading, TextField } from '@/calculators/fields/types';
import { measureFigure, wholeFigure } from '@/calculators/figures';
import type { Figure } from '@/calculators/types';
import { LIMITS } from '@/constants/limits';
import { READY_MIX_TERMS, RESULT_UNITS } from '@/data/concreteSupply';
import { UNITS, type UnitId } from '@/data/units';
import { gradeKey } from '@/functions/concrete/grades';
import { deliveryOf, type Delivery } from '@/functions/concrete/readyMix';
import { sumOf } from '@/functions/measure/arithmetic';
import { fromBase } from '@/functions/measure/convert';
import { counted, formatNumber, typedText } from '@/functions/measure/format';
import { settle } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { DecimalMark } from '@/types/measure';
import type { MaterialLine } from '@/types/takeoff';
import type { Portion, Supply } from './types';

/** A fact about the supplier. Each unit system remembers its own. */
function supplierField(kind: 'steps' | 'trucks', label: string, { unitSystem, decimalMark }: Basis): MeasureField {
  const unit = RESULT_UNITS[unitSystem].volume;
  const presets = READY_MIX_TERMS[unitSystem][kind].map((size) => {
    const text = typedText(size, decimalMark);
    return { label: `${text} ${UNITS[unit].symbol}`, entry: { text, unit } };
  });
  return {
    kind: 'measure',
    key: `${kind}:${unitSystem}`,
    label,
    units: { metric: ['m3', 'yd3'], imperial: ['yd3', 'm3'] },
    likely: kind === 'steps' ? [0.05, 1] : [1, 16],
    initial: () => presets[0].entry,
    remember: true,
    presets,
  };
}

export const stepField = (basis: Basis): MeasureField => supplierField('steps', 'Order in steps of', basis);

const truckField = (basis: Basis): MeasureField => supplierField('trucks', 'Truck load', basis);

const gradeField = (label: string, placeholder: string): TextField =>
  text('grade', label, LIMITS.typedText, { placeholder, optional: true });

const GRADE: TextField = gradeField('Grade', 'Such as M25 or 4000 psi');

interface Terms {
  /** The supplier's own unit, which the order is written in. */
  unit: UnitId;
  stepM3: number;
  truckM3: number;
  deliveries: Delivery[];
}

/** Each grade comes in its own trucks, so each is rounded up to the step. */
function termsOf(portions: Portion[], { values, fields }: Reading, basis: Basis): Terms {
  const step = stepField(basis).key;
  const [stepM3, truckM3] = [values[step], values[truckField(basis).key]];
  const deliveries = portions.map(({ wetM3 }) => deliveryOf(wetM3, values.wastage, stepM3, truckM3));
  return { unit: fields[step].entry.unit as UnitId, stepM3, truckM3, deliveries };
}

function orderFigure(orderM3: number, unit: UnitId, mark: DecimalMark): Figure {
  const value = settle(fromBase(orderM3, unit));
  return { key: 'order', label: 'Order', value, text: formatNumber(value, mark, 3), unit: UNITS[unit].symbol };
}

export const READY_MIX: Supply = {
  label: 'Ready-mix',
  resultLabel: 'Order',
  fields: (_, basis) => [GRADE, WASTAGE, stepField(basis), truckField(basis)],
  fineFields: [],
  ownGradeField: (_entries, _mark, owner) =>
    gradeField(owner === 'pour' ? 'Own grade' : 'Void grade', `As the ${owner}`),
  gradeOf: ({ texts: { grade } }) => (grade ? { key: gradeKey(grade), name: grade } : undefined),
  order(portions, reading, basis) {
    const mark = basis.decimalMark;
    const { unit, truckM3, deliveries } = termsOf(portions, reading, basis);
    const each = deliveries.map(({ orderM3 }) => orderFigure(orderM3, unit, mark));
    const total = (key: keyof Delivery): number => sumOf(deliveries, (one) => one[key]);
    const wet = wetFigure(
      sumOf(portions, (one) => one.wetM3),
      basis,
    );
    const trucks = wholeFigure('trucks', 'Delivery', total('trucks'), 'truck', mark);
    const lines = portions.map(({ key, name }, at): MaterialLine => ({
      // Another grade is other goods, so a BOQ line keeps its rate only for as long as it keeps its grade.
      key: `readyMix:${key}`,
      kind: 'readyMix',
      description: `Ready-mix concrete ${name}`.trim(),
      quantity: each[at].value,
      unit: each[at].unit,
      ...(name && { grade: name }),
      truckLoad: settle(fromBase(truckM3, unit)),
    }));
    return {
      headline: orderFigure(total('orderM3'), unit, mark),
      stats: [wet, measureFigure('needed', 'With wastage', total('neededM3'), unit, mark), trucks],
      glance: [{ ...wet, label: 'Net' }, trucks],
      details: [],
      describePortion: (at) => `Order ${each[at].text} ${each[at].unit}: ${loadsText(lines[at], mark)}`,
      lines,
      advice: lines.flatMap((line) => shortLoadText(line, mark) ?? []),
    };
  },
  working(portions, reading, basis) {
    const { unit, stepM3, truckM3, deliveries } = termsOf(portions, reading, basis);
    const { number, exact, plus } = writerFor(basis);
    return deliveries.map(({ neededM3, orderM3, trucks }, at) => ({
      title: `Ready-mix ${portions[at].name}`.trim(),
      steps: [
        {
          label: 'With wastage',
          formula: 'wet volume × (1 + wastage)',
          sum: `${exact(portions[at].wetM3, unit)} × ${plus(reading.values.wastage)}`,
          result: exact(neededM3, unit),
        },
        {
          label: 'Order',
          formula: 'rounded up to the step',
          sum: `${exact(neededM3, unit)} in steps of ${exact(stepM3, unit)}`,
          result: exact(orderM3, unit),
        },
        {
          label: 'Delivery',
          formula: 'order ÷ truck load, rounded up',
          sum: `${exact(orderM3, unit)} ÷ ${exact(truckM3, unit)} = ${number(orderM3 / truckM3)}`,
          result: counted(trucks, 'truck', basis.decimalMark),
        },
      ],
    }));
  },
};
