import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@/data/defaults';
import { repository } from '@/services/storage';
import { control, field, fill, launch, press, restart, screen, settle, total } from '@/tests/support/app';
import { material } from '@/tests/unit/billing/goods';
import { project } from '@/tests/unit/storage/samples';

/** A project "Garage" with this many lines, and these materials in the library. */
async function start(url, lines = 0, materials = []) {
  await repository.put([
    { kind: 'settings', data: DEFAULT_SETTINGS },
    { kind: 'project', data: { ...project('garage', lines), name: 'Garage', currency: '$', taxPct: 0 } },
    ...materials.map((data) => ({ kind: 'material' as const, data })),
  ]);
  await launch(url);
}

const BOQ = '/projects/garage?tab=boq';
const stored = async () => ({
  titles: (await repository.getAll('calculation', 'garage')).map(({ title }) => title).sort(),
  lines: (await repository.get('project', 'garage')).items.map(({ quantity, unit, rate }) => [quantity, unit, rate]),
});

async function sendSlab(button, length = '4') {
  await fill({ Length: length, Width: '3', Thickness: '0.15' });
  await press(button);
}

async function failing(job) {
  const write = jest.mocked(AsyncStorage.setItem).getMockImplementation();
  jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('The disk is full'));
  await job();
  jest.mocked(AsyncStorage.setItem).mockImplementation(write);
  expect(screen.getByText('Could not save – try again')).toBeOnTheScreen();
}

describe('saving', () => {
  it('makes one calculation and one set of lines, however often it is saved and added', async () => {
    await start('/calculator/slab');
    await sendSlab('Save to project');
    await fill({ Title: 'Floor' });
    await press('Garage');
    for (let time = 0; time < 2; time++) {
      await press('Add to BOQ');
      const row = control('Update in Garage');
      await act(async () => [1, 2].forEach(() => fireEvent.press(row)));
      await settle();
    }
    expect(await stored()).toEqual({
      titles: ['Floor'],
      lines: [
        [12, 'bag', 0],
        [0.792, 'm³', 0],
        [1.584, 'm³', 0],
      ],
    });
  });

  it('saves other sizes as a new job only when told to', async () => {
    await start('/calculator/slab');
    await sendSlab('Save to project');
    await fill({ Title: 'Floor' });
    await press('Garage');
    await sendSlab('Save to project', '5');
    await press('Save as a new calculation');
    await press('Garage');
    expect((await stored()).titles).toEqual(['Floor', expect.stringMatching(/^Slab 5/)]);
    await sendSlab('Save to project', '6');
    await press('Update in Garage');
    expect((await stored()).titles).toEqual(['Floor', expect.stringMatching(/^Slab 6/)]);
  });

  it('asks before rates in one currency enter a project in another', async () => {
    await start('/settings');
    await fill({ 'Currency symbol': '₹' });
    await settle();
    await restart('/calculator/houseCost');
    await fill({ 'Area per floor': '100', 'Standard rate': '20000' });
    await press('Add to BOQ');
    await press('Garage');
    expect(screen.getByText(/Its rates are in ₹, and the project is in \$/)).toBeOnTheScreen();
    await press('Cancel');
    expect(await stored()).toEqual({ titles: [], lines: [] });
    await press('Garage');
    await press('Count as $');
    expect((await stored()).lines[0]).toEqual([100, 'm²', 8000]);
  });

  it('saves neither the calculation nor its lines when the BOQ is full', async () => {
    await start('/calculator/slab', 1998);
    await sendSlab('Add to BOQ');
    await press('Garage');
    expect(screen.getByText(/A BOQ holds up to 2,000 lines/)).toBeOnTheScreen();
    const { titles, lines } = await stored();
    expect([titles, lines.length]).toEqual([[], 1998]);
  });
});

describe('the BOQ', () => {
  it('asks for each price in turn, saves it to the Library, and offers a price that has moved', async () => {
    await start('/calculator/slab');
    await sendSlab('Add to BOQ');
    await press('Garage');
    await press('Open');
    await press('Price them');
    await fill({ Rate: '9.5' });
    await failing(() => press('Save rate'));
    await press('Save rate');
    await press('Save rate');
    expect(field('Rate').props.value).toBe('');
    await fill({ Rate: '40' });
    await press('Save to the Library as Sand');
    await press('Save rate');
    await fill({ Rate: '0' });
    await press('Save rate');
    expect(total()).toHaveTextContent(/\$145\.68/);
    expect(screen.queryByText(/unpriced/)).toBeNull();
    expect(await repository.getAll('material')).toMatchObject([{ id: 'cement', unitPrice: 9.5, pack: '50 kg' }]);

    await restart('/library/cement');
    await fill({ 'Unit price': '10' });
    await press('Save');
    await restart(BOQ);
    expect(total()).toHaveTextContent(/\$145\.68/);
    expect(screen.getByText('Cement is now $10.00 / bag in the Library: total +$6.00')).toBeOnTheScreen();
    await press('Take it');
    expect(total()).toHaveTextContent(/\$151\.68/);
    await press('Undo');
    expect(total()).toHaveTextContent(/\$145\.68/);
  });

  it('ties work from the Library to a slab, and keeps a typed quantity when the slab grows', async () => {
    const placing = material('Placing', 'm³', 20, { goods: { kind: 'work', measure: 'concreteM3' } });
    await start('/calculator/slab', 0, [placing]);
    await sendSlab('Add to BOQ');
    await press('Garage');
    await press('Open');
    await press('Add line');
    await press('From library');
    await press('Placing');
    await press('Save line');
    await press('Cement');
    await fill({ Quantity: '2*7' });
    await press('Save line');
    const [{ id }] = await repository.getAll('calculation', 'garage');
    await restart(`/projects/garage/calculation/${id}`);
    await sendSlab('Save to project', '8');
    await press('Update in Garage');
    await press('Open');
    expect((await stored()).lines).toEqual([
      [14, 'bag', 0],
      [1.584, 'm³', 0],
      [3.168, 'm³', 0],
      [3.6, 'm³', 20],
    ]);
    expect(screen.getByText('Calculated: 23 bags')).toBeOnTheScreen();

    await press('Sections');
    await fill({ 'New section': 'Labour' });
    for (const name of ['Add section', 'Placing', 'Done']) await press(name);
    expect(screen.getByText('1 line · $72.00')).toBeOnTheScreen();
  });

  it('says, once a line is saved, which others its rate has reached', async () => {
    await start('/calculator/slab', 0, [material('Cement bag', 'nos', 9.5)]);
    await sendSlab('Add to BOQ');
    await press('Garage');
    await press('Add to BOQ');
    await press('Save as a new calculation');
    for (const name of ['Garage', 'Open', 'Cement']) await press(name);
    await fill({ Rate: '10' });
    await press('Save line');
    // 24 bags at 0.50 more.
    expect(screen.getByText('Also repriced 1 other line. With this one, total +$12.00')).toBeOnTheScreen();
  });

  it('marks a line that disagrees with its calculation, and updates it with one tap', async () => {
    await start('/calculator/slab', 0, [material('Cement bag', 'nos', 9.5)]);
    await sendSlab('Add to BOQ');
    await press('Garage');
    const billed = await repository.get('project', 'garage');
    const [cement, ...others] = billed.items;
    expect(cement).toMatchObject({ quantity: 12, rate: 9.5 });
    const old = { ...cement, quantity: 10, source: { ...cement.source, quantity: 10 } };
    await repository.put([{ kind: 'project', data: { ...billed, items: [old, ...others] } }]);
    await restart(BOQ);
    expect(screen.getByText(/^Out of date with .*: total \+\$19\.00$/)).toBeOnTheScreen();
    await press('Update');
    expect(total()).toHaveTextContent(/\$114\.00/);
    expect(screen.queryByText(/Out of date/)).toBeNull();
  });

  it('prices a line from a chosen material, and uses that material next time', async () => {
    await start('/calculator/slab', 0, [material('River sand', 'cft', 2), material('Pit sand', 'cum', 30)]);
    await sendSlab('Add to BOQ');
    await press('Garage');
    await press('Open');
    await press('Price Sand');
    await press('River sand');
    await press('Save rate');
    // 0.792 m³ is 27.969 ft³.
    expect(total()).toHaveTextContent(/\$55\.94/);
    await restart('/calculator/slab');
    await sendSlab('Add to BOQ', '8');
    await press('Garage');
    expect((await stored()).lines[4]).toEqual([55.938, 'cft', 2]);
  });

  it('adds a line from the library, converts its unit and deletes it', async () => {
    await start(BOQ, 0, [material('Binding wire', 'kg', 1.2)]);
    await press('From library');
    await press('Binding wire');
    await fill({ Quantity: '250' });
    await press('Save line');
    expect(total()).toHaveTextContent(/\$300\.00/);
    await press('Binding wire');
    await fill({ Unit: 'tonne' });
    await press('Save line');
    expect((await stored()).lines).toEqual([[0.25, 'tonne', 1200]]);
    await press('Binding wire');
    await press('Delete line');
    await press('Delete');
    expect(screen.getByText('No lines yet')).toBeOnTheScreen();
  });

  it('wraps a new line’s description in its box, where Return still means Next', async () => {
    await start(BOQ);
    await press('Add line');
    expect(field('Description').props).toMatchObject({ multiline: true, submitBehavior: 'submit' });
  });

  it('keeps a typed line through a refusal, a failed write and a tap on Back', async () => {
    await start(BOQ);
    await press('Add line');
    await fill({ Description: 'Pump hire', Quantity: '-1', Rate: '450' });
    await press('Save line');
    expect(screen.getByText('Quantity: Cannot be negative')).toBeOnTheScreen();
    await fill({ Quantity: '1' });
    await failing(() => press('Save line'));
    await press('Back');
    await press('Keep editing');
    expect(field('Description').props.value).toBe('Pump hire');
    await press('Save line');
    expect((await stored()).lines).toEqual([[1, '', 450]]);
  });

  it('shows no total for a tax rate that cannot be, and mounts few of 2,000 rows', async () => {
    await start(BOQ, 2000);
    expect(screen.getAllByTestId('boq-line').length).toBeLessThan(30);
    await fill({ 'Tax %': '180' });
    expect(total()).toHaveTextContent(/Must be at most 100/);
    expect((await repository.get('project', 'garage')).taxPct).toBe(0);
  });
});
