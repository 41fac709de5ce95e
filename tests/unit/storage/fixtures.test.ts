// The fixtures are what version 1 wrote. They are never edited: every later version must open them.
import { describe, expect, it } from '@jest/globals';
import { readFileSync } from 'node:fs';
import { billTotals } from '@/functions/billing/money';
import { formatAmount } from '@/functions/tape/amount';
import { readTape } from '@/functions/tape/readTape';
import { RECORD_KINDS } from '@/types/stored';
import { Disk } from './disk';
import { contentsOf, launch, must, restore } from './phone';
import { recompute } from './recompute';
import { LOGO } from './samples';

const STORE = JSON.parse(readFileSync('tests/fixtures/store-v1.json', 'utf8'));
const BACKUP = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

function fromStore() {
  const [values, files] = [STORE.values, STORE.files].map((byKey) => new Map(Object.entries(byKey)));
  return launch(Object.assign(new Disk('android'), { values, files }));
}

async function fromBackup() {
  const app = await launch(new Disk('ios'));
  must(await restore(app, BACKUP));
  return app;
}

it('the fixtures hold every kind of record, and the same records', async () => {
  expect(new Set(JSON.parse(BACKUP).records.map(({ kind }) => kind))).toEqual(new Set(RECORD_KINDS));
  const [stored, restored] = [await contentsOf(await fromStore()), await contentsOf(await fromBackup())];
  expect(stored).toEqual({ ...restored, unreadable: [expect.objectContaining({ key: 'note:frame:torn' })] });
});

describe.each([
  ['store', fromStore],
  ['backup', fromBackup],
])('the %s of version 1', (_, open) => {
  it('gives back its settings, library, bill, note and drafts', async () => {
    const app = await open();
    const { settings, logo, materials, customCalcs, projects } = await contentsOf(app);
    expect(settings).toMatchObject({ companyName: 'निर्माण & Sons', currency: '₹', savedMixes: [{ ratio: '1:4:8' }] });
    expect(logo).toBe(LOGO);
    expect(app.densitiesOf(materials)).toEqual({ cement: 1440, sand: 1650, gravel: 1500 });
    expect(customCalcs[0].formulas[0].expr).toBe('a*b');
    const [{ project, notes }] = projects;
    // 12 bags at 9.50 and 2 days at 43, with 10% tax.
    expect(billTotals(project.items, project.taxPct).total).toBe('220.00');
    expect(notes[0].contentHtml).toContain('<li data-tick="done">Formwork</li>');
    expect((await app.loadDraft('slab')).members[0].entries.length.text).toBe('6');
    expect((await app.loadDraft('saved:slab')).members[0].entries.length.text).toBe('4,5');
  });

  it('recomputes each calculation from what was typed', async () => {
    const { projects } = await contentsOf(await open());
    const saved = Object.fromEntries(projects.flatMap(({ calculations }) => calculations.map((one) => [one.id, one])));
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
