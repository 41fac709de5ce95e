import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { describeSizes } from '@/calculators/concrete/parts';
import { editJob } from '@/calculators/job/editJob';
import {
  addMember,
  addVoid,
  duplicateMember,
  insertMember,
  moveMember,
  removeMember,
  setMemberEntry,
  setShape,
} from '@/calculators/job/editMembers';
import { mapJobForms } from '@/calculators/job/forms';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { withSlabChoice } from '@/calculators/job/slabChoice';
import { switchJob } from '@/calculators/job/switchJob';
import { jobTakeoff } from '@/calculators/job/takeoff';
import { IMPERIAL, member, opening, run, stateOf, values } from '@/tests/support/pours';
import { jobStateSchema } from '@/types/job';

const slab = (more) => member('slab', ['4', '3', '0.15'], more);
const type = (job, at, key, text) => setMemberEntry(job, job.members[at].id, key, { text });
const wet = (job) => run(job).total.wetM3;
const takeoff = (job) => jobTakeoff(job, FRESH_BASIS).value;
const edit = (job, change = (same) => same) => editJob(job, FRESH_BASIS, change);

it('doubts the formwork of a slab on columns until it is suspended', () => {
  const roof = slab();
  const frame = stateOf([roof, member('column', ['300', '300', '3.15'], { slabFrom: roof.id })]);
  expect(run(frame).total.doubts).toEqual([]);
  const formed = { ...frame, concrete: { formwork: { text: 'yes' } } };
  const [doubt] = run(formed).total.doubts;
  expect(doubt.text).toMatch(/^Slab 1 is on columns/);
  const { doubts, formwork } = run(doubt.cure.apply(formed)).total;
  expect([doubts, formwork.soffitM2]).toEqual([[], 12]);
});

describe('the list', () => {
  it('refuses a 501st member, however it is added', () => {
    const full = addMember(stateOf(Array.from({ length: 499 }, () => slab())), 'slab').value;
    expect(full.members).toHaveLength(500);
    for (const more of [addMember(full, 'beam'), duplicateMember(full, full.members[0].id), insertMember(full, slab())])
      expect(more.error).toMatch(/at most 500 members/);
  });

  it('duplicates under another id and name, right after the member', () => {
    const job = stateOf([slab({ name: 'Roof' }), slab()]);
    const [first, copy] = duplicateMember(job, job.members[0].id).value.members;
    expect(copy.id).not.toBe(first.id);
    expect(copy.entries).toEqual({ ...first.entries, name: { text: 'Roof copy' } });
  });

  it.each([
    [0, 1, 'bac'],
    [2, -1, 'acb'],
    [0, -1, 'abc'],
    [2, 1, 'abc'],
  ])('moves member %i by %i', (at, by, order) => {
    const job = stateOf([...'abc'].map((name) => slab({ name })));
    const { members } = moveMember(job, job.members[at].id, by);
    expect(members.map(({ entries }) => entries.name.text).join('')).toBe(order);
  });

  it('reads again only the member that changed, and all of them when the units do', () => {
    const before = stateOf([slab(), slab(), slab()]);
    const after = type(before, 0, 'length', '5');
    const same = (a, b) => a.members.map((one, at) => one === b.members[at]);
    expect(same(run(before), run(after))).toEqual([false, true, true]);
    expect(same(run(before), run(before, IMPERIAL))).toEqual([false, false, false]);
  });
});

describe('a void', () => {
  // A footing of 2 m³, and a slab of 1.8 m³ with a void of 0.6.
  const job = stateOf([member('footing', ['2', '2', '0.5']), slab({ voids: [opening('slab', ['2', '2'])] })]);
  const [, holed] = job.members;

  it('goes with its member, and comes back with it', () => {
    const without = removeMember(job, holed.id);
    expect(wet(without)).toBeCloseTo(2);
    expect(insertMember(without, holed, 1).value).toEqual(job);
    expect(wet(moveMember(job, holed.id, -1))).toBeCloseTo(3.2);
  });

  it('follows its member’s thickness and count, and is in its copy', () => {
    expect(wet(type(job, 1, 'thickness', '0.1'))).toBeCloseTo(2 + 8 * 0.1);
    expect(wet(type(job, 1, 'count', '3'))).toBeCloseTo(2 + 3 * 1.2);
    expect(wet(duplicateMember(job, holed.id).value)).toBeCloseTo(2 + 2 * 1.2);
  });

  it('keeps a thickness of its own, and can be counted in all', () => {
    const pits = slab({ count: '3', voids: [opening('slab', ['2', '2', '0.05'], { counted: 'all', count: '2' })] });
    expect(wet(stateOf([pits]))).toBeCloseTo(5.4 - 2 * 0.2);
  });

  it('is in the mix and on the formwork that its member is given later', () => {
    const formed = { ...job, concrete: { formwork: { text: 'yes' } } };
    const { total } = run(type(type(formed, 1, 'mix', 'M20'), 1, 'support', 'suspended'));
    expect(total.portions.map(({ wetM3 }) => wetM3)).toEqual([expect.closeTo(2), expect.closeTo(1.2)]);
    expect(total.formwork.soffitM2).toBeCloseTo(8);
  });

  it('turns with its member when that changes shape, and keeps its sizes', () => {
    const flat = stateOf([slab({ voids: [opening('slab', ['2', '1'])] })]);
    const wall = type(setShape(flat, flat.members[0].id, 'wall'), 0, 'height', '3 m');
    const [{ shape, entries }] = wall.members[0].voids;
    expect([shape, entries.height.text]).toEqual(['wall', '1']);
    expect(setShape(wall, wall.members[0].id, 'slab').members[0].voids).toEqual(flat.members[0].voids);
  });

  it('is printed with the thickness that it takes from its member', () => {
    const [, through] = run(stateOf([slab({ voids: [opening('slab', ['2', '1'])] })])).total.parts;
    expect(describeSizes(through.shape, through.reading, '.')).toBe('2 m × 1 m × 0.15 m');
  });

  it('stands upright in a wall or a beam', () => {
    const shapes = ['slab', 'wall', 'beam'].map(
      (shape) => addVoid(setShape(job, holed.id, shape), holed.id).value.members[1].voids[1].shape,
    );
    expect(shapes).toEqual(['slab', 'wall', 'wall']);
  });

  it.each([
    [[['4.1', '1']], 'Void in Slab 2 is longer than its member.'],
    [[['1', '3.1']], 'Void in Slab 2 is wider than its member.'],
    [[['1', '1', '0.2']], 'Void in Slab 2 is thicker than its member.'],
    [
      [
        ['3', '3'],
        ['2', '3'],
      ],
      'The voids in Slab 2 are together larger than it is.',
    ],
    [[['4', '3']], undefined],
  ])('of %j is doubted in a 4 × 3 × 0.15 slab: %s', (sizes, text) => {
    const voids = sizes.map((one) => opening('slab', one));
    expect(takeoff(stateOf([slab(), slab({ voids })])).doubts[0]?.text).toBe(text);
  });
});

describe('a beam or a column as drawn', () => {
  const roof = member('slab', ['10', '8', '0.125'], { name: 'Roof' });
  const under = { slabFrom: roof.id };
  const beam = member('beam', ['3.4', '230', '450'], { span2: '3', span3: '3.7', supportWidth: '230', ...under });
  const job = stateOf([roof, beam, member('column', ['230', '450', '3'], under)], { formwork: 'yes' });
  const volumes = (one) => run(one).total.parts.map(({ amounts }) => amounts.m3);
  const expectUnder = (one, t) =>
    expect(volumes(one).slice(-2)).toEqual([
      expect.closeTo(10.1 * 0.23 * (0.45 - t), 9),
      expect.closeTo(0.1035 * (3 - t), 9),
    ]);

  it('counts the clear spans, below the slab, and forms only that', () => {
    expectUnder(job, 0.125);
    expect(values(run(job)).formwork).toBeCloseTo(36 * 0.125 + 10.1 * (0.23 + 0.65) + 1.36 * 2.875, 9);
    expect(sizeMembers(job, FRESH_BASIS)[1].geometry).toMatchObject({
      spans: [3.4, 3, 3.7],
      supports: Array(4).fill(expect.closeTo(0.23)),
    });
  });

  it('follows its slab through a new thickness, a new name, a move and a switch of units', () => {
    expectUnder(type(type(job, 0, 'thickness', '0.15'), 0, 'name', 'Floor'), 0.15);
    expect(wet(moveMember(job, roof.id, 2))).toBeCloseTo(wet(job), 9);
    expectUnder(switchJob(job, FRESH_BASIS, 'imperial'), 0.125);
  });

  it('stops following once a thickness is typed, or no slab is chosen', () => {
    const own = type(type(type(job, 1, 'slab', '100'), 2, 'slabFrom', ''), 0, 'thickness', '0.2');
    expect(volumes(own).slice(1)).toEqual([expect.closeTo(10.1 * 0.23 * 0.35), expect.closeTo(0.3105)]);
  });

  it('has no total while its slab is gone, and is offered another choice', () => {
    const gone = removeMember(job, roof.id);
    expect(run(gone).problem).toMatchObject({
      memberId: beam.id,
      problem: expect.stringMatching(/no longer in the job/),
    });
    const { fields } = withSlabChoice(sizeMembers(gone, FRESH_BASIS)[0], gone, FRESH_BASIS);
    expect(fields.find(({ key }) => key === 'slabFrom').options).toEqual([{ value: '', label: 'No slab' }]);
    expectUnder(insertMember(gone, roof, 0).value, 0.125);
  });

  it('refuses a depth that is all slab', () =>
    expect(run(type(job, 1, 'depth', '125')).problem.problem).toMatch(/^Depth: Must be more than the slab/));
});

describe('the takeoff', () => {
  it('saves what was typed, with its inputs and outputs', () => {
    const job = stateOf([slab()], { wastage: '5' });
    expect(jobStateSchema.parse(JSON.parse(JSON.stringify(job)))).toEqual(job);
    expect(takeoff(job)).toMatchObject({
      title: 'Slab 4 m × 3 m × 0.15 m',
      summary: 'Wet volume 1.80 m³ · Cement 12 bags',
      inputs: { thickness: { value: 0.15, unit: 'm' }, wastage: { value: 5, unit: '%' } },
      outputs: { bags: { value: 12, unit: 'bags' } },
      measures: { concreteM3: expect.closeTo(1.8), areaM2: 12 },
    });
  });

  it('carries each doubt with its cure', () => {
    const job = stateOf([member('slab', ['4', '3', '150'])], { mix: '1:15:3' });
    const { doubts } = takeoff(job);
    expect(doubts.map(({ cure }) => cure.label)).toEqual(['150 mm', '1:1.5:3']);
    // 1.8 m³ of M20 at 8.06 bags each.
    expect(takeoff(doubts.reduce((now, { cure }) => cure.apply(now), job))).toMatchObject({
      doubts: [],
      outputs: { bags: { value: 15 } },
    });
  });

  const BARS = { lengthwise: '10@200', crosswise: '10@200', cover: '25' };
  // 16 bars of 3.95 m and 21 of 2.95 m, at 0.617 kg/m.
  const KG = (16 * 3.95 + 21 * 2.95) * 0.617;

  it('bills concrete and steel together, and steel alone on a steel-only job', () => {
    const job = edit(stateOf([slab({ bars: BARS })]));
    const kinds = (one) => takeoff(one).billings[0].lines.map(({ kind }) => kind);
    expect(kinds(job)).toEqual(['cement', 'sand', 'gravel', 'steel']);
    expect(kinds({ ...job, steelOnly: true })).toEqual(['steel']);
    expect(takeoff(job).measures).toMatchObject({ concreteM3: expect.closeTo(1.8), steelKg: expect.closeTo(KG, 0) });
  });

  it('gives a copy’s bars numbers of their own, and never those of a removed member', () => {
    const marks = (job) => takeoff(job).bars.map(({ mark }) => mark);
    const job = edit(stateOf([slab({ bars: BARS })]));
    const copy = (now) => duplicateMember(now, job.members[0].id).value;
    const two = edit(job, copy);
    expect(marks(two)).toEqual(['01', '02', '03', '04']);
    const one = edit(two, (now) => removeMember(now, two.members[1].id));
    expect(marks(edit(one, copy))).toEqual(['01', '02', '05', '06']);
  });

  it('visits each form once, under an id that a move does not change', () => {
    const job = stateOf([slab({ bars: BARS, voids: [opening('slab', ['1', '1'])] }), slab()]);
    const idsOf = (one) => {
      const ids = [];
      expect(mapJobForms(one, FRESH_BASIS, (id, _, entries) => (ids.push(id), entries))).toEqual(one);
      return ids.sort();
    };
    expect(new Set(idsOf(job)).size).toBe(6);
    expect(idsOf(moveMember(job, job.members[0].id, 1))).toEqual(idsOf(job));
  });
});
