// What earlier releases wrote. The fixtures are never edited: every later version must open them.
import { readFileSync } from 'node:fs';
import { Disk } from './disk';

const read = (name: string) => readFileSync(`tests/fixtures/${name}.json`, 'utf8');

export const RELEASED = {
  '1.0.0': { store: JSON.parse(read('store-v1')), backup: read('backup-v1') },
  '1.1.0': { store: JSON.parse(read('store-1.1.0')), backup: read('backup-1.1.0') },
};

export function diskOf({ values, files }, system = 'android') {
  const disk = Object.assign(new Disk(system), { files: new Map(Object.entries(files)) });
  for (const [key, value] of Object.entries(values)) disk.values.set(key, value);
  disk.used = JSON.stringify(values).length;
  return disk;
}

/** The records of one kind in a backup, as they are written there. */
export const recordsIn = (backup: string, kind: string) =>
  JSON.parse(backup).records.flatMap((record) => (record.kind === kind ? [record.data] : []));
