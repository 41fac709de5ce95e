// Work that follows one of a calculation's quantities.
import { MEASURES } from '@/data/goods';
import type { UnitSystem } from '@/types/measure';
import type { MeasureKey, Measures } from '@/types/takeoff';
import { measureLine } from './follow';
import { priceOf, withoutPrice, withPrice, type ItemFigures } from './items';
import { quantityIn } from './pricing';

export interface Measured {
  id: string;
  title: string;
  measures: Measures;
}

/** A quantity that a line can follow. */
export interface Tie {
  id: string;
  calculation: Measured;
  measure: MeasureKey;
}

export const tiesOf = (calculations: readonly Measured[], only?: MeasureKey): Tie[] =>
  calculations.flatMap((calculation) =>
    (Object.keys(MEASURES) as MeasureKey[])
      .filter((measure) => calculation.measures[measure] && (!only || measure === only))
      .map((measure) => ({ id: `${calculation.id} ${measure}`, calculation, measure })),
  );

/** The line following that quantity. It keeps its unit and price where the quantity converts to them. */
export function tieLine(line: ItemFigures, { calculation, measure }: Tie, system: UnitSystem): ItemFigures {
  const source = measureLine(measure, calculation.measures);
  const goods = line.goods?.kind === 'work' ? line.goods : undefined;
  const item = { ...line, calculationId: calculation.id, measure, source, goods, typed: undefined };
  const converts = line.unit !== '' && quantityIn(source, line) !== undefined;
  const unit = converts ? line.unit : MEASURES[measure].units[system][0];
  // A rate that was typed before any unit is meant for the one that the line now gets.
  const price = line.unit === '' && line.rate > 0 ? { rate: line.rate, unit } : priceOf(line);
  return (price && withPrice(item, price)) ?? withoutPrice(item, unit);
}
