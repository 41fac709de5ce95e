import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withApp } from '@/tests/support/browser';
import { comesInSight } from '@/tests/support/effort';

/** Two touches on one spot, 100 ms apart by their own clock, however busy the page is. */
async function doubleTap({ page, control }, name) {
  await control(name).scrollIntoViewIfNeeded();
  await comesInSight(control(name));
  await page.waitForTimeout(600);
  const { x, y, width, height } = await control(name).boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
  const first = Date.now();
  for (const at of [first, first + 100]) {
    await page.waitForTimeout(at - Date.now());
    for (const type of ['mousePressed', 'mouseReleased'])
      await session.send('Input.dispatchMouseEvent', { ...touch, type, timestamp: at / 1000 });
  }
  await page.waitForTimeout(800);
}

test('a double tap acts once, except on the keypad', () =>
  withApp(async (app) => {
    const { page, press, fill, see } = app;
    await press('Slab');
    await fill({ Length: '4', Width: '3', Thickness: '0.15' });
    for (const name of ['Duplicate', 'Duplicate']) await press(name);
    await doubleTap(app, 'Remove');
    await app.total().filter({ hasText: '3.60 m³' }).waitFor();

    await press('Add to BOQ');
    await fill({ 'Project name': 'Garage' });
    for (const name of ['Create and add', 'Open', 'Price them']) await press(name);
    await fill({ Rate: '9' });
    await doubleTap(app, 'Save rate');
    await page.getByRole('dialog', { name: 'Sand' }).waitFor();
    await press('Close');

    await press('Add line');
    await fill({ Description: 'Labour', Quantity: '2', Rate: '150' });
    await doubleTap(app, 'Save line');
    await see('Labour');
    assert.equal(await page.getByRole('dialog').count(), 0);

    let downloads = 0;
    page.on('download', () => downloads++);
    await app.open('/settings');
    await doubleTap(app, /^Back up/);
    assert.equal(downloads, 1);

    await app.open('/calculator/feetInches');
    await doubleTap(app, '5');
    assert.match(await app.total().innerText(), /55/);
  }));
