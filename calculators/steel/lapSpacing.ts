import { choice, count, shortLength } from '@/calculators/fields/build';
import { shortText } from '@/calculators/fields/labels';
import type { Field, Reading } from '@/calculators/fields/types';
import { measureFigure } from '@/calculators/figures';
import { barSizeField, barSizeOf } from '@/calculators/schedule/barSizeField';
import type { Figure, FormCalculator, Outcome } from '@/calculators/types';
import { SHORT_UNIT } from '@/data/units';
import { formatNumber } from '@/functions/measure/format';
import { lapLength } from '@/functions/rebar/laps';
import type { Basis } from '@/types/basis';
import type { UnitSystem } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { drawLapAndSpacing, rowOf } from './drawLapAndSpacing';
import { coverField, lapField } from './fields';
import { checkRow, lapWarning } from './fit';

const SPACING_KEYS = ['width', 'cover', 'count'];

function fieldsIn(system: UnitSystem): Field[] {
  const size = barSizeField('size', 'Bar size', system);
  const spacing = { section: 'Clear spacing', optional: true };
  return [
    size,
    lapField(system),
    shortLength('width', 'Member width', { ...spacing, half: true, likely: [0.05, 30] }),
    count('count', 'Number of bars', { ...spacing, half: true, likely: [1, 300] }),
    coverField(system, spacing),
    choice('stirrup', 'Stirrup', [{ value: 'none', label: 'None' }, ...size.options], {
      section: spacing.section,
      control: 'list',
    }),
  ];
}

/** The lap needs only the bar, so it leads until the width, the cover and the count are all there. */
function compute(reading: Reading, basis: Basis): Result<Outcome> {
  const size = barSizeOf(reading, 'size');
  const figure = (key: string, label: string, metres: number): Figure =>
    measureFigure(key, label, metres, SHORT_UNIT[basis.unitSystem], basis.decimalMark);
  const { lapMultiplier } = reading.values;
  const times = `${formatNumber(lapMultiplier, basis.decimalMark)}d`;
  const lap = figure('lap', 'Lap length', lapLength(size, lapMultiplier));
  const warning = lapWarning(size);
  const notices: Outcome['notices'] = warning ? [{ tone: 'warning', text: warning }] : [];

  const typed = SPACING_KEYS.filter((key) => reading.fields[key].entry.text.trim());
  const zero = typed.find((key) => key !== 'count' && reading.values[key] === 0);
  if (zero) return fail('Must be greater than 0', zero);
  if (typed.length < SPACING_KEYS.length)
    return ok({
      title: `Lap of ${size.id} at ${times}`,
      headline: { ...lap, note: `${times} of ${size.label}` },
      figures: [],
      notices: [...notices, { tone: 'info', text: 'Enter the width, cover and number of bars for the clear spacing.' }],
    });

  const row = rowOf(reading);
  const fit = checkRow(row, 'count', basis);
  if (!fit.ok) return fit;
  const { gap, minimum, most } = fit.value;
  return ok({
    title: `${row.count} × ${size.id} in ${shortText(row.width, basis)}`,
    headline: { ...figure('clearSpacing', 'Clear spacing', gap), note: `Lap ${lap.text}` },
    figures: [
      { ...lap, note: times },
      figure('centres', 'Centre to centre', gap + size.diameter),
      figure('minimumGap', 'Minimum gap', minimum),
      {
        key: 'mostBars',
        label: 'Most bars that fit',
        value: most,
        text: formatNumber(most, basis.decimalMark),
        unit: '',
      },
    ],
    notices,
  });
}

export const LAP_SPACING: FormCalculator = {
  key: 'lapSpacing',
  title: 'Lap, cover, spacing',
  group: 'Steel',
  icon: 'git-commit-outline',
  tone: 'steel',
  keywords: 'rebar reinforcement steel splice overlap lap length clear gap concrete cover stirrup',
  screen: 'form',
  resultLabel: 'Lap and spacing',
  billable: false,
  fields: (_, { unitSystem }) => fieldsIn(unitSystem),
  compute,
  draw: drawLapAndSpacing,
};
