import { BAR_SIZES, findBarSize, type BarSize } from '@/data/barSizes';
import { normalise } from '@/functions/measure/normalise';
import { numberIn } from '@/functions/table/cells';
import type { SourceCell } from '@/functions/table/types';
import type { UnitSystem } from '@/types/measure';

const US = /^(?:#|no\.? ?)(\d+)(?: \(.*\))?$|^(\d+) ?#$/;
const METRIC =
  /^(?:[htyrbnd]|db|rb|ha|hy|hd|tmt|tor|dia|[øφϕ⌀∅])?[ .-]?([\d.,]+) ?(?:mm)? ?(?:dia\.?|[øφϕ⌀∅]|tmt|tor)?$/;

const byNumber = (number: number | undefined, system: UnitSystem): BarSize | undefined =>
  findBarSize(system === 'metric' ? `${number} mm` : `#${number}`);

/** A diameter in millimetres, which for a US bar has a decimal: 15.9. */
export const sizeOfDiameter = (mm: number): BarSize | undefined =>
  byNumber(mm, 'metric') ?? BAR_SIZES.imperial.find(({ diameter }) => Math.abs(diameter * 1000 - mm) < 0.11);

/** H16, DB16, 16Ø, 16 mm, #5, 5/8". A bare number is of `system`. */
export function sizeIn(cell: SourceCell, system: UnitSystem): BarSize | undefined {
  const bare = numberIn(cell, '.');
  if (bare !== undefined) return system === 'metric' ? sizeOfDiameter(bare) : byNumber(bare, system);
  const text = normalise(String(cell).normalize('NFKC')).replace(' (jis)', '');
  const [, before, after] = US.exec(text) ?? [];
  if (before ?? after) return byNumber(Number(before ?? after), 'imperial');
  const [, top, bottom = 1] = /^(\d)(?:\/(\d))? ?(?:"|in)$/.exec(text) ?? [];
  if (top) return byNumber((8 * Number(top)) / Number(bottom), 'imperial');
  const mm = numberIn(METRIC.exec(text)?.[1] ?? '', '.');
  return findBarSize(text.toUpperCase()) ?? (mm ? sizeOfDiameter(mm) : undefined);
}

export const isSize = (cell: SourceCell): boolean => !!(sizeIn(cell, 'metric') ?? sizeIn(cell, 'imperial'));
