import { count } from '@/calculators/fields/build';
import { WAYS } from '@/functions/members/bars';
import { layMat } from '@/functions/members/mat';
import { areaUnder, panelArea, type Bays } from '@/functions/members/slab';
import type { Ending, Ends, Panel } from '@/functions/members/types';
import { ok, type Result } from '@/types/result';
import { baysOf } from './bays';
import { drawSlab } from './drawMat';
import { countingText, ENDS_TEXT, joinBars, spacingOf } from './drawn';
import { cover, edgeCover, ENDS, oneOf, when } from './fields';
import * as mats from './mats';
import { panelOf, trimming, voidFields, voidPlaces } from './panel';
import { setField } from './setField';
import { dowelBars, dowelSet, thickEdgeBars, thickEdgeExtras } from './slabEdges';
import { barsOverSupports, stripsOf, topDepth, topExtras, topRules, withCranks } from './slabTop';
import type { BarsForm, Detailing, Drawn, FormContext, WordedBars } from './types';

const { BOTTOM, TOP } = mats;

const CHORDS = count('chords', 'Lengths of bar', { initial: '4', likely: [1, 20], half: true });

function form(context: FormContext): BarsForm {
  const round = context.member.shape === 'circularSlab';
  const thickened = context.member.shape === 'thickenedSlab';
  return {
    main: [
      setField(context, BOTTOM[0], 'Lengthwise', 'layer', ['10@150', '#4@12"']),
      setField(context, BOTTOM[1], 'Crosswise', 'layer', ['10@150', '#4@12"']),
      cover(context, '20', '3/4'),
      edgeCover(context),
      ...voidFields(context),
      ...when(thickened, setField(context, 'edgeBars', 'Bars in each edge', 'counts', ['2-12', '2-#4'])),
    ],
    extras: [
      ...(thickened ? thickEdgeExtras(context) : []),
      ...(round ? [] : topExtras(context)),
      mats.topMat(context),
      mats.chairSet(context),
      ...(round ? [] : [dowelSet(context)]),
      ...voidPlaces(context),
    ],
    rules: [
      oneOf('slabEnds', 'Bar ends', ENDS),
      ...(round ? [CHORDS] : topRules(context)),
      ...mats.chairRules(context),
    ],
  };
}

function matBars(drawn: Drawn, panel: Panel, bays: readonly Bays[]): Result<WordedBars[]> {
  const { values, texts, sizes } = drawn;
  const ending: Ending = { ends: texts.slabEnds as Ends };
  const layers = mats.layersOf(drawn, [...BOTTOM, ...TOP]).map(({ set, way, layer }) => {
    const onTop = set === TOP[way];
    const rule = panel.round
      ? `Chord: one in the middle of each strip, in at most ${values.chords} lengths, each the shortest of its group${ENDS_TEXT[ending.ends]}.`
      : `Mat bar: from cover to cover${ENDS_TEXT[ending.ends]}.${countingText(layer, 'inside the covers')}`;
    const bars = mats.wordedInPanel(drawn, layMat(panel, way, layer, ending, values.chords), {
      set,
      role: onTop ? `Top ${mats.WAY_NAMES[way]}` : ['Lengthwise', 'Crosswise'][way],
      rule,
      spacing: spacingOf(layer),
      headroom: sizes.thickness - 2 * values.cover,
    });
    return onTop ? ok(bars) : withCranks(drawn, panel, way, bays, bars, ending);
  });
  return joinBars(layers);
}

function bars(drawn: Drawn): Result<WordedBars[]> {
  const { sizes, values } = drawn;
  const face = panelOf(drawn);
  if (!face.ok) return face;
  const panel = face.value;
  const [along, across] = WAYS.map((way) => baysOf(drawn, way, panel.sides[way]));
  if (!along.ok) return along;
  if (!across.ok) return across;
  const bays = [along.value, across.value];

  const [topMat, topBars] = [mats.depthOf(drawn, TOP), topDepth(drawn)];
  const steel = mats.depthOf(drawn, BOTTOM) + Math.max(topMat, topBars);
  const misfit =
    mats.checkMat(drawn, panel, BOTTOM) ??
    mats.checkMat(drawn, panel, TOP) ??
    mats.checkMat(drawn, panel, ['topBars', 'topBars']) ??
    mats.checkDepth(drawn, 'thickness', sizes.thickness, steel, [...BOTTOM, ...TOP, 'topBars']);
  if (misfit) return misfit;

  const underTop = topMat ? panelArea(panel) : topBars && areaUnder(panel, stripsOf(drawn, panel, bays));
  return joinBars([
    matBars(drawn, panel, bays),
    barsOverSupports(drawn, panel, bays),
    drawn.shape === 'thickenedSlab' ? thickEdgeBars(drawn, panel) : ok([]),
    ok([...trimming(drawn, panel), ...dowelBars(drawn, panel)]),
    mats.chairBars(drawn, underTop, sizes.thickness - 2 * values.cover - steel),
  ]);
}

export const SLAB: Detailing = { form, bars, draw: drawSlab };
