// Layers of parallel bars, as slabs, footings and walls have them.
import { shortText } from '@/calculators/fields/labels';
import type { Field } from '@/calculators/fields/types';
import { usually } from '@/calculators/fields/build';
import { checkFit } from '@/calculators/steel/fit';
import { LIMITS } from '@/constants/limits';
import { sumOf } from '@/functions/measure/arithmetic';
import { formatMeasure, formatNumber } from '@/functions/measure/format';
import { barsOver, otherWay, thickest } from '@/functions/members/bars';
import { SHORTEST_PIECE } from '@/functions/members/mat';
import { chairs } from '@/functions/members/slab';
import type { Bars, Layer, Panel, Way } from '@/functions/members/types';
import { isUnder } from '@/functions/rebar/checks';
import { fitInRow } from '@/functions/rebar/spacing';
import { fail, ok, type Failure, type Result } from '@/types/result';
import { checkRoom, layerOf, worded } from './drawn';
import { usualLength, when } from './fields';
import { hasRecess } from './panel';
import { setField } from './setField';
import type { Drawn, Extra, FormContext, WordedBars, Wording } from './types';

/** The keys of a mat's two layers, by way. */
export const BOTTOM = ['lengthwise', 'crosswise'] as const;
export const TOP = ['topLengthwise', 'topCrosswise'] as const;

export const WAY_NAMES = ['lengthwise', 'crosswise'] as const;

export const topMat = (context: FormContext): Extra => ({
  name: 'a top mat',
  fields: [setField(context, TOP[0], 'Top lengthwise', 'layer'), setField(context, TOP[1], 'Top crosswise', 'layer')],
});

export const chairSet = (context: FormContext): Extra => ({
  name: 'chairs',
  fields: [setField(context, 'chairs', 'Chair bar size', 'size')],
});

const AREA_EACH: Field = {
  kind: 'measure',
  key: 'chairArea',
  label: 'One chair to',
  units: { metric: ['m2'], imperial: ['ft2'] },
  initial: usually(['1', 'm2'], ['10', 'ft2']),
  likely: [0.1, 5],
  half: true,
};

export const chairRules = ({ typed }: FormContext): Field[] =>
  when(
    typed('chairs'),
    AREA_EACH,
    usualLength('chairTop', 'Chair top', '300', '12'),
    usualLength('chairFoot', 'Chair foot', '200', '8'),
  );

/** The depth that these layers take, one on another. */
export const depthOf = (drawn: Drawn, keys: readonly string[]): number =>
  sumOf(keys, (key) => thickest(layerOf(drawn, key)));

/** Refuses bars that run `way` and cannot stand side by side in the panel. */
export function checkLayer(drawn: Drawn, { sides, edge, round }: Panel, key: string, way: Way): Failure | undefined {
  const layer = layerOf(drawn, key);
  if (!layer) return undefined;
  const names = round ? ['diameter', 'diameter'] : ['length', drawn.shape === 'wall' ? 'height' : 'width'];
  const [{ diameter }, cross] = [layer.size, otherWay(way)];
  const cramped =
    checkRoom(drawn, names[way], sides[way], 2 * edge + diameter, key) ??
    checkRoom(drawn, names[cross], sides[cross], 2 * edge + diameter, key);
  if (cramped) return cramped;
  const count = barsOver(layer, sides[cross] - 2 * edge);
  if (count > LIMITS.count) return tooMany(drawn, key);
  const row = { width: sides[cross], cover: edge, link: 0, diameter, count };
  const fit = count > 1 ? checkFit(fitInRow(row), key, drawn.basis) : undefined;
  return fit?.ok === false ? fit : undefined;
}

export const tooMany = ({ basis }: Drawn, key: string): Failure =>
  fail(`A mark holds at most ${formatNumber(LIMITS.count, basis.decimalMark)} bars in a member. Check the units.`, key);

export const checkMat = (drawn: Drawn, panel: Panel, [along, across]: readonly string[]): Failure | undefined =>
  checkLayer(drawn, panel, along, 0) ?? checkLayer(drawn, panel, across, 1);

/** Refuses a member that is too thin for `steel` between its covers, on the last of these sets that it has. */
export function checkDepth(
  drawn: Drawn,
  name: string,
  depth: number,
  steel: number,
  keys: readonly string[],
): Failure | undefined {
  const field = keys.findLast((key) => layerOf(drawn, key));
  return field ? checkRoom(drawn, name, depth, 2 * drawn.values.cover + steel, field) : undefined;
}

const AT_VOID = ` It stops at the void’s cover, and a stub under ${SHORTEST_PIECE}d is left out.`;

const ALONG = { before: 'left of a void', after: 'right of a void', between: 'between voids' };
const ACROSS = { ...ALONG, before: 'in front of a void', after: 'behind a void' };
const UPWARDS = { ...ALONG, before: 'below a void', after: 'above a void' };

/** Bars on two sides of a void are often alike, so each mark says where it goes. */
function atVoid({ shape }: Drawn, bars: WordedBars): WordedBars {
  if (!bars.stopped) return bars;
  const sides = !bars.bands?.[0].way ? ALONG : shape === 'wall' ? UPWARDS : ACROSS;
  return { ...bars, detail: sides[bars.stopped], rule: bars.rule + AT_VOID };
}

/** The same as `worded`, for bars that a void may have stopped. */
export const wordedInPanel = (drawn: Drawn, bars: readonly Bars[], wording: Wording): WordedBars[] =>
  worded(bars, {
    flag: hasRecess(drawn) ? 'Runs past a void that does not go right through: check its cover there' : undefined,
    ...wording,
  }).map((one) => atVoid(drawn, one));

/** Chairs under `area` of top bars, as tall as the gap between the mats. */
export function chairBars(drawn: Drawn, area: number, gap: number): Result<WordedBars[]> {
  const { values, sets, basis } = drawn;
  const size = sets.chairs?.[0]?.size;
  if (!size) return ok([]);
  if (area <= 0) return fail('Chairs hold up top bars, and there are none', 'chairs');
  const least = 2 * (size.bendRatio + 1) * size.diameter;
  if (isUnder(gap, least))
    return fail(
      `The mats are ${shortText(gap, basis)} apart, and a chair of this bar is at least ${shortText(least, basis)} tall`,
      'chairs',
    );
  const made = chairs(size, area, {
    areaEach: values.chairArea,
    height: gap,
    top: values.chairTop,
    foot: values.chairFoot,
  });
  const each = formatMeasure(values.chairArea, basis.unitSystem === 'metric' ? 'm2' : 'ft2', basis.decimalMark);
  const rule = `Chair: as tall as the gap between the mats. One to each ${each} under top bars.`;
  return ok(worded(made, { set: 'chairs', role: 'Chairs', rule }));
}

/** Each of these sets that has bars, with the way that they run. */
export const layersOf = (drawn: Drawn, keys: readonly string[]): { set: string; way: Way; layer: Layer }[] =>
  keys.flatMap((set, at) => {
    const layer = layerOf(drawn, set);
    return layer ? { set, way: (at % 2) as Way, layer } : [];
  });
