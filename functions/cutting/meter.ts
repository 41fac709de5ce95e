/** A few milliseconds of an interpreter's time. */
const STEPS_PER_SLICE = 50_000;

/** Counts work in inner-loop steps, never by the clock, so that every device reaches the same plan. */
export class Meter {
  steps = 0;
  private nextPause = STEPS_PER_SLICE;

  constructor(readonly limit: number) {}

  get spent(): boolean {
    return this.steps >= this.limit;
  }

  /** True once in each slice of work: the caller then yields. */
  pauseDue(): boolean {
    if (this.steps < this.nextPause) return false;
    this.nextPause = this.steps + STEPS_PER_SLICE;
    return true;
  }
}

/** Work that pauses between slices. */
export type Sliced<T> = Generator<void, T, void>;
