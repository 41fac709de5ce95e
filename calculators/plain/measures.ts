import { measureFigure } from '@/calculators/figures';
import type { MeasureField } from '@/calculators/fields/types';
import type { Figure } from '@/calculators/types';
import type { UnitId } from '@/data/units';
import { formatNumber } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { MaterialKind, MaterialLine } from '@/types/takeoff';

type FigureMaker = (key: string, label: string, base: number, basis: Basis) => Figure;

const figureIn =
  (metric: UnitId, imperial: UnitId): FigureMaker =>
  (key, label, base, { unitSystem, decimalMark }) =>
    measureFigure(key, label, base, unitSystem === 'metric' ? metric : imperial, decimalMark);

export const lengthFigure = figureIn('m', 'ft');
export const areaFigure = figureIn('m2', 'ft2');
export const volumeFigure = figureIn('m3', 'ft3');
/** Earth and concrete, which are bought by the cubic yard. */
export const bulkFigure = figureIn('m3', 'yd3');

export const countFigure = (key: string, label: string, value: number, { decimalMark }: Basis): Figure => ({
  key,
  label,
  value,
  unit: '',
  text: formatNumber(value, decimalMark),
});

export const area = (key: string, label: string, extras?: Partial<MeasureField>): MeasureField => ({
  kind: 'measure',
  key,
  label,
  units: { metric: ['m2', 'ft2'], imperial: ['ft2', 'm2'] },
  ...extras,
});

/** A result as a line of the bill, in the unit that it is shown in. */
export const lineOf = ({ key, label, value, unit }: Figure, kind: MaterialKind = 'other'): MaterialLine => ({
  key,
  kind,
  description: label,
  quantity: value,
  unit: unit || 'nos',
});
