import { device } from '@/tests/support/device';
import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { control, field, fill, launch, press, restart, screen, settle, total } from '@/tests/support/app';

/** A saved slab's row, and not its actions. */
const SAVED = /^Slab \d.* m$/;

async function sizeSlab(length = '4') {
  await press('Slab');
  await fill({ Length: length, Width: '3', Thickness: '0.15' });
}

async function billSlab() {
  await press('Library');
  await press('Add');
  await fill({ Name: 'Cement bag', Unit: 'nos', 'Unit price': '9.50' });
  await press('Save');
  await press('Calculators');
  await sizeSlab();
  await press('Add to BOQ');
  await fill({ 'Project name': 'Garage' });
  await press('Create and add');
  await press('Open');
}

async function openGarage(tab) {
  await restart('/projects');
  await press('Garage');
  await press(tab);
}

const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

describe('projects', () => {
  it('check 6: starts empty, and keeps a slab saved to Garage', async () => {
    await launch();
    await press('Projects');
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    await press('Create');
    await fill({ 'Project name': 'Garage' });
    await press('Create project');
    await press('Back');
    await press('Calculators');
    await sizeSlab();
    await press('Save to project');
    await press('Garage');

    await openGarage('Calculations');
    await press(SAVED);
    expect(field('Length').props.value).toBe('4');
    expect(total()).toHaveTextContent(/12 bags/);
  });

  it('check 7: prices 12 bags at 9.50, and adds tax', async () => {
    await launch();
    await billSlab();
    expect(screen.getByText(/^12 nos × \$9\.50$/)).toBeOnTheScreen();
    expect(screen.getByTestId('subtotal')).toHaveTextContent('$114.00');
    await fill({ 'Tax %': '8.25' });
    expect(total()).toHaveTextContent(/\$123\.41/);
    await openGarage('BOQ');
    expect(total()).toHaveTextContent(/\$123\.41/);
  });

  it('shows the total before and after an edit, and then updates the lines at their rates', async () => {
    await launch();
    await billSlab();
    await openGarage('Calculations');
    await press(SAVED);
    await fill({ Length: '8' });
    await press('Save to project');
    expect(screen.getByText('Total $114.00 → $218.50 · 2 unpriced')).toBeOnTheScreen();
    await press('Update in Garage');
    await openGarage('BOQ');
    // 8 × 3 × 0.15 × 1.54 ÷ 7 × 1440 ÷ 50 = 22.8, so 23 bags.
    expect(screen.getByTestId('subtotal')).toHaveTextContent('$218.50');
    expect(screen.getAllByTestId('boq-line')).toHaveLength(3);
  });

  it('leaves a deleted line out of an update, and brings it back on Add to BOQ', async () => {
    await launch();
    await billSlab();
    await press('Sand');
    await press('Delete line');
    await press('Delete');
    for (const Length of ['8', '9']) {
      await openGarage('Calculations');
      await press(SAVED);
      await fill({ Length });
      await press('Save to project');
      await press('Update in Garage');
    }
    await openGarage('BOQ');
    expect(screen.getAllByTestId('boq-line')).toHaveLength(2);

    await press('Calculations');
    await press(SAVED);
    await press('Add to BOQ');
    await press('Update in Garage');
    await openGarage('BOQ');
    expect(screen.getAllByTestId('boq-line')).toHaveLength(3);
  });

  it('keeps later edits with the copy, once a calculation is saved as new', async () => {
    await launch();
    await billSlab();
    await openGarage('Calculations');
    await press(/^Slab 4 m.* m$/);
    await fill({ Length: '5' });
    for (const name of ['Save to project', 'Save as a new calculation', 'Garage']) await press(name);
    await fill({ Length: '6' });
    await press('Back');
    await settle();
    expect(screen.getAllByText(/changes not saved/)).toHaveLength(1);
    for (const [title, length] of [
      [/^Slab 4 m.* m$/, '4'],
      [/^Slab 5 m.* m$/, '6'],
    ]) {
      await openGarage('Calculations');
      await press(title);
      expect(field('Length')).toHaveDisplayValue(length);
    }
  });

  it('does not take a look at another member for an edit', async () => {
    await launch();
    await sizeSlab();
    for (const name of ['Duplicate', 'Done', 'Save to project']) await press(name);
    await fill({ 'Project name': 'Garage' });
    await press('Create and save');
    await press('Slab 1');
    await press('Done');
    expect(screen.getByText('Saved in Garage')).toBeOnTheScreen();
  });

  it('renames a calculation, and duplicates it as another floor that is billed apart', async () => {
    await launch();
    await billSlab();
    await press('Calculations');
    for (const name of [/ actions$/, 'Rename']) await press(name);
    await fill({ Title: 'Ground floor' });
    for (const name of ['Save title', 'Ground floor actions', 'Duplicate']) await press(name);
    await fill({ Title: 'First floor' });
    await press('Duplicate and open');
    await fill({ Length: '8' });
    for (const name of ['Add to BOQ', 'Update in Garage']) await press(name);
    await openGarage('BOQ');
    // 12 bags and 23, at 9.50
    expect(screen.getByTestId('subtotal')).toHaveTextContent('$332.50');
    for (const title of ['Ground floor', 'First floor']) expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('keeps several jobs unfinished through a restart, and offers the latest', async () => {
    await launch();
    await sizeSlab('4');
    await press('Start new');
    await fill({ Length: '9', Width: '3', Thickness: '0.15' });
    await restart();
    await press(/^Continue Slab 9 m/);
    expect(field('Length')).toHaveDisplayValue('9');
    for (const name of ['Back', 'Unfinished work', /^Slab 4 m/]) await press(name);
    expect(field('Length')).toHaveDisplayValue('4');
    for (const name of ['Back', 'Unfinished work', /^Discard Slab 9 m/, 'Discard']) await press(name);
    await restart();
    expect(control(/^Continue Slab 4 m/)).toBeOnTheScreen();
  });

  it('asks about a thickness of 150 m before it is billed, and offers 150 mm', async () => {
    await launch();
    await press('Slab');
    await fill({ Length: '4', Width: '3', Thickness: '150' });
    await press('Add to BOQ');
    expect(screen.queryByLabelText('Project name')).toBeNull();
    await press('Change to 150 mm');
    await press('Add to BOQ');
    expect(screen.getByText(/^Wet volume 1\.80 m³ · Cement 12 bags/)).toBeOnTheScreen();
  });

  it('keeps an old job as it was when a density changes, and uses the new one for new work', async () => {
    await launch();
    await billSlab();
    await restart('/library');
    await press('Cement');
    await fill({ Density: '1600' });
    await press('Save');
    await openGarage('Calculations');
    await press(SAVED);
    expect(total()).toHaveTextContent(/12 bags/);
    await restart();
    await sizeSlab();
    // 0.396 m³ × 1600 ÷ 50 = 12.7
    expect(total()).toHaveTextContent(/13 bags/);
  });

  it('leaves a line and its rate when its material is deleted', async () => {
    await launch();
    await billSlab();
    await restart('/library');
    await press('Cement bag');
    await press('Delete');
    await press('Delete');
    expect(screen.queryByText('Cement bag')).toBeNull();
    await openGarage('BOQ');
    expect(total()).toHaveTextContent(/\$114\.00/);
  });

  it('check 10: deletes a project with its notes, calculations and lines, after asking', async () => {
    await launch();
    await billSlab();
    await press('Notes');
    await press('New note');
    await fill({ Title: 'Pour day' });
    const message = JSON.stringify({ type: 'CONTENT_CHANGE', data: '<h2>Vibrator</h2><img src="x" onerror="go()">' });
    await act(async () =>
      screen
        .getAllByTestId('note-editor')
        .at(-1)
        .props.onMessage({ nativeEvent: { data: message } }),
    );
    await press('Back');
    expect(control('Pour day')).toBeOnTheScreen();
    expect(await storedText()).toMatch(/<h2>Vibrator<\/h2>/);
    expect(await storedText()).not.toMatch(/onerror/);

    await restart('/projects');
    await press('Delete Garage');
    await press('Cancel');
    expect(control('Garage')).toBeOnTheScreen();
    await press('Delete Garage');
    await press('Delete');
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(await storedText()).not.toMatch(/Garage|Pour day|Vibrator|projectId/);
  });

  it('keeps the edits when a write fails, and saves once on a double tap', async () => {
    await launch();
    await sizeSlab();
    await press('Save to project');
    await fill({ 'Project name': 'Garage' });
    const write = jest.mocked(AsyncStorage.setItem).getMockImplementation();
    jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('The disk is full'));
    await press('Create and save');
    jest.mocked(AsyncStorage.setItem).mockImplementation(write);
    expect(screen.getByText('Could not save – try again')).toBeOnTheScreen();
    expect(field('Project name').props.value).toBe('Garage');
    expect(screen.getByLabelText('Length', { includeHiddenElements: true }).props.value).toBe('4');

    const button = control('Create and save');
    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
    await settle();
    await restart('/projects');
    expect(screen.getAllByLabelText('Garage')).toHaveLength(1);
    await press('Garage');
    expect(screen.getAllByLabelText(SAVED)).toHaveLength(1);
  });
});

describe('a logo', () => {
  it('check 11: explains a denied photo permission, and still makes reports', async () => {
    device.photosAllowed = false;
    await launch('/settings');
    await press('Choose logo');
    expect(screen.getByText(/not allowed to open your photos/)).toBeOnTheScreen();
    expect(control('Open settings')).toBeOnTheScreen();
    await billSlab();
    await press('Export');
    await press('PDF');
    expect(device.printed[0].html).toContain('$114.00');
    expect(device.printed[0].html).not.toContain('<img');
  });
});

describe('settings', () => {
  it.each([
    ['US', 'Letter'],
    ['IN', 'A4'],
  ])('on a phone in %s, Imperial goes with %s paper', async (regionCode, paper) => {
    const usual = jest.mocked(getLocales).getMockImplementation();
    jest.mocked(getLocales).mockImplementation(() => [{ decimalSeparator: '.', regionCode }]);
    await launch('/settings');
    await press('Imperial');
    jest.mocked(getLocales).mockImplementation(usual);
    await restart('/settings');
    expect(control(paper)).toBeSelected();
  });

  it('saves valid changes by itself, and leaves a faulty one unsaved', async () => {
    await launch('/settings');
    await press('94 lb');
    await fill({ Wastage: '150' });
    expect(screen.getByText('Must be at most 100')).toBeOnTheScreen();
    await restart();
    await sizeSlab();
    // 570.24 kg ÷ 42.64 kg = 13.4, with no wastage.
    expect(total()).toHaveTextContent(/14 bags/);
  });
});
