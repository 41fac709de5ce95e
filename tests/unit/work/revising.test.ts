// The second time: after a save, a restart, or a change in Settings or in the drawing.
import { describe, expect, it } from '@jest/globals';
import { changeOption } from '@/calculators/concrete/changeOption';
import { enterBars } from '@/calculators/members/edit';
import { addMark } from '@/calculators/schedule/editMarks';
import { isChanged } from '@/calculators/work/changed';
import { takeoffOf, withFormulas } from '@/calculators/work/kinds';
import { describeCorrection } from '@/calculators/work/record';
import { removeItem } from '@/functions/billing/boq';
import { setRate } from '@/functions/billing/rates';
import { totalsOf } from '@/functions/quote/totals';
import { must } from '@/tests/unit/storage/phone';
import { entriesOf, region, User } from './user';

const GARAGE = { to: 'new', name: 'Garage' };
const SLAB = { length: '4', width: '3', thickness: '0.15' };

async function opened(key, texts, user?: User) {
  user ??= await User.start();
  const work = user.tile(key);
  user.type(work, texts);
  return { user, work };
}

const itemsOf = async (user, projectId) => (await user.contents(projectId)).project.items;
const quantities = (items) => Object.fromEntries(items.map(({ source, quantity }) => [source.key, quantity]));
const option = (key, text) => (job, basis) => changeOption(job, basis, key, { text });

describe('a billed calculation', () => {
  it('has one set of steel lines after its beam is lengthened and billed again', async () => {
    const { user, work } = await opened('beam', { length: '4 m', width: '300 mm', depth: '450 mm' });
    const bars = { bottom: '3-16', top: '0', stirrups: '0', cover: '25', beamEnds: 'straight' };
    user.edit(work, (job) => enterBars(job, 'first', entriesOf(bars)));
    const { projectId } = await user.save(work, 'boq', GARAGE);
    user.type(work, { length: '6 m' });
    await user.save(work, 'boq');
    const steel = (await itemsOf(user, projectId)).filter(({ source }) => source.kind === 'steel');
    // 3 × 5.95 m × 16² ÷ 162 = 28.2 kg
    expect(steel.map(({ quantity }) => quantity)).toEqual([28]);
  });

  it('is still itself on its tile after Back and a restart, while it has changes', async () => {
    const { user, work } = await opened('slab', SLAB);
    const { projectId } = await user.save(work, 'boq', GARAGE);
    user.type(work, { length: '8' });
    await user.restart();
    await user.contents(projectId);
    await user.save(user.tile('slab'), 'boq');
    const items = await itemsOf(user, projectId);
    // 8 × 3 × 0.15 × 1.54 ÷ 7 × 1440 ÷ 50 = 22.8 bags
    expect([items.length, quantities(items).cement]).toEqual([3, 23]);
  });

  it('leaves its tile to new work once it is saved', async () => {
    const { user, work } = await opened('slab', SLAB);
    await user.save(work, 'boq', GARAGE);
    const next = user.read(user.tile('slab'));
    expect([next.id === work.id, next.saved, next.state.members[0].entries]).toEqual([false, undefined, {}]);
  });

  it('has its line updated when its custom formula is corrected', async () => {
    const user = await User.start();
    const custom = (expr) => ({
      id: 'posts',
      name: 'Posts',
      variables: [{ name: 'run', unit: 'm' }],
      formulas: [{ label: 'Posts', expr, unit: 'nos' }],
    });
    must(await user.app.saveCustomCalc(custom('run / 2')));
    const { work } = await opened('custom-posts', { 'variable:run': '20' }, user);
    const { projectId } = await user.save(work, 'boq', GARAGE);
    must(await user.app.saveCustomCalc(custom('run / 2 + 1')));
    user.edit(work, (state) => withFormulas(state, user.app.useCustomCalcs.getState().customCalcs));
    await user.save(work, 'boq');
    expect((await itemsOf(user, projectId)).map(({ quantity }) => quantity)).toEqual([11]);
  });

  it('is still billed by bars after a mark longer than stock is added', async () => {
    const { user, work } = await opened('slab', SLAB);
    const mark = (id, A, each) => (job) =>
      addMark(job, job.members[0], { id, entries: entriesOf({ size: '12 mm', A, each }) });
    user.edit(work, mark('short', '6 m', 10));
    const { projectId } = await user.save(work, 'boq', GARAGE, { billingKey: 'stock' });
    user.edit(work, mark('long', '14 m', 1));
    await user.save(work, 'save');
    const steel = (await itemsOf(user, projectId)).filter(({ source }) => source.kind === 'steel');
    // Five bars of 12 m give the ten. The long one is a whole bar and 2.48 m of another.
    expect(steel.map(({ quantity, unit }) => [quantity, unit])).toEqual([[7, 'bar']]);
  });

  it('writes the total that the sheet shows, after a line is repriced and another deleted', async () => {
    const { user, work } = await opened('slab', SLAB);
    const { projectId } = await user.save(work, 'boq', GARAGE);
    const priced = (project) =>
      setRate(
        setRate(project, { kind: 'cement' }, { rate: 10, unit: 'bag' }),
        { kind: 'sand' },
        { rate: 100, unit: 'm³' },
      );
    const sand = (await itemsOf(user, projectId))[1];
    must(await user.app.changeProject(projectId, (project) => removeItem(priced(project), sand.id)));
    const saving = await user.ask(work, 'boq');
    // 12 bags × 10, and then 0.792 m³ of sand × 100 again.
    expect(await user.app.previewSaving(saving, { to: 'saved' })).toBe('Total $120.00 → $199.20 · 1 unpriced');
    must(await user.app.saveWork(saving, { to: 'saved' }));
    expect(totalsOf((await user.contents(projectId)).project).total).toBe('199.20');
  });

  it('leaves no project behind, whichever step of Create and add fails', async () => {
    for (let step = 0, failed = true; failed; step++) {
      const { user, work } = await opened('slab', SLAB);
      await user.app.flushPending();
      const { disk } = user.app;
      disk.fault = { at: disk.steps + step, mode: 'fail' };
      failed = !(await user.app.saveWork(await user.ask(work, 'boq'), GARAGE)).ok;
      disk.fault = undefined;
      expect(failed || step > 0).toBe(true);
      if (failed) await user.save(work, 'boq', { to: 'new', name: 'Shed' });
      await user.restart();
      const { summaries } = user.app.useProjects.getState();
      expect(summaries.map(({ name }) => name)).toEqual([failed ? 'Shed' : 'Garage']);
      expect(await itemsOf(user, summaries[0].id)).toHaveLength(3);
    }
  });
});

describe('unfinished work', () => {
  it('keeps its bricks when Settings goes to Imperial', async () => {
    const { user, work } = await opened('wall', { length: '5', height: '2' });
    must(await user.app.updateSettings({ unitSystem: 'imperial' }));
    await user.restart();
    // 10 m² ÷ (0.2 × 0.1)
    expect(user.takeoff(work).summary).toMatch(/ 500 bricks$/);
  });

  it('keeps its order when another pour is saved with another step', async () => {
    const { user, work } = await opened('slab', { length: '8', width: '6', thickness: '0.15' });
    user.edit(work, option('supply', 'readyMix'));
    const { work: other } = await opened('footing', { length: '2 m', width: '2 m', depth: '0.5 m' }, user);
    for (const typed of [option('supply', 'readyMix'), option('steps:metric', '0.2')]) user.edit(other, typed);
    await user.save(other, 'save', GARAGE);
    await user.restart();
    expect(user.takeoff(work).outputs.order.value).toBe(7.5);

    const next = user.tile('slab', 'next');
    user.type(next, { length: '8', width: '6', thickness: '0.15' });
    user.edit(next, option('supply', 'readyMix'));
    expect(user.takeoff(next).outputs.order.value).toBe(7.2);
  });

  it('keeps its decimal mark when the phone’s region changes', async () => {
    const { user, work } = await opened('barWeight', { size: '12 mm', length: '0.1', count: '1,250' });
    region.decimalSeparator = ',';
    await user.restart();
    // 1,250 × 0.1 m × 12² ÷ 162
    expect(user.takeoff(work).summary).toMatch(/ 111 kg$/);
  });

  it('gives new work a rate that was saved, and not one that was discarded', async () => {
    const rate = 'houseRate:standard:m2';
    const { user, work } = await opened('houseCost', { area: '100', [rate]: '900' });
    const { projectId } = await user.save(work, 'save', GARAGE);
    const old = await user.reopen(projectId, work.id);
    user.type(old, { [rate]: '5' });
    await user.app.flushPending();
    user.app.discardWork(old);
    const { work: next } = await opened('houseCost', { area: '10' }, user);
    expect(user.takeoff(next).outputs.total.value).toBe(9000);
  });

  it('is not given a rate that was saved in another currency', async () => {
    const { user, work } = await opened('houseCost', { area: '100', 'houseRate:standard:m2': '900' });
    await user.save(work, 'save', GARAGE);
    must(await user.app.updateSettings({ currency: '₹' }));
    const { work: next } = await opened('houseCost', { area: '10' }, user);
    expect(takeoffOf(user.read(next)).error).toMatch(/standard rate/i);
    expect(user.takeoff(work).summary).toMatch(/\$90,000\.00/);
  });

  it('is no draft once it is typed back to what was saved', async () => {
    const { user, work } = await opened('slab', SLAB);
    await user.save(work, 'save', GARAGE);
    for (const length of ['5', '4']) user.type(work, { length });
    await user.restart();
    expect(user.app.useDrafts.getState().drafts).toEqual([]);
  });
});

describe('in a later release', () => {
  it('saved work keeps the default that it was computed with', async () => {
    const { user, work } = await opened('slab', SLAB);
    const { projectId, defaults } = await user.save(work, 'save', GARAGE);
    const older = JSON.parse(JSON.stringify(defaults).replace('"1:2:4"', '"1:3:6"'));
    must(await user.app.changeCalculation(projectId, work.id, (saved) => ({ ...saved, defaults: older })));
    await user.restart();
    // 1.8 × 1.54 ÷ 10 × 1440 ÷ 50 = 7.98
    expect(user.takeoff(await user.reopen(projectId, work.id)).summary).toMatch(/\b8 bags/);
  });

  it('saved work shows both figures where a rule has been corrected', async () => {
    const { user, work } = await opened('barWeight', { size: '12 mm', length: '9', count: '1' });
    const saved = await user.save(work, 'save', GARAGE);
    expect(describeCorrection(saved)).toBeUndefined();
    const outputs = Object.fromEntries(Object.entries(saved.outputs).map(([key, one]) => [key, { ...one, value: 9 }]));
    expect(describeCorrection({ ...saved, outputs, summary: '9 kg' })).toMatch(/^As saved: 9 kg\. .* 7\.99 kg/);
  });
});

it.each([
  [{ a: { text: '1' } }, { a: { text: '1', unit: undefined } }, false],
  [{ a: 1, b: 2 }, { b: 2, a: 1 }, false],
  [{ a: [1, 2] }, { a: [2, 1] }, true],
  [{ a: [1] }, { a: [1, 2] }, true],
  [{}, { a: '' }, true],
])('%j against %j is a change: %s', (one, other, changed) =>
  expect([isChanged(one, other), isChanged(other, one)]).toEqual([changed, changed]),
);
