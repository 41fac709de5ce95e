import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS as BASIS } from '@/calculators/basis';
import { editJob } from '@/calculators/job/editJob';
import { duplicateMember, insertMember, removeMember, setMemberEntry } from '@/calculators/job/editMembers';
import { switchJob } from '@/calculators/job/switchJob';
import { enterBars } from '@/calculators/members/edit';
import { appendMembers } from '@/calculators/schedule/appendMembers';
import { findScheduleDoubts } from '@/calculators/schedule/doubts';
import { addMark, changeMark, keepMarkEdit, resetMark } from '@/calculators/schedule/editMarks';
import { MOVED } from '@/calculators/schedule/listMark';
import { withShape } from '@/calculators/schedule/newMark';
import { startMark } from '@/calculators/schedule/openMark';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { setSteelEntry } from '@/calculators/schedule/rules';
import { steelTakeoff } from '@/calculators/schedule/takeoff';
import { member, stateOf } from '@/tests/support/pours';
import { marksIn, mm, typed } from './typing';

const edited = (job, ...changes) => changes.reduce((now, change) => editJob(now, BASIS, change), job);

/** 4 × 3 m with 20 mm of cover: 21 bars of 3,960 and 28 of 2,960. */
const slab = () =>
  member('slab', ['4', '3', '150 mm'], { bars: { lengthwise: '10@150', crosswise: '10@150', cover: '20' } });

const JOB = edited(stateOf([slab(), slab()]), (job) => job);
const [first, second] = JOB.members.map(({ id }) => id);
const place = { memberId: first, markId: marksIn(JOB)[0].id };

const resize = (key, text) => (job) => setMemberEntry(job, first, key, { text });
const type = (texts) => (job) => changeMark(job, BASIS, place, (entries) => ({ ...entries, ...typed(texts) }));
const names = (job) => marksIn(job).map(({ name }) => name);
const barsIn = (job) => marksIn(job).map(({ name, whole }) => [name, whole.count, mm(whole.cutLength)]);

function addChairs(job) {
  const { member: owner, mark } = startMark(job, BASIS, first);
  const chairs = typed({ code: '98', size: '10 mm', A: 300, B: 100, C: 200, D: 200, each: 12 });
  return addMark(job, owner, { ...mark, entries: { ...mark.entries, ...chairs } });
}

describe('derived marks', () => {
  it('hold their numbers against an import while their set is empty', () => {
    const crosswise = (text) => (job) => enterBars(job, first, { crosswise: { text } });
    const file = [{ name: 'Lintel', marks: [typed({ mark: '02', code: '00', size: '10 mm', A: 900, each: 2 })] }];
    const job = edited(JOB, crosswise('0'), (now) => appendMembers(now, BASIS, file).value.job, crosswise('10@150'));
    expect(names(job)).toEqual(['01', '02', '03', '04', '02-2']);
  });

  it('keep their numbers and the chairs beside them when the slab is widened and counted', () => {
    expect(barsIn(edited(JOB, addChairs, resize('width', '3.6'), resize('count', '2')))).toEqual([
      ['01', 2 * 25, 3960],
      ['02', 2 * 28, 3560],
      ['05', 2 * 12, 900 - 8 * 10],
      ['03', 21, 3960],
      ['04', 28, 2960],
    ]);
  });

  it('keep them through a size that cannot be read, and through bars that go and come back', () => {
    expect(barsIn(edited(JOB, resize('width', ''), resize('width', '3')))).toEqual(barsIn(JOB));
    const set = (lengthwise) => (job) => enterBars(job, first, typed({ lengthwise }));
    expect(names(edited(JOB, set('0'), addChairs))).toEqual(['02', '05', '03', '04']);
    expect(names(edited(JOB, set('0'), addChairs, set('12@200')))).toEqual(['01', '02', '05', '03', '04']);
  });

  it('stand in the order of their numbers, whichever set came first', () => {
    const job = stateOf([slab()]);
    const set = (lengthwise) => (now) => enterBars(now, job.members[0].id, typed({ lengthwise }));
    expect(barsIn(edited(job, set('0'), set('10@150')))).toEqual([
      ['01', 28, 2960],
      ['02', 21, 3960],
    ]);
  });

  it('of a copy take new numbers, and never those of a removed member', () => {
    const less = edited(JOB, (job) => removeMember(job, second));
    const copied = edited(less, addChairs, (job) => duplicateMember(job, first).value);
    expect(names(copied)).toEqual(['01', '02', '05', '06', '07', '08']);
    expect(names(edited(copied, (job) => insertMember(job, JOB.members[1]).value)).slice(-2)).toEqual(['03', '04']);
  });

  it('keep their number as lapped pieces', () => {
    const [long] = marksIn(edited(JOB, resize('length', '14')));
    expect(long.bars.map(({ mark, cutLength }) => [mark, mm(cutLength)])).toEqual([
      ['01a', 12_000],
      ['01b', 1960 + 400],
    ]);
  });

  it('are doubted with the sizes of a member that is sent', () => {
    const thick = edited(JOB, resize('thickness', '150 m'));
    const cautions = (memberIds?) => findScheduleDoubts(thick, BASIS, memberIds).map(({ caution }) => caution);
    expect([cautions(), cautions([second])]).toEqual([['Check thickness'], []]);
  });

  it('of 500 members are read again only for the member that a key changed', () => {
    const job = edited(stateOf(Array.from({ length: 500 }, slab)), (same) => same);
    const before = readSchedule(job, BASIS).members;
    const next = edited(job, (now) => setMemberEntry(now, job.members[250].id, 'width', { text: '3.5' }));
    const again = readSchedule(next, BASIS).members.flatMap((one, at) => (one === before[at] ? [] : at));
    expect(again).toEqual([250]);
  });
});

describe('an edited derived mark', () => {
  const longer = edited(JOB, type({ A: '4200 mm' }));
  const state = (job) => marksIn(job)[0].derived;

  it('says so, and is not flagged until its member makes other bars', () => {
    expect([state(JOB).edited, state(longer).edited, barsIn(longer)[0]]).toEqual([false, true, ['01', 21, 4200]]);
    const harmless = [
      resize('name', 'Roof'),
      resize('count', '3'),
      (job) => setSteelEntry(job, 'method', { text: 'exact' }),
      (job) => switchJob(job, BASIS, 'imperial'),
    ];
    for (const change of harmless) expect(state(edited(longer, change))).toMatchObject({ edited: true, moved: false });
  });

  it('is flagged and asked about when they do, and follows in what was not edited', () => {
    const wider = edited(longer, resize('width', '3.6'));
    expect([barsIn(wider)[0], marksIn(wider)[0].flags]).toEqual([['01', 25, 4200], [MOVED]]);
    expect(steelTakeoff(wider, BASIS).value.doubts.map(({ caution }) => caution)).toEqual(['Check mark 01']);
    const kept = keepMarkEdit(wider, BASIS, place);
    expect([barsIn(kept)[0], state(kept).moved]).toEqual([['01', 25, 4200], false]);
  });

  it('stays an edit when it is kept over a member that has come to agree with it', () => {
    // 3.6 m makes 25 bars, as the edit does, and 3 m makes 21.
    const agreeing = edited(JOB, type({ each: 25 }), resize('width', '3.6'));
    const back = edited(keepMarkEdit(agreeing, BASIS, place), resize('width', '3'));
    expect([barsIn(back)[0], state(back).moved]).toEqual([['01', 25, 3960], true]);
    expect(state(edited(back, type({ each: 21 }))).edited).toBe(false);
  });

  it('can be reset, and keeps its number', () => {
    const reset = edited(longer, resize('length', '5'), (job) => resetMark(job, place));
    expect([barsIn(reset)[0], state(reset).edited]).toEqual([['01', 21, 4960], false]);
  });

  it('is not one that has only been renamed', () => {
    const renamed = edited(JOB, type({ mark: 'S1' }), resize('length', '5'));
    expect([barsIn(renamed)[0], state(renamed).edited]).toEqual([['S1', 21, 4960], false]);
  });

  it('may take another shape, and is copied with its member', () => {
    const bent = edited(
      JOB,
      (job) => changeMark(job, BASIS, place, (entries) => withShape(entries, '11')),
      type({ B: 300 }),
      (job) => duplicateMember(job, first).value,
    );
    expect(barsIn(bent)).toEqual(expect.arrayContaining(['01', '05'].map((name) => [name, 21, 4260 - 20])));
  });
});
