import { barsNeeded } from './bounds';
import { bestWithinDemand } from './branching';
import { Knapsack } from './knapsack';
import type { Meter, Sliced } from './meter';
import type { Pattern, Problem } from './problem';
import type { Simplex } from './simplex';

/** Prices become whole-number worths, scaled so that no bar can hold more than this. */
const MOST_WORTH = 2 ** 30;
/** A pattern must beat a bar by more than rounding could. */
const MARGIN = 64;

const rising = (a: number, b: number): number => a - b;

/** Finds the patterns that are worth more than the bar they use, at the LP's prices. */
export class Pricer {
  private readonly knapsack: Knapsack;

  constructor(
    private readonly problem: Problem,
    private readonly meter: Meter,
  ) {
    this.knapsack = new Knapsack(problem.stock, meter);
  }

  /** `bound` holds for `demand` whatever the prices are, and however far the LP is from its optimum. */
  *price(lp: Simplex, demand: number[]): Sliced<{ patterns: Pattern[]; bound: number }> {
    const { problem, knapsack, meter } = this;
    const { stock, lengths } = problem;
    const prices = demand.map((count, piece) => (count > 0 && lp.prices[piece] > 0 ? lp.prices[piece] : 0));
    const rates = prices.map((price, piece) => price / lengths[piece]);
    const barWorth = Math.floor(MOST_WORTH / Math.max(1, stock * Math.max(...rates)));
    const worths = prices.map((price) => (price * barWorth) | 0);
    const toBeat = (barWorth + MARGIN) | 0;
    // A piece over half a bar long is never added to another that is as long, so it needs no place in the table.
    const short = lengths.map((_, piece) => piece).filter((piece) => worths[piece] > 0 && 2 * lengths[piece] <= stock);
    short.sort((a, b) => rates[b] - rates[a] || b - a);
    yield* knapsack.fill(short, lengths, worths);
    meter.steps += 30 * lengths.length;

    const found = new Map<number, Pattern>();
    const fillUp = (bar: number[]): void => {
      knapsack.addFilling(
        bar,
        bar.reduce((room, piece) => room - lengths[piece], stock),
      );
      const pattern = bar.sort(rising).filter((piece, at) => at < demand[piece] || bar[at - demand[piece]] !== piece);
      const worth = pattern.reduce((sum, piece) => sum + worths[piece], 0);
      // Patterns that share their worth and their longest piece are taken to be the same.
      if (worth > toBeat) found.set(worth + pattern[0] / lengths.length, pattern);
      meter.steps += 10 * bar.length;
    };
    let ceiling = 1;
    worths.forEach((own, piece) => {
      const worth = own && own + knapsack.best[stock - lengths[piece]];
      if (worth > ceiling) ceiling = worth;
      if (worth > toBeat) fillUp([piece]);
    });
    // The table's bars all lean on the same few pieces. Mending the LP's own patterns gives more varied ones.
    for (const pattern of lp.patterns) {
      const weakest = pattern ? this.weakestPlace(pattern, worths, toBeat) : -1;
      if (pattern && weakest >= 0) fillUp(pattern.filter((piece, at) => at !== weakest && worths[piece] > 0));
    }
    if (found.size > 0 || ceiling <= toBeat)
      return { patterns: [...found.values()], bound: barsNeeded(worths, demand, ceiling) };

    const { patterns, most = ceiling } = bestWithinDemand(
      problem,
      { worths, demand, bestIn: knapsack.best, toBeat },
      meter,
    );
    return { patterns, bound: barsNeeded(worths, demand, most) };
  }

  /** The place of the piece that is best swapped for the table's filling, or -1 if no swap beats a bar. */
  private weakestPlace(pattern: Pattern, worths: number[], toBeat: number): number {
    const { stock, lengths } = this.problem;
    const { best } = this.knapsack;
    let room = stock;
    let worth = 0;
    for (let at = 0; at < pattern.length; at++) {
      room -= lengths[pattern[at]];
      worth += worths[pattern[at]];
    }
    let weakest = -1;
    let most = toBeat;
    for (let at = 0; at < pattern.length; at++) {
      const swapped = worth - worths[pattern[at]] + best[room + lengths[pattern[at]]];
      if (swapped <= most) continue;
      most = swapped;
      weakest = at;
    }
    this.meter.steps += 2 * pattern.length;
    return weakest;
  }
}
