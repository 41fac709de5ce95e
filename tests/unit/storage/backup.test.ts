import { afterAll, beforeAll, describe, expect, it, jest } from '@jest/globals';
import fc from 'fast-check';
import { Disk, SYSTEMS } from './disk';
import { backupOf, choose, contentsOf, launch, must, quiet, restore } from './phone';
import { fill, LOGO, project, times } from './samples';

const empty = (system = 'android') => launch(new Disk(system));
const filled = async (system = 'android') => fill(await empty(system));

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
    expect(contents.logo).toBe(LOGO);
    expect([from, to].map((app) => typeof app.useSettings.getState().settings.lastBackupAt)).toEqual([
      'string',
      'undefined',
    ]);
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
    const { backup, plan } = must(await choose(app, file));
    expect([backup.leftOut, plan.outcomes.filter(({ kind }) => kind === 'project')]).toMatchObject([
      4,
      [{ name: 'The house' }],
    ]);
    must(await restore(app, file));
    expect(app.disk.keys().filter((key) => key.includes(':garage:'))).toEqual([]);
  });
});

describe('a bad file gets a message that names the cause, and changes nothing', () => {
  let [app, good, tried] = [undefined, '', 0];
  beforeAll(async () => ([app, good] = [await empty(), await backupOf(await filled())]));
  afterAll(() => process.env.COUNTS && console.log({ badFiles: tried }));

  async function refusal(text: string, bytes = text.length) {
    tried++;
    app.disk.steps = 0;
    app.outside.picked = { size: bytes, text: async () => text, release: quiet };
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
        good.replace('"version":2', '"version":3'),
        edited(good, (file) => Object.assign(file, { version: 9, records: null })),
      ],
    ],
    [
      /is damaged/,
      () => [
        good.replace('"kind":', 'kind:'),
        `${good}${good}`,
        JSON.stringify(JSON.parse(good)).replace('"taxPct":0', '"taxPct":NaN'),
        good.replace('"version":2', '"version":"two"'),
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

  it('past the size limit', async () => expect(await refusal(good, 250e6 + 1)).toMatch(/the limit is 250 MB/));
});
