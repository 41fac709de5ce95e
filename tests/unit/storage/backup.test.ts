import { afterAll, beforeAll, describe, expect, it, jest } from '@jest/globals';
import fc from 'fast-check';
import { Disk, SYSTEMS } from './disk';
import { backupOf, choose, contentsOf, launch, must, quiet, restore } from './phone';
import { adding, fill, formState, line, LOGO, material, note, OTHER_LOGO, project, times } from './samples';

const empty = (system = 'android') => launch(new Disk(system));
const filled = async (system = 'android') => fill(await empty(system));
const planFor = async (app, text) => must(await choose(app, text)).plan;

function edited(text: string, change) {
  const file = JSON.parse(text);
  change(file, (kind) => file.records.find((record) => record.kind === kind).data);
  return JSON.stringify(file);
}

describe('a backup restored into an empty app', () => {
  it.each(SYSTEMS)('gives equal records and the logo on %s', async (system) => {
    const [from, to] = [await filled('ios'), await empty(system)];
    must(await restore(to, await backupOf(from)));
    const contents = await contentsOf(from);
    expect(contents).toMatchObject({ logo: LOGO, settings: { lastBackupAt: expect.any(String) } });
    expect(await contentsOf(to)).toEqual(contents);
    expect(await contentsOf(await launch(to.disk))).toEqual(contents);
  });

  it('keeps any text, in a file of plain ASCII', async () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 40 });
    const survives = fc.asyncProperty(anyText, async (text) => {
      const [from, to] = [await empty(), await empty()];
      await from.createProject({ id: 'p', name: 'P', client: text });
      const file = await backupOf(from);
      expect(file).toMatch(/^[\n -~]+$/);
      must(await restore(to, file));
      expect(must(await to.openProject('p')).project.client).toBe(text);
    });
    await fc.assert(survives, { seed: 3, numRuns: 20, examples: [['"\\\n\u2028\ufffd\ud83d =1+1 مبنى']] });
  });

  it.each([
    ['a byte order mark and Windows line ends', (text) => `\ufeff${text.replace(/\n/g, '\r\n')}`],
    ['indented', (text) => JSON.stringify(JSON.parse(text), null, 2)],
    ['with its records reversed', (text) => edited(text, (file) => file.records.reverse())],
  ])('reads the same when saved again: %s', async (_, resave) => {
    const [from, to] = [await filled(), await empty()];
    must(await restore(to, resave(await backupOf(from))));
    expect(await contentsOf(to)).toEqual(await contentsOf(from));
  });

  it('reports progress when it is long', async () => {
    const from = await empty();
    await from.repository.put(times(60, (index) => ({ kind: 'project', data: project(`p${index}`, 1) })));
    const to = await empty();
    const { backup } = must(await choose(to, await backupOf(from)));
    const shares = [];
    let now = Date.now();
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 60));
    must(await to.restoreBackup(backup, (share) => shares.push(share)));
    clock.mockRestore();
    expect(shares.length).toBeGreaterThan(10);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBeLessThanOrEqual(1);
  });
});

describe('a restore over other work', () => {
  it('keeps all that is newer, and brings back what was deleted', async () => {
    const app = await filled();
    const file = await backupOf(app);
    await app.changeProject('garage', adding(line('garage', 1)));
    await app.saveNote(note('garage', 'garage-note', '<p>Friday</p>'));
    await app.saveMaterial(material('opc', 11));
    await app.updateSettings({ companyName: '', logoPath: undefined });
    await app.createProject({ name: 'Shed' });
    await app.dropDraft('saved:garage-area');
    app.keepDraft('rectangle', formState('99'));
    await app.flushPending();
    const newer = await contentsOf(app);
    await app.deleteProject('house');

    expect(await planFor(app, file)).toMatchObject({
      replaced: [],
      kept: ['Material opc', 'The garage', 'Note garage-note'],
    });
    must(await restore(app, file));
    expect(await contentsOf(app)).toEqual(newer);
    expect((await planFor(app, file)).changes).toEqual([]);
  });

  it('brings an older phone up to date, and names what it replaces', async () => {
    const [from, to] = [await filled(), await empty()];
    must(await restore(to, await backupOf(from)));
    await from.changeProject('garage', adding(line('garage', 1)));
    await from.updateSettings({ footer: 'New', logoPath: await from.storeLogo(OTHER_LOGO) });
    const file = await backupOf(from);
    expect(await planFor(to, file)).toMatchObject({ replaced: ['The garage'], setAside: [], kept: [] });
    must(await restore(to, file));
    expect(await contentsOf(to)).toEqual(await contentsOf(from));
    expect(to.disk.files.size).toBe(1);
  });

  it('keeps this phone’s BOQ lines when the file’s project is newer only by a note', async () => {
    const [from, to] = [await filled(), await empty()];
    must(await restore(to, await backupOf(from)));
    await to.changeProject('garage', adding(line('garage', 1)));
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    await from.saveNote(note('garage', 'later'));
    later.mockRestore();
    const file = await backupOf(from);
    must(await restore(to, file));
    const copy = (await contentsOf(to)).projects.find(({ project }) => project.name === 'The garage (before restore)');
    expect(copy.project.items.map(({ quantity }) => quantity)).toEqual([0.125, 1.125]);
    expect((await planFor(to, file)).changes).toEqual([]);
  });

  it('gives a new phone the company and logo, though its own settings are newer', async () => {
    const from = await filled();
    await from.updateSettings({ currency: '₹', savedMixes: [{ name: 'Old', ratio: '1:2:3' }] });
    const file = await backupOf(from);
    const to = await empty();
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    await to.updateSettings({ currency: '€', savedMixes: [{ name: 'New', ratio: '1:3:6' }] });
    later.mockRestore();
    await backupOf(to);
    must(await restore(to, file));
    const { settings, logo } = await contentsOf(to);
    expect(settings).toMatchObject({
      companyName: 'निर्माण & Sons 🏗',
      currency: '€',
      savedMixes: [{ name: 'Old' }, { name: 'New' }],
    });
    expect(logo).toBe(LOGO);
  });
});

describe('a file that was tampered with', () => {
  it('has its notes sanitised, and its logo path ignored', async () => {
    const file = edited(await backupOf(await filled()), (whole, first) => {
      first('note').contentHtml = '<p onclick="x()">Keep</p><img src="http://127.0.0.1/a.png"><script>x()</script>';
      first('settings').logoPath = '../other.png';
      whole.logo = 'http://127.0.0.1/logo.png';
    });
    const app = await empty();
    must(await restore(app, file));
    expect(must(await app.openProject('garage')).notes[0].contentHtml).toBe('<p>Keep</p>');
    expect(app.useSettings.getState().settings.logoPath).toBeUndefined();
  });

  it('loses only a damaged project and its three children, and says so', async () => {
    const file = edited(await backupOf(await filled()), (_, first) => (first('project').taxPct = 'ten'));
    const app = await empty();
    expect(await planFor(app, file)).toMatchObject({ leftOut: 4, holds: { project: 1, calculation: 2, note: 1 } });
    must(await restore(app, file));
    expect(app.disk.keys().filter((key) => key.includes('garage'))).toEqual([]);
  });
});

describe('a bad file gets a message that names the cause, and changes nothing', () => {
  let [app, good, tried] = [undefined, '', 0];
  beforeAll(async () => ([app, good] = [await empty(), await backupOf(await filled())]));
  afterAll(() => process.env.COUNTS && console.log({ badFiles: tried }));

  async function refusal(text: string, bytes = text.length) {
    tried++;
    app.outside.picked = { bytes, text: async () => text, release: quiet };
    const { error } = await app.chooseBackup(quiet);
    expect(app.disk.steps).toBe(0);
    return error;
  }

  it('cut short at any character', async () => {
    for (let end = 1; end < good.trimEnd().length; end++)
      expect(await refusal(good.slice(0, end))).toMatch(/cut short/);
  });

  it.each([
    [/is empty/, () => ['', ' \n']],
    [
      /not a backup/,
      () => [
        '%PDF-1.7',
        'PK\u0003\u0004',
        '<html>',
        'a,b\n1,2',
        'null',
        '7',
        '[]',
        '{}',
        '{"format":"other","version":1}',
        '['.repeat(100_000),
      ],
    ],
    [
      /newer version/,
      () => [
        good.replace('"version":1', '"version":2'),
        edited(good, (file) => Object.assign(file, { version: 9, records: null })),
      ],
    ],
    [
      /is damaged/,
      () => [
        good.replace('"kind":', 'kind:'),
        `${good}${good}`,
        JSON.stringify(JSON.parse(good)).replace('"taxPct":0', '"taxPct":NaN'),
        good.replace('"version":1', '"version":"one"'),
        good.replace('"records"', '"recs"'),
        edited(good, (file) => (file.createdAt = 'May')),
      ],
    ],
    [
      /text encoding/,
      () => [Buffer.from(`\ufeff${good}`, 'utf16le').toString(), good.replace('The garage', 'Caf\ufffd')],
    ],
  ])('%s', async (message, files) => {
    for (const file of files()) expect(await refusal(file)).toMatch(message);
  });

  it('too large to be a backup', async () => expect(await refusal(good, 3e9)).toMatch(/not a backup/));
});
