import { FRESH_BASIS } from '@/calculators/basis';
import { editJob } from '@/calculators/job/editJob';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { reinforce } from '@/calculators/members/reinforce';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { entriesOf, member, stateOf } from '../../support/pours';

export { IMPERIAL, member, opening } from '../../support/pours';

/** A job's steel, and the reinforcement of its first member. */
export function read(typed, basis = FRESH_BASIS) {
  const job = editJob(typed, basis, (now) => now);
  const { rules, members, totals } = readSchedule(job, basis);
  return { job, totals, members, steel: members[0], ...reinforce(sizeMembers(job, basis)[0], rules) };
}

/** One member. Its sizes are in the order of its fields, and a bare number is in millimetres. */
export function run(shape, sizes, bars, { basis = FRESH_BASIS, settings = {}, ...more } = {}) {
  const texts = sizes.map((size) => (typeof size === 'number' ? `${size} mm` : size));
  return read({ ...stateOf([member(shape, texts, { bars, ...more })]), steel: entriesOf(settings) }, basis);
}

/** A length to a tenth of a millimetre, or to a hundredth of an inch. */
export const mm = (metres) => Math.round(metres * 1e4) / 10;
export const inches = (metres) => Math.round(metres / 0.000254) / 100;

/** Each piece to cut as [shape code, size, bars in all, cut length]. `set` picks those of one field. */
export const piecesOf = ({ steel, problem }, set = '', unit = mm) =>
  problem ??
  steel.marks
    .filter(({ id }) => !set || id.startsWith(`${set}:`))
    .flatMap(({ bars }) => bars.map((bar) => [bar.spec.shape.code, bar.size.id, bar.count, unit(bar.cutLength)]));

export const typed = (texts) =>
  Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, { text: String(text) }]));
