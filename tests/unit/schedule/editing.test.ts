import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS as BASIS } from '@/calculators/basis';
import { editJob } from '@/calculators/job/editJob';
import { duplicateMember, moveMember, removeMember } from '@/calculators/job/editMembers';
import { freshJob } from '@/calculators/job/freshJob';
import { switchJob } from '@/calculators/job/switchJob';
import { appendMembers } from '@/calculators/schedule/appendMembers';
import * as edit from '@/calculators/schedule/editMarks';
import { closeMark, newMark, withShape } from '@/calculators/schedule/newMark';
import { findListedMark, startMark } from '@/calculators/schedule/openMark';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { setSteelEntry } from '@/calculators/schedule/rules';
import { jobStateSchema } from '@/types/job';
import { markOf, marksIn, mm, scheduleOf, typed } from './typing';

const MARKS = [
  { member: 'B1', size: '16 mm', code: '11', A: 4000, B: 332, each: 3, members: 2 },
  { member: 'B1', size: '8 mm', code: '52', A: 180, B: 400, each: 15, allowance: 10 },
  { member: 'C1', size: '16 mm', A: 3000, each: 4 },
];
const HOOKED = { mark: '01', A: 3000, each: 2, hookStart: 180, hookEnd: 90, allowanceEnd: 20 };

const names = (job) => marksIn(job).map(({ name }) => name);
const placesIn = (job) =>
  job.members.flatMap(({ id, marks }) => marks.map((mark) => ({ memberId: id, markId: mark.id })));
const type = (job, place, texts) => edit.changeMark(job, BASIS, place, (entries) => ({ ...entries, ...typed(texts) }));

/** Opens a new mark, types into it and closes it, as its page does. */
function addMark(job, texts) {
  const fresh = startMark(job, BASIS);
  const place = { memberId: fresh.member.id, markId: fresh.mark.id };
  return closeMark(type(edit.addMark(job, fresh.member, fresh.mark), place, texts), place, fresh);
}

describe('a new mark', () => {
  it.each([
    [[], '01'],
    [['09'], '10'],
    [['B1'], 'B2'],
    [['b2', 'B1'], 'B3'],
    [['01', 'Top'], '02'],
    [['ABCDEFGHIJK9'], '10'],
  ])('after %j is %s', (taken, next) => {
    const job = scheduleOf(taken.map((mark) => ({ mark, A: 900, each: 1 })));
    expect(newMark(job, BASIS, marksIn(job).at(-1)?.entries, true).entries.mark.text).toBe(next);
  });

  it.each([
    [['17', '04a', '04a'], '04a-2', '18'],
    [['17', '04a', '04a-2', '04a-2'], '04a-2-2', '18'],
    [['25', '25', '25'], '25-3', '26'],
    [['B7', 'b7'], 'b7-2', 'b8'],
    [['03', 'ABCDEFGHIJKL', 'ABCDEFGHIJKL'], 'ABCDEFGHIJ-2', '04'],
    [['B1', 'B1-1', 'B1-2'], 'B1-2', 'B1-3'],
    [['B1-5'], 'B1-5', 'B1-6'],
  ])('after %j, which ends in %s, is %s', (given, last, next) => {
    const job = scheduleOf(given.map((mark) => ({ mark, A: 900, each: 1 })));
    expect([names(job).at(-1), startMark(job, BASIS).mark.entries.mark.text]).toEqual([last, next]);
  });

  it('starts no series from a name that a lapped piece had taken', () => {
    const job = scheduleOf([
      { mark: '17', A: '20 m', each: 1 },
      { mark: '17a', A: 900, each: 1 },
    ]);
    expect(names(addMark(job, { A: 900 }))).toEqual(['17', '17a-2', '18']);
  });

  it('never takes the number of one that was deleted', () => {
    const job = scheduleOf(MARKS);
    expect(names(addMark(edit.removeMark(job, placesIn(job)[2]), { A: 900 }))).toEqual(['01', '02', '04']);
  });

  it('follows the last with its size, shape, count of members and units, and no sizes', () => {
    const like = { ...typed({ ...MARKS[0], mark: '01', stated: 4300 }), A: { text: '4', unit: 'm' } };
    delete like.member;
    expect(newMark(scheduleOf([MARKS[0]]), BASIS, like, true).entries).toEqual({
      ...typed({ size: '16 mm', code: '11', members: 2, mark: '02' }),
      A: { text: '', unit: 'm' },
    });
  });

  it('is dropped if nothing is typed, and kept if it is half typed', () => {
    const empty = freshJob('schedule');
    expect(addMark(empty, { code: '21', A: '' })).toEqual(empty);
    expect(marksIn(addMark(empty, { code: '11', A: '3 1/2"' }))).toMatchObject([
      { problem: 'Enter B and bars in each' },
    ]);
  });

  it('is refused past 2,000', () => {
    const full = scheduleOf(Array(2000).fill(MARKS[2]));
    expect(readSchedule(full, BASIS).totals.netKg).toBeCloseTo(2000 * 12 * 1.58, 4);
    for (const refusal of [edit.checkRoom(full, 1), appendMembers(full, BASIS, [{ name: '', marks: [{}] }])])
      expect(refusal.error).toMatch(/at most 2,000 typed or imported marks/);
  });
});

describe('hooks', () => {
  it('keep their allowance through an edit under another method', () => {
    const job = scheduleOf([MARKS[1]]);
    const [place] = placesIn(job);
    const edited = closeMark(type(setSteelEntry(job, 'method', { text: 'exact' }), place, { B: 450 }), place);
    const [{ whole }] = marksIn(setSteelEntry(edited, 'method', { text: 'site' }));
    expect(mm(whole.cutLength)).toBe(1260 - 48 + 2 * 80);
  });

  it('do not pass to a mark that is added later, nor to another shape', () => {
    const job = scheduleOf([HOOKED]);
    const next = newMark(job, BASIS, typed(HOOKED), true).entries;
    expect(next.hookStart.text).toBe('180');
    for (const entries of [startMark(job, BASIS).mark.entries, withShape(next, '11')])
      expect(Object.keys(entries).filter((key) => /hook|allowance/.test(key))).toEqual([]);
    expect(mm(marksIn(addMark(job, { code: '11', A: 1000, B: 300, each: 1 }))[1].whole.cutLength)).toBe(1300 - 24);
  });

  it('that a link cannot have add nothing to it', () =>
    expect(mm(markOf({ ...HOOKED, code: '52', size: '8 mm', A: 180, B: 400 }).whole.cutLength)).toBe(1320));
});

describe('editing', () => {
  it('does not take a U’s leg for a stirrup’s hook', () => {
    const u = typed({ code: '21', A: 300, B: 900, C: 300 });
    expect(withShape(u, '52')).toEqual(typed({ code: '52', A: 300, B: 900 }));
    expect(withShape(u, '31').C).toEqual({ text: '300' });
  });

  it('keeps a bare length as the stated one when the mark is given a shape', () =>
    expect(withShape(typed({ code: 'none', A: 2400 }), '11')).toEqual(typed({ code: '11', stated: 2400 })));

  it('moves a mark within its member, or to another whose count it takes', () => {
    const job = scheduleOf(MARKS);
    const [first, second] = placesIn(job);
    expect(names(edit.moveMark(job, first, 1))).toEqual(['02', '01', '03']);
    expect(names(edit.moveMark(job, second, 1))).toEqual(['01', '02', '03']);
    const moved = edit.moveMarkTo(job, second, { ...edit.shapelessMember(), entries: typed({ count: 4 }) });
    expect(marksIn(moved).at(-1)).toMatchObject({ name: '02', whole: { count: 60 } });
  });

  it('shows a taken name on the mark that is open, though it comes first', () => {
    const job = scheduleOf(MARKS);
    const [first] = placesIn(job);
    const { mark } = findListedMark(type(job, first, { mark: '03' }), BASIS, first);
    expect(mark.read.reading.fields.mark.error).toBe('Another bar has this mark');
  });

  it('keeps every bar and the stock as they are when the units change', () => {
    const fresh = startMark(freshJob('schedule'), BASIS);
    Object.assign(fresh.mark.entries, { A: { text: '3', unit: 'm' }, each: { text: '1' } });
    const job = edit.addMark(freshJob('schedule'), fresh.member, fresh.mark);
    const { totals, rules } = readSchedule(switchJob(job, BASIS, 'imperial'), BASIS);
    expect([totals.netKg, rules.stock]).toEqual([expect.closeTo(3 * 0.888), 12]);
  });

  it('reads again only the mark that changed, none for another stock, and all for another method', () => {
    const job = scheduleOf(MARKS);
    const before = marksIn(job);
    const same = (next) => marksIn(next).map(({ read }, at) => read === before[at].read);
    expect(same(type(job, placesIn(job)[0], { A: 5000 }))).toEqual([false, true, true]);
    expect(same(setSteelEntry(job, 'stock', { text: '6' }))).toEqual([true, true, true]);
    expect(same(setSteelEntry(job, 'method', { text: 'exact' }))).toEqual([false, false, false]);
  });

  it('keeps names unique, gives no number twice, and undoes whole, through any edits', () => {
    let copies = 0;
    const steps = {
      add: (job) => addMark(job, { A: 900, B: 300, each: 1 }),
      duplicate: (job, place) =>
        edit.duplicateMark(job, place, edit.findOwnMark(job, place).entries, `copy${copies++}`),
      move: (job, place) => edit.moveMark(job, place, -1),
      moveTo: (job, place) => edit.moveMarkTo(job, place, job.members[0]),
      remove: (job, place) => (placesIn(job).length > 1 ? edit.removeMark(job, place) : job),
      moveMember: (job, { memberId }) => moveMember(job, memberId, 1),
      duplicateMember: (job, { memberId }) => duplicateMember(job, memberId).value,
      removeMember: (job, { memberId }) =>
        placesIn(job).some((other) => other.memberId !== memberId) ? removeMember(job, memberId) : job,
      append: (job) => appendMembers(job, BASIS, [{ name: 'S1', marks: [typed({ A: 900, each: 1 })] }]).value.job,
      undo(job, place) {
        const restored = edit.restoreMark(edit.removeMark(job, place), job, place);
        expect(restored.members).toEqual(job.members);
        return restored;
      },
    };
    const holds = (script) => {
      let job = scheduleOf(MARKS);
      const owners = new Map();
      for (const [step, at] of [['move', 0], ...script]) {
        const places = placesIn(job);
        job = editJob(job, BASIS, (now) => steps[step](now, places[at % places.length]));
        for (const { id, name } of marksIn(job)) {
          expect(owners.get(name) ?? id).toBe(id);
          owners.set(name, id);
        }
      }
      expect(new Set(owners.values()).size).toBe(owners.size);
      expect(jobStateSchema.parse(JSON.parse(JSON.stringify(job)))).toEqual(job);
    };
    fc.assert(fc.property(fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat())), holds), { seed: 4 });
  });
});
