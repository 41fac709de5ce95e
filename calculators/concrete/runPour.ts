import { inSystem } from '@/calculators/basis';
import { measureFigure } from '@/calculators/figures';
import { RESULT_UNITS } from '@/data/concreteSupply';
import { sumOf } from '@/functions/measure/arithmetic';
import type { Basis } from '@/types/basis';
import type { PourState } from '@/types/pour';
import { readOptions, type PourOptions } from './options';
import { oversizeVoids } from './oversizeVoids';
import { portionsOf, type Fault } from './portions';
import { readMembers, type MemberRun } from './readMember';
import type { Order, Portion } from './supplies/types';

interface PourTotal extends Order {
  portions: Portion[];
  wetM3: number;
  /** The places of the voids that are larger than their member. */
  oversize: number[];
  /** Set where the pour measures its formwork. */
  formwork?: { sidesM2: number; soffitM2: number };
}

/** A pour has a total or a fault, never both. */
export interface PourRun {
  options: PourOptions;
  members: MemberRun[];
  total?: PourTotal;
  fault?: Fault;
}

export type SolvedPour = PourRun & { total: PourTotal };

export const pourOptions = ({ entries, system }: Pick<PourState, 'entries' | 'system'>, basis: Basis): PourOptions =>
  readOptions(entries, inSystem(basis, system));

/** A wrong entry comes before an empty one, and the member being edited before the others. */
function firstProblem(members: MemberRun[], options: PourOptions, editing: number): Fault | undefined {
  const first = (test: (run: MemberRun) => unknown): Fault | undefined => {
    const index = test(members[editing]) ? editing : members.findIndex(test);
    return index < 0 ? undefined : { message: members[index].problem!, index, isError: members[index].isError };
  };
  const wrong = Object.values(options.reading.fields).some(({ error }) => error);
  const own = options.problem ? { message: options.problem, isError: wrong } : undefined;
  return first((run) => run.isError) ?? (wrong ? own : first((run) => run.problem)) ?? own;
}

/** A void's sides have to be formed too, but it takes its share out of the soffit. */
function addFormwork(total: PourTotal, members: MemberRun[], { unitSystem, decimalMark }: Basis): PourTotal {
  const sidesM2 = sumOf(members, ({ amounts }) => amounts!.sidesM2);
  const soffitM2 = Math.max(
    0,
    sumOf(members, ({ amounts, isVoid }) => (isVoid ? -1 : 1) * amounts!.soffitM2),
  );
  const area = measureFigure(
    'formwork',
    'Formwork area',
    sidesM2 + soffitM2,
    RESULT_UNITS[unitSystem].area,
    decimalMark,
  );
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

export const editingIndex = ({ members, editing }: Pick<PourState, 'members' | 'editing'>): number =>
  Math.max(
    0,
    members.findIndex(({ id }) => id === editing),
  );

/** Reads a pour's members and, once all is valid, works out what to order. */
export function runPour(state: Pick<PourState, 'members' | 'editing'>, options: PourOptions): PourRun {
  const members = readMembers(state.members, options);
  const portions = firstProblem(members, options, editingIndex(state)) ?? portionsOf(members, options);
  if (!Array.isArray(portions)) return { options, members, fault: portions };
  const order = options.supply.order(portions, options.reading, options.basis);
  const total = { ...order, portions, wetM3: sumOf(portions, ({ wetM3 }) => wetM3), oversize: oversizeVoids(members) };
  return { options, members, total: options.withFormwork ? addFormwork(total, members, options.basis) : total };
}
