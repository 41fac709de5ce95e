import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTidy } from '../support/audit';
import { withApp } from '../support/browser';
import { printedPage, readPdf } from '../support/documents';

const COMPANY = 'Apex Builders & Civil Engineering Contractors (Western Region) Private Limited';

async function chooseLogo(app, label, buffer) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(label)]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('settings and a logo are kept as they are changed, and head a bill', () =>
  withApp(async (app) => {
    const { page } = app;
    await app.press('Settings');
    await app.shot('settings');
    for (const name of ['₹', 'Letter']) await app.press(name);
    await app.fill({ 'Company name': COMPANY, 'Contact lines': '12 Station Road\nPune', Footer: 'Valid for 30 days' });
    await chooseLogo(app, 'Choose logo', Buffer.from('not a picture'));
    await app.see('That picture could not be read');
    await chooseLogo(app, 'Choose logo', await page.screenshot());
    await app.control('Remove logo').waitFor();
    await page.reload();
    assert.equal(await app.field('Company name').inputValue(), COMPANY);
    await app.control('Remove logo').scrollIntoViewIfNeeded();
    await app.shot('settings-logo');
    await assertTidy(app);

    await app.press('Projects');
    await app.press('Create');
    await app.fill({ 'Project name': 'Garage' });
    for (const name of ['Create project', 'BOQ', 'Add line']) await app.press(name);
    await app.fill({ Description: 'Labour', Quantity: '100', Rate: '1234.5' });
    for (const name of ['Save line', 'Add line']) await app.press(name);
    await app.fill({ Description: 'Pump', Quantity: '1' });
    for (const name of ['Save line', 'Export']) await app.press(name);
    await app.see('The total leaves out 1 unpriced line.');
    await app.shot('export');
    await assertTidy(app);

    const html = await printedPage(page, () => app.press('PDF'));
    const png = Buffer.from(/base64,([^"]+)/.exec(html)[1], 'base64');
    assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20)], [338, 600], 'a 360 × 640 logo is scaled to 600');
    const pdf = await readPdf(page.context().browser(), html, 'letterhead');
    assert.deepEqual([pdf.points, pdf.images, pdf.overflows], [[612, 792], 1, []]);
    for (const text of ['Apex Builders &', '12 Station Road', 'Valid for 30 days', 'Grand total ₹1,23,450.00'])
      assert.ok(pdf.text.includes(text), text);
  }));

test('a material is added, found, edited and deleted, and a built-in density is reset', () =>
  withApp(async (app) => {
    const { page } = app;
    const name = 'Ordinary Portland cement, grade 53, delivered to site and stacked under cover';
    const confirm = (label) => page.getByTestId('confirm').getByRole('button', { name: label }).click();
    await app.press('Library');
    await app.shot('library-fresh');
    await app.press('Add');
    await app.fill({ Name: name, 'Unit price': '999999999.99' });
    await app.press('tonne');
    await app.shot('material');
    await assertTidy(app);
    await app.press('Save');
    await app.see('$999,999,999.99');
    await app.shot('library');
    await assertTidy(app);

    await app.press('Cement');
    await app.fill({ Density: '1500' });
    await app.press('Save');
    await app.see(/^No price · .*1,500 kg\/m³$/);
    await app.press('Cement');
    await app.press('Reset');
    await confirm('Reset');
    await app.see('1,440 kg/m³');

    await app.fill({ 'Search materials': 'portland' });
    await app.control('Sand').waitFor({ state: 'detached' });
    await app.press(name);
    await app.fill({ 'Unit price': '9.5' });
    await app.press('Save');
    await app.see('$9.50');
    await app.press(name);
    await app.press('Delete');
    await confirm('Delete');
    await app.see('No material matches');
  }));
