import { measureFigure } from '@/calculators/figures';
import { firstProblem } from '@/calculators/job/readForm';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import type { JobProblem } from '@/calculators/job/types';
import { RESULT_UNITS } from '@/data/concreteSupply';
import { sumOf } from '@/functions/measure/arithmetic';
import type { Basis } from '@/types/basis';
import type { Doubt } from '@/types/doubt';
import type { JobState } from '@/types/job';
import { readOptions, type PourOptions } from './options';
import type { Part } from './parts';
import { portionsOf } from './portions';
import { readMember, type MemberRun } from './readMember';
import type { Order, Portion } from './supplies/types';
import { LAYERS } from './underSlab';
import type { LayerNeed } from './underSlab/types';
import { doubtUnpropped } from './unpropped';

interface PourTotal extends Order {
  /** Each member, followed by its voids. */
  parts: Part[];
  portions: Portion[];
  wetM3: number;
  layers: LayerNeed[];
  doubts: Doubt<JobState>[];
  /** Set where the pour measures its formwork. */
  formwork?: { sidesM2: number; soffitM2: number };
}

/** The concrete of a job. It has a total or a problem, never both. */
export interface PourRun {
  options: PourOptions;
  /** Those that have a shape. */
  members: MemberRun[];
  total?: PourTotal;
  problem?: JobProblem;
}

export type SolvedPour = PourRun & { total: PourTotal };

export const isSolved = (run: PourRun): run is SolvedPour => run.total !== undefined;

/** A void's sides have to be formed too, but it takes its share out of the soffit. */
function addFormwork(total: PourTotal, { unitSystem, decimalMark }: Basis): PourTotal {
  const sidesM2 = sumOf(total.parts, ({ amounts }) => amounts.sidesM2);
  const netSoffitM2 = sumOf(total.parts, ({ amounts, isVoid }) => (isVoid ? -1 : 1) * amounts.soffitM2);
  const soffitM2 = Math.max(0, netSoffitM2);
  const { area: unit } = RESULT_UNITS[unitSystem];
  const area = measureFigure('formwork', 'Formwork area', sidesM2 + soffitM2, unit, decimalMark);
  return {
    ...total,
    formwork: { sidesM2, soffitM2 },
    details: [...total.details, area],
    lines: [
      ...total.lines,
      { key: 'formwork', kind: 'formwork', description: 'Formwork', quantity: area.value, unit: area.unit },
    ],
  };
}

function orderLayers(members: readonly MemberRun[], options: PourOptions): LayerNeed[] {
  const laid = members
    .filter(({ layers }) => layers.length > 0)
    .flatMap(({ layers, parts: [slab] }) => layers.map(({ layer, form: { reading } }) => ({ layer, slab, reading })));
  return LAYERS.flatMap((layer) => {
    const slabs = laid.filter((one) => one.layer === layer);
    return slabs.length > 0 ? layer.order(slabs, options) : [];
  });
}

function run(job: JobState, basis: Basis): PourRun {
  const options = readOptions(job, basis);
  const members = sizeMembers(job, basis)
    .filter(({ member }) => member.shape)
    .map((sized) => readMember(sized, options));
  const stopped = firstProblem([...members, options]);
  if (stopped) {
    const memberId = 'sized' in stopped ? stopped.sized.member.id : undefined;
    return { options, members, problem: { problem: stopped.problem!, isError: stopped.isError, memberId } };
  }
  const [parts, doubts]: [Part[], Doubt<JobState>[]] = [[], []];
  for (const member of members) {
    parts.push(...member.parts);
    doubts.push(...member.doubts);
  }
  const portions = portionsOf(parts, options);
  if (!Array.isArray(portions)) return { options, members, problem: portions };
  const order = options.supply.order(portions, options.reading, options.basis);
  const layers = orderLayers(members, options);
  const total: PourTotal = {
    ...order,
    parts,
    portions,
    layers,
    wetM3: sumOf(portions, ({ wetM3 }) => wetM3),
    doubts: [...doubts, ...options.doubts, ...(options.withFormwork ? doubtUnpropped(members) : [])],
    lines: [...order.lines, ...layers.map(({ line }) => line)],
  };
  return { options, members, total: options.withFormwork ? addFormwork(total, options.basis) : total };
}

const runs = new WeakMap<JobState, { basis: Basis; pour: PourRun }>();

/** Reads a job's members and, once all is valid, works out what to order. The parts of a screen share one run. */
export function runPour(job: JobState, basis: Basis): PourRun {
  if (runs.get(job)?.basis !== basis) runs.set(job, { basis, pour: run(job, basis) });
  return runs.get(job)!.pour;
}
