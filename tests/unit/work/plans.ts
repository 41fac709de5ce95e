// A job as its user knows it: plain texts, with no link to what the app stores.
import { entriesOf } from './user';

const SIZES = {
  slab: { length: ['4 m', '5.25 m', '13.5 m'], width: ['3 m', '3.6 m'], thickness: ['125 mm', '0.15 m', '200 mm'] },
  beam: { length: ['3 m', '4.5 m', '14 m'], width: ['300 mm', '0.35 m'], depth: ['450 mm', '0.6 m'] },
  column: { width: ['300 mm', '0.4 m'], depth: ['300 mm', '450 mm'], height: ['3 m', '3.3 m'] },
  footing: { length: ['1.5 m', '2 m'], width: ['1.2 m', '1.5 m'], depth: ['200 mm', '0.45 m'] },
};

export const SHAPES = Object.keys(SIZES);

/** What can be typed in a member of each shape, a void, a mark and each kind of form. */
export const CHOICES = {
  ...SIZES,
  member: { count: ['1', '2', '5'], name: ['', 'C1', 'C1', 'Porch'] },
  void: { length: ['0.5 m', '0.9 m'], width: ['0.4 m', '0.6 m'] },
  mark: { A: ['0.6 m', '2.5 m', '20 m'], each: ['2', '7'] },
  concrete: { wastage: ['0', '2.5', '10'], formwork: ['yes', 'no'] },
  steel: { lap: ['40', '57'], stock: ['12 m', '9 m'], wastage: ['0', '3'] },
  wall: { length: ['5 m', '7.5 m'], height: ['2.4 m', '3 m'] },
  barWeight: { length: ['1.25 m', '6 m'], count: ['10', '40'] },
};

const BARS = {
  slab: { lengthwise: ['10@150', '12@200'], crosswise: ['8@200', '10@150'] },
  beam: { bottom: ['3-16', '2-20'], top: ['2-12'], stirrups: ['8@150', '10@200'] },
  column: { main: ['8-20', '4-12'], ties: ['8@150'] },
  footing: { lengthwise: ['12@150', '10@200'], crosswise: ['12@150'] },
};

const US_SIZES = { 8: '#3', 10: '#3', 12: '#4', 16: '#5', 20: '#6' };

/** One text for each field, as someone types it who has this decimal mark. */
export const choose = (choices, pick, { decimalMark }) =>
  Object.fromEntries(Object.entries(choices).map(([key, texts]) => [key, pick(texts).replace('.', decimalMark)]));

export function chooseBars(shape, pick, basis) {
  const inInches = (text) =>
    text
      .replace(/^(\d+)@(\d+)/, (_, size, gap) => `${US_SIZES[size]}@${gap / 25}"`)
      .replace(/-(\d+)/, (_, size) => `-${US_SIZES[size]}`);
  const bars = Object.entries(choose(BARS[shape], pick, basis));
  return Object.fromEntries(bars.map(([key, text]) => [key, basis.unitSystem === 'metric' ? text : inInches(text)]));
}

export const planMember = (id, shape, typed) => ({ id, shape, typed, voids: [], marks: [] });

/** The state of this plan if it were typed once, as it now is, into new work. Every id and object is new. */
export function typedFresh({ typed, members, concrete, steel }) {
  if (!members) return { kind: 'form', entries: entriesOf(typed) };
  const renamed = (id) => `fresh-${id}`;
  const member = ({ id, shape, typed: { slabFrom, ...sizes }, voids, bars, marks }) => ({
    id: renamed(id),
    shape,
    entries: entriesOf({ ...sizes, ...(slabFrom && { slabFrom: renamed(slabFrom) }) }),
    voids: voids.map((one) => ({ id: renamed(one.id), shape: 'slab', entries: entriesOf(one.typed) })),
    reinforcement: bars && entriesOf(bars),
    derived: {},
    marks: marks.map((texts, at) => ({ id: renamed(`${id}-${at}`), entries: entriesOf(texts) })),
  });
  const entries = { concrete: entriesOf(concrete), steel: entriesOf(steel) };
  return { kind: 'job', steelOnly: false, members: members.map(member), ...entries, lastMark: 0 };
}
