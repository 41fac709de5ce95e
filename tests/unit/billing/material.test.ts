import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { readMaterial } from '@/calculators/records/material';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { entries, material } from './goods';

const retype = (stored, texts) => readMaterial('id', stored, entries(texts), FRESH_BASIS);

const NAMES = [
  ['Cement bag', 'bag', { kind: 'cement' }, undefined],
  ['UltraTech PPC (50 kg)', 'bag', { kind: 'cement' }, '50 kg'],
  ['M-sand', 'cft', { kind: 'sand' }, undefined],
  ['20mm aggregate', 'cum', { kind: 'gravel' }, undefined],
  ['Gravel base', 'ton', { kind: 'base' }, undefined],
  ['RMC M25', 'm³', { kind: 'readyMix', grade: 'M25' }, undefined],
  ['Concrete mix 80 lb', 'bag', { kind: 'premix' }, '80 lb'],
  ['TMT Fe500D 8-12 mm', 'kg', { kind: 'steel', grade: 'Fe500D', size: '8-12 mm' }, undefined],
  ['#4 rebar 20 ft', 'each', { kind: 'steel', size: '#4' }, '20 ft'],
  ['TMT Fe500D 12 mm 12 m', 'bar', { kind: 'steel', grade: 'Fe500D', size: '12 mm' }, '12 m'],
  ['Mesh A142', 'sheet', { kind: 'mesh', grade: 'A142' }, undefined],
] as const;

describe('what a material says it is', () => {
  it.each(NAMES)('is filled in from "%s"', (name, unit, goods, pack) => {
    const made = material(name, unit, 1);
    expect([made.goods, made.pack]).toEqual([goods, pack]);
  });

  it('is nothing once the name has a word that is not understood', () =>
    fc.assert(
      fc.property(
        fc.constantFrom(...NAMES),
        fc.stringMatching(/^q[a-z]{2,9}q$/),
        fc.boolean(),
        ([name, unit], word, first) => {
          expect(material(first ? `${word} ${name}` : `${name} ${word}`, unit, 1).goods).toBeUndefined();
        },
      ),
      { seed: 15 },
    ));

  it('is nothing for concrete by the square foot or the day', () =>
    expect(['sqft', 'day'].map((unit) => material('Concrete', unit, 1).goods)).toEqual([undefined, undefined]));

  it('follows a new name, unless it was chosen', () => {
    expect(retype(material('Cement', 'bag', 9), { name: 'Cement haulage' }).material.goods).toBeUndefined();
    const chosen = retype(undefined, { name: 'Birla Gold', unit: 'bag', kind: 'cement' }).material;
    expect(retype(chosen, { name: 'Birla Super' }).material.goods).toEqual({ kind: 'cement' });
    expect(retype(BUILT_IN_MATERIALS[0], { name: 'Birla Super' }).material.goods).toEqual({ kind: 'cement' });
  });

  it('refuses a size that cannot be read, and several sizes for a price by the bar', () => {
    const errorOf = (unit, size) => retype(undefined, { name: 'Rebar', unit, size }).reading.fields.size.error;
    expect(errorOf('kg', 'thick')).toMatch('Type sizes');
    expect([errorOf('kg', '8-12 mm'), errorOf('bar', '8-12 mm')]).toEqual([
      undefined,
      'A price per bar is for one size',
    ]);
  });

  it('has a price of 0 only where that was typed', () =>
    expect([material('Sand', 'm³', 0).currency, material('Sand', 'm³', '').currency]).toEqual(['$', undefined]));
});
