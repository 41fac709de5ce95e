import { describe, expect, it, jest } from '@jest/globals';
import { Disk } from './disk';
import { contentsOf, launch, must } from './phone';
import { adding, calculation, draft, fill, formState, line, material, note, times } from './samples';

const filled = async () => fill(await launch(new Disk('ios')));
const reopened = async (app, id) => must(await (await launch(app.disk)).openProject(id));

describe('overlapping saves', () => {
  it('lose no line', async () => {
    const app = await filled();
    await Promise.all(times(20, (index) => app.changeProject('garage', adding(line('garage', index + 1)))));
    expect((await reopened(app, 'garage')).project.items.map(({ sortOrder }) => sortOrder)).toEqual(
      times(21, (n) => n),
    );
  });

  it('lose no setting', async () => {
    const app = await filled();
    await Promise.all([app.updateSettings({ currency: '€' }), app.updateSettings({ footer: 'Thank you' })]);
    expect((await contentsOf(await launch(app.disk))).settings).toMatchObject({ currency: '€', footer: 'Thank you' });
  });

  it('double nothing on a double tap', async () => {
    const app = await launch(new Disk('android'));
    const twice = (tap) => Promise.all([tap(), tap()]);
    await twice(() => app.createProject({ id: 'p', name: 'Shed' }));
    await twice(() => app.saveCalculation(calculation('p', 'c')));
    await twice(() => app.saveNote(note('p', 'n')));
    const { summaries, projects } = await contentsOf(app);
    expect([summaries.length, projects[0].calculations.length, projects[0].notes.length]).toEqual([1, 1, 1]);
    (await twice(() => app.deleteProject('p'))).forEach(must);
  });

  it('leave no orphan when a save follows the delete of its project', async () => {
    const app = await filled();
    const [, saved] = await Promise.all([app.deleteProject('garage'), app.saveNote(note('garage', 'late'))]);
    expect(saved.error).toMatch(/deleted/);
    expect(app.disk.keys().filter((key) => key.includes('garage'))).toEqual([]);
  });

  it('from two browser tabs build on each other', async () => {
    const first = await fill(await launch(new Disk('web')));
    const second = await launch(first.disk);
    await second.openProject('garage');
    await first.changeProject('garage', adding(line('garage', 1)));
    await second.changeProject('garage', adding(line('garage', 2)));
    expect((await reopened(first, 'garage')).project.items).toHaveLength(3);
  });
});

describe('projects', () => {
  it('keep the BOQ lines of a deleted calculation, unlinked', async () => {
    const app = await filled();
    must(await app.deleteCalculation('garage', 'garage-area'));
    const { project, calculations } = await reopened(app, 'garage');
    expect(project.items).toEqual([{ ...line('garage', 0), typed: { quantity: 0.125, unit: 'm³' } }]);
    expect(app.findDraft('garage-area')).toBeUndefined();
    expect(calculations.map(({ id }) => id)).toEqual(['garage-bars']);
  });

  it('are listed by their last edit, which only ever moves forward', async () => {
    const app = await filled();
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-01'));
    must(await app.saveNote(note('garage', 'n')));
    now.mockRestore();
    must(await app.saveNote(note('garage', 'n')));
    expect((await contentsOf(await launch(app.disk))).summaries).toMatchObject([
      { id: 'garage', updatedAt: '2099-01-01T00:00:00.001Z' },
      { id: 'house' },
    ]);
  });

  it('keep unchanged lines as the same objects, so that their rows are not drawn again', async () => {
    const app = await filled();
    const before = must(await app.changeProject('garage', adding(line('garage', 1))));
    const after = must(await app.changeProject('garage', adding(line('garage', 2))));
    expect(after.items[1]).toBe(before.items[1]);
  });
});

describe('the library', () => {
  it('starts with three unpriced densities; an edit is used, and a delete resets it', async () => {
    const app = await launch(new Disk('android'));
    const materials = (of) => of.useMaterials.getState().materials;
    expect(materials(app).map(({ name, unitPrice }) => `${name} ${unitPrice}`)).toEqual([
      'Cement 0',
      'Gravel 0',
      'Sand 0',
    ]);
    must(await app.saveMaterial({ ...materials(app)[0], density: 1500 }));
    const restarted = await launch(app.disk);
    expect(app.densitiesOf(materials(restarted)).cement).toBe(1500);
    must(await restarted.deleteMaterial('cement'));
    expect(materials(restarted)).toHaveLength(3);
    expect(app.densitiesOf(materials(restarted)).cement).toBe(1440);
  });

  it('leaves the lines that a deleted material priced', async () => {
    const app = await filled();
    await app.changeProject(
      'garage',
      adding(line('garage', 1, { materialId: 'opc', rate: material('opc').unitPrice })),
    );
    must(await app.deleteMaterial('opc'));
    expect((await reopened(app, 'garage')).project.items[1].rate).toBe(9.5);
  });
});

describe('pending edits', () => {
  const type = (app, text) => app.keepDraft(draft('slab', formState(text)), { complete: (same) => same });
  const stored = async (app) => (await launch(app.disk)).findDraft('slab')?.state;

  it('are written once after a pause, or at once when the app goes to the background', async () => {
    jest.useFakeTimers();
    const app = await launch(new Disk('android'));
    app.disk.steps = 0;
    for (const text of ['1', '12', '125']) type(app, text);
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.disk.steps).toBe(1);

    type(app, '1250');
    app.outside.goToBackground();
    await jest.advanceTimersByTimeAsync(0);
    expect(await stored(app)).toEqual(formState('1250'));
    jest.useRealTimers();
  });

  it('are seen by a read, and cancelled by a drop', async () => {
    const app = await launch(new Disk('android'));
    type(app, '5');
    expect(app.findDraft('slab').state).toEqual(formState('5'));
    await app.dropDraft('slab');
    await app.flushPending();
    expect(await stored(app)).toBeUndefined();
  });

  it('to a calculation go with its project', async () => {
    const app = await filled();
    app.keepDraft(draft('house-area', formState('9'), { projectId: 'house' }), { complete: (same) => same });
    must(await app.deleteProject('house'));
    await app.flushPending();
    expect([app.findDraft('house-area'), (await launch(app.disk)).findDraft('house-area')]).toEqual([
      undefined,
      undefined,
    ]);
  });
});
