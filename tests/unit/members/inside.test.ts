// No bar stands outside its concrete less the cover, laps and starters aside.
import { expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { findBarSize } from '@/data/barSizes';
import { layOut } from '@/functions/drawing/layout';
import { layMat, trimmingBars } from '@/functions/members/mat';
import { placeOpenings, wayOutside } from '@/functions/members/openings';
import { distributionBars, topBars, topStrips } from '@/functions/members/slab';
import { IMPERIAL, opening, run } from './support';

const DUST = 1e-9;
const between = (min, max) => fc.integer({ min, max });
const pick = (...options) => fc.constantFrom(...options);
const maybe = (text) => fc.oneof(fc.constant(''), text);
const counted = (...counts) =>
  fc.tuple(pick(...counts), pick('10mm', '12mm', '16mm', '20mm', '#5')).map((parts) => parts.join('-'));
const spaced = fc.tuple(pick('8mm', '10mm', '12mm', '#3'), between(75, 400)).map(([size, mm]) => `${size}@${mm}mm`);
const HOOKS = ['straight', 'hook90', 'hook180'];
const MATS = {
  lengthwise: spaced,
  crosswise: spaced,
  topLengthwise: maybe(spaced),
  topCrosswise: spaced,
  chairs: maybe(pick('8mm')),
};
const SLAB = {
  ...MATS,
  topBars: spaced,
  distribution: maybe(spaced),
  baysAlong: pick('1', '2', '3'),
  cranks: pick('none', 'both'),
  slabEnds: pick(...HOOKS),
};
const UPRIGHT = { ties: spaced, above: pick('stop') };

/** For each shape: its sizes, its bars, and the box inside its covers that each set has, as [along its run, across it]. */
const SHAPES = {
  beam: {
    sizes: [between(300, 9000), between(100, 600), between(100, 900)],
    bars: {
      bottom: counted(2, 4),
      top: counted(2),
      extraTop: maybe(counted(1, 2)),
      extraBottom: maybe(counted(1)),
      side: maybe(counted(2)),
      stirrups: spaced,
      stirrupLegs: pick('two', 'two', 'four'),
      beamEnds: pick(...HOOKS, 'bent'),
    },
    more: {
      span2: maybe(between(300, 6000).map((mm) => `${mm} mm`)),
      supportWidth: maybe(between(10, 600).map((mm) => `${mm} mm`)),
    },
    box([span, width, depth], set, { span2, supportWidth }) {
      const [second, support] = [span2, supportWidth].map((text) => parseInt(text || '0', 10));
      return set === 'stirrups' ? [width, depth] : [span + second + (second ? 3 : 2) * support, depth];
    },
  },
  column: {
    sizes: [between(150, 700), between(150, 900), between(300, 9000)],
    bars: {
      ...UPRIGHT,
      main: counted(4, 8, 12),
      crossTies: pick('', '2'),
      deepTies: pick('', '1'),
      innerTie: pick('none', 'closed', 'diamond'),
    },
    box: ([width, depth, height], set, _, cover) =>
      ({ main: [height + cover, width], deepTies: [depth, width] })[set] ?? [width, depth],
  },
  roundColumn: {
    sizes: [between(150, 1500), between(300, 9000)],
    bars: { ...UPRIGHT, main: counted(4, 7), hoops: pick('rings', 'helix') },
    box: ([diameter, height], set, _, cover) => (set === 'main' ? [height + cover, diameter] : [diameter, diameter]),
  },
  slab: {
    sizes: [between(300, 15_000), between(300, 9000), between(60, 400)],
    bars: SLAB,
    box: ([length, width, thickness], set, _, __, note) => [
      /^Distribution/.test(note) === /lengthwise/i.test(note) ? width : length,
      thickness,
    ],
  },
  thickenedSlab: {
    sizes: [between(3000, 9000), between(3000, 9000), between(100, 200), between(120, 600), between(210, 600)],
    bars: { lengthwise: pick('0'), crosswise: pick('0'), edgeBars: counted(1, 2), edgeLinks: spaced },
    box: ([length, width, , foot, depth], set, _, __, note) =>
      set === 'edgeLinks' ? [foot, depth] : [/lengthwise/.test(note) ? length : width, depth],
  },
  circularSlab: {
    sizes: [between(300, 9000), between(80, 400)],
    bars: { ...MATS, slabEnds: pick(...HOOKS) },
    box: (sizes) => sizes,
  },
  footing: {
    sizes: [between(300, 9000), between(300, 3000), between(100, 900)],
    bars: { ...MATS, footingEnds: pick('usual', 'bent', ...HOOKS) },
    box: ([length, width, depth], set) => [/lengthwise/i.test(set) ? length : width, depth],
  },
  wall: {
    sizes: [between(300, 15_000), between(300, 5000), between(80, 400)],
    bars: { vertical: spaced, horizontal: spaced, faces: pick('one', 'two') },
    box: ([length, height, thickness], set, _, cover) => [set === 'vertical' ? height + cover : length, thickness],
  },
  stair: {
    sizes: [between(100, 220), between(200, 350), between(400, 3000), between(60, 250), between(1, 20).map(String)],
    bars: { waistBars: spaced, stairCross: spaced, stairTop: maybe(spaced), landings: pick('stop') },
    box: ([rise, tread, width, waist, steps], set) => [
      set === 'stairCross' ? width : steps * Math.hypot(rise, tread),
      waist,
    ],
  },
};

/** The outside size of a cut bar, along its run and across it, from its legs, bends and hooks alone. */
function extentOf({ spec: { shape, sizes }, cut: { path, gauge } }) {
  const { A, B, C, D, E } = sizes;
  const curve = gauge.r + gauge.d;
  const hooks = Math.max(
    gauge.d,
    ...path.hooks.map((hook) => (hook ? curve + (hook.turn === 90 ? hook.tail : curve) : 0)),
  );
  if (shape.code === '99') {
    const half = (path.bends[0].turn * Math.PI) / 360;
    const straight = A - curve * (Math.tan(half) + 1);
    return [Math.sin(half), Math.cos(half)].map((share) => 2 * (straight * share + curve));
  }
  const extents = {
    '00': () => [A, hooks],
    11: () => [B, A],
    21: () => [B, Math.max(A, C)],
    46: () => [A + C + E + 2 * Math.sqrt(B * B - D * D), Math.max(D + gauge.d, hooks)],
    52: () => [A, B],
    75: () => [A, A],
    77: () => [A, A],
    98: () => [0, B],
  };
  return extents[shape.code]();
}

it.each(Object.entries(SHAPES))(
  'a %s is refused with a reason, or its bars fit inside its covers',
  (shape, { sizes, bars, more = {}, box }) => {
    const bases = pick(FRESH_BASIS, IMPERIAL, { ...FRESH_BASIS, decimalMark: ',' });
    const member = fc.record({
      sizes: fc.tuple(...sizes),
      bars: fc.record(bars),
      more: fc.record(more),
      cover: between(15, 50),
      basis: bases,
      method: pick('site', 'exact'),
    });
    let built = 0;
    fc.assert(
      fc.property(member, ({ sizes, bars, more, cover, basis, method }) => {
        const made = run(shape, sizes, { ...bars, cover: `${cover} mm` }, { ...more, basis, settings: { method } });
        for (const drawing of Object.values(made.draw()))
          expect(JSON.stringify(layOut(drawing, { width: 320, height: 100, fontSize: 12 }))).not.toMatch(
            /NaN|null|"strokes":\[\]/,
          );
        if (!made.marks)
          return void expect(Object.values(made.reading.fields).filter(({ error }) => error)).toHaveLength(1);
        expect(new Set(made.marks.map(({ key }) => key)).size).toBe(made.marks.length);
        for (const { id, whole, flags } of made.steel.marks) {
          const set = id.split(':')[0];
          const room = box(sizes, set, more, cover, whole.note).map((side) => (side - 2 * cover) / 1000 + DUST);
          const extent = extentOf(whole);
          if (id === 'innerTie:diamond') room.sort((a, b) => a - b);
          expect(extent[0]).toBeLessThanOrEqual(room[0]);
          // Hooks that are too tall can be laid over, which their flag says. A cross tie's lie in the level of its tie.
          if (!flags.some((flag) => flag.includes('Lay them over')) && !whole.spec.asLink)
            expect(extent[1]).toBeLessThanOrEqual(room[1]);
          if (whole.spec.shape.code === '99') expect(extent[1]).toBeLessThanOrEqual(room[1]);
        }
        built++;
      }),
      { seed: 14, numRuns: 50 },
    );
    expect(built).toBeGreaterThan(10);
  },
);

it('no bar of a mat lies outside its covers, or within the cover of a void', () => {
  const metres = (min, max) => between(min, max).map((mm) => mm / 1000);
  const place = fc.option(metres(0, 3000), { nil: undefined, freq: 2 });
  const group = fc.record({
    count: between(1, 3),
    sizes: fc.tuple(metres(50, 1500), metres(50, 1500)),
    at: fc.tuple(place, place),
  });
  const panels = fc.record({
    sides: fc.tuple(metres(2000, 9000), metres(2000, 9000)),
    round: fc.boolean(),
    edge: metres(15, 75),
    groups: fc.array(group, { maxLength: 3 }),
    spacing: metres(75, 400),
    bays: between(1, 4),
  });
  let stopped = 0;
  fc.assert(
    fc.property(panels, ({ sides: [length, width], round, edge, groups, spacing, bays }) => {
      const sides = [length, round ? length : width];
      const openings = placeOpenings(
        groups.map((one, at) => ({ ...one, id: `v${at}` })),
        sides,
      );
      const panel = { sides, round, edge, openings };
      fc.pre(openings.every((one) => wayOutside(one, panel) === undefined));
      const layer = { size: findBarSize('10 mm'), spacing };
      const bars = [0, 1].flatMap((way) => {
        const strips = round ? [] : topStrips(panel, way, bays, { inner: 0.3, end: 0.25 });
        return [
          ...layMat(panel, way, layer, undefined, 4),
          ...strips.flatMap((strip) => topBars(panel, way, strip, layer)),
          ...distributionBars(panel, way, strips, layer),
        ];
      });
      const outside = [];
      for (const { bands, shape, place } of [...bars, ...trimmingBars(panel, { size: layer.size, count: 2 }, 40)]) {
        stopped += Number(place.includes('>'));
        for (const { way, along, across, count } of bands) {
          if (shape.legs.A > along[1] - along[0] + 1e-5) outside.push([place, 'longer than its place']);
          for (let at = 0; at < count; at++) {
            const offset = across[0] + ((across[1] - across[0]) * at) / (count - 1 || 1);
            const covered = (position, side) => position > edge - DUST && position < side - edge + DUST;
            const inside = (end) =>
              round
                ? Math.hypot(end - length / 2, offset - length / 2) < length / 2 - edge + DUST
                : covered(end, sides[way]) && covered(offset, sides[1 - way]);
            const meets = ({ sides: runs }) =>
              offset > runs[1 - way][0] - edge + 1e-6 &&
              offset < runs[1 - way][1] + edge - 1e-6 &&
              along[1] > runs[way][0] - edge + 1e-6 &&
              along[0] < runs[way][1] + edge - 1e-6;
            if (!along.every(inside) || openings.some(meets)) outside.push([place, offset, along]);
          }
        }
      }
      expect(outside).toEqual([]);
    }),
    { seed: 14, numRuns: 150 },
  );
  expect(stopped).toBeGreaterThan(300);
});

it('a slab with the most voids still makes its marks', () => {
  const voids = [opening('slab', ['0.3', '0.3'], { count: '50' })];
  const { marks } = run(
    'slab',
    [12_000, 9000, 150],
    { trimming: '1-12', topBars: '8@200', distribution: '8@300' },
    { voids },
  );
  expect(marks.filter(({ key }) => key.startsWith('trimming')).length).toBeGreaterThan(1);
});
