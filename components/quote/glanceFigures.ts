import { SCHEDULE_UNITS } from '@/calculators/schedule/show';
import type { Total } from '@/components/common/TotalBanner';
import { RESULT_UNITS } from '@/data/concreteSupply';
import { UNITS, type UnitId } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { formatNumber } from '@/functions/measure/format';
import type { Display } from '@/types/basis';
import type { Glance } from '@/types/quote';

/** The concrete and the steel of a project, where it has them. */
export function quantityFigures({ concreteM3, steelKg }: Glance, { unitSystem, decimalMark }: Display): Total[] {
  const figure = (label: string, base: number | undefined, unit: UnitId): Total[] => {
    const value = fromBase(base ?? 0, unit);
    const text = `${formatNumber(value, decimalMark, value < 1 ? 3 : value < 100 ? 2 : 0)} ${UNITS[unit].symbol}`;
    return base ? [{ label, text }] : [];
  };
  return [
    ...figure('Concrete', concreteM3, RESULT_UNITS[unitSystem].volume),
    ...figure('Steel', steelKg, SCHEDULE_UNITS[unitSystem].weight),
  ];
}
