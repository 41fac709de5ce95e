// The entries that give a row its shape.
import type { TableRow } from '@/calculators/importing/layout';
import { FREE_LEGS } from '@/calculators/schedule/markShape';
import { readMark } from '@/calculators/schedule/readMark';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { FREE_SHAPE } from '@/data/shapeCodes';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { typedText } from '@/functions/measure/format';
import { roundDown } from '@/functions/measure/rounding';
import { numberIn } from '@/functions/table/cells';
import type { SourceCell } from '@/functions/table/types';
import type { DecimalMark, Entries, Entry } from '@/types/measure';
import { HOOK_LABELS } from './columns';
import { lengthIn } from './lengths';
import type { FileUnits } from './units';

type Cells = TableRow<string>['cells'];

/** Sentences that release 1.1.0 wrote in a mark's notes: its hooks, code 99's turns, and flags that are made again. */
const WRITTEN = {
  hook: /^(Hooks|Start hook|End hook) (\d+)°, (?:(tail)|[CE])\s.+$/,
  turns: /^Turns ((?:[\d.,]+° (?:left|right)(?:, )?)+)$/,
  flag: /: hard to bend$/,
  overStock: /^Longer than the .+ stock$/,
};

const HOOK_KEYS = Object.keys(HOOK_LABELS);

const ENDS = ['Start', 'End'];

const sentencesOf = (note: Cells[string]): string[] => (note === undefined ? [] : String(note).split('. '));

export const ownNote = ({ note }: Cells): string =>
  note === undefined
    ? ''
    : sentencesOf(note)
        .filter((sentence) => !Object.values(WRITTEN).some((words) => words.test(sentence)))
        .join('. ');

/** Whether a bar that is longer than stock is to have no laps. */
export const isKeptWhole = ({ overStock, note }: Cells): boolean =>
  overStock ? /whole/i.test(String(overStock)) : sentencesOf(note).some((sentence) => WRITTEN.overStock.test(sentence));

/** Left is positive. */
function turnsOf({ bends, note }: Cells): number[] {
  const written = sentencesOf(note).flatMap((sentence) => WRITTEN.turns.exec(sentence)?.[1].split(', ') ?? []);
  const turns = bends === undefined ? written : String(bends).replace(/−/g, '-').split(' ');
  return turns.map((turn) => Number(turn.replace(',', '.').replace(/°.*/, '')) * (turn.endsWith('right') ? -1 : 1));
}

function freeEntries(turns: readonly number[], mark: DecimalMark): Entries {
  const entries: Entries = { legs: { text: String(turns.length + 1) } };
  turns.forEach((turn, at) => {
    entries[`turn${at + 1}`] = { text: typedText(Math.abs(turn), mark) };
    entries[`hand${at + 1}`] = { text: turn < 0 ? 'right' : 'left' };
  });
  return entries;
}

/** Adds the hooks that a row's notes describe. Their allowance was not written, but the stated length holds it. */
function withWrittenHooks(entries: Entries, shape: ShapeCode, cells: Cells, rules: ScheduleRules): Entries {
  const hooks = sentencesOf(cells.note).flatMap((sentence) => {
    const [, which, turn, tail] = WRITTEN.hook.exec(sentence) ?? [];
    return tail ? (which === 'Hooks' ? ENDS : [which.split(' ')[0]]).map((end) => ({ end, turn })) : [];
  });
  if (hooks.length === 0) return entries;
  const hooked = { ...entries };
  if (!shape.link) for (const { end, turn } of hooks) hooked[`hook${end}`] = { text: turn };
  const { cut, reading } = readMark(hooked, rules);
  const extra = cut && reading.values.stated ? (reading.values.stated - cut.length) / hooks.length / cut.gauge.d : 0;
  if (!cut || rules.method !== 'site' || Math.abs(extra) < 0.05) return hooked;
  const allowed = { ...hooked };
  for (const { end } of hooks) {
    const allowance = cut.allowances[ENDS.indexOf(end)] / cut.gauge.d + extra;
    const text = typedText(roundDown(allowance * 100) / 100, rules.basis.decimalMark);
    allowed[shape.link ? 'allowance' : `allowance${end}`] = { text };
  }
  return allowed;
}

function numberEntry(cell: SourceCell, fileMark: DecimalMark, mark: DecimalMark): Entry {
  const value = numberIn(cell, fileMark);
  return { text: value === undefined ? String(cell) : typedText(value, mark) };
}

/** A cell that is no length is kept as it is, for the mark's own field to refuse. */
function legIn(cells: Cells, role: string, units: FileUnits, rules: ScheduleRules): Entry | undefined {
  const leg = lengthIn(cells, role, units, rules);
  return leg === null ? { text: String(cells[role]) } : leg?.entry;
}

/** `entries` with the code, legs, turns and hooks of a row. Undefined for code 99 without its turns. */
export function withShape(
  entries: Entries,
  shape: ShapeCode,
  cells: Cells,
  units: FileUnits,
  rules: ScheduleRules,
): Entries | undefined {
  const { decimalMark } = rules.basis;
  const shaped: Entries = { code: { text: shape.code }, ...entries };
  let letters = Object.keys(shape.sample);
  if (shape === FREE_SHAPE) {
    const turns = turnsOf(cells);
    if (turns.length === 0 || turns.some(Number.isNaN)) return undefined;
    Object.assign(shaped, freeEntries(turns, decimalMark));
    letters = FREE_LEGS.slice(0, turns.length + 1);
  }
  for (const letter of letters) {
    // The standard form has one column for E, or F, and R.
    const leg = legIn(cells, letter === 'R' ? (['R', 'F'].find((one) => cells[one]) ?? 'E') : letter, units, rules);
    if (leg) shaped[letter] = leg;
  }
  const turnCount = shape.form === 'helix' ? (cells.helixTurns ?? cells.C) : undefined;
  if (turnCount !== undefined) shaped.C = numberEntry(turnCount, units.mark, decimalMark);
  for (const key of HOOK_KEYS) if (cells[key]) shaped[key] = numberEntry(cells[key], units.mark, decimalMark);
  if (cells.bentAs && /^(tie|link)/i.test(String(cells.bentAs))) shaped.bentAs = { text: 'link' };
  return cells.note ? withWrittenHooks(shaped, shape, cells, rules) : shaped;
}
