import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { assertTidy, layoutFaults } from '../support/audit';
import { withApp } from '../support/browser';
import { downloaded } from '../support/documents';

const FIXTURE = readFileSync('tests/fixtures/backup-v1.json');

async function pick(app, buffer: Buffer) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Restore')]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/octet-stream', buffer });
}

async function restore(app, file: Buffer) {
  await app.press('Settings');
  await pick(app, file);
  await app.see('Restore this backup?');
  await app.shot('restore-question');
  await app.press('Restore');
  await app.see('Backup restored');
}

const backUp = (app) => downloaded(app.page, () => app.press('Back up'));
const stored = (app) => app.page.evaluate('JSON.stringify(Object.entries(localStorage).sort())');

function recordsIn(file: Buffer) {
  const { logo, records } = JSON.parse(file.toString());
  return { logo, records: records.map(({ kind, data }) => ({ kind, ...data, lastBackupAt: undefined })) };
}

test('a backup restored into an empty app gives equal records', async () => {
  const made = await withApp(async (app) => {
    await restore(app, FIXTURE);
    assert.equal(await app.field('Company name').inputValue(), 'निर्माण & Sons');
    await app.fill({ Footer: 'Typed just before the backup' });
    const file = await backUp(app);
    assert.match(file.name, /^Estimator backup \d{4}-\d\d-\d\d \d{4}\.json$/);
    await app.see(/^Last backup: /);
    return file.content;
  });
  const [first, fixture] = [recordsIn(made), recordsIn(FIXTURE)];
  assert.equal(first.records[0].footer, 'Typed just before the backup');
  assert.deepEqual([first.logo, first.records.slice(1)], [fixture.logo, fixture.records.slice(1)]);

  await withApp(async (app) => {
    await restore(app, made);
    await app.open('/projects/garage/calculation/panel');
    assert.match(await app.total().innerText(), /\b12\b/);
    await app.open('/settings');
    assert.deepEqual(recordsIn((await backUp(app)).content), first);
    await pick(app, made);
    await app.see('This phone has all of it already');
    await assertTidy(app);
  });
});

test('a bad file names its cause and changes nothing', () =>
  withApp(async (app) => {
    await restore(app, FIXTURE);
    const before = await stored(app);
    for (const [file, cause] of [
      [FIXTURE.subarray(0, 3000), 'cut short'],
      [readFileSync('assets/icon.png'), 'not a backup'],
      [Buffer.from(FIXTURE.toString().replace('"version":1', '"version":2')), 'newer version'],
    ] as const) {
      await pick(app, file);
      await app.see(cause);
    }
    await app.shot('restore-refused');
    await assertTidy(app);
    assert.equal(await stored(app), before);
  }));

test('an unreadable project is reported and kept, and a backup brings it back', () =>
  withApp(async (app) => {
    await restore(app, FIXTURE);
    await app.page.evaluate(
      `localStorage['estimator:project:garage'] = '{"torn'; delete localStorage['estimator:index']`,
    );
    await app.open('/projects');
    await app.see('Could not read 1 project');
    await app.see('Frame');
    assert.equal(await app.page.getByText('Garage').count(), 0);
    await app.shot('unreadable');
    assert.deepEqual(await layoutFaults(app.page, 1.3), []);
    await restore(app, FIXTURE);
    await app.press('Projects');
    await app.see('Garage');
    assert.equal(await app.page.evaluate(`localStorage['estimator:project:garage']`), '{"torn');
  }));

test('what is typed just before a reload is kept', () =>
  withApp(async (app) => {
    await app.open('/calculator/barWeight');
    await app.fill({ Length: '7.25' });
    await app.page.reload();
    assert.equal(await app.field('Length').inputValue(), '7.25');
  }));
