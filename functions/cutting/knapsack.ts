import type { Meter, Sliced } from './meter';

/** For every room up to a whole bar, the most that it can hold if any number of each piece may be cut. */
export class Knapsack {
  readonly best: Int32Array;
  /** The length of each room's best filling. */
  private readonly filled: Int32Array;
  /** The last piece of the best filling of each length, as a place in `pieces`. */
  private readonly lastPlace: Int32Array;
  private pieces: number[] = [];
  private lengths: number[] = [];
  private worths: number[] = [];

  constructor(
    private readonly stock: number,
    private readonly meter: Meter,
  ) {
    this.best = new Int32Array(stock + 1);
    this.filled = new Int32Array(stock + 1);
    this.lastPlace = new Int32Array(stock + 1);
  }

  /**
   * Gilmore and Gomory's step-off: only a filling that beats all shorter ones is extended, and only by pieces no later
   * than its last. It is quickest with `pieces` in falling order of worth per length.
   */
  *fill(pieces: number[], lengths: number[], worths: number[]): Sliced<void> {
    this.pieces = pieces;
    this.lengths = pieces.map((piece) => lengths[piece]);
    this.worths = pieces.map((piece) => worths[piece]);
    this.best.fill(0);
    this.lastPlace[0] = pieces.length - 1;
    for (let used = 0; used <= this.stock;) {
      used = this.extendFrom(used);
      if (this.meter.pauseDue()) yield;
    }
  }

  /** Adds the pieces of a room's best filling to `bar`. */
  addFilling(bar: number[], room: number): void {
    for (let used = this.filled[room]; used > 0; used -= this.lengths[this.lastPlace[used]])
      bar.push(this.pieces[this.lastPlace[used]]);
  }

  /** Does about a slice of work, and gives the length to go on from. */
  private extendFrom(start: number): number {
    const { best, filled, lastPlace, lengths, worths, stock } = this;
    let steps = 0;
    let used = start;
    while (used <= stock && steps < 20_000) {
      const from = used;
      const worth = best[from];
      for (let place = lastPlace[from]; place >= 0; place--) {
        const end = from + lengths[place];
        if (end <= stock && worth + worths[place] > best[end]) {
          best[end] = worth + worths[place];
          lastPlace[end] = place;
        }
      }
      do {
        best[used] = worth;
        filled[used++] = from;
      } while (used <= stock && best[used] <= worth);
      steps += lastPlace[from] + 2 + used - from;
    }
    this.meter.steps += steps;
    return used;
  }
}
