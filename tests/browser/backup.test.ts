import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { assertTidy, layoutFaults } from '../support/audit';
import { withApp } from '../support/browser';
import { downloaded } from '../support/documents';

const FIXTURE = readFileSync('tests/fixtures/backup-v1.json');

async function pick(app, buffer: Buffer, button = 'Restore') {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(button)]);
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
  return { logo, records: records.map(({ kind, data }) => ({ kind, ...data })) };
}

test('a backup restored into an empty app gives equal records', async () => {
  const made = await withApp(async (app) => {
    await restore(app, FIXTURE);
    assert.equal(await app.field('Company name').inputValue(), 'निर्माण & Sons');
    await app.fill({ Footer: 'Typed just before the backup' });
    const file = await backUp(app);
    assert.match(file.name, /^Estimator backup \d{4}-\d\d-\d\d \d{4}\.json$/);
    await app.see(/^Last backup file made /);
    return file.content;
  });
  const [first, fixture] = [recordsIn(made), recordsIn(FIXTURE)];
  assert.equal(first.records[0].footer, 'Typed just before the backup');
  const kinds = ({ records }) => records.map(({ kind }) => kind);
  assert.deepEqual([first.logo, kinds(first)], [fixture.logo, kinds(fixture)]);

  await withApp(async (app) => {
    await restore(app, made);
    await app.open('/projects/garage/calculation/panel');
    assert.match(await app.total().innerText(), /\b12\b/);
    await app.open('/settings');
    assert.deepEqual(recordsIn((await backUp(app)).content), first);
    await pick(app, made);
    await app.see('It has nothing that this phone lacks');
    await assertTidy(app);
  });
});

test('the store of release 1.1.0 opens, and one project is handed over, changed on both sides and kept twice', () =>
  withApp(async (app) => {
    const { values, files } = JSON.parse(readFileSync('tests/fixtures/store-1.1.0.json', 'utf8'));
    await app.page.evaluate(
      (all) => {
        localStorage.clear();
        for (const [key, value] of Object.entries(all)) localStorage.setItem(key, value);
      },
      { ...values, ...files },
    );
    await app.open('/projects');
    for (const total of ['£1,059.74', '£3,371.51', '£7,005.36', '£6,491.34']) await app.see(total);
    for (const name of ['Pours', 'Share or duplicate']) await app.press(name);
    await app.shot('project-actions');
    await assertTidy(app);
    const file = await downloaded(app.page, () => app.press('Share project with prices'));

    async function edit(phone, typed) {
      await phone.press('Edit project');
      await phone.fill(typed);
      await phone.press('Save');
    }
    const returned = await withApp(async (other) => {
      await other.press('Projects');
      await pick(other, file.content, 'Open a shared project');
      await other.press('Open');
      await edit(other, { Location: 'Leeds' });
      await other.press('Share or duplicate');
      return downloaded(other.page, () => other.press('Share project with prices'));
    });

    await edit(app, { 'Currency symbol': '€' });
    await app.control('Share or duplicate').waitFor();
    await app.open('/projects');
    await pick(app, returned.content, 'Open a shared project');
    await app.see('with the file’s as “Pours (received)”');
    await app.shot('kept-twice');
    await assertTidy(app);
    await app.press('Open');
    await app.see('Mrs Okafor · Leeds');
    await app.open('/projects');
    for (const total of ['€7,005.36', '£7,005.36']) await app.see(total);
  }));

test('a bad file names its cause and changes nothing', () =>
  withApp(async (app) => {
    await restore(app, FIXTURE);
    const before = await stored(app);
    for (const [file, cause] of [
      [FIXTURE.subarray(0, 3000), 'cut short'],
      [readFileSync('assets/icon.png'), 'not a backup'],
      [Buffer.from(FIXTURE.toString().replace('"version":1', '"version":3')), 'newer version'],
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
