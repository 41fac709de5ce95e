// Two jobs from an empty app to the shared files, by taps and typing alone. Each has a budget of effort.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { withApp } from '../support/browser';
import { downloaded, printedPage, readPdf, readSpreadsheet } from '../support/documents';
import { comesInSight, countEffort } from '../support/effort';
import { GARAGE, HOUSE } from '../support/pourJobs';

function jobOn(app) {
  const { page } = app;
  const hand = countEffort(app);
  const { tap, type, next } = hand;
  const pdf = async (name) => readPdf(page.context().browser(), await printedPage(page, () => tap('PDF')), name);
  return {
    ...hand,
    pdf,
    async member([Name, shape, sizes, more], at) {
      if (at > 0) await tap(more?.void ? 'Add void' : 'Add member');
      if (at > 0 && !more?.void) await tap(MEMBER_SHAPES[shape].title);
      // A void takes its slab's thickness.
      const typed = sizes.slice(0, more?.void ? 2 : undefined);
      await type(Object.fromEntries(typed.map((size, place) => [MEMBER_SHAPES[shape].fields[place].label, size])));
      await type({ ...(more?.count && { Count: more.count }), Name });
      await next();
    },
    async reinforce(name) {
      await tap('Add reinforcement');
      await tap('Add to schedule');
      await app.see(`${name} added to the bar schedule`);
    },
    async billAs(project) {
      await tap('Add to BOQ');
      await type({ 'Project name': project });
      await next();
      await app.see(`Added to the BOQ of ${project}`);
    },
    /** Each line with its rate, or with none where the one on offer stands. */
    async price(lines) {
      await tap('Price them');
      for (const [name, Rate] of lines) {
        await page.getByRole('dialog', { name }).waitFor();
        if (Rate) await type({ Rate });
        await next();
      }
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
    sheet: async () => readSpreadsheet(await downloaded(page, () => tap('Excel (.xlsx)'))).BOQ,
  };
}

function assertWithin(t, effort, budget) {
  t.diagnostic(JSON.stringify(effort));
  for (const key of Object.keys(budget)) assert.ok(effort[key] <= budget[key], `${effort[key]} ${key}`);
}

const linesOf = (rows) => rows.filter(([first]) => typeof first === 'number').map((row) => row.slice(1));
const grandTotalOf = (rows) => rows.find((row) => row[1] === 'Grand total').at(-1);

test('the garage: feet and inches, ready-mix, a #4 grid, labour and a pump', (t) =>
  withApp(async (app) => {
    const job = jobOn(app);
    const { tap, type, next } = job;
    await tap('Settings');
    await tap('Imperial');
    await tap('Calculators');
    await tap('Slab');
    for (const [at, member] of GARAGE.entries()) {
      await job.member(member, at);
      if (at === 0) await job.reinforce('Floor');
    }
    await tap('Ready-mix');
    await tap('10%');
    await job.billAs('Garage');

    await tap('Open the bar schedule');
    await tap('Add to BOQ');
    await tap('Bars to buy');
    await tap('Garage');
    await tap('Open');
    await job.price([
      ['Ready-mix concrete', '165'],
      ['Rebar #4', '9.80'],
    ]);
    for (const [Description, Quantity, Unit, Rate] of [
      ['Labour', '32', 'hour', '55'],
      ['Pump hire', '1', 'lump sum', '850'],
    ]) {
      await tap('Add line');
      await type({ Description, Quantity, Unit, Rate });
      await next();
    }
    await tap('Export');
    await type({ 'Company name': 'Ridge Concrete' });

    assert.match((await job.pdf('garage')).text, /Ridge Concrete.*Ready-mix concrete 13 yd³.*\$5,235\.20/s);
    // 23 + 26 bars at 12 in, each too long for a 40 ft bar to give two.
    const rows = await job.sheet();
    assert.deepEqual(linesOf(rows), [
      ['Ready-mix concrete', 13, 'yd³', 165, 2145],
      ['Rebar #4 (12.7 mm), 40 ft bars', 49, 'bar', 9.8, 480.2],
      ['Labour', 32, 'hour', 55, 1760],
      ['Pump hire', 1, 'lump sum', 850, 850],
    ]);
    assert.equal(grandTotalOf(rows), 5235.2);
    assertWithin(t, job.effort, { taps: 28, fields: 28, erased: 0 });
  }));

test('the house: site mix, steel by template, rupees and 18% tax', (t) =>
  withApp(async (app) => {
    const job = jobOn(app);
    const { tap, type } = job;
    const lean = app.page.getByRole('radiogroup', { name: 'Own mix presets' }).getByRole('radio', { name: 'M7.5' });
    await tap('Settings');
    await tap('₹');
    await tap('Calculators');
    await tap('Footing');
    await tap('M20');
    await tap('3%');
    for (const [at, member] of HOUSE.entries()) {
      const [name, , , more] = member;
      await job.member(member, at);
      // A member gets a mix of its own only among others, so the first is given its mix after the second.
      if (more?.mix && at > 0) await tap(lean);
      if (at === 1) for (const control of [HOUSE[0][0], lean]) await tap(control);
      if (/Pad|columns|beams|slab/.test(name)) await job.reinforce(name);
    }
    await job.billAs('House');

    await tap('Open the bar schedule');
    await tap('Add to BOQ');
    await tap('House');
    await app.see('Added to the BOQ of House');
    await tap('Share');
    await type({ 'Company name': 'Sahyadri Builders' });
    const bars = await job.pdf('house-bars');
    assert.deepEqual(bars.overflows, []);
    assert.match(bars.text, /Sahyadri Builders.*Pad A.*Stub columns.*Long plinth beams.*Upper slab/s);
    for (const control of ['Close', 'Back', 'Back', 'Projects', 'House', 'BOQ']) await tap(control);
    await job.price([
      ['Cement', '390'],
      ['Sand', '1800'],
      ['Gravel', '1400'],
      ['Rebar 8 mm', '68'],
      ['Rebar 10 mm'],
      ['Rebar 12 mm'],
      ['Rebar 16 mm'],
    ]);
    await type({ 'Tax %': '18' });
    await tap('Export');

    const { text } = await job.pdf('house');
    assert.match(text, /Sahyadri Builders.*Cement 634 bag 390\.00 2,47,260\.00.*Tax \(18%\) ₹1,\d\d,\d{3}\.\d\d/s);
    const rows = await job.sheet();
    const lines = linesOf(rows);
    assert.deepEqual(lines.slice(0, 3), [
      ['Cement', 634, 'bag', 390, 247260],
      ['Sand', 37.555, 'm³', 1800, 67599],
      ['Gravel', 75.11, 'm³', 1400, 105154],
    ]);
    assert.deepEqual(
      lines.slice(3).map(([description, , unit, rate]) => [description, unit, rate]),
      [8, 10, 12, 16].map((size) => [`Rebar ${size} mm`, 'kg', 68]),
    );
    const subtotal = lines.reduce((sum, [, quantity, , rate]) => sum + quantity * rate, 0);
    assert.ok(Math.abs(grandTotalOf(rows) - 1.18 * subtotal) < 0.05);
    assertWithin(t, job.effort, { taps: 99, fields: 128, erased: 0 });
  }));

test('a long schedule scrolls to the marks that were just added', () =>
  withApp(async (app) => {
    await app.press('Bar schedule');
    for (let beam = 1; beam <= 7; beam++) {
      await app.press('From a member');
      await app.press('Beam');
      await app.fill({ Length: '4', Width: '230', Depth: '450', Name: `B${beam}` });
      await app.press('Add to schedule');
      await app.see(`B${beam} added`);
      const heading = app.page.getByRole('heading', { name: `B${beam}`, exact: true });
      assert.ok(await comesInSight(heading), `B${beam}`);
    }
  }));
