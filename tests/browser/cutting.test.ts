import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTidy } from '../support/audit';
import { SCREENS, withApp } from '../support/browser';
import { downloaded, printedPage, readPdf } from '../support/documents';
import { openSchedule } from '../support/schedules';

const straight = (size, A, each, more = {}) => ({ size, code: '00', A, each, ...more });

async function printed(app, name) {
  await app.press('Steel');
  await app.press('Share');
  return readPdf(app.page.context().browser(), await printedPage(app.page, () => app.press('PDF')), name);
}

test('shows, shares, prints and bills the same plan', () =>
  withApp(
    async (app) => {
      await openSchedule(app, [
        straight('8 mm', 1320, 94),
        straight('8 mm', 1320, 5),
        ...[5000, 4000, 3000].map((A) => straight('12 mm', A, 30)),
        straight('16 mm', 6100, 40, { mark: 'Lintel-A12' }),
      ]);
      await app.press('Cutting');
      await app.see('Fewest possible bars');
      await app.shot('cutting-order');
      await assertTidy(app);

      await app.press('Fe 500D');
      await app.press('Share order');
      await app.see('Order copied');
      const order = await app.page.evaluate('navigator.clipboard.readText()');
      // Nine stirrups to a bar; 5 + 4 + 3 fills one; and 6.1 m takes one.
      assert.match(
        order,
        /8 mm, Fe 500D: 11 bars of 12 m.*\n.*: 30 bars.*\n.*16 mm, Fe 500D: 40 bars.*\nTotal: 81 bars/,
      );

      await app.press('Cut and bent');
      const { name, content } = await downloaded(app.page, () => app.press('BVBS (.abs)'));
      assert.match(name, /\.abs$/);
      assert.equal(content.toString().match(/^BF2D@.*@gFe 500D@/gm).length, 6);
      await app.press('Close');

      await app.page.getByText('Cut 30 bars').scrollIntoViewIfNeeded();
      await app.shot('cutting-patterns');
      const pdf = await printed(app, 'cutting');
      assert.deepEqual(pdf.overflows, []);
      assert.match(pdf.text, /Total 81 .* Fewest possible/);
      assert.match(pdf.text, /9 × 1,320 mm for marks 1 \(94\), 2 \(5\)/);

      await app.press('Close');
      await app.press('Add to BOQ');
      await app.press('Bars to buy');
      await app.fill({ 'Project name': 'Garage' });
      await app.press('Create and add');
      await app.press('Open');
      await app.see('Rebar 16 mm, 12 m bars');
      await app.shot('cutting-boq');
      for (const bars of [11, 30, 40]) await app.see(new RegExp(`^${bars} bar`));
    },
    { permissions: ['clipboard-read', 'clipboard-write'] },
  ));

test('stays alive on a schedule of 2,000 marks, and prints the plan that it ends on', () =>
  withApp(
    async (app) => {
      const marks = Array.from({ length: 2000 }, (_, at) =>
        straight(at % 2 ? '12 mm' : '16 mm', 700 + ((at * 7919) % 1201) * 5, 1 + ((at * 613) % 4999)),
      );
      await openSchedule(app, marks);
      await app.press('Cutting');
      await app.page.getByRole('progressbar').waitFor();
      assert.ok(await app.control('Share order').isDisabled());
      await app.see('Bars to buy');
      await app.shot('cutting-working');
      await app.page.getByRole('progressbar').waitFor({ state: 'detached', timeout: 120_000 });
      await app.shot('cutting-large');
      const [, bars] = /: ([\d,]+) bars/.exec(await app.page.getByRole('heading', { name: /^12 mm: / }).innerText());
      await app.press('Steel');
      await app.press('Share');
      assert.ok((await printedPage(app.page, () => app.press('PDF'))).includes(`Cutting 12 mm: ${bars} bars of 12 m`));
    },
    { viewport: SCREENS.phone },
  ));
