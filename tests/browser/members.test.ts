import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTidy } from '../support/audit';
import { withApp } from '../support/browser';
import { printedPage, readPdf } from '../support/documents';

const FRAME = [
  ['Footing', { Length: '1.8', Width: '1.5', Depth: '450', Members: '4', Name: 'F1' }],
  ['Column', { Width: '300', Depth: '450', Height: '3', Members: '4', Name: 'C1' }],
  ['Beam', { Length: '4', Width: '230', Depth: '450', Members: '2', Name: 'B1' }],
] as const;

// Size, members, bars in each, and the cut length by the site rule, with each template's default bars.
const MARKS = [
  [12, 4, 11, 350 + 1700 + 350 - 4 * 12],
  [12, 4, 13, 338 + 1400 + 338 - 4 * 12],
  [16, 4, 4, 3000 + 40 * 16],
  [8, 4, 21, 2 * (220 + 370) - 6 * 8 + 26 * 8],
  [16, 2, 3, 3950 + 26 * 16],
  [12, 2, 2, 3950 + 26 * 12],
  [8, 2, 28, 2 * (180 + 400) - 6 * 8 + 26 * 8],
  [10, 1, 21, 3960],
  [10, 1, 28, 2960],
];
const KG_PER_M = { 8: 0.395, 10: 0.617, 12: 0.888, 16: 1.58 };

const sum = (values) => values.reduce((total, value) => total + value, 0);
const kgOf = (size) =>
  sum(MARKS.map(([own, members, each, cutMm]) => (own === size ? members * each * cutMm * KG_PER_M[size] : 0))) / 1000;
const SIZE_KG = [8, 10, 12, 16].map(kgOf);

test('a frame is entered by template, and reaches the cutting plan, the PDF and a priced BOQ', () =>
  withApp(async (app) => {
    const { page } = app;
    await app.press('Library');
    await app.press('Add');
    await app.fill({ Name: 'Rebar', Unit: 'kg', 'Unit price': '1' });
    await app.press('Save');
    await app.press('Calculators');

    await app.press('Bar schedule');
    for (const [template, texts] of FRAME) {
      await app.press('From a member');
      await app.press(template);
      await app.fill(texts);
      await app.press('Add to schedule');
      await app.see(`${texts.Name} added`);
    }
    await app.press('Back');

    await app.press('Slab');
    await app.fill({ Length: '4', Width: '3', Thickness: '0.15' });
    await app.press('Add reinforcement');
    await app.press('Add to schedule');
    await app.see('Slab 1 added to the bar schedule');
    assert.match(await app.total().innerText(), /1\.80/);
    await app.press('View');
    await app.see(`${sum(SIZE_KG).toFixed(1)} kg`);

    await app.press('Cutting');
    await app.see('Bars to buy');
    await app.see(/fewest possible/i);
    await app.press('Share');
    const pdf = await readPdf(page.context().browser(), await printedPage(page, () => app.press('PDF')), 'members');
    assert.deepEqual(pdf.overflows, []);
    const rows = MARKS.map(
      ([size, members, each, cutMm], at) =>
        `0${at + 1} ${size} mm ${members} ${each} ${members * each} ${cutMm.toLocaleString('en-US')} `,
    );
    // No 12 m bar gives more than three of the 22 pieces of 16 mm. The slab takes 21 ÷ 3 + 28 ÷ 4.
    const orders = ['Cutting 16 mm: 8 bars', 'Cutting 10 mm: 14 bars'];
    for (const text of [...rows, ...orders, 'F1', 'Slab 1', 'Stirrups at 150 mm'])
      assert.ok(pdf.text.includes(text), text);

    if (await app.control('PDF').isVisible()) await app.press('Close');
    await app.press('Add to BOQ');
    await app.press('Net weight');
    await app.fill({ 'Project name': 'House' });
    await app.press('Create and add');
    await app.press('Open');
    await app.see('Rebar 16 mm');
    const cents = sum(SIZE_KG.map((kg) => Math.round(Math.round(kg * 1000) / 10)));
    await app.see(`$${(cents / 100).toFixed(2)}`);
  }));

test('the steel calculators and every template are tidy with long names and large amounts', () =>
  withApp(async (app) => {
    await app.press('Bar weight');
    await app.fill({ Length: '12000', 'Number of bars': '10000' });
    await assertTidy(app);
    await app.press('Lap, spacing');
    await app.press('#8 (25.4 mm)');
    await app.fill({ 'Member width': '300', Cover: '40', 'Number of bars': '8' });
    await app.see('do not fit');
    await assertTidy(app);

    await app.press('Schedule');
    await app.press('From a member');
    const Name = 'Ground floor transfer beam on grid line C, between lines 4 and 7';
    const members = [
      ['Slab', { Length: '40', Width: '14', Thickness: '200' }, 'Both ways'],
      ['Beam', { Length: '30', Width: '300', Depth: '230' }, 'Closer at the ends'],
      ['Column', { Width: '300', Depth: '900', Height: '14', 'Bent foot': '300' }, 'Closer at the ends'],
      ['Footing', { Length: '2.4', Width: '2.4', Depth: '600' }, '180° hooks'],
      ['Strip footing', { Length: '120', Width: '900', Depth: '450' }, 'Bent up'],
      ['Round column', { Diameter: '900', Height: '18' }, 'Helix'],
    ] as const;
    for (const [template, texts, option] of members) {
      await app.press(template);
      await app.fill({ ...texts, Members: '1200', Name });
      await app.press(option);
      await app.see('Marks to add');
      await assertTidy(app);
    }
  }));
