import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withApp } from '@/tests/support/browser';

const SCREENS_SCRIPT = /\/screens-\w+\.js$/;

test('the later screens are fetched at the first touch, and then open without a connection', () =>
  withApp(async (app) => {
    const fetched: string[] = await app.page.evaluate(
      'performance.getEntriesByType("resource").map(({ name }) => name)',
    );
    assert.ok(!fetched.some((url) => SCREENS_SCRIPT.test(url)));

    const script = app.page.waitForEvent('requestfinished', (request) => SCREENS_SCRIPT.test(request.url()));
    await app.press('Slab');
    await script;
    await app.page.context().setOffline(true);
    await app.press('Add bars');
    await app.field('Lengthwise').waitFor();
  }));

test('a screen whose script could not be fetched says so, and can be tried again', () =>
  withApp(async (app) => {
    // A page of its own, since the failed request is an error in the console.
    const page = await app.page.context().newPage();
    await page.route(SCREENS_SCRIPT, (route) => route.abort());
    await page.goto(`${app.origin}/library`);
    await page.getByText('This screen could not be loaded').waitFor();
    await page.unroute(SCREENS_SCRIPT);
    await page.getByRole('button', { name: 'Try again' }).click();
    await page.getByText('Cement', { exact: true }).first().waitFor();
  }));
