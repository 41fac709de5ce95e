import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { catalogue, searchCalculators } from '@/calculators/catalogue';
import { roundTo } from '@/functions/measure/rounding';
import { totalsOf } from '@/functions/quote/totals';
import { expectFigures, IMPERIAL, run } from './running';

const { PI, sqrt } = Math;

describe('the sixteen shapes', () => {
  it.each([
    ['rectangle', { length: 5, width: 3, depth: 200 }, { area: 15, perimeter: 16, volume: 3 }],
    ['square', { side: 4 }, { area: 16, perimeter: 16 }],
    ['circle', { diameter: 6 }, { area: 9 * PI, perimeter: 6 * PI }],
    ['triangle', { base: 6, height: 4 }, { area: 12 }],
    ['trapezoid', { base: 6, top: 4, height: 3 }, { area: 15 }],
    ['parallelogram', { base: 6, height: 4 }, { area: 24 }],
    // The perimeter of an ellipse with half-axes 3 and 2, from the elliptic integral.
    ['ellipse', { length: 6, width: 4 }, { area: 6 * PI, perimeter: 15.86544 }],
    ['sector', { radius: 4, angle: 90 }, { area: 4 * PI, perimeter: 8 + 2 * PI }],
    ['annulus', { outerDiameter: 6, innerDiameter: 4 }, { area: 5 * PI }],
    ['rhombus', { longDiagonal: 8, shortDiagonal: 6 }, { area: 24, perimeter: 20 }],
    ['polygon', { sides: 6, side: 2 }, { area: 6 * sqrt(3), perimeter: 12 }],
    ['lShape', { length: 6, width: 5, cutLength: 2, cutWidth: 3 }, { area: 24, perimeter: 22 }],
    ['box', { length: 4, width: 3, height: 2 }, { volume: 24, surface: 52 }],
    ['cylinder', { diameter: 2, height: 5 }, { volume: 5 * PI, surface: 12 * PI }],
    ['cone', { diameter: 6, height: 4 }, { volume: 12 * PI, surface: 24 * PI }],
    ['sphere', { diameter: 6 }, { volume: 36 * PI, surface: 36 * PI }],
  ])('%s', (shape, sizes, expected) => expectFigures('shapes', { shape, ...sizes }, expected));
});

describe('rooms and earth', () => {
  const room = { length: 5, width: 4, height: 3, doors: 1, windows: 2 };
  // 18 × 3, less 0.9 × 2.1 and 2 × 1.2 × 1.2.
  const walls = 54 - 1.89 - 2.88;

  it('deducts doors and windows', () => expectFigures('room', room, { walls, floor: 20, perimeter: 18 }));
  it('buys whole litres for two coats at 10 m² a litre', () =>
    expectFigures('paint', room, { covered: 2 * walls, paint: 10 }));
  it('takes 36 one-foot tiles for 6 × 6 ft', () =>
    expectFigures('flooring', { length: 6, width: 6, tileLength: 12, tileWidth: 12 }, { tiles: 36 }, IMPERIAL));
  it('bulks dug soil', () =>
    expectFigures('earthwork', { length: 10, width: 2, depth: 1.5, bulking: 25 }, { excavation: 30, loose: 37.5 }));
  it('brings more fill than the void', () =>
    expectFigures('earthwork', { work: 'fill', length: 9, width: 2, depth: 1, compaction: 10 }, { fill: 20 }));
});

describe('plaster', () => {
  // 30 − 1.89 − 1.44 is 26.67 m² a face. × 2 × 0.012 is 0.64008 m³ wet, and × 1.33 is 0.8513064 dry.
  // A seventh is cement: 0.1216152 m³, 175.1 kg, 3.5 bags.
  it('on both faces of a wall with a door and a window', () =>
    expectFigures(
      'plaster',
      { length: 10, height: 3, faces: 2, doors: 1, windows: 1 },
      { area: 53.34, wet: 0.64008, sand: 0.7296912, cement: 4 },
    ));
  // 100 × 0.02 × 1.33 × 1.1 is 2.926 m³. A fifth is 842.7 kg of cement, 16.9 bags.
  it('on a typed area, at 1:4 with wastage', () =>
    expectFigures(
      'plaster',
      { given: 'area', area: '2x50', thickness: 20, mortar: 4, wastage: 10 },
      { area: 100, sand: 2.3408, cement: 17 },
    ));
  // 648 ft² at half an inch is one cubic yard.
  it('in feet', () =>
    expectFigures('plaster', { length: 81, height: 8, mortar: 3 }, { wet: 27, sand: 0.9975 }, IMPERIAL));
});

it.each([
  ['wall', { length: 5, height: 2 }, { areaM2: 10 }],
  ['plaster', { length: 5, height: 2, faces: 2 }, { areaM2: 20 }],
  ['paint', { length: 5, width: 4, height: 3 }, { areaM2: 54 }],
  ['flooring', { length: 3, width: 2, tileLength: 600, tileWidth: 600, wastage: 10 }, { areaM2: 6 }],
  ['padOrStrip', { length: '2 m', width: '1 m', depth: '0.5 m', wastage: 10 }, { concreteM3: 1 }],
])('%s gives its net size for work that follows a quantity', (key, typed, measures) =>
  expect(run(key, typed).outcome.measures).toEqual(measures),
);

describe('the converter', () => {
  it.each([
    [{ value: `5' 6"`, from: 'ft', to: 'm' }, 1.6764],
    [{ value: '3.2+4.1', to: 'cm' }, 730],
    [{ value: '3 1/2', from: 'in', to: 'mm' }, 88.9],
    [{ category: 'area', value: '2x34.4', to: 'm2' }, 68.8],
  ])('reads %j', (typed, result) => expectFigures('converter', typed, { result }));
  it('asks what 2,750 m means', () => expect(run('converter', { value: '2,750' }).problem).toMatch(/2750 or 2\.750/));
  it('converts board feet', () =>
    expectFigures('converter', { category: 'volume', value: 24, from: 'boardFoot', to: 'ft3' }, { result: 2 }));
  it('takes the bag from Settings', () =>
    expectFigures(
      'converter',
      { category: 'mass', value: 1, from: 'tonne', to: 'bag' },
      { result: 25 },
      { ...FRESH_BASIS, bagMass: 40 },
    ));
});

describe('structures', () => {
  // Outside 3.3 × 2.3 × 1.65 is 12.5235 m³, less 9 of water. × 1.54 ÷ 7 × 1440 ÷ 50 is 22.3 bags.
  it('a rectangular tank', () =>
    expectFigures(
      'tank',
      { length: 3, width: 2, depth: 1.5 },
      { L: 9000, usGal: 9000 / 3.785411784, impGal: 9000 / 4.54609, wet: 3.5235, bags: 23 },
    ));
  it('a round tank with a cover', () =>
    expectFigures(
      'tank',
      { shape: 'cylindrical', diameter: 2, depth: 2, wall: 100, base: 200, roof: 100 },
      { L: 2000 * PI, wet: 1.21 * PI * 2.3 - 2 * PI },
    ));
  // 1 m³ of modular brickwork. The mortar is × 1.33 dry, of which 6 parts in 7 are sand.
  it('a modular brick wall', () =>
    expectFigures(
      'wall',
      { length: 2.5, height: 2, thickness: 200 },
      { units: 500, mortar: 0.2305, sand: (0.2305 * 1.33 * 6) / 7, cement: 2 },
    ));
  // Two leaves of 15 m², at 0.24 × 0.08 m a brick with its joints.
  it('a 230 mm wall of Indian bricks', () =>
    expectFigures('wall', { length: 5, height: 3, unit: 'indianBrick', thickness: 230 }, { units: 1563 }));
  it('a US block wall, at 1.125 a square foot, with a door', () =>
    expectFigures('wall', { length: 20, height: 8, doors: 1 }, { area: 140, units: 158 }, IMPERIAL));
  // 10 × 1 × (0.15 × 0.3 + 0.18 × 0.24 ÷ 2)
  it('a staircase', () =>
    expectFigures(
      'staircase',
      { rise: 180, tread: 240, width: '1 m', waist: 150, steps: 10 },
      { wet: 0.666, totalRise: 1.8, pitch: 36.8699 },
    ));
  it('isolated footings', () =>
    expectFigures('padOrStrip', { length: '1.5 m', width: '1.5 m', depth: '0.4 m', count: 4 }, { wet: 3.6 }));
  it('a strip footing', () =>
    expectFigures(
      'padOrStrip',
      { kind: 'strip', length: '20 m', width: '0.6 m', depth: '0.3 m', count: 4 },
      { wet: 3.6 },
    ));
  it('a gutter, by spacing', () =>
    expectFigures('gutter', { length: 80, height: 10 }, { downspouts: 3, pipe: 30 }, IMPERIAL));
  it('a gutter, by roof area', () => expectFigures('gutter', { length: 80, roof: 2400 }, { downspouts: 4 }, IMPERIAL));
  it('a hollow tube', () =>
    expectFigures(
      'tube',
      { diameter: 1000, bore: 800, length: 2, count: 3 },
      { tube: 1.5 * PI, hollow: 0.96 * PI, wet: 0.54 * PI },
    ));

  it('names the stair rule and the limit that is broken', () => {
    const stair = { tread: 10, width: 3, waist: 6, steps: 12 };
    expect(run('staircase', { ...stair, rise: '7 3/4' }, IMPERIAL).outcome.notices[0].tone).toBe('success');
    expect(run('staircase', { ...stair, rise: 8 }, IMPERIAL).outcome.doubt.text).toMatch(/IRC.*7¾ in/);
  });
});

describe('house cost', () => {
  const house = { area: 100, floors: 2, 'houseRate:standard:m2': 900 };
  it('splits the total', () =>
    expectFigures('houseCost', house, {
      total: 180_000,
      structure: 72_000,
      finishing: 45_000,
      services: 27_000,
      labour: 36_000,
    }));
  it('starts the area in the unit of the remembered rate', () => {
    const remembered = { houseRateUnit: { text: 'ft2' }, 'houseRate:standard:ft2': { text: '2000' } };
    expectFigures('houseCost', { area: 1500 }, { total: 3_000_000 }, { ...FRESH_BASIS, remembered });
  });
  it('equals its BOQ to the cent', () =>
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 9000 }), fc.integer({ min: 1, max: 3e6 }), (sqft, cents) => {
        const typed = { ...house, area: `${sqft} sqft`, 'houseRate:standard:m2': cents / 100 };
        const { headline, lines } = run('houseCost', typed).outcome;
        const billed = lines.map(({ quantity, rate }) => ({ quantity: roundTo(quantity, 3), rate }));
        expect(headline.value.toFixed(2)).toBe(totalsOf({ items: billed, taxPct: 0 }).total);
      }),
      { seed: 5, examples: [[1200, 2_000_000]] },
    ));
  it('compares percentages in hundredths', () =>
    expectFigures(
      'houseCost',
      { ...house, structure: 30.2, finishing: 21.4, services: 15.1, labour: 33.3 },
      { labour: 59_940 },
    ));
});

it.each([
  ['shapes', { shape: 'annulus', outerDiameter: 4, innerDiameter: 4 }, 'innerDiameter'],
  ['wall', { length: 1, height: 2.1, doors: 2 }, 'doors'],
  ['wall', { length: 3, height: 2, thickness: 140 }, 'thickness'],
  ['tube', { diameter: 300, bore: 300, length: 1 }, 'bore'],
  ['earthwork', { work: 'fill', length: 1, width: 1, depth: 1, compaction: 100 }, 'compaction'],
  ['houseCost', { structure: -10, labour: 70 }, 'structure'],
])('%s refuses %j at its field', (key, typed, field) => {
  const { outcome, reading } = run(key, typed);
  expect(outcome).toBeUndefined();
  expect(reading.fields[field].error).toBeTruthy();
});

it.each([
  ['bricks', 'Wall'],
  ['tile', 'Flooring'],
  ['rebar', 'Bar schedule'],
  ['cft', 'Unit converter'],
])('search finds "%s"', (word, title) => {
  expect(
    searchCalculators(catalogue(), word).flatMap(({ calculators }) => calculators.map((found) => found.title)),
  ).toContain(title);
});
