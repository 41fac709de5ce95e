import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { BLANK_LINE } from '@/calculators/records/boqLine';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { adoptLines, adoptMaterial } from '@/functions/billing/adopt';
import { isOutOfDate } from '@/functions/billing/follow';
import { isUnpriced } from '@/functions/billing/items';
import { takeLibraryPrices } from '@/functions/billing/moves';
import { offersFor } from '@/functions/billing/offers';
import { withCurrency } from '@/functions/billing/rates';
import { projectSchema, type Project } from '@/types/project';
import { add, BARS, CEMENT, edit, EMPTY, GRAVEL, material, rates, rows, SAND, save, STEEL, typeOver } from './goods';

const rebar = (size: string) => ({ ...STEEL, key: `steel:${size}`, description: `Rebar ${size}`, size });
const twice = (lines, materials = []) => add(add(EMPTY, lines, materials), lines, materials, 'wall');
const pick = (project: Project, at: number, materials, name: string, choices = {}) => {
  const offers = offersFor(project.items[at], { materials, currency: '$' });
  const { item } = offers.find((offer) => offer.material.name === name);
  return save(project, project.items[at].id, item, choices, materials);
};

describe('one rate for each goods', () => {
  const priced = edit(twice([CEMENT, SAND]), 0, { rate: '9' });

  it('reaches every line of those goods, and those that are added later', () => {
    expect(rates(priced)).toEqual([9, 0, 9, 0]);
    expect(rates(add(edit(priced, 2, { rate: '10' }), [CEMENT], [], 'steps'))).toEqual([10, 0, 10, 0, 10]);
  });

  it('passes over a line whose rate was kept to it', () => {
    const kept = edit(priced, 2, { rate: '12' }, { reach: 'line' });
    expect(rates(edit(kept, 0, { rate: '10' }))).toEqual([10, 0, 12, 0]);
    expect(rates(edit(kept, 2, { quantity: '5' }))).toEqual([9, 0, 12, 0]);
  });

  it('is taken away from them all by an empty rate, and is a price at 0', () => {
    expect(edit(priced, 0, { rate: '' }).items.map(isUnpriced)).toEqual([true, true, true, true]);
    expect(edit(priced, 0, { rate: '0' }).items.map(isUnpriced)).toEqual([false, true, false, true]);
  });

  it('is not changed by a new line of the same goods at another price', () => {
    const ppc = material('PPC', 'bag', 7);
    const [{ item }] = offersFor(BLANK_LINE, { materials: [ppc], currency: '$' });
    const { project } = save(priced, 'extra', typeOver(item, { quantity: '3' }).item, {}, [ppc]);
    expect(rates(project)).toEqual([9, 0, 9, 0, 7]);
  });

  it('is not changed when a typed line of those goods becomes another material', () => {
    const materials = [material('Cement', 'kg', 0.18), material('Sand', 'kg', 0.03)];
    const [{ item }] = offersFor(BLANK_LINE, { materials, currency: '$' });
    const first = save(add(EMPTY, [CEMENT], materials), 'extra', typeOver(item, { quantity: '50' }).item).project;
    expect(rows(pick(first, 1, materials, 'Sand').project)).toEqual([
      ['Cement', 600, 'kg', 0.18],
      ['Sand', 50, 'kg', 0.03],
    ]);
  });

  it('covers every size of steel by weight, and one size by the bar', () => {
    const steel = add(EMPTY, [rebar('8 mm'), rebar('12 mm'), BARS]);
    const all = edit(steel, 0, { rate: '68' });
    expect(rates(all)).toEqual([68, 68, 68]);
    expect(rates(edit(all, 0, { rate: '71' }, { reach: 'goods' }))).toEqual([71, 68, 68]);
    expect(rates(edit(steel, 2, { rate: '900' }))).toEqual([0, 0, 900]);
  });

  it('leaves the sizes that have a rate when the rest are priced', () => {
    const steel = add(EMPTY, ['8 mm', '12 mm', '16 mm'].map(rebar), [material('Rebar above 12 mm', 'kg', 60)]);
    expect(rates(edit(steel, 0, { rate: '62' }))).toEqual([62, 62, 60]);
  });

  it('holds through any edits: lines that share goods share a rate, and the project can be stored', () =>
    fc.assert(
      fc.property(
        fc.array(
          fc.record({
            at: fc.nat(7),
            texts: fc.record(
              {
                rate: fc.constantFrom('', '0', '7', '12.5'),
                unit: fc.constantFrom('kg', 'tonne', 'bag', 'cft', 'bar', 'load'),
                quantity: fc.constantFrom('3', '40'),
              },
              { requiredKeys: [] },
            ),
            reach: fc.constantFrom(undefined, 'line', 'goods', 'sizes'),
          }),
        ),
        (edits) => {
          const lines = [CEMENT, SAND, rebar('8 mm'), BARS];
          const project = edits.reduce((now, { at, texts, reach }) => edit(now, at, texts, { reach }), twice(lines));
          expect(projectSchema.safeParse(project).success).toBe(true);
          lines.forEach((_, at) => {
            const [first, second] = [project.items[at], project.items[at + 4]];
            if (![first, second].some((item) => item.ownPrice || item.typed)) expect(first.price).toEqual(second.price);
          });
          expect(rows(add(project, lines))).toEqual(rows(project));
        },
      ),
      { seed: 15, numRuns: 300 },
    ));
});

describe('what the Library learns', () => {
  const type = (project: Project, at: number, rate: string, materials, choices = {}) =>
    save(project, project.items[at].id, typeOver(project.items[at], { rate }).item, choices, materials);

  it('prices a house with one prompt for each goods, and a second house with none', () => {
    const house = (materials) =>
      ['footings', 'columns', 'beams', 'slab', 'stairs', 'lintels'].reduce(
        (project, id) => add(project, [CEMENT, SAND, GRAVEL, ...['8 mm', '12 mm', '16 mm'].map(rebar)], materials, id),
        EMPTY,
      );
    let now = { project: house(BUILT_IN_MATERIALS), materials: BUILT_IN_MATERIALS };
    for (const rate of ['390', '1800', '1400', '68'])
      now = type(now.project, now.project.items.findIndex(isUnpriced), rate, now.materials);
    expect(rates(now.project)).toEqual(Array(6).fill([390, 1800, 1400, 68, 68, 68]).flat());
    expect(now.materials.map(({ name }) => name)).toEqual(['Cement', 'Sand', 'Gravel', 'Rebar']);
    expect(rows(house(now.materials))).toEqual(rows(now.project));
  });

  it('learns nothing when told not to, from a rate of 0, or from a change to a line that had a price', () => {
    const project = add(EMPTY, [CEMENT]);
    expect(type(project, 0, '9', [], { toLibrary: false }).materials).toEqual([]);
    expect(type(project, 0, '0', []).materials).toEqual([]);
    const library = [material('OPC 53', 'bag', 9)];
    const changed = add(EMPTY, [CEMENT], library);
    expect(type(changed, 0, '10', library).materials).toEqual(library);
    expect(type(changed, 0, '10', library, { toLibrary: true }).materials).toMatchObject([
      { name: 'OPC 53', unitPrice: 10 },
    ]);
  });

  it('writes over no price in another currency', () => {
    const library = [material('Cement', 'bag', 390, { currency: '₹' })];
    const { materials } = type(add(EMPTY, [CEMENT], library), 0, '9', library);
    expect(materials.map(({ unitPrice, currency }) => currency + unitPrice)).toEqual(['₹390', '$9']);
  });

  it('forgets gravel that was picked for cement by mistake', () => {
    const library = [material('Gravel', 'tonne', 20), material('OPC', 'bag', 9), material('PPC', 'bag', 8)];
    const wrong = pick(add(EMPTY, [CEMENT], library), 0, library, 'Gravel');
    expect(rates(add(EMPTY, [CEMENT], wrong.materials))).toEqual([0]);
    const right = pick(wrong.project, 0, wrong.materials, 'PPC');
    expect(rows(right.project)).toEqual([['Cement', 12, 'bag', 8]]);
    expect(rates(add(EMPTY, [CEMENT], right.materials))).toEqual([8]);
  });

  it('takes a chosen material that states no goods for those goods only when told to', () => {
    const library = [material('सीमेंट', 'bag', 7)];
    const next = (choices) => add(EMPTY, [CEMENT], pick(add(EMPTY, [CEMENT]), 0, library, 'सीमेंट', choices).materials);
    expect([...rates(next({})), ...rates(next({ toLibrary: true }))]).toEqual([0, 7]);
  });
});

describe('a Library price that moves', () => {
  const [cement, sand] = [material('Cement', 'bag', 9.5), material('Sand', 'm³', 40)];
  const project = edit(twice([CEMENT, SAND], [cement]), 2, { rate: '8' }, { reach: 'line' });
  const dearer = [{ ...cement, unitPrice: 10 }];

  it('changes nothing until it is taken, and never a typed rate', () => {
    expect(rates(add(project, [CEMENT, SAND], dearer))).toEqual([9.5, 0, 8, 0]);
    const taken = takeLibraryPrices(project, dearer);
    expect([rates(taken.project), taken.moved]).toEqual([[10, 0, 8, 0], dearer]);
    expect(takeLibraryPrices(taken.project, dearer).moved).toEqual([]);
  });

  it('is offered for lines that had no price', () =>
    expect(rates(takeLibraryPrices(project, [cement, sand]).project)).toEqual([9.5, 40, 8, 40]));

  it('has not moved for a line in another unit, a deleted material or another currency', () => {
    expect(takeLibraryPrices(edit(project, 0, { unit: 'tonne' }), [cement]).moved).toEqual([]);
    expect(takeLibraryPrices(project, []).moved).toEqual([]);
    const inRupees = withCurrency(project, '₹');
    expect([rates(inRupees), takeLibraryPrices(inRupees, dearer).moved]).toEqual([[9.5, 0, 8, 0], []]);
  });
});

describe('adopting what holds only names and figures', () => {
  const bare = (name, unit, unitPrice) => ({
    id: name,
    name,
    unit,
    unitPrice,
    category: 'other' as const,
    isBuiltIn: false,
  });
  const adopt = (old) =>
    adoptMaterial(old, { currency: '$', unitSystem: 'imperial', lastMaterials: { cement: 'Gravel' } });
  const item = (source, at, more) => ({
    ...source,
    id: `i${at}`,
    projectId: 'p',
    calculationId: `c${at}`,
    sortOrder: at,
    source,
    ...more,
  });

  it('reads a material’s name as the editor would, and changes no price', () => {
    expect(adopt(bare('Cement 25 kg', 'bag', 5))).toMatchObject({
      goods: { kind: 'cement' },
      pack: '25 kg',
      unitPrice: 5,
    });
    expect(adopt(bare('Carriage for cement', 'ton', 95))).toEqual({
      ...bare('Carriage for cement', 'short ton', 95),
      currency: '$',
    });
    expect(adopt(bare('Sand', 'm³', 0)).currency).toBeUndefined();
    expect(rates(add(EMPTY, [CEMENT], [adopt(bare('Gravel', 'ton', 20))]))).toEqual([0]);
  });

  it('keeps every figure, also through an update, and shares the first rate of each goods', () => {
    const lines = [{ rate: 9 }, { rate: 9, quantity: 15 }, { rate: 11 }].map((more, at) => item(CEMENT, at, more));
    const project = adoptLines(EMPTY, lines, []);
    const updated = [0, 1, 2].reduce((now, at) => add(now, [CEMENT], [], `c${at}`), project);
    expect(rows(updated)).toEqual(rows({ ...EMPTY, items: lines }));
    expect(rates(edit(project, 0, { rate: '10' }))).toEqual([10, 10, 11]);
  });

  it('keeps the rate of ready-mix whose grade stood only in its description', () => {
    const old = {
      key: 'readyMix:4,000psi',
      kind: 'readyMix' as const,
      description: 'Ready-mix concrete 4,000 psi',
      quantity: 13,
      unit: 'yd³',
    };
    const now = { ...old, key: 'readyMix:4000psi', grade: '4,000 psi' };
    const project = adoptLines(EMPTY, [item(old, 0, { rate: 165 })], []);
    expect(isOutOfDate(project, { id: 'c0', lines: [now] })).toBe(false);
    expect(rates(add(project, [{ ...now, quantity: 14 }], [], 'c0'))).toEqual([165]);
  });
});
