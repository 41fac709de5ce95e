import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { quoteOf } from '@/functions/quote/quote';
import { assertTidy } from '../support/audit';
import { withApp } from '../support/browser';
import { downloaded, printedPage, readPdf, readSpreadsheet, withoutResults } from '../support/documents';
import { countEffort } from '../support/effort';
import { anyProject, expectedCents } from '../support/quotes';
import { billOf, documentsOf, fileOf } from '../support/reports';

const amountIn = (rows, label: string): number => rows.find((row) => row[1] === label)[5];

for (const format of ['xls', 'xlsx'] as const) {
  test(`LibreOffice works out every kind of quote in an .${format} to the cent`, () => {
    const projects = fc.sample(anyProject, { seed: 12, numRuns: 60 });
    const workbooks = projects.map((project) => documentsOf({ quote: quoteOf(project, [], '.') }).workbook());
    // Its second line is priced in the spreadsheet, as a supplier would.
    const [filled] = billOf([
      { quantity: 2, rate: 10 },
      { quantity: 3, rate: 0 },
    ]).workbook().worksheets;
    const rows = [filled.rows[0], filled.rows[1]().with(4, 7.5)];
    const worksheets = [
      ...workbooks.map(({ worksheets: [bill] }, at) => ({ ...bill, name: `Q${at}` })),
      { ...filled, rows },
    ];
    const read = readSpreadsheet(withoutResults(fileOf(format, { ...workbooks[0], subject: 'Sample', worksheets })));

    projects.forEach((project, at) => {
      const { subtotal, tax, total } = expectedCents(project);
      const cents = ['Subtotal', 'GST', 'Grand total'].map((label) =>
        BigInt(Math.round(100 * amountIn(read[`Q${at}`], label))),
      );
      assert.deepEqual(cents, [subtotal, tax, total], `quote ${at}`);
    });
    assert.equal(amountIn(read.BOQ, 'Grand total'), 50.15);
  });
}

test('a slab becomes revision A, and its changes reach a shared revision B in 15 taps', () =>
  withApp(async (app) => {
    const { page, press, fill, see } = app;
    const pressAll = async (...names: string[]) => {
      for (const name of names) await press(name);
    };
    const look = async (name: string) => {
      await app.shot(`quote-${name}`);
      await assertTidy(app);
    };
    const pdf = async (name: string, tap = press) =>
      readPdf(page.context().browser(), await printedPage(page, () => tap('PDF')), name);

    await press('Slab');
    await fill({ Length: '6', Width: '4', Thickness: '0.15' });
    await press('Add to BOQ');
    await fill({ 'Project name': 'Garage' });
    await pressAll('Create and add', 'Open', 'Price them');
    for (const [name, Rate] of Object.entries({ Cement: '9.50', Sand: '42', Gravel: '38' })) {
      await page.getByRole('dialog', { name }).waitFor();
      await fill({ Rate });
      await press('Save rate');
    }
    await press('Add line');
    await fill({ Description: 'Placing and finishing', Quantity: '16', Unit: 'hour', Rate: '55' });
    await pressAll('Save line', 'Markup');
    await fill({ Markup: '15', Discount: '2.5', Tax: '8.25', 'Name of the tax': 'Sales tax' });
    await look('markup');
    await pressAll('Done', 'Sections', 'Foundation');
    await app.tap(page.getByRole('checkbox').first());
    await press('Done');
    await fill({ 'New section': 'Labour' });
    await pressAll('Add section', 'Placing and finishing', 'Exempt from Sales tax');
    await look('section');
    await pressAll('Done', 'Close', 'Summary');
    await look('summary');
    await pressAll('Close', 'Export');
    await fill({ 'Company name': 'Ridge Concrete' });
    await pressAll('Client’s copy', 'Quotation', 'Print');
    await fill({ Number: 'Q-101', 'Days valid': '30', Terms: 'Half on signing.' });
    await look('copy');
    await pressAll('Done', 'Issue as revision A');
    // 23 × 10.93 + 1.584 × 48.30 + 3.168 × 43.70 = 466.34, and 16 × 63.25 = 1,012. Less 36.96, plus 37.51 of tax.
    await page.getByRole('dialog', { name: 'Revision A' }).getByText('$1,478.89').waitFor();
    const first = await pdf('quote-A');
    assert.match(
      first.text,
      /Foundation total 466\.34.*Subtotal \$1,478\.34.*Grand total \$1,478\.89.*Half on signing/s,
    );
    await press('Close');

    const { effort, tap, type } = countEffort(app);
    await tap('Calculations');
    await tap('Slab 6 m × 4 m × 0.15 m');
    await type({ Thickness: '0.2' });
    for (const name of ['Save to project', 'Update in Garage', 'Back', 'BOQ', 'Cement']) await tap(name);
    await type({ Rate: '10' });
    for (const name of ['Save line', 'Export', 'Issue as revision B']) await tap(name);
    await page.getByRole('dialog', { name: 'Revision B' }).waitFor();
    const second = await pdf('quote-B', tap);
    console.log('From revision A to a shared B:', effort);
    assert.ok(effort.taps <= 15, `${effort.taps} taps`);

    // 31 × 11.50 + 2.112 × 48.30 + 4.224 × 43.70 = 643.10. With the labour, less 41.38, plus 51.73 of tax.
    assert.match(
      second.text,
      /Grand total \$1,665\.45.*Changes from revision A.*23 bags at \$10\.93 31 bags at \$11\.50/s,
    );
    assert.doesNotMatch(second.text, /9\.50|10\.00|55\.00|markup|cost/i);
    assert.deepEqual(second.overflows, []);
    const workbook = await downloaded(page, () => press('Excel (.xlsx)'));
    assert.equal(amountIn(readSpreadsheet(withoutResults(workbook)).BOQ, 'Grand total'), 1665.45);
    await look('revision');
    await pressAll('Close');
    await see('$1,665.45');
    await look('boq');
    await pressAll('Export', 'Revision A');
    await page.getByRole('dialog', { name: 'Revision A' }).waitFor();
    assert.equal((await pdf('quote-A')).text, first.text);
  }));
