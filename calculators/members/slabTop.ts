// The steel over a slab's supports: top bars with their distribution bars, and cranks.
import { shortText } from '@/calculators/fields/labels';
import type { Field } from '@/calculators/fields/types';
import { gather, thickest, WAYS } from '@/functions/members/bars';
import { crankEverySecond, distributionBars, topBars, topStrips, type Bays } from '@/functions/members/slab';
import type { Ending, Panel, Way } from '@/functions/members/types';
import { GRAIN, roundDownTo } from '@/functions/rebar/grain';
import { fail, ok, type Result } from '@/types/result';
import { bayFields } from './bays';
import { countingText, layerOf, shareText, spacedOf, worded } from './drawn';
import { oneOf, optionalLength, share, when } from './fields';
import { BOTTOM, WAY_NAMES, wordedInPanel } from './mats';
import { setField } from './setField';
import type { Drawn, Extra, FormContext, WordedBars } from './types';

export const topExtras = (context: FormContext): Extra[] => [
  {
    name: 'top bars',
    fields: [
      setField(context, 'topBars', 'Top bars', 'spacing'),
      setField(context, 'distribution', 'Distribution', 'spacing'),
      ...bayFields(context),
    ],
  },
  {
    name: 'cranks',
    fields: [
      {
        ...oneOf('cranks', 'Crank every second bar', {
          none: 'None',
          both: 'Both ways',
          lengthwise: 'Lengthwise',
          crosswise: 'Crosswise',
        }),
        help: 'Several bays are typed with the top bars.',
      },
    ],
    start: { cranks: { text: 'both' } },
  },
];

export function topRules({ typed }: FormContext): Field[] {
  const cranked = !['', 'none'].includes(typed('cranks'));
  return [
    ...when(typed('topBars') || cranked, share('innerReach', 'Top, inner support', '30', 50)),
    ...when(typed('topBars'), share('endReach', 'Top, at an edge', '25', 50)),
    ...when(cranked, optionalLength('crankAt', 'Support to crank', 'Bay ÷ 5', 5)),
  ];
}

export const stripsOf = ({ values }: Drawn, panel: Panel, bays: readonly Bays[]): ReturnType<typeof topStrips>[] =>
  WAYS.map((way) => topStrips(panel, way, bays[way], { inner: values.innerReach / 100, end: values.endReach / 100 }));

/** The depth that top bars take. Those of the two ways cross at the corners. */
export function topDepth(drawn: Drawn): number {
  const [top, under] = [spacedOf(drawn, 'topBars'), spacedOf(drawn, 'distribution')];
  return top ? top.size.diameter + thickest(top, under) : 0;
}

export function barsOverSupports(drawn: Drawn, panel: Panel, bays: readonly Bays[]): Result<WordedBars[]> {
  const [top, under] = [spacedOf(drawn, 'topBars'), spacedOf(drawn, 'distribution')];
  if (!top) return under ? fail('These lie under top bars, and there are none', 'distribution') : ok([]);
  const strips = stripsOf(drawn, panel, bays);
  const counting = countingText(top, 'inside the covers');
  const tops = WAYS.flatMap((way) =>
    strips[way].flatMap((strip) => {
      const equal = typeof bays[way] === 'number';
      const where = equal ? (strip.atEdge ? 'edges' : 'inner supports') : `support ${strip.support + 1}`;
      const rule = strip.atEdge
        ? `Top bar at an edge: ${shareText(drawn, 'endReach')} of the bay.`
        : `Top bar over an inner support: ${shareText(drawn, 'innerReach')} of each bay beside it.`;
      const role = `Top ${WAY_NAMES[way]}, ${where}`;
      return wordedInPanel(drawn, topBars(panel, way, strip, top), {
        set: 'topBars',
        role,
        spacing: top.spacing,
        rule: rule + counting,
      });
    }),
  );
  const rule = 'Distribution bar: from cover to cover. Counted over the length of the top bars, in each strip of them.';
  const unders = WAYS.flatMap((way) =>
    under
      ? wordedInPanel(drawn, distributionBars(panel, way, strips[way], under), {
          set: 'distribution',
          role: `Distribution under ${WAY_NAMES[way]} top bars`,
          spacing: under.spacing,
          rule,
        })
      : [],
  );
  return ok([...gather(tops), ...unders]);
}

/** One way's bottom bars, with every second one cranked if that was asked for. Bars that stop at a void stay straight. */
export function withCranks(
  drawn: Drawn,
  panel: Panel,
  way: Way,
  bays: readonly Bays[],
  bars: WordedBars[],
  ending: Ending,
): Result<WordedBars[]> {
  const { values, texts, sizes, basis } = drawn;
  const whole = bars.find((one) => !one.stopped);
  if (!whole || (texts.cranks !== 'both' && texts.cranks !== BOTTOM[way])) return ok(bars);
  // The bars of the shorter span carry more, and lie lowest.
  const [along, across] = WAYS.map(
    (one) => panel.sides[one] / (typeof bays[one] === 'number' ? bays[one] : bays[one].length),
  );
  const lowest = across <= along ? 1 : 0;
  const d = whole.size.diameter;
  const gap = sizes.thickness - 2 * values.cover - d - (way === lowest ? 0 : thickest(layerOf(drawn, BOTTOM[lowest])));
  // Rounded here, as a slope whose rise was rounded after it would reach further along the slab.
  const rise = roundDownTo(gap, GRAIN[basis.unitSystem]);
  if (rise < 2 * d)
    return fail(`The slab is too thin to crank these bars: they would rise ${shortText(rise, basis)}.`, 'cranks');
  const crank = { rise, at: (bay: number) => values.crankAt || bay / 5, reach: values.innerReach / 100, ending };
  const [straight, ...cranked] = crankEverySecond(panel, way, bays[way], whole, crank);
  if (cranked.some(({ shape: { legs } }) => Math.min(legs.A, legs.E) <= 0))
    return fail('The crank must start inside the cover.', 'crankAt');
  if (cranked.some(({ shape }) => shape.legs.C <= 0))
    return fail('The cranks would meet. Start them nearer the supports.', 'crankAt');
  const from = values.crankAt ? shortText(values.crankAt, basis) : 'a fifth of the bay';
  const rule = `Cranked bar: every second one rises at 45° to the top cover, ${from} from each support, and runs on over an inner support for ${shareText(drawn, 'innerReach')} of the next bay.`;
  const { set, role, spacing, flag } = whole;
  return ok([
    { ...whole, ...straight, detail: 'the straight ones' },
    ...worded(cranked, {
      set,
      role,
      spacing,
      flag,
      detail: 'every second one, cranked',
      rule,
      field: 'crankAt',
      headroom: whole.headroom,
    }),
    ...bars.filter((one) => one !== whole),
  ]);
}
