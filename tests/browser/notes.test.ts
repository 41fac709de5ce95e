import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTidy } from '@/tests/support/audit';
import { withApp } from '@/tests/support/browser';

async function newNote(app) {
  await app.open('/projects/new');
  await app.fill({ 'Project name': 'Garage' });
  await app.press('Create project');
  await app.press('Notes');
  await app.press('New note');
  return app.page.frameLocator('iframe[title="Note editor"]').getByRole('textbox', { name: 'Note' });
}

test('a note keeps its heading, bold, list and ticks without being asked', () =>
  withApp(async (app) => {
    const { keyboard } = app.page;
    const note = await newNote(app);
    const format = async (name) => {
      await app.press(name);
      await app.page.getByRole('checkbox', { name, checked: true }).waitFor();
    };
    await note.click();
    await keyboard.type('Pour day');
    await format('Heading');
    await keyboard.press('Enter');
    await format('Bold');
    await keyboard.type('Start at six');
    await keyboard.press('Enter');
    await keyboard.type('Oil the forms');
    await format('Checklist');
    await keyboard.type('\nBook the pump');
    await note
      .locator('li')
      .first()
      .click({ position: { x: 20, y: 24 } });
    await keyboard.type('\n\nGate code');
    await format('Bullets');
    await app.shot('note');
    await assertTidy(app);
    await app.press('Back');
    await app.see('1 of 2 ticked');
    await assertTidy(app);

    await app.page.reload();
    await app.press('Pour day');
    await note.locator('h2', { hasText: 'Pour day' }).waitFor();
    assert.equal(await note.locator('b').first().textContent(), 'Start at six');
    assert.deepEqual(
      await note.locator('li').evaluateAll((items) => items.map((item) => [item.textContent, item.dataset.tick ?? ''])),
      [
        ['Oil the forms', 'done'],
        ['Book the pump', 'open'],
        ['Gate code', ''],
      ],
    );
  }));

test('a stored note runs no script and fetches nothing', () =>
  withApp(async (app) => {
    const note = await newNote(app);
    await note.click();
    const markup = `Safe<img src='${app.origin}/picture.png' onerror='document.body.id=1'><script>document.body.id=1</script>`;
    // The store knows each text's length, so the markup takes the place of as many letters.
    const filler = 'x'.repeat(markup.length);
    await app.page.keyboard.insertText(filler);
    await app.press('Back');
    await app.control(/^xxx/).waitFor();
    // Once reloaded, the app has no waiting write that would go over the planted note.
    await app.page.reload();
    await app.control(/^xxx/).waitFor();
    await app.page.evaluate(
      ([letters, html]) => {
        for (const [key, value] of Object.entries(localStorage))
          localStorage.setItem(key, value.replace(letters, html));
      },
      [filler, markup],
    );
    const requests = [];
    app.page.on('request', (request) => requests.push(request.url()));
    await app.page.reload();
    await app.press(/^Safe/);
    await note.getByText('Safe').waitFor();
    assert.deepEqual(
      await note.evaluate((content) => [
        content.textContent,
        content.querySelectorAll('img, script').length,
        document.body.id,
      ]),
      ['Safe', 0, ''],
    );
    assert.ok(!requests.some((url) => url.includes('picture')));
  }));

test('a line is ticked and unticked from the keyboard', () =>
  withApp(async (app) => {
    const note = await newNote(app);
    await note.click();
    await app.page.keyboard.type('Oil the forms');
    for (const [tick, checked] of [
      ['done', true],
      ['open', false],
    ]) {
      await app.page.getByRole('checkbox', { name: 'Tick' }).press('Enter');
      await note.locator(`li[data-tick=${tick}]`, { hasText: 'Oil the forms' }).waitFor();
      await app.page.getByRole('checkbox', { name: 'Tick', checked }).waitFor();
    }
    await app.shot('note-tick');
  }));

/** How each run of text looks, and what stands before each item. */
const looksOf = (note) =>
  note.evaluate((content) => {
    const texts = document.createTreeWalker(content, NodeFilter.SHOW_TEXT);
    const letters = [];
    while (texts.nextNode()) {
      const { data, parentElement } = texts.currentNode;
      const { fontSize, fontWeight, color, textDecorationLine } = getComputedStyle(parentElement);
      for (const letter of data.trim()) letters.push([letter, fontSize, fontWeight, color, textDecorationLine].join());
    }
    return [letters, [...content.querySelectorAll('li')].map((item) => item.dataset.tick ?? 'bullet')];
  });

test('a note looks the same after a restart, whatever was joined or unbolded', () =>
  withApp(async (app) => {
    const { keyboard } = app.page;
    const note = await newNote(app);
    const format = async (name) => {
      await app.press(name);
      await app.page.getByRole('checkbox', { name, checked: true }).waitFor();
    };
    await format('Checklist');
    await app.page.waitForTimeout(200);
    await keyboard.type('Cubes\n\nPlain\nJoined');
    await format('Heading');
    await keyboard.press('Home');
    await keyboard.press('Backspace');
    await keyboard.press('End');
    await keyboard.type('\nTitle');
    await format('Heading');
    await keyboard.press('Shift+ArrowLeft');
    await keyboard.press('Control+b');
    await keyboard.press('Shift+ArrowLeft');
    await app.press('Bold');
    const shown = await looksOf(note);
    assert.deepEqual(shown[1], ['open']);
    await app.press('Back');
    await app.see('0 of 1 ticked');

    await app.page.reload();
    await app.press('Cubes');
    await note.getByText('Cubes').waitFor();
    assert.deepEqual(await looksOf(note), shown);
  }));
