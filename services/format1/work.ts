import { startCutting } from '@/calculators/cutting/plan';
import type { SteelOrder } from '@/calculators/cutting/order';
import type { Field } from '@/calculators/fields/types';
import { defaultsOf } from '@/calculators/work/defaults';
import { calculatorOf, mapForms, takeoffOf } from '@/calculators/work/kinds';
import { billingFor } from '@/calculators/work/record';
import { LIMITS } from '@/constants/limits';
import { startFrom } from '@/functions/history/edits';
import { fingerprint } from '@/functions/history/fingerprint';
import type { Basis } from '@/types/basis';
import type { Calculation, CalculatorState, Inputs } from '@/types/calculation';
import type { Entries } from '@/types/measure';
import type { Stored } from '@/types/stored';
import type { MaterialLine, Takeoff } from '@/types/takeoff';
import { jobOfPour } from './pour';
import { jobOfSchedule, withOpenMark, withoutLaps } from './schedule';
import type { Old, OldState } from './schemas';

/** A choice that was not offered read as the default, and would now be an error. */
function withoutLostChoices(_id: string, fields: readonly Field[], entries: Entries): Entries {
  const isLost = (field: Field): boolean =>
    field.kind === 'choice' &&
    field.key in entries &&
    !field.options.some(({ value }) => value === entries[field.key].text);
  const lost = fields.filter(isLost).map(({ key }) => key);
  return lost.length > 0 ? Object.fromEntries(Object.entries(entries).filter(([key]) => !lost.includes(key))) : entries;
}

function stateOf(old: OldState, basis: Basis): CalculatorState {
  if (old.kind === 'pour') return jobOfPour(old, basis.decimalMark);
  if (old.kind !== 'schedule') return old;
  const job = jobOfSchedule(old);
  return tried(() => withoutLaps(job, basis)) ?? job;
}

/** Today's rules have never met this work. Should they throw, it opens all the same, without what they would add. */
function tried<T>(find: () => T): T | undefined {
  try {
    return find();
  } catch {
    return undefined;
  }
}

function resultOf(work: Inputs, order?: () => SteelOrder | undefined): Takeoff | undefined {
  const takeoff = tried(() => takeoffOf(work, order?.()));
  return takeoff?.ok ? takeoff.value : undefined;
}

/** Today's defaults are still those of format 1, as the fixtures' tests hold, so they are the ones to store. */
function workOf(calculatorKey: string, old: OldState, basis: Basis): Inputs & Pick<Calculation, 'defaults'> {
  const typed = { calculatorKey, state: stateOf(old, basis), basis };
  const work = { ...typed, state: tried(() => mapForms(typed, withoutLostChoices)) ?? typed.state };
  return { ...work, defaults: tried(() => defaultsOf(work)) ?? [] };
}

/** A long search could hold up the start for minutes, so the bars that it found stand wherever it could have found them. */
function orderOf({ state, basis }: Inputs, billed: MaterialLine[]): SteelOrder | undefined {
  if (state.kind !== 'job') return undefined;
  const { search, ...steel } = state.steel;
  const cutting = startCutting({ ...state, steel }, basis);
  if (!cutting.ok) return undefined;
  for (const solver of cutting.value.solvers) solver.finish();
  const order = cutting.value.order();
  if (search?.text !== 'long') return order;
  const sizes = order.sizes.map((one) => {
    const bars = billed.find(({ size }) => size === one.size.id)?.quantity ?? one.bars;
    return bars >= one.bound && bars < one.bars ? { ...one, bars } : one;
  });
  return { ...order, sizes };
}

/** Its stored figures stay. Its lines and measures, which were not stored, are worked out. `items` are its lines in the BOQ. */
export function convertCalculation(
  old: Old<'calculation'>,
  items: Old<'project'>['items'],
  retitle: boolean,
): Calculation {
  const { billedKeys: _keys, ...kept } = old;
  const work = workOf(old.calculatorKey, old.state, old.basis);
  const billed = items.flatMap(({ source }) => source ?? []);
  const inBars = billed.some(({ unit }) => unit === 'bar') ? 'stock' : undefined;
  const billingKey = old.state.kind === 'schedule' ? (items[0]?.billingKey ?? inBars) : undefined;
  const now = resultOf(work, () => (billingKey === 'stock' ? orderOf(work, billed) : undefined));
  const lines = (now && billingFor(now, billingKey)?.lines) ?? billed;
  const title = (retitle && now?.title.slice(0, LIMITS.description)) || old.title;
  return { ...kept, ...work, title, billingKey, lines, measures: now?.measures ?? {} };
}

/** The sizes last typed into the reinforcement templates, which no longer exist. It was no calculation. */
export const isTemplateDraft = ({ id }: Old<'draft'>): boolean => id === 'memberTemplates';

/** The id of the saved calculation that a draft edits. */
export const editedBy = ({ id }: Old<'draft'>): string | undefined => /^saved:(.*)$/s.exec(id)?.[1];

/** Unsaved work followed Settings, so it takes `basis`. Undefined if its calculator or its calculation is not there. */
export function convertDraft(
  old: Old<'draft'>,
  saved: Calculation | undefined,
  basis: Basis,
  updatedAt: string,
): Stored<'draft'> | undefined {
  const state = old.state.kind === 'schedule' ? withOpenMark(old.state) : old.state;
  const work = workOf(saved?.calculatorKey ?? old.id, state, saved?.basis ?? basis);
  const calculator = calculatorOf(work);
  if (!calculator) return undefined;
  const title = saved?.title ?? (resultOf(work) ?? calculator).title.slice(0, LIMITS.description);
  const id = saved?.id ?? fingerprint(JSON.stringify(old));
  const data = { ...work, id, projectId: saved?.projectId, title, onTile: !saved, updatedAt };
  return { kind: 'draft', data, history: startFrom(old) };
}
