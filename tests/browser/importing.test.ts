import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { assertTidy } from '../support/audit';
import { withApp } from '../support/browser';
import { countEffort } from '../support/effort';
import { standardRows, workbookOf } from '../support/imports';

async function pick(app, content, tap = app.press) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), tap('Choose a file')]);
  await chooser.setFiles({
    name: 'Depot beams.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

const KG_PER_M = { H10: 0.617, H12: 0.888, H16: 1.58 };

const weightOf = (rows) => rows.slice(4).reduce((kg, row) => kg + (row[5] * row[6] * KG_PER_M[row[2]]) / 1000, 0);

test('40 marks go from a file to a checked tonnage in five taps, and one more takes them back', () =>
  withApp(async (app) => {
    const rows = standardRows(40);
    const ours = weightOf(rows);
    rows[10][6] += 300;
    const scripts = () =>
      app.page.evaluate('performance.getEntriesByType("resource").filter(({ name }) => name.endsWith(".js")).length');
    const { effort, tap } = countEffort(app);
    await tap('Bar schedule');
    await tap('Import schedule');
    const loaded = await scripts();
    await pick(app, workbookOf({ Sheet: rows }), tap);
    await app.see('1 stated length differs from ours.');
    assert.ok((await scripts()) > loaded, 'The spreadsheet library waits for the first file');
    await assertTidy(app);
    await tap('Add 40 marks');
    await app.see(`${ours.toLocaleString('en-US', { maximumFractionDigits: 1 })} kg`);
    await app.see(`As stated: ${(weightOf(rows) / 1000).toFixed(3)} tonnes`);
    // One more picks the file in the system's own list.
    assert.equal(effort.taps + 1, 5);

    await app.press('Undo');
    await app.control('Import schedule').waitFor();
  }));

test('a price list is refused or previewed, and the Library’s own sheet doubles nothing', () =>
  withApp(async (app) => {
    const { page, press, see } = app;
    await press('Library');
    await press('Import');
    await pick(app, readFileSync('assets/icon.png'));
    await see('No table can be read in this file');
    await assertTidy(app);
    await pick(app, Buffer.from('\ufeffName\tUnit\tPrice\r\nCement\tbag\t9.50\r\nBéton prêt\tm³\t140', 'utf16le'));
    await press('Save 2 materials');
    await see('Béton prêt');

    await press('Export');
    const [download] = await Promise.all([page.waitForEvent('download'), press('Excel (.xlsx)')]);
    await press('Close');
    await press('Import');
    await pick(app, readFileSync(await download.path()));
    await see('The Library has all these prices already.');
  }));
