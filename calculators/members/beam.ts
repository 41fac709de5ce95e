import { count, shortLength } from '@/calculators/fields/build';
import type { Reading } from '@/calculators/fields/types';
import { barSizeOf } from '@/calculators/schedule/barSizeField';
import { checkRow } from '@/calculators/steel/fit';
import { minimumGap } from '@/functions/rebar/spacing';
import type { Basis } from '@/types/basis';
import { ok, type Result } from '@/types/result';
import { checkInside, ENDS, insideCovers, throughBar } from './barSets';
import { drawBeam } from './drawFrames';
import { barSize, cover, longSide, oneOf, shortSide, usual } from './fields';
import { closedLinkOf, linkHooks, linkSize, linksOf, linkSpacingFields } from './links';
import type { BarSet, MemberTemplate } from './types';

const MAIN = 'Main bars';

/** Each row of main bars: its count's field, its size's field and its note. */
const ROWS = [
  ['bottomCount', 'bottomSize', 'Bottom'],
  ['secondCount', 'bottomSize', 'Second layer'],
  ['topCount', 'topSize', 'Top'],
];

function mainBars(reading: Reading, basis: Basis): Result<BarSet[]> {
  const { values, texts } = reading;
  const link = barSizeOf(reading, 'linkSize').diameter;
  const headroom = insideCovers(reading, 'depth');
  const shape = { ...throughBar(insideCovers(reading, 'length'), texts.ends, values.leg), headroom };
  const sets: BarSet[] = [];
  for (const [countKey, sizeKey, role] of ROWS) {
    const size = barSizeOf(reading, sizeKey);
    const row = { width: values.width, cover: values.cover, link, diameter: size.diameter, count: values[countKey] };
    // Only the second layer can do without a bar in each corner of the stirrup.
    const fit = countKey === 'secondCount' && row.count < 2 ? undefined : checkRow(row, countKey, basis);
    if (fit && !fit.ok) return fit;
    if (row.count) sets.push({ ...shape, role, size, each: row.count, field: values.leg ? 'leg' : 'length' });
  }
  const diameters = sets.map(({ size }) => size.diameter);
  const gaps = (diameters.length - 1) * minimumGap(Math.max(...diameters));
  const steel = diameters.reduce((sum, diameter) => sum + diameter, 2 * link + gaps);
  return checkInside(reading, 'depth', steel, basis) ?? ok(sets);
}

export const BEAM: MemberTemplate = {
  title: 'Beam',
  fields: (chosen, { unitSystem }) => [
    { ...longSide('length', 'Length'), help: 'Overall, with its supports' },
    shortSide('width', 'Width'),
    shortSide('depth', 'Depth'),
    cover(unitSystem, '25', '1 1/2'),
    count('bottomCount', 'Bottom bars', { section: MAIN, initial: '3' }),
    barSize('bottomSize', 'Bottom bar size', unitSystem, MAIN, ['16 mm', '#5']),
    count('secondCount', 'Bottom bars in a second layer', { section: MAIN, optional: true, placeholder: 'None' }),
    count('topCount', 'Top bars', { section: MAIN, initial: '2' }),
    barSize('topSize', 'Top bar size', unitSystem, MAIN, ['12 mm', '#4']),
    { ...oneOf('ends', 'Bar ends', MAIN, { ...ENDS, bent: 'Bent legs' }), initial: 'hook90' },
    ...(chosen('ends') === 'bent'
      ? [shortLength('leg', 'Leg length', { section: MAIN, initial: usual('300', '12'), likely: [0.05, 3] })]
      : []),
    linkSize('Stirrup', 'Stirrups', unitSystem),
    ...linkSpacingFields('Stirrup', chosen('zones')),
    linkHooks('Stirrup'),
  ],
  draw: drawBeam,
  bars: (reading, basis) => {
    const main = mainBars(reading, basis);
    if (!main.ok) return main;
    const stirrups = linksOf('Stirrup', closedLinkOf(reading), 'length', reading, basis);
    return stirrups.ok ? ok([...main.value, stirrups.value]) : stirrups;
  },
};
