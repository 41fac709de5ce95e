import { device } from '@/tests/support/device';
import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SETTINGS } from '@/data/defaults';
import { repository } from '@/services/storage';
import { field, fill, launch, press, restart, screen, settle, total } from '@/tests/support/app';
import { projectOf } from '@/tests/support/reports';

const BOQ = '/projects/p?tab=boq';
const stored = () => repository.get('project', 'p');

async function start() {
  const lines = [
    { description: 'Cement', quantity: 12, unit: 'bag', rate: 9.5 },
    { description: 'Labour', quantity: 8, unit: 'hour', rate: 55 },
  ];
  await repository.put([
    { kind: 'settings', data: { ...DEFAULT_SETTINGS, companyName: 'Apex' } },
    { kind: 'project', data: projectOf(lines, { name: 'Garage' }) },
  ]);
  await launch(BOQ);
}

async function pressAll(...names: string[]) {
  for (const name of names) {
    await press(name);
    await settle(400);
  }
}

describe('a quote', () => {
  it('takes a markup, a discount and an exempt section, and keeps them', async () => {
    await start();
    await pressAll('Markup');
    await fill({ Markup: '15', Discount: '5', 'Name of the tax': 'GST' });
    await pressAll('Done', 'Sections');
    await fill({ 'New section': 'Work' });
    await pressAll('Add section', 'Labour', 'Exempt from GST', 'Done');
    await fill({ 'New section': 'work' });
    expect(screen.getByText('Another section has this name')).toBeOnTheScreen();
    await restart(BOQ);
    // 131.16 + 506.00 − 31.86, and 18% on 131.16 ÷ 637.16 of that.
    expect(total()).toHaveTextContent(/\$627\.73.*Cost\$554\.00.*Margin\$51\.30/);
    await pressAll('Summary');
    expect(screen.getByText('79.4%')).toBeOnTheScreen();
    await restart('/projects');
    expect(screen.getByText('$627.73')).toBeOnTheScreen();
  });

  it('is neither exported nor issued while a field is wrong', async () => {
    await start();
    await fill({ 'Tax %': '180' });
    await pressAll('Export');
    expect(screen.getByText(/^Tax: Must be at most 100/, { includeHiddenElements: false })).toBeOnTheScreen();
    expect([screen.queryByLabelText('PDF'), screen.queryByLabelText('Issue as revision A')]).toEqual([null, null]);
    await pressAll('Close', 'Notes');
    expect(screen.getByText(/^Not saved\. Tax/)).toBeOnTheScreen();
    expect((await stored()).taxPct).toBe(18);
  });

  it('keeps a typed rate through a failed write, and saves it on leaving', async () => {
    await start();
    const write = jest.mocked(AsyncStorage.setItem).getMockImplementation();
    jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('The disk is full'));
    await fill({ 'Tax %': '5' });
    jest.mocked(AsyncStorage.setItem).mockImplementation(write);
    expect(screen.getByText('Could not save – try again')).toBeOnTheScreen();
    expect(field('Tax %').props.value).toBe('5');
    await pressAll('Notes');
    expect((await stored()).taxPct).toBe(5);
  });

  it('is sent again as it was issued, whatever has changed since', async () => {
    await start();
    await pressAll('Export', 'Client’s copy', 'Quotation');
    await fill({ Number: 'Q-7' });
    await pressAll('Done', 'Issue as revision A', 'PDF', 'Close');
    await fill({ 'Tax %': '20' });
    await restart(BOQ);
    // 2% of 554.00
    expect(screen.getByText('Since revision A: 1 change, +$11.08')).toBeOnTheScreen();
    await pressAll('Compare', 'Open revision A', 'PDF');
    const [first, again] = device.printed.map(({ html }) => html);
    expect(again).toBe(first);
    expect(first).toMatch(/Quotation.*Q-7.*\$653\.72/s);
    await pressAll('Delete revision A', 'Delete');
    expect((await stored()).revisions).toEqual([]);
  });
});
