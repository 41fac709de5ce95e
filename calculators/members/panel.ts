// The face of a slab, a footing or a wall, and the openings in it.
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { length } from '@/calculators/fields/build';
import { shortText } from '@/calculators/fields/labels';
import type { Field } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import { sumOf } from '@/functions/measure/arithmetic';
import { WAYS } from '@/functions/members/bars';
import { trimmingBars } from '@/functions/members/mat';
import { placeOpenings, wayOutside, type OpeningGroup } from '@/functions/members/openings';
import type { Panel } from '@/functions/members/types';
import { isUnder } from '@/functions/rebar/checks';
import { fail, ok, type Failure, type Result } from '@/types/result';
import { countedOf, lapText, worded } from './drawn';
import { oneOf, when } from './fields';
import { setField } from './setField';
import type { Drawn, Extra, FormContext, WordedBars } from './types';

const placeKey = (voidId: string, way: number): string => `at:${voidId}:${way}`;

const runsThrough = ({ typed }: FormContext): boolean => typed('atVoids') === 'through';

export const voidFields = (context: FormContext): Field[] =>
  when(
    context.member.voids.length,
    oneOf('atVoids', 'At voids, bars', { stop: 'Stop', through: 'Run on' }),
    ...when(!runsThrough(context), setField(context, 'trimming', 'Trimming, a side', 'count')),
  );

/** Where a void lies changes the lengths of the bars beside it, and hardly their weight. */
export function voidPlaces(context: FormContext): Extra[] {
  const { voids, shape } = context.member;
  if (!voids.length || runsThrough(context)) return [];
  const fields = voids.flatMap(({ id }, at) =>
    ['from left', shape === 'wall' ? 'from base' : 'from front'].map((side, way) =>
      length(placeKey(id, way), `Void ${at + 1} ${side}`, { optional: true, placeholder: 'Even', half: true }),
    ),
  );
  return [{ name: 'places of voids', fields }];
}

const extentOf = ({ shape, sizes }: Pick<Drawn, 'shape' | 'sizes'>): number[] => MEMBER_SHAPES[shape].extent(sizes);

const goesThrough = (drawn: Drawn, opening: Drawn['voids'][number]): boolean =>
  !isUnder(extentOf(opening)[2], extentOf(drawn)[2]);

function openingGroups(drawn: Drawn): OpeningGroup[] {
  if (drawn.texts.atVoids !== 'stop') return [];
  return drawn.voids.flatMap((opening): OpeningGroup | [] => {
    const { id, count } = opening;
    const [first, second] = extentOf(opening);
    const [along, across] = WAYS.map((way) => drawn.typedValues[placeKey(id, way)]);
    return goesThrough(drawn, opening) ? { id, count, sizes: [first, second], at: [along, across] } : [];
  });
}

/** Refuses covers that leave no room for any bar, which would else be blamed on the first set of bars. */
export function checkCover(drawn: Drawn): Failure | undefined {
  const least = Math.min(...extentOf(drawn));
  if (isUnder(2 * drawn.values.cover, least)) return undefined;
  return fail(`The bars do not fit: two such covers fill the member’s ${shortText(least, drawn.basis)}.`, 'cover');
}

/** The face with no openings. */
export function plainPanel(drawn: Drawn): Panel {
  const [first, second] = extentOf(drawn);
  const { cover = 0, edgeCover } = drawn.values;
  return { sides: [first, second], round: drawn.shape === 'circularSlab', edge: edgeCover || cover, openings: [] };
}

export function panelOf(drawn: Drawn): Result<Panel> {
  const plain = plainPanel(drawn);
  const groups = openingGroups(drawn);
  if (sumOf(groups, ({ count }) => count) > LIMITS.trimmedVoids)
    return fail(`Bars can stop at no more than ${LIMITS.trimmedVoids} voids in a member. Let them run on.`, 'atVoids');
  const panel = { ...plain, openings: placeOpenings(groups, plain.sides) };
  for (const opening of panel.openings) {
    const way = wayOutside(opening, panel);
    if (way === undefined) continue;
    const key = placeKey(opening.id, way);
    const several = groups.some(({ id, count }) => id === opening.id && count > 1);
    return key in drawn.typedValues
      ? fail(`From there ${several ? 'the last of these voids' : 'the void'} runs past the edge`, key)
      : fail('The voids do not fit in the member. Check their sizes, or let the bars run on.', 'atVoids');
  }
  return ok(panel);
}

export const hasRecess = (drawn: Drawn): boolean =>
  drawn.texts.atVoids === 'stop' && drawn.voids.some((opening) => !goesThrough(drawn, opening));

export const trimming = (drawn: Drawn, panel: Panel): WordedBars[] =>
  countedOf(drawn, 'trimming').flatMap((group) =>
    worded(trimmingBars(panel, group, drawn.lap), {
      set: 'trimming',
      role: 'Trimming',
      rule: `Trimming bar: the void’s side and ${lapText(drawn)} past each corner, as far as the cover allows.`,
    }),
  );
