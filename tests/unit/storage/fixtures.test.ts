import { beforeAll, describe, expect, it } from '@jest/globals';
import { catalogue } from '@/calculators/catalogue';
import { openState } from '@/calculators/work/defaults';
import { takeoffOf } from '@/calculators/work/kinds';
import { describeCorrection } from '@/calculators/work/record';
import { followAll, isOutOfDate } from '@/functions/billing/follow';
import { totalsOf } from '@/functions/quote/totals';
import { formatAmount } from '@/functions/tape/amount';
import { readTape } from '@/functions/tape/readTape';
import { RECORD_KINDS } from '@/types/stored';
import { Disk } from './disk';
import { choose, contentsOf, launch, must, restore } from './phone';
import { diskOf, recordsIn, RELEASED } from './released';
import { LOGO } from './samples';

const WAYS = {
  store: ({ store }) => launch(diskOf(store)),
  async backup({ backup }) {
    const app = await launch(new Disk('ios'));
    must(await restore(app, backup));
    return app;
  },
};

const byId = (all) => Object.fromEntries(all.map((one) => [one.id, one]));
const savedIn = ({ projects }) => byId(projects.flatMap(({ calculations }) => calculations));
const recompute = (work) => must(takeoffOf({ ...work, state: openState(work) }));
const roughly = (outputs) =>
  Object.fromEntries(Object.entries(outputs).map(([key, { value }]) => [key, { value: expect.closeTo(value, 6) }]));

describe.each(Object.entries(RELEASED))('release %s', (_, released) => {
  it('has every kind of record, and the same work in its store and its backup', async () => {
    expect(new Set(JSON.parse(released.backup).records.map(({ kind }) => kind))).toEqual(new Set(RECORD_KINDS));
    const [stored, restored] = [
      await contentsOf(await WAYS.store(released)),
      await contentsOf(await WAYS.backup(released)),
    ];
    expect({ ...stored, drafts: [], unreadable: [] }).toEqual({ ...restored, drafts: [] });
    expect(stored.drafts.map(({ id, state }) => [id, state])).toEqual(
      restored.drafts.map(({ id, state }) => [id, state]),
    );
  });

  it('has nothing to restore from its own backup once it is upgraded', async () => {
    expect(must(await choose(await WAYS.store(released), released.backup)).plan.outcomes).toEqual([]);
  });
});

describe.each(Object.entries(WAYS))('the %s of release 1.0.0', (_, open) => {
  it('gives back its settings, library, bill, note and drafts', async () => {
    const app = await open(RELEASED['1.0.0']);
    const { settings, logo, materials, customCalcs, projects, drafts } = await contentsOf(app);
    expect(settings).toMatchObject({ companyName: 'निर्माण & Sons', currency: '₹', savedMixes: [{ ratio: '1:4:8' }] });
    expect(logo).toBe(LOGO);
    expect(app.densitiesOf(materials)).toEqual({ cement: 1440, sand: 1650, gravel: 1500 });
    expect(customCalcs[0].formulas[0].expr).toBe('a*b');
    const [{ project, notes }] = projects;
    // 12 bags at 9.50 and 2 days at 43, with 10% tax.
    expect([project.currency, totalsOf(project).total]).toEqual(['₹', '220.00']);
    expect(notes[0].contentHtml).toContain('<li data-tick="done">Formwork</li>');
    const lengthIn = (found) => drafts.find(found).state.members[0].entries.length.text;
    expect(lengthIn(({ onTile, calculatorKey }) => onTile && calculatorKey === 'slab')).toBe('6');
    expect(lengthIn(({ id, projectId }) => id === 'slab' && projectId === 'garage')).toBe('4,5');
  });

  it('recomputes each calculation from what was typed', async () => {
    const saved = savedIn(await contentsOf(await open(RELEASED['1.0.0'])));
    expect(saved.bars.title).toBe('Reinforcement');
    const output = (id, key) => recompute(saved[id]).outputs[key].value;
    expect(output('slab', 'bags')).toBe(12);
    expect(output('slab', 'dry')).toBeCloseTo(4 * 3 * 0.15 * 1.54, 9);
    expect(output('panel', 'result:Area')).toBe(12);
    expect(output('weight', 'weight')).toBeCloseTo(10 * 20 * 1.043, 6);
    expect(formatAmount(readTape(saved.tape.state.keys).running, '.')).toBe(`8' 5 1/8"`);
    const cutLengths = [300 + 4000 + 300 - 2 * 2 * 16, 6096];
    expect(recompute(saved.bars).bars.map(({ cutLength }) => cutLength)).toEqual(cutLengths);
    expect(saved.bars.bars.map(({ cutLength }) => cutLength)).toEqual(cutLengths);
  });
});

describe('the store of release 1.1.0', () => {
  const { store, backup } = RELEASED['1.1.0'];
  const OLD = recordsIn(backup, 'calculation');
  let [app, contents, saved] = [];
  const open = (id) => contents.projects.find(({ project }) => project.id === id);
  beforeAll(async () => {
    app = await launch(Object.assign(diskOf(store), { locale: { decimalSeparator: '.', regionCode: 'US' } }));
    contents = await contentsOf(app);
    saved = savedIn(contents);
  });

  it('holds every calculator of that release', () => {
    const forms = catalogue().filter(({ screen, key }) => screen !== 'job' && key !== 'plaster');
    expect(OLD.map(({ calculatorKey }) => calculatorKey)).toEqual(expect.arrayContaining(forms.map(({ key }) => key)));
  });

  it('keeps its settings, whatever the region, and every price in the Library', () => {
    const { lastMaterials, createdAt, updatedAt, lastBackupAt, ...settings } = recordsIn(backup, 'settings')[0];
    const remembered = { ...settings.remembered, 'houseRate:premium:m2': { text: '1850', unit: '£' } };
    expect([contents.settings, contents.logo, contents.unreadable]).toEqual([{ ...settings, remembered }, LOGO, []]);
    for (const old of recordsIn(backup, 'material'))
      expect(byId(contents.materials)[old.id]).toMatchObject({ ...old, currency: '£' });
    expect(contents.customCalcs).toEqual(recordsIn(backup, 'customCalc'));
    expect(open('edited').notes).toEqual(recordsIn(backup, 'note'));
  });

  it.each(recordsIn(backup, 'project').map((old) => [old.id, old]))('moves no figure in the bill of %s', (id, old) => {
    const shown = ({ id, description, quantity, unit, rate }) => ({ id, description, quantity, unit, rate });
    const { project } = open(id);
    expect(project).toMatchObject({ name: old.name, taxPct: old.taxPct, currency: '£' });
    expect(project.items.map(shown)).toEqual(old.items.map(shown));
    expect([totalsOf(project).total, byId(contents.summaries)[id].total]).toEqual([store.totals[id], store.totals[id]]);
  });

  // Most fields of these were never touched, so this also holds each default to what it was.
  it.each(OLD.map((old) => [old.id, old]))('works %s out to the figures that it stored', (id, old) => {
    const { title, summary, outputs, bars } = old;
    expect(saved[id]).toMatchObject({ title, summary, outputs });
    const now = recompute(saved[id]);
    const bent = ({ id, calculationId, ...bar }) => bar;
    expect(now.bars?.map(bent)).toEqual(bars?.map(bent));
    // House cost now adds up its four shares as its BOQ does, each to the cent.
    if (old.calculatorKey === 'houseCost')
      return expect(Math.abs(now.outputs.total.value - outputs.total.value)).toBeLessThan(0.021);
    expect(now.outputs).toMatchObject(roughly(outputs));
    expect(describeCorrection(saved[id])).toBeUndefined();
  });

  it('gives each void to the member above it, and each mark to its member', () => {
    expect(saved.voids.state.members.map(({ shape, voids }) => [shape, voids.length])).toEqual([
      ['footing', 1],
      ['slab', 2],
    ]);
    const [beam] = saved.unsplit.state.members;
    expect(beam.entries).toEqual({ name: { text: 'Tie beam' }, count: { text: '2' } });
    expect(beam.marks.map(({ entries }) => [entries.mark.text, entries.members?.text])).toEqual([
      ['01', undefined],
      ['02', '3'],
      ['L7', undefined],
    ]);
    expect(saved.split.billingKey).toBe('stock');
  });

  it('shows only the lines that their calculation had left behind as out of date', () => {
    const stale = contents.projects.flatMap(({ project, calculations }) =>
      calculations.filter((one) => isOutOfDate(project, one)),
    );
    expect(stale.map(({ id }) => id)).toEqual(['behind']);
  });

  it('updates those, and keeps what was typed over, repriced or deleted', () => {
    const { project, calculations } = open('edited');
    const updated = followAll(project, calculations, app.currentLibrary());
    const linesOf = ({ items }, id) =>
      items
        .filter(({ calculationId }) => calculationId === id)
        .map(({ description, quantity, unit, rate }) => [description, quantity, unit, rate]);
    // 5 × 3 × 0.15 m with 5% wastage: 2.3625 × 1.54 × 2 ÷ 7 is 1.0395 m³ of sand.
    expect(linesOf(updated, 'trimmed')).toEqual([
      ['Cement, client’s brand', 20, 'bag', 8.75],
      ['Sand', 1.04, 'm³', 67.65],
    ]);
    // 8 × 3 × 0.15 m with 5% wastage: 3.78 × 1.54 ÷ 7 × 1,440 kg is 23.95 bags.
    expect(linesOf(updated, 'behind')[0]).toEqual(['Cement', 24, 'bag', 9.5]);
  });

  it('puts each draft on its tile or its calculation, with the figures that it showed', () => {
    const drafts = Object.fromEntries(
      contents.drafts.map((one) => [one.onTile ? one.calculatorKey : `saved:${one.id}`, one]),
    );
    expect(Object.keys(drafts).sort()).toEqual(Object.keys(store.draftOutputs).sort());
    for (const [key, outputs] of Object.entries(store.draftOutputs))
      if (outputs) expect(recompute(drafts[key]).outputs).toMatchObject(roughly(outputs));
    expect(drafts.footing.state.members[0].entries).toEqual({ length: { text: '1.2', unit: 'm' } });
    expect(drafts['saved:trimmed'].projectId).toBe('edited');
  });
});
