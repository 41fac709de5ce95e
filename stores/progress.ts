import type { OnProgress } from '@/services/storage/textStore';

/** Told the share of the work that is done, from 0 to 1. */
export type Progress = (share: number) => void;

const REDRAW_MS = 100;

/** Reports a stage that spans `from` to `to` of the whole, pausing now and then so that the screen can draw. */
export function stage(progress: Progress, from: number, to: number): OnProgress {
  let drawn = Date.now();
  return async (done, total) => {
    if (Date.now() - drawn < REDRAW_MS) return;
    progress(from + (to - from) * Math.min(1, done / total));
    await new Promise((resume) => setTimeout(resume));
    drawn = Date.now();
  };
}
