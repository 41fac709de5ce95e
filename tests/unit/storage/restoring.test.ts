// A restore onto a phone that has work of its own. Phone B starts as a restore of phone A.
import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { describeOutcomes } from '@/components/backup/outcomes';
import { Disk } from './disk';
import { backupOf, choose, contentsOf, launch, must, restore } from './phone';
import { RELEASED } from './released';
import {
  adding,
  calculation,
  draft,
  fill,
  formState,
  keep,
  line,
  LOGO,
  material,
  note,
  OTHER_LOGO,
  schedule,
} from './samples';

const empty = () => launch(new Disk('android'));

async function twoPhones() {
  const [a, b] = [await fill(await empty()), await empty()];
  must(await restore(b, await backupOf(a)));
  return [a, b];
}

/** Restores one phone on the other, and gives what the sheet said. A second try has nothing to do. */
async function send(from, to) {
  const file = await backupOf(from);
  const said = describeOutcomes(must(await choose(to, file)).plan.outcomes).map(({ fate, lines }) => [fate, lines]);
  must(await restore(to, file));
  expect(must(await choose(to, file)).plan.outcomes.filter(({ fate }) => fate !== 'kept')).toEqual([]);
  return Object.fromEntries(said);
}

const named = async (app, name) => (await contentsOf(app)).projects.find(({ project }) => project.name === name);
const setClock = (date: string) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(date));
const retitle = (app, title) => app.saveNote({ ...note('garage', 'garage-note'), title });
const TWICE = { twice: ['1 project: “The garage”, with the file’s as “The garage (from backup)”'] };

afterEach(() => void jest.restoreAllMocks());

describe('where one side has changed', () => {
  it('that side wins, with what it deleted, though its clock is years behind', async () => {
    const [a, b] = await twoPhones();
    setClock('2001-01-01');
    await a.changeProject('garage', adding(line('garage', 1)));
    await a.deleteCalculation('garage', 'garage-bars');
    await a.deleteNote('garage', 'garage-note');
    await a.saveMaterial(material('opc', 11));
    await a.updateSettings({ footer: 'New', logoPath: await a.storeLogo(OTHER_LOGO) });
    expect(await send(a, b)).toEqual({
      replaced: ['1 project: “The garage”', '1 material: “Material opc”', 'Settings: Logo'],
      added: ['Settings: Footer'],
    });
    expect(await contentsOf(b)).toEqual(await contentsOf(a));
    expect(b.disk.files.size).toBe(1);
  });

  it('an old backup changes nothing, and brings back only what was deleted', async () => {
    const app = await fill(await empty());
    const old = await launch(app.disk.copy());
    await app.changeProject('garage', adding(line('garage', 1)));
    await app.saveCalculation(calculation('garage', 'garage-area', { state: formState('8') }));
    await app.saveMaterial(material('opc', 11));
    await app.updateSettings({ companyName: '', logoPath: undefined });
    await keep(app, draft('rectangle', formState('99'), { onTile: true }));
    const newer = await contentsOf(app);
    await app.deleteProject('house');
    expect(await send(old, app)).toEqual({
      added: ['1 project: “The house”'],
      kept: [
        '1 project: “The garage”',
        '1 material: “Material opc”',
        '1 unsaved calculation: “Draft rectangle”',
        'Settings: Company name, Logo',
      ],
    });
    expect(await contentsOf(app)).toEqual(newer);
  });

  it('the other’s bookkeeping takes no name, bank details, logo or mix', async () => {
    const [a, b] = await twoPhones();
    const mine = { companyName: 'B & Co', footer: 'Account 1234', savedMixes: [{ name: 'Lean', ratio: '1:4:8' }] };
    await b.updateSettings({ ...mine, logoPath: await b.storeLogo(OTHER_LOGO) });
    setClock('2099-01-01');
    await a.updateSettings({ remembered: { steelGrade: { text: 'B500B' } } });
    await a.saveMaterial({ ...material('opc'), preferredAt: '2099-01-01' });
    await a.changeProject('garage', adding(line('garage', 1)));
    expect(await send(a, b)).toEqual({ replaced: ['1 project: “The garage”'], kept: ['Settings: Company name, Logo'] });
    expect(await contentsOf(b)).toMatchObject({ settings: mine, logo: OTHER_LOGO });
  });

  it('a draft that the other phone has saved is no longer unfinished', async () => {
    const [a, b] = await twoPhones();
    await a.saveCalculation(calculation('garage', 'rectangle', { state: formState('7') }));
    await send(a, b);
    expect(await contentsOf(b)).toEqual(await contentsOf(a));
  });

  it('unsaved edits outlive a calculation that the other phone deleted', async () => {
    const [a, b] = await twoPhones();
    await a.deleteCalculation('garage', 'garage-area');
    await send(a, b);
    expect([b.findDraft('garage-area').state, b.findDraft('garage-area').projectId]).toEqual([
      formState('8'),
      undefined,
    ]);
  });
});

describe('where both have changed a project, both are kept whole', () => {
  const rebilled = (marks) => (project) => ({
    ...project,
    items: [line('garage', 0, { calculationId: 'garage-bars', quantity: marks })],
  });

  it.each([
    [
      'more bars on B, a note on A',
      (b) => b.saveCalculation(schedule('garage', 'garage-bars', 9), rebilled(9)),
      (a) => retitle(a, 'A'),
    ],
    [
      'a note on B, a slab and a line on A',
      (b) => retitle(b, 'B'),
      (a) =>
        a.saveCalculation(calculation('garage', 'garage-area', { state: formState('8') }), adding(line('garage', 1))),
    ],
    [
      'the tax and client on B, a note on A',
      (b) => b.changeProject('garage', (one) => ({ ...one, taxPct: 5, client: 'Ito' })),
      (a) => retitle(a, 'A'),
    ],
  ])('%s', async (_, onB, onA) => {
    const [a, b] = await twoPhones();
    must(await onB(b));
    setClock('2099-01-01');
    must(await onA(a));
    const [ours, theirs] = [await named(b, 'The garage'), await named(a, 'The garage')];
    expect(await send(a, b)).toMatchObject(TWICE);
    expect(await named(b, 'The garage')).toEqual(ours);

    const copy = await named(b, 'The garage (from backup)');
    const ids = new Set([...ours.calculations, ...copy.calculations].map(({ id }) => id));
    expect(ids.size).toBe(4);
    expect(copy.calculations.map(({ id }) => id)).toContain(copy.project.items[0].calculationId);
    expect(JSON.parse(JSON.stringify(copy).replace(/~\w{10}| \(from backup\)/g, ''))).toEqual(theirs);
  });

  it('and each copy goes on following its own phone, in both directions', async () => {
    const [a, b] = await twoPhones();
    await retitle(a, 'A1');
    await retitle(b, 'B1');
    await send(a, b);
    expect(await send(b, a)).toMatchObject(TWICE);
    await retitle(a, 'A2');
    expect(await send(a, b)).toEqual({ replaced: ['1 project: “The garage (from backup)”'] });
    const titles = async (app) =>
      (await contentsOf(app)).projects.map(({ project, notes }) => `${project.name} ${notes[0].title}`).sort();
    expect((await titles(b)).slice(0, 2)).toEqual(['The garage (from backup) A2', 'The garage B1']);
  });

  it('also where the store itself was copied to the second phone', async () => {
    const a = await fill(await empty());
    const b = await launch(a.disk.copy());
    await retitle(b, 'B');
    for (const title of ['A1', 'A2']) await retitle(a, title);
    expect(await send(a, b)).toEqual(TWICE);
  });
});

describe('settings', () => {
  it('that both changed stay the phone’s, with the file’s waiting to be chosen', async () => {
    const [a, b] = [await fill(await empty()), await empty()];
    await a.updateSettings({
      currency: '₹',
      savedMixes: [
        { name: 'Lean', ratio: '1:4:8' },
        { name: 'Old', ratio: '1:2:3' },
      ],
    });
    await b.updateSettings({
      currency: '€',
      savedMixes: [{ name: 'Lean', ratio: '1:5:10' }],
      logoPath: await b.storeLogo(OTHER_LOGO),
    });
    await send(a, b);
    const { settings, logo, summaries } = await contentsOf(b);
    expect([settings.companyName, settings.currency, logo, summaries[0].currency]).toEqual([
      'निर्माण & Sons 🏗',
      '€',
      OTHER_LOGO,
      '$',
    ]);
    expect(settings.savedMixes.map(({ name, ratio }) => `${name} ${ratio}`)).toEqual([
      'Lean 1:5:10',
      'Lean (from backup) 1:4:8',
      'Old 1:2:3',
    ]);

    const next = await empty();
    await send(b, next);
    const [currency, other] = next.useSettings.getState().settings.alternatives;
    must(await next.settleAlternative(currency, false));
    must(await next.settleAlternative(other, true));
    expect(await contentsOf(next)).toMatchObject({ logo: LOGO, settings: { currency: '€', alternatives: [] } });
    expect(next.disk.files.size).toBe(1);
  });

  it('gain the logo of a backup of format 1, or have it offered beside their own', async () => {
    const [bare, branded] = [await empty(), await empty()];
    await bare.createProject({ name: 'Shed' });
    await branded.updateSettings({ logoPath: await branded.storeLogo(OTHER_LOGO) });
    for (const app of [bare, branded]) must(await restore(app, RELEASED['1.0.0'].backup));
    const { logo, settings } = await contentsOf(branded);
    const offered = await branded.readLogo(settings.alternatives[0].value);
    expect([(await contentsOf(bare)).logo, logo, offered]).toEqual([LOGO, OTHER_LOGO, LOGO]);
  });

  it('keep their logo when the file’s was damaged on the way', async () => {
    const [a, b] = await twoPhones();
    await a.updateSettings({ footer: 'New', logoPath: await a.storeLogo(OTHER_LOGO) });
    must(await restore(b, (await backupOf(a)).replace('data:image/png', 'data:')));
    expect((await contentsOf(b)).logo).toBe(LOGO);
  });
});

describe('what cannot be read', () => {
  it.each([
    ['in the file', async (a) => (await backupOf(a)).replace('"title":"Area garage-bars"', '"title":7')],
    ['on the phone that made the file', (a) => (a.disk.plant('calculation:garage:garage-bars', '{'), backupOf(a))],
  ])('%s does not count as deleted', async (_, fileOf) => {
    const [a, b] = await twoPhones();
    await retitle(a, 'Later');
    must(await restore(b, await fileOf(a)));
    expect((await named(b, 'The garage')).calculations).toHaveLength(2);
    expect((await named(b, 'The garage (from backup)')).notes[0].title).toBe('Later');
  });

  it('on this phone is brought back from an older backup', async () => {
    const [a, b] = await twoPhones();
    await retitle(b, 'Later');
    b.disk.plant('calculation:garage:garage-bars', '{');
    expect(await send(a, b)).toEqual({
      added: ['1 calculation: “Area garage-bars”'],
      kept: ['1 project: “The garage”'],
    });
    expect((await contentsOf(b)).summaries[0].steelKg).toBe(33.75);
  });

  it('hides no later work for good, when it is the project itself', async () => {
    const [a, b] = await twoPhones();
    await retitle(b, 'Later');
    await b.saveCalculation(calculation('garage', 'porch'));
    b.disk.plant('project:garage', '{');
    await send(a, b);
    const { calculations, notes } = await named(b, 'The garage');
    expect([calculations.length, notes.map(({ title }) => title).sort()]).toEqual([
      3,
      ['Later (this phone)', 'Note garage-note'],
    ]);
  });
});
