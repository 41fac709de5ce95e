import { FRESH_BASIS } from '@/calculators/basis';
import { appendMarks } from '@/calculators/schedule/edit';
import { EMPTY_SCHEDULE } from '@/calculators/schedule/emptySchedule';
import { readMark } from '@/calculators/schedule/readMark';
import { scheduleRules } from '@/calculators/schedule/rules';

export const IMPERIAL = { ...FRESH_BASIS, unitSystem: 'imperial' };

export const typed = (texts) =>
  Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, { text: String(text) }]));

export const rulesOf = (settings = {}, basis = FRESH_BASIS) => scheduleRules({ entries: typed(settings) }, basis);

/** One bar of a mark whose sizes are in millimetres unless they say otherwise. */
export const markOf = (texts, settings = {}, basis = FRESH_BASIS) =>
  readMark(typed({ mark: '01', each: 1, ...texts }), rulesOf(settings, basis));

export const cutMm = (texts, settings = {}) => markOf(texts, settings).bar.cutLength * 1000;

export const scheduleOf = (marks, settings = {}) =>
  appendMarks({ ...EMPTY_SCHEDULE, entries: typed(settings) }, marks.map(typed)).value;
