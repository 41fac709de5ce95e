import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogue } from '@/calculators/catalogue';
import { assertTidy } from '@/tests/support/audit';
import { withApp } from '@/tests/support/browser';
import { fillTile, TILES } from '@/tests/support/tiles';

test('every tile gives a result, saves it, and reopens with the same result', () =>
  withApp(async (app) => {
    assert.deepEqual(
      Object.keys(TILES),
      catalogue().flatMap(({ title, searchOnly }) => (searchOnly ? [] : title)),
    );
    await assertTidy(app);
    const results = {};
    for (const [title, { after = [], result }] of Object.entries(TILES)) {
      await fillTile(app, title);
      for (const key of after) await app.press(key);
      results[title] = await app.total().textContent();
      assert.match(results[title], result);
      await assertTidy(app);
      await app.press('Save to project');
      await app.fill({ Title: `My ${title}` });
      if (title === 'Slab') await app.fill({ 'Project name': 'Everything' });
      await app.press(title === 'Slab' ? 'Create and save' : 'Everything');
      await app.see('Saved to Everything');
      await app.page.getByRole('dialog').waitFor({ state: 'detached' });
      await app.press('Back');
    }

    await app.open('/projects');
    await app.press('Everything');
    for (const title of Object.keys(TILES).reverse()) {
      await app.press(`My ${title}`);
      assert.equal(await app.total().textContent(), results[title]);
      await app.press('Back');
    }
  }));

test('the custom calculator editor is tidy with long names and an error', () =>
  withApp(async (app) => {
    await app.press('New calculator');
    await app.fill({ Name: 'Plaster for the north boundary wall and both of its returns', 'Formula 1': 'a*(b' });
    await app.see('is never closed');
    await assertTidy(app);
    await app.fill({ 'Formula 1': 'a*b' });
    await app.press('Save');
    await app.fill({ a: '999999999', b: '999999' });
    await assertTidy(app);
  }));

test('a length in feet is typed with the extra keys, and the next key moves on', () =>
  withApp(async (app) => {
    const { keyboard } = app.page;
    await app.press('Slab');
    await app.press('Metric');
    await app.field('Length').click();
    await keyboard.type('24');
    await app.page.getByRole('button', { name: 'ft', exact: true }).click();
    await keyboard.type('6');
    await app.press('space');
    await keyboard.type('1');
    await app.press('/');
    await keyboard.type('2\n10\n4');
    assert.equal(await app.field('Length').inputValue(), "24'6 1/2");
    await app.see(`= 24' 6 1/2"`);
    // 24.5417 × 10 × 4 ÷ 12 ÷ 27
    assert.match(await app.total().textContent(), /3\.03 yd³/);
    await app.shot('feet-and-inches');
  }));

test('a hidden shape follows the switch of units, and a product is typed with the key bar', () =>
  withApp(async (app) => {
    const { keyboard } = app.page;
    await fillTile(app, 'Shapes');
    for (const name of ['Circle', 'Metric', 'Rectangle']) await app.press(name);
    await app.field('Length').click();
    await keyboard.type('2');
    await app.press('×');
    await keyboard.type('6\n10');
    assert.match(await app.total().textContent(), /120\.00 ft²/);
    await assertTidy(app);
  }));
