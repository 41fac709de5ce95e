// One floor of a house, typed as its drawing gives it, with no mark typed by hand. It is the manual's worked job.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTidy } from '../support/audit';
import { withApp } from '../support/browser';
import { printedPage, readPdf, readSpreadsheet, downloaded } from '../support/documents';
import { countEffort } from '../support/effort';

async function typeFloor({ tap, type }) {
  await tap('Slab');
  await type({ Length: '11.02', Width: '8.4', Thickness: '0.125' });
  await tap('Add bars');
  await type({ Lengthwise: '8@150', Crosswise: '8@150' });
  await tap('Add top bars');
  await type({ 'Top bars': '8@200', Distribution: '8@300', 'Bays along': '3', 'Bays across': '2' });
  await tap('Done');

  await tap('Add member');
  await tap('Column');
  await type({ Width: '230', Depth: '450', Height: '3', Count: '12', Name: 'Columns' });
  await tap('Slab 1');
  await tap('Add bars');
  await type({ 'Main bars': '4-16 + 4-12', Ties: '8@150' });
  await tap('Add cross ties');
  await type({ 'Cross ties': '2' });
  await tap('Done');

  await tap('Add member');
  await tap('Beam');
  await type({ Length: '3.4', 'Span 2': '3', 'Span 3': '3.7', Width: '230', Depth: '450', 'Support width': '230' });
  await type({ Count: '3', Name: 'Long beams' });
  await tap('Slab 1');
  await tap('Add bars');
  await type({ Bottom: '2-16', Top: '2-12', Stirrups: '8@150' });
  await tap('Add extra bars');
  await type({ 'Extra top': '1-16', 'Extra bottom': '1-16' });
  await tap('Done');

  await tap('Duplicate');
  await type({ 'Span 1': '3.6', 'Span 2': '3.45', 'Span 3': '', 'Support width': '450' });
  await type({ Count: '4', Name: 'Cross beams' });
  await tap('Done');
}

/** Each row of the exported schedule as its member, mark and size. The Share sheet must be open. */
async function readMarks(app) {
  const { Schedule } = await readSpreadsheet(await downloaded(app.page, () => app.press('Excel (.xlsx)')));
  return Schedule.filter(([, mark]) => /^\d\d[a-z]?$/.test(mark)).map((row) => row.slice(0, 3).join(' '));
}

async function pressAll(app, ...names) {
  for (const name of names) await app.press(name);
}

async function quoteFloor(app) {
  const { page, fill } = app;
  await pressAll(app, 'Concrete', 'M20', 'Add to BOQ');
  await fill({ Title: 'First floor', 'Project name': 'Mill Lane house' });
  await pressAll(app, 'Create and add', 'Open', 'Price them');
  for (const [name, Rate] of Object.entries({ Cement: '9.50', Sand: '42', Gravel: '38', Rebar: '0.95' })) {
    await page.getByRole('dialog', { name }).waitFor();
    await fill({ Rate });
    await app.press('Save rate');
  }
  await app.press('Add line');
  await fill({ Description: 'Bending and fixing' });
  await pressAll(app, 'Follow a quantity', 'First floor: steel weight');
  await fill({ Rate: '120' });
  await pressAll(app, 'Save line', 'Markup');
  await fill({ Markup: '15', Tax: '8' });
  await pressAll(app, 'Done', 'Export');
  await fill({ 'Company name': 'Ridge Concrete' });
  await pressAll(app, 'Client’s copy', 'Quotation', 'Done', 'Issue as revision A');
}

test('a floor reaches its schedule in 30 taps and 65 fields, and its marks and quote follow two changed fields', (t) =>
  withApp(async (app) => {
    const { page } = app;
    const totalShows = (text) => app.total().filter({ hasText: text }).waitFor();
    const hand = countEffort(app);
    await typeFloor(hand);
    await totalShows(/19\.515 m³.*2,181\.1 kg/);
    await assertTidy(app);
    await hand.tap('Steel');
    await hand.tap('Share');
    const html = await printedPage(page, () => hand.tap('PDF'));
    t.diagnostic(JSON.stringify(hand.effort));
    assert.ok(hand.effort.taps <= 30 && hand.effort.fields <= 65, JSON.stringify(hand.effort));
    const { text, overflows } = await readPdf(page.context().browser(), html, 'floor');
    assert.deepEqual(overflows, []);
    for (const part of ['Columns', 'Long beams', 'Cross beams', '180', '1,844', '2,181.1'])
      assert.ok(text.includes(part), part);
    const marks = await readMarks(app);
    assert.ok(marks.length >= 20, `${marks.length} marks`);

    await app.press('Close');
    await quoteFloor(app);
    // 158 × 10.93 + 8.196 × 48.30 + 16.392 × 43.70 + 2,181 × 1.09 + 2.181 × 138 = 5,517.41, and 8% of tax.
    await page.getByRole('dialog', { name: 'Revision A' }).getByText('$5,958.80').waitFor();

    await pressAll(app, 'Close', 'Calculations', 'First floor', 'Slab 1');
    await app.fill({ Thickness: '0.15' });
    await pressAll(app, 'Done', 'Columns');
    await app.fill({ Count: '14' });
    await totalShows(/22\.051 m³.*2,283\.7 kg/);
    await pressAll(app, 'Done', 'Steel', 'Share');
    assert.deepEqual(await readMarks(app), marks);
    await pressAll(app, 'Close', 'Save to project');
    await app.see(/^Total \$5,958\.80 → /);
    await pressAll(app, 'Update in Mill Lane house', 'Back', 'BOQ', 'Export', 'Issue as revision B');
    await page.getByRole('dialog', { name: 'Revision B' }).waitFor();
    const quote = await readPdf(
      page.context().browser(),
      await printedPage(page, () => app.press('PDF')),
      'floor-quote',
    );
    // 178 × 10.93 + 9.262 × 48.30 + 18.523 × 43.70 + 2,284 × 1.09 + 2.284 × 138 = 6,007.10, and 8% of tax.
    assert.match(quote.text, /Grand total \$6,487\.67.*Changes from revision A.*158 bags at \$10\.93 178 bags/s);
  }));
