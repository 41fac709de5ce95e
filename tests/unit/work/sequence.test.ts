// `SEQUENCES=2500 SEED=7 npx jest sequence` runs more of them, from another seed.
import { it, jest } from '@jest/globals';
import fc from 'fast-check';
import { ACTIONS } from './actions';
import { checkAll, Notebook } from './notebook';
import { User } from './user';

const OFTEN =
  'resize reinforce reinforce addMember addMember followSlab addVoid addMark importSchedule undoRemove save save bill bill bill'.split(
    ' ',
  );

const step = fc.tuple(
  fc.constantFrom(...Object.keys(ACTIONS), ...OFTEN),
  fc.array(fc.nat(599), { minLength: 8, maxLength: 8 }),
);

const rolling = (dice) => {
  let rolled = 0;
  return (options) => options[dice[rolled++ % dice.length] % options.length];
};

async function run(steps) {
  const book = new Notebook(await User.start());
  for (const [name, dice] of steps) await ACTIONS[book.works.length ? name : 'start'](book, rolling(dice));
  await checkAll(book);
  await book.user.restart();
  await checkAll(book);
}

// No two things that a user does happen in one millisecond.
let clock = Date.parse('2027-01-04');
Date.now = () => clock++;
jest.setTimeout(3_600_000);

it('ends each sequence of what a user can do with the figures, marks and bill of the same job typed fresh', () =>
  fc.assert(fc.asyncProperty(fc.noBias(fc.array(step, { minLength: 2, maxLength: 50, size: 'max' })), run), {
    seed: Number(process.env.SEED ?? 13),
    numRuns: Number(process.env.SEQUENCES ?? 40),
  }));
