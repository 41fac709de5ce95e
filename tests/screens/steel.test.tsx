import { describe, expect, it } from '@jest/globals';
import { control, fill, launch, press, screen, settle, total } from '@/tests/support/app';

describe('the Steel calculators', () => {
  it('check 2: ten 20 ft bars of #5 weigh 208.6 lb', async () => {
    await launch();
    await press('Bar weight');
    await press('Metric');
    await press('#5 (15.9 mm)');
    await fill({ Length: '20', 'Number of bars': '10' });
    expect(total()).toHaveTextContent(/208\.6 lb/);
    for (const size of [12, 13, 15, 16, 17]) expect(screen.queryByLabelText(new RegExp(`^#${size} `))).toBeNull();
  });

  it('check 5: 8 bars of #8 do not fit in 300 mm with 40 mm of cover', async () => {
    await launch();
    await press('Lap, cover, spacing');
    await press('#8 (25.4 mm)');
    expect(total()).toHaveTextContent(/Lap length.*1,016 mm/);

    await fill({ 'Member width': '300', Cover: '40', 'Number of bars': '8' });
    expect(total()).toHaveTextContent(/do not fit.*2\.4 mm.*25\.4 mm.*4 bars/);
    expect(control('Save to project')).toBeDisabled();

    await fill({ 'Number of bars': '4' });
    // (300 − 80 − 4 × 25.4) ÷ 3
    expect(total()).toHaveTextContent(/Clear spacing.*39\.5 mm/);
  });

  it('fills the lap from a named preset', async () => {
    await launch('/calculator/lapSpacing');
    await press('16 mm');
    await press('57d · IS 456, Fe500 in M20');
    await settle();
    expect(total()).toHaveTextContent(/912 mm/);
  });
});
