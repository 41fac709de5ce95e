import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { checkQuantities, putItem, removeItem } from '@/functions/billing/boq';
import { costOfLines } from '@/functions/billing/cost';
import { dropCalculation, followCalculation, isOutOfDate, staleIds } from '@/functions/billing/follow';
import { withPrice } from '@/functions/billing/items';
import { materialPrice } from '@/functions/billing/library';
import { tieLine, tiesOf } from '@/functions/billing/tie';
import { changeUnit } from '@/functions/billing/units';
import type { Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { add, BARS, CEMENT, edit, EMPTY, GRAVEL, material, rates, rows, SAND, save, STEEL, typeOver } from './goods';

const LABOUR = { description: 'Labour', quantity: 2, unit: 'day', rate: 150 };
const NO_LIBRARY = { materials: [], currency: '$' };

const follow = (project: Project, lines: MaterialLine[], measures = {}) =>
  followCalculation(project, { id: 'slab', lines, measures }, NO_LIBRARY);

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

  it('keeps the price of the bag that was priced, when the calculation’s bag changes', () => {
    const first = edit(add(EMPTY, [CEMENT]), 0, { rate: '9.5' });
    // 23 × 25 kg is 11.5 bags of 50 kg.
    expect(rows(add(first, [{ ...CEMENT, quantity: 23, kgEach: 25 }]))).toEqual([['Cement', 12, '50 kg bag', 9.5]]);
  });

  it('keeps buying the pack that was priced', () => {
    const first = add(EMPTY, [CEMENT], [material('Cement 25 kg', 'bag', 5)]);
    expect(rows(add(first, [{ ...CEMENT, quantity: 13 }]))).toEqual([['Cement', 26, '25 kg bag', 5]]);
  });

  it('carries a rate between net weight and bars to buy', () => {
    const byWeight = edit(add(EMPTY, [STEEL]), 0, { rate: '2' });
    // 10 bars of 18.96 kg, to the whole kilogram.
    expect(rows(add(byWeight, [BARS]))[0].slice(1)).toEqual([190, 'kg', 2]);
    const byBar = edit(add(EMPTY, [BARS]), 0, { rate: '37.92' });
    expect(rows(add(byBar, [STEEL]))[0].slice(1)).toEqual([180, 'kg', 2]);
  });

  it('keeps a quantity in a unit that says nothing about the calculation’s, and prices no other line by it', () => {
    const first = edit(add(add(EMPTY, [SAND]), [SAND], [], 'wall'), 0, { unit: 'truck', quantity: '1', rate: '200' });
    const again = add(first, [{ ...SAND, quantity: 40 }]);
    expect(rows(again)).toEqual([
      ['Sand', 1, 'truck', 200],
      ['Sand', 0.792, 'm³', 0],
    ]);
    expect(again.items[0].source?.quantity).toBe(40);
  });

  it('keeps a typed quantity, with the computed one beside it', () => {
    const typed = follow(edit(add(EMPTY, [CEMENT]), 0, { quantity: '15' }), [{ ...CEMENT, quantity: 20 }]);
    expect(typed.items[0]).toMatchObject({ quantity: 15, source: { quantity: 20 } });
    expect(follow(edit(typed, 0, { quantity: '20' }), [CEMENT]).items[0].quantity).toBe(12);
  });

  it('leaves a deleted line out of a save, and brings it back with Add to BOQ', () => {
    const first = add(EMPTY, [CEMENT, SAND]);
    const without = removeItem(first, first.items[0].id);
    expect(rows(follow(without, [CEMENT, SAND]))).toEqual([['Sand', 0.792, 'm³', 0]]);
    expect(add(without, [CEMENT, SAND]).items).toHaveLength(2);
  });

  it('keeps the steel’s rate when its grade is named', () =>
    expect(rates(follow(edit(add(EMPTY, [STEEL]), 0, { rate: '68' }), [{ ...STEEL, grade: 'Fe500' }]))).toEqual([68]));

  it('shows lines that disagree with their calculation as out of date, until they follow it', () => {
    const first = add(EMPTY, [CEMENT, SAND]);
    const changed = { id: 'slab', lines: [CEMENT, { ...SAND, quantity: 1 }] };
    expect(isOutOfDate(first, { id: 'slab', lines: [CEMENT, SAND] })).toBe(false);
    expect(isOutOfDate(first, { id: 'slab', lines: [CEMENT, SAND, GRAVEL] })).toBe(true);
    expect([...staleIds(first, [changed])]).toEqual([first.items[1].id]);
    expect(isOutOfDate(follow(first, changed.lines), changed)).toBe(false);
  });

  it('costs a saved calculation at its project’s rates, and new work at the Library’s', () => {
    const library = { materials: [material('Cement', 'bag', 10)], currency: '$' };
    const project = edit(add(EMPTY, [CEMENT]), 0, { rate: '9.5' });
    const more = [{ ...CEMENT, quantity: 20 }];
    expect(costOfLines(more, project, library, 'slab').total).toBe('190.00');
    expect(costOfLines(more, undefined, library).total).toBe('200.00');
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
    const first = edit(add(EMPTY, [line]), 0, { rate: '5200' });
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
    expect(checkQuantities([{ ...SAND, quantity: 1e12 }])).toMatch('Sand: a quantity'));
});

describe('one line', () => {
  const priceAt = (item, chosen) => withPrice(item, materialPrice(chosen));
  const [cement, sand] = add(EMPTY, [CEMENT, SAND]).items;

  it('converts its rate with its unit', () => {
    expect(changeUnit({ ...cement, rate: 9.5 }, 'tonne')).toMatchObject({ quantity: 0.6, rate: 190 });
    expect(changeUnit({ ...sand, rate: 40 }, 'kg')).toMatchObject({ quantity: 1267.2, rate: 0.025 });
    expect(changeUnit(LABOUR, 'kg')).toBeUndefined();
  });

  it('is priced from the exact quantity, or from the one that the user typed', () => {
    const inBrass = changeUnit(sand, 'brass')!;
    const byWeight = material('Sand', 'kg', 0.03);
    expect(priceAt(inBrass, byWeight)).toMatchObject({
      quantity: 1267.2,
      unit: 'kg',
      rate: 0.03,
      source: SAND,
    });
    expect(priceAt(typeOver(sand, { quantity: '1' }).item, byWeight)).toMatchObject({ quantity: 1600 });
    expect(priceAt(sand, material('Sand', 'truck', 200))).toBeUndefined();
  });
});

describe('work that follows a quantity', () => {
  const measures = { concreteM3: 1.8, steelKg: 1250 };
  const [concrete, steel] = tiesOf([{ id: 'slab', title: 'Slab', measures }]);
  const fixing = tieLine({ description: 'Fixing', quantity: 0, unit: '', rate: 80 }, steel, 'metric');
  const project = save(EMPTY, 'fixing', fixing).project;

  it('follows it in its own unit, whether or not the calculation is billed', () => {
    expect(rows(project)).toEqual([['Fixing', 1.25, 'tonne', 80]]);
    expect(rows(follow(project, [CEMENT], { steelKg: 2000 }))).toEqual([['Fixing', 2, 'tonne', 80]]);
    expect(rows(follow(project, [], {}))).toEqual([['Fixing', 0, 'tonne', 80]]);
  });

  it('drops a rate that does not convert to the quantity', () =>
    expect(tieLine(LABOUR, concrete, 'imperial')).toMatchObject({ quantity: 2.354, unit: 'yd³', rate: 0 }));

  it('stays as typed when its calculation is deleted', () => {
    const left = dropCalculation(project, 'slab');
    expect(rows(follow(left, [], { steelKg: 2000 }))).toEqual([['Fixing', 1.25, 'tonne', 80]]);
  });

  it('is saved to the Library as work, which prices the same work in the next project', () => {
    const { materials } = save(EMPTY, 'fixing', fixing);
    expect(materials).toMatchObject([{ name: 'Fixing', unit: 'tonne', goods: { kind: 'work', measure: 'steelKg' } }]);
    const next = save(EMPTY, 'again', tieLine({ ...LABOUR, description: 'fixing' }, steel, 'metric')).project;
    const library = { materials, currency: '$' };
    expect(rates(followCalculation(next, { id: 'slab', lines: [], measures }, library))).toEqual([80]);
  });
});
