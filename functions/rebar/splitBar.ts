import { LIMITS } from '@/constants/limits';
import { findShape } from '@/data/shapeCodes';
import { roundUp, settle } from '@/functions/measure/rounding';
import { fail, ok, type Result } from '@/types/result';
import { setback } from './bending';
import { isUnder, type ShowLength } from './checks';
import { BS_STEP, cutBar } from './cutLength';
import { roundDownTo } from './grain';
import { CHAIR, matchShape, type Corner } from './matchShape';
import { exceedsStock } from './stock';
import type { BarSpec, Cut, Method } from './types';

interface Lapping {
  method: Method;
  step: number;
  stock: number;
  lap: number;
  /** The smallest length that is measured out: a millimetre, or a sixteenth of an inch. */
  grain: number;
  show: ShowLength;
}

/** The longest piece that is still within stock once its cut length has been rounded up. */
function longestPiece({ stock, method, step }: Lapping): number {
  const rounding = method === 'bs8666' ? BS_STEP : step;
  const wholeMillimetres = roundDownTo(stock, 0.001);
  return rounding ? roundDownTo(wholeMillimetres, rounding) : wholeMillimetres;
}

/** Whether what is left of a bar can be cut from one stock bar, and so needs no further lap. */
function fitsStock(rest: BarSpec, lapping: Lapping): boolean {
  const cut = cutBar(rest, lapping, lapping.show);
  return cut.ok && !exceedsStock(cut.value.cut.length, lapping.stock, lapping.grain);
}

/** A place on a bar: a leg, and the distance along it. */
type Place = readonly [leg: number, along: number];

/** Takes the longest piece each time, with every lap in the straight part of a leg. Whole stock bars leave no offcut. */
function splitLegs(spec: BarSpec, { path, gauge }: Cut, lapping: Lapping): Result<BarSpec[]> {
  const { lap, grain, show } = lapping;
  const { shape, sizes } = spec;
  const longest = longestPiece(lapping);
  const legs = shape.form === 'bent' ? path.legs.map(({ length }) => length) : [sizes.A];
  const last = legs.length - 1;
  const corners = shape.turns.map(({ width = '', radius = '' }, at): Corner => ({
    degrees: path.bends[at].turn,
    width: sizes[width],
    radius: sizes[radius],
  }));
  const curves = [path.hooks[0], ...path.bends, path.hooks[1]].map((bend) => (bend ? setback(bend, gauge.d) : 0));
  // The last piece should be more than its lap.
  curves[last + 1] = Math.max(curves[last + 1], Math.min(lap, longest / 4));

  const pieceOf = ([first, from]: Place, [final, to]: Place): BarSpec => {
    const own = [...legs.slice(first, final), to];
    own[0] = settle(own[0] - from);
    const [starts, ends] = [first === 0 && from === 0, final === last && to === legs[last]].map(Number);
    return {
      ...spec,
      ...(shape.form === 'bent'
        ? matchShape(own, corners.slice(first, final), grain)
        : { sizes: { ...sizes, A: own[0] } }),
      hooks: [spec.hooks[0] * starts, spec.hooks[1] * ends],
      allowances: [spec.allowances[0] * starts, spec.allowances[1] * ends],
    };
  };
  const excessOf = (piece: BarSpec): number => {
    const cut = cutBar(piece, lapping, show);
    return cut.ok ? cut.value.cut.unrounded - longest : Infinity;
  };
  const furthestEnd = (start: Place): Place | undefined => {
    for (let leg = last; leg >= start[0]; leg--) {
      const from = leg === start[0] ? start[1] : 0;
      const least = Math.max(curves[leg], from + grain) + lap;
      let along = from + roundDownTo(legs[leg] - curves[leg + 1] - from, grain);
      while (!isUnder(along, least)) {
        const excess = excessOf(pieceOf(start, [leg, along]));
        if (!isUnder(0, excess)) return [leg, along];
        along -= roundUp(excess - 1e-10, grain);
      }
    }
    return undefined;
  };

  const pieces: BarSpec[] = [];
  for (let start: Place = [0, 0]; ;) {
    const rest = pieceOf(start, [last, legs[last]]);
    if (fitsStock(rest, lapping)) return ok([...pieces, rest]);
    const end = furthestEnd(start);
    if (!end) return fail(`No straight leg within a stock length has room for a lap of ${show(lap)}.`);
    pieces.push(pieceOf(start, end));
    start = [end[0], end[1] - lap];
  }
}

/** A helix comes in lengths of so many turns, to the hundredth. */
function splitHelix(spec: BarSpec, { unrounded }: Cut, lapping: Lapping): Result<BarSpec[]> {
  const turn = unrounded / spec.sizes.C;
  const full = roundDownTo(longestPiece(lapping) / turn, 0.01);
  const lap = roundUp(lapping.lap / turn, 0.01);
  if (!isUnder(lap, full)) return fail('A stock bar is too little of one turn to lap. Choose longer stock.');
  const pieceOf = (C: number): BarSpec => ({ ...spec, sizes: { ...spec.sizes, C } });
  const restAfter = (joints: number): BarSpec => pieceOf(settle(spec.sizes.C - joints * (full - lap)));
  const most = roundUp((spec.sizes.C - full) / (full - lap));
  const joints = fitsStock(restAfter(most - 1), lapping) ? most - 1 : most;
  return ok([...Array<BarSpec>(joints).fill(pieceOf(full)), restAfter(joints)]);
}

/** A ring becomes equal arcs, with a lap at every joint. */
function splitRing(spec: BarSpec, { gauge: { d } }: Cut, lapping: Lapping): Result<BarSpec[]> {
  const { lap, grain } = lapping;
  const around = Math.PI * (spec.sizes.A - d);
  const pieces = Math.max(2, roundUp(around / (roundDownTo(longestPiece(lapping), grain) - lap)));
  const sizes = { A: roundUp(around / pieces + lap, grain), R: roundDownTo(spec.sizes.A / 2 - d, grain) };
  return ok(Array<BarSpec>(pieces).fill({ ...spec, shape: findShape('67')!, sizes }));
}

/** A bar that is longer than stock as lapped pieces, in order from its start. */
export function splitBar(spec: BarSpec, cut: Cut, lapping: Lapping): Result<BarSpec[]> {
  const { form, link, code, name } = spec.shape;
  if (code === CHAIR || (link && form === 'bent'))
    return fail(`Shape ${code} (${name}) is bent from one piece. Choose longer stock, or enter it as U bars that lap.`);
  const longest = longestPiece(lapping);
  if (isUnder(longest, 2 * lapping.lap))
    return fail(`A lap of ${lapping.show(lapping.lap)} is more than half a stock bar. Choose longer stock.`);
  if (cut.unrounded / (longest - lapping.lap) > LIMITS.lappedPieces)
    return fail('This bar would take too many pieces. Check its length and the stock length.');
  return (form === 'helix' ? splitHelix : form === 'ring' ? splitRing : splitLegs)(spec, cut, lapping);
}
