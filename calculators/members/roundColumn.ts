import { number } from '@/calculators/fields/build';
import { checkFit } from '@/calculators/steel/fit';
import { formatNumber, typedText } from '@/functions/measure/format';
import { countOf, thickest } from '@/functions/members/bars';
import { helix, ring } from '@/functions/members/links';
import type { Spaced } from '@/functions/members/types';
import { lapLength } from '@/functions/rebar/laps';
import { fitInCircle } from '@/functions/rebar/spacing';
import { fail, ok } from '@/types/result';
import { checkHeight, columnEnds, countTies, mainBars, TIE_COUNTING } from './columnBars';
import { drawRoundColumn } from './drawColumn';
import { countedOf, lapText, spacedOf, worded } from './drawn';
import { cover, oneOf, when } from './fields';
import { END_ZONES, endZoneText } from './links';
import { setField } from './setField';
import type { BarsForm, Detailing, Drawn, FormContext, WordedBars } from './types';

function form(context: FormContext): BarsForm {
  const isHelix = context.typed('hoops') === 'helix';
  const extraTurns = number('extraTurns', 'Extra turns at each end', {
    optional: true,
    max: 10,
    half: true,
    initial: ({ decimalMark }) => ({ text: typedText(1.5, decimalMark) }),
  });
  return {
    main: [
      ...columnEnds(context),
      setField(context, 'main', 'Main bars', 'counts', ['6-16', '6-#6']),
      isHelix
        ? setField(context, 'ties', 'Helix', 'spacing', ['8@75', '#3@3"'])
        : setField(context, 'ties', 'Rings', 'spacing', ['8@150', '#3@8"']),
      cover(context, '40', '1 1/2'),
      oneOf('hoops', 'Held by', { rings: 'Rings', helix: 'Helix' }),
    ],
    extras: isHelix ? [] : [END_ZONES],
    rules: when(isHelix, extraTurns),
  };
}

function hoopBars(drawn: Drawn, hoops: Spaced): WordedBars[] {
  const { sizes, values, texts, lap, basis } = drawn;
  const { size, spacing } = hoops;
  const diameter = sizes.diameter - 2 * values.cover;
  if (texts.hoops === 'helix') {
    const shape = helix(diameter, sizes.height - 2 * values.cover, spacing, values.extraTurns);
    const extra = formatNumber(values.extraTurns, basis.decimalMark);
    const rule = `Helix: the diameter − 2 covers. One turn to each pitch inside the covers, and ${extra} more at each end.`;
    return worded({ place: 'helix', size, each: 1, shape }, { set: 'ties', role: 'Helix', spacing, rule });
  }
  const rule = `Ring: the diameter − 2 covers, with ${lapText(drawn)}. ${TIE_COUNTING}`;
  return worded(
    { place: 'ring', size, each: countTies(drawn, hoops), shape: ring(diameter, lapLength(size, lap)) },
    { set: 'ties', role: 'Rings', spacing, detail: endZoneText(drawn), rule },
  );
}

export const ROUND_COLUMN: Detailing = {
  form,
  bars(drawn) {
    const { sizes, values, basis } = drawn;
    const [groups, hoops] = [countedOf(drawn, 'main'), spacedOf(drawn, 'ties')];
    const count = countOf(groups);
    if (count && count < 3) return fail('Enter at least 3 bars', 'main');
    const row = {
      width: sizes.diameter,
      cover: values.cover,
      link: thickest(hoops),
      diameter: thickest(...groups),
      count,
    };
    const fit = count ? checkFit(fitInCircle(row), 'main', basis) : undefined;
    if (fit && !fit.ok) return fit;
    return checkHeight(drawn, hoops) ?? ok([...mainBars(drawn), ...(hoops ? hoopBars(drawn, hoops) : [])]);
  },
  draw: drawRoundColumn,
};
