import { shortText } from '@/calculators/fields/labels';
import { replaceMark } from '@/calculators/schedule/edit';
import { MARK_LENGTH } from '@/calculators/schedule/markFields';
import { isOverStock, readMark, type ScheduledBar } from '@/calculators/schedule/readMark';
import { scheduleRules, type ScheduleRules } from '@/calculators/schedule/rules';
import { showLength } from '@/calculators/schedule/show';
import { LIMITS } from '@/constants/limits';
import { FREE_SHAPE } from '@/data/shapeCodes';
import { typedText } from '@/functions/measure/format';
import { roundUp } from '@/functions/measure/rounding';
import { GRAIN } from '@/functions/rebar/grain';
import { lapLength } from '@/functions/rebar/laps';
import { splitBar } from '@/functions/rebar/splitBar';
import type { BarSpec } from '@/functions/rebar/types';
import type { Basis } from '@/types/basis';
import type { Entries } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { ScheduleState } from '@/types/schedule';
import { legEntry } from './legEntry';

/** What every piece keeps of its bar. */
const SHARED = ['member', 'size', 'members', 'countBy', 'each', 'span', 'spacing'];

function shapeEntries({ shape, sizes, hooks, allowances }: BarSpec, basis: Basis): Entries {
  const entries: Entries = { code: { text: shape.code } };
  const put = (key: string, value: number): void => {
    if (value) entries[key] = { text: typedText(value, basis.decimalMark) };
  };
  for (const [letter, size] of Object.entries(sizes)) entries[letter] = legEntry(size, basis);
  if (shape.form === 'helix') put('C', sizes.C);
  ['Start', 'End'].forEach((end, at) => {
    put(`hook${end}`, hooks[at]);
    put(`allowance${end}`, allowances[at]);
  });
  if (shape.code !== FREE_SHAPE.code) return entries;
  put('legs', shape.legs.length);
  shape.turns.forEach(({ degrees }, at) => {
    put(`turn${at + 1}`, Math.abs(degrees));
    entries[`hand${at + 1}`] = { text: degrees > 0 ? 'left' : 'right' };
  });
  return entries;
}

/** Neighbouring pieces that are alike share a mark, as far as a mark's count can go. */
function runsOf(pieces: Entries[], each: number): { shape: Entries; first: number; repeat: number }[] {
  const runs: ReturnType<typeof runsOf> = [];
  pieces.forEach((shape, at) => {
    const run = runs.at(-1);
    const joins = run && (run.repeat + 1) * each <= LIMITS.count && JSON.stringify(run.shape) === JSON.stringify(shape);
    if (joins) run.repeat++;
    else runs.push({ shape, first: at + 1, repeat: 1 });
  });
  return runs;
}

/** The marks that take the place of a bar longer than stock. Each says which piece it is, and the lap. */
export function lappedMarks(entries: Entries, bar: ScheduledBar, rules: ScheduleRules): Result<Entries[]> {
  const { basis } = rules;
  const grain = GRAIN[basis.unitSystem];
  const ringLap = bar.spec.shape.form === 'ring' ? bar.spec.sizes.B : 0;
  const lap = roundUp(Math.max(ringLap, lapLength(bar.size, rules.lapMultiplier)), grain);
  const split = splitBar(bar.spec, bar.cut, { ...rules, lap, grain, show: (metres) => showLength(metres, basis) });
  if (!split.ok) return split;
  const shared = Object.fromEntries(Object.entries(entries).filter(([key]) => SHARED.includes(key)));
  const shapes = split.value.map((piece) => shapeEntries(piece, basis));
  const marks = runsOf(shapes, bar.each).map(({ shape, first, repeat }, at): Entries => {
    const which = repeat > 1 ? `Pieces ${first}–${first + repeat - 1}` : `Piece ${first}`;
    const note = [`${which} of ${shapes.length}, lap ${shortText(lap, basis)}`, bar.note].filter(Boolean).join('. ');
    const counts = repeat > 1 && { countBy: { text: 'count' }, each: { text: String(bar.each * repeat) } };
    const mark = at < 26 && bar.mark.length < MARK_LENGTH ? bar.mark + String.fromCharCode(97 + at) : bar.mark;
    return { ...shared, ...shape, ...counts, mark: { text: mark }, note: { text: note.slice(0, LIMITS.description) } };
  });
  const faulty = marks.map((mark) => readMark(mark, rules)).find((read) => !read.bar);
  return faulty ? fail(`Its pieces could not be bent: ${faulty.problem}`) : ok(marks);
}

/** Replaces a mark that is longer than stock with lapped pieces. */
export function splitMark(state: ScheduleState, markId: string, basis: Basis): Result<ScheduleState> {
  const rules = scheduleRules(state, basis);
  if (rules.problem) return fail(rules.problem);
  const entries = state.marks.find(({ id }) => id === markId)?.entries ?? {};
  const { bar, problem } = readMark(entries, rules);
  if (!bar) return fail(`Finish this mark before splitting it. ${problem}`);
  if (!isOverStock(bar, rules)) return fail(`Mark ${bar.mark} fits the stock, and needs no lap`);
  const pieces = lappedMarks(entries, bar, rules);
  return pieces.ok
    ? replaceMark(state, markId, pieces.value)
    : fail(`Mark ${bar.mark} cannot be split. ${pieces.error}`);
}
