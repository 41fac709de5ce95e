// Finds what a person would call broken on the screen that is showing: clipped or overlapping text, small targets, and axe's serious faults.
import assert from 'node:assert/strict';
import { source as axeSource } from 'axe-core';
import { SCREENS } from './browser';

/** Runs in the page. Text grows by `scale`, as it does with a phone's text size setting, and is put back afterwards. */
function findLayoutFaults(scale) {
  const faults = [];
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], svg');
  const ownText = (element) =>
    [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
  const texts = [...root.querySelectorAll('*')].filter(
    (element) => ownText(element).length && element.tagName !== 'OPTION' && shown(element),
  );
  const controls = [
    ...root.querySelectorAll('input, textarea, select, [role=button], [role=tab], [role=radio], [role=checkbox]'),
  ].filter(shown);
  const name = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;

  const before = [...texts, ...controls.filter((control) => 'placeholder' in control)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, css: element.style.cssText, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of before) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }

  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5)
      faults.push(`${name(control)} is only ${Math.round(width)} × ${Math.round(height)}`);
  }

  const boxes = texts.map((element) => {
    const box = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    const shortened = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
    if (!shortened && element.scrollWidth > element.clientWidth + 1 && style.display !== 'inline')
      faults.push(`${name(element)} overflows`);
    let scroller = element.parentElement;
    for (; scroller !== document.body; scroller = scroller.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(scroller);
      const frame = scroller.getBoundingClientRect();
      if (overflowX === 'hidden' && (box.right > frame.right + 1 || box.left < frame.left - 1))
        faults.push(`${name(element)} is clipped at the side`);
      if (overflowY === 'hidden' && (box.bottom > frame.bottom + 1 || box.top < frame.top - 1))
        faults.push(`${name(element)} is clipped above or below`);
      if (overflowX === 'auto' || overflowY === 'auto') break;
    }
    for (const node of ownText(element)) {
      for (const word of node.data.matchAll(/[A-Za-z]{4,14}\b|\d[\d,.]+\d/g)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (range.getClientRects().length > 1 && !shortened) faults.push(`"${word[0]}" is broken across lines`);
      }
    }
    return { element, box, scroller };
  });

  boxes.forEach((one, at) => {
    for (const other of boxes.slice(at + 1)) {
      if (
        one.scroller !== other.scroller ||
        one.element.contains(other.element) ||
        other.element.closest('[role=status]')
      )
        continue;
      const across = Math.min(one.box.right, other.box.right) - Math.max(one.box.left, other.box.left);
      const down = Math.min(one.box.bottom, other.box.bottom) - Math.max(one.box.top, other.box.top);
      if (across > 2 && down > 2) faults.push(`${name(one.element)} overlaps ${name(other.element)}`);
    }
  });

  for (const { element, css } of before) element.style.cssText = css;
  return [...new Set(faults)];
}

/** tsx wraps named functions in a helper that the page does not have. */
export const layoutFaults = (page, scale = 1): Promise<string[]> =>
  page.evaluate(`((__name) => (${findLayoutFaults})(${scale}))((same) => same)`);

async function accessFaults(page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axeSource);
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"], iframes: false })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}

/** Checks the showing screen on a small phone, a usual one and a tablet, with usual and large text. */
export async function assertTidy({ page }): Promise<void> {
  const original = page.viewportSize();
  const faults = [];
  for (const [name, size] of Object.entries(SCREENS)) {
    await page.setViewportSize(size);
    await page.waitForTimeout(400);
    for (const scale of [1, 1.3])
      faults.push(...(await layoutFaults(page, scale)).map((fault) => `${name}, text × ${scale}: ${fault}`));
  }
  await page.setViewportSize(original);
  await page.waitForTimeout(400);
  assert.deepEqual([...faults, ...(await accessFaults(page))], [], page.url());
}
