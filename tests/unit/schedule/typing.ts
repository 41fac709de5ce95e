import { FRESH_BASIS } from '@/calculators/basis';
import { freshJob } from '@/calculators/job/freshJob';
import { appendMembers } from '@/calculators/schedule/appendMembers';
import { listOwnMark } from '@/calculators/schedule/listMark';
import { numberMarks } from '@/calculators/schedule/numbering';
import { barsOf, readSchedule } from '@/calculators/schedule/readSchedule';
import { scheduleRules } from '@/calculators/schedule/rules';

export const IMPERIAL = { ...FRESH_BASIS, unitSystem: 'imperial' };

export const mm = (metres) => Math.round(metres * 1e6) / 1000;

export const typed = (texts) =>
  Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, { text: String(text) }]));

export const rulesOf = (settings = {}, basis = FRESH_BASIS) => scheduleRules({ steel: typed(settings) }, basis);

/** One bar of a mark whose sizes are in millimetres unless they say otherwise. */
export const markOf = (texts, settings = {}, basis = FRESH_BASIS) =>
  listOwnMark({ id: 'mark', entries: typed({ mark: '01', each: 1, ...texts }) }, rulesOf(settings, basis), 1);

export const cutMm = (texts, settings = {}) => markOf(texts, settings).whole.cutLength * 1000;

/** A steel-only job of these marks, each under the member that its `member` names. */
export function scheduleOf(marks, settings = {}) {
  const groups = new Map();
  for (const { member = '', ...texts } of marks) {
    if (!groups.has(member)) groups.set(member, { name: member, marks: [] });
    groups.get(member).marks.push(typed(texts));
  }
  const empty = { ...freshJob('schedule'), steel: typed(settings) };
  return numberMarks(appendMembers(empty, FRESH_BASIS, [...groups.values()]).value.job, FRESH_BASIS);
}

export const marksIn = (job, basis = FRESH_BASIS) => readSchedule(job, basis).members.flatMap(({ marks }) => marks);

export const piecesIn = (job, basis = FRESH_BASIS) => barsOf(readSchedule(job, basis).members);
