// The entries that give a row its shape.
import type { TableRow } from '@/calculators/importing/layout';
import { FREE_LEGS } from '@/calculators/schedule/markShape';
import { readMark } from '@/calculators/schedule/readMark';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { FREE_SHAPE } from '@/data/shapeCodes';
import type { ShapeCode } from '@/data/shapeCodes/notation';
import { allowanceFor } from '@/functions/bvbs/hookTails';
import { typedText } from '@/functions/measure/format';
import { parseLength } from '@/functions/measure/parseLength';
import { GRAIN } from '@/functions/rebar/grain';
import { numberIn, ungrouped } from '@/functions/table/cells';
import type { DecimalMark, Entries, Entry } from '@/types/measure';
import { HOOK_LABELS } from './columns';

type Cells = TableRow<string>['cells'];

/** Sentences that release 1.1.0 wrote in a mark's notes: its hooks, code 99's turns, and flags that are made again. */
const WRITTEN = {
  hook: /^(Hooks|Start hook|End hook) (\d+)°, (?:tail (.+)|[CE] .+)$/,
  turns: /^Turns ((?:[\d.,]+° (?:left|right)(?:, )?)+)$/,
  flag: /: hard to bend$|^Longer than the .+ stock$/,
};

const sentencesOf = (note: Cells[string]): string[] => (note === undefined ? [] : String(note).split('. '));

export const ownNote = ({ note }: Cells): string =>
  sentencesOf(note)
    .filter((sentence) => !Object.values(WRITTEN).some((words) => words.test(sentence)))
    .join('. ');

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

/** Adds the hooks that a row's notes describe. A tail that is not the standard one came from an allowance of its own. */
function withWrittenHooks(entries: Entries, shape: ShapeCode, cells: Cells, rules: ScheduleRules): Entries {
  const hooks = sentencesOf(cells.note).flatMap((sentence) => {
    const [, which, turn, tail] = WRITTEN.hook.exec(sentence) ?? [];
    const ends = which === 'Hooks' ? ['Start', 'End'] : [which?.split(' ')[0]];
    return tail ? ends.map((end) => ({ end, turn, tail })) : [];
  });
  if (hooks.length === 0) return entries;
  const hooked = { ...entries };
  if (!shape.link) for (const { end, turn } of hooks) hooked[`hook${end}`] = { text: turn };
  const { cut } = readMark(hooked, rules);
  const allowed = { ...hooked };
  for (const { end, turn, tail } of cut && rules.method === 'site' ? hooks : []) {
    const read = parseLength(ungrouped(tail, '.'), 'mm', '.');
    const within = 0.6 * GRAIN[tail.includes('"') ? 'imperial' : 'metric'];
    const standard = cut!.path.hooks[end === 'Start' ? 0 : 1]?.tail ?? 0;
    if (!read.ok || Math.abs(read.value - standard) <= within) continue;
    const allowance = allowanceFor(Number(turn), read.value, cut!.gauge, within);
    allowed[shape.link ? 'allowance' : `allowance${end}`] = { text: typedText(allowance, rules.basis.decimalMark) };
  }
  return allowed;
}

/** `entries` with the code, legs, turns and hooks of a row. Undefined for code 99 without its turns. */
export function withShape(
  entries: Entries,
  shape: ShapeCode,
  cells: Cells,
  legOf: (role: string) => Entry | undefined,
  rules: ScheduleRules,
  fileMark: DecimalMark,
): Entries | undefined {
  const { decimalMark } = rules.basis;
  const figure = (cell: string | number): Entry => {
    const value = numberIn(cell, fileMark);
    return { text: value === undefined ? String(cell) : typedText(value, decimalMark) };
  };
  const shaped: Entries = { ...entries, code: { text: shape.code } };
  let letters = Object.keys(shape.sample);
  if (shape === FREE_SHAPE) {
    const turns = turnsOf(cells);
    if (turns.length === 0 || turns.some(Number.isNaN)) return undefined;
    Object.assign(shaped, freeEntries(turns, decimalMark));
    letters = FREE_LEGS.slice(0, turns.length + 1);
  }
  for (const letter of letters) {
    // The standard form has one column for E, or F, and R.
    const leg = letter === 'R' ? (legOf('R') ?? legOf('F') ?? legOf('E')) : legOf(letter);
    if (leg) shaped[letter] = leg;
  }
  const turnCount = shape.form === 'helix' ? (cells.helixTurns ?? cells.C) : undefined;
  if (turnCount !== undefined) shaped.C = figure(turnCount);
  for (const key in HOOK_LABELS) if (cells[key]) shaped[key] = figure(cells[key]);
  if (cells.bentAs && /^(tie|link)/i.test(String(cells.bentAs))) shaped.bentAs = { text: 'link' };
  return cells.note ? withWrittenHooks(shaped, shape, cells, rules) : shaped;
}
