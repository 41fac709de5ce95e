import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { mergeLines, putItem, checkQuantities } from '@/functions/billing/boq';
import { changeUnit, priceItem } from '@/functions/billing/items';
import { priceLines } from '@/functions/billing/pricing';
import type { Material } from '@/types/material';
import type { Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { BARS, CEMENT, GRAVEL, material, SAND, STEEL } from './goods';

const EMPTY: Project = { id: 'p', name: 'Garage', createdAt: '', updatedAt: '', taxPct: 0, items: [] };
const LABOUR = { description: 'Labour', quantity: 2, unit: 'day', rate: 150 };

function add(project: Project, lines: MaterialLine[], materials: Material[] = [], calculationId = 'slab') {
  const origin = { calculationId, billingKey: 'materials' };
  return mergeLines(project, origin, priceLines(lines, materials, {}, 'metric'), 'metric');
}
const rows = ({ items }: Project) => items.map((item) => [item.description, item.quantity, item.unit, item.rate]);
const edit = (project: Project, index: number, change: object) =>
  putItem(project, project.items[index].id, { ...project.items[index], ...change });

describe('billing a calculation again', () => {
  it('updates its lines in place, drops what is gone and leaves other lines alone', () => {
    const first = putItem(add(EMPTY, [CEMENT, SAND]), 'labour', LABOUR);
    const again = add(add(first, [SAND], [], 'footing'), [{ ...CEMENT, quantity: 16 }, GRAVEL]);
    expect(rows(again)).toEqual([
      ['Cement', 16, 'bag', 0],
      ['Gravel', 1.584, 'm³', 0],
      ['Labour', 2, 'day', 150],
      ['Sand', 0.792, 'm³', 0],
    ]);
    expect(again.items[0].id).toBe(first.items[0].id);
    expect(again.items.map(({ sortOrder }) => sortOrder)).toEqual([0, 1, 2, 3]);
  });

  it('keeps a rate and its unit, whatever the library now says', () => {
    const first = add(EMPTY, [SAND], [material('Sand', 'cft', 2)]);
    expect(rows(add(first, [{ ...SAND, quantity: 1 }], [material('Sand', 'kg', 9)]))).toEqual([
      ['Sand', 35.315, 'cft', 2],
    ]);
  });

  it('keeps a description that the user wrote', () => {
    const first = edit(add(EMPTY, [CEMENT, SAND]), 0, { description: 'OPC for the slab' });
    const again = add(first, [CEMENT, { ...SAND, description: 'Damp sand' }]);
    expect(again.items.map(({ description }) => description)).toEqual(['OPC for the slab', 'Damp sand']);
  });

  it('prices a line that had no price', () =>
    expect(rows(add(add(EMPTY, [CEMENT]), [CEMENT], [material('Cement bag', 'bag', 9.5)]))).toEqual([
      ['Cement', 12, 'bag', 9.5],
    ]));

  it('converts the rate of a bag whose mass has changed', () => {
    const first = edit(add(EMPTY, [CEMENT]), 0, { rate: 9.5 });
    expect(rows(add(first, [{ ...CEMENT, quantity: 23, kgEach: 25 }]))).toEqual([['Cement', 23, 'bag', 4.75]]);
  });

  it('keeps buying the pack that was priced', () => {
    const first = add(EMPTY, [CEMENT], [material('Cement 25 kg', 'bag', 5)]);
    expect(rows(add(first, [{ ...CEMENT, quantity: 13 }]))).toEqual([['Cement 25 kg', 26, '25 kg bag', 5]]);
  });

  it('carries a rate between net weight and bars to buy', () => {
    const byWeight = edit(add(EMPTY, [STEEL]), 0, { rate: 2 });
    expect(rows(add(byWeight, [BARS]))[0].slice(1)).toEqual([189.6, 'kg', 2]);
    const byBar = edit(add(EMPTY, [BARS]), 0, { rate: 37.92 });
    expect(rows(add(byBar, [STEEL]))[0].slice(1)).toEqual([180, 'kg', 2]);
  });

  it('drops a rate whose unit says nothing about the new quantity', () => {
    const first = edit(add(EMPTY, [SAND]), 0, { unit: 'truck', quantity: 1, rate: 200 });
    expect(rows(add(first, [{ ...SAND, quantity: 40 }]))).toEqual([['Sand', 40, 'm³', 0]]);
  });

  it('follows a rate that was changed in the calculator', () => {
    const line: MaterialLine = {
      key: 'structure',
      kind: 'other',
      description: 'Structure',
      quantity: 1,
      unit: 'lump sum',
      rate: 5000,
    };
    const first = edit(add(EMPTY, [line]), 0, { rate: 5200 });
    expect(add(first, [line]).items[0].rate).toBe(5200);
    expect(add(first, [{ ...line, rate: 7000 }]).items[0].rate).toBe(7000);
  });

  it('changes nothing the second time', () =>
    fc.assert(
      fc.property(
        fc.subarray([CEMENT, SAND, GRAVEL, BARS]),
        fc.constantFrom('bag', 'nos', 'kg', 'ton', 'cft', '25 kg bag', 'bar', 'load', ''),
        (lines, unit) => {
          const library = ['Cement', 'Sand', 'Gravel', 'Rebar 16 mm'].map((name) =>
            material(name, unit, 3, { density: 1550 }),
          );
          const once = add(EMPTY, lines, library);
          expect(add(once, lines, library)).toEqual(once);
        },
      ),
      { seed: 11, numRuns: 200 },
    ));

  it('refuses a quantity too large to bill', () =>
    expect(checkQuantities(priceLines([{ ...SAND, quantity: 1e12 }], [], {}, 'metric'))).toMatch('Sand: a quantity'));
});

describe('one line', () => {
  const [cement, sand] = add(EMPTY, [CEMENT, SAND]).items;

  it('converts its rate with its unit', () => {
    expect(changeUnit({ ...cement, rate: 9.5 }, 'tonne', 'metric')).toMatchObject({ quantity: 0.6, rate: 190 });
    expect(changeUnit({ ...sand, rate: 40 }, 'kg', 'metric')).toMatchObject({ quantity: 1267.2, rate: 0.025 });
    expect(changeUnit(LABOUR, 'kg', 'metric')).toBeUndefined();
  });

  it('is priced from the exact quantity, or from the one that the user typed', () => {
    const inBrass = changeUnit(sand, 'brass', 'metric')!;
    const byWeight = material('Sand', 'kg', 0.03);
    expect(priceItem(inBrass, byWeight, 'metric')).toMatchObject({
      quantity: 1267.2,
      unit: 'kg',
      rate: 0.03,
      source: SAND,
    });
    expect(priceItem({ ...sand, quantity: 1 }, byWeight, 'metric')).toMatchObject({ quantity: 1600 });
    expect(priceItem(sand, material('Sand', 'truck', 200), 'metric')).toBeUndefined();
  });
});
