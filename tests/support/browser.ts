// Serves dist/ on loopback and drives it in Chromium. Any console error, or request to another host, fails the run.
import assert from 'node:assert/strict';
import { existsSync, mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import sirv from 'sirv';
import { DOUBLE_TAP } from '@/constants/touch';

export const SCREENS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

/** Screenshots and reports land here, for a person to look at. */
const OUTPUT = 'test-output';

const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const found =
    process.env.CHROMIUM ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((folder) => names.map((name) => join(folder, name)))
      .find(existsSync);
  assert.ok(found, 'Install chromium, or set CHROMIUM to its path.');
  return found;
}

export const launchChromium = () => chromium.launch({ executablePath: findChromium(), args: QUIET });

/** Waits for as long as a tap on this control would be half of a double tap, as a person who means two taps does. */
async function outwaitDoubleTap(control) {
  await control.scrollIntoViewIfNeeded();
  const left = await control.evaluate((element, { ms, points }) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const last = window.lastClick;
    const near = last && Math.hypot(x + width / 2 - last.clientX, y + height / 2 - last.clientY) < 2 * points;
    return near ? last.timeStamp + ms - performance.now() : 0;
  }, DOUBLE_TAP);
  if (left > 0) await control.page().waitForTimeout(left);
}

function drive(page, origin) {
  const named = (role, name) => page.getByRole(role, { name, exact: true });
  const app = {
    page,
    origin,
    /** The control of this name that is on top: a sheet or dialog comes after the screen under it. */
    control: (name) =>
      ['button', 'tab', 'radio', 'checkbox']
        .map((role) => named(role, name))
        .reduce((all, one) => all.or(one))
        .last(),
    field: (label) => named('textbox', label).last(),
    /** Taps a locator. A bare `click()` can come so soon after the last that the app takes the two for a double tap. */
    async tap(control) {
      // A control that is replaced meanwhile is found again by the click.
      await outwaitDoubleTap(control).catch((error) => assert.match(error.message, /not attached/, error));
      await control.click();
    },
    press: (name) => app.tap(app.control(name)),
    /** Types into fields by label: `fill({ Length: '4' })`. */
    async fill(texts) {
      for (const [label, text] of Object.entries(texts)) await app.field(label).fill(text);
    },
    /** Chooses a field's unit. A wide field shows them all, and a narrow one has a button that steps through them. */
    async unit(label, symbol) {
      const toggle = named('radiogroup', `${label} unit`).last();
      const stepper = page
        .getByRole('button')
        .and(page.locator(`[aria-label^="${label} unit: "]`))
        .last();
      await stepper.or(toggle).first().waitFor();
      if (!(await stepper.count())) return app.tap(toggle.getByRole('radio', { name: symbol, exact: true }));
      for (let steps = 0; (await stepper.getAttribute('aria-label')) !== `${label} unit: ${symbol}`; steps++) {
        assert.ok(steps < 8, `${label} does not offer ${symbol}`);
        await app.tap(stepper);
      }
    },
    /** Scrolls the middle of the screen down by so many pixels. */
    async scroll(pixels) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, pixels);
    },
    /** Waits until this text is on show. */
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** The pinned result or grand total. */
    total: () => page.getByTestId('total').filter({ visible: true }).last(),
    async open(path = '/') {
      await page.goto(origin + path);
      await page.getByRole('heading').first().waitFor();
    },
    async shot(name) {
      await page.waitForTimeout(500);
      mkdirSync(OUTPUT, { recursive: true });
      await page.screenshot({ path: join(OUTPUT, `${name}.png`) });
    },
  };
  return app;
}

/** Runs `job` on a fresh install of the web build in `folder`. The other options go to the browser context. */
export async function withApp(job, { folder = process.env.DIST ?? 'dist', ...options } = {}) {
  assert.ok(existsSync(join(folder, 'index.html')), 'Run "npm run build" first.');
  const server = createServer(sirv(folder, { single: true }));
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const origin = `http://127.0.0.1:${server.address().port}`;
  const browser = await launchChromium();
  const faults = [];
  let app;
  try {
    const context = await browser.newContext({ viewport: SCREENS.small, locale: 'en-US', ...options });
    context.setDefaultTimeout(20_000);
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== origin,
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await context.addInitScript(
      `addEventListener('click', (event) => event.isTrusted && (window.lastClick = event), true)`,
    );
    const page = await context.newPage();
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(String(error)));
    app = drive(page, origin);
    await app.open();
    const result = await job(app);
    assert.deepEqual(faults, []);
    return result;
  } catch (error) {
    await app?.shot('failure').catch(() => undefined);
    if (faults.length) console.error(faults);
    throw error;
  } finally {
    await browser.close();
    server.close();
  }
}
