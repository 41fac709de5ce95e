import { describe, expect, it } from '@jest/globals';
import { useSettings } from '@/stores/settings';
import { control, field, fill, launch, press, restart, screen, total } from '@/tests/support/app';

describe('the shared calculator screen', () => {
  it('gives no result until the inputs are valid, and keeps what was typed', async () => {
    await launch();
    await press('Bar weight');
    expect(control('Save to project')).toBeDisabled();
    expect(screen.queryByRole('alert')).toBeNull();

    await fill({ Length: '1.2.3' });
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
    expect(field('Length').props.value).toBe('1.2.3');

    await press('10 mm');
    await fill({ Length: '4+6' });
    expect(screen.getByText('= 10 m')).toBeOnTheScreen();
    expect(total()).toHaveTextContent(/6\.17 kg/);
    expect(control('Save to project')).toBeEnabled();
  });

  it('keeps the digits when a unit is tapped, and the size when the system is switched', async () => {
    await launch('/calculator/barWeight');
    await fill({ Length: '3048' });
    await press('Length unit: m');
    expect(control('Length unit: mm')).toBeOnTheScreen();
    expect(field('Length').props.value).toBe('3048');
    await press('Metric');
    expect(field('Length').props.value).toBe('10');
    expect(control('Length unit: ft')).toBeOnTheScreen();
  });

  it('has unfinished work after a restart, and sets it aside for new work', async () => {
    await launch('/calculator/barWeight');
    await fill({ Length: '7' });
    await restart('/calculator/barWeight');
    expect(field('Length').props.value).toBe('7');
    await press('Start new');
    expect(field('Length').props.value).toBe('');
    await restart();
    await press(/^Continue/);
    expect(field('Length').props.value).toBe('7');
  });
});

describe('the Calculators tab', () => {
  it('finds a calculator by the trade’s word for it', async () => {
    await launch();
    await fill({ 'Search calculators': 'rebar' });
    expect(control('Bar weight')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Slab')).toBeNull();
    await fill({ 'Search calculators': 'xylophone' });
    expect(screen.getByText('No calculator found')).toBeOnTheScreen();
  });
});

it('leads from a link to no page back to the calculators', async () => {
  await launch('/no/such/page');
  expect(screen.getByText('This page cannot be opened')).toBeOnTheScreen();
  await press('Go back');
  expect(control('Slab')).toBeOnTheScreen();
  expect(screen.queryByText('This page cannot be opened')).toBeNull();
});

it('applies a setting as soon as its tab is left', async () => {
  await launch('/settings');
  await press('₹');
  await press('Library');
  expect(useSettings.getState().settings.currency).toBe('₹');
});
