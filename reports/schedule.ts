import { memberTitle, statedText, wastageText } from '@/calculators/schedule/describe';
import type { SteelPrint } from '@/calculators/schedule/print';
import { METHOD_NAMES } from '@/calculators/schedule/settingFields';
import { SCHEDULE_UNITS, showBare, showRun, showTonnage, showWeight } from '@/calculators/schedule/show';
import { sumAll, type SizeSubtotal, type Subtotal } from '@/calculators/schedule/subtotals';
import { FREE_SHAPE } from '@/data/shapeCodes';
import { plusPercent } from '@/functions/measure/arithmetic';
import { formatNumber } from '@/functions/measure/format';
import { gaugeOf } from '@/functions/rebar/bending';
import type { Display } from '@/types/basis';
import { right } from './columns';
import { barTable, weightText } from './scheduleTable';
import type { Block, Cell, Column, Heading, Report, Table, Totals } from './types';

export function scheduleHeading({ rules, heading, share }: SteelPrint, title = 'Bar bending schedule'): Heading {
  const { texts, method, step, grade } = rules;
  return {
    title,
    subject: [heading.project, heading.title].filter(Boolean).join(', '),
    facts: [
      { label: 'Project', value: heading.project },
      { label: 'Site', value: heading.site },
      { label: 'Schedule reference', value: texts.reference },
      { label: 'Revision', value: texts.revision },
      { label: 'Prepared by', value: texts.preparedBy },
      { label: 'Checked by', value: texts.checkedBy },
      { label: 'Members', value: share },
      { label: 'Steel grade', value: grade },
      { label: 'Method', value: METHOD_NAMES[method] },
      { label: 'Rounded up to', value: step ? texts.step : undefined },
    ],
  };
}

const sumColumns = ({ unitSystem }: Display): Column[] =>
  ['Bars', 'Length', `Weight (${SCHEDULE_UNITS[unitSystem].weight})`].map(right);

const sumCells = ({ count, totalLength, kg }: Subtotal, display: Display): Cell[] => [
  formatNumber(count, display.decimalMark),
  showRun(totalLength, display),
  weightText(kg, display),
];

/** Each size with its bend radius and its tonnage. */
function sizeTable({ rules, totals }: SteelPrint, withWastage: boolean): Table {
  const { basis, method, grade, wastagePct } = rules;
  const radii = ({ size }: SizeSubtotal): string => {
    const [main, link] = [false, true].map((asLink) => gaugeOf({ size, shape: FREE_SHAPE, asLink }, method).r);
    return showBare(main, basis) + (link === main ? '' : `, ties ${showBare(link, basis)}`);
  };
  const cells = (sum: Subtotal): Cell[] => [
    ...sumCells(sum, basis),
    showTonnage(sum.kg, basis),
    ...(withWastage ? [weightText(plusPercent(sum.kg, wastagePct), basis)] : []),
  ];
  return {
    kind: 'table',
    title: grade ? `Summary by size, ${grade}` : 'Summary by size',
    dense: true,
    unbroken: true,
    columns: [
      { label: 'Size' },
      right('Inside bend radius r'),
      ...sumColumns(basis),
      right('Tonnage'),
      ...(withWastage ? [right(`With ${wastageText(rules)}`)] : []),
    ],
    rows: [
      ...totals.bySize.map((sum) => [sum.size.label, radii(sum), ...cells(sum)]),
      { sums: ['Total', '', ...cells(sumAll(totals.bySize))] },
    ],
  };
}

const memberTable = ({ members, rules: { basis } }: SteelPrint): Table => ({
  kind: 'table',
  title: 'Summary by member',
  dense: true,
  columns: [{ label: 'Member' }, ...sumColumns(basis)],
  rows: members.map(({ name, bySize }) => () => [memberTitle(name), ...sumCells(sumAll(bySize), basis)]),
});

function totalsBlock({ rules, totals, stated }: SteelPrint, withWastage: boolean): Totals {
  const { basis } = rules;
  const inBoth = (label: string, kg: number): Totals['total'] => ({
    label,
    value: `${showWeight(kg, basis)} = ${showTonnage(kg, basis)}`,
  });
  const net = inBoth('Net weight', totals.netKg);
  const lines = [
    ...(withWastage ? [net] : []),
    ...(stated ? [inBoth('By the stated lengths', stated.kg)] : []),
    ...(totals.wireKg ? [{ label: 'Binding wire, besides', value: showWeight(totals.wireKg, basis) }] : []),
  ];
  const notes = [
    stated && statedText(stated, basis),
    `Legs are outside dimensions${basis.unitSystem === 'metric' ? ', in millimetres' : ''}`,
    'Shape codes are those of BS 8666:2020.',
  ];
  return {
    kind: 'totals',
    lines,
    total: withWastage ? inBoth(`With ${wastageText(rules)}`, totals.grossKg) : net,
    note: notes.filter(Boolean).join('. '),
  };
}

/** The bender's print. The cutting plan is `appended`. */
export function scheduleReport(print: SteelPrint, appended: Block[] = []): Report {
  const withWastage = print.rules.wastagePct > 0;
  return {
    ...scheduleHeading(print),
    slim: true,
    blocks: [
      barTable(print),
      ...(print.members.length > 1 ? [memberTable(print)] : []),
      sizeTable(print, withWastage),
      totalsBlock(print, withWastage),
      ...appended,
    ],
  };
}

export const CUT_AND_BENT = 'Cut-and-bent order';

/** For a fabricator, who supplies the net weight: the tonnage by size, then the bars. */
export const cutAndBentReport = (print: SteelPrint): Report => ({
  ...scheduleHeading(print, CUT_AND_BENT),
  slim: true,
  blocks: [sizeTable(print, false), totalsBlock(print, false), barTable(print, 'Please supply, cut and bent')],
});
