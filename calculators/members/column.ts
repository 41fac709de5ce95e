import { count } from '@/calculators/fields/build';
import { checkFit } from '@/calculators/steel/fit';
import { closedLink, crossTie, diamond, innerTieSides } from '@/functions/members/links';
import type { BarShape, Spaced } from '@/functions/members/types';
import { fitOnFaces } from '@/functions/rebar/spacing';
import { fail, ok, type Failure } from '@/types/result';
import { checkHeight, columnEnds, countTies, mainBars, TIE_COUNTING } from './columnBars';
import { drawColumn } from './drawColumn';
import { spacedOf, worded } from './drawn';
import { cover, oneOf } from './fields';
import { facesOf, holdsDiamond, holdsInnerTie } from './frames';
import { END_ZONES, endZoneText, linkHookOf, linkHooks } from './links';
import { setField } from './setField';
import type { BarsForm, Detailing, Drawn, FormContext, WordedBars, Wording } from './types';

const WITH_EACH_TIE = { optional: true, placeholder: 'None', half: true, likely: [1, 12] } as const;

const form = (context: FormContext): BarsForm => ({
  main: [
    ...columnEnds(context),
    setField(context, 'main', 'Main bars', 'counts', ['4-16', '4-#6']),
    setField(context, 'ties', 'Ties', 'spacing', ['8@150', '#3@8"']),
    cover(context, '40', '1 1/2'),
  ],
  extras: [
    {
      name: 'cross ties',
      fields: [
        count('crossTies', 'Cross ties', { ...WITH_EACH_TIE, help: 'The number over the width, with each tie.' }),
        count('deepTies', 'Ties over depth', WITH_EACH_TIE),
      ],
    },
    {
      name: 'an inner tie',
      fields: [oneOf('innerTie', 'Inner tie', { none: 'None', closed: 'Closed tie', diamond: 'Diamond' })],
      start: { innerTie: { text: 'closed' } },
    },
    END_ZONES,
  ],
  rules: [linkHooks('Tie hooks')],
});

function checkSection(drawn: Drawn, ties?: Spaced): Failure | undefined {
  const { values, texts, sizes, basis } = drawn;
  const unheld = ['crossTies', 'deepTies'].find((key) => values[key]) ?? (texts.innerTie !== 'none' && 'innerTie');
  if (unheld && !ties) return fail('These go with each tie, and the column has none', unheld);
  const laid = facesOf(drawn);
  if (laid && (laid.row.count < 4 || laid.row.count % 2)) return fail('Enter an even number of bars, from 4', 'main');
  const fit = laid && checkFit(fitOnFaces(laid.row, sizes.depth, laid.faces), 'main', basis);
  if (fit && !fit.ok) return fit;
  if (texts.innerTie === 'diamond' && !(laid && holdsDiamond(laid.faces)))
    return fail('A diamond holds the middle bar of each face, so it needs 8, 12, 16 … bars that fit so', 'innerTie');
  if (texts.innerTie === 'closed' && !(laid && holdsInnerTie(laid.faces)))
    return fail('An inner tie needs a face with at least 4 bars to hold', 'innerTie');
  return undefined;
}

function tieBars(drawn: Drawn, ties: Spaced): WordedBars[] {
  const { values, texts, sizes } = drawn;
  const { size, spacing } = ties;
  const [width, depth] = [sizes.width, sizes.depth].map((side) => side - 2 * values.cover);
  const [levels, hook, laid] = [countTies(drawn, ties), linkHookOf(drawn), facesOf(drawn)];
  const tie = (shape: BarShape, number: number, wording: Wording): WordedBars[] =>
    worded({ place: '0', size, each: number * levels, shape }, { spacing, detail: endZoneText(drawn), ...wording });
  const crossTies = (set: string, side: string, length: number, onFace = 2): WordedBars[] =>
    tie(crossTie(length), values[set], {
      set,
      role: `Cross ties over the ${side}`,
      rule: `Cross tie: the ${side} − 2 covers, with two 135° hooks. ${values[set]} with each tie.`,
      flag: values[set] > onFace - 2 ? 'There are more cross ties than pairs of bars for them to hold' : undefined,
    });
  const inner = (role: string, shape: BarShape, rule: string): WordedBars[] =>
    tie(shape, 1, { set: 'innerTie', role, rule: `${rule} One with each tie.` }).map((one) => ({
      ...one,
      place: texts.innerTie,
    }));

  const bars = [
    ...tie(closedLink(width, depth, hook), 1, {
      set: 'ties',
      role: 'Ties',
      rule: `Tie: the section − 2 covers each way. ${TIE_COUNTING}`,
    }),
    ...crossTies('crossTies', 'width', width, laid?.faces[1]),
    ...crossTies('deepTies', 'depth', depth, laid?.faces[0]),
  ];
  if (texts.innerTie === 'diamond')
    return [
      ...bars,
      ...inner('Diamond ties', diamond(width, depth, size, hook), 'Diamond: round the middle bar of each face.'),
    ];
  if (texts.innerTie !== 'closed' || !laid) return bars;
  const sides = innerTieSides([width, depth], laid.faces, size.diameter, laid.row.diameter);
  return [
    ...bars,
    ...inner(
      'Inner ties',
      closedLink(...sides, hook),
      'Inner tie: round the bars nearest the third points of the fuller faces.',
    ),
  ];
}

export const COLUMN: Detailing = {
  form,
  bars(drawn) {
    const ties = spacedOf(drawn, 'ties');
    const misfit = checkSection(drawn, ties) ?? checkHeight(drawn, ties);
    return misfit ?? ok([...mainBars(drawn), ...(ties ? tieBars(drawn, ties) : [])]);
  },
  draw: drawColumn,
};
