import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { customCalculator } from '@/calculators/custom';
import { runForm } from '@/calculators/runForm';
import { offersFor } from '@/functions/billing/offers';
import { member, pour } from '@/tests/support/pours';
import type { Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { add, CEMENT, EMPTY, material, rates, SAND, save, STEEL } from './goods';

const rateOf = (line: MaterialLine, name: string, unit = line.unit) =>
  rates(add(EMPTY, [line], [material(name, unit, 7)]))[0];

/** A slab of 4 × 3 × 0.15 m in each grade: 1.8 m³, ordered as 2. */
function readyMix(...grades: string[]) {
  const members = grades.map((grade) => member('slab', ['4', '3', '0.15'], { grade }));
  return pour(members, { supply: 'readyMix' }).total!.lines;
}

describe('a ready-mix line that is updated', () => {
  const bill = (project: Project, grades: string[], m20: number) => {
    const library = [material('RMC M20', 'm³', m20), material('RMC M25', 'm³', 120)];
    return add(project, readyMix(...grades), library);
  };
  const first = bill(EMPTY, ['M20'], 100);
  const figures = ({ items }: Project) => items.map(({ quantity, rate }) => `${quantity} at ${rate}`);

  it('takes the price of its new grade', () => expect(figures(bill(first, ['M25'], 100))).toEqual(['2 at 120']));

  it('is one order for two spellings of a grade', () =>
    expect(readyMix('4000 psi', '4,000 psi').map(({ quantity }) => quantity)).toEqual([4]));

  it('keeps its rate when a second grade joins it', () =>
    expect(figures(bill(first, ['M20', 'M25'], 999))).toEqual(['2 at 100', '2 at 120']));
});

describe('goods of another grade, size or kind', () => {
  it.each([
    ['M20', 'RMC M-20', 'RMC M-25'],
    ['M-20', 'RMC M 20', 'RMC M25'],
    ['4000 psi', 'Concrete 4,000 PSI', 'Concrete 3,000 PSI'],
    ['25 MPa', 'Concrete 25MPa', 'Concrete 32 MPa'],
    ['N25', 'Concrete N25', 'Concrete N32'],
  ])('%s is priced by "%s" and not by "%s"', (grade, same, other) => {
    const [line] = readyMix(grade);
    expect([rateOf(line, same), rateOf(line, other)]).toEqual([7, 0]);
  });

  it.each(['4000', '4 ksi', ''])('leaves a grade typed as "%s" unpriced by 3000 psi', (grade) =>
    expect(rateOf(readyMix(grade)[0], 'Ready-mix 3000 psi')).toBe(0),
  );

  it('prices tiles only at their own size', () => {
    const tiles: MaterialLine = { key: 'tiles:600x300', kind: 'tile', description: 'Tiles', quantity: 50, unit: 'nos' };
    for (const name of ['Tile', 'Tile 300x600', 'Tile 60 × 30 cm', 'Tile 12" x 24"'])
      expect(rateOf(tiles, name)).toBe(7);
    for (const name of ['Tile 300x300', 'Tile 600 × 600 mm', 'Tile 12x12', 'Roof tile'])
      expect(rateOf(tiles, name)).toBe(0);
  });

  it.each(['LS', 'L.S.', 'ls', 'lump sum'])('takes a price per %s for no volume', (unit) =>
    expect(rateOf(SAND, 'Sand', unit)).toBe(0),
  );

  it('does not take handling, tests or spacers for the goods', () => {
    const blocks: MaterialLine = {
      key: 'units:ukBlock',
      kind: 'masonry',
      description: 'Block',
      quantity: 149,
      unit: 'nos',
    };
    expect([rateOf(blocks, 'Concrete blocks'), rateOf(blocks, 'Cover blocks')]).toEqual([7, 0]);
    expect(rateOf(CEMENT, 'Cement bag unloading')).toBe(0);
    expect(rateOf(SAND, 'Sand loading')).toBe(0);
  });

  it('remembers a custom result’s material for that calculator alone', () => {
    const lineOf = (id, name) => {
      const formulas = [{ label: 'Result', expr: '2', unit: 'm³' }];
      return runForm(customCalculator({ id, name, variables: [], formulas }), { entries: {} }, FRESH_BASIS).outcome
        .lines[0];
    };
    const [bed, sump] = [lineOf('a', 'Flower bed'), lineOf('b', 'Sump')];
    const topsoil = material('Topsoil', 'm³', 30);
    const first = add(EMPTY, [bed]);
    const [{ item }] = offersFor(first.items[0], { materials: [topsoil], currency: '$' });
    const { materials } = save(first, first.items[0].id, item, { toLibrary: true }, [topsoil]);
    const next = add(add(EMPTY, [bed], materials), [{ ...sump, description: 'Flower bed' }], materials, 'sump');
    expect(rates(next)).toEqual([30, 0]);
  });

  it('does not take other steel for rebar, or work for a material', () => {
    for (const name of ['Steel angle', 'Steel beam', 'Steel fibres', 'Flat bar', 'Steel scrap'])
      expect(rateOf(STEEL, name)).toBe(0);
    expect(rateOf(SAND, 'Sand filling')).toBe(0);
    for (const name of ['Concrete breaking', 'Concrete placing']) expect(rateOf(readyMix('M20')[0], name)).toBe(0);
  });
});
