import { device } from '../support/device';
import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { pickFile } from '@/services/pickFile';
import { control, fill, launch, press, restart, screen, settle } from '../support/app';

jest.mock('@/services/pickFile', () => ({ pickFile: jest.fn() }));

async function pick(text: string, size = text.length) {
  const bytes = async () => new Uint8Array(Buffer.from(text));
  pickFile.mockResolvedValueOnce({ name: 'From the office.csv', size, bytes, release() {} });
  await press('Choose a file');
  await settle();
}

it('asks about pasted rows, lets one be put right, adds them and sends them on as BVBS', async () => {
  await launch('/calculator/schedule');
  await press('Import schedule');
  await pick('', 11e6);
  screen.getByText(/the limit is 10 MB/);
  await fill({
    'Pasted rows':
      'Mark\tSize\tQty\tLength\tNote\nA1\tH16\t10\t440\tGrids 1, 2, 3, 4, 5, 6, 7, 8, 9, A, B, C, D\nA2\tH61\t5\t325',
  });
  await press('Read the rows');
  await settle();
  screen.getByText(/No unit is stated for lengths such as “440”/);
  expect(control('Add 1 mark')).toBeDisabled();
  await press('cm');
  await press('Left out 1');
  screen.getByText('“H61” is not a bar size');
  await press('Row 3');
  await fill({ 'Bar size': 'H16' });
  await press('Use this row');
  await press('Add 2 marks');
  await settle();
  // 10 × 4.4 m and 5 × 3.25 m, at 1.58 kg/m.
  screen.getAllByText(/95\.2 kg/);

  await press('Share');
  await press('Cut-and-bent order');
  screen.getByText(/cannot describe marks A1, A2 \(no shape\)/);
  await press('BVBS (.abs)');
  await settle();
  expect(device.shared[0].uri).toMatch(/BVBS.*\.abs$/);
  expect(device.shared[0].content).toMatch(/^BF2D@H.*@pA1@l4400@n10@e6\.952@d16@/);
});

it('saves a price list or nothing, and takes it back with one Undo', async () => {
  await launch('/library');
  await press('Import');
  await pick('Name,Unit,Price\nCement,bag,9.50\nRiver sand,m3,40');
  const write = jest.mocked(AsyncStorage.setItem).getMockImplementation();
  jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('Disk full'));
  await press('Save 2 materials');
  jest.mocked(AsyncStorage.setItem).mockImplementation(write);
  screen.getByText(/Could not save/);
  await press('Save 2 materials');
  await settle();
  screen.getByText('River sand');
  screen.getByText('$9.50');
  await press('Undo');
  await restart('/library');
  expect(screen.queryByText('River sand')).toBeNull();
  expect(screen.queryByText('$9.50')).toBeNull();
});
