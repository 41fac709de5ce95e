import { beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { AppState } from 'react-native';
import { chooseBytes } from '@/services/readFile';
import { control, fill, field, launch, press, restart, screen, settle } from '../support/app';

const BACKUP = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 3000, height: 1000, release() {}, saveAsync: async () => ({ base64: 'cGljdHVyZQ==' }) };
  const context = { renderAsync: async () => image, resize: () => context, release() {} };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { PNG: 'png' } };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class File {
    constructor(...path) {
      this.uri = path.map((part) => part.uri ?? part).join('/');
      this.size = mockFiles.get(this.uri)?.length;
    }
    create = () => undefined;
    write = (content) => void mockFiles.set(this.uri, content);
    delete = () => void mockFiles.delete(this.uri);
    text = async () => mockFiles.get(this.uri);
    base64 = this.text;
    bytes = async () => Uint8Array.from(Buffer.from(mockFiles.get(this.uri)));
  }
  return { File, Directory: File, Paths: { cache: 'cache', document: 'documents' } };
});

const stored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

function offer(text) {
  mockFiles.set('cache/picked', text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'cache/picked', name: 'picked.csv' }] });
}

async function pick(text, button = 'Restore') {
  offer(text);
  await press(button);
  await settle();
}

async function restore(text: string) {
  await pick(text);
  await press('Restore');
  await settle();
}

beforeEach(() => {
  mockFiles.clear();
  shareAsync.mockReset();
  getLocales.mockReturnValue([{ decimalSeparator: '.' }]);
});

it('says what a file would do, asks, restores it and backs it up again', async () => {
  await launch('/settings');
  screen.getByText('No backup made on this phone');
  const before = await stored();
  await pick(BACKUP);
  for (const added of [
    /^2 projects: .*“Garage”/,
    /^2 materials: /,
    /^1 custom calculator: “Panel area”/,
    /Company name, Logo/,
  ])
    screen.getByText(added);
  screen.getByText(/1 item in it cannot be read/);
  await press('Cancel');
  expect(await stored()).toEqual(before);
  expect([...mockFiles.keys()]).toEqual([]);

  await restore(BACKUP);
  expect(field('Company name').props.value).toBe('निर्माण & Sons');
  const button = control('Back up');
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  await settle();
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const [made, given] = [mockFiles.get(shareAsync.mock.calls[0][0]), BACKUP].map((text) => JSON.parse(text));
  const kinds = ({ records }) => records.map(({ kind }) => kind);
  expect([made.version, made.logo, kinds(made)]).toEqual([2, given.logo, kinds(given)]);

  await restart('/projects');
  screen.getByText('Garage');
});

it('shows the date of the last backup, and none for one that failed', async () => {
  await launch('/settings');
  shareAsync.mockRejectedValueOnce(new Error('no app to share with'));
  await press('Back up');
  screen.getByText('Could not create the backup – try again');
  screen.getByText('No backup made on this phone');
  await press('Back up');
  await restart('/settings');
  screen.getByText(/^Last backup file made \d+ \w+ \d{4}, \d\d:\d\d$/);
});

it('names the cause for a bad file or a failed picker, and is quiet when the picker is cancelled', async () => {
  await launch('/settings');
  const before = await stored();
  await pick({ length: 250e6 + 1 });
  screen.getByText('This file is too large: the limit is 250 MB. Nothing was changed.');
  getDocumentAsync.mockRejectedValueOnce(new Error('Different document picking in progress'));
  await press('Restore');
  screen.getByText(/^Could not open that file/);
  await pick(BACKUP.slice(0, 2000));
  screen.getByText(/cut short.*Nothing was changed/);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Restore');
  expect(screen.queryByText(/Nothing was changed/)).toBeNull();
  expect(await stored()).toEqual(before);
});

it('gives a picked file’s name and bytes, within a limit, and frees its copy', async () => {
  offer('a,b');
  expect(await chooseBytes(3)).toEqual({ ok: true, value: { name: 'picked.csv', content: Uint8Array.of(97, 44, 98) } });
  offer('a,bc');
  expect((await chooseBytes(3)).error).toMatch(/too large/);
  expect(mockFiles.size).toBe(0);
});

it('keeps the logo when the photo picker is cancelled, refused or fails', async () => {
  await launch('/settings');
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'photos/logo.heic' }] });
  await press('Choose logo');
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Change logo');
  expect(screen.queryByText(/could not be read|not allowed/)).toBeNull();
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('Failed to read picked image'));
  await press('Change logo');
  screen.getByText(/That picture could not be read/);
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Change logo');
  screen.getByText(/not allowed to open your photos/);
  expect(screen.getByLabelText('Company logo').props.source.uri).toBe('data:image/png;base64,cGljdHVyZQ==');
  expect(mockFiles.size).toBe(1);
});

it('lets the user choose between two values of a setting, and then shares, opens and duplicates a project', async () => {
  await launch('/settings');
  await fill({ 'Company name': 'Mine' });
  await restore(BACKUP);
  expect(field('Company name').props.value).toBe('Mine');
  await press('Use this');
  expect(field('Company name').props.value).toBe('निर्माण & Sons');

  await restart('/projects/garage');
  for (const name of ['Share or duplicate', 'Share project without prices']) await press(name);
  const file = mockFiles.get(shareAsync.mock.calls[0][0]);
  for (const name of ['Share or duplicate', 'Duplicate project']) await press(name);
  screen.getByRole('heading', { name: 'Garage (copy)' });

  await AsyncStorage.clear();
  await restart('/projects');
  await pick(file, 'Open a shared project');
  screen.getByText(/without prices$/);
  for (const name of ['Open', 'BOQ']) await press(name);
  screen.getByRole('heading', { name: 'Garage' });
  expect(screen.queryByText(/220\.00/)).toBeNull();
});

it('offers a US phone feet, 94 lb bags and Letter in one tap', async () => {
  getLocales.mockReturnValue([{ decimalSeparator: '.', regionCode: 'US' }]);
  await launch('/');
  await press('Use US units');
  await restart('/');
  expect(screen.queryByLabelText('Use US units')).toBeNull();
  const { data } = JSON.parse(await AsyncStorage.getItem('estimator:settings'));
  expect(data).toMatchObject({ unitSystem: 'imperial', bagMass: expect.closeTo(42.638, 3), paper: 'Letter' });
});

it('reports unreadable data on each screen that would have shown it', async () => {
  await launch('/settings');
  await restore(BACKUP);
  const torn = ['project:frame', 'note:garage:pour', 'material:opc', 'settings', 'index'];
  await AsyncStorage.multiSet(torn.map((key) => [`estimator:${key}`, '{"torn']));
  for (const [url, notice] of [
    ['/projects', /^Could not read 1 project\./],
    ['/projects/garage', /^Could not read 1 note\./],
    ['/library', /^Could not read 1 material\./],
    ['/settings', /^Could not read 1 project, 1 material and your settings\./],
  ] as const) {
    await restart(url);
    screen.getByText(notice);
  }
});

it('writes what is being typed when the app goes to the background', async () => {
  await launch('/settings');
  await act(async () => fireEvent.changeText(field('Footer'), 'Half typ'));
  expect(await AsyncStorage.getItem('estimator:settings')).not.toContain('Half typ');
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('background')));
  await settle(1);
  expect(await AsyncStorage.getItem('estimator:settings')).toContain('Half typ');
});
