import { describe, expect, it } from '@jest/globals';
import { MESSAGES } from '@/constants/messages';
import { Disk, SYSTEMS } from './disk';
import { backupOf, contentsOf, launch, must, restore } from './phone';
import { adding, calculation, draft, fill, keep, line, material, note, project, schedule, times } from './samples';

const HALF_A_MEGABYTE = 500_000;
const hindi = (length: number) => 'न'.repeat(length);
const lines = (id: string, count: number, more = {}) => times(count, (index) => line(id, index, more));

describe('room', () => {
  it('holds 500 projects of 200 lines, starts without reading them, and moves them to another phone', async () => {
    const app = await launch(new Disk('android'));
    await app.repository.put(times(500, (index) => ({ kind: 'project', data: project(`p${index}`, 200) })));
    app.disk.reads = [];
    const restarted = await launch(app.disk);
    expect(restarted.useProjects.getState().summaries).toHaveLength(500);
    expect(app.disk.reads.filter((key) => !/^part:.*:index$/.test(key))).toEqual([
      'commit',
      'index',
      'settings',
      'index',
    ]);
    must(await restarted.changeProject('p499', adding(line('p499', 200))));

    const other = await launch(new Disk('ios'));
    must(await restore(other, await backupOf(restarted)));
    expect(other.useProjects.getState().summaries).toHaveLength(500);
    expect(must(await other.openProject('p499')).project.items).toEqual(lines('p499', 201));
    expect(Math.max(app.disk.largest, other.disk.largest)).toBeLessThan(HALF_A_MEGABYTE);
  });

  it('keeps every value under half a megabyte, with the largest records that the limits allow', async () => {
    const app = await launch(new Disk('android'));
    const long = schedule('p', 'c', 2000, hindi(60));
    const items = lines('p', 2000, { description: hindi(2000), unit: '\u0001'.repeat(20) });
    must(await app.createProject({ id: 'p', name: hindi(80) }));
    must(await app.saveCalculation(long, adding(...items)));
    must(await app.saveNote(note('p', 'n', hindi(200_000))));
    must(await keep(app, draft('schedule', long.state)));
    expect(app.disk.used).toBeGreaterThan(8_000_000);
    expect(app.disk.largest).toBeLessThan(HALF_A_MEGABYTE);

    const restarted = await launch(app.disk);
    const { project: saved, calculations, notes } = must(await restarted.openProject('p'));
    const back = [saved.items, calculations[0].bars, notes[0].contentHtml, restarted.findDraft('schedule').state];
    expect(JSON.stringify(back) === JSON.stringify([items, long.bars, hindi(200_000), long.state])).toBe(true);
  });

  it.each(SYSTEMS)('on %s, a full store refuses a save, and can still be backed up and emptied', async (system) => {
    const app = await fill(await launch(new Disk(system)));
    must(await app.changeProject('house', adding(...lines('house', 100))));
    const before = await contentsOf(app);
    app.disk.room = app.disk.used;
    const save = () => app.saveCalculation(calculation('garage', 'new'), adding(line('garage', 1)));
    expect((await save()).error).toBe(MESSAGES.saveFailed);
    expect(await contentsOf(await launch(app.disk.copy()))).toEqual(before);
    expect(await backupOf(app)).toContain('The house');
    must(await app.deleteProject('house'));
    must(await save());
    expect(app.disk.keys().filter((key) => key.includes('house'))).toEqual([]);
  });

  it('restores a browser store that is nine tenths full into an empty one', async () => {
    const app = await launch(new Disk('web'));
    for (let index = 0; app.disk.used < 4_500_000; index++) {
      await app.repository.put([{ kind: 'project', data: project(`p${index}`, 200) }]);
    }
    must(await restore(await launch(new Disk('web')), await backupOf(app)));
  });
});

describe('a limit is refused with its own message, and nothing is written', () => {
  it.each([
    [/up to 2,000 lines/, (app) => app.changeProject('garage', adding(...lines('garage', 2000)))],
    [/up to 2,000 lines/, (app) => app.saveCalculation(calculation('garage', 'c'), adding(...lines('garage', 2000)))],
    [/up to 2,000 marks/, (app) => app.saveCalculation(schedule('garage', 'c', 2001))],
    [/200,000 characters/, (app) => app.saveNote(note('garage', 'n', hindi(200_001)))],
    [/name can have at most 80/, (app) => app.createProject({ name: hindi(81) })],
    [/needs a name/, (app) => app.createProject({ name: ' ' })],
    [
      /description can have at most 2,000/,
      (app) => app.changeProject('garage', adding(line('garage', 1, { description: hindi(2001) }))),
    ],
    [/unit can have at most 20/, (app) => app.saveMaterial({ ...material('m'), unit: hindi(21) })],
    [/footer can have at most 400/, (app) => app.updateSettings({ footer: hindi(401) })],
  ])('%s', async (message, write) => {
    const app = await fill(await launch(new Disk('android')));
    const { steps } = app.disk;
    expect((await write(app)).error).toMatch(message);
    expect(app.disk.steps).toBe(steps);
  });
});
