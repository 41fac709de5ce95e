import { shortText } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import { barSizeOf } from '@/calculators/schedule/barSizeField';
import type { ScheduledBar } from '@/calculators/schedule/readMark';
import { checkFit } from '@/calculators/steel/fit';
import { barsInSpan } from '@/functions/rebar/barCount';
import { isUnder } from '@/functions/rebar/checks';
import { fitInRow } from '@/functions/rebar/spacing';
import type { Basis } from '@/types/basis';
import { fail, ok, type Failure, type Result } from '@/types/result';
import type { BarSet, BarShape } from './types';

export const ENDS = { straight: 'Straight', hook90: '90° hooks', hook180: '180° hooks' };

export const hookOf = (ends: string): string | undefined => /^hook(\d+)$/.exec(ends)?.[1];

/** A bar that runs from cover to cover. With `bent` ends it is a U, whose two legs are `leg` long. */
export const throughBar = (run: number, ends: string, leg = 0): BarShape =>
  ends === 'bent'
    ? { code: '21', legs: { A: leg, B: run, C: leg } }
    : { code: '00', legs: { A: run }, hooks: hookOf(ends) };

/** Ends that stand taller than the member can still be fixed, so they are a warning and not an error. */
export function endWarning({ code, legs, headroom }: BarSet, { cut }: ScheduledBar, basis: Basis): string | undefined {
  const [hook] = cut.path.hooks;
  const curve = hook ? hook.radius + cut.gauge.d : 0;
  const height = code === '21' ? legs.A : curve + (hook?.turn === 90 ? hook.tail : curve);
  if (headroom === undefined || !isUnder(headroom, height)) return undefined;
  return `Its ends stand ${shortText(height, basis)}, with ${shortText(headroom, basis)} between the covers. Lay them over or turn them into a support.`;
}

/** What is left of one of the member's sizes between its two covers. */
export const insideCovers = ({ values }: Reading, key: string): number => values[key] - 2 * values.cover;

/** Refuses a size that cannot hold `steel` between its covers. */
export function checkInside(reading: Reading, key: string, steel: number, basis: Basis): Failure | undefined {
  if (!isUnder(insideCovers(reading, key), steel)) return undefined;
  const needed = shortText(steel + 2 * reading.values.cover, basis);
  return fail(`The bars do not fit: with their covers they need a ${key} of at least ${needed}.`, key);
}

export type Layer = Omit<BarSet, keyof BarShape> & { run: number };

/** One layer of a mat: bars that run `along` one side, at the spacing in `<name>Spacing` across the other. */
export function layerOf(
  reading: Reading,
  { name, role, along, across }: Record<'name' | 'role' | 'along' | 'across', string>,
  basis: Basis,
): Result<Layer> {
  const { values } = reading;
  const size = barSizeOf(reading, `${name}Size`);
  const { diameter } = size;
  const cramped = checkInside(reading, along, diameter, basis) ?? checkInside(reading, across, 2 * diameter, basis);
  if (cramped) return cramped;
  const field = `${name}Spacing`;
  const each = barsInSpan(insideCovers(reading, across), values[field]);
  const row = { width: values[across], cover: values.cover, link: 0, diameter, count: each };
  const fit = checkFit(fitInRow(row), field, basis);
  if (!fit.ok) return fit;
  return ok({
    role,
    spacing: values[field],
    size,
    each,
    field: along,
    run: insideCovers(reading, along),
  });
}
