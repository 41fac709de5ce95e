import { bendingNotes, dimensionedSketch, letterText, memberTitle, shapeTitle } from '@/calculators/schedule/describe';
import { warningsOf, type ScheduledBar } from '@/calculators/schedule/readMark';
import type { ScheduleTotals, Subtotal } from '@/calculators/schedule/readSchedule';
import { HEAD_FIELDS, METHOD_NAMES, type ScheduleRules } from '@/calculators/schedule/rules';
import { SCHEDULE_UNITS, showBare, showTonnage, showWeight } from '@/calculators/schedule/show';
import { wastageText } from '@/calculators/schedule/takeoff';
import type { UnitId } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { formatNumber } from '@/functions/measure/format';
import type { Block, Cell, Column, Heading, Report, Row } from './types';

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

/** The letters that have a column. F shares its own with R, which no shape has with it. */
const LETTER_COLUMNS = ['A', 'B', 'C', 'D', 'E', 'F/R'];

const right = (label: string): Column => ({ label, align: 'right' });

function barRow(bar: ScheduledBar, rules: ScheduleRules, figure: (base: number, unit: UnitId) => string): Cell[] {
  const { basis } = rules;
  const { spec } = bar;
  const { run, weight } = SCHEDULE_UNITS[basis.unitSystem];
  const whole = (count: number): string => formatNumber(count, basis.decimalMark);
  const size = (letter: string): string | undefined => letterText(spec, letter, basis);
  const further = spec.shape.legs.filter((letter) => letter > 'F').map((letter) => `${letter} ${size(letter)}`);
  const warnings = warningsOf(bar, rules).map((warning) => `CHECK: ${warning}`);
  const notes = [further.join(', '), ...bendingNotes(bar, basis), bar.note, ...warnings];
  return [
    { text: bar.mark, strong: true },
    bar.size.id,
    ...[bar.members, bar.each, bar.count].map(whole),
    { text: showBare(bar.cutLength, basis), strong: true },
    { text: shapeTitle(spec.shape), note: notes.filter(Boolean).join('\n') },
    { drawing: dimensionedSketch(spec, basis), height: spec.shape.code === '00' ? 36 : 58 },
    ...LETTER_COLUMNS.map((letters) => letters.split('/').map(size).find(Boolean) ?? ''),
    figure(bar.totalLength, run),
    { text: figure(bar.kg, weight), strong: true },
  ];
}

export function scheduleReport(
  totals: ScheduleTotals,
  rules: ScheduleRules,
  project?: string,
  appended: Block[] = [],
): Report {
  const { basis, wastagePct } = rules;
  const { netKg, grossKg } = totals;
  const { run, weight } = SCHEDULE_UNITS[basis.unitSystem];
  const figure = (base: number, unit: UnitId): string => formatNumber(fromBase(base, unit), basis.decimalMark, 2, 2);
  const sums = [right(`Length (${run})`), right(`Weight (${weight})`)];

  const named = totals.byMember.some(({ member }) => member);
  const rows = totals.bars.flatMap((bar, at): Row[] => [
    ...(named && bar.member !== totals.bars[at - 1]?.member ? [{ heading: memberTitle(bar.member) }] : []),
    barRow(bar, rules, figure),
  ]);
  const bars: Block = {
    kind: 'table',
    columns: [
      { label: 'Mark' },
      { label: 'Size' },
      ...['Members', 'Each', 'Bars', 'Cut length'].map(right),
      { label: 'Shape (code)', grow: 1 },
      { label: 'Sketch', width: 150 },
      ...LETTER_COLUMNS.map(right),
      ...sums,
    ],
    rows,
  };

  const subtotalRow = (name: string, { count, length, kg }: Subtotal): Cell[] => [
    name,
    formatNumber(count, basis.decimalMark),
    figure(length, run),
    figure(kg, weight),
    ...(wastagePct ? [figure((kg * grossKg) / netKg, weight)] : []),
  ];
  const summary = (label: string, subtotals: Cell[][]): Block => ({
    kind: 'table',
    title: `Summary by ${label.toLowerCase()}`,
    columns: [
      { label },
      right('Bars'),
      ...sums,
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
      bars,
      ...(totals.byMember.length > 1
        ? [
            summary(
              'Member',
              totals.byMember.map((one) => subtotalRow(memberTitle(one.member), one)),
            ),
          ]
        : []),
      summary(
        'Size',
        totals.bySize.map((one) => subtotalRow(one.size.label, one)),
      ),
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
