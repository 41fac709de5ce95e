import { count } from '@/calculators/fields/build';
import { barsOver, times } from '@/functions/members/bars';
import { cornerBars, verticalBars, wallDowels } from '@/functions/members/edges';
import { layMat } from '@/functions/members/mat';
import type { Panel } from '@/functions/members/types';
import { minimumGap } from '@/functions/rebar/spacing';
import { ok, type Result } from '@/types/result';
import { FOOT } from './columnBars';
import { drawWall } from './drawMat';
import { countingText, lapText, layerOf, spacingOf, worded } from './drawn';
import { cover, edgeCover, oneOf, usualLength } from './fields';
import { checkDepth, checkMat, depthOf, layersOf, wordedInPanel } from './mats';
import { panelOf, trimming, voidFields, voidPlaces } from './panel';
import { setField } from './setField';
import type { BarsForm, Detailing, Drawn, FormContext, WordedBars } from './types';

const MAT = ['horizontal', 'vertical'];

const form = (context: FormContext): BarsForm => ({
  main: [
    setField(context, 'vertical', 'Vertical', 'layer', ['12@200', '#4@12"']),
    setField(context, 'horizontal', 'Horizontal', 'layer', ['10@200', '#4@12"']),
    cover(context, '40', '1 1/2'),
    edgeCover(context),
    oneOf('faces', 'Faces with bars', { one: 'One', two: 'Two' }),
    ...voidFields(context),
  ],
  extras: [
    {
      name: 'dowels',
      fields: [
        setField(context, 'wallDowels', 'Dowels, a face', 'layer'),
        usualLength('dowelDepth', 'In the footing', '200', '8'),
        FOOT,
      ],
    },
    {
      name: 'corner bars',
      fields: [
        setField(context, 'wallCorners', 'Corner bars, a face', 'layer'),
        count('corners', 'Corners', { initial: '1', half: true }),
      ],
    },
    ...voidPlaces(context),
  ],
  rules: [],
});

/** The bars of one face. */
function faceBars(drawn: Drawn, panel: Panel): WordedBars[] {
  const { values, lap } = drawn;
  const [dowels, corners] = [layerOf(drawn, 'wallDowels'), layerOf(drawn, 'wallCorners')];
  const bars = layersOf(drawn, MAT)
    .reverse()
    .flatMap(({ set, way, layer }) =>
      wordedInPanel(drawn, way ? verticalBars(panel, layer) : layMat(panel, 0, layer), {
        set,
        role: way ? 'Vertical' : 'Horizontal',
        spacing: spacingOf(layer),
        rule:
          (way ? 'Vertical bar: the height − the top cover.' : 'Horizontal bar: the length − 2 covers.') +
          countingText(layer, 'inside the covers'),
      }),
    );
  if (dowels)
    bars.push(
      ...worded(wallDowels(panel, dowels, { below: values.dowelDepth, foot: values.foot, lap }), {
        set: 'wallDowels',
        role: 'Dowels',
        spacing: spacingOf(dowels),
        rule: `Dowel: its length in the footing + ${lapText(drawn)}${values.foot ? ', with a foot' : ''}.${countingText(dowels, 'along the wall inside its covers')}`,
      }),
    );
  if (corners)
    bars.push(
      ...worded(
        cornerBars('0', corners.size, values.corners * barsOver(corners, panel.sides[1] - 2 * panel.edge), lap),
        {
          set: 'wallCorners',
          role: 'Corner bars',
          spacing: spacingOf(corners),
          rule: `Corner bar: ${lapText(drawn)} each way.${countingText(corners, 'up each corner inside its covers')}`,
        },
      ),
    );
  return bars;
}

function bars(drawn: Drawn): Result<WordedBars[]> {
  const face = panelOf(drawn);
  if (!face.ok) return face;
  const panel = face.value;
  const two = drawn.texts.faces === 'two';
  const mat = depthOf(drawn, MAT);
  const misfit =
    checkMat(drawn, panel, MAT) ??
    checkMat(drawn, panel, ['wallCorners', 'wallDowels']) ??
    checkDepth(drawn, 'thickness', drawn.sizes.thickness, two ? 2 * mat + minimumGap(0) : mat, MAT);
  if (misfit) return misfit;
  const faces = times(faceBars(drawn, panel), two ? 2 : 1).map((one) =>
    two ? { ...one, rule: `${one.rule} In both faces.` } : one,
  );
  return ok([...faces, ...trimming(drawn, panel)]);
}

export const WALL: Detailing = { form, bars, draw: drawWall };
