import type { Geometry } from '@/calculators/job/types';
import { thickest } from '@/functions/members/bars';
import { footingEnds } from '@/functions/members/edges';
import { layMat } from '@/functions/members/mat';
import { panelArea } from '@/functions/members/slab';
import type { Ends, Panel } from '@/functions/members/types';
import { ok, type Result } from '@/types/result';
import { drawFooting } from './drawMat';
import { countingText, ENDS_TEXT, joinBars, layerOf, spacingOf } from './drawn';
import { cover, ENDS, oneOf } from './fields';
import * as mats from './mats';
import { panelOf, trimming, voidFields, voidPlaces } from './panel';
import { setField } from './setField';
import type { BarsForm, Detailing, Drawn, FormContext, WordedBars } from './types';

const { BOTTOM, TOP } = mats;

/** A footing more than this many times as long as it is wide is a strip, whose lengthwise bars are straight. */
const STRIP_RATIO = 4;

const isStrip = (geometry?: Geometry): boolean =>
  geometry !== undefined && geometry.sizes.length > STRIP_RATIO * geometry.sizes.width;

/** A sloped footing's bars end at its edge, where it is only as deep as its base. */
const depthOf = ({ shape, sizes }: Drawn): number => (shape === 'slopedFooting' ? sizes.baseDepth : sizes.depth);

function form(context: FormContext): BarsForm {
  const strip = isStrip(context.geometry);
  const flat = context.member.shape === 'footing';
  return {
    main: [
      setField(context, BOTTOM[0], 'Lengthwise', 'layer', strip ? ['3-12', '2-#4'] : ['12@150', '#5@8"']),
      setField(context, BOTTOM[1], 'Crosswise', 'layer', strip ? ['10@200', '#4@24"'] : ['12@150', '#5@8"']),
      cover(context, '50', '3'),
      ...voidFields(context),
      {
        ...oneOf('footingEnds', strip ? 'Crosswise bar ends' : 'Bar ends', {
          usual: 'Usual',
          bent: 'Bent up',
          ...ENDS,
        }),
        help: strip ? 'Usual is straight.' : 'Usual bends metric bars up where there is the depth for it.',
      },
    ],
    extras: [...(flat ? [mats.topMat(context), mats.chairSet(context)] : []), ...voidPlaces(context)],
    rules: flat ? mats.chairRules(context) : [],
  };
}

/** A footing bends most along its longer side, so those bars lie outermost. Bent ends reach the far cover. */
function matBars(drawn: Drawn, panel: Panel, keys: readonly string[]): WordedBars[] {
  const headroom = depthOf(drawn) - 2 * drawn.values.cover;
  const outer = panel.sides[0] >= panel.sides[1] ? 0 : 1;
  const legOf = (way: number): number => headroom - (way === outer ? 0 : thickest(layerOf(drawn, keys[outer])));
  const layers = mats.layersOf(drawn, keys);
  const strip = isStrip(drawn);
  const bendable = !strip && layers.every(({ layer, way }) => footingEnds(layer.size, legOf(way)) === 'bent');
  const chosen = drawn.texts.footingEnds;
  return layers.flatMap(({ set, way, layer }) => {
    const ends =
      strip && way === 0 ? 'straight' : chosen === 'usual' ? (bendable ? 'bent' : 'straight') : (chosen as Ends);
    return mats.wordedInPanel(drawn, layMat(panel, way, layer, { ends, leg: legOf(way) }), {
      set,
      role: keys === TOP ? `Top ${mats.WAY_NAMES[way]}` : ['Lengthwise', 'Crosswise'][way],
      rule: `Mat bar: from cover to cover${ENDS_TEXT[ends]}${ends === 'bent' ? ' that reach the far cover' : ''}.${countingText(layer, 'inside the covers')}`,
      spacing: spacingOf(layer),
      headroom,
      field: ends === 'straight' ? undefined : 'footingEnds',
    });
  });
}

function bars(drawn: Drawn): Result<WordedBars[]> {
  const face = panelOf(drawn);
  if (!face.ok) return face;
  const panel = face.value;
  const [depth, steel] = [depthOf(drawn), mats.depthOf(drawn, [...BOTTOM, ...TOP])];
  return (
    mats.checkMat(drawn, panel, BOTTOM) ??
    mats.checkMat(drawn, panel, TOP) ??
    mats.checkDepth(drawn, 'depth', depth, steel, [...BOTTOM, ...TOP]) ??
    joinBars([
      ok([...matBars(drawn, panel, BOTTOM), ...matBars(drawn, panel, TOP), ...trimming(drawn, panel)]),
      mats.chairBars(drawn, mats.depthOf(drawn, TOP) && panelArea(panel), depth - 2 * drawn.values.cover - steel),
    ])
  );
}

export const FOOTING: Detailing = { form, bars, draw: drawFooting };
