import { bendingNotes, memberTitle } from '@/calculators/schedule/describe';
import { isTurnCount } from '@/calculators/schedule/markShape';
import { warningsOf } from '@/calculators/schedule/readMark';
import type { ScheduleTotals, Subtotal } from '@/calculators/schedule/readSchedule';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { SCHEDULE_UNITS } from '@/calculators/schedule/show';
import { wastageText } from '@/calculators/schedule/takeoff';
import { SHORT_UNIT, UNITS, type UnitId } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { roundTo, settle } from '@/functions/measure/rounding';
import { right } from './columns';
import { scheduleHeading } from './schedule';
import type { KeyFact, Worksheet, SheetCell, Workbook } from './types';

const figure = (base: number, unit: UnitId, formula?: string, decimals = 2): KeyFact => ({
  value: settle(fromBase(base, unit)),
  decimals,
  formula,
});

const columnsOf = (texts: string[], figures: string[]): Worksheet['columns'] => [
  ...texts.map((label) => ({ label })),
  ...figures.map(right),
];

const sumOf = (rows: number): string => `SUM(R[-${rows}]C:R[-1]C)`;

/** Counts, lengths and weights are formulas, so a changed count gives a new total. */
function barSheet({ bars, netKg }: ScheduleTotals, rules: ScheduleRules): Worksheet {
  const { basis } = rules;
  const { run, weight } = SCHEDULE_UNITS[basis.unitSystem];
  const short = SHORT_UNIT[basis.unitSystem];
  const letters = [...new Set(bars.flatMap(({ spec }) => Object.keys(spec.sizes)))].sort();
  const perRun = settle(UNITS[run].factor / UNITS[short].factor);
  const rows = bars.map((bar): SheetCell[] => {
    const { shape, sizes } = bar.spec;
    const size = (letter: string): SheetCell =>
      !sizes[letter] ? '' : isTurnCount(shape, letter) ? sizes[letter] : roundTo(fromBase(sizes[letter], short), 4);
    return [
      ...[bar.member, bar.mark, bar.size.id, bar.code, shape.name],
      ...letters.map(size),
      bar.members,
      bar.each,
      { value: bar.count, formula: 'RC[-2]*RC[-1]' },
      figure(bar.cutLength, short, undefined, short === 'mm' ? 1 : 2),
      figure(bar.totalLength, run, `RC[-2]*RC[-1]/${perRun}`),
      figure(bar.size.kgPerM * UNITS[run].factor, weight, undefined, 3),
      figure(bar.kg, weight, 'RC[-2]*RC[-1]'),
      [...bendingNotes(bar, basis), bar.note, ...warningsOf(bar, rules)].filter(Boolean).join('. '),
    ];
  });
  const columns = columnsOf(
    ['Member', 'Mark', 'Size', 'Shape code', 'Shape'],
    [
      ...letters.map((letter) => `${letter} (${short})`),
      ...['Members', 'Bars in each', 'Total bars', `Cut length (${short})`, `Total length (${run})`],
      ...[`${weight}/${run}`, `Weight (${weight})`],
    ],
  );
  const total = ['Net weight', ...columns.slice(2).map(() => ''), figure(netKg, weight, sumOf(rows.length))];
  return { name: 'Schedule', columns: [...columns, { label: 'Notes' }], rows, totals: [total] };
}

function summarySheet(
  by: string,
  subtotals: [string, Subtotal][],
  totals: ScheduleTotals,
  rules: ScheduleRules,
): Worksheet {
  const { run, weight, tonnage } = SCHEDULE_UNITS[rules.basis.unitSystem];
  const weights = (kg: number, formula?: string): KeyFact[] => [
    figure(kg, weight, formula),
    figure(kg, tonnage, formula, 3),
    figure((kg * totals.grossKg) / totals.netKg, weight, formula),
  ];
  return {
    name: `By ${by.toLowerCase()}`,
    columns: columnsOf(
      [by],
      [
        'Bars',
        `Length (${run})`,
        `Net (${weight})`,
        `Net (${UNITS[tonnage].symbol}s)`,
        `With ${wastageText(rules)} (${weight})`,
      ],
    ),
    rows: subtotals.map(([name, { count, length, kg }]) => [name, count, figure(length, run), ...weights(kg)]),
    totals: [
      [
        'Total',
        { value: totals.count, formula: sumOf(subtotals.length) },
        '',
        ...weights(totals.netKg, sumOf(subtotals.length)),
      ],
    ],
  };
}

export function scheduleWorkbook(totals: ScheduleTotals, rules: ScheduleRules, project?: string): Workbook {
  return {
    ...scheduleHeading(rules, project),
    sheets: [
      barSheet(totals, rules),
      summarySheet(
        'Size',
        totals.bySize.map((one) => [one.size.label, one]),
        totals,
        rules,
      ),
      summarySheet(
        'Member',
        totals.byMember.map((one) => [memberTitle(one.member), one]),
        totals,
        rules,
      ),
    ],
  };
}
