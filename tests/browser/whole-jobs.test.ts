// Two jobs from an empty app to the shared files, by taps and typing alone. Each has a budget of effort.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { withApp } from '../support/browser';
import { downloaded, printedPage, readPdf, readSpreadsheet } from '../support/documents';
import { countEffort } from '../support/effort';
import { GARAGE, HOUSE } from '../support/pourJobs';

function jobOn(app) {
  const { page } = app;
  const hand = countEffort(app);
  const { tap, type, next } = hand;
  const pdf = async (name) => readPdf(page.context().browser(), await printedPage(page, () => tap('PDF')), name);
  return {
    ...hand,
    pdf,
    async member([Name, shape, sizes, more], at, drawn = {}) {
      // A void takes its slab's thickness.
      if (more?.void) return tap('Add void').then(() => type({ 'Void length': sizes[0], 'Void width': sizes[1] }));
      if (at > 0) for (const control of ['Add member', MEMBER_SHAPES[shape].title]) await tap(control);
      const typed = Object.fromEntries(sizes.map((size, place) => [MEMBER_SHAPES[shape].fields[place].label, size]));
      await type({ ...typed, ...drawn, ...(more?.count && { Count: more.count }), Name });
      await next();
    },
    async billAs(project, billing?: string) {
      await tap('Add to BOQ');
      if (billing) await tap(billing);
      await type({ 'Project name': project });
      await next();
      await app.see(`Added to the BOQ of ${project}`);
    },
    /** Each goods with its rate. */
    async price(lines) {
      await tap('Price them');
      for (const [name, Rate] of lines) {
        await page.getByRole('dialog', { name }).waitFor();
        await type({ Rate });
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
    await tap('Use US units');
    await tap('Slab');
    for (const [at, member] of GARAGE.entries()) {
      await job.member(member, at);
      if (at === 0) for (const control of ['Add bars', 'Use the examples']) await tap(control);
    }
    for (const control of ['Done', 'Concrete', 'Ready-mix', '10%']) await tap(control);
    await job.billAs('Garage', 'Bars to buy');
    await tap('Open');
    await job.price([
      ['Ready-mix concrete', '165'],
      ['Rebar', '9.80'],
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

/** A storey's slab and its stairwell come before the columns and beams that stand under it. */
function slabsFirst(members) {
  const rank = ([name]) =>
    (/^Upper/.test(name) ? 4 : /^Ground/.test(name) ? 2 : 0) - Number(/slab|stairwell/.test(name));
  return members.toSorted((a, b) => rank(a) - rank(b));
}

test('the house: as drawn, site mix and steel in one calculation, rupees and 18% tax', (t) =>
  withApp(async (app) => {
    const job = jobOn(app);
    const { tap, type } = job;
    const lean = app.page.getByRole('radiogroup', { name: 'Own mix presets' }).getByRole('radio', { name: 'M7.5' });
    await tap('Settings');
    await tap('₹');
    await tap('Calculators');
    await tap('Footing');
    await app.field('Length').waitFor();
    await app.scroll(500);
    await tap('M20');
    await tap('3%');
    for (const [at, member] of slabsFirst(HOUSE).entries()) {
      const [name, shape, , more] = member;
      const storey = /^(Ground|Upper) (columns|\w+ beams)/.exec(name)?.[1];
      const overall = storey && (shape === 'beam' ? { Depth: '450' } : { Height: '3' });
      await job.member(member, at, { ...overall, ...(/beams/.test(name) && { 'Support width': '230' }) });
      if (storey) await tap(`${storey} slab`);
      // A member gets a mix of its own only among others, so the first is given its mix at the end.
      if (more?.mix && at > 0) await tap(lean);
      if (!/Pad|columns|beams|slab/.test(name)) continue;
      await tap('Add bars');
      if (name === 'Stub columns') await tap('It has no slab above');
      await tap('Use the examples');
    }
    for (const control of ['Done', HOUSE[0][0], lean, 'Done', 'Steel']) await tap(control);
    await tap('Share');
    await type({ 'Company name': 'Sahyadri Builders' });
    const bars = await job.pdf('house-bars');
    assert.deepEqual(bars.overflows, []);
    assert.match(bars.text, /Sahyadri Builders.*Pad A.*Stub columns.*Long plinth beams.*Upper slab/s);
    await tap('Close');
    await job.billAs('House');
    await tap('Open');
    await job.price([
      ['Cement', '390'],
      ['Sand', '1800'],
      ['Gravel', '1400'],
      ['Rebar', '68'],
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
    assertWithin(t, job.effort, { taps: 102, fields: 132, erased: 0 });
  }));
