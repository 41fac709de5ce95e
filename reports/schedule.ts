import { memberTitle } from '@/calculators/schedule/describe';
import type { ScheduleTotals, Subtotal } from '@/calculators/schedule/readSchedule';
import { HEAD_FIELDS, METHOD_NAMES, type ScheduleRules } from '@/calculators/schedule/rules';
import { SCHEDULE_UNITS, showTonnage, showWeight } from '@/calculators/schedule/show';
import { wastageText } from '@/calculators/schedule/takeoff';
import { formatNumber } from '@/functions/measure/format';
import { right } from './columns';
import { barTable, lengthAndWeight, lengthAndWeightColumns } from './scheduleTable';
import type { Block, Cell, Heading, Report } from './types';

/** `project` is that of the saved schedule, which serves unless another is typed. */
export function scheduleHeading({ texts, method, step }: ScheduleRules, project?: string): Heading {
  const head: Record<string, string | undefined> = { ...texts, project: texts.project || project };
  return {
    title: 'Bar bending schedule',
    subject: [head.project, head.reference].filter(Boolean).join(' '),
    facts: [
      ...HEAD_FIELDS.map(({ key, label }) => ({ label, value: head[key] })),
      { label: 'Method', value: METHOD_NAMES[method] + (step ? `, rounded up to ${texts.step}` : '') },
    ],
  };
}

export function scheduleReport(
  totals: ScheduleTotals,
  rules: ScheduleRules,
  project?: string,
  appended: Block[] = [],
): Report {
  const { basis, wastagePct } = rules;
  const { netKg, grossKg } = totals;
  const { weight } = SCHEDULE_UNITS[basis.unitSystem];

  const subtotalRow = (name: string, { count, length, kg }: Subtotal): Cell[] => [
    name,
    formatNumber(count, basis.decimalMark),
    ...lengthAndWeight(length, kg, basis),
    ...(wastagePct ? lengthAndWeight(length, (kg * grossKg) / netKg, basis).slice(1) : []),
  ];
  const summary = (label: string, subtotals: Cell[][]): Block => ({
    kind: 'table',
    title: `Summary by ${label.toLowerCase()}`,
    columns: [
      { label },
      right('Bars'),
      ...lengthAndWeightColumns(basis),
      ...(wastagePct ? [right(`With ${wastageText(rules)} (${weight})`)] : []),
    ],
    rows: subtotals,
  });
  const inBoth = (kg: number): string => `${showWeight(kg, basis)} = ${showTonnage(kg, basis)}`;
  const net = { label: 'Net weight', value: inBoth(netKg) };
  return {
    ...scheduleHeading(rules, project),
    landscape: true,
    blocks: [
      barTable(totals.bars, rules),
      summary(
        'Size',
        totals.bySize.map((one) => subtotalRow(one.size.label, one)),
      ),
      ...(totals.byMember.length > 1
        ? [
            summary(
              'Member',
              totals.byMember.map((one) => subtotalRow(memberTitle(one.member), one)),
            ),
          ]
        : []),
      {
        kind: 'totals',
        lines: wastagePct ? [net] : [],
        total: wastagePct ? { label: `With ${wastageText(rules)}`, value: inBoth(grossKg) } : net,
        note: `Legs are outside dimensions${basis.unitSystem === 'metric' ? ', in millimetres' : ''}. Shape codes are those of BS 8666:2020.`,
      },
      ...appended,
    ],
  };
}
