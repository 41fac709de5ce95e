import { memberTitle, statedText, wastageText } from '@/calculators/schedule/describe';
import { printedBars, type SteelPrint } from '@/calculators/schedule/print';
import { SCHEDULE_UNITS, showWeight } from '@/calculators/schedule/show';
import { sumAll, type Subtotal } from '@/calculators/schedule/subtotals';
import { UNITS } from '@/data/units';
import { plusPercent } from '@/functions/measure/arithmetic';
import { right } from './columns';
import { scheduleHeading } from './schedule';
import { barColumns, figure } from './scheduleColumns';
import type { NumberCell, WorksheetCell, Workbook, Worksheet } from './types';

const sumAbove = (rows: number): string => `SUM(R[-${rows}]C:R[-1]C)`;

function barWorksheet(print: SteelPrint): Worksheet {
  const { rules, totals } = print;
  const { weight } = SCHEDULE_UNITS[rules.basis.unitSystem];
  const bars = printedBars(print);
  const columns = barColumns(rules).filter(({ usedBy }) => !usedBy || bars.some(usedBy));
  const total = columns.map(({ label }, at): WorksheetCell => {
    if (label === `Weight (${weight})`) return figure(totals.netKg, weight, sumAbove(bars.length));
    return at ? '' : 'Net weight';
  });
  return {
    name: 'Schedule',
    columns,
    rows: bars.map((printed) => () => columns.map(({ cell }) => cell(printed))),
    totals: [total],
  };
}

function summaryWorksheet(by: string, subtotals: [string, Subtotal][], { rules, totals }: SteelPrint): Worksheet {
  const { run, weight, tonnage } = SCHEDULE_UNITS[rules.basis.unitSystem];
  const { wastagePct } = rules;
  const figures = ({ count, totalLength, kg }: Subtotal, formula?: string): NumberCell[] => [
    { value: count, formula },
    figure(totalLength, run, formula),
    figure(kg, weight, formula),
    figure(kg, tonnage, formula, 3),
    ...(wastagePct ? [figure(plusPercent(kg, wastagePct), weight, formula)] : []),
  ];
  const labels = ['Bars', `Length (${run})`, `Net (${weight})`, `Net (${UNITS[tonnage].symbol}s)`];
  if (wastagePct) labels.push(`With ${wastageText(rules)} (${weight})`);
  return {
    name: `By ${by.toLowerCase()}`,
    columns: [{ label: by }, ...labels.map(right)],
    rows: subtotals.map(([name, subtotal]) => () => [name, ...figures(subtotal)]),
    totals: [['Total', ...figures(sumAll(totals.bySize), sumAbove(subtotals.length))]],
  };
}

export function scheduleWorkbook(print: SteelPrint, title?: string): Workbook {
  const { rules, totals, stated, members } = print;
  const { basis } = rules;
  const heading = scheduleHeading(print, title);
  const besides = [
    stated && `By the stated lengths: ${showWeight(stated.kg, basis)}. ${statedText(stated, basis)}.`,
    totals.wireKg > 0 && `Binding wire, besides: ${showWeight(totals.wireKg, basis)}.`,
  ];
  const bySize = totals.bySize.map((sum): [string, Subtotal] => [sum.size.label, sum]);
  const byMember = members.map((member): [string, Subtotal] => [memberTitle(member.name), sumAll(member.bySize)]);
  return {
    ...heading,
    facts: [...heading.facts, { label: 'Stock length', value: rules.stockText }],
    worksheets: [
      barWorksheet(print),
      { ...summaryWorksheet('Size', bySize, print), notes: [{ lines: besides.flatMap((line) => line || []) }] },
      summaryWorksheet('Member', byMember, print),
    ],
  };
}
