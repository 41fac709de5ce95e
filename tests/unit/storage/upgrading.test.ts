// The upgrade from format 1, where things go wrong.
import { afterAll, beforeAll, describe, expect, it, jest } from '@jest/globals';
import { MESSAGES } from '@/constants/messages';
import { backupOf, contentsOf, launch, must, restore } from './phone';
import { Disk } from './disk';
import { diskOf, RELEASED } from './released';
import { note } from './samples';

const { store } = RELEASED['1.0.0'];
const versionsOn = (disk) => [...disk.values.values()].flatMap((text) => /^\{"version":(\d)/.exec(text)?.[1] ?? []);
let whole;
let stops = 0;

beforeAll(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-02-01'), doNotFake: ['nextTick'] });
  whole = await contentsOf(await launch(diskOf(store)));
});
afterAll(() => process.env.COUNTS && console.log({ stops }));

describe.each(['android', 'ios'])('on %s', (system) => {
  it.each(['stop', 'fail', 'full'])('a %s at any step loses nothing', async (mode) => {
    const { steps } = (await launch(diskOf(store, system))).disk;
    for (let at = 0; at < steps; at++, stops++) {
      const app = await launch(Object.assign(diskOf(store, system), { fault: { at, mode } }));
      if (mode !== 'stop') expect({ at, ...(await contentsOf(app)) }).toEqual({ at, ...whole });
      const restarted = await launch(app.disk.copy());
      expect({ at, ...(await contentsOf(restarted)) }).toEqual({ at, ...whole });
      // Only the torn note is left as it was.
      expect(versionsOn(restarted.disk).filter((version) => version === '1')).toHaveLength(1);
    }
  });
});

it('is done once: the next start reads no project', async () => {
  const { disk } = await launch(diskOf(store));
  Object.assign(disk, { reads: [], steps: 0 });
  await launch(disk);
  expect([disk.steps, disk.reads.filter((key) => /project|calculation|note/.test(key))]).toEqual([0, []]);
});

it('opens whole in a store too full to rewrite, which can be backed up, emptied and then used', async () => {
  const disk = diskOf(RELEASED['1.1.0'].store, 'web');
  const expected = await contentsOf(await launch(disk.copy()));
  const values = new Map(disk.values);
  disk.room = disk.used;
  const app = await launch(disk);
  expect(await contentsOf(app)).toEqual(expected);
  expect((await app.updateSettings({ currency: '€' })).error).toBe(MESSAGES.saveFailed);
  expect(disk.values).toEqual(values);

  const other = await launch(new Disk('ios'));
  must(await restore(other, await backupOf(app)));
  expect((await contentsOf(other)).projects).toEqual(expected.projects);

  for (const id of ['plain', 'steel']) must(await app.deleteProject(id));
  must(await app.saveNote(note('pours', 'new')));
  const after = await contentsOf(await launch(disk));
  expect(after.summaries.map(({ id, currency }) => id + currency)).toEqual(['pours£', 'edited£']);
  expect(after.drafts).toEqual(expected.drafts);
});

describe.each([
  'material:opc',
  'project:garage',
  'calculation:garage:slab',
  'note:garage:pour',
  'draft:saved%003aslab',
])('%s', (key) => {
  it.each([
    ['torn', '{"version":1,"data":{"id":"gar'],
    ['of the wrong shape', '{"version":1,"data":{"id":7}}'],
    ['from a newer version', '{"version":3,"data":{"future":true}}'],
  ])('stays untouched when it is %s, and costs no other project', async (_, text) => {
    const disk = diskOf(store);
    disk.plant(key, text);
    const app = await launch(disk);
    await app.openProject('garage');
    const { projects, unreadable } = await contentsOf(app);
    expect(disk.text(key)).toBe(text);
    expect(unreadable.map((one) => one.key)).toContain(key);
    expect(projects.at(-1)).toEqual(whole.projects.at(-1));
  });

  it('is upgraded at the next start if it could not be read at this one', async () => {
    const disk = diskOf(store);
    disk.unreadable = (other) => other === `estimator:${key}`;
    await launch(disk);
    disk.unreadable = () => false;
    const { settings, materials, projects, drafts, unreadable } = await contentsOf(await launch(disk));
    const figures = ({ project, calculations, notes }) => [
      project.currency,
      project.items.map(({ rate }) => rate),
      calculations,
      notes,
    ];
    expect([settings, unreadable, drafts.length]).toEqual([whole.settings, whole.unreadable, whole.drafts.length]);
    expect(materials.map(({ unitPrice, currency }) => [unitPrice, currency])).toEqual(
      whole.materials.map(({ unitPrice, currency }) => [unitPrice, currency]),
    );
    expect(projects.map(figures)).toEqual(whole.projects.map(figures));
  });
});

it.each([
  ['damaged', (disk) => disk.plant('settings', '{')],
  ['unreadable for now', (disk) => (disk.unreadable = (key) => key === 'estimator:settings')],
])('takes the currency from the last calculation when the settings are %s, and leaves them be', async (_, harm) => {
  const disk = diskOf(RELEASED['1.1.0'].store);
  harm(disk);
  const text = disk.text('settings');
  const { summaries, materials } = await contentsOf(await launch(disk));
  expect([disk.text('settings'), summaries[0].currency, materials[0].currency]).toEqual([text, '£', '£']);
});

it('puts a draft beside a damaged record that holds its new key', async () => {
  const disk = diskOf(store);
  disk.plant('draft:slab', '{');
  expect((await launch(disk)).findDraft('slab').projectId).toBe('garage');
  expect(disk.text('draft:slab')).toBe('{');
});

it('finishes a write that the old release had committed', async () => {
  const disk = diskOf(store);
  const text = JSON.stringify({ version: 1, data: note('garage', 'late') });
  disk.plant('part:stamp:0:note:garage:late', text);
  disk.plant('commit', JSON.stringify([['note:garage:late', `parts stamp 1 ${text.length}`]]));
  expect(must(await (await launch(disk)).openProject('garage')).notes.map(({ id }) => id)).toContain('late');
});

it('leaves the dollar to someone who never opened Settings, wherever the phone is', async () => {
  const disk = Object.assign(diskOf(store), { locale: { decimalSeparator: '.', regionCode: 'GB' } });
  disk.values.delete('estimator:settings');
  const { settings, summaries } = await contentsOf(await launch(disk));
  expect([settings.currency, ...summaries.map(({ currency }) => currency)]).toEqual(['$', '$', '$']);
});
