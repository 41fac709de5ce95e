import { UNITS, type UnitId } from '@/data/units';
import type { UnitSystem } from '@/types/measure';

/** How the trade writes each unit, beyond its symbol and name, without spaces, stops or a plural s. */
const SPELLINGS: Partial<Record<UnitId, string>> = {
  mm: 'millimeter',
  cm: 'centimeter',
  m: 'meter mtr rm rmt lm runningmetre runningmeter linearmetre linearmeter',
  km: 'kilometer',
  in: '" inches',
  ft: "' feet rft lf lft linft runningfoot runningfeet linearfoot linearfeet",
  m2: 'sqm smt sqmt sqmtr sqmetre sqmeter squaremeter',
  in2: 'sqin squareinches',
  ft2: 'sqft sft sf sqfoot sqfeet squarefeet',
  yd2: 'sqyd sy sqyard',
  L: 'liter ltr lt lit',
  m3: 'cum cbm cmt cumt cumtr cubicm cubicmeter',
  in3: 'cuin cubicinches',
  ft3: 'cft cuft cf cubicfoot cubicfeet cubicft',
  yd3: 'cy cuyd cyd cuyard cubicyd',
  boardFoot: 'bf fbm boardfeet',
  kg: 'kilo kilogramme',
  lb: '#',
  tonne: 't mt mton metricton metrictonne',
  shortTon: 'uston',
};

/** Drops what spelling varies in: case, spaces, stops, raised digits and a plural s. LS is a lump sum, and not litres. */
export const spellingKey = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[\s.^-]/g, '')
    .replace('²', '2')
    .replace('³', '3')
    .replace(/(.[^s])s$/, '$1');

const UNIT_BY_SPELLING = new Map(
  (Object.keys(UNITS) as UnitId[]).flatMap((id) =>
    [UNITS[id].symbol, UNITS[id].name, ...(SPELLINGS[id]?.split(' ') ?? [])].map(
      (spelling) => [spellingKey(spelling), id] as const,
    ),
  ),
);

/** The unit that a spelling names. `assumed` is set where it could name two: a bare ton follows the unit system. */
export function unitNamed(text: string, system: UnitSystem): { id: UnitId; assumed?: boolean } | undefined {
  const key = spellingKey(text);
  if (key === 'ton') return { id: system === 'metric' ? 'tonne' : 'shortTon', assumed: true };
  if (key === 'gal' || key === 'gallon') return { id: 'usGal', assumed: true };
  const id = UNIT_BY_SPELLING.get(key);
  return id && { id };
}
