import { FRESH_BASIS } from '@/calculators/basis';
import { pourOptions, runPour } from '@/calculators/concrete/runPour';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { figureText } from '@/calculators/figures';
import { FORMAT_VERSION } from '@/types/stored';
import { HOUSE } from './pourJobs';

export const IMPERIAL = { ...FRESH_BASIS, unitSystem: 'imperial' };

const entriesOf = (typed) =>
  Object.fromEntries(Object.entries(typed).map(([key, text]) => [key, typeof text === 'string' ? { text } : text]));

let made = 0;

/** A member from its sizes, in the order of its fields. */
export const member = (shape, sizes, more = {}) => ({
  id: `m${made++}`,
  shape,
  entries: entriesOf({
    ...Object.fromEntries(sizes.map((size, at) => [MEMBER_SHAPES[shape].fields[at].key, size])),
    ...more,
  }),
});

export const membersOf = (job) =>
  job.map(([name, shape, sizes, { void: isVoid, ...more } = {}]) =>
    member(shape, sizes, { name, ...more, ...(isVoid && { role: 'void' }) }),
  );

export const stateOf = (members, options = {}) => ({ kind: 'pour', members, entries: entriesOf(options) });

export const run = (state, basis = FRESH_BASIS) => runPour(state, pourOptions(state, basis));

export const pour = (members, options, basis) => run(stateOf(members, options), basis);

const figuresOf = ({ total }) => [total.headline, ...total.stats, ...total.details];

/** Each result by its key, as shown and as a number. */
export const shown = (solved) => Object.fromEntries(figuresOf(solved).map((one) => [one.key, figureText(one)]));
export const values = (solved) => Object.fromEntries(figuresOf(solved).map((one) => [one.key, one.value]));

/** Opens a tile of the web build on this unfinished pour. */
export async function openPour(app, tile, state) {
  await app.open('/');
  const draft = JSON.stringify({ version: FORMAT_VERSION, data: { id: tile, state } });
  await app.page.evaluate(([key, text]) => localStorage.setItem(key, text), [`estimator:draft:${tile}`, draft]);
  await app.open(`/calculator/${tile}`);
  await app.total().waitFor();
}

/** The house's members over and over. */
export const manyMembers = (count) => membersOf(Array.from({ length: count }, (_, at) => HOUSE[at % HOUSE.length]));
