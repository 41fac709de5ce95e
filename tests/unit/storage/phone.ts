// Starts the real stores and services afresh on a stand-in disk, as a launch of the app would.
import { expect, jest } from '@jest/globals';
import type { Disk } from './disk';

export const quiet = () => undefined;

/** The value of a result that must be good. */
export function must(result) {
  expect(result.error).toBeUndefined();
  return result.value;
}

const STORES = 'boot backup customCalcs drafts materials pending projects settings unreadable'.split(' ');

// Modules without state are loaded once, to make a launch quick.
const STATELESS = [
  ...['zod/mini', 'zustand', 'date-fns/format', '@/functions/notes/sanitise', '@/functions/newId'],
  ...['backup', 'project', 'stored'].map((name) => `@/types/${name}`),
  ...['keys', 'limits', 'parts', 'projectIndex', 'repository'].map((name) => `@/services/storage/${name}`),
];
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
    '@/services/backup/pickFile': { pickFile: async () => outside.picked },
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

/** Everything that the screens can show, as JSON. */
export async function contentsOf(app) {
  const { summaries } = app.useProjects.getState();
  const projects = [];
  for (const { id } of summaries) projects.push(must(await app.openProject(id)));
  const { logoPath, ...settings } = app.useSettings.getState().settings;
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

/** Picks a file of this text. */
export function choose(app, text: string) {
  app.outside.picked = { bytes: text.length, text: async () => text, release: quiet };
  return app.chooseBackup(quiet);
}

export async function restore(app, text: string) {
  const offer = await choose(app, text);
  return offer.ok ? app.restoreBackup(offer.value.backup, quiet) : offer;
}
