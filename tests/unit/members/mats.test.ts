import { describe, expect, it } from '@jest/globals';
import { IMPERIAL, inches, opening, piecesOf, run } from './support';

const MAT = { lengthwise: '10@150', crosswise: '10@150' };
const slab = (bars = {}, more = {}, sizes = [4000, 3000, 150]) => run('slab', sizes, { ...MAT, ...bars }, more);
const counts = (pieces) => pieces.map(([, , count, length]) => [count, length]);

describe('a slab', () => {
  it('has bars both ways', () => {
    // 2960 ÷ 150 = 19.7; 3960 ÷ 200 = 19.8. A 180° hook adds 9d.
    expect(piecesOf(slab({ crosswise: '12@200', slabEnds: 'hook180' }))).toEqual([
      ['00', '10 mm', 21, 3960 + 2 * 9 * 10],
      ['00', '12 mm', 21, 2960 + 2 * 9 * 12],
    ]);
  });

  it('counts an exact number of spaces once: 2.1 m at 150 is 15 bars', () => {
    expect(piecesOf(slab({}, {}, [4000, 2140, 150]))[0][2]).toBe(15);
  });

  it('cranks every second bar, the upper layer by less', () => {
    // The short span rises 150 − 40 − 10 = 100 and the long one 90. Each crank adds 0.414 of its rise,
    // less the part of a millimetre by which its slope is rounded down.
    const near = (length) => expect.closeTo(length, -0.6);
    expect(piecesOf(slab({ cranks: 'both' }))).toEqual([
      ['00', '10 mm', 11, 3960],
      ['46', '10 mm', 10, near(3960 + 2 * 0.414 * 90 - 4 * 10)],
      ['00', '10 mm', 14, 2960],
      ['46', '10 mm', 14, near(2960 + 2 * 0.414 * 100 - 4 * 10)],
    ]);
  });

  it('of two bays cranks a bar in each, which runs on over the middle support', () => {
    const [, cranked] = piecesOf(slab({ cranks: 'lengthwise', baysAlong: '2' }, {}, [8000, 3000, 150]), 'lengthwise');
    expect(cranked).toEqual(['46', '10 mm', 20, expect.closeTo(3980 + 1200 + 2 * 0.414 * 90 - 40, -0.6)]);
  });

  it('has top bars over each support, with distribution bars under them', () => {
    const floor = slab(
      { topBars: '8@200', distribution: '8@300', baysAlong: '3', baysAcross: '2' },
      {},
      [9000, 8000, 150],
    );
    // 7960 ÷ 200 = 39.8 and 8960 ÷ 200 = 44.8. Bays of 3000 along and 4000 across.
    expect(counts(piecesOf(floor, 'topBars'))).toEqual([
      [2 * 41, 750],
      [2 * 41, 1800],
      [2 * 46, 1000],
      [46, 2400],
    ]);
    expect(counts(piecesOf(floor, 'distribution'))).toEqual([
      [2 * 4 + 2 * 7, 7960],
      [2 * 5 + 9, 8960],
    ]);
  });

  it('takes bays of their own lengths, and gives the end ones what they lack of the slab', () => {
    const floor = slab({ topBars: '8@200', baysAlong: '2.9 + 4.9' }, {}, [8000, 3000, 150]);
    expect(piecesOf(floor, 'topBars').map((piece) => piece[3])).toEqual([750, 900 + 1500, 1250, 750]);
  });

  it('has a chair to each m² under top bars, as tall as the gap between the mats', () => {
    const mats = slab({ topLengthwise: '10@200', topCrosswise: '10@200', chairs: '10' }, {}, [4000, 3000, 200]);
    expect(piecesOf(mats, 'chairs')).toEqual([['98', '10 mm', 12, 300 + 2 * (200 - 40 - 40) + 2 * 200 - 8 * 10]]);
    // Strips of 1 m at both ends and 0.75 m at both sides leave 2 × 1.5 m bare.
    expect(piecesOf(slab({ topBars: '8@200', chairs: '8' }), 'chairs')[0][2]).toBe(9);
  });

  it('of 4 in takes 3 in of cover at its edges, and dowels', () => {
    const bars = { lengthwise: '#4@18"', crosswise: '#4@18"', edgeCover: '3', dowels: '#4@24', dowelEdges: 'widths' };
    // 234 ÷ 18 = 13; 282 ÷ 18 = 15.7; 234 ÷ 24 = 9.75.
    expect(piecesOf(slab(bars, { basis: IMPERIAL, settings: { stock: '40' } }, ['24', '20', '4']), '', inches)).toEqual(
      [
        ['00', '#4', 14, 282],
        ['00', '#4', 17, 234],
        ['00', '#4', 2 * 11, 24],
      ],
    );
  });
});

describe('a void in a slab', () => {
  const stairwell = opening('slab', ['1', '0.6']);
  const SPARSE = { lengthwise: '10@200', crosswise: '0', cover: '25' };
  const holed = (bars, voids = [stairwell]) => slab({ ...SPARSE, ...bars }, { voids }, [4050, 3050, 150]);

  it('stops the bars that meet it at its cover', () => {
    // Bars lie at 25, 225 … 3025. With its covers the void spans 1200 to 1850, and 1500 to 2550 along.
    expect(counts(piecesOf(holed()))).toEqual([
      [12, 4000],
      [4, 1475],
      [4, 1475],
    ]);
  });

  it('says on which side of it each mark lies', () => {
    const notes = ({ marks }) => marks.map(({ entries }) => entries.note.text);
    expect(notes(holed({ crosswise: '10@200' }))).toEqual([
      'Lengthwise at 200 mm',
      'Lengthwise at 200 mm, left of a void',
      'Lengthwise at 200 mm, right of a void',
      'Crosswise at 200 mm',
      'Crosswise at 200 mm, in front of a void',
      'Crosswise at 200 mm, behind a void',
    ]);
    const windows = { voids: [opening('wall', ['1', '1']), opening('wall', ['1', '1'])] };
    expect(notes(run('wall', [6000, 3000, 200], {}, windows)).join()).toMatch(
      /^(?=.*Vertical[^,]*, below a void)(?=.*Vertical[^,]*, above a void)(?=.*Horizontal[^,]*, between voids)/,
    );
  });

  it('is trimmed a lap past each corner', () => {
    expect(counts(piecesOf(holed({ trimming: '2-12' }), 'trimming'))).toEqual([
      [4, 1000 + 960],
      [4, 600 + 960],
    ]);
  });

  it('at an edge has no trimming outside the slab, and none past its cover', () => {
    const atEdge = holed({ trimming: '1-12', [`at:${stairwell.id}:0`]: '0' });
    expect(counts(piecesOf(atEdge))).toEqual([
      [12, 4000],
      [4, 3000],
      [2, 975 + 480],
      [1, 600 + 960],
    ]);
  });

  it('lets the bars run on where that is chosen, and flags those over a recess', () => {
    expect(counts(piecesOf(holed({ atVoids: 'through' })))).toEqual([[16, 4000]]);
    const { marks } = holed({}, [opening('slab', ['1', '0.6', '50 mm'])]);
    expect(marks.map(({ flags }) => flags)).toEqual([[expect.stringMatching(/does not go right through/)]]);
  });
});

it('a circular slab has chords, cut to the shortest of each group', () => {
  // Inside the covers it is 2000 across: ten strips, whose middles are 100, 300 … 900 from the centre.
  const chord = (offset) => Math.floor(2 * Math.sqrt(1000 ** 2 - offset ** 2));
  const disc = (chords) =>
    counts(piecesOf(run('circularSlab', [2040, 150], { lengthwise: '10@200', crosswise: '0', chords })));
  expect(disc('2')).toEqual([
    [6, chord(500)],
    [4, chord(900)],
  ]);
  expect(disc('100')).toEqual([100, 300, 500, 700, 900].map((offset) => [2, chord(offset)]));
});

it('a thickened edge has bars all round, corner bars and links', () => {
  const bars = {
    lengthwise: '0',
    crosswise: '0',
    edgeCover: '50',
    edgeBars: '2-12',
    edgeCorners: '2-12',
    edgeLinks: '8@500',
  };
  // Links of 200 × 380, between the corners: 5400 ÷ 500 = 10.8 and 3400 ÷ 500 = 6.8.
  expect(piecesOf(run('thickenedSlab', [6000, 4000, 100, 300, 450], bars))).toEqual([
    ['00', '12 mm', 4, 5900],
    ['00', '12 mm', 4, 3900],
    ['11', '12 mm', 8, 2 * 480 - 24],
    ['52', '8 mm', 2 * 12 + 2 * 8, 2 * (200 + 380) + 20 * 8],
  ]);
});

describe('a footing', () => {
  const PAD = { lengthwise: '12@150', crosswise: '12@150' };

  it('isolated, with both layers bent up to the top cover', () => {
    // 1400 ÷ 150 = 9.3; 1700 ÷ 150 = 11.3. The lower legs are 350, and the upper ones 12 less.
    expect(piecesOf(run('footing', [1800, 1500, 450], PAD, { count: '4' }))).toEqual([
      ['21', '12 mm', 4 * 11, 350 + 1700 + 350 - 4 * 12],
      ['21', '12 mm', 4 * 13, 338 + 1400 + 338 - 4 * 12],
    ]);
  });

  // A 12 mm bar needs an end leg of 125 mm. Covers of 50 and the lower layer take 112 mm of the depth.
  it.each([
    [150, '00'],
    [236, '00'],
    [237, '21'],
  ])('%d mm deep has bars of shape %s', (depth, code) => {
    expect(piecesOf(run('footing', [2000, 2000, depth], PAD)).map(([shape]) => shape)).toEqual([code, code]);
  });

  it('with a top mat on chairs', () => {
    const bars = { ...PAD, footingEnds: 'straight', topLengthwise: '8-10', topCrosswise: '10@250', chairs: '12' };
    expect(piecesOf(run('footing', [2100, 1500, 600], bars)).slice(2)).toEqual([
      ['00', '10 mm', 8, 2000],
      ['00', '10 mm', 9, 1400],
      ['98', '12 mm', 4, 300 + 2 * (500 - 24 - 20) + 400 - 8 * 12],
    ]);
  });

  it('sloped, is as deep as its base', () => {
    expect(piecesOf(run('slopedFooting', [2000, 2000, 500, 500, 250, 300], PAD))[0][3]).toBe(150 + 1900 + 150 - 48);
  });

  it('a strip of 40 m, whose three whole stock bars share a mark', () => {
    // (39900 − 480) ÷ (12000 − 480) = 3.4, so 4 pieces. 39900 ÷ 200 = 199.5. These are a strip's examples.
    expect(piecesOf(run('footing', [40_000, 600, 300], {}))).toEqual([
      ['00', '12 mm', 3 * 3, 12_000],
      ['00', '12 mm', 3, 39_900 + 3 * 480 - 3 * 12_000],
      ['00', '10 mm', 201, 500],
    ]);
  });

  it('a strip of 89 ft from 20 ft stock, with no cross bars', () => {
    const strip = run(
      'footing',
      ['89', '16', '8'],
      { lengthwise: '2-#4', crosswise: '0' },
      { basis: IMPERIAL, settings: { stock: '20' } },
    );
    // 1062 in between covers, lapped by 20: (1062 − 20) ÷ (240 − 20) = 4.7.
    expect(piecesOf(strip, '', inches)).toEqual([
      ['00', '#4', 2 * 4, 240],
      ['00', '#4', 2, 1062 + 4 * 20 - 4 * 240],
    ]);
  });
});

describe('a wall', () => {
  const BARS = { vertical: '12@250', horizontal: '10@300' };

  it('has its bars, dowels and corner bars in both faces', () => {
    const bars = { ...BARS, faces: 'two', wallDowels: '12@250', wallCorners: '10@300', corners: '4' };
    // 4920 ÷ 250 = 19.7; 2320 ÷ 300 = 7.7.
    expect(piecesOf(run('wall', [5000, 2400, 200], bars))).toEqual([
      ['00', '12 mm', 2 * 21, 2360],
      ['00', '10 mm', 2 * 9, 4920],
      ['11', '12 mm', 2 * 21, 300 + 200 + 480 - 24],
      ['11', '10 mm', 2 * 4 * 9, 2 * 400 - 20],
    ]);
  });

  it('keeps only the top of the verticals over a door', () => {
    const door = opening('wall', ['0.9', '2']);
    const wall = run(
      'wall',
      [5080, 2400, 200],
      { ...BARS, horizontal: '0', [`at:${door.id}:1`]: '0' },
      { voids: [door] },
    );
    // Bars stand at 40, 290 … 5040, and the door with its covers spans 2050 to 3030.
    expect(counts(piecesOf(wall))).toEqual([
      [18, 2360],
      [3, 2360 - 2040],
    ]);
  });
});

describe('a stair', () => {
  // Ten steps of 150 × 200 make a waist of 2500.
  const stair = (bars) =>
    piecesOf(run('stair', [150, 200, 1240, 150, '10'], { waistBars: '12@150', stairCross: '8@200', ...bars }));
  // Each bend turns through 36.9°, which the site rule makes 0.82d.
  const bend = (d) => (d * Math.asin(0.6) * 4) / Math.PI;

  it('laps its main and top bars into the landings', () => {
    // 1200 ÷ 150 = 8; 2460 ÷ 200 = 12.3; 625 ÷ 200 = 3.1.
    expect(stair({ stairTop: '10@200' })).toEqual([
      ['26', '12 mm', 9, expect.closeTo(2500 + 2 * 480 - 2 * bend(12), 0)],
      ['15', '10 mm', 2 * 7, expect.closeTo(625 + 400 - bend(10), 0)],
      ['00', '8 mm', 14 + 2 * 5, 1200],
    ]);
  });

  it('with no landings stops them at the covers', () => {
    expect(stair({ landings: 'stop' })[0]).toEqual(['00', '12 mm', 9, 2460]);
  });
});
