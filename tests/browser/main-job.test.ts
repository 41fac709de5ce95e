import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withApp } from '@/tests/support/browser';
import { downloaded, printedPage, readPdf, readSpreadsheet } from '@/tests/support/documents';

test('a slab is sized, saved, priced and sent as a branded bill', () =>
  withApp(async (app) => {
    const { page, press, fill, see } = app;
    await press('Settings');
    await fill({ 'Company name': 'Ridge & Sons', Footer: 'Payment within 30 days' });
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose logo')]);
    await chooser.setFiles('assets/icon.png');
    await see('Change logo');

    await press('Library');
    await press('Add');
    await fill({ Name: 'Cement bag', Unit: 'bag', 'Unit price': '9.50' });
    await press('Save');

    await press('Calculators');
    await press('Slab');
    await fill({ Length: '4', Width: '3', Thickness: '0.15' });
    assert.match(await app.total().innerText(), /12 bags/);
    await press('Save to project');
    await fill({ 'Project name': 'Garage' });
    await press('Create and save');
    await see('Saved to Garage');
    await press('Add to BOQ');
    await see('Total $114.00 · 2 unpriced');
    await press('Update in Garage');
    await see('Added to the BOQ of Garage');
    await press('Open');

    await press('Price them');
    await fill({ Rate: '40' });
    await press('Save rate');
    await page.getByRole('dialog', { name: 'Gravel' }).waitFor();
    await press('tonne');
    await fill({ Rate: '25' });
    await press('Save rate');
    await press('Add line');
    await fill({ Description: 'Labour', Quantity: '2', Unit: 'day', Rate: '150' });
    await press('Save line');
    await fill({ 'Tax %': '8.25' });
    await press('Edit project');
    await fill({ Client: 'Mill Lane Motors' });
    await press('Save');
    await app.control('Export').waitFor();

    // 114 + 0.792 × 40 + (1.584 × 1.5 t) × 25 + 300 = 505.08, and 8.25% of that is 41.67.
    await page.reload();
    await see('$546.75');
    await press('Calculations');
    assert.equal(await page.getByRole('button', { name: /^Slab.* m$/ }).count(), 1);
    await press('BOQ');
    await press('Export');

    const pdf = await readPdf(page.context().browser(), await printedPage(page, () => press('PDF')), 'main-job');
    assert.deepEqual([pdf.pages.length, pdf.images, pdf.overflows], [1, 1, []]);
    for (const part of [
      /Ridge & Sons/,
      /Mill Lane Motors/,
      /1 Cement 12 bag 9\.50 114\.00/,
      /2 Sand 0\.792 m³ 40\.00 31\.68/,
      /3 Gravel 2\.376 tonne 25\.00 59\.40/,
      /4 Labour 2 day 150\.00 300\.00/,
      /Subtotal \$505\.08/,
      /Tax \(8\.25%\) \$41\.67/,
      /Grand total\s+\$546\.75/i,
      /Payment within 30 days/,
      /Page 1 of 1/,
    ])
      assert.match(pdf.text, part);

    for (const format of ['Excel (.xlsx)', 'Excel 2003 (.xls)']) {
      const rows = readSpreadsheet(await downloaded(page, () => press(format))).BOQ;
      assert.deepEqual(rows.slice(rows.findIndex(([first]) => first === 'No')).slice(0, 8), [
        ['No', 'Description', 'Qty', 'Unit', 'Rate', 'Amount'],
        [1, 'Cement', 12, 'bag', 9.5, 114],
        [2, 'Sand', 0.792, 'm³', 40, 31.68],
        [3, 'Gravel', 2.376, 'tonne', 25, 59.4],
        [4, 'Labour', 2, 'day', 150, 300],
        ['', 'Subtotal', '', '', '', 505.08],
        ['', 'Tax', 8.25, '%', '', 41.67],
        ['', 'Grand total', '', '', '', 546.75],
      ]);
    }
  }));
