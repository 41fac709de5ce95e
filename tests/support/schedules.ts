import { scheduleOf } from '../unit/schedule/typing';
import { openPour } from './pours';

/** Opens the web build on an unfinished schedule of these marks, numbered from 1. Legs are in millimetres. */
export function openSchedule(app, marks, settings = {}) {
  const numbered = marks.map((mark, at) => ({ mark: at + 1, ...mark }));
  return openPour(app, 'schedule', scheduleOf(numbered, settings));
}
