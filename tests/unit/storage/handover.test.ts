import { beforeAll, describe, expect, it } from '@jest/globals';
import { takeoffOf } from '@/calculators/work/kinds';
import { openState } from '@/calculators/work/defaults';
import { isOutOfDate } from '@/functions/billing/follow';
import { needingBackup } from '@/functions/projects/notBackedUp';
import { totalsOf } from '@/functions/quote/totals';
import { Disk } from './disk';
import { backupOf, choose, contentsOf, handoverOf, launch, must, restore } from './phone';
import { diskOf, RELEASED } from './released';
import { adding, fill, line, note, times } from './samples';

const empty = (regionCode?: string) =>
  launch(Object.assign(new Disk('ios'), { locale: { decimalSeparator: '.', regionCode } }));
const open = async (app, id) => JSON.parse(JSON.stringify(must(await app.openProject(id))));
const fatesOf = async (app, file) =>
  must(await choose(app, file, 'projects')).plan.outcomes.map(({ fate, copy }) => copy ?? fate);

const ISSUED = {
  letter: 'A',
  day: '2027-01-05',
  letterhead: { companyName: 'Moor', contactLines: 'VAT 998877', footer: '', paper: 'A4' },
  quote: {
    ...{ title: 'Quotation', detail: 'sum', name: 'Job', currency: '£', decimalMark: '.', sections: [] },
    ...{ subtotal: '7777.77', taxName: 'VAT', tax: { pct: 0, amount: '0.00' }, total: '7777.77' },
  },
};

let disk: Disk;
beforeAll(async () => {
  const app = await launch(diskOf(RELEASED['1.1.0'].store));
  const quoted = {
    markupPct: 17.31,
    revisions: [ISSUED],
    clientCopy: { title: 'Quotation', detail: 'sum', number: 'Q-7' },
  };
  for (const id of ['plain', 'edited']) must(await app.changeProject(id, (one) => ({ ...one, ...quoted })));
  must(
    await app.changeProject('edited', (one) => ({
      ...one,
      sections: [{ id: 's', name: 'Yard', calculationIds: ['trimmed'] }],
    })),
  );
  disk = app.disk;
});
const sender = () => launch(disk.copy());

describe('a shared project', () => {
  it('arrives whole, with nothing else of the sender’s, and touches neither Settings nor the Library', async () => {
    const [from, to] = [await sender(), await fill(await empty())];
    const file = await handoverOf(from, 'steel');
    expect(from.outside.shared[0].name).toMatch(/^Steel - Estimator project \d{4}-\d\d-\d\d\.json$/);
    expect(file).not.toMatch(/Moor|Sort code|Cement bag|Okafor|1850|image\/png/);
    const [{ settings, materials }, stored] = [await contentsOf(to), to.disk.text('settings')];
    must(await restore(to, file));
    expect(await contentsOf(to)).toMatchObject({ settings, materials });
    expect(to.disk.text('settings')).toBe(stored);
    const [{ project, calculations }, first] = [await open(to, 'steel'), await open(from, 'steel')];
    expect([project, calculations.map(({ state }) => state)]).toEqual([
      first.project,
      first.calculations.map(({ state }) => state),
    ]);
    expect(await fatesOf(from, file)).toEqual([]);
  });

  it('works out to the same figures, though the choices that the sender’s phone remembered stay behind', async () => {
    const [from, to] = [await sender(), await empty()];
    for (const id of ['pours', 'plain']) must(await restore(to, await handoverOf(from, id)));
    const output = async (projectId, id, key) => {
      const saved = (await open(to, projectId)).calculations.find((one) => one.id === id);
      return must(takeoffOf({ ...saved, state: openState(saved) })).outputs[key].value;
    };
    // 12.6 m³ and 5% are 13.5 m³ to order, in two trucks of the remembered 7 m³. The other two grades take one each.
    expect(await output('pours', 'grades', 'trucks')).toBe(4);
    expect(await output('plain', 'premium', 'total')).toBe(120 * 1850);
  });

  it.each(['plain', 'edited'])(
    'has no rate, markup or issued quote anywhere when %s goes without prices',
    async (id) => {
      const [from, to] = [await sender(), await empty()];
      const file = await handoverOf(from, id, false);
      expect(file).not.toMatch(
        /"rate":[^0]|"rate":0\.|"rates"|"price"|"material(Id)?"|houseRate|markup|17\.31|revisions|7777|998877|Q-7/,
      );
      must(await restore(to, file, 'projects'));
      const [{ project, calculations }, first] = [await open(to, id), await open(from, id)];
      const shown = ({ description, quantity, unit }) => [description, quantity, unit];
      expect(project.items.map(shown)).toEqual(first.project.items.map(shown));
      expect(totalsOf(project).total).toBe('0.00');
      expect(calculations.length).toBe(
        first.calculations.filter(({ calculatorKey }) => calculatorKey !== 'houseCost').length,
      );
      expect(calculations.filter((one) => one.id !== 'behind' && isOutOfDate(project, one))).toEqual([]);
    },
  );

  it('without prices never takes the place of one that has them', async () => {
    const [from, to] = [await sender(), await empty()];
    const file = await handoverOf(from, 'edited', false);
    expect(await fatesOf(from, file)).toEqual([]);
    must(await restore(to, file));
    must(await from.saveNote(note('edited', 'later')));
    expect(await fatesOf(to, await handoverOf(from, 'edited', false))).toEqual(['replaced']);
    expect(await fatesOf(to, await handoverOf(from, 'edited'))).toEqual(['replaced']);
    must(await to.saveNote(note('edited', 'theirs')));
    expect(await fatesOf(await sender(), await handoverOf(to, 'edited'))).toEqual(['Edited bill (received)']);
  });

  it('is all that Projects takes from a whole backup', async () => {
    const to = await empty();
    const { settings, materials } = await contentsOf(to);
    must(await restore(to, await backupOf(await sender()), 'projects'));
    expect(await contentsOf(to)).toMatchObject({
      settings,
      materials,
      customCalcs: [],
      drafts: [],
      summaries: { length: 4 },
    });
  });
});

describe('a duplicate', () => {
  it('has the calculations, lines, rates and tax, every link its own, and no issued quote', async () => {
    const app = await sender();
    const first = await open(app, 'edited');
    const { id, name } = must(await app.duplicateProject('edited'));
    const { project, calculations, notes } = await open(await launch(app.disk), id);
    expect([name, must(await app.duplicateProject('edited')).name]).toEqual([
      'Edited bill (copy)',
      'Edited bill (copy 2)',
    ]);
    expect(totalsOf(project)).toEqual(totalsOf(first.project));
    expect(project).toMatchObject({ rates: first.project.rates, taxPct: 20, currency: '£' });
    expect([project.revisions, project.clientCopy.number, notes.length]).toEqual([undefined, undefined, 1]);
    expect(JSON.stringify([project, calculations])).not.toMatch(/"(behind|trimmed|edited)"/);

    const trimmed = calculations.find(({ title }) => title.startsWith('Slab 5'));
    expect([project.billed[trimmed.id], project.sections[0].calculationIds]).toEqual([
      { deleted: ['gravel'] },
      [trimmed.id],
    ]);
    expect(app.findDraft(trimmed.id)).toMatchObject({ projectId: id, state: app.findDraft('trimmed').state });
    must(await app.deleteProject(id));
    expect([await open(await launch(app.disk), 'edited'), app.findDraft('trimmed').projectId]).toEqual([
      first,
      'edited',
    ]);
  });

  it('has bars that name their own calculation', async () => {
    const app = await sender();
    const { calculations } = await open(app, must(await app.duplicateProject('steel')).id);
    for (const { id, bars } of calculations)
      expect(new Set(bars.map(({ calculationId }) => calculationId))).toEqual(new Set([id]));
  });
});

describe('the list', () => {
  it('numbers projects of one name, in the order that they were made', async () => {
    const app = await empty();
    for (const [id, name] of [
      ['a', 'Shed'],
      ['b', 'Shed'],
      ['c', 'Shed (2)'],
      ['d', 'Shed'],
    ])
      await app.createProject({ id, name });
    await app.saveNote(note('a', 'n'));
    const names = app.useProjects.getState().summaries.map(({ id, name }) => `${id} ${name}`);
    expect(names.sort()).toEqual(['a Shed', 'b Shed (3)', 'c Shed (2)', 'd Shed (4)']);
  });

  it('keeps each card’s total and steel true through saves and deletes', async () => {
    const app = await fill(await empty());
    await app.changeProject('house', adding(line('house', 1)));
    await app.deleteCalculation('garage', 'garage-bars');
    const cards = ({ useProjects }) =>
      Object.fromEntries(useProjects.getState().summaries.map(({ id, total, steelKg }) => [id, [total, steelKg]]));
    // 0.125 and 1.125 m³ at 95.50 are 11.94 and 107.44.
    expect(cards(app)).toEqual({ house: ['119.38', 33.75], garage: ['11.94', undefined] });
    app.disk.values.delete('estimator:index');
    expect(cards(await launch(app.disk))).toEqual(cards(app));
  });

  it('asks for a backup once much work is newer than the last, and not for work that came from one', async () => {
    const app = await fill(await empty());
    const due = (of) =>
      needingBackup(of.useProjects.getState().summaries, of.useSettings.getState().settings.backedUp).map(
        ({ id }) => id,
      );
    const write = (count) => Promise.all(times(count, (index) => app.saveNote(note('house', `${count}-${index}`))));
    await backupOf(app);
    await write(19);
    expect(due(app)).toEqual([]);
    await write(1);
    expect(due(app)).toEqual(['house']);
    const other = await empty();
    must(await restore(other, await backupOf(app)));
    expect([due(app), due(other), due(await launch(diskOf(RELEASED['1.1.0'].store)))]).toEqual([[], [], []]);
  });
});

describe('a currency', () => {
  it.each([
    ['IN', '₹'],
    ['GB', '£'],
    ['DE', '€'],
    ['AE', 'AED'],
    ['US', '$'],
    ['419', '$'],
    [undefined, '$'],
  ])('on a fresh install in %s is %s, and stays so abroad', async (region, currency) => {
    const { disk: fresh } = await empty(region);
    fresh.locale = { decimalSeparator: '.', regionCode: 'NG' };
    const app = await launch(fresh);
    expect(must(await app.createProject({ name: 'Shed' })).currency).toBe(currency);
    expect(Boolean(app.useSettings.getState().settings.offerUsUnits)).toBe(region === 'US');
  });

  it('stays with its project through a change of Settings and a restore', async () => {
    const [from, to] = [await fill(await empty('US')), await empty('IN')];
    await to.createProject({ id: 'shed', name: 'Shed' });
    must(await restore(to, await backupOf(from)));
    expect(to.useSettings.getState().settings.currency).toBe('₹');
    await to.updateSettings({ currency: '€' });
    const currencies = (await contentsOf(to)).projects.map(({ project }) => `${project.id} ${project.currency}`);
    expect(currencies.sort()).toEqual(['garage $', 'house $', 'shed ₹']);
  });

  it('comes with a backup to a phone that has nothing yet', async () => {
    const to = await empty('US');
    must(await restore(to, await backupOf(await fill(await empty('IN')))));
    expect(to.useSettings.getState().settings).toMatchObject({ currency: '₹', offerUsUnits: undefined });
  });
});
