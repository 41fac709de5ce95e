import { describe, expect, it } from '@jest/globals';
import { fill, launch, press, screen, settle } from '@/tests/support/app';

/** Opens the cutting plan for straight 12 mm bars, given as [millimetres, count]. */
async function planFor(...marks) {
  await launch('/calculator/schedule');
  await press('Add mark');
  for (const [A, count] of marks) {
    await fill({ A: String(A), 'Bars in each': String(count) });
    await press('Add and next');
  }
  await press('Done');
  await press('Cutting');
  await settle();
}

describe('the cutting plan', () => {
  it('improves on first-fit, and follows the stock length and the saw cut', async () => {
    await planFor([5000, 30], [4000, 30], [3000, 30]);
    expect(screen.getByText('12 mm: 30 bars')).toBeOnTheScreen();
    expect(screen.getByText('Cut 30 bars')).toBeOnTheScreen();
    expect(screen.getByText('Fewest possible bars')).toBeOnTheScreen();

    await press('Stock and saw cut');
    await press('6 m');
    await settle();
    // A bar for each five and each four, and one for two threes.
    expect(screen.getByText('12 mm: 75 bars')).toBeOnTheScreen();
    await fill({ 'Saw cut': '3' });
    expect(screen.getByText('12 mm: 90 bars')).toBeOnTheScreen();

    await fill({ 'Stock length': '' });
    expect(screen.queryByText('Bars to buy')).toBeNull();
    await fill({ 'Stock length': '6' });
    expect(screen.getByText('12 mm: 90 bars')).toBeOnTheScreen();
  });

  it('laps a mark that is longer than stock, and leads to one that is kept whole', async () => {
    await planFor([15000, 4]);
    // Four whole bars, and four pieces of 3,000 + 40 × 12, three to a bar.
    expect(screen.getByText('12 mm: 6 bars')).toBeOnTheScreen();
    await press('Steel');
    await press('Mark 01');
    await press('Note, stated length, laps');
    await press('Keep it whole');
    await press('Done');
    await press('Cutting');
    expect(screen.getByText(/^Mark 01 is 15,000 mm, longer than the 12 m stock/)).toBeOnTheScreen();
    expect(screen.queryByText('Bars to buy')).toBeNull();
    await press('Show the problem');
    expect(screen.getByText('Longer than the 12 m stock, and kept whole')).toBeOnTheScreen();
  });
});
