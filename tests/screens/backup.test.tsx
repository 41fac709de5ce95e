import { beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { AppState } from 'react-native';
import { control, field, launch, press, restart, screen, settle } from '../support/app';

const BACKUP = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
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
  }
  return { File, Directory: File, Paths: { cache: 'cache', document: 'documents' } };
});

async function pick(text: string) {
  mockFiles.set('cache/picked', text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'cache/picked' }] });
  await press('Restore');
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
});

it('says what a file holds, asks, restores it and backs it up again', async () => {
  await launch('/settings');
  screen.getByText('No backup yet');
  await pick(BACKUP);
  for (const holding of ['2 projects', '5 calculations', '1 note', '2 materials', '1 custom calculator', 'Your logo'])
    screen.getByText(holding);
  screen.getByText(/1 item in it cannot be read/);
  await press('Cancel');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([...mockFiles.keys()]).toEqual([]);

  await restore(BACKUP);
  expect(field('Company name').props.value).toBe('निर्माण & Sons');
  const button = control('Back up');
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  await settle();
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const [made, given] = [mockFiles.get(shareAsync.mock.calls[0][0]), BACKUP].map((text) => JSON.parse(text));
  expect([made.logo, made.records.slice(1)]).toEqual([given.logo, given.records.slice(1)]);

  await restart('/projects');
  screen.getByText('Garage');
});

it('shows the date of the last backup, and none for one that failed', async () => {
  await launch('/settings');
  shareAsync.mockRejectedValueOnce(new Error('no app to share with'));
  await press('Back up');
  screen.getByText('Could not create the backup – try again');
  screen.getByText('No backup yet');
  await press('Back up');
  await restart('/settings');
  screen.getByText(/^Last backup: \d+ \w+ \d{4}, \d\d:\d\d$/);
});

it('names the cause for a bad file, and is quiet when the picker is cancelled', async () => {
  await launch('/settings');
  await pick(BACKUP.slice(0, 2000));
  screen.getByText(/cut short.*Nothing was changed/);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Restore');
  expect(screen.queryByText(/Nothing was changed/)).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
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
  expect(await AsyncStorage.getItem('estimator:settings')).toBeNull();
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('background')));
  await settle(1);
  expect(await AsyncStorage.getItem('estimator:settings')).toContain('Half typ');
});
