import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRESH_BASIS } from '@/calculators/basis';
import { editJob } from '@/calculators/job/editJob';
import { colors } from '@/constants/theme';
import { assertTidy } from '../support/audit';
import { withApp } from '../support/browser';
import { printedPage, readPdf } from '../support/documents';
import { member, opening, openPour, stateOf } from '../support/pours';

const jobOf = (members) => editJob(stateOf(members), FRESH_BASIS, (job) => job);

// Size, members, bars in each, and the cut length by the site rule. The footing and the column take their examples.
const MARKS = [
  [12, 4, 11, 350 + 1700 + 350 - 4 * 12],
  [12, 4, 13, 338 + 1400 + 338 - 4 * 12],
  [16, 4, 4, 3000 + 40 * 16],
  [8, 4, 21, 2 * (220 + 370) - 6 * 8 + 26 * 8],
  [16, 2, 3, 3950 + 26 * 16],
  [12, 2, 2, 3950 + 26 * 12],
  [8, 2, 28, 2 * (180 + 400) - 6 * 8 + 26 * 8],
  [12, 2, 1, 2800],
];
const KG_PER_M = { 8: 0.395, 12: 0.888, 16: 1.58 };
const KG = MARKS.reduce(
  (total, [size, members, each, cutMm]) => total + (members * each * cutMm * KG_PER_M[size]) / 1000,
  0,
);

test('a frame’s bars are entered from the number pad, and reach the schedule’s PDF', () =>
  withApp(async (app) => {
    const { page } = app;
    const type = (text) => page.keyboard.type(text);
    const highlighted = (picture) =>
      page.getByRole('img', { name: picture }).locator(`path[stroke="${colors.highlight}"]`);
    await openPour(
      app,
      'slab',
      jobOf([
        member('footing', ['1.8', '1.5', '0.45'], { name: 'F1', count: '4' }),
        member('column', ['300', '450', '3'], { name: 'C1', count: '4', slab: '125' }),
        member('beam', ['4', '230', '450'], { name: 'B1', count: '2', slab: '125' }),
      ]),
    );
    for (const name of ['F1', 'C1'])
      for (const control of [name, 'Add bars', 'Use the examples', 'Done']) await app.press(control);

    await app.press('B1');
    await app.press('Add bars');
    await app.tap(app.field('Bottom'));
    await app.press('16 mm');
    await type('3');
    await app.see('= 3 × 16 mm');
    await highlighted('Section with its bars').nth(2).waitFor();
    assert.deepEqual(
      [await highlighted('Section with its bars').count(), await highlighted('Layout of its bars').count()],
      [3, 1],
    );
    for (const [before, key, after] of [
      ['2', '-', '12'],
      ['8', '@', '150'],
    ]) {
      await page.keyboard.press('Enter');
      await type(before);
      await app.press(key);
      await type(after);
    }
    // This tap also takes the focus, and with it the chips that stand above the button.
    await app.press('Add extra bars');
    await type('1-12');
    await app.see('= 1 × 12 mm');
    await assertTidy(app);
    await app.press('Done');
    await app.press('Done');

    await app.press('Steel');
    await app.see(`${KG.toFixed(1)} kg`);
    await app.press('Share');
    const pdf = await readPdf(page.context().browser(), await printedPage(page, () => app.press('PDF')), 'members');
    assert.deepEqual(pdf.overflows, []);
    for (const [size, members, each, cutMm] of MARKS)
      assert.match(
        pdf.text,
        new RegExp(` ${size} mm ${cutMm.toLocaleString('en-US')}\\b.*\\s+[FCB]1 ${members} ?× ?${each}\\b`),
      );
    // No 12 m bar gives more than three of the 22 pieces of 16 mm.
    for (const text of ['Cutting 16 mm: 8 bars', 'F1', 'Stirrups at 150 mm']) assert.ok(pdf.text.includes(text), text);
  }));

test('the steel calculators and full forms of bars are tidy with long names and large amounts', () =>
  withApp(async (app) => {
    await app.press('Bar weight');
    await app.fill({ Length: '12000', 'Number of bars': '10000' });
    await assertTidy(app);
    await app.press('Lap, spacing');
    await app.press('#8 (25.4 mm)');
    await app.fill({ 'Member width': '300', Cover: '40', 'Number of bars': '8' });
    await app.see('do not fit');
    await assertTidy(app);

    const many = { count: '1200', name: 'Ground floor transfer beam on grid line C, between lines 4 and 7' };
    const slab = {
      topBars: '10@200',
      cranks: 'both',
      chairs: '8',
      dowels: '12@300',
      edgeLinks: '8@300',
      trimming: '2-12',
    };
    const column = {
      main: '4-25 + 4-20',
      standsOn: 'footing',
      below: '450',
      innerTie: 'diamond',
      endSpacing: '100',
      endZone: '600',
    };
    for (const full of [
      member('thickenedSlab', ['40', '14', '0.2', '0.4', '0.6'], {
        ...many,
        bars: slab,
        voids: [opening('slab', ['2', '1'])],
      }),
      member('column', ['450', '600', '14'], { ...many, bars: column }),
    ]) {
      await openPour(app, 'slab', jobOf([full]));
      await app.press('Bars');
      await app.press('Rules');
      await app.see('Its marks');
      await assertTidy(app);
    }
  }));
