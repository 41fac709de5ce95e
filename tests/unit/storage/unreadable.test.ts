import { describe, expect, it } from '@jest/globals';
import { MESSAGES } from '@/constants/messages';
import { Disk, SYSTEMS } from './disk';
import { backupOf, contentsOf, launch, must, restore } from './phone';
import { adding, customCalc, draft, fill, keep, line, material, note, project, schedule } from './samples';

const DAMAGE = {
  'bad JSON': ['{"version":2,"data":{"id":"gar', 'damaged'],
  'an empty value': ['', 'damaged'],
  'the wrong shape': ['{"version":2,"data":{"id":7}}', 'damaged'],
  'a newer version': ['{"version":3,"data":{"future":true}}', 'newer'],
  'a failed read': [undefined, 'failedRead'],
};

const garage = (contents) => contents.projects.find(({ project }) => project.id === 'garage');
const ids = (list) => list.map(({ id }) => id);

/** For each key: whether the screens show its record, and a save that would land on it. */
const RECORDS = {
  settings: [(c) => c.settings.companyName !== '', (app) => app.updateSettings({ companyName: 'New' })],
  'material:opc': [(c) => ids(c.materials).includes('opc'), (app) => app.saveMaterial(material('opc'))],
  'customCalc:square': [(c) => c.customCalcs.length > 0, (app) => app.saveCustomCalc(customCalc('square'))],
  'note:garage:garage-note': [(c) => garage(c).notes.length > 0, (app) => app.saveNote(note('garage', 'garage-note'))],
  'calculation:garage:garage-bars': [
    (c) => ids(garage(c).calculations).includes('garage-bars'),
    (app) => app.saveCalculation(schedule('garage', 'garage-bars', 1)),
  ],
  'draft:rectangle': [(c) => ids(c.drafts).includes('rectangle'), (app) => keep(app, draft('rectangle'))],
  'project:garage': [(c) => garage(c) !== undefined, (app, backup) => restore(app, backup)],
};

describe.each(SYSTEMS)('on %s', (system) => {
  describe.each(Object.entries(DAMAGE))('%s', (_, [text, cause]) => {
    it.each(Object.entries(RECORDS))(
      'in %s hides only itself, and is reported, kept and backed up',
      async (key, [shown, write]) => {
        const healthy = await fill(await launch(new Disk(system)));
        const [good, { disk }] = [await backupOf(healthy), healthy];
        if (text === undefined) disk.unreadable = (other) => other === `estimator:${key}`;
        else disk.plant(key, text);
        const planted = disk.text(key);

        const app = await launch(disk);
        await app.openProject('garage');
        const contents = await contentsOf(app);
        const gone = (other) => other === key || (key === 'project:garage' && other.includes(':garage:'));
        for (const [other, [isShown]] of Object.entries(RECORDS))
          if (!gone(other)) expect(isShown(contents)).toBe(true);
        expect(shown(contents)).toBe(false);
        expect(app.useUnreadable.getState().unreadable).toMatchObject([{ key, cause }]);
        expect(JSON.parse(await backupOf(app)).unreadable[key]?.trimEnd()).toBe(text);

        await write(app, good);
        const after = await contentsOf(await launch(disk));
        for (const [isShown] of Object.values(RECORDS)) expect(isShown(after)).toBe(true);
        expect(disk.text(key)).toBe(planted);
        expect(app.useUnreadable.getState().unreadable).toHaveLength(key === 'settings' ? 1 : 0);
        expect(Object.keys(JSON.parse(await backupOf(app)).unreadable)).toContain(key);
      },
    );
  });

  it('keeps the edits, and the project on screen, when one read fails in passing', async () => {
    const app = await fill(await launch(new Disk(system)));
    const keys = app.disk.keys();
    app.disk.unreadable = () => true;
    expect((await app.changeProject('garage', adding(line('garage', 1)))).error).toBe(MESSAGES.saveFailed);
    expect((await app.updateSettings({ footer: 'x' })).error).toBe(MESSAGES.saveFailed);
    expect(app.useProjects.getState().open.garage.project.items).toHaveLength(1);
    expect(app.disk.keys()).toEqual(keys);
  });

  it('starts empty, with a notice, and still works when nothing can be read', async () => {
    const { disk } = await fill(await launch(new Disk(system)));
    const values = new Map(disk.values);
    disk.unreadable = () => true;
    const app = await launch(disk);
    expect(app.useProjects.getState().summaries).toEqual([]);
    expect(app.useUnreadable.getState().unreadable.filter(({ kind }) => kind === 'project')).toHaveLength(2);
    must(await app.createProject({ name: 'Shed' }));
    for (const [key, value] of values) if (!key.endsWith(':index')) expect(disk.values.get(key)).toBe(value);
  });
});

describe('damage of other kinds', () => {
  const GHOST = JSON.stringify({ format: 2, projects: [{ ...project('ghost'), edits: 1 }] });
  const filled = async () => (await fill(await launch(new Disk('android')))).disk;

  it.each(['not JSON', GHOST, '{"format":2,"projects":[]}'])('rebuilds an index that reads %s', async (text) => {
    const disk = await filled();
    const before = await contentsOf(await launch(disk));
    disk.plant('index', text);
    expect(await contentsOf(await launch(disk))).toEqual(before);
    disk.reads = [];
    await launch(disk);
    expect(disk.reads.filter((key) => key.includes('project:'))).toEqual([]);
  });

  it('takes a long record with a part missing as damaged, and backs up the parts that are left', async () => {
    const app = await fill(await launch(new Disk('android')));
    must(await app.saveCalculation(schedule('garage', 'long', 1000)));
    const parts = app.disk.keys().filter((key) => /^part:.*:long$/.test(key));
    app.disk.values.delete(`estimator:${parts[1]}`);
    const restarted = await launch(app.disk);
    expect(ids(must(await restarted.openProject('garage')).calculations)).not.toContain('long');
    const salvaged = Object.keys(JSON.parse(await backupOf(restarted)).unreadable);
    expect(salvaged.sort()).toEqual(['calculation:garage:long', parts[0], ...parts.slice(2)]);
  });

  it('hides a record whose date would stop its list', async () => {
    const disk = await filled();
    const data = { ...note('garage', 'garage-note'), updatedAt: 'soon' };
    disk.plant('note:garage:garage-note', JSON.stringify({ version: 2, data }));
    expect(garage(await contentsOf(await launch(disk))).notes).toEqual([]);
  });

  it('keeps working when the commit key is damaged', async () => {
    const disk = await filled();
    const before = await contentsOf(await launch(disk));
    disk.plant('commit', '[["project:garage"');
    const app = await launch(disk);
    expect(await contentsOf(app)).toEqual(before);
    must(await app.saveNote(note('garage', 'another')));
  });

  it('keeps later work in view when the unreadable original can be read again', async () => {
    const disk = await filled();
    disk.unreadable = (key) => key === 'estimator:material:opc';
    must(await (await launch(disk)).saveMaterial(material('opc', 12)));
    disk.unreadable = () => false;
    const { materials } = await contentsOf(await launch(disk));
    expect(materials.find(({ id }) => id === 'opc').unitPrice).toBe(12);
  });
});
