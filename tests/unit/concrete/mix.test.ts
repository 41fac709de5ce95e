import { describe, expect, it } from '@jest/globals';
import { savedPresets, withMix, withSavedMixes } from '@/calculators/concrete/savedMixes';
import { mixField } from '@/calculators/concrete/mixFields';
import { mixName, parseMix } from '@/functions/concrete/mix';

describe('a typed mix', () => {
  it.each([
    '1:1.5:3',
    '1:1,5:3',
    '1:1½:3',
    '1 : 1 1/2 : 3',
    '1:1-1/2:3',
    '1-1.5-3',
    '1 1.5 3',
    'M20',
    'm 20',
    'M-20',
    '1：1.5：3',
  ])('reads %s', (text) => expect(parseMix(text, '.')).toEqual({ ok: true, value: [1, 1.5, 3] }));

  it('reads a grade with either decimal mark', () => {
    expect(parseMix('M7,5', ',').value).toEqual([1, 4, 8]);
    expect(parseMix('M7.5', ',').value).toEqual([1, 4, 8]);
  });

  it.each([
    ['1:0:4', /greater than 0/],
    ['1:-2:4', /greater than 0/],
    ['1:2', /cement:sand:gravel/],
    ['1:2:', /cement:sand:gravel/],
    ['1:2:4:8', /cement:sand:gravel/],
    ['1:two:4', /cement:sand:gravel/],
    ['124', /cement:sand:gravel/],
    ['M30', /Only M5 to M25/],
  ])('refuses %s', (text, message) => expect(parseMix(text, '.').error).toMatch(message));

  it('is named by its proportion', () => {
    expect(mixName([2, 3, 6], '.')).toBe('M20 (2:3:6)');
    expect(mixName([1, 2.5, 3], ',')).toBe('1:2,5:3');
  });
});

describe('saved mixes', () => {
  const saved = withMix([], 'Yard', [1, 2.125, 3]);

  it('read the same on a phone with the other decimal mark', () => {
    expect(savedPresets(saved, ',')).toEqual([{ label: 'Yard', entry: { text: '1:2,125:3' } }]);
  });

  it('stand before the nominal grades, and one that cannot be read is passed over', () => {
    const [field] = withSavedMixes([mixField('.')], [...saved, { name: 'Broken', ratio: 'x' }], '.');
    expect(field.presets.map(({ label }) => label)).toEqual(['Yard', 'M5', 'M7.5', 'M10', 'M15', 'M20', 'M25']);
  });
});
