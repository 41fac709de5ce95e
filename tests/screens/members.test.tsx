import { expect, it, jest } from '@jest/globals';
import { act, fireEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { field, fill, launch, press, restart, screen, settle, total } from '@/tests/support/app';

// React Native's stand-in for the input lacks this method of the real one.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });

const BEAM = { Length: '4', Width: '230 mm', Depth: '450 mm' };

it('a beam is asked what it meets, keeps its own bars over a restart, and can lose and regain them', async () => {
  await launch('/calculator/beam');
  await fill(BEAM);
  await press('Add bars');
  expect(screen.queryByLabelText('Bottom')).toBeNull();
  await fill({ 'Support width': '300' });
  await press('Continue');
  // 3 × 4.966 m of 16 mm, 2 × 4.862 m of 12 mm and 27 × 1.32 m of 8 mm.
  expect(total()).toHaveTextContent(/Example bars.*46\.3 kg/);

  await fill({ Bottom: '5-16' });
  expect(screen.getByText(/do not fit.*room for 4 bars/)).toBeOnTheScreen();
  expect(total()).not.toHaveTextContent(/kg/);
  await fill({ Bottom: '3T16', Top: '2-12', Stirrups: 'T8-150' });
  expect(screen.getByText(/= 8 mm at 150 mm/)).toBeOnTheScreen();
  await press('Add extra bars');
  // 2.8 m more of 16 mm.
  await fill({ 'Extra bottom': '1-16' });
  expect(total()).toHaveTextContent(/^Steel50\.7 kg/);
  expect(screen.getByText('Extra bottom bar: 70% of the span.')).toBeOnTheScreen();
  await press('Done');

  await restart('/calculator/beam');
  await press('Bars');
  expect(['Bottom', 'Extra bottom'].map((label) => field(label).props.value)).toEqual(['3T16', '1-16']);
  await press('Remove reinforcement');
  expect(screen.getByLabelText('Add bars')).toBeOnTheScreen();
  await press('Undo');
  await press('Bars');
  expect(total()).toHaveTextContent(/50\.7 kg/);
});

it('a look at the examples adds nothing, and a newcomer taps a size and types a count', async () => {
  await launch('/calculator/column');
  await fill({ Width: '300', Depth: '300', Height: '3' });
  await press('Add bars');
  await press('It has no slab above');
  await press('Back');

  await press('Add bars');
  await press('It has no slab above');
  await press('Stops');
  await act(async () => fireEvent(field('Main bars'), 'focus', {}));
  await press('20 mm');
  await fill({ 'Main bars': `${field('Main bars').props.value}6` });
  expect(screen.getByText(/= 6 × 20 mm/)).toBeOnTheScreen();
  await press('Use the examples');

  await press('Bars');
  await settle();
  expect(field('Ties')).toHaveDisplayValue('8@150');
  // 6 × 2.96 m of 20 mm and 21 × 1.04 m of 8 mm.
  expect(total()).toHaveTextContent(/^Steel52\.5 kg/);
});

it('keeps the job’s total amber while a change of shape leaves it with example bars', async () => {
  await launch('/calculator/column');
  await fill({ Width: '300', Depth: '300', Height: '3' });
  for (const control of ['Add bars', 'It has no slab above', 'Use the examples']) await press(control);
  expect(total()).toHaveTextContent(/^Wet volume0\.27 m³/);
  await press('Beam');
  await fill({ Length: '4' });
  expect(total()).toHaveTextContent(/^Example bars0\.36 m³/);
});

it('leads from the steel to a member’s sizes where those are what is missing', async () => {
  await launch('/calculator/slab');
  await fill({ Length: '4', Width: '3', Thickness: '0.15' });
  for (const control of ['Add bars', 'Use the examples']) await press(control);
  await fill({ Width: '' });
  await press('Steel');
  expect(total()).toHaveTextContent(/Slab 1: Check its sizes/);
  await press('Show the problem');
  await fill({ Width: '3' });
  expect(total()).toHaveTextContent(/1\.80 m³/);
});

it('offers the likely unit beside an error that a slip of the unit caused', async () => {
  await launch('/calculator/slab');
  await press('Thickened-edge slab');
  await fill({ Length: '8', Width: '6', Thickness: '0.15', 'Edge depth': '0.45', 'Edge width': '300' });
  expect(screen.getAllByText(/would overlap/)[0]).toBeOnTheScreen();
  await press('300 mm?');
  // 7.2 + 0.3 × (28 × 0.45 − 4 × 0.21)
  expect(total()).toHaveTextContent(/10\.728 m³/);
});

it('counts a member’s typed marks beside its bars, since they are in its weight', async () => {
  await launch('/calculator/slab');
  await fill({ Length: '4', Width: '3', Thickness: '0.15' });
  for (const control of ['Add bars', 'Use the examples', 'Add mark']) await press(control);
  await fill({ A: '500', 'Bars in each': '9' });
  await press('Done');
  await settle();
  expect(screen.getByText(/Cover 20 mm · 1 more mark$/)).toBeOnTheScreen();
});
