// What a rectangular and a round column share: the main bars, and how they start and end.
import { shortLength } from '@/calculators/fields/build';
import type { Field } from '@/calculators/fields/types';
import { thickest } from '@/functions/members/bars';
import { columnBars } from '@/functions/members/column';
import type { Spaced } from '@/functions/members/types';
import { linksInZones } from '@/functions/rebar/barCount';
import { minimumGap } from '@/functions/rebar/spacing';
import type { Failure } from '@/types/result';
import { checkRoom, countedOf, lapText, worded } from './drawn';
import { oneOf, usualLength, when } from './fields';
import { checkEndZones, endZoneOf } from './links';
import type { Drawn, FormContext, WordedBars } from './types';

const DOWN_TO_MAT: Field = shortLength('below', 'Depth in footing', {
  likely: [0.05, 5],
  half: true,
  help: 'From the column’s base down to the bottom mat.',
});

export const FOOT: Field = { ...usualLength('foot', 'Bent foot', '300', '12'), optional: true, placeholder: 'None' };

export const columnEnds = ({ typed }: FormContext): Field[] => [
  oneOf('standsOn', 'Stands on', { floor: 'Floor', footing: 'Footing' }),
  oneOf('above', 'At the top', { lap: 'Goes up', stop: 'Stops' }),
  ...when(typed('standsOn') === 'footing', DOWN_TO_MAT, FOOT),
];

export function mainBars(drawn: Drawn): WordedBars[] {
  const { sizes, values, texts } = drawn;
  const { cover, below = 0, foot = 0 } = values;
  const lap = texts.above === 'lap' ? drawn.lap : 0;
  const groups = countedOf(drawn, 'main');
  const start = below ? ` + the depth to the footing’s mat${foot ? ', with a foot' : ''}` : '';
  const rule = `Main bar: the height ${lap ? `+ ${lapText(drawn)}` : '− the top cover'}${start}.`;
  return columnBars(groups, { height: sizes.height, cover, lap, below, foot }).map((bars, at) => {
    const role = groups.length > 1 && drawn.shape === 'column' ? `Main, ${at ? 'faces' : 'corners'}` : 'Main';
    return worded(bars, { set: 'main', role, rule, field: foot ? 'foot' : undefined })[0];
  });
}

export function checkHeight(drawn: Drawn, ties?: Spaced): Failure | undefined {
  const d = thickest(ties);
  const needed = 2 * (drawn.values.cover + d) + minimumGap(d);
  return checkRoom(drawn, 'height', drawn.sizes.height, needed, 'cover') ?? checkEndZones(drawn, ties);
}

export const countTies = (drawn: Drawn, { spacing }: Spaced): number =>
  linksInZones(drawn.sizes.height - 2 * drawn.values.cover, spacing, endZoneOf(drawn));

export const TIE_COUNTING = 'Counted over the height inside the covers.';
