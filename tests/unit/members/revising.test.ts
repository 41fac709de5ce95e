import { expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { duplicateMember, setMemberEntry } from '@/calculators/job/editMembers';
import { switchJob } from '@/calculators/job/switchJob';
import { enterBars, removeBars, restoreBars } from '@/calculators/members/edit';
import { entriesOf, stateOf } from '../../support/pours';
import { IMPERIAL, member, opening, piecesOf, read, run } from './support';

const resized = (job, at, key, text) => read(setMemberEntry(job, job.members[at].id, key, { text }));
const entered = (job, texts) => read(enterBars(job, job.members[0].id, entriesOf(texts)));
const numbers = ({ steel }) => Object.fromEntries(steel.marks.map(({ id, name }) => [id, name]));

it('examples count, with a doubt, until each is typed over or they are taken', () => {
  const beam = run('beam', [4000, 230, 450], { bottom: '2-20' });
  expect(beam.summary).toBe('Bottom 2-20 · Top e.g. 2-12 · Stirrups e.g. 8@150 · Cover 25 mm');
  const [doubt] = beam.doubts;
  expect([beam.doubts.length, doubt.text]).toEqual([1, expect.stringContaining('examples: top 2-12, stirrups 8@150.')]);
  const taken = read(enterBars(beam.job, beam.job.members[0].id, doubt.cure.apply({})));
  expect([taken.doubts, taken.examples, piecesOf(taken)]).toEqual([[], undefined, piecesOf(beam)]);
});

it('a column keeps its own bars when it is changed after another', () => {
  const column = (main) => member('column', ['450', '450', '3'], { bars: { main, ties: '0' } });
  const { members } = resized(read(stateOf([column('8-20'), column('4-12')])).job, 0, 'height', '3.3');
  expect(members.map((steel) => piecesOf({ steel }))).toEqual([
    [['00', '20 mm', 8, 3300 + 800]],
    [['00', '12 mm', 4, 3000 + 480]],
  ]);
});

it('a deep footing is bent up, whether it follows a thin one or was thin itself', () => {
  const footing = (depth) =>
    member('footing', ['1.5', '1.5', depth], { bars: { lengthwise: '12@150', crosswise: '12@150' } });
  const both = read(stateOf([footing('0.15'), footing('0.45')]));
  const bent = [
    ['21', '12 mm', 11, 2100 - 48],
    ['21', '12 mm', 11, 2076 - 48],
  ];
  expect(piecesOf(both).map(([code]) => code)).toEqual(['00', '00']);
  expect(piecesOf({ steel: both.members[1] })).toEqual(bent);
  expect(piecesOf(resized(both.job, 0, 'depth', '0.45'))).toEqual(bent);
});

it('marks keep their numbers as sizes change, and as sets and spans come and go', () => {
  const bars = { bottom: '2-16', top: '2-12', stirrups: '8@150', extraTop: '1-16' };
  const first = run('beam', [3000, 230, 450], bars, { span2: '3', supportWidth: '230' });
  const given = numbers(first);
  expect(Object.values(given)).toEqual(['01', '02', '03', '04', '05', '06']);
  expect(numbers(resized(first.job, 0, 'length', '4.2'))).toEqual(given);
  expect(numbers(entered(first.job, { bottom: '3-20', beamEnds: 'bent' }))).toEqual(given);
  expect(numbers(resized(first.job, 0, 'span3', '2'))).toEqual({ ...given, 'extraTop:0@2': '07' });
  const swapped = entered(first.job, { extraTop: '', side: '2-10' });
  expect(numbers(entered(swapped.job, { extraTop: '2-12' }))).toEqual({ ...given, 'side:0': '07' });
});

it('a copy has its void where the first has it', () => {
  const hole = opening('slab', ['1', '1']);
  const slab = run('slab', [4000, 3000, 150], { [`at:${hole.id}:0`]: '0.5' }, { voids: [hole] });
  const { members } = read(duplicateMember(slab.job, slab.job.members[0].id).value);
  expect(piecesOf({ steel: members[1] })).toEqual(piecesOf(slab));
});

it('bars that are added after a removal are new marks', () => {
  const beam = run('beam', [4000, 230, 450], { bottom: '3-16', top: '2-12', stirrups: '8@150' });
  const again = entered(removeBars(beam.job, beam.job.members[0].id), { bottom: '2-20' });
  expect(Object.values(numbers(beam))).toEqual(['01', '02', '03']);
  expect(again.members[0].marks.map(({ name }) => name)).toEqual(['04', '05', '06']);
});

it('removing the bars can be undone, numbers and all', () => {
  const beam = run('beam', [4000, 230, 450], { bottom: '2-20' });
  const [before] = beam.job.members;
  const bare = read(removeBars(beam.job, before.id));
  expect(bare.members).toEqual([]);
  expect(restoreBars(bare.job, before)).toEqual(beam.job);
});

it.each([
  [
    FRESH_BASIS,
    'imperial',
    [8000, 6000, 200],
    { lengthwise: '8@150', crosswise: '40-10', topBars: '#4@12"', baysAlong: '3.5 + 4.5' },
  ],
  [
    IMPERIAL,
    'metric',
    ['24', '18', '8'],
    { lengthwise: '#6@9', crosswise: '20-5', topBars: '4@12', baysAlong: '10-6 + 13 6' },
  ],
])('a switch of units keeps the bars and the bays', (basis, to, sizes, bars) => {
  const slab = run('slab', sizes, bars, { basis });
  const switched = read(switchJob(slab.job, basis, to), basis);
  expect(switched.doubts).toEqual([]);
  // A leg is rounded down to the sixteenth of an inch in one system, and to the millimetre in the other.
  expect(piecesOf(switched)).toEqual(
    piecesOf(slab).map(([code, size, count, length]) => [code, size, count, expect.closeTo(length, -0.6)]),
  );
});

it('makes again only the marks of the set that changed', () => {
  const slab = (crosswise, more) => run('slab', [4000, 3000, 150], { lengthwise: '10@150', crosswise }, more).marks;
  const [lengthwise, crosswise] = slab('10@150');
  const [same, changed] = slab('10@100');
  expect(same).toBe(lengthwise);
  // 4,000 less two covers of 20, in 27 and in 40 spaces.
  expect([crosswise.entries.each.text, changed.entries.each.text]).toEqual(['28', '41']);
  expect(slab('10@100', { basis: { ...FRESH_BASIS, decimalMark: ',' } })[0]).not.toBe(lengthwise);
});
