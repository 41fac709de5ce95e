import { expect, it } from '@jest/globals';
import { opening, run } from './support';

const SIZES = {
  beam: [4000, 230, 450],
  slab: [4000, 3000, 150],
  footing: [1500, 1500, 450],
  column: [300, 450, 3000],
  roundColumn: [300, 3000],
  wall: [4000, 2400, 200],
  stair: [150, 250, 1200, 150, '10'],
  thickenedSlab: [6000, 4000, 100, 300, 450],
};

it.each([
  // (230 − 50 − 16 − 5 × 16) ÷ 4 = 21
  ['beam', { bottom: '5-16' }, 'bottom', /gap is 21 mm and the minimum is 25 mm.*room for 4 bars/],
  ['beam', { bottom: '2-32 + 2-25' }, 'bottom', /minimum is 32 mm/],
  ['beam', { extraTop: '5-16' }, 'extraTop', /do not fit/],
  ['beam', { top: '1-12' }, 'top', /at least 2/],
  // 50 + 16 + 16 + 25 + 12
  ['beam', {}, 'bottom', /depth of at least 119 mm, and it is 110 mm/, [4000, 230, 110]],
  ['beam', { side: '24-12' }, 'side', /depth of at least/],
  ['beam', { stirrups: '8@30' }, 'stirrups', /at least 33 mm/],
  ['beam', { stirrupLegs: 'four' }, 'stirrupLegs', /at least 4 bars/],
  ['beam', { endZone: '600', endSpacing: '200' }, 'endSpacing', /at most the spacing in the middle/],
  ['beam', { endSpacing: '100' }, 'endZone', /how far/],
  ['beam', {}, 'cover', /do not fit/, [40, 230, 450]],
  ['beam', {}, 'stirrups', /at most 10,000 bars/, ['4000', 230, 450]],
  ['beam', { beamEnds: 'bent', leg: '30' }, 'leg', /must be at least/],
  ['slab', {}, 'crosswise', /thickness of at least 60 mm/, [4000, 3000, 55]],
  ['slab', { cover: '200' }, 'cover', /covers fill the member’s 150 mm/],
  ['beam', { cover: '250' }, 'cover', /covers fill the member’s 230 mm/],
  ['slab', { lengthwise: '10@30' }, 'lengthwise', /do not fit/],
  ['slab', { lengthwise: '100-10' }, 'lengthwise', /room for 85 bars/],
  ['slab', { cranks: 'crosswise' }, 'cranks', /too thin to crank/, [4000, 3000, 65]],
  ['slab', { cranks: 'crosswise', crankAt: '1500' }, 'crankAt', /would meet/],
  ['slab', { distribution: '8@300' }, 'distribution', /under top bars/],
  ['slab', { chairs: '10' }, 'chairs', /there are none/],
  ['slab', { topBars: '10@200', chairs: '12' }, 'chairs', /70 mm apart.*at least 72 mm/],
  ['slab', { baysAlong: '3 + 3' }, 'baysAlong', /add up to 6 m, and the slab is 4 m/],
  ['slab', { baysAlong: '2.5' }, 'baysAlong', /number of equal bays/],
  ['thickenedSlab', { edgeBars: '9-12' }, 'edgeBars', /do not fit/],
  ['footing', { footingEnds: 'bent' }, 'footingEnds', /must be at least/, [1500, 1500, 130]],
  ['footing', { lengthwise: '8-12' }, 'lengthwise', /room for 6 bars/, [4000, 300, 450]],
  ['column', { main: '5-16' }, 'main', /even number/],
  // Inside the ties, 204 holds 5 bars and 354 holds 9: 2 × (5 + 9) − 4.
  ['column', { main: '26-16' }, 'main', /room for 24 bars/],
  ['column', { main: '6-16', innerTie: 'diamond' }, 'innerTie', /middle bar of each face/],
  ['column', { innerTie: 'closed' }, 'innerTie', /at least 4 bars/],
  ['column', { ties: '0', crossTies: '1' }, 'crossTies', /has none/],
  // A circle of 188 with chords of 41: π ÷ asin(41 ÷ 188) = 14.3.
  ['roundColumn', { main: '15-16' }, 'main', /room for 14 bars/],
  ['roundColumn', { hoops: 'helix', ties: '8@20' }, 'ties', /do not fit/],
  // 80 + 2 × 22 + 25
  ['wall', { faces: 'two' }, 'vertical', /thickness of at least 149 mm/, [4000, 2400, 140]],
  ['stair', { cover: '70' }, 'waistBars', /waist of at least 160 mm/],
])('%s %j is an error on its field', (shape, bars, field, message, ...sizes) => {
  const { marks, isError, reading, totals } = run(shape, sizes[0] ?? SIZES[shape], bars);
  expect([marks, totals, isError]).toEqual([undefined, undefined, true]);
  expect(reading.fields[field].error).toMatch(message);
});

it('the most bars that an error names do fit', () => {
  expect(run('column', SIZES.column, { main: '24-16' }).problem).toBeUndefined();
  expect(run('roundColumn', SIZES.roundColumn, { main: '14-16' }).problem).toBeUndefined();
});

it('extra bars that the row has no room for make a row of their own', () => {
  expect(run('beam', SIZES.beam, { bottom: '4-16', extraBottom: '2-16' }).problem).toBeUndefined();
});

it('a void must lie in its member, and there is a limit to their number', () => {
  const hole = opening('slab', ['1', '1']);
  const place = `at:${hole.id}:0`;
  expect(run('slab', SIZES.slab, { [place]: '3.5' }, { voids: [hole] }).reading.fields[place].error).toMatch(
    /past the edge/,
  );
  const sleeves = { voids: [opening('circularSlab', ['50 mm'], { count: '51' })] };
  expect(run('slab', SIZES.slab, {}, sleeves).problem).toMatch(/no more than 50 voids/);
  expect(run('slab', SIZES.slab, { atVoids: 'through' }, sleeves).problem).toBeUndefined();
});

it('a method that cannot cut a set says so on that set', () => {
  const { reading } = run('beam', SIZES.beam, { top: '2-#4' }, { settings: { method: 'bs8666' } });
  expect(reading.fields.top.error).toMatch(/metric bars only/);
});
