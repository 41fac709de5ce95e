import { FRESH_BASIS } from '@/calculators/basis';
import { runPour } from '@/calculators/concrete/runPour';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { figureText } from '@/calculators/figures';
import { emptyMember, freshJob } from '@/calculators/job/freshJob';
import { FORMAT_VERSION } from '@/types/stored';
import { HOUSE } from './pourJobs';

export const IMPERIAL = { ...FRESH_BASIS, unitSystem: 'imperial' };

export const entriesOf = (typed) =>
  Object.fromEntries(Object.entries(typed).map(([key, text]) => [key, typeof text === 'string' ? { text } : text]));

let made = 0;

/** A void from its sizes, in the order of its fields. */
export const opening = (shape, sizes, more = {}) => ({
  id: `m${made++}`,
  shape,
  entries: entriesOf({
    ...Object.fromEntries(sizes.map((size, at) => [MEMBER_SHAPES[shape].fields[at].key, size])),
    ...more,
  }),
});

/** A member from its sizes, in the order of its fields. */
export function member(shape, sizes, { voids = [], bars = undefined, ...more } = {}) {
  const own = opening(shape, sizes, more);
  return { ...emptyMember(own.id), ...own, voids, ...(bars && { reinforcement: entriesOf(bars) }) };
}

/** A void belongs to the member before it. */
export function membersOf(job) {
  const members = [];
  for (const [name, shape, sizes, { void: isVoid, ...more } = {}] of job) {
    if (isVoid) members.at(-1).voids.push(opening(shape, sizes.slice(0, 2), { name }));
    else members.push(member(shape, sizes, { name, ...more }));
  }
  return members;
}

export const stateOf = (members, options = {}) => ({ ...freshJob('slab'), members, concrete: entriesOf(options) });

export const run = (state, basis = FRESH_BASIS) => runPour(state, basis);

export const pour = (members, options, basis) => run(stateOf(members, options), basis);

const figuresOf = ({ total }) => [total.headline, ...total.stats, ...total.details];

/** Each result by its key, as shown and as a number. */
export const shown = (solved) => Object.fromEntries(figuresOf(solved).map((one) => [one.key, figureText(one)]));
export const values = (solved) => Object.fromEntries(figuresOf(solved).map((one) => [one.key, one.value]));

/** Opens a tile of the web build on this unfinished pour. */
export async function openPour(app, tile, state) {
  await app.open('/');
  const work = { id: tile, calculatorKey: tile, state, basis: FRESH_BASIS, defaults: [] };
  const data = { ...work, title: 'Concrete', onTile: true, updatedAt: new Date().toISOString() };
  const draft = JSON.stringify({ version: FORMAT_VERSION, data });
  await app.page.evaluate(([key, text]) => localStorage.setItem(key, text), [`estimator:draft:${tile}`, draft]);
  await app.open(`/calculator/${tile}`);
  await app.total().waitFor();
}

/** The house's members over and over. */
export function manyMembers(count) {
  const house = Array.from({ length: count / 20 + 1 }, () => membersOf(HOUSE));
  return house.flat().slice(0, count);
}
