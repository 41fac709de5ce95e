import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { listRows } from '@/components/boq/listRows';
import { centsIn, sumOf } from '@/functions/billing/money';
import { glanceOf } from '@/functions/quote/glance';
import { linesIn, quoteOf, sumsOf } from '@/functions/quote/quote';
import {
  addSection,
  leaveSection,
  moveSection,
  placeCalculation,
  placeLine,
  removeSection,
} from '@/functions/quote/sections';
import { costByMaterial, costBySection, foldShares } from '@/functions/quote/shares';
import { totalsOf } from '@/functions/quote/totals';
import { anyProject, expectedCents } from '@/tests/support/quotes';
import { projectOf } from '@/tests/support/reports';

const seeded = { seed: 17, numRuns: 300 };

describe('a quote’s money', () => {
  const items = [
    { quantity: 12, rate: 9.5 },
    { quantity: 8, rate: 55, exempt: true },
  ];

  it('hides a markup in rates that are rounded first', () => {
    // 9.50 × 1.15 = 10.925 and 55 × 1.15 = 63.25. Tax: 605.30 × 131.16 ÷ 637.16 × 18% = 22.428.
    const totals = totalsOf({ items, markupPct: 15, discountPct: 5, taxPct: 18 });
    expect(totals.lines.map(({ rate, amount }) => [rate, amount])).toEqual([
      [10.93, '131.16'],
      [63.25, '506.00'],
    ]);
    expect(totals).toMatchObject({
      cost: '554.00',
      subtotal: '637.16',
      discount: '31.86',
      price: '605.30',
      margin: '51.30',
      tax: '22.43',
      total: '627.73',
    });
  });

  it('shows a markup as one line, and a loss as a negative margin', () =>
    // 554 + 55.40 − 121.88
    expect(totalsOf({ items, markupPct: 10, markupShown: true, discountPct: 20, taxPct: 0 })).toMatchObject({
      subtotal: '554.00',
      markup: '55.40',
      total: '487.52',
      margin: '-66.48',
    }));

  it('keeps the decimals of a rate that was typed with more than two', () =>
    expect(totalsOf({ items: [{ quantity: 1000, rate: 0.0585 }], markupPct: 15, taxPct: 0 }).subtotal).toBe('67.30'));

  it('agrees with whole-number arithmetic', () =>
    fc.assert(
      fc.property(anyProject, (project) => {
        const totals = totalsOf(project);
        for (const [name, cents] of Object.entries(expectedCents(project)))
          expect([name, centsIn(totals[name])]).toEqual([name, cents]);
      }),
      seeded,
    ));

  it('is the same on the screen, in the client’s copy and in the summary', () =>
    fc.assert(
      fc.property(anyProject, (project) => {
        const { subtotal, cost } = expectedCents(project);
        const quote = quoteOf(project, [], '.');
        const rows = listRows(project, []);
        expect(rows.map(({ id, line }) => [id, line.amount])).toEqual(
          linesIn(quote.sections).map(({ id, amount = '0.00' }) => [id, amount]),
        );
        expect(centsIn(sumOf(sumsOf(quote, 'sections').map(({ amount }) => amount)))).toBe(subtotal);
        for (const shares of [
          costBySection(project, []),
          costByMaterial(project),
          foldShares(costBySection(project, []), 2),
        ])
          expect(centsIn(sumOf(shares.map((share) => share.cost)))).toBe(cost);
      }),
      seeded,
    ));
});

describe('sections', () => {
  const calculations = [
    { id: 'roof', title: 'Roof slab' },
    { id: 'pads', title: 'Pads' },
  ];
  const lines = [{ id: 'r', calculationId: 'roof' }, { id: 'p', calculationId: 'pads' }, { id: 'dig' }, { id: 'fees' }];
  let project = projectOf(lines.map((line) => ({ ...line, quantity: 1, rate: 10 })));
  for (const name of ['Roof', 'Empty', 'Foundation']) project = addSection(project, { id: name, name });
  project = placeLine(
    placeCalculation(placeCalculation(project, 'roof', 'Roof'), 'pads', 'Foundation'),
    'dig',
    'Foundation',
  );
  const outline = (bill) =>
    quoteOf(bill, calculations, '.').sections.map(
      (section) => `${section.name}: ${linesIn([section]).map(({ id }) => id)}`,
    );

  it('order the bill as the user orders them, with the rest last', () => {
    expect(outline(project)).toEqual(['Roof: r', 'Foundation: p,dig', 'General: fees']);
    expect(outline(moveSection(moveSection(project, 'Foundation', -1), 'Foundation', -1))).toEqual([
      'Foundation: p,dig',
      'Roof: r',
      'General: fees',
    ]);
    expect(moveSection(project, 'Roof', -1)).toBe(project);
  });

  it('lose no line when one is deleted, or a calculation is', () => {
    expect(outline(removeSection(project, 'Foundation'))).toEqual(['Roof: r', 'General: p,dig,fees']);
    expect(outline(leaveSection(project, 'roof'))).toEqual(outline(project));
  });

  it('hold a calculation once', () =>
    expect(outline(placeCalculation(project, 'roof', 'Foundation'))).toEqual(['Foundation: r,p,dig', 'General: fees']));

  it('share out the cost', () =>
    expect(costBySection(project, calculations)).toEqual([
      { name: 'Roof', cost: '10.00' },
      { name: 'Foundation', cost: '20.00' },
      { name: 'General', cost: '10.00' },
    ]));
});

it('gives a card the grand total, and only the quantities that the project has', () => {
  const calculations = [1.5, 2].map((concreteM3) => ({ id: 'c', measures: { concreteM3 } }));
  expect(glanceOf(projectOf([{ quantity: 2, rate: 50 }]), calculations)).toEqual({ total: '118.00', concreteM3: 3.5 });
  expect(glanceOf(projectOf([]), [])).toEqual({});
});
