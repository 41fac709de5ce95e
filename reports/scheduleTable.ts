import {
  bendingNotes,
  dimensionedSketch,
  legList,
  letterText,
  memberTitle,
  shapeTitle,
} from '@/calculators/schedule/describe';
import { warningsOf, type ScheduledBar } from '@/calculators/schedule/readMark';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { SCHEDULE_UNITS, showBare } from '@/calculators/schedule/show';
import { sum } from '@/functions/measure/arithmetic';
import { fromBase } from '@/functions/measure/convert';
import { formatNumber } from '@/functions/measure/format';
import type { BarSpec } from '@/functions/rebar/types';
import type { Basis } from '@/types/basis';
import { right } from './columns';
import type { Cell, Column, Row, Table } from './types';

export function lengthAndWeightColumns({ unitSystem }: Basis): Column[] {
  const { run, weight } = SCHEDULE_UNITS[unitSystem];
  return [right(`Length (${run})`), right(`Weight (${weight})`)];
}

export function lengthAndWeight(metres: number, kg: number, { unitSystem, decimalMark }: Basis): string[] {
  const { run, weight } = SCHEDULE_UNITS[unitSystem];
  return [fromBase(metres, run), fromBase(kg, weight)].map((value) => formatNumber(value, decimalMark, 2, 2));
}

/** No shape has both an F and an R, so they share a column. */
const LETTERS = ['A', 'B', 'C', 'D', 'E', 'F/R'];

/** The characters that the letters' columns can take between them and still leave room for the sketch. */
const LETTERS_ROOM = 32;

/** Sizes longer than this would run into each other on the sketch, which then shows the letters. */
const SKETCH_ROOM = 36;

/** A column for each letter in use or, where fractions of an inch make those too wide, one that lists the legs. */
function legColumns(
  bars: readonly ScheduledBar[],
  basis: Basis,
): { columns: Column[]; cells: (spec: BarSpec) => Cell[] } {
  const textIn = (spec: BarSpec, letters: string): string =>
    letterText(spec, spec.sizes.R && letters === 'F/R' ? 'R' : letters[0], basis)?.replace(/ turns?$/, '') ?? '';
  const widths = LETTERS.map((letters) =>
    bars.reduce((most, { spec }) => Math.max(most, textIn(spec, letters).length), 0),
  );
  const further = bars.some(({ spec }) => spec.sizes.G);
  if (further || sum(widths) > LETTERS_ROOM)
    return { columns: [{ label: 'Legs', grow: 1 }], cells: (spec) => [legList(spec, basis).join(' · ')] };
  const used = LETTERS.filter((_, at) => widths[at]);
  return { columns: used.map(right), cells: (spec) => used.map((letters) => textIn(spec, letters)) };
}

/** The schedule itself: a row for each mark, under its member. */
export function barTable(bars: readonly ScheduledBar[], rules: ScheduleRules): Table {
  const { basis } = rules;
  const legs = legColumns(bars, basis);
  const rowOf = (bar: ScheduledBar): Cell[] => {
    const warnings = warningsOf(bar, rules).map((warning) => `CHECK: ${warning}`);
    const [length, weight] = lengthAndWeight(bar.totalLength, bar.kg, basis);
    return [
      { text: bar.mark, strong: true },
      bar.size.id,
      ...[bar.members, bar.each, bar.count].map((count) => formatNumber(count, basis.decimalMark)),
      { text: showBare(bar.cutLength, basis), strong: true },
      {
        text: shapeTitle(bar.spec.shape),
        note: [...bendingNotes(bar, basis), bar.note, ...warnings].filter(Boolean).join(' · '),
      },
      {
        drawing: dimensionedSketch(bar.spec, basis, SKETCH_ROOM),
        height: bar.code === '00' ? 40 : 66,
      },
      ...legs.cells(bar.spec),
      length,
      { text: weight, strong: true },
    ];
  };
  const named = bars.some(({ member }) => member);
  return {
    kind: 'table',
    columns: [
      { label: 'Mark' },
      { label: 'Size', width: 58 },
      ...['Members', 'Each', 'Bars', 'Cut length'].map(right),
      { label: 'Shape (code)', grow: 1 },
      { label: 'Sketch', width: 210 },
      ...legs.columns,
      ...lengthAndWeightColumns(basis),
    ],
    rows: bars.flatMap((bar, at): Row[] =>
      named && bar.member !== bars[at - 1]?.member ? [{ heading: memberTitle(bar.member) }, rowOf(bar)] : [rowOf(bar)],
    ),
  };
}
