import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Platform, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { colors } from '@/constants/theme';
import { control, field, fill, launch, press, restart, screen, total, within } from '@/tests/support/app';

async function key(keys) {
  for (const each of keys.split(' ')) await press(each);
}

describe('feet-inches', () => {
  it('check 3: adds two tape measurements', async () => {
    await launch();
    await press('Feet-inches');
    await key('5 ft 7 in 3 3/8 + 2 ft 9 in 3 3/4 =');
    expect(total()).toHaveTextContent(/8' 5 1\/8"/);
    await key('8 ft − 1 1/16 9/16 × 1 1/2 =');
    // 94 7/16" × 1.5 is 141 21/32".
    expect(total()).toHaveTextContent(/11' 9 11\/16"/);
  });

  it('check 4: refuses to divide by zero, and carries on', async () => {
    await launch('/calculator/feetInches');
    await key('6 ft ÷ 0 =');
    expect(total()).toHaveTextContent(/Cannot divide by zero/);
    await key('Backspace 4');
    expect(total()).toHaveTextContent(/1' 6"/);
    await key('Clear');
    expect(control('Save to project')).toBeDisabled();
  });
});

describe('custom calculators', () => {
  it('check 9: blocks a faulty formula, runs the mended one, and reopens after the calculator is deleted', async () => {
    await launch();
    await press('New calculator');
    await fill({ Name: 'Plot', 'Formula 1': 'a*(b' });
    await press('Save');
    expect(screen.getByText('The bracket at character 3 is never closed')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'New calculator' })).toBeOnTheScreen();

    await fill({ 'Formula 1': 'a*b' });
    await press('Save');
    await fill({ a: '3', b: '4' });
    expect(within(total()).getByText('12')).toBeOnTheScreen();
    await press('Save to project');
    await fill({ 'Project name': 'Yard' });
    await press('Create and save');

    await restart();
    await press('Plot');
    await press('Edit calculator');
    await press('Delete');
    await press('Delete');
    expect(screen.queryByLabelText('Plot')).toBeNull();
    await press('Projects');
    await press('Yard');
    await press('Plot');
    expect(within(total()).getByText('12')).toBeOnTheScreen();
  });
});

describe('house cost', () => {
  it('check 12: shows a sum of 95 in red and blocks saving', async () => {
    await launch();
    await press('House cost');
    await fill({ 'Area per floor': '100', Floors: '2', 'Standard rate': '900' });
    expect(total()).toHaveTextContent(/\$180,000\.00/);
    await fill({ Labour: '15' });
    expect(within(total()).getByText(/add up to 95%/)).toHaveStyle({ color: colors.error });
    expect(control('Save to project')).toBeDisabled();
  });

  it('remembers a tier’s rate and its unit once they are saved', async () => {
    await launch('/calculator/houseCost');
    await press('ft²');
    await fill({ 'Area per floor': '1000', 'Standard rate': '90' });
    await press('Save to project');
    await fill({ 'Project name': 'Villa' });
    await press('Create and save');
    await restart('/calculator/houseCost');
    await fill({ 'Area per floor': '1500' });
    expect(total()).toHaveTextContent(/\$135,000\.00/);
  });
});

describe('fields', () => {
  it('offer the cure of a doubt, and hold no more of a paste than shows that it is too long', async () => {
    await launch('/calculator/earthwork');
    await fill({ Length: '10', Width: '600', Depth: '1' });
    expect(total()).toHaveTextContent(/Check width/);
    await press('600 mm?');
    expect(total()).toHaveTextContent(/Excavation6\.00 m³/);

    await fill({ Length: '1'.repeat(1_000_000) });
    expect(total()).toHaveTextContent(/Type at most 60 characters/);
    await restart('/calculator/earthwork');
    expect(field('Length').props.value).toHaveLength(61);
  });

  it('put the keys that a number pad lacks on the key bar, and keep their meaning in another region', async () => {
    jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true, height: 300 }));
    Object.assign(TextInput.prototype, { setSelection: jest.fn() });
    await launch('/calculator/converter');
    await press('Weight');
    await fill({ Value: '1,250' });
    // 1,250 ÷ 0.45359237
    expect(total()).toHaveTextContent(/2,755\.78 lb/);

    jest.mocked(getLocales).mockReturnValue([{ decimalSeparator: ',' }]);
    await restart('/calculator/converter');
    expect(total()).toHaveTextContent(/2,755\.78 lb/);
    fireEvent(field('Value'), 'focus', {});
    await key('+ × /');
    expect(field('Value').props.value).toBe('1,250+×/');
    expect(screen.queryByLabelText(',') !== null).toBe(Platform.OS === 'android');
    jest.mocked(getLocales).mockReturnValue([{ decimalSeparator: '.' }]);
  });
});
