import type { Field, Reading } from '@/calculators/fields/types';
import type { Basis } from '@/types/basis';
import type { UnitSystem } from '@/types/measure';
import { ok, type Result } from '@/types/result';
import { checkInside, insideCovers, layerOf, type Layer } from './barSets';
import { barSize, spacing } from './fields';

const LONG = { name: 'long', role: 'Lengthwise', along: 'length', across: 'width' };
export const CROSS = { name: 'cross', role: 'Crosswise', along: 'width', across: 'length' };

export const layerFields = (
  { name, role, along }: typeof CROSS,
  system: UnitSystem,
  sizes: [string, string],
  [mm, inches]: [string, string],
): Field[] => {
  const section = `Bars along the ${along}`;
  return [
    barSize(`${name}Size`, `${role} bar size`, system, section, sizes),
    spacing(`${name}Spacing`, `${role} bar spacing`, section, mm, inches),
  ];
};

export const matFields = (system: UnitSystem, sizes: [string, string], spacings: [string, string]): Field[] =>
  [LONG, CROSS].flatMap((way) => layerFields(way, system, sizes, spacings));

/** Bars both ways, in two layers that have to fit in the size named by `depthKey`. */
export function matOf(reading: Reading, depthKey: string, basis: Basis): Result<{ long: Layer; cross: Layer }> {
  const long = layerOf(reading, LONG, basis);
  if (!long.ok) return long;
  const cross = layerOf(reading, CROSS, basis);
  if (!cross.ok) return cross;
  const steel = long.value.size.diameter + cross.value.size.diameter;
  const headroom = insideCovers(reading, depthKey);
  const layers = { long: { ...long.value, headroom }, cross: { ...cross.value, headroom } };
  return checkInside(reading, depthKey, steel, basis) ?? ok(layers);
}
