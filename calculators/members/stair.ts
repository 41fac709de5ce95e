import { stairDistribution, stairTopBars, waistBars, waistLength, type Flight } from '@/functions/members/stair';
import type { Layer, Panel } from '@/functions/members/types';
import { lapLength } from '@/functions/rebar/laps';
import { ok, type Result } from '@/types/result';
import { countingText, lapText, layerOf, shareText, spacedOf, spacingOf, worded } from './drawn';
import { drawStair } from './drawStair';
import { cover, oneOf, share, when } from './fields';
import { checkDepth, checkLayer, checkMat, depthOf } from './mats';
import { setField } from './setField';
import type { BarsForm, Detailing, Drawn, FormContext, WordedBars } from './types';

const form = (context: FormContext): BarsForm => ({
  main: [
    setField(context, 'waistBars', 'Main bars', 'layer', ['12@150', '#4@8"']),
    setField(context, 'stairCross', 'Distribution', 'spacing', ['8@200', '#3@12"']),
    cover(context, '20', '3/4'),
    oneOf('landings', 'At landings, bars', { lap: 'Lap in', stop: 'Stop' }),
  ],
  extras: [{ name: 'top bars', fields: [setField(context, 'stairTop', 'Top bars, each end', 'layer')] }],
  rules: when(context.typed('stairTop'), share('stairReach', 'Top bars’ length', '25', 50, 1)),
});

function bars(drawn: Drawn): Result<WordedBars[]> {
  const { sizes, values, texts } = drawn;
  const { rise, tread, steps, width } = sizes;
  const flight: Flight = { rise, tread, steps, width, cover: values.cover };
  const panel: Panel = { sides: [waistLength(flight), width], edge: values.cover, openings: [] };
  const [main, top, cross] = [layerOf(drawn, 'waistBars'), layerOf(drawn, 'stairTop'), spacedOf(drawn, 'stairCross')];
  const layers = ['stairCross', 'waistBars', ...(top ? ['stairCross', 'stairTop'] : [])];
  const misfit =
    checkMat(drawn, panel, ['waistBars', 'stairCross']) ??
    checkLayer(drawn, panel, 'stairTop', 0) ??
    checkDepth(drawn, 'waist', sizes.waist, depthOf(drawn, layers), layers);
  if (misfit) return misfit;

  const lapped = texts.landings === 'lap';
  const landing = ({ size }: Layer): number => (lapped ? lapLength(size, drawn.lap) : 0);
  const reach = top ? values.stairReach / 100 : 0;
  const across = (layer: Layer): string => countingText(layer, 'across the width inside its covers');
  const mainBars = (layer: Layer): WordedBars[] =>
    worded(waistBars(flight, layer, landing(layer)), {
      set: 'waistBars',
      role: 'Main',
      spacing: spacingOf(layer),
      rule: `Main bar: along the waist, ${lapped ? `and ${lapText(drawn)} into each landing` : 'from cover to cover'}.${across(layer)}`,
    });
  const topBars = (layer: Layer): WordedBars[] =>
    worded(stairTopBars(flight, layer, reach, landing(layer)), {
      set: 'stairTop',
      role: 'Top, both ends',
      spacing: spacingOf(layer),
      rule: `Top bar: ${shareText(drawn, 'stairReach')} of the waist ${lapped ? `and ${lapText(drawn)} into the landing` : '− the cover'}, at each end.${across(layer)}`,
    });
  const crossBars = (layer: Layer): WordedBars[] =>
    worded(stairDistribution(flight, layer, reach), {
      set: 'stairCross',
      role: 'Distribution',
      spacing: spacingOf(layer),
      rule: `Distribution bar: the width − 2 covers. Counted along the waist inside its covers${top ? ', and along the top bars at each end' : ''}.`,
    });
  return ok([...(main ? mainBars(main) : []), ...(top ? topBars(top) : []), ...(cross ? crossBars(cross) : [])]);
}

export const STAIR: Detailing = { form, bars, draw: drawStair };
