import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTidy } from '../support/audit';
import { withApp } from '../support/browser';
import { downloaded, printedPage, readPdf, readSpreadsheet } from '../support/documents';
import { comesInSight } from '../support/effort';
import { openSchedule } from '../support/schedules';

const KG_PER_M = { 8: 0.395, 10: 0.617, 12: 0.888, 16: 1.58 };
const link = (A, B) => ({ 'A (width)': A, 'B (depth)': B });
const CHAIR = { 'A (top)': 300, 'B (height)': 200, 'C (foot)': 200, 'D (foot)': 200 };

// Member, members, shape, size, legs, bars in each, and the cut length by the site rule.
const MARKS = [
  ['Footing F1', 4, 'U bar (21)', 12, { A: 200, B: 1400, C: 200 }, 10, 1800 - 4 * 12],
  ['Footing F1', 4, 'U bar (21)', 12, { A: 200, B: 1100, C: 200 }, 12, 1500 - 4 * 12],
  ['Footing F1', 4, 'Chair (98)', 10, CHAIR, 4, 1100 - 8 * 10],
  ['Column C1', 4, 'L bar (11)', 16, { A: 4200, B: 100 }, 4, 4300 - 2 * 16],
  ['Column C1', 4, 'Stirrup (52)', 8, link(180, 400), 21, 1160 - 6 * 8 + 26 * 8],
  ['Column C1', 4, 'Closed link (51)', 10, link(400, 300), 2, 1400 - 6 * 10 + 22 * 10],
  ['Column C1', 4, 'Ring (75)', 8, { 'A (outside diameter)': 408, 'B (lap)': 320 }, 3, Math.PI * 400 + 320],
  ['Beam <B1>', 2, 'Straight (00)', 16, { A: 5000 }, 3, 5000],
  ['Beam <B1>', 2, 'Z bar (23)', 12, { A: 900, B: 300, C: 900 }, 2, 2100 - 4 * 12],
  ['Beam <B1>', 2, 'Stirrup (52)', 8, link(180, 350), 30, 1060 - 6 * 8 + 26 * 8],
  ['Slab S1', 1, 'Crank (26)', 12, { A: 500, B: 400, C: 700, 'D (rise of B)': 200 }, 10, 1600 - 2 * 8],
  ['Slab S1', 1, 'Double crank (46)', 12, { A: 900, B: 400, C: 2400, 'D (rise of B)': 200, E: 900 }, 20, 5000 - 4 * 8],
  ['Slab S1', 1, 'Straight (00)', 10, { A: `12' 6"` }, 25, 3810],
] as const;

const kgOf = ([, members, , size, , each, cutMm]) => (members * each * cutMm * KG_PER_M[size]) / 1000;
const NET_KG = MARKS.reduce((total, mark) => total + kgOf(mark), 0);
const shown = (value, decimals = 0) =>
  value.toLocaleString('en-US', { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
const weight = (kg) => `${kg.toLocaleString('en-US', { maximumFractionDigits: 1 })} kg`;

async function enterMarks(app) {
  await app.press('Add mark');
  for (const [at, [Member, Members, shape, size, legs, each]] of MARKS.entries()) {
    if (Member !== MARKS[at - 1]?.[0]) {
      await app.press('Member');
      await app.fill({ 'New member': Member, 'How many': String(Members) });
      await app.press('Add member');
      await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    if (shape !== MARKS[at - 1]?.[2]) {
      await app.press('Shape');
      await app.press(shape);
      await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    await app.press(`${size} mm`);
    const texts = { ...legs, 'Bars in each': each };
    await app.fill(Object.fromEntries(Object.entries(texts).map(([label, text]) => [label, String(text)])));
    await app.page.keyboard.press('Enter');
    await app.see(`Mark ${String(at + 1).padStart(2, '0')} added`);
  }
  await app.press('Done');
}

test('a schedule of 13 marks is entered, saved, reopened, edited and exported', () =>
  withApp(async (app) => {
    const { page } = app;
    await app.press('Bar schedule');
    await enterMarks(app);
    await app.see(weight(NET_KG));
    await app.press('More');
    await app.press('Steel settings');
    await app.press('B500B');
    await app.fill({ Wastage: '5', 'Schedule reference': 'S-101', Revision: 'B', 'Prepared by': 'Site office' });
    await app.press('Done');
    await app.press('Save to project');
    await app.fill({ 'Project name': 'Garage' });
    await app.press('Create and save');
    await app.see('Saved to Garage');

    await app.open('/projects');
    await app.press('Garage');
    await app.press('Reinforcement S-101');
    await app.see(weight(NET_KG));
    await app.press('More');
    await app.press('Find a mark');
    await app.fill({ 'Find a mark or member': '13' });
    await app.press('Mark 13');
    assert.equal(await app.field('A').inputValue(), `12' 6"`);
    await app.press('Done');
    assert.equal(await page.getByText('Changes not saved').count(), 0);

    await app.press('Share');
    const browser = page.context().browser();
    const html = await printedPage(page, () => app.press('PDF'));
    const pdf = await readPdf(browser, html, 'schedule');
    const rows = html
      .split('<tr')
      .slice(2)
      .map((row) => row.replace(/<[^>]*>/g, '\n'));
    assert.ok(pdf.text.includes('Cutting plan'));
    assert.deepEqual(pdf.overflows, []);
    const head = ['Garage', 'S-101', 'Site office', 'Site rule', 'Beam <B1>', 'by size, B500B', 'CHECK: B is under'];
    const tonnage = [NET_KG, NET_KG * 1.05].map((kg) => `${weight(kg)} = ${shown(kg / 1000, 3)} tonnes`);
    for (const text of [...head, ...tonnage]) assert.ok(pdf.text.includes(text), text);
    for (const [at, mark] of MARKS.entries()) {
      const [, members, , size, , each, cutMm] = mark;
      const figures = [
        String(at + 1).padStart(2, '0'),
        `${size} mm`,
        members * each,
        shown(cutMm),
        shown(kgOf(mark), 2),
      ];
      const row = rows[at].split(/\s*\n\s*/);
      for (const figure of figures) assert.ok(row.includes(String(figure)), `${figure} in ${row}`);
      assert.ok(pdf.pages[0].includes(shown(kgOf(mark), 2)), 'all on the first page');
    }

    const tags = await readPdf(browser, await printedPage(page, () => app.press('Bundle tags')), 'tags');
    assert.deepEqual([tags.overflows, tags.pages.length], [[], 2]);
    assert.match(tags.pages[1], /13 25 bars, 10 mm\s+Slab S1 Cut 3,810 mm/);

    await app.press('Cutting plan follows in the PDF');
    await app.press('Members to send');
    await app.press('All members');
    await app.see('Choose at least one member');
    await app.press('Slab S1');
    const some = await printedPage(page, () => app.press('PDF'));
    assert.ok(some.includes('Members: 1 of 4') && !/Column C1|Cutting plan/.test(some));
    await app.press('All members');

    const sheets = readSpreadsheet(await downloaded(page, () => app.press('Excel (.xlsx)')));
    const net = sheets.Schedule.find(([label]) => label === 'Net weight').at(-1);
    assert.ok(Math.abs(net - NET_KG) < 1e-6, `${net}`);
    assert.deepEqual(
      sheets['By size'].slice(-5).map(([size, bars]) => [size, bars]),
      [
        ['8 mm', 156],
        ['10 mm', 49],
        ['12 mm', 122],
        ['16 mm', 22],
        ['Total', 349],
      ],
    );

    await app.press('Close');
    await app.press('Mark 13');
    await app.fill({ 'Bars in each': '50' });
    await app.press('Done');
    await app.see(weight(NET_KG + kgOf(MARKS[12])));
    await app.press('Add to BOQ');
    await app.press('Net weight');
    await app.press('Update in Garage');
    await app.press('Open');
    for (const size of [8, 10, 12, 16]) await app.see(`Rebar ${size} mm`);
  }));

test('every part of the schedule is tidy with long names and large amounts', () =>
  withApp(async (app) => {
    await app.press('Bar schedule');
    await app.see('No bar marks yet');
    await assertTidy(app);
    const member = 'Ground floor transfer beam on grid line C, between lines 4 and 7';
    const crank = { code: 46, size: '32 mm', A: 2900, B: 950, C: 5400, D: 638, E: 2900, hookStart: 180 };
    await openSchedule(app, [{ ...crank, member, mark: 'GFTB-C47-001', each: 120, members: 12 }], { wastage: 5 });
    await assertTidy(app);
    const visits = [
      [['Cutting'], []],
      [['Cut and bent'], ['Close', 'Steel']],
      [['More', 'Totals'], ['Close']],
      [['More', 'Steel settings'], ['Done']],
      [['Mark GFTB-C47-001', 'Working'], []],
      [['Member'], ['Close']],
      [['Shape'], []],
    ];
    for (const [there, back] of visits) {
      for (const name of there) await app.press(name);
      await assertTidy(app);
      for (const name of back) await app.press(name);
    }
  }));

test('a small phone shows six marks with their sketches, and scrolls to a new one', () =>
  withApp(async (app) => {
    const marks = Array.from({ length: 40 }, (_, at) => ({
      member: `Beam ${at >> 1}`,
      code: 52,
      A: 180,
      B: 400,
      each: 20,
    }));
    await openSchedule(app, marks);
    const sixth = app.page.getByTestId('mark').nth(5);
    const [row, footer] = await Promise.all([sixth, app.control('Save to project')].map((one) => one.boundingBox()));
    assert.ok(row.y + row.height < footer.y, `${row.y}`);
    assert.equal(await sixth.locator('svg').count(), 1);
    await app.shot('schedule');

    await app.press('Add mark');
    await app.fill({ 'A (width)': '200', 'B (depth)': '300', 'Bars in each': '5' });
    await app.press('Done');
    await app.control('Mark 41').waitFor();
    assert.ok(await comesInSight(app.control('Mark 41')));
  }));
