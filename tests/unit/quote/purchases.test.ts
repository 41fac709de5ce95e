import { describe, expect, it } from '@jest/globals';
import { shortLoadText } from '@/calculators/concrete/loads';
import { cementLine, steelLine } from '@/calculators/materialLines';
import { purchaseCautions } from '@/components/quote/purchaseCautions';
import { findBarSize } from '@/data/barSizes';
import { removeItem } from '@/functions/billing/boq';
import { billCalculation } from '@/functions/billing/follow';
import { setRate } from '@/functions/billing/rates';
import { purchasesOf } from '@/functions/quote/purchases';
import { addSection, placeCalculation } from '@/functions/quote/sections';
import { orderLineText, orderText } from '@/reports/order';
import { purchasesReport } from '@/reports/purchases';
import { brandingOf, DATE, pageOf, projectOf } from '@/tests/support/reports';

const sand = (quantity, unit) => ({ key: 'sand', kind: 'sand', description: 'Sand', quantity, unit, density: 1600 });
const steel = (size, quantity, unit = 'kg') => steelLine(findBarSize(size), quantity, unit);
const readyMix = (grade, quantity) => ({
  key: `readyMix:${grade}`,
  kind: 'readyMix',
  description: `Ready-mix ${grade}`,
  grade,
  quantity,
  unit: 'm³',
  truckLoad: 6,
});
const formwork = { key: 'formwork', kind: 'formwork', description: 'Formwork', quantity: 20, unit: 'm²' };

const pads = {
  id: 'pads',
  lines: [steel('16 mm', 100), cementLine(12, 50, 1440), sand(1, 'm³'), formwork, readyMix('M25', 7)],
};
const roof = {
  id: 'roof',
  lines: [
    cementLine(30, 50, 1440),
    sand(100, 'ft³'),
    steel('8 mm', 40),
    steel('16 mm', 1000, 'lb'),
    readyMix('m-25', 6),
    readyMix('M20', 4),
  ],
};
const NO_LIBRARY = { materials: [], currency: '$' };
const listOf = (...what) => purchasesOf(...what).map((line) => orderLineText(line, '.'));

describe('what to buy', () => {
  it('adds like goods across units and spellings, and keeps sizes and grades apart', () =>
    // 100 ft³ is 2.832 m³, and 1,000 lb is 453.592 kg.
    expect(listOf(projectOf([]), [pads, roof])).toEqual([
      'Cement: 42 bags of 50 kg',
      'Sand: 3.832 m³',
      'Ready-mix M25: 13 m³ (2 loads of 6 m³ and 1 of 1 m³)',
      'Ready-mix M20: 4 m³ (1 load of 4 m³)',
      'Rebar 8 mm: 40 kg',
      'Rebar 16 mm: 554 kg',
    ]));

  it('never adds bags of different sizes', () =>
    expect(
      listOf(
        projectOf([]),
        [50, 25].map((kg) => ({ id: `${kg}`, lines: [cementLine(10, kg, 1440)] })),
      ),
    ).toEqual(['Cement: 10 bags of 50 kg', 'Cement: 10 bags of 25 kg']));

  it('takes a billed calculation once, with its typed quantities and without its deleted lines', () => {
    const small = { id: 'small', lines: [cementLine(12, 50, 1440), sand(1, 'm³')] };
    const billed = billCalculation(projectOf([{ description: 'Labour' }]), small, { materials: [], currency: '$' });
    const [labour, cement, sandItem] = billed.items;
    const typed = {
      ...billed,
      items: [labour, { ...cement, typed: { quantity: 15, unit: 'bag', pack: '50 kg' } }, sandItem],
    };
    expect(listOf(removeItem(typed, sandItem.id), [small])).toEqual(['Cement: 15 bags of 50 kg']);
  });

  it('orders the packs that were priced, and loose goods in the unit of their price', () => {
    const slab = { id: 'slab', lines: [cementLine(12, 50, 1440), sand(2, 'm³'), steel('8 mm', 40)] };
    const wall = { id: 'wall', lines: [cementLine(5, 25, 1440), sand(1, 'm³')] };
    let project = billCalculation(projectOf([]), slab, NO_LIBRARY);
    project = setRate(project, { kind: 'cement' }, { rate: 5, unit: 'bag', pack: '25 kg' });
    project = setRate(project, { kind: 'sand' }, { rate: 30, unit: 'tonne' });
    project = setRate(project, { kind: 'steel' }, { rate: 700, unit: 'tonne' });
    // 600 kg is 24 small bags, and 3 m³ at 1,600 kg/m³ is 4.8 tonnes.
    expect(listOf(project, [slab, wall])).toEqual([
      'Cement: 29 bags of 25 kg',
      'Sand: 4.8 tonnes',
      'Rebar 8 mm: 40 kg',
    ]);
  });

  it('keeps a truck its size when the quantity is typed in another unit', () => {
    const slab = { id: 'slab', lines: [readyMix('M25', 7)] };
    const billed = billCalculation(projectOf([]), slab, NO_LIBRARY);
    const items = [{ ...billed.items[0], typed: { quantity: 10, unit: 'yd³' } }];
    // 6 m³ is 7.848 yd³.
    expect(listOf({ ...billed, items }, [slab])).toEqual([
      'Ready-mix M25: 10 yd³ (1 load of 7.848 yd³ and 1 of 2.152 yd³)',
    ]);
  });

  it('names what it counts from outside the BOQ, and concrete with no grade', () => {
    const slab = { id: 'slab', title: 'Slab', lines: [{ ...readyMix('', 6), grade: undefined }] };
    const copy = { id: 'copy', title: 'Slab, thicker', lines: [sand(1, 'm³')] };
    const forms = { id: 'forms', title: 'Forms', lines: [formwork] };
    expect(
      purchaseCautions(billCalculation(projectOf([]), slab, NO_LIBRARY), [slab, copy, forms], undefined, '.'),
    ).toEqual(['Counted here, but not in the BOQ: “Slab, thicker”.', expect.stringContaining('has no grade')]);
    expect(purchaseCautions(projectOf([]), [copy], undefined, '.')).toEqual([]);
  });

  it('lists one section', () => {
    const project = placeCalculation(addSection(projectOf([]), { id: 's', name: 'Foundation' }), 'pads', 's');
    expect(listOf(project, [pads, roof], 's').slice(0, 2)).toEqual(['Cement: 12 bags of 50 kg', 'Sand: 1 m³']);
  });

  it.each([
    [13, 'the last load is only 1 m³'],
    [15, undefined],
    [12, undefined],
    [1, undefined],
  ])('points out a nearly empty last load (%s m³)', (quantity, text) =>
    expect(shortLoadText(readyMix('M25', quantity), '.')).toEqual(text && expect.stringContaining(text)),
  );

  it('goes to a supplier with its site, reference and date, and with no terms', () => {
    const order = { site: 'Plot 14', reference: 'House, Roof' };
    const branding = brandingOf('Apex', { contactLines: '555 0100', footer: 'Pay in 30 days' });
    expect(orderText({ ...order, lines: ['Sand: 1 m³'] }, branding, DATE)).toBe(
      'Site: Plot 14\nReference: House, Roof\nDate: 2 Mar 2026\n\nPlease supply:\nSand: 1 m³\n\nApex\n555 0100',
    );
    const { html } = pageOf(purchasesReport(order, purchasesOf(projectOf([]), [roof]), '.'), branding);
    for (const text of ['Plot 14', 'House, Roof', '2 Mar 2026', '1 load of 4 m³']) expect(html).toContain(text);
    expect(html).not.toMatch(/Pay in|\$/);
  });
});
