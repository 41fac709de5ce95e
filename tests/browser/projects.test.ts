import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTidy } from '@/tests/support/audit';
import { withApp } from '@/tests/support/browser';
import { comesInSight } from '@/tests/support/effort';

const NAME = 'Two-storey house and boundary wall on the old mill road';

test('each project screen is tidy with long names and large amounts', () =>
  withApp(async (app) => {
    const { page, press, fill, see } = app;
    const look = async (name) => {
      await app.shot(`projects-${name}`);
      await assertTidy(app);
    };
    await press('Settings');
    await press('₹');
    await press('Library');
    for (const [Name, Unit] of [
      ['River sand', 'brass'],
      ['Crushed sand', 'MT'],
    ]) {
      await press('Add');
      await fill({ Name, Unit, 'Unit price': '6500' });
      await press('Save');
    }
    await press('Projects');
    await look('empty');
    await press('Create');
    await fill({ 'Project name': NAME, Client: 'Mill Lane Housing Society', Location: 'Plot 14, Sector 9' });
    await look('new');
    await press('Create project');
    await press('BOQ');
    await look('empty-boq');
    await press('Calculations');
    await press('Open calculators');
    await press('Slab');
    await fill({ Length: '40', Width: '30', Thickness: '0.15' });
    await press('Add to BOQ');
    await look('picker');
    await press(NAME);
    await press('Open');
    await look('unpriced');
    await press('Price Sand');
    await press('River sand');
    await look('price');
    await press('Save rate');
    await press('Add line');
    await fill({
      Description: 'Labour for the frame, with shuttering and curing',
      Quantity: '24500',
      Unit: 'sqft',
      Rate: '1450',
    });
    const hidden = await app.field('Description').evaluate((box) => box.scrollHeight - box.clientHeight);
    assert.ok(hidden <= 1, `${hidden} px of the description are hidden`);
    await press('m²');
    await look('line');
    await press('Save line');
    await fill({ 'Tax %': '18' });
    // 79.2 m³ is 27.969 brass: (27.969 × 6,500 + 24,500 × 1,450) × 1.18
    await see('₹4,21,34,022.23');
    await look('boq');
    await press('Export');
    await look('export');
    await press('Close');
    await press('Calculations');
    await look('calculations');
    await press(/ actions$/);
    await look('calculation-actions');
    await press('Close');
    await press('Slab 40 m × 30 m × 0.15 m');
    await fill({ Length: '20' });
    await press('Save to project');
    await look('update');
    await press(`Update in ${NAME}`);
    await press('Open');
    await see(/^13\.985 brass/);
    await press('Back');
    await look('list');

    const card = await app.control(NAME).boundingBox();
    await page.mouse.move(card.x + 250, card.y + 90);
    await page.mouse.down();
    await page.mouse.move(card.x + 80, card.y + 90, { steps: 12 });
    await page.mouse.up();
    await app.shot('projects-swipe');
    assert.match(page.url(), /projects$/);
    await page.getByTestId('swipe-delete').click();
    await press('Delete');
    await see('No projects yet');
  }));

test('a BOQ scrolls to each new line, and still has its rows after it was left in mid-scroll', () =>
  withApp(async (app) => {
    await app.open('/projects/new');
    await app.fill({ 'Project name': 'Garage' });
    for (const name of ['Create project', 'BOQ']) await app.press(name);
    for (let day = 1; day <= 16; day++) {
      await app.press('Add line');
      await app.fill({ Description: `Labour, day ${day}`, Quantity: '8', Rate: '55' });
      await app.press('Save line');
      assert.ok(await comesInSight(app.control(`Labour, day ${day}`)), `day ${day}`);
    }
    // The tap comes in the same instant as the last scroll event.
    await app.control('Add line').evaluate((button) => {
      document.querySelector('[data-testid=boq]').dispatchEvent(new Event('scroll'));
      button.click();
    });
    await app.page.waitForTimeout(500);
    await app.press('Back');
    await app.page.waitForTimeout(500);
    assert.ok(await comesInSight(app.control('Labour, day 16')));
  }));
