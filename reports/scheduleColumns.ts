// The columns of a schedule's spreadsheet. They hold all that a mark is made from, so that it can be imported again.
import { barName, bendingNotes, radiusText } from '@/calculators/schedule/describe';
import { FREE_LEGS, isTurnCount } from '@/calculators/schedule/markShape';
import type { PrintedBar } from '@/calculators/schedule/print';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { SCHEDULE_UNITS } from '@/calculators/schedule/show';
import { FREE_SHAPE } from '@/data/shapeCodes';
import { SHORT_UNIT, UNITS, type UnitId } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { roundTo, settle } from '@/functions/measure/rounding';
import { linkHookKey } from '@/functions/rebar/path';
import type { BarSpec } from '@/functions/rebar/types';
import type { NumberCell, WorksheetCell } from './types';

export interface BarColumn {
  label: string;
  align?: 'right';
  cell: (printed: PrintedBar) => WorksheetCell;
  /** Says whether a bar has anything for it. A column that no bar uses is left out. */
  usedBy?: (printed: PrintedBar) => unknown;
}

export const figure = (base: number, unit: UnitId, formula?: string, decimals = 2): NumberCell => ({
  value: settle(fromBase(base, unit)),
  decimals,
  formula,
});

const text = (label: string, cell: (printed: PrintedBar) => string): BarColumn => ({ label, cell });

const number = (label: string, cell: BarColumn['cell']): BarColumn => ({ label, align: 'right', cell });

const sometimes = <T extends string | number>(
  label: string,
  valueOf: (printed: PrintedBar) => T | undefined | false,
  cellOf: (value: T) => WorksheetCell = (value) => value,
): BarColumn => ({
  label,
  align: label.endsWith(')') ? 'right' : undefined,
  usedBy: valueOf,
  cell: (printed) => {
    const value = valueOf(printed);
    return value ? cellOf(value) : '';
  },
});

const turnsOf = ({ shape }: BarSpec): string =>
  shape.turns.map(({ degrees }) => (degrees > 0 ? `+${degrees}` : degrees)).join(' ');

/** Counts, lengths and weights are formulas, so a changed count gives a new total. */
export function barColumns({ basis }: ScheduleRules): BarColumn[] {
  const { run, weight } = SCHEDULE_UNITS[basis.unitSystem];
  const short = SHORT_UNIT[basis.unitSystem];
  const perRun = settle(UNITS[run].factor / UNITS[short].factor);
  const size = (label: string, metresOf: (printed: PrintedBar) => number | undefined | false): BarColumn =>
    sometimes(`${label} (${short})`, metresOf, (metres) => roundTo(fromBase(metres, short), 4));
  const leg = (letter: string): BarColumn =>
    size(letter, ({ bar: { spec } }) => {
      const isLength = spec.shape.form !== 'bare' && !isTurnCount(spec.shape, letter);
      return isLength && spec.sizes[letter];
    });
  const ends = (['Start', 'End'] as const).map((end, at) => ({
    hook: sometimes(`${end} hook (°)`, ({ bar }) => bar.spec.hooks[at]),
    allowance: sometimes(`${end} allowance (d)`, ({ bar: { spec } }) => spec.hooks[at] && spec.allowances[at]),
  }));
  return [
    text('Member', ({ member }) => member),
    text('Mark', ({ bar }) => bar.mark),
    text('Size', ({ bar }) => bar.size.id),
    text('Shape code', ({ bar }) => bar.spec.shape.code),
    text('Shape', ({ bar }) => barName(bar.spec)),
    ...[...FREE_LEGS, 'R'].map(leg),
    {
      ...sometimes('Helix turns', ({ bar: { spec } }) => isTurnCount(spec.shape, 'C') && spec.sizes.C),
      align: 'right',
    },
    number('Members', ({ bar }) => bar.members),
    number('Bars in each', ({ bar }) => bar.each),
    number('Total bars', ({ bar }) => ({ value: bar.count, formula: 'RC[-2]*RC[-1]' })),
    number(`Cut length (${short})`, ({ bar }) => figure(bar.cutLength, short, undefined, short === 'mm' ? 0 : 2)),
    number(`Total length (${run})`, ({ bar }) => figure(bar.totalLength, run, `RC[-2]*RC[-1]/${perRun}`)),
    number(`${weight}/${run}`, ({ bar }) => figure(bar.size.kgPerM * UNITS[run].factor, weight, undefined, 3)),
    number(`Weight (${weight})`, ({ bar }) => figure(bar.kg, weight, 'RC[-2]*RC[-1]')),
    size('Stated length', ({ bar }) => !bar.piece && bar.stated),
    sometimes('Bends (°)', ({ bar: { spec } }) => spec.shape.code === FREE_SHAPE.code && turnsOf(spec)),
    ...ends.map(({ hook }) => hook),
    ...ends.map(({ allowance }) => allowance),
    sometimes('Hook allowance (d)', ({ bar: { spec } }) => linkHookKey(spec.shape) && spec.allowances[0]),
    sometimes('Bent as', ({ bar }) => bar.spec.asLink && 'Tie'),
    sometimes('If longer than stock', ({ bar }) => bar.keptWhole && 'Keep it whole'),
    size('Span', ({ bar }) => !bar.piece && bar.spaced?.span),
    size('Spacing', ({ bar }) => !bar.piece && bar.spaced?.spacing),
    sometimes('Note', ({ bar }) => [bar.note, bar.piece].filter(Boolean).join('. ')),
    text('Remarks', ({ bar, flags }) =>
      [...bendingNotes(bar, basis), radiusText(bar, basis), ...flags].filter(Boolean).join('; '),
    ),
  ];
}
