import { describe, expect, it } from '@jest/globals';
import { control, field, fill, launch, press, restart, screen, total } from '@/tests/support/app';

const SCHEDULE = '/calculator/schedule';

async function shape(name) {
  await press('Shape');
  await press(name);
}

/** Straight 12 mm bars, one to a mark, of these lengths in millimetres. */
async function addStraights(...lengths) {
  await press('Add mark');
  for (const A of lengths) {
    await fill({ A: String(A), 'Bars in each': '1' });
    await press('Add and next');
  }
  await press('Done');
}

const listed = () =>
  screen.getAllByLabelText(/^Mark \w+$/).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

describe('the bar schedule', () => {
  it('cuts a stirrup while it is typed, and keeps its size and shape for the next mark', async () => {
    await launch(SCHEDULE);
    await press('Add mark');
    await shape('Stirrup (52)');
    await press('8 mm');
    await press('Member');
    await fill({ 'New member': 'Beam B1', 'How many': '2' });
    await press('Add member');
    await fill({ 'A (width)': '180', 'B (depth)': '400' });
    expect(total()).toHaveTextContent(/1,320 mm/);
    await press('By spacing');
    await fill({ Span: '2.1', Spacing: '150' });
    // 2 × 15 × 1.32 × 0.395
    expect(total()).toHaveTextContent(/15\.6 kg/);

    await press('Add and next');
    expect(['Mark', 'A (width)'].map((label) => field(label).props.value)).toEqual(['02', '']);
    expect(screen.getByText('Beam B1')).toBeOnTheScreen();
    expect(control('8 mm')).toBeChecked();
    await press('Done');
    expect(listed()).toEqual(['Mark 01']);
    expect(screen.getByText('8 mm · 30 × 1,320 mm')).toBeOnTheScreen();
    expect(total()).toHaveTextContent(/0\.016 tonnes.*15\.6 kg/);
  });

  it('brings back a half-typed mark after a restart, feet and inches as typed', async () => {
    await launch(SCHEDULE);
    await press('Metric');
    await press('Add mark');
    await shape('L bar (11)');
    await fill({ A: `12'-6 1/2"` });
    await restart(SCHEDULE);
    await press('Show the problem');
    expect(field('A').props.value).toBe(`12'-6 1/2"`);
    await fill({ B: '10' });
    // 150½ + 10 − 2 × ½ in
    expect(total()).toHaveTextContent(/13' 3 1\/2"/);
  });

  it('shows no total while a mark is wrong or its name is taken', async () => {
    await launch(SCHEDULE);
    await addStraights(1000);
    await press('Add mark');
    await shape('L bar (11)');
    await fill({ A: '1000', B: '20', 'Bars in each': '1' });
    await press('Add and next');
    expect(field('Mark').props.value).toBe('02');
    await press('Done');
    expect(total()).toHaveTextContent(/Fix mark 02/);
    expect(screen.getByText('B must be at least 36 mm to hold its bend')).toBeOnTheScreen();
    expect(control('Save to project')).toBeDisabled();

    await press('Mark 02');
    await fill({ B: '100', Mark: '01' });
    expect(total()).toHaveTextContent(/Another bar has this mark/);
    await fill({ Mark: 'L1' });
    await press('Done');
    // (1 + 1.076) × 0.888
    expect(total()).toHaveTextContent(/1\.84 kg/);
    expect(screen.getByText('B is under 125 mm: hard to bend')).toBeOnTheScreen();
  });

  it('duplicates, reorders, and deletes with undo', async () => {
    await launch(SCHEDULE);
    await addStraights(1000, 2000);
    await press('Mark 01');
    await press('Mark actions');
    await press('Duplicate');
    expect(field('A').props.value).toBe('1000');
    await press('Done');
    await press('Mark 02');
    await press('Mark actions');
    await press('Move up');
    await press('Close');
    await press('Done');
    expect(listed()).toEqual(['Mark 01', 'Mark 02', 'Mark 03']);

    await press('Mark 02');
    await press('Delete mark');
    expect(listed()).toEqual(['Mark 01', 'Mark 03']);
    await press('Undo');
    expect(listed()).toEqual(['Mark 01', 'Mark 02', 'Mark 03']);
    expect(total()).toHaveTextContent(/3\.55 kg/);
  });

  it('follows the method and the wastage, and laps a bar longer than stock', async () => {
    await launch(SCHEDULE);
    await addStraights(20_010);
    // One lap of 40 × 12 mm: 20.49 × 0.888
    expect(total()).toHaveTextContent(/18\.2 kg/);
    await press('More');
    await press('Steel settings');
    await press('BS 8666:2020');
    await fill({ Wastage: '10' });
    await press('Done');
    expect(screen.getByTestId('mark')).toHaveTextContent(/Lapped.*1 × 20,025 mm/);
    await press('More');
    await press('Totals');
    expect(screen.getByText('With 10% wastage')).toBeOnTheScreen();
    // (12 + 8.5) × 0.888 × 1.1
    expect(screen.getAllByText('20 kg').length).toBeGreaterThan(0);
  });

  it('edits a derived mark, flags it when its slab changes, and resets it', async () => {
    await launch('/calculator/slab');
    await fill({ Length: '4', Width: '3', Thickness: '150 mm' });
    await press('Add bars');
    await fill({ Lengthwise: '10@150', Crosswise: '10@150' });
    await press('Done');
    await press('Steel');
    await press('Mark 01');
    expect(total()).toHaveTextContent(/3,960 mm/);
    await press('Edit by hand');
    await fill({ A: '4200' });
    await press('Done');
    expect(screen.getByText('Edited')).toBeOnTheScreen();

    await press('Members');
    await fill({ Length: '5' });
    await press('Steel');
    expect(total()).toHaveTextContent(/Check mark 01/);
    await press('Mark 01');
    await press('Reset');
    expect(total()).toHaveTextContent(/4,960 mm/);
    await press('Undo');
    expect(total()).toHaveTextContent(/4,200 mm/);
    await press('Done');
    expect(total()).toHaveTextContent(/Check mark 01/);
  });
});
