import type { Mix } from '@/data/mixes';
import { plusPercent } from '@/functions/measure/arithmetic';

export interface Mixing {
  wastagePct: number;
  dryFactor: number;
  bulkingPct: number;
  waterCementRatio: number;
  bagKg: number;
  /** kg/m³ */
  cementDensity: number;
}

/** Nothing here is rounded: bags are rounded once, on a pour's total. */
export interface Ingredients {
  dryM3: number;
  cementM3: number;
  sandM3: number;
  /** The sand to measure out, which is more than `sandM3` when it is damp. */
  bulkedSandM3: number;
  gravelM3: number;
  bags: number;
  waterM3: number;
}

const WATER_DENSITY = 1000;

function share(dryM3: number, [cement, sand, gravel]: Mix, mixing: Mixing): Ingredients {
  const part = dryM3 / (cement + sand + gravel);
  const cementKg = part * cement * mixing.cementDensity;
  return {
    dryM3,
    cementM3: part * cement,
    sandM3: part * sand,
    bulkedSandM3: plusPercent(part * sand, mixing.bulkingPct),
    gravelM3: part * gravel,
    bags: cementKg / mixing.bagKg,
    waterM3: (cementKg * mixing.waterCementRatio) / WATER_DENSITY,
  };
}

export const ingredientsOf = (wetM3: number, mix: Mix, mixing: Mixing): Ingredients =>
  share(plusPercent(wetM3 * mixing.dryFactor, mixing.wastagePct), mix, mixing);

/** What goes into the mixer with one bag. Its `cementM3` is the size of a gauge box. */
export function batchOf(mix: Mix, mixing: Mixing): Ingredients {
  const boxM3 = mixing.bagKg / mixing.cementDensity;
  return share((boxM3 * (mix[0] + mix[1] + mix[2])) / mix[0], mix, mixing);
}

export const totalOf = (all: readonly Ingredients[]): Ingredients =>
  all.reduce((sum, one) => ({
    dryM3: sum.dryM3 + one.dryM3,
    cementM3: sum.cementM3 + one.cementM3,
    sandM3: sum.sandM3 + one.sandM3,
    bulkedSandM3: sum.bulkedSandM3 + one.bulkedSandM3,
    gravelM3: sum.gravelM3 + one.gravelM3,
    bags: sum.bags + one.bags,
    waterM3: sum.waterM3 + one.waterM3,
  }));
