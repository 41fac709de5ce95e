import { barsOver, endedBar } from './bars';
import type { Bars, Layer } from './types';

export interface Flight {
  rise: number;
  tread: number;
  steps: number;
  width: number;
  cover: number;
}

export const waistLength = ({ rise, tread, steps }: Flight): number => steps * Math.hypot(rise, tread);

const across = (layer: Layer, { width, cover }: Flight): number => barsOver(layer, width - 2 * cover);

/** Along the waist and `landing` into each landing. With no landing they stop at the covers. */
export function waistBars(flight: Flight, layer: Layer, landing: number): Bars {
  const waist = waistLength(flight);
  const cranked = { code: '26', legs: { A: landing, B: waist, C: landing, D: flight.steps * flight.rise } };
  const shape = landing ? cranked : endedBar(waist - 2 * flight.cover);
  return { place: '0', size: layer.size, each: across(layer, flight), shape };
}

/** At both ends of the flight: a share of the waist, and `landing` into the landing. */
export function stairTopBars(flight: Flight, layer: Layer, share: number, landing: number): Bars {
  const sloped = share * waistLength(flight);
  const bent = { code: '15', legs: { A: sloped, B: share * flight.steps * flight.rise, C: landing } };
  const shape = landing ? bent : endedBar(sloped - flight.cover);
  return { place: '0', size: layer.size, each: 2 * across(layer, flight), shape };
}

/** From side to side, counted along the waist inside its covers and along the top bars at each end, if there are any. */
export function stairDistribution(flight: Flight, layer: Layer, topShare: number): Bars {
  const waist = waistLength(flight);
  const each = barsOver(layer, waist - 2 * flight.cover) + (topShare ? 2 * barsOver(layer, topShare * waist) : 0);
  return { place: '0', size: layer.size, each, shape: endedBar(flight.width - 2 * flight.cover) };
}
