// Every operation that writes is interrupted at each of its steps in turn, in three ways, on both kinds of phone.
import { afterAll, beforeAll, describe, expect, it, jest } from '@jest/globals';
import { isDeepStrictEqual } from 'node:util';
import { MESSAGES } from '@/constants/messages';
import { Disk } from './disk';
import { backupOf, contentsOf, handoverOf, launch, must, restore } from './phone';
import { RELEASED } from './released';
import {
  adding,
  calculation,
  customCalc,
  draft,
  fill,
  formState,
  keep,
  line,
  material,
  note,
  OTHER_LOGO,
  schedule,
  times,
} from './samples';

const NOW = Date.parse('2026-04-01T08:00:00Z');
const tried = { stop: 0, fail: 0, full: 0 };
const files = { apart: '', later: '', shared: '' };

const LONG_BOQ = times(1100, (index) => line('garage', index + 1));

const OPERATIONS = {
  'create a project': (app) => app.createProject({ id: 'shed', name: 'Shed' }),
  'rename a project': (app) => app.changeProject('house', (before) => ({ ...before, name: 'Villa' })),
  'grow a BOQ past one value': (app) => app.changeProject('garage', adding(...LONG_BOQ)),
  'save a calculation': (app) => app.saveCalculation(calculation('garage', 'new')),
  'add to the BOQ': (app) =>
    app.saveCalculation(calculation('garage', 'new'), adding(line('garage', 1, { calculationId: 'new' }))),
  'save a long schedule over a short one': (app) => app.saveCalculation(schedule('garage', 'garage-bars', 350)),
  'delete a billed calculation': (app) => app.deleteCalculation('garage', 'garage-area'),
  'delete another calculation': (app) => app.deleteCalculation('garage', 'garage-bars'),
  'edit a note': (app) => app.saveNote(note('garage', 'garage-note', '<p>Pour on Friday</p>')),
  'delete a note': (app) => app.deleteNote('garage', 'garage-note'),
  'delete a project': (app) => app.deleteProject('garage'),
  'edit a material': (app) => app.saveMaterial(material('opc', 11)),
  'delete a material': (app) => app.deleteMaterial('opc'),
  'save a custom calculator': (app) => app.saveCustomCalc(customCalc('cube')),
  'delete a custom calculator': (app) => app.deleteCustomCalc('square'),
  'shorten the settings': (app) => app.updateSettings({ contactLines: '', footer: '' }),
  'keep a draft': (app) => keep(app, draft('rectangle', formState('9'))),
  'drop a draft': (app) => app.dropDraft('rectangle'),
  'save into a new project': (app) =>
    app.saveCalculation(calculation('shed', 'rectangle'), undefined, { name: 'Shed' }),
  'rename a calculation': (app) => app.changeCalculation('garage', 'garage-area', (one) => ({ ...one, title: 'Yard' })),
  'save a price list': (app) => app.saveMaterials([material('opc', 12), material('ppc')]),
  'duplicate a project': (app) => app.duplicateProject('garage'),
  'restore a backup that is kept twice': (app) => restore(app, files.apart),
  'restore a later backup': (app) => restore(app, files.later),
  'open a shared project': (app) => restore(app, files.shared, 'projects'),
  'restore a backup of format 1': (app) => restore(app, RELEASED['1.0.0'].backup),
};

/** Draws the same ids at every try, so that one duplicate can be held against another. */
function withSameIds(operation, app) {
  let state = 1;
  const { random } = Math;
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return operation(app).finally(() => (Math.random = random));
}

/** Keys of half-made writes, and of children whose project is gone. */
function leftovers(disk: Disk) {
  return disk.keys().filter((key) => {
    const [, stamp, owner] = /^part:([^:]+):\d+:(.+)/.exec(key) ?? [];
    const [, projectId] = /^(?:calculation|note):([^:]+)/.exec(key) ?? [];
    return (
      key === 'commit' ||
      (owner && !disk.text(owner)?.includes(stamp)) ||
      (projectId && !disk.text(`project:${projectId}`))
    );
  });
}

beforeAll(async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick'] });
  const other = await fill(await launch(new Disk('android')));
  jest.setSystemTime(NOW + 60_000);
  await other.updateSettings({ footer: 'Valid for 30 days', logoPath: await other.storeLogo(OTHER_LOGO) });
  await other.saveCalculation(calculation('house', 'porch'), adding(line('house', 1)));
  await other.createProject({ id: 'barn', name: 'Barn' });
  await other.saveNote(note('barn', 'barn-note'));
  await other.saveMaterial(material('ppc'));
  files.apart = await backupOf(other);
  files.shared = await handoverOf(other, 'house', false);
  jest.setSystemTime(NOW);
});

afterAll(() => process.env.COUNTS && console.log(tried));

// A browser's store changes one key a step, as iOS does.
describe.each(['android', 'ios'])('on %s', (system) => {
  let start: Disk;
  beforeAll(async () => {
    const app = await fill(await launch(new Disk(system)));
    // Past the 1,024 characters at which iOS moves a value between files.
    must(await app.updateSettings({ contactLines: 'c'.repeat(400), footer: 'f'.repeat(400) }));
    start = app.disk;
    const later = await launch(start.copy());
    must(await later.deleteCalculation('garage', 'garage-area'));
    must(await later.deleteNote('garage', 'garage-note'));
    must(await later.updateSettings({ logoPath: await later.storeLogo(OTHER_LOGO) }));
    files.later = await backupOf(later);
  });

  async function run(operation, fault?) {
    const app = await launch(start.copy());
    await contentsOf(app);
    Object.assign(app.disk, { steps: 0, fault });
    return { app, result: await withSameIds(operation, app) };
  }

  it.each(Object.entries(OPERATIONS))('%s: the data is as before or as after', async (_, operation) => {
    const before = await contentsOf(await launch(start.copy()));
    const whole = await run(operation);
    const { steps } = whole.app.disk;
    must(whole.result);
    const after = await contentsOf(await launch(whole.app.disk));
    expect(after).not.toEqual(before);
    expect(await contentsOf(whole.app)).toEqual(after);

    for (const mode of ['stop', 'fail', 'full']) {
      // On iOS a restore takes a like step for each record. A stop is tried at every one, and a failure at every third.
      const stride = mode !== 'stop' && steps > 24 ? 3 : 1;
      for (let at = 0; at < steps; at += stride, tried[mode]++) {
        const { app, result } = await run(operation, { at, mode });
        const expected = result.ok ? after : before;
        // Jest's own comparison is slow, so it only words a difference.
        const expectSame = (contents, wanted) =>
          isDeepStrictEqual(contents, wanted) || expect({ mode, at, contents }).toEqual({ mode, at, contents: wanted });
        if (!result.ok) expect(result.error).toMatch(new RegExp(`^${MESSAGES.saveFailed}|^Could not restore`));
        if (mode !== 'stop') expectSame(await contentsOf(app), expected);

        const restarted = await launch(app.disk.copy());
        expectSame(await contentsOf(restarted), expected);
        expect(leftovers(restarted.disk)).toEqual([]);

        if (mode === 'stop' || result.ok) continue;
        app.disk.fault = undefined;
        must(await withSameIds(operation, app));
        expectSame(await contentsOf(await launch(app.disk)), after);
      }
    }
  });

  it('survives a second stop while it recovers from the first', async () => {
    const operation = OPERATIONS['add to the BOQ'];
    const whole = await run(operation);
    const states = [await contentsOf(await launch(start.copy())), await contentsOf(whole.app)];
    for (let first = 0; first < whole.app.disk.steps; first++) {
      const { disk } = (await run(operation, { at: first, mode: 'stop' })).app;
      const { steps } = (await launch(disk.copy())).disk;
      for (let at = 0; at < steps; at++, tried.stop++) {
        const again = await launch(Object.assign(disk.copy(), { fault: { at, mode: 'stop' } }));
        const contents = await contentsOf(await launch(again.disk.copy()));
        expect(states.some((state) => isDeepStrictEqual(state, contents))).toBe(true);
      }
    }
  });
});
