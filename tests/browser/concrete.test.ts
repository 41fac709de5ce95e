import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { assertTidy } from '../support/audit';
import { withApp } from '../support/browser';
import { printedPage, readPdf } from '../support/documents';
import { comesInSight } from '../support/effort';
import { GARAGE, HOUSE } from '../support/pourJobs';
import { manyMembers, member, openPour, stateOf } from '../support/pours';

/** Starts on the first member's tile, and ends on the Concrete view. */
async function typeJob(app, job) {
  for (const [at, [Name, shape, sizes, more]] of job.entries()) {
    if (more?.void) {
      await app.press('Add void');
      await app.fill({ 'Void length': sizes[0], 'Void width': sizes[1], 'Void name': Name });
      continue;
    }
    if (at > 0) for (const control of ['Add member', MEMBER_SHAPES[shape].title]) await app.press(control);
    for (const [place, size] of sizes.entries()) await app.fill({ [MEMBER_SHAPES[shape].fields[place].label]: size });
    await app.fill({ Name, ...(more?.count && { Count: more.count }) });
    if (more?.mix && at > 0) await app.fill({ 'Own mix': more.mix });
  }
  // A member gets a mix of its own only among others.
  const [[first, , , more]] = job;
  if (more?.mix) {
    for (const control of ['Done', first]) await app.press(control);
    await app.fill({ 'Own mix': more.mix });
  }
  for (const control of ['Done', 'Concrete']) await app.press(control);
}

const totalShows = (app, text) => app.total().filter({ hasText: text }).waitFor();

async function pourReport(app, name, answers = []) {
  const html = await printedPage(app.page, async () => {
    for (const control of ['Pour sheet', ...answers]) await app.press(control);
  });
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
    assert.ok(y + height < (await app.control('Add to BOQ').boundingBox()).y, 'Thickness shows without scrolling');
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
      for (const control of ['Concrete', 'Share order', 'Go back']) await app.press(control);
      await app.fill({ Grade: '4000 psi' });
      await app.press('Share order');
      await app.see('Order copied');
      assert.match(
        await app.page.evaluate('navigator.clipboard.readText()'),
        /Date: .*Ready-mix concrete 4000 psi: 13 yd³ \(1 load of 10 yd³ and 1 of 3 yd³\)/s,
      );

      const { text } = await pourReport(app, 'pour-garage');
      assertHolds(text, [`24' 6" × 22' 0" × 4"`, '24.5 × 22 × 0.33333 = 179.667 ft³', '11.691 yd³ × (1 + 10%)']);
      assert.doesNotMatch(text, /dry/i);
    },
    { permissions: ['clipboard-read', 'clipboard-write'] },
  ));

test('the house takes 634 bags in three BOQ lines, which follow an edit', () =>
  withApp(async (app) => {
    await app.press('Footing');
    await app.field('Length').waitFor();
    await app.scroll(500);
    await app.press('M20');
    await app.press('3%');
    await typeJob(app, HOUSE);
    await totalShows(app, /84\.899 m³.*634 bags/);

    const { text, pages } = await pourReport(app, 'pour-house');
    assertHolds(text, [...HOUSE.map(([name]) => name), '634 bags', '134.666 m³', 'M7.5 (1:4:8)', 'Working']);
    assert.match(pages.at(-1), new RegExp(`Page ${pages.length} of ${pages.length}`));

    await app.press('Add to BOQ');
    await app.fill({ Title: 'Frame', 'Project name': 'House' });
    await app.page.waitForTimeout(1000);
    const sheet = await app.page.getByRole('dialog').boundingBox();
    assert.ok(Math.abs(sheet.y + sheet.height - 640) <= 1, 'The sheet stands on the foot of the screen');
    await app.press('Create and add');
    await app.press('Open');
    const lines = app.page.getByTestId('boq-line');
    await lines.filter({ hasText: /Cement634 bag/ }).waitFor();
    assert.equal(await lines.count(), 3);

    await app.page.getByRole('tab', { name: 'Calculations' }).click();
    await app.press('Frame');
    const rows = app.page.getByRole('button', { name: /^(Blinding|Pad|Stub|Long plinth)/ });
    const [sixth, add] = await Promise.all([rows.nth(5).boundingBox(), app.control('Add member').boundingBox()]);
    assert.ok(sixth.y + sixth.height <= add.y + 1, 'six members are in sight');
    await app.press('Stub columns');
    // 16 more stubs are 1.9872 m³, or 16.5 bags more than the 633.65.
    await app.fill({ Count: '32' });
    await app.press('Done');
    await app.press('Save to project');
    await app.press('Update in House');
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
    assert.ok((await app.page.getByRole('button').count()) < 150, 'the list is virtualised');
    await assertTidy(app);

    await app.press('Add member');
    await assertTidy(app);
    await app.press('Beam');
    await app.see('A job holds at most 500 members');
    for (const control of ['Back', name, 'Add void']) await app.press(control);
    await app.fill({ 'Void length': '2', 'Void width': '2' });
    await assertTidy(app);

    for (const control of ['Done', 'Concrete', 'More']) await app.press(control);
    await assertTidy(app);
    await app.press('Show the working');
    await app.see('Volumes, sizes in m');
    await assertTidy(app);
    assertHolds((await pourReport(app, 'pour-full', ['Keep as typed'])).text, ['<east> wing', 'Formwork area']);
  }));

test('a member that joins a long list comes into sight', () =>
  withApp(async (app) => {
    await openPour(app, 'slab', stateOf(manyMembers(40)));
    for (const control of ['Add member', 'Beam']) await app.press(control);
    await app.fill({ Name: 'Lintel' });
    await app.press('Done');
    await app.control('Lintel').waitFor();
    assert.ok(await comesInSight(app.control('Lintel')));
  }));

test('the browser’s Back closes one page at a time, and then leaves the job', () =>
  withApp(async (app) => {
    const heading = (name) => app.page.getByRole('heading', { name, exact: true }).waitFor();
    await app.press('Slab');
    await app.fill({ Length: '4', Width: '3', Thickness: '0.15' });
    for (const control of ['Duplicate', 'Add bars']) await app.press(control);
    await heading('Reinforcement');
    for (const name of ['Slab 2', '2 members']) {
      await app.page.goBack();
      await heading(name);
      await app.page.waitForURL(/calculator\/slab/);
    }
    await app.page.goBack();
    await heading('Calculators');
  }));
