import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { figureText } from '@/calculators/figures';
import { runForm } from '@/calculators/runForm';
import { BAR_WEIGHT } from '@/calculators/steel/barWeight';
import { LAP_SPACING } from '@/calculators/steel/lapSpacing';
import { IMPERIAL, typed } from './support';

function shown(calculator, texts, basis = FRESH_BASIS) {
  const { outcome, problem } = runForm(calculator, { entries: typed(texts) }, basis);
  return problem ?? [outcome.headline, ...outcome.figures].map(figureText);
}

describe('bar weight', () => {
  it('is 208.6 lb for ten 20 ft bars of #5', () => {
    expect(shown(BAR_WEIGHT, { size: '#5', length: 20, count: 10 }, IMPERIAL)).toEqual([
      '208.6 lb',
      '0.104 short tons',
      '20.9 lb',
      `200' 0"`,
      '1.043 lb/ft',
    ]);
  });

  it('bills a metric bar by weight: 100 × 12 m × 1.58', () => {
    const { outcome } = runForm(BAR_WEIGHT, { entries: typed({ size: '16 mm', length: 12, count: 100 }) }, FRESH_BASIS);
    expect(figureText(outcome.figures[0])).toBe('1.896 tonnes');
    expect(outcome.lines).toMatchObject([{ size: '16 mm', unit: 'kg', quantity: expect.closeTo(1896) }]);
  });
});

describe('lap, cover and spacing', () => {
  it('gives the lap before any spacing field is filled', () => {
    expect(shown(LAP_SPACING, { size: '#5' }, IMPERIAL)).toEqual(['25"']);
    expect(shown(LAP_SPACING, { size: '16 mm', width: 300 }, { ...FRESH_BASIS, lapMultiplier: 50 })).toEqual([
      '800 mm',
    ]);
  });

  it('takes the stirrup off the width: (230 − 50 − 16 − 80) ÷ 3', () => {
    const texts = { size: '20 mm', width: 230, cover: 25, count: 4, stirrup: '8 mm' };
    expect(shown(LAP_SPACING, texts)).toEqual(['28 mm', '800 mm', '48 mm', '25 mm', '4']);
  });

  it('accepts bars at exactly the minimum gap', () => {
    expect(shown(LAP_SPACING, { size: '16 mm', width: 230, cover: 25, count: 5 })[0]).toBe('25 mm');
  });

  it.each([
    [
      { count: 8 },
      'The bars do not fit: the clear gap is 2.4 mm and the minimum is 25.4 mm. There is room for 4 bars.',
    ],
    [{ count: 9 }, 'they leave no gap'],
    [{ count: 2, width: 156.19 }, 'the clear gap is 25.3 mm and the minimum is 25.4 mm'],
    [{ count: 2, cover: 150 }, 'There is no room'],
    [{ count: 1 }, 'at least 2 bars'],
    [{ count: 0 }, 'at least 2 bars'],
    [{ count: 4, cover: 0 }, 'Must be greater than 0'],
  ])('refuses %j', (texts, message) => {
    expect(shown(LAP_SPACING, { size: '#8', width: 300, cover: 40, ...texts })).toContain(message);
  });

  it('warns that #14 is not lapped in tension', () => {
    const { outcome } = runForm(LAP_SPACING, { entries: typed({ size: '#14' }) }, IMPERIAL);
    expect(outcome.notices[0].text).toMatch(/no tension lap in #14/);
  });
});
