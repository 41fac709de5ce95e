// Works the app as a thumb does, and counts what that takes.
import assert from 'node:assert/strict';

/** How many presses of the Next key lead from the focused field to this one, or -1 where they do not. */
const nextKeysTo = (field) =>
  field.evaluate((target) => {
    const inputs = [...document.querySelectorAll('input, textarea')];
    const [from, to] = [inputs.indexOf(document.activeElement!), inputs.indexOf(target)];
    const leads = inputs.slice(from, to).every((input) => input.getAttribute('enterkeyhint') === 'next');
    return from >= 0 && to >= from && leads ? to - from : -1;
  });

const inSight = (control) =>
  control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

/** Waits, since a sheet may still be sliding in, or a form scrolling to its place. */
export async function comesInSight(control, tries = 50) {
  while (tries-- > 0 && !(await inSight(control))) await control.page().waitForTimeout(100);
  return inSight(control);
}

const mustErase = (field) =>
  field.evaluate(({ value, selectionStart, selectionEnd }) => selectionEnd - selectionStart < value.length);

export function countEffort(app) {
  const { keyboard } = app.page;
  /** `scrolls` are taps on something out of sight, and `erased` are fields whose old text had to be rubbed out. */
  const effort = { taps: 0, fields: 0, nextKeys: 0, scrolls: 0, erased: 0 };

  async function tap(target) {
    const control = typeof target === 'string' ? app.control(target) : target;
    if (!(await comesInSight(control, 8))) effort.scrolls++;
    effort.taps++;
    await app.tap(control);
  }

  async function next() {
    effort.nextKeys++;
    await keyboard.press('Enter');
  }

  async function type(texts: Record<string, string>) {
    for (const [label, text] of Object.entries(texts)) {
      const field = app.field(label);
      await field.waitFor();
      await app.page.waitForTimeout(50);
      const keys = await nextKeysTo(field);
      if (keys < 0) await tap(field);
      for (let key = 0; key < keys; key++) await next();
      if (await mustErase(field)) {
        effort.erased++;
        await keyboard.press('ControlOrMeta+a');
      }
      effort.fields++;
      await keyboard.insertText(text);
      assert.equal(await field.inputValue(), text, label);
    }
  }

  return { effort, tap, next, type };
}
