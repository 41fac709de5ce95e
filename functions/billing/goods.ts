import { GOODS } from '@/data/goods';
import { MASONRY_UNITS } from '@/data/masonry';
import { gradeKey } from '@/functions/concrete/grades';
import type { Goods } from '@/types/material';
import type { MaterialLine } from '@/types/takeoff';
import { barSizesIn, sidesIn } from './sizes';

/** Drops what two typings of one name differ in. */
export const nameKey = (name: string): string => name.trim().toLowerCase().replace(/\s+/g, ' ');

const sidesText = (sidesMm: readonly (number | string)[]): string => `${sidesMm.join(' × ')} mm`;

/** What a calculation's line asks for. */
export function goodsOfLine({ kind, key, description, size, grade, customId }: MaterialLine): Goods {
  if (kind === 'tile') return { kind, size: sidesText(key.match(/\d+/g)?.sort((a, b) => +b - +a) ?? []) };
  if (kind !== 'masonry' && kind !== 'other') {
    return { kind, ...(kind === 'steel' && { size }), ...(grade?.trim() && { grade: grade.trim() }) };
  }
  const unit = kind === 'masonry' && MASONRY_UNITS.find(({ value }) => key === `units:${value}`);
  if (unit) return { kind: unit.noun, size: sidesText(unit.size.map((side) => Math.round(side * 1000))) };
  const mayBeRenamed = kind === 'masonry' || customId !== undefined;
  return { kind: 'other', name: description, ...(customId && { customId }), ...(mayBeRenamed && { lineKey: key }) };
}

function gradeOf({ kind, grade }: Goods): string {
  if (!grade) return '';
  return kind === 'readyMix' ? gradeKey(grade) : grade.toLowerCase().replace(/^(fe|grade|gr)|[\s.-]/g, '');
}

/** The same for the same goods, however they were typed. */
export const goodsKey = (goods: Goods): string =>
  [goods.kind, goods.size, gradeOf(goods), goods.measure, goods.customId, nameKey(goods.name ?? '')]
    .join('|')
    .replace(/\|+$/, '');

/** Projects store their rates under it, so it never changes. */
export const rateKey = (goods: Goods): string =>
  goods.lineKey ? [goods.kind, goods.customId, goods.lineKey].join('|') : goodsKey(goods);

/** "Rebar 16 mm Fe500", "Ready-mix M25", "Excavation" */
export const goodsName = ({ kind, name, size, grade }: Goods): string =>
  name ?? [GOODS[kind].label, size, grade].filter(Boolean).join(' ');

/** A tile of 2 × 2 ft is sold as 600 × 600, and a brick or block by its size with or without a joint. */
function coversSides({ kind, size = '' }: Goods, wanted: string): boolean {
  const [sides = []] = sidesIn(wanted) ?? [];
  const fits = (side: number, at: number): boolean =>
    kind === 'tile' ? Math.abs(side / sides[at] - 1) < 0.02 : side > sides[at] - 3 && side < sides[at] + 11;
  return sidesIn(size)?.some((stated) => stated.length === sides.length && stated.every(fits)) ?? false;
}

/** Whether a material that states these goods is what a line wants. */
export function covers(stated: Goods, wanted: Goods): boolean {
  if (stated.kind !== wanted.kind) return false;
  if (stated.kind === 'other' || stated.kind === 'work') return goodsKey(stated) === goodsKey(wanted);
  // Concrete's price hangs on its grade. A bar or a membrane of no stated grade is whichever one is bought.
  const gradeMatters = stated.grade && (wanted.grade || wanted.kind === 'readyMix');
  if (gradeMatters && gradeOf(stated) !== gradeOf(wanted)) return false;
  if (!stated.size) return true;
  if (stated.kind !== 'steel') return coversSides(stated, wanted.size ?? '');
  return barSizesIn(stated.size)?.some(({ id }) => id === wanted.size) ?? false;
}
