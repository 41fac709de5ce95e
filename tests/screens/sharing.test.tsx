// Printing and sharing, through the app's own services down to the libraries' calls.
import { device, LOGO } from '@/tests/support/device';
import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { Share } from 'react-native';
import { cementLine } from '@/calculators/materialLines';
import { DEFAULT_SETTINGS } from '@/data/defaults';
import { repository } from '@/services/storage';
import { control, fill, launch, press, screen, settle } from '@/tests/support/app';
import { projectOf } from '@/tests/support/reports';

const FAILED = 'Could not create report – try again';
const sharing = jest.requireMock('expo-sharing');
const { shareAsync } = sharing;
afterEach(() => void Object.assign(sharing, { shareAsync }));

const LINES = [
  { description: 'Cement', quantity: 12, unit: 'bag', rate: 9.5, source: cementLine(12, 50, 1440) },
  { description: 'Sand', quantity: 0.792, rate: 0 },
];

async function start(lines = LINES, url = '/projects/p?tab=boq') {
  await repository.put([
    { kind: 'settings', data: DEFAULT_SETTINGS },
    { kind: 'project', data: projectOf(lines, { name: 'Garage', taxPct: 0 }) },
  ]);
  await launch(url);
}

describe('exporting a BOQ', () => {
  it('check 8: shares a PDF with the logo, the name, the lines and the totals', async () => {
    await start(LINES, '/settings');
    await fill({ 'Company name': 'Ridge & Sons' });
    for (const name of ['Choose logo', 'Projects', 'Garage', 'BOQ', 'Export']) await press(name);
    expect(screen.getByText('The total leaves out 1 unpriced line.')).toBeOnTheScreen();
    await press('PDF');
    const [{ html, ...options }] = device.printed;
    for (const part of [
      `data:image/png;base64,${LOGO}`,
      'Ridge &amp; Sons',
      'Cement',
      '0.792',
      '$114.00',
      'Page 1 of 1',
    ])
      expect(html).toContain(part);
    expect(options).toEqual({ width: 595, height: 842, textZoom: 100 });
    await press('Excel 2003 (.xls)');
    await press('Excel (.xlsx)');
    const [pdf, xls, xlsx] = device.shared;
    expect(pdf).toEqual({ uri: expect.stringMatching(/Garage.*\.pdf$/), mimeType: 'application/pdf', content: '%PDF' });
    expect(xls).toMatchObject({
      mimeType: 'application/vnd.ms-excel',
      content: expect.stringContaining('Number">114'),
    });
    expect([xlsx.uri.slice(-5), String.fromCharCode(...xlsx.content.slice(0, 2))]).toEqual(['.xlsx', 'PK']);
  });

  it('says so when the printer or the share sheet fails, and tries again', async () => {
    await start();
    await press('Export');
    device.printFails = true;
    await press('PDF');
    expect(screen.getByText(FAILED)).toBeOnTheScreen();
    device.printFails = false;
    await press('PDF');
    expect([device.shared.length, screen.queryByText(FAILED)]).toEqual([1, null]);
    sharing.shareAsync = () => Promise.reject(new Error('No app can open it'));
    await press('Excel (.xlsx)');
    expect(screen.getByText(FAILED)).toBeOnTheScreen();
  });

  it('opens one share sheet at a time, and claims nothing when it is cancelled', async () => {
    await start();
    await press('Export');
    let cancel;
    sharing.shareAsync = jest.fn(() => new Promise((closed) => (cancel = closed)));
    for (const name of ['PDF', 'PDF', 'Excel (.xlsx)']) await press(name);
    expect(sharing.shareAsync).toHaveBeenCalledTimes(1);
    cancel();
    await settle();
    expect([screen.queryByLabelText('Working'), screen.queryByRole('alert'), screen.queryByRole('status')]).toEqual([
      null,
      null,
      null,
    ]);
    await press('PDF');
    expect(sharing.shareAsync).toHaveBeenCalledTimes(2);
  });

  it('does not export an empty BOQ', async () => {
    await start([]);
    expect(control('Export')).toBeDisabled();
    expect(screen.getByText('Add a line to export')).toBeOnTheScreen();
  });
});

it('shares what to buy as a message, through a dismissal and a failure', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await start();
  await press('To buy');
  await press('Text');
  expect(share.mock.calls[0][0].message).toMatch(/^Site: Garage\n.*Please supply:\nCement: 12 bags of 50 kg$/s);
  expect(screen.queryByText(FAILED)).toBeNull();
  share.mockRejectedValue(new Error('No window'));
  await press('Text');
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
});
