import type { UnitId } from '@/data/units';
import { spellingKey, unitNamed } from '@/functions/measure/unitNames';
import type { UnitSystem } from '@/types/measure';

/** Metres or tonnes; a number or a pound; centimetres or cubic metres. Only MT in capitals is surely a tonne. */
const isAmbiguous = (text: string): boolean =>
  /^(#|CM)$/.test(text) || (spellingKey(text) === 'mt' && !/^M\.? ?T\.?$/.test(text));

/** The unit that a spelling names, unless it could name two. */
export function sureUnit(text: string): UnitId | undefined {
  const named = unitNamed(text, 'metric');
  return named?.assumed || isAmbiguous(text.trim()) ? undefined : named?.id;
}

/** A unit as it is stored: a bare ton or gallon is spelled out, so that no later setting changes what it means. */
export const spellUnit = (typed: string, system: UnitSystem): string =>
  typed
    .trim()
    .replace(/^(per\s+|\/\s*)/i, '')
    .replace(/(^|\d)[ -]?tons?\b\.?/i, `$1 ${system === 'metric' ? 'tonne' : 'short ton'}`)
    .replace(/(^|\d)[ -]?gal(lon)?s?\b\.?/i, '$1 US gal')
    .trim();

/** The noun of a unit that does not say what it counts. */
export const EACH = 'each';

const NOUNS = new Map(
  Object.entries({
    [EACH]: ['', 'each', 'ea', 'no', 'nr', 'number', 'pc', 'pce', 'piece', 'unit', 'item'],
    bag: ['bag', 'sack', 'bg'],
    bar: ['bar', 'rod', 'length', 'stick'],
    brick: ['brick'],
    block: ['block'],
    tile: ['tile'],
  }).flatMap(([noun, spellings]) => spellings.map((spelling) => [spelling, noun] as const)),
);

/** What a counted unit counts. A word that is not known (day, load) counts only itself. */
export const nounNamed = (text: string): string => NOUNS.get(spellingKey(text)) ?? spellingKey(text);

/** "nos" counts bags or bricks, but not boxes or days. */
export const countAlike = (a: string, b: string): boolean =>
  a === b || (a === EACH && NOUNS.has(b)) || (b === EACH && NOUNS.has(a));
