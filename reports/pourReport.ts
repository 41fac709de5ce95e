import { batchesOf } from '@/calculators/concrete/batches';
import { describeSizes, type Part } from '@/calculators/concrete/parts';
import type { SolvedPour } from '@/calculators/concrete/runPour';
import { workingOf } from '@/calculators/concrete/working';
import { writerFor } from '@/calculators/concrete/writer';
import { bagEntry } from '@/calculators/fields/shared';
import { figureText } from '@/calculators/figures';
import type { Figure } from '@/calculators/types';
import { formatNumber } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';
import type { MaterialLine } from '@/types/takeoff';
import type { Block, Cell, Report, Stats, Table } from './types';

/** A longer pour is listed without drawings, which would triple its pages. */
const MOST_DRAWN = 12;

const statsOf = (figures: Figure[]): Stats['stats'] =>
  figures.map((figure) => ({ label: figure.label, value: figureText(figure), note: figure.note }));

/** "50 kg", for a line of cement. A premix line has its bag in its name. */
function bagText({ kind, kgEach }: MaterialLine, mark: DecimalMark): string | undefined {
  if (kind !== 'cement') return undefined;
  const { text, unit } = bagEntry(kgEach!, mark);
  return `${text} ${unit}`;
}

const sizeNames = ({ shape }: Part): string =>
  shape.fields.flatMap(({ kind, label }) => (kind === 'measure' ? label.toLowerCase() : [])).join(' × ');

function membersTable({ options, total }: SolvedPour): Table {
  const { shown } = writerFor(options.basis);
  const mark = options.basis.decimalMark;
  const usual = options.grade;
  const drawn = total.parts.length <= MOST_DRAWN;
  const graded = total.portions.some(({ name }) => name);
  const describe = (run: Part): Cell[] => {
    const text = run.name;
    const kind = run.isVoid ? 'Void, deducted' : run.shape.title;
    const sizes = describeSizes(run.shape, run.reading, mark);
    if (!drawn)
      return [
        { text, note: kind, strong: true },
        { text: sizes, note: sizeNames(run) },
      ];
    const height = run.shape.fields.length > 3 ? 132 : 84;
    return [
      { text, note: `${kind}: ${sizes}`, strong: true },
      { drawing: run.shape.draw(run.reading, mark), height },
    ];
  };
  const rows = total.parts.map((run, index): Cell[] => [
    String(index + 1),
    ...describe(run),
    ...(graded ? [(run.grade ?? usual).name] : []),
    formatNumber(run.count, mark),
    shown(run.isVoid ? -run.amounts.m3 : run.amounts.m3),
  ]);
  const columns: Table['columns'] = [
    { label: 'No' },
    { label: 'Member', grow: 1 },
    drawn ? { label: 'Sketch', width: 250 } : { label: 'Sizes', grow: 4 },
    ...(graded ? [{ label: 'Mix' }] : []),
    { label: 'Count', align: 'right' },
    { label: 'Volume', align: 'right' },
  ];
  const sums = ['', 'Wet volume', ...Array<string>(columns.length - 3).fill(''), shown(total.wetM3)];
  return { kind: 'table', title: 'Members', columns, rows: [...rows, { sums }] };
}

function mixesTable({ total, options }: SolvedPour): Table[] {
  if (total.portions.length < 2) return [];
  const { shown } = writerFor(options.basis);
  return [
    {
      kind: 'table',
      title: 'By mix',
      columns: [{ label: 'Mix' }, { label: 'Takes', grow: 1 }, { label: 'Wet volume', align: 'right' }],
      rows: total.portions.map(({ name, wetM3 }, at) => [name, total.describePortion(at), shown(wetM3)]),
    },
  ];
}

function batchTable(pour: SolvedPour): Table[] {
  const batches = batchesOf(pour);
  if (batches.length === 0) return [];
  const [{ box, parts }] = batches;
  return [
    {
      kind: 'table',
      title: `At the mixer: one bag of cement, with a gauge box of ${box}`,
      columns: ['Mix', ...parts.map(({ label }) => label)].map((label) => ({ label, grow: 1 })),
      rows: batches.map((batch) => [batch.mix, ...batch.parts.map(({ text, note }) => ({ text, note, strong: true }))]),
    },
  ];
}

const workingTable = (pour: SolvedPour): Table => ({
  kind: 'table',
  title: 'Working',
  columns: [
    { label: 'Step', grow: 1 },
    { label: 'Sum', grow: 8 },
    { label: 'Result', align: 'right' },
  ],
  rows: workingOf(pour).flatMap(({ title, steps }) => [
    { heading: title },
    ...steps.map(({ label, formula, sum, result }): Cell[] => [
      label,
      sum ? { text: sum, note: formula } : formula,
      { text: result, strong: true },
    ]),
  ]),
});

/** For the site and the checking engineer, so it carries no prices. */
export function pourReport(pour: SolvedPour, subject: string): Report {
  const { total, options } = pour;
  const blocks: Block[] = [
    { kind: 'stats', title: 'Quantities', stats: statsOf([total.headline, ...total.stats]) },
    ...(total.details.length ? [{ kind: 'stats' as const, stats: statsOf(total.details) }] : []),
    ...(total.layers.length
      ? [{ kind: 'stats' as const, stats: statsOf(total.layers.map(({ figure }) => figure)) }]
      : []),
    membersTable(pour),
    ...mixesTable(pour),
    ...batchTable(pour),
    workingTable(pour),
  ];
  const facts = [
    { label: 'Pour', value: subject },
    {
      label: 'Supply',
      value: [options.supply.label, bagText(total.lines[0], options.basis.decimalMark)]
        .filter(Boolean)
        .join(', bags of '),
    },
    { label: 'Wastage', value: `${formatNumber(options.reading.values.wastage, options.basis.decimalMark, 4)}%` },
  ];
  return { title: 'Pour sheet', subject, facts, blocks };
}
