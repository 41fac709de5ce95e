// Starts the real stores and services afresh on a stand-in disk, as a launch of the app would.
import { expect, jest } from '@jest/globals';
import { readFileSync } from 'node:fs';
import type { Disk } from './disk';

export const quiet = () => undefined;

/** The value of a result that must be good. */
export function must(result) {
  expect(result.error).toBeUndefined();
  return result.value;
}

const STORES = [
  ...['boot', 'backup', 'customCalcs', 'drafts', 'duplicate', 'materials', 'pending'],
  ...['projects', 'restore', 'settings', 'unreadable'],
];

// Modules without state are loaded once, to make a launch quick.
const PURE = /(?<=from ')@\/(functions|data|types|constants|reports|services\/backup)\/[^']+/g;
const STATELESS = new Set([
  ...['zod/mini', 'zustand', 'date-fns/format', 'country-to-currency', '@/services/format1'],
  ...['keys', 'limits', 'parts', 'repository'].map((name) => `@/services/storage/${name}`),
  ...STORES.flatMap((name) => readFileSync(`stores/${name}.ts`, 'utf8').match(PURE) ?? []),
]);
for (const name of STATELESS) {
  const exports = jest.requireActual(name);
  jest.doMock(name, () => exports);
}

export function load(disk: Disk) {
  const outside = { shared: [], picked: undefined, goToBackground: quiet };
  const addEventListener = (_, listener) => void (outside.goToBackground = () => listener('background'));
  const logoFiles = {
    read: async (name) => disk.files.get(name) ?? null,
    write: (name, base64) => (disk.step(true), disk.files.set(name, base64)),
    remove: (name) => (disk.step(false), disk.files.delete(name)),
  };
  const mocks = {
    '@react-native-async-storage/async-storage': disk.open(),
    'react-native': { Platform: { OS: disk.system }, AppState: { addEventListener } },
    '@/services/logoFiles': { logoFiles },
    '@/services/share': { shareFile: async (file) => void outside.shared.push(file) },
    'expo-localization': { getLocales: () => [disk.locale] },
    '@/services/pickFile': { pickFile: async () => outside.picked },
  };
  jest.resetModules();
  for (const [name, exports] of Object.entries(mocks)) jest.doMock(name, () => exports);
  const modules = [...STORES.map((name) => `@/stores/${name}`), '@/services/logo', '@/services/storage'];
  return Object.assign({ disk, outside }, ...modules.map((name) => jest.requireActual(name)));
}

export async function launch(disk: Disk) {
  const app = load(disk);
  await app.boot();
  return app;
}

/** All the work that the screens can show, as JSON. */
export async function contentsOf(app) {
  const { summaries } = app.useProjects.getState();
  const projects = [];
  for (const { id } of summaries) projects.push(must(await app.openProject(id)));
  const { logoPath, lastBackupAt, backedUp, ...settings } = app.useSettings.getState().settings;
  const contents = {
    settings,
    logo: await app.readLogo(logoPath),
    materials: app.useMaterials.getState().materials,
    customCalcs: app.useCustomCalcs.getState().customCalcs,
    summaries,
    projects,
    drafts: await app.repository.getAll('draft'),
    unreadable: app.useUnreadable.getState().unreadable,
  };
  return JSON.parse(JSON.stringify(contents));
}

export async function backupOf(app): Promise<string> {
  must(await app.backUp(quiet));
  return app.outside.shared.at(-1).content;
}

export async function handoverOf(app, id: string, withPrices = true): Promise<string> {
  must(await app.shareProject(id, withPrices));
  return app.outside.shared.at(-1).content;
}

/** Picks a file of this text. */
export function choose(app, text: string, scope?: string) {
  app.outside.picked = { size: text.length, text: async () => text, release: quiet };
  return app.chooseBackup(quiet, scope);
}

export async function restore(app, text: string, scope?: string) {
  const offer = await choose(app, text, scope);
  return offer.ok ? app.restoreBackup(offer.value.backup, quiet) : offer;
}
