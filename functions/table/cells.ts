import type { UnitId } from '@/data/units';
import { normalise } from '@/functions/measure/normalise';
import { parseNumber } from '@/functions/measure/parseNumber';
import type { DecimalMark } from '@/types/measure';
import type { SourceCell } from './types';

const UNTIDY = /[^!-~ ]|^ | $| {2}/;

/** One line, with single spaces, joined accents and nothing invisible. */
export const tidy = (text: string): string =>
  UNTIDY.test(text)
    ? text
        .normalize('NFC')
        .replace(/\x1b\[[\d;]*m|[\u200b\ufeff]/g, '')
        .replace(/\x80/g, '€')
        .replace(/[\s\0-\x1f\x7f-\x9f]+/g, ' ')
        .trim()
    : text;

/** A cell in a message. */
export const quoted = (cell: SourceCell): string => `“${String(cell).replace(/^(.{30}).+$/u, '$1…')}”`;

/** A number, perhaps with a currency or a unit, as against a word. */
export const isNumeric = (cell: SourceCell): boolean =>
  typeof cell === 'number' || /^[^\w\s(]? ?\d[\d\s.,'"/-]*(?:mm|cm|m|in|ft|e[+-]?\d+)?$/i.test(cell);

/** A header as rules see it: lower case, and only words, digits and the signs of units. */
export const labelKey = (label: SourceCell): string =>
  String(label)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øφϕ⌀∅]/g, ' dia ')
    .replace(/[^a-z\d/#]+/g, ' ')
    .trim();

const UNIT_WORDS: [RegExp, UnitId][] = [
  [/\b(mm|millimet\w+)\b/, 'mm'],
  [/\b(cm|centimet\w+)\b/, 'cm'],
  [/\b(ft|feet|foot|rft)\b/, 'ft'],
  [/\b(inch|inches|in$)/, 'in'],
  [/(^| )(m|mtrs?|mts?|rmt?|met(re|er)s?)$/, 'm'],
];

/** The unit of length that a header states. */
export function unitInLabel(label: string): UnitId | undefined {
  const key = labelKey(label);
  return UNIT_WORDS.find(([words]) => words.test(key))?.[1];
}

/** 1,850 and 1.850 are thousands in one country and decimals in the next. */
export const TWO_WAYS = /(?:^|[^\d.,])[1-9]\d{0,2}([.,])\d{3}(?![\d.,e])/i;

/** The decimal mark that a cell proves its file to have. */
export function markProvedBy(text: string): DecimalMark | undefined {
  const [, whole, mark, decimals] = /(\d[\d.,]*)([.,])(\d+)/.exec(text) ?? [];
  if (!mark || TWO_WAYS.test(text)) return undefined;
  if (!whole.includes(mark)) return mark as DecimalMark;
  return decimals.length === 3 ? (mark === '.' ? ',' : '.') : undefined;
}

/** Text without the mark that groups its thousands, which is the one that the file does not use for decimals. */
export function ungrouped(text: string, mark: DecimalMark): string {
  const grouping = TWO_WAYS.exec(text)?.[1];
  return grouping && grouping !== mark ? text.replace(grouping, '') : text;
}

/** A cell that is one number and nothing else. */
export function numberIn(cell: SourceCell, mark: DecimalMark): number | undefined {
  if (typeof cell === 'number') return Number.isFinite(cell) ? cell : undefined;
  if (cell === '') return undefined;
  if (/^\d{1,15}$/.test(cell)) return Number(cell);
  const text = normalise(cell);
  if (/^\d+([.,]\d+)?e[+-]?\d{1,2}$/.test(text)) return Number(text.replace(',', '.'));
  const read = parseNumber(ungrouped(text, mark), mark);
  return read.ok ? read.value : undefined;
}

/** What people put where there is nothing to put. */
export const isNothing = (cell: SourceCell): boolean => cell === '' || cell === '-' || cell === '–' || cell === '—';

/** Whether at least this share of the cells pass. */
export const mostly = <T>(cells: readonly T[], test: (cell: T, at: number) => unknown, share = 0.6): boolean =>
  cells.length > 0 && cells.filter(test).length >= share * cells.length;

/** A to Z, then AA. */
export const columnLetter = (at: number): string =>
  (at < 26 ? '' : columnLetter(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));
