import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { assertTidy } from '../support/audit';
import { withApp } from '../support/browser';
import { printedPage, readPdf } from '../support/documents';
import { GARAGE, HOUSE } from '../support/pourJobs';
import { manyMembers, member, openPour, stateOf } from '../support/pours';

async function typeJob(app, job) {
  for (const [at, [Name, shape, sizes, more]] of job.entries()) {
    // The second member is added at once, because a member gets a mix of its own only among others.
    if (at === 0) await app.press('Add member');
    if (at < 2) await app.page.getByRole('button', { name: new RegExp(`^\\w+ ${at + 1}$`) }).click();
    else await app.press(more?.void ? 'Add void' : 'Add member');
    await app.press(MEMBER_SHAPES[shape].title);
    for (const [place, size] of sizes.entries()) await app.fill({ [MEMBER_SHAPES[shape].fields[place].label]: size });
    await app.fill({ Name, ...(more?.count && { Count: more.count }) });
    if (more?.mix) await app.fill({ 'Own mix': more.mix });
  }
}

const totalShows = (app, text) => app.total().filter({ hasText: text }).waitFor();

async function pourSheet(app, name) {
  const html = await printedPage(app.page, () => app.press('Pour sheet'));
  const pdf = await readPdf(app.page.context().browser(), html, name);
  assert.deepEqual(pdf.overflows, []);
  return pdf;
}

function assertHolds(text, parts) {
  for (const part of parts) assert.ok(text.includes(part), `"${part}" is missing from:\n${text}`);
}

test('a slab takes one tap and three numbers, with its answer in sight on a small phone', () =>
  withApp(async (app) => {
    await app.press('Slab');
    const { y, height } = await app.field('Thickness').boundingBox();
    assert.ok(y + height / 2 < (await app.control('Add to BOQ').boundingBox()).y, 'Thickness shows without scrolling');
    await app.field('Length').click();
    for (const size of ['4', '3', '0.15']) {
      await app.page.keyboard.type(size);
      await app.page.keyboard.press('Enter');
    }
    await totalShows(app, /1\.80 m³.*12 bags.*0\.792 m³.*1\.584 m³/);
    await assertTidy(app);
    await app.press('My mixes');
    await app.field('Mix name').waitFor();
    await assertTidy(app);
  }));

test('the garage, in feet and inches, ends in an order for 13 yd³', () =>
  withApp(
    async (app) => {
      await app.press('Slab');
      await app.press('Metric');
      await typeJob(app, GARAGE);
      await app.press('Ready-mix');
      await app.press('10%');
      await totalShows(app, /order\s*13 yd³.*11\.691 yd³.*2 trucks/i);
      await assertTidy(app);

      await app.page.reload();
      await totalShows(app, /order\s*13 yd³/i);
      await app.press('Share order');
      await app.see('Order copied');
      assert.match(await app.page.evaluate('navigator.clipboard.readText()'), /Ready-mix concrete: 13 yd³/);

      const { text } = await pourSheet(app, 'pour-garage');
      assertHolds(text, [`24' 6" × 22' 0" × 4"`, '24.5 × 22 × 0.33333 = 179.667 ft³', '11.691 yd³ × (1 + 10%)']);
      assert.doesNotMatch(text, /dry/i);
    },
    { permissions: ['clipboard-read', 'clipboard-write'] },
  ));

test('the house takes 634 bags in three BOQ lines, which follow an edit', () =>
  withApp(async (app) => {
    await app.press('Footing');
    await app.press('M20');
    await app.press('3%');
    await typeJob(app, HOUSE);
    await totalShows(app, /84\.899 m³.*634 bags/);

    const { text, pages } = await pourSheet(app, 'pour-house');
    assertHolds(text, [...HOUSE.map(([name]) => name), '634 bags', '134.666 m³', 'M7.5 (1:4:8)', 'Working']);
    assert.match(pages.at(-1), new RegExp(`Page ${pages.length} of ${pages.length}`));

    await app.press('Add to BOQ');
    await app.fill({ Title: 'Frame', 'Project name': 'House' });
    await app.press('Create and add');
    await app.press('Open');
    const lines = app.page.getByTestId('boq-line');
    await lines.filter({ hasText: /Cement634 bag/ }).waitFor();
    assert.equal(await lines.count(), 3);

    await app.page.getByRole('tab', { name: 'Calculations' }).click();
    await app.press('Frame');
    await app.press('Show all');
    await app.press('Stub columns');
    // 16 more stubs are 1.9872 m³, or 16.5 bags more than the 633.65.
    await app.fill({ Count: '32' });
    await app.press('Save to project');
    await app.press('Update it and its 3 BOQ lines');
    await app.press('Open');
    await lines.filter({ hasText: /Cement651 bag/ }).waitFor();
    assert.equal(await lines.count(), 3);
  }));

test('a full pour with long names and large sizes stays tidy, and refuses a 501st member', () =>
  withApp(async (app) => {
    const name = 'Raft under the <east> wing & lift pit, second pour after the construction joint';
    const raft = member('slopedFooting', ['120.5', '95.25', '10', '8', '1.5', '2'], {
      name,
      count: '12',
      mix: '1:2.25:3.75',
    });
    await openPour(
      app,
      'slab',
      stateOf([raft, ...manyMembers(499)], { formwork: 'yes', 'buyingUnit:metric': 'shortTon' }),
    );
    await app.press('More');
    await assertTidy(app);
    await app.press('Add member');
    await app.see('A pour holds at most 500 members');

    await app.press('Show all');
    await app.see('Tap one to edit it');
    assert.ok((await app.page.getByRole('button').count()) < 150, 'the list is virtualised');
    await assertTidy(app);
    await app.press('Back');

    await app.press('Show the working');
    await app.see('Volumes, sizes in m');
    await assertTidy(app);
    assertHolds((await pourSheet(app, 'pour-full')).text, ['<east> wing', 'Formwork area']);
  }));
