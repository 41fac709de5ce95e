// Keys, the caret and the focus, as a person uses them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withApp } from '../support/browser';

/** Types before what a field holds, with no time between the keys, and gives its text. */
async function typeAtStart({ page, field, fill }, label: string, held: string, keys: string): Promise<string> {
  await fill({ [label]: held });
  await page.keyboard.press('Home');
  await page.keyboard.type(keys);
  return field(label).inputValue();
}

test('a field in a sheet keeps its caret and every key', () =>
  withApp(async (app) => {
    const { page, press, fill } = app;
    await press('Slab');
    await fill({ Length: '6', Width: '4', Thickness: '0.15' });
    await press('Add to BOQ');
    assert.equal(await typeAtStart(app, 'Title', 'slab', 'Roof '), 'Roof slab');
    await fill({ 'Project name': 'Garage' });
    for (const name of ['Create and add', 'Open']) await press(name);

    await app.field('Tax %').fill('.');
    assert.equal(await page.getByText('Tax: Enter a number').count(), 0);
    await app.see('Tax: Enter a number');
    await fill({ 'Tax %': '.5' });

    await press('Markup');
    assert.equal(await typeAtStart(app, 'Markup', '.5', '12'), '12.5');
    assert.equal(await typeAtStart(app, 'Name of the tax', 'sales tax', 'State '), 'State sales tax');
  }));

test('a doubt brings its cure into sight, and takes no tap from the control under it', () =>
  withApp(async (app) => {
    const { page, press, field, control } = app;
    await press('Slab');
    await field('Length').click();
    await page.keyboard.type('4\n3\n150');
    await app.see('150 mm?');
    const [cure, key] = await Promise.all(['150 mm?', '+'].map((name) => control(name).boundingBox()));
    assert.ok(cure.y + cure.height <= key.y, 'The key bar covers the cure');
    await press('150 mm?');

    await control('Add void').scrollIntoViewIfNeeded();
    await field('Thickness').fill('15000');
    const { x, y } = await control('Add void').boundingBox();
    await page.mouse.click(x + 20, y + 20, { delay: 50 });
    await field('Void length').waitFor();
  }));

test('keys follow the user to a new row, and stop at another tab', () =>
  withApp(async (app) => {
    const { page, press, field } = app;
    await press('Settings');
    await field('Company name').fill('Ridge');
    await press('Calculators');
    await page.keyboard.type('sand');
    await press('Settings');
    assert.equal(await field('Company name').inputValue(), 'Ridge');

    await app.open('/custom/new');
    await field('Name').fill('Posts');
    await press('Add variable');
    await page.keyboard.type('gap');
    assert.equal(await field('Variable 3').inputValue(), 'gap');
  }));

test('a toast covers no key of the keypad, and its Undo goes with the next key', () =>
  withApp(async (app) => {
    const { press, control } = app;
    for (const key of ['Feet-inches', '1', '0', 'ft', '÷', '7', '×', '7', '=', 'Clear']) await press(key);
    await app.see('Tape cleared');
    await app.shot('keypad-toast');
    const [undo, top] = await Promise.all(['Undo', '1/2'].map((name) => control(name).boundingBox()));
    assert.ok(undo.y + undo.height <= top.y, 'The toast covers the keys');
    await press('3');
    await control('Undo').waitFor({ state: 'hidden' });
  }));
