import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import * as edit from '@/calculators/schedule/edit';
import { closeEditor, newMark, withShape } from '@/calculators/schedule/editor';
import { EMPTY_SCHEDULE } from '@/calculators/schedule/emptySchedule';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { withSystem } from '@/calculators/schedule/rules';
import { scheduleTakeoff } from '@/calculators/schedule/takeoff';
import { scheduleStateSchema } from '@/types/schedule';
import { IMPERIAL, rulesOf, scheduleOf, typed } from './typing';

const MARKS = [
  { member: 'B1', size: '16 mm', code: '11', A: 4000, B: 332, each: 3, members: 2 }, // 6 × 4.3 m
  { member: 'C1', size: '16 mm', A: 3000, each: 4 }, // 12 m
  { member: 'B1', size: '8 mm', code: '52', A: 180, B: 400, countBy: 'spacing', span: 2.1, spacing: 150, members: 2 }, // 30 × 1.32 m
];
const KG = { 16: (25.8 + 12) * 1.58, 8: 39.6 * 0.395 };
const names = ({ marks }) => marks.map(({ entries }) => entries.mark.text);
const read = (state, basis = FRESH_BASIS) => readSchedule(state, basis);

describe('totals', () => {
  it('adds up by size and by member, with wastage apart', () => {
    const { totals } = read(scheduleOf(MARKS, { wastage: 5 }));
    expect(totals.bySize.map(({ size, count, kg }) => [size.id, count, kg])).toEqual([
      ['8 mm', 30, expect.closeTo(KG[8])],
      ['16 mm', 10, expect.closeTo(KG[16])],
    ]);
    expect(totals.byMember.map(({ member, kg }) => [member, kg])).toEqual([
      ['B1', expect.closeTo(25.8 * 1.58 + KG[8])],
      ['C1', expect.closeTo(12 * 1.58)],
    ]);
    expect(totals.netKg).toBeCloseTo(75.366, 6);
    expect(totals.grossKg).toBeCloseTo(75.366 * 1.05, 6);
  });

  it('gives no total while a mark or a setting is wrong', () => {
    const faulty = read(scheduleOf([...MARKS, { code: '11', A: 900, B: 5, each: 1 }]));
    expect([faulty.totals, faulty.problem]).toEqual([undefined, 'Fix mark 04 to see the total']);
    const unset = read(scheduleOf(MARKS, { wastage: 120 }));
    expect([unset.totals, unset.problem]).toEqual([undefined, 'Wastage: Must be at most 100']);
  });

  it('refuses the second of two marks with one name, whatever the case', () => {
    const marks = ['a1', 'A1 '].map((mark) => ({ id: mark, entries: typed({ ...MARKS[1], mark }) }));
    const { marks: listed, totals } = read({ entries: {}, marks });
    expect([totals, ...listed.map((one) => one.read.problem)]).toEqual([
      undefined,
      undefined,
      'Another bar has this mark',
    ]);
  });

  it('reads again only the mark that changed, and all of them for another method', () => {
    const state = scheduleOf(MARKS);
    const before = read(state);
    const editing = { ...state.marks[0], entries: { ...state.marks[0].entries, A: { text: '5000' } } };
    const same = (next) => read(next).marks.map((mark, at) => mark === before.marks[at]);
    expect(same(closeEditor({ ...state, editing }, rulesOf()))).toEqual([false, true, true]);
    expect(read({ ...state, entries: typed({ stock: 6 }) }).totals.bars).toBe(before.totals.bars);
    expect(same({ ...state, entries: typed({ method: 'exact' }) })).toEqual([false, false, false]);
  });
});

describe('editing', () => {
  it('numbers marks and keeps each member’s together', () =>
    expect(names(scheduleOf(MARKS))).toEqual(['01', '03', '02']));

  it.each([
    [[], undefined, '01'],
    [['09'], '09', '10'],
    [['b1', 'b2'], 'B1', 'B3'],
    [['01', 'top'], 'Top', '02'],
    [['abcdefghijk9'], 'ABCDEFGHIJK9', '01'],
  ])('with %j taken, follows %s with %s', (taken, after, next) =>
    expect(edit.nextMark(new Set(taken), after)).toBe(next),
  );

  it('starts the next mark with the same member, size, shape and units, and no sizes', () => {
    const state = scheduleOf([MARKS[0]]);
    state.marks[0].entries.A = { text: '4', unit: 'm' };
    expect(newMark(state, rulesOf()).value.entries).toEqual({
      ...typed({ member: 'B1', size: '16 mm', code: '11', members: 2, mark: '02', B: '', each: '' }),
      A: { text: '', unit: 'm' },
    });
  });

  it('drops an empty new mark, keeps a half-typed one, and stores only what its shape uses', () => {
    const closed = (texts) =>
      closeEditor({ ...EMPTY_SCHEDULE, editing: { id: 'a', entries: typed(texts) } }, rulesOf());
    expect(closed({ mark: '01', code: '21', A: '' })).toEqual(EMPTY_SCHEDULE);
    expect(closed({ mark: '01', code: '11', A: '3 1/2"', C: 40, span: 3 }).marks).toEqual([
      { id: 'a', entries: typed({ mark: '01', code: '11', A: '3 1/2"' }) },
    ]);
  });

  it('does not take a U’s leg for a stirrup’s hook', () => {
    const u = typed({ code: '21', A: 300, B: 900, C: 300 });
    expect(withShape(u, '52')).toEqual(typed({ code: '52', A: 300, B: 900 }));
    expect(withShape(u, '31').C).toEqual({ text: '300' });
  });

  it('moves a mark within its member, and a member among members', () => {
    const state = scheduleOf(MARKS);
    expect(names(edit.moveMark(state, state.marks[0].id, 1))).toEqual(['03', '01', '02']);
    expect(names(edit.moveMark(state, state.marks[1].id, 1))).toEqual(['01', '03', '02']);
    expect(names(edit.moveMember(state, 'C1', -1))).toEqual(['02', '01', '03']);
  });

  it('keeps every bar and the stock as they are when the units change', () => {
    const editing = newMark(EMPTY_SCHEDULE, rulesOf()).value;
    Object.assign(editing.entries, { A: { text: '3', unit: 'm' }, each: { text: '1' } });
    const { totals, rules } = read(
      withSystem(closeEditor({ ...EMPTY_SCHEDULE, editing }, rulesOf()), FRESH_BASIS, 'imperial'),
    );
    expect([totals.netKg, rules.stock]).toEqual([expect.closeTo(3 * 0.888), 12]);
  });

  it('takes 2,000 marks and refuses one more', () => {
    const full = scheduleOf(Array(2000).fill(MARKS[1]));
    expect(read(full).totals.netKg).toBeCloseTo(2000 * 12 * 1.58, 4);
    for (const refusal of [
      newMark(full, rulesOf()),
      edit.duplicateMark(full, full.marks[0].id),
      edit.appendMarks(full, [{}]),
    ])
      expect(refusal.error).toMatch(/at most 2,000 marks/);
  });

  it('keeps marks unique and grouped, and an undo whole, through any edits', () => {
    const steps = {
      duplicate: (state, mark) => edit.duplicateMark(state, mark.id).value,
      move: (state, mark) => edit.moveMark(state, mark.id, -1),
      moveMember: (state, mark) => edit.moveMember(state, edit.memberOf(mark), 1),
      rename: (state, mark) => edit.renameMember(state, edit.memberOf(mark), 'C1'),
      append: (state) => edit.appendMarks(state, [typed({ ...MARKS[0], mark: '01' })]).value,
      undo: (state, mark) => {
        const restored = edit.restoreMarks(edit.removeMarks(state, [mark]), [mark], state.marks.indexOf(mark)).value;
        expect(restored.marks.map(({ entries }) => entries)).toEqual(state.marks.map(({ entries }) => entries));
        return restored;
      },
    };
    const holds = (script) => {
      const state = script.reduce(
        (now, [step, at]) => steps[step](now, now.marks[at % now.marks.length]),
        scheduleOf(MARKS),
      );
      const members = state.marks.map(edit.memberOf);
      expect(new Set(names(state)).size).toBe(state.marks.length);
      expect(members.filter((member, at) => member !== members[at - 1])).toEqual([...new Set(members)]);
      expect(scheduleStateSchema.parse(JSON.parse(JSON.stringify(state)))).toEqual(state);
    };
    fc.assert(fc.property(fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat())), holds), { seed: 4 });
  });
});

describe('saving and billing', () => {
  const takeoffOf = (state, basis?) => {
    const { totals, rules } = read(state, basis);
    return scheduleTakeoff(totals, rules);
  };

  it('gives a record for each bar, in millimetres', () => {
    const { bars } = takeoffOf(scheduleOf([MARKS[2], { size: '#4', code: '11', A: '2 ft', B: '1 ft', each: 5 }]));
    expect(bars.map(({ id, ...bar }) => bar)).toEqual([
      {
        mark: '01',
        shapeCode: '52',
        diameterMm: 8,
        count: 30,
        segments: [400, 180, 400, 180],
        bendDeduction: 48,
        cutLength: 1320,
      },
      {
        mark: '02',
        shapeCode: '11',
        barSize: 4,
        count: 5,
        segments: [609.6, 304.8],
        bendDeduction: 25.4,
        cutLength: 889,
      },
    ]);
  });

  it('bills one line a size, with wastage or net', () => {
    const { title, billings } = takeoffOf(scheduleOf(MARKS, { wastage: 10 }));
    expect(title).toBe('Bar schedule B1, C1');
    expect(billings.map(({ label, lines }) => [label, ...lines.map(({ quantity }) => quantity)])).toEqual([
      ['With 10% wastage', expect.closeTo(KG[8] * 1.1), expect.closeTo(KG[16] * 1.1)],
      ['Net weight', expect.closeTo(KG[8]), expect.closeTo(KG[16])],
    ]);
  });

  it('gives pounds and short tons in imperial', () => {
    const { summary, billings } = takeoffOf(scheduleOf([{ size: '#8', A: '30 ft', each: 100 }]), IMPERIAL);
    expect(summary).toBe('4.005 short tons net, 1 mark');
    expect(billings[0].lines).toMatchObject([
      { description: 'Rebar #8 (25.4 mm)', quantity: expect.closeTo(8010), unit: 'lb' },
    ]);
  });
});
