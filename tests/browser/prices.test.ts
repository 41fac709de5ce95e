import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DOUBLE_TAP } from '@/constants/touch';
import { assertTidy } from '@/tests/support/audit';
import { FRESH_BASIS } from '@/calculators/basis';
import { editJob } from '@/calculators/job/editJob';
import { withApp } from '@/tests/support/browser';
import { HOUSE } from '@/tests/support/pourJobs';
import { member, membersOf, openPour, stateOf } from '@/tests/support/pours';

const BARS = { bottom: '3-16', top: '2-12', stirrups: '8@150' };

async function billHouse(app, name, first) {
  await openPour(
    app,
    'slab',
    editJob(
      stateOf([...membersOf(HOUSE), member('beam', ['4', '230', '450'], { bars: BARS })]),
      FRESH_BASIS,
      (job) => ({ ...job }),
    ),
  );
  await app.press('Add to BOQ');
  if (!first) await app.press('New project');
  await app.fill({ 'Project name': name });
  await app.press('Create and add');
  await app.press('Open');
  await app.see('Grand total');
}

test('a house asks once for each goods, and a second house asks for nothing', () =>
  withApp(async (app) => {
    await billHouse(app, 'First house', true);
    await app.press('Price them');
    const prompts = { Cement: '390', Sand: '1800', Gravel: '1400', Rebar: '68' };
    for (const [goods, Rate] of Object.entries(prompts)) {
      await app.page.getByRole('dialog', { name: goods, exact: true }).waitFor();
      assert.equal(await app.field('Rate').inputValue(), '');
      await app.fill({ Rate });
      if (goods === 'Rebar') await assertTidy(app);
      // The last sheet's button stood in the same place.
      await app.page.waitForTimeout(DOUBLE_TAP.ms);
      await app.control('Save rate').dblclick({ delay: 40 });
    }
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    assert.equal(await app.page.getByText(/unpriced/).count(), 0);
    await assertTidy(app);
    const total = await app.total().innerText();

    await billHouse(app, 'Second house', false);
    assert.equal(await app.total().innerText(), total);
    await app.see('Library price');
  }));
