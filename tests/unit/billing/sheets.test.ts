// A slab of 6 × 4 m takes one 25 × 4 m roll. Sheets of 4.8 × 2.4 m lapped 0.3 cover it in one row of three.
import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { switchJob } from '@/calculators/job/switchJob';
import { removeItem } from '@/functions/billing/boq';
import { followCalculation, isOutOfDate } from '@/functions/billing/follow';
import { takeLibraryPrices } from '@/functions/billing/moves';
import { offersFor } from '@/functions/billing/offers';
import { addSection, placeLine } from '@/functions/quote/sections';
import { member, run, stateOf } from '@/tests/support/pours';
import { add, edit, EMPTY, material, rows, save } from './goods';

const slab = (id, more = {}) => ({ ...member('slab', ['6', '4', '0.15'], { mesh: 'yes', ...more }), id });
const laid = (more = {}) => slab('a', { membrane: 'yes', ...more });
const linesOf = (...slabs) => run(stateOf(slabs)).total.layers.map(({ line }) => line);
const follow = (project, lines, materials = []) =>
  followCalculation(project, { id: 'slab', lines }, { materials, currency: '$' });
const without = (project, at) => removeItem(project, project.items[at].id);

const SMALL = { sheetLength: '3.6', sheetWidth: '2' };
const EDITS = { description: 'Top mesh', quantity: '5', rate: '50' };

describe('edited mesh over a deleted membrane', () => {
  const job = stateOf([laid()], { formwork: 'yes' });
  const first = addSection(edit(add(EMPTY, run(job).total.lines), 4, EDITS), { id: 's', name: 'Steel' });
  const billed = without(placeLine(first, first.items[4].id, 's'), 3);
  const ids = ({ items }) => items.map(({ id }) => id);
  const after = (next) => {
    const { lines } = run(next).total;
    const project = follow(billed, lines);
    expect([ids(project), isOutOfDate(project, { id: 'slab', lines })]).toEqual([ids(billed), false]);
    return project.items[3];
  };
  const kept = { description: 'Top mesh', quantity: 5, sectionId: 's' };

  it('is as it was after a unit switch', () =>
    expect(after(switchJob(job, FRESH_BASIS, 'imperial'))).toMatchObject({ ...kept, unit: 'sheet', rate: 50 }));

  it('keeps its edits in another type, which is priced afresh', () =>
    expect(after({ ...job, members: [laid({ meshType: 'A142', membraneType: '1200 gauge' })] })).toMatchObject({
      ...kept,
      rate: 0,
    }));

  it('keeps its edits in another size', () =>
    expect(after({ ...job, members: [laid({ ...SMALL, rollLength: '50' })] })).toMatchObject(kept));
});

describe('mesh under two slabs', () => {
  const [a, b] = [slab('a'), slab('b', { meshType: 'A193' })];
  const named = (project) => edit(project, 0, { description: 'Top mesh' });
  const names = ({ items }) => items.map(({ description, quantity }) => [description, quantity]);

  it('is one line for one size, in whatever unit it is typed', () =>
    expect(linesOf(a, slab('b', { sheetLength: '4800 mm' })).map(({ quantity }) => quantity)).toEqual([6]));

  it('stays with its own slab when both are moved and retyped', () => {
    const lines = linesOf(slab('b', { meshType: 'A252' }), slab('a', { meshType: 'A142' }));
    expect(names(follow(named(add(EMPTY, linesOf(a, b))), lines))).toEqual([
      ['Top mesh', 3],
      ['Mesh A252 4.8 m × 2.4 m', 3],
    ]);
  });

  it('stays with the slab that keeps its goods', () =>
    expect(names(follow(named(add(EMPTY, linesOf(slab('b'), a))), linesOf(b, a)))).toEqual([
      ['Top mesh', 3],
      ['Mesh A193 4.8 m × 2.4 m', 3],
    ]));

  it('is not handed to the other slab when its own is removed', () =>
    expect(names(follow(named(add(EMPTY, linesOf(a, b))), linesOf(b)))).toEqual([['Mesh A193 4.8 m × 2.4 m', 3]]));

  it('stays deleted as slabs join it and leave it', () => {
    const steps = [linesOf(a, b, slab('c')), linesOf(b, slab('c', SMALL))];
    const project = steps.reduce((now, lines) => follow(now, lines), without(add(EMPTY, linesOf(a, b)), 0));
    expect(names(project)).toEqual([['Mesh A193 4.8 m × 2.4 m', 3]]);
  });
});

describe('a price per roll or sheet, when the size changes', () => {
  const library = [material('Membrane', 'roll', 80), material('Mesh', 'sheet', 50)];
  const [before, resized] = [linesOf(laid()), linesOf(laid({ ...SMALL, rollLength: '50' }))];
  // 50 × 4 m is two rolls of 100 m². Six sheets of 3.6 × 2 m are 43.2 m², or 3.75 of 11.52 m².
  const REPACKED = [
    ['Membrane', 2, '100 m² roll', 80],
    ['Mesh', 4, '11.52 m² sheet', 50],
  ];
  const typed = (project) => edit(edit(project, 0, { rate: '80' }), 1, { rate: '50' });
  const chosen = (project, at) => {
    const [{ item }] = offersFor(project.items[at], { materials: library, currency: '$' });
    return save(project, project.items[at].id, item, {}, library).project;
  };

  it.each([
    ['typed', () => typed(add(EMPTY, before))],
    ['taken from the Library', () => add(EMPTY, before, library)],
    ['typed over the Library’s', () => typed(add(EMPTY, before, [material('Mesh', 'sheet', 45)]))],
    ['chosen from the Library', () => chosen(chosen(add(EMPTY, before), 0), 1)],
    ['taken later', () => takeLibraryPrices(add(EMPTY, before), library).project],
  ])('stays with the size that it was %s for', (_, priced) => {
    const project = follow(priced(), resized, library);
    expect(rows(project)).toEqual(REPACKED);
    expect(takeLibraryPrices(project, library).moved).toEqual([]);
  });

  it('gives way to a rate that is typed for the new size', () => {
    const project = edit(follow(add(EMPTY, before, library), resized), 0, { unit: 'roll', rate: '150' });
    expect(rows(project)[0]).toEqual(['Membrane 50 m × 4 m', 1, 'roll', 150]);
  });

  it('follows the Library in that size', () => {
    const project = follow(add(EMPTY, before, library), resized, library);
    const dearer = takeLibraryPrices(project, [material('Membrane', 'roll', 90), library[1]]).project;
    expect(rows(dearer)[0]).toEqual(['Membrane', 2, '100 m² roll', 90]);
  });
});
