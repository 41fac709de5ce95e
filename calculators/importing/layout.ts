// What the schedule's preview and the price list's share: the table, its columns, and the questions that it raises.
import { counted } from '@/functions/measure/format';
import { columnLetter, isNothing, tidy } from '@/functions/table/cells';
import { matchColumns, samplesOf } from '@/functions/table/matchColumns';
import type { FoundTable, Source, SourceCell, Vocabulary } from '@/functions/table/types';
import { tablesOf } from './open';
import type { Assumption, Corrections, Preview, PreviewRow } from './types';

export interface TableKind<Role extends string> extends Vocabulary<Role> {
  labels: Record<Role, string>;
  /** Roles that a row's editor always offers, and whose rival columns are asked about. */
  essential: readonly Role[];
  /** Roles that few files but the app's own have. They are offered only where a column has one. */
  rare: readonly Role[];
  /** Gives further roles by the cells alone. */
  refine: (roles: (Role | undefined)[], samples: readonly SourceCell[][], table: FoundTable) => void;
}

export interface TableRow<Role extends string> {
  at: number;
  place: FoundTable['rows'][number]['place'];
  /** The row as the file has it. */
  whole: readonly SourceCell[];
  /** Its filled cells, with the user's corrections. */
  cells: Partial<Record<Role, SourceCell>>;
  corrected: boolean;
  /** Why it is left out, whatever it holds. */
  barred?: string;
}

export interface Layout<Role extends string> {
  table: FoundTable;
  rows: TableRow<Role>[];
  /** The header of the column that has this role, which is '' where it has none; undefined if no column has it. */
  labelOf: (role: Role) => string | undefined;
  /** Records an assumption and gives its value: the user's answer, else the guess. Without either, it is asked. */
  assume: <T extends string>(assumption: Omit<Assumption, 'value'> & { guess?: T }) => T | undefined;
  leaveOut: (row: TableRow<Role>, reason: string) => void;
  /** Why no row could be read as this. */
  explainNone: (what: string) => string;
  /** Completes a preview. An unanswered question comes before any other problem. */
  finish: <Value>(
    rest: Pick<Preview<Value>, 'found' | 'stats' | 'notices' | 'action' | 'problem' | 'value'>,
  ) => Preview<Value>;
}

const columnName = (labels: readonly string[], at: number): string => labels[at] || `Column ${columnLetter(at)}`;

function tableName({ source, headerAt, rows }: FoundTable): string {
  const place = [source.name, headerAt !== undefined && `row ${headerAt + 1}`].filter(Boolean).join(', ');
  return `${place || 'Rows'} (${counted(rows.filter((row) => row.place === 'body').length, 'row')})`;
}

/** In separated text, an unquoted 1,850 is two cells, and the second falls past the header. */
const isSplit = ({ source, labels }: FoundTable, whole: readonly SourceCell[]): boolean =>
  !!source.separated && labels.length > 0 && whole.length === labels.length + 1 && /^\d/.test(String(whole.at(-1)));

function barOn(table: FoundTable, at: number, place: string, corrected: boolean): string | undefined {
  const remark = table.source.remarks?.get(at);
  if (corrected || place !== 'body') return undefined;
  if (remark?.unusable) return remark.text;
  return isSplit(table, table.source.rows[at])
    ? 'It has one cell more than the header, so a comma may have split a number'
    : undefined;
}

export function layOut<Role extends string>(
  sources: readonly Source[],
  kind: TableKind<Role>,
  corrections: Corrections,
): Layout<Role> {
  const tables = tablesOf(sources, kind.rules);
  const table = tables[corrections.table];
  const { labels, source } = table;
  const assumptions: Assumption[] = [];
  const assume: Layout<Role>['assume'] = ({ guess, question, why, ...rest }) => {
    const answer = rest.options.find(({ value }) => value === corrections.answers[rest.key])?.value as typeof guess;
    const value = answer ?? guess;
    assumptions.push({
      ...rest,
      value,
      inferred: !guess || !!why,
      ...(value === undefined ? { question } : value === guess && { why }),
    });
    return value;
  };

  const samples = samplesOf(table);
  const { roles, rivals } = matchColumns(labels, samples, kind);
  kind.refine(roles, samples, table);
  const give = (column: number, role?: Role): void => {
    if (role && roles.includes(role)) roles[roles.indexOf(role)] = undefined;
    roles[column] = role;
  };
  const chosen = Object.values(corrections.roles);
  for (const [role, columns] of rivals) {
    if (!kind.essential.includes(role) || chosen.includes(role)) continue;
    const column = assume({
      key: `column ${role}`,
      label: `${kind.labels[role]} column`,
      options: columns.map((at) => ({ value: String(at), label: `${columnLetter(at)}: ${labels[at]}` })),
      question: `${columns.length} columns could hold the ${kind.labels[role].toLowerCase()}. Which one does?`,
    });
    if (column) give(Number(column), role);
  }
  for (const [column, role] of Object.entries(corrections.roles)) give(Number(column), (role as Role) || undefined);
  if (labels.length === 0)
    assume({
      key: 'guessed',
      label: 'Columns',
      options: [{ value: 'checked', label: 'They are right' }],
      question: 'The rows have no header, so the columns were guessed from their cells. Check them below.',
    });

  const used = roles.flatMap((role, column) => (role ? [{ role, column }] : []));
  const byUser = new Set(corrections.leftOut);
  const rows = table.rows.map(({ at, place }): TableRow<Role> => {
    const whole = source.rows[at];
    const typed = corrections.texts[at];
    const cells: TableRow<Role>['cells'] = {};
    for (const { role, column } of used) if (!isNothing(whole[column] ?? '')) cells[role] = whole[column];
    for (const role in typed) cells[role as Role] = tidy(typed[role]) || undefined;
    // A new name for the member that a row heads leaves the row what it was.
    const corrected = !!typed && Object.keys(typed).join() !== 'heading';
    const barred = byUser.has(at) ? 'You left it out' : barOn(table, at, place, corrected);
    return { at, place: corrected ? 'body' : place, whole, cells, corrected, barred };
  });

  const leftOut: PreviewRow[] = [];
  return {
    table,
    rows,
    assume,
    labelOf: (role) => (roles.includes(role) ? (labels[roles.indexOf(role)] ?? '') : undefined),
    leaveOut: ({ at, whole }, remark) =>
      void leftOut.push({
        at,
        remark,
        words: () => ({ title: `Row ${at + 1}`, detail: whole.filter(String).join(' · ').slice(0, 160) }),
      }),
    explainNone(what) {
      const body = new Set(rows.flatMap(({ at, place }) => (place === 'body' ? at : [])));
      if (body.size === 0) return 'The table has no rows under its header.';
      const inBody = leftOut.filter(({ at }) => body.has(at));
      const { at, remark } = inBody[inBody.length >> 1];
      return `No row can be read as ${what}. Row ${at + 1}: ${remark!.replace(/\.$/, '')}. Check the columns.`;
    },
    finish(rest) {
      const problem = assumptions.find(({ value }) => value === undefined)?.question ?? rest.problem;
      return {
        ...rest,
        problem,
        value: problem ? undefined : rest.value,
        assumptions,
        leftOut: leftOut.sort((a, b) => a.at - b.at),
        tables: tables.map((one, at) => ({ value: String(at), label: tableName(one) })),
        roles: Object.entries<string>(kind.labels)
          .filter(([role]) => !kind.rare.includes(role as Role) || roles.includes(role as Role))
          .map(([value, label]) => ({ value, label })),
        columns: samples.flatMap((cells, at) =>
          labels[at] || cells.length
            ? { at, label: columnName(labels, at), sample: cells.slice(0, 3).join(' · '), role: roles[at] ?? '' }
            : [],
        ),
        cellsOf(at) {
          const { cells } = rows.find((row) => row.at === at)!;
          const offered = new Set([...used.map(({ role }) => role), ...kind.essential]);
          return [...offered].map((role) => ({ role, label: kind.labels[role], text: String(cells[role] ?? '') }));
        },
      };
    },
  };
}

export const OUTSIDE = { above: 'It is above the table', elsewhere: 'It is in another table' } as const;

const TOTAL =
  /^(grand |sub ?-?|net |page )?(totals?|sum|summe|gesamt)\b|^net weight|\btotals?:?$|^(carried|brought) forward/i;

export const saysTotal = ({ whole, corrected }: TableRow<string>): boolean =>
  !corrected && whole.some((cell) => typeof cell === 'string' && cell.length > 2 && TOTAL.test(cell));
