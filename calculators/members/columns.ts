import { count, number, shortLength } from '@/calculators/fields/build';
import { shortText } from '@/calculators/fields/labels';
import type { Field, Reading } from '@/calculators/fields/types';
import { barSizeOf } from '@/calculators/schedule/barSizeField';
import { checkFit } from '@/calculators/steel/fit';
import { typedText } from '@/functions/measure/format';
import { spacesInSpan } from '@/functions/rebar/barCount';
import { lapLength } from '@/functions/rebar/laps';
import { fitInCircle, fitInRectangle, type BarRow } from '@/functions/rebar/spacing';
import type { Basis } from '@/types/basis';
import type { UnitSystem } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { checkInside, insideCovers } from './barSets';
import { drawColumn, drawRoundColumn } from './drawFrames';
import { barSize, cover, longSide, oneOf, shortSide, spacing } from './fields';
import { checkPitch, closedLinkOf, linkHooks, linkSize, linksOf, linkSpacingFields } from './links';
import type { BarSet, MemberTemplate } from './types';

const [MAIN, HOOPS] = ['Main bars', 'Rings or helix'];

const mainFields = (system: UnitSystem, bars: string): Field[] => [
  longSide('height', 'Height'),
  cover(system, '40', '1 1/2'),
  count('mainCount', 'Number of bars', { section: MAIN, initial: bars }),
  barSize('mainSize', 'Main bar size', system, MAIN, ['16 mm', '#6']),
  oneOf('top', 'At the top', MAIN, { lap: 'Run on for a lap', stop: 'Stop at the cover' }),
  shortLength('below', 'Length in the footing', {
    section: MAIN,
    optional: true,
    placeholder: 'None',
    likely: [0.05, 5],
  }),
  shortLength('foot', 'Bent foot', { section: MAIN, optional: true, placeholder: 'None', likely: [0.05, 3] }),
];

const rowOf = (reading: Reading, widthKey: string): BarRow => ({
  width: reading.values[widthKey],
  cover: reading.values.cover,
  count: reading.values.mainCount,
  link: barSizeOf(reading, 'linkSize').diameter,
  diameter: barSizeOf(reading, 'mainSize').diameter,
});

function withMainBars(links: Result<BarSet>, reading: Reading, basis: Basis): Result<BarSet[]> {
  if (!links.ok) return links;
  const { values, texts } = reading;
  const size = barSizeOf(reading, 'mainSize');
  const lap = texts.top === 'lap' ? lapLength(size, values.lapMultiplier) : 0;
  const upright = values.below + values.height + (lap || -values.cover);
  const detail = lap ? `with ${shortText(lap, basis)} to lap above` : undefined;
  const main = { role: 'Main', detail, size, each: values.mainCount };
  return ok([
    values.foot
      ? { ...main, code: '11', legs: { A: values.foot, B: upright }, field: 'foot' }
      : { ...main, code: '00', legs: { A: upright }, field: 'height' },
    links.value,
  ]);
}

export const COLUMN: MemberTemplate = {
  title: 'Column',
  fields: (chosen, { unitSystem }) => [
    shortSide('width', 'Width'),
    shortSide('depth', 'Depth'),
    ...mainFields(unitSystem, '4'),
    linkSize('Tie', 'Ties', unitSystem),
    ...linkSpacingFields('Tie', chosen('zones')),
    linkHooks('Tie'),
  ],
  draw: drawColumn,
  bars: (reading, basis) => {
    const row = rowOf(reading, 'width');
    if (row.count < 4 || row.count % 2) return fail('Enter an even number of bars, from 4', 'mainCount');
    const fit = checkFit(fitInRectangle(row, reading.values.depth), 'mainCount', basis);
    return fit.ok ? withMainBars(linksOf('Tie', closedLinkOf(reading), 'height', reading, basis), reading, basis) : fit;
  },
};

function helixOf(reading: Reading, basis: Basis): Result<BarSet> {
  const { pitch, extraTurns } = reading.values;
  const fault = checkPitch(reading, 'pitch', basis) ?? checkInside(reading, 'height', pitch, basis);
  if (fault) return fault;
  return ok({
    role: 'Helix',
    spacing: pitch,
    size: barSizeOf(reading, 'linkSize'),
    each: 1,
    field: 'pitch',
    code: '77',
    legs: { A: insideCovers(reading, 'diameter'), B: pitch },
    turns: spacesInSpan(insideCovers(reading, 'height'), pitch) + 2 * extraTurns,
  });
}

function ringsOf(reading: Reading, basis: Basis): Result<BarSet> {
  const lap = lapLength(barSizeOf(reading, 'linkSize'), reading.values.lapMultiplier);
  return linksOf(
    'Ring',
    { code: '75', legs: { A: insideCovers(reading, 'diameter'), B: lap } },
    'height',
    reading,
    basis,
  );
}

export const ROUND_COLUMN: MemberTemplate = {
  title: 'Round column',
  fields: (chosen, { unitSystem, decimalMark }) => [
    shortSide('diameter', 'Diameter'),
    ...mainFields(unitSystem, '6'),
    oneOf('hoops', 'Held by', HOOPS, { rings: 'Rings', helix: 'Helix' }),
    ...(chosen('hoops') === 'helix'
      ? [
          linkSize('Helix bar', HOOPS, unitSystem),
          spacing('pitch', 'Pitch', HOOPS, '75', '3'),
          number('extraTurns', 'Extra turns at each end', {
            section: HOOPS,
            optional: true,
            max: 10,
            initial: typedText(1.5, decimalMark),
          }),
        ]
      : [linkSize('Ring', HOOPS, unitSystem), ...linkSpacingFields('Ring', chosen('zones'), HOOPS)]),
  ],
  draw: drawRoundColumn,
  bars: (reading, basis) => {
    const row = rowOf(reading, 'diameter');
    if (row.count < 3) return fail('Enter at least 3 bars', 'mainCount');
    const fit = checkFit(fitInCircle(row), 'mainCount', basis);
    if (!fit.ok) return fit;
    return withMainBars((reading.texts.hoops === 'helix' ? helixOf : ringsOf)(reading, basis), reading, basis);
  },
};
