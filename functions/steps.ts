/** Long work in short steps. Each step yields the share that is done, from 0 to 1. */
export type Steps<T> = Generator<number, T, void>;

/** Work that pauses after each of its items. */
export type Pausing<T> = Generator<void, T, void>;

const SLICE_MS = 24;

export function* mapPausing<T, U>(items: readonly T[], make: (item: T, at: number) => U): Pausing<U[]> {
  const made: U[] = [];
  for (let at = 0; at < items.length; at++) {
    made.push(make(items[at], at));
    yield;
  }
  return made;
}

/** Counts the pauses of some work against the number expected. */
export function* inSteps<T>(work: Pausing<T>, expected: number): Steps<T> {
  for (let done = 1; ; done++) {
    const next = work.next();
    if (next.done) return next.value;
    yield Math.min(1, done / expected);
  }
}

/** Runs the steps a slice at a time, so that the screen can answer and paint between slices. */
export async function inSlices<T>(steps: Steps<T>, onProgress: (share: number) => void): Promise<T> {
  let until = Date.now() + SLICE_MS;
  for (let next = steps.next(); ; next = steps.next()) {
    if (next.done) return next.value;
    if (Date.now() < until) continue;
    onProgress(next.value);
    await new Promise((resume) => setTimeout(resume));
    until = Date.now() + SLICE_MS;
  }
}

/** Runs the steps to their end at once, where no screen is waiting. */
export function finished<T>(steps: Steps<T>): T {
  for (let next = steps.next(); ; next = steps.next()) if (next.done) return next.value;
}
