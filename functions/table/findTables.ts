import { isNothing, isNumeric, labelKey, unitInLabel } from './cells';
import type { FoundTable, Source, SourceCell, Vocabulary } from './types';

type Rules = Vocabulary<string>['rules'];

/** A header has up to this many rows over or under its main one. */
const HEADER_REACH = 2;

function roleOf(cell: SourceCell, rules: Rules): string | undefined {
  if (typeof cell === 'number' || cell === '' || cell.length > 80) return undefined;
  const key = labelKey(cell);
  return rules.find(([label]) => label.test(key))?.[1];
}

/** How many things a row names. A run of letters, as over a bar's legs, is one. */
function scoreOf(row: readonly SourceCell[], rules: Rules): number {
  if (row.length < 2) return 0;
  const roles = new Set<string>();
  let numbers = 0;
  for (const cell of row) if (cell !== '' && isNumeric(cell) && ++numbers * 4 > row.length) return 0;
  for (const cell of row) {
    const role = roleOf(cell, rules);
    if (role) roles.add(role.length === 1 ? 'letter' : role);
  }
  const words = row.filter((cell) => cell !== '').length;
  return roles.size > 2 * numbers && roles.size * 4 >= words ? roles.size : 0;
}

/** A further row of a header: units, letters or the rest of its words. */
function continues(row: readonly SourceCell[] = [], rules: Rules): boolean {
  const filled = row.filter((cell) => !isNothing(cell));
  if (filled.length === 0 || filled.some((cell) => isNumeric(cell) || /\d\d/.test(String(cell)))) return false;
  const isUnit = (cell: SourceCell): boolean =>
    /^(mm|cm|m|in|ft|kg|lb|nos?|pcs|units?|mbrs|each|total|)$/.test(labelKey(cell)) ||
    (filled.length > 1 && !!unitInLabel(String(cell)));
  if (filled.length === 1) return isUnit(filled[0]) && /[a-z]/i.test(String(filled[0]));
  return filled.filter((cell) => isUnit(cell) || roleOf(cell, rules)).length * 2 > filled.length;
}

interface Header {
  from: number;
  to: number;
  score: number;
  labels: string[];
}

/** A word that spans several columns stands in the first. A leg's letter says enough without it, and Total too little. */
function labelAt(band: Source['rows'], column: number): string {
  const words = band.map((row) => String(row[column] ?? '')).filter((word) => !isNothing(word));
  const letterAt = words.findIndex((word) => /^[a-ln-r](\/r)?( |$)/.test(labelKey(word)));
  if (letterAt > 0) return words.slice(letterAt).join(' ');
  const spanning = !band[0][column] && /^(total|each)\b/i.test(words[0]) && band[0].slice(0, column).findLast(Boolean);
  return [spanning || [], words].flat().join(' ');
}

function headerAround(rows: Source['rows'], main: number, free: number, rules: Rules): Header {
  let [from, to] = [main, main];
  const isTop = (row: SourceCell[]): boolean => row.length > 1 && continues(row, rules);
  while (from > Math.max(free, main - HEADER_REACH) && isTop(rows[from - 1])) from--;
  while (to < main + HEADER_REACH && continues(rows[to + 1], rules)) to++;
  const band = rows.slice(from, to + 1);
  const width = Math.max(...band.map((row) => row.length));
  const labels = Array.from({ length: width }, (_, column) => labelAt(band, column));
  return { from, to, labels, score: scoreOf(labels, rules) };
}

function headersIn({ rows }: Source, rules: Rules): Header[] {
  const headers: Header[] = [];
  let wordsOnly = false;
  for (let at = 0; at < rows.length; at++) {
    // Once a header of words alone is found, no row with a number in it is another.
    if (wordsOnly && rows[at].some(isNumeric)) continue;
    const score = scoreOf(rows[at], rules);
    // Of two rows that could be the header, the fuller is; and within a table, two stray words are none.
    if (score < Math.max(2, Math.min(3, headers[0]?.score ?? 0))) continue;
    const header = headerAround(rows, at, (headers.at(-1)?.to ?? -1) + 1, rules);
    headers.push({ ...header, score: Math.max(score, header.score) });
    wordsOnly = !rows[at].some(isNumeric);
    at = header.to;
  }
  return headers;
}

function tablesIn(source: Source, rules: Rules): (FoundTable & { score: number })[] {
  const headers = headersIn(source, rules);
  const layouts = headers.map(({ labels }) =>
    labels.map((label) => `${roleOf(label, rules)} ${unitInLabel(label)}`).join(),
  );
  return [...new Set(layouts)].map((layout) => {
    const first = headers[layouts.indexOf(layout)];
    const rows: FoundTable['rows'] = [];
    let over = -1;
    source.rows.forEach((row, at) => {
      if (headers[over + 1]?.from === at) over++;
      const own = layouts[over] === layout;
      if (row.length && !(own && at <= headers[over].to))
        rows.push({ at, place: own ? 'body' : at < first.from ? 'above' : 'elsewhere' });
    });
    return { source, headerAt: first.from, labels: first.labels, rows, score: first.score };
  });
}

/** Rows with no header are a table where most have the same cells, a number among them. */
function bareTable(source: Source): FoundTable[] {
  const rows = source.rows.flatMap((row, at) => (row.length ? [{ at, place: 'body' as const }] : []));
  if (source.labels) return [{ source, labels: source.labels, rows }];
  const regular = rows.filter(({ at }) => source.rows[at].length > 1 && source.rows[at].some(isNumeric));
  const widths = new Set(regular.map(({ at }) => source.rows[at].length));
  return regular.length * 2 >= rows.length && widths.size <= 8 ? [{ source, labels: [], rows }] : [];
}

/** Every table of a file, the likeliest first. */
export function findTables(sources: readonly Source[], rules: Rules): FoundTable[] {
  const headed = sources.map((source) => (source.labels ? [] : tablesIn(source, rules)));
  const isFilled = ({ rows }: FoundTable): number => Number(rows.some(({ place }) => place === 'body'));
  return [
    ...headed.flat().sort((a, b) => isFilled(b) - isFilled(a) || b.score - a.score),
    ...sources.flatMap((source, at) => (headed[at].length ? [] : bareTable(source))),
  ];
}

/** The labelled values above a table, such as Revision and B, by `labelKey`. */
export function factsAbove({ source, rows }: FoundTable): Map<string, string> {
  const pairs = rows.filter(({ place, at }) => place === 'above' && source.rows[at].length === 2);
  return new Map(pairs.map(({ at }) => [labelKey(source.rows[at][0]), String(source.rows[at][1])]));
}
