import { device, LOGO } from '@/tests/support/device';
import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { control, field, fill, launch, press, restart, screen, settle, total } from '@/tests/support/app';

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
    await press(/^Slab/);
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

  it('offers to update the lines of an edited calculation, and keeps their rates', async () => {
    await launch();
    await billSlab();
    await openGarage('Calculations');
    await press(/^Slab/);
    await fill({ Length: '8' });
    await press('Save to project');
    await press('Update it and its 3 BOQ lines');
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
      await press(/^Slab/);
      await fill({ Length });
      await press('Save to project');
      await press('Update it and its 2 BOQ lines');
    }
    await openGarage('BOQ');
    expect(screen.getAllByTestId('boq-line')).toHaveLength(2);

    await press('Calculations');
    await press(/^Slab/);
    await press('Add to BOQ');
    await press('Garage');
    await openGarage('BOQ');
    expect(screen.getAllByTestId('boq-line')).toHaveLength(3);
  });

  it('keeps later edits with the copy, once a calculation is saved as new', async () => {
    await launch();
    await billSlab();
    await openGarage('Calculations');
    await press(/^Slab 4 m/);
    await fill({ Length: '5' });
    await press('Save to project');
    await press('Garage');
    await fill({ Length: '6' });
    await press('Back');
    await settle();
    expect(screen.getAllByText(/changes not saved/)).toHaveLength(1);
    for (const [title, length] of [
      [/^Slab 4 m/, '4'],
      [/^Slab 5 m/, '6'],
    ]) {
      await openGarage('Calculations');
      await press(title);
      expect(field('Length')).toHaveDisplayValue(length);
    }
  });

  it('does not take a look at another member for an edit', async () => {
    await launch();
    await sizeSlab();
    await press('Duplicate');
    await press('Save to project');
    await fill({ 'Project name': 'Garage' });
    await press('Create and save');
    await press('Slab 1');
    expect(screen.getByText('Member 1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('keeps an old job as it was when a density changes, and uses the new one for new work', async () => {
    await launch();
    await billSlab();
    await restart('/library');
    await press('Cement');
    await fill({ Density: '1600' });
    await press('Save');
    await openGarage('Calculations');
    await press(/^Slab/);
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
    expect(screen.getAllByLabelText(/^Slab/)).toHaveLength(1);
  });
});

describe('export', () => {
  it('check 8: shares a PDF with the logo, the name, the lines and the totals', async () => {
    await launch('/settings');
    await fill({ 'Company name': 'Ridge & Sons' });
    await press('Choose logo');
    await billSlab();
    await press('Export');
    expect(screen.getByText('The total leaves out 2 unpriced lines.')).toBeOnTheScreen();
    await press('PDF');
    const [{ html, width, height }] = device.printed;
    for (const part of [
      `data:image/png;base64,${LOGO}`,
      'Ridge &amp; Sons',
      'Cement',
      '0.792',
      '$114.00',
      'Page 1 of 1',
    ])
      expect(html).toContain(part);
    expect([width, height]).toEqual([595, 842]);
    expect(device.shared).toEqual([
      { uri: expect.stringMatching(/Garage.*\.pdf$/), mimeType: 'application/pdf', content: '%PDF' },
    ]);

    await press('Excel 2003 (.xls)');
    expect(device.shared[1].content).toMatch(/ss:Type="Number">114/);
  });

  it('says so when the report cannot be made, and tries again', async () => {
    await launch();
    await billSlab();
    await press('Export');
    device.printFails = true;
    await press('PDF');
    expect(screen.getByText('Could not create report – try again')).toBeOnTheScreen();
    device.printFails = false;
    await press('PDF');
    expect(device.shared).toHaveLength(1);
  });

  it('does not export an empty BOQ', async () => {
    await launch('/projects/new');
    await fill({ 'Project name': 'Garage' });
    await press('Create project');
    await press('BOQ');
    expect(control('Export')).toBeDisabled();
    expect(screen.getByText('Add a line to export')).toBeOnTheScreen();
  });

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
