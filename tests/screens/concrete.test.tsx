import { expect, it } from '@jest/globals';
import { control, field, fill, launch, press, restart, screen, total } from '@/tests/support/app';

async function typeSlab() {
  await launch();
  await press('Slab');
  await fill({ Length: '4', Width: '3', Thickness: '0.15' });
}

const expectShown = (...texts) => texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

it('sizes a slab from one tap and three numbers (acceptance check 1)', async () => {
  await typeSlab();
  expect(field('Mix ratio')).toHaveDisplayValue('1:2:4');
  expect(field('Wastage')).toHaveDisplayValue('0');
  expect(field('Cement bag mass')).toHaveDisplayValue('50');
  expect(total()).toHaveTextContent(/Wet volume1\.80 m³Cement12 bagsSand0\.792 m³Gravel1\.584 m³/);
  expectShown('2.772 m³', '0.396 m³', '11.4 exact');

  await press('Show the working');
  expectShown('4 × 3 × 0.15', '570.24 kg ÷ 50 kg = 11.405');
  await press('Back');

  await fill({ 'Mix ratio': '1:0:4' });
  expectShown('Every part must be greater than 0');
  expect(screen.queryByText('Results')).toBeNull();
  expect(control('Save to project')).toBeDisabled();

  await press('M20');
  await press('Ready-mix');
  expect(total()).toHaveTextContent(/Order2 m³/);
  expect(screen.queryByText(/Dry/)).toBeNull();
});

it('adds, deducts, marks, removes and restores members, and keeps them over a restart', async () => {
  await typeSlab();
  expect(screen.queryByText('1 member')).toBeNull();
  await press('Circular slab');
  await press('Slab');
  expect(field('Length')).toHaveDisplayValue('4');

  await press('Add void');
  expectShown('2 members');
  await fill({ Length: '10', Width: '2', Name: 'Hatch' });
  expect(total()).toHaveTextContent(/Hatch – Voids \(3\.00 m³\) are larger than the concrete \(1\.80 m³\)/);

  await press('Slab 1');
  await press('Show the problem');
  await fill({ Length: '1' });
  expect(total()).toHaveTextContent(/1\.50 m³/);

  await fill({ Width: '' });
  await press('Remove');
  await press('Show the working');
  await press('Undo');
  expect(screen.queryByText('The working')).toBeNull();
  await fill({ Width: '2' });

  await press('Remove');
  await fill({ Count: '2' });
  await press('Undo');
  expect(total()).toHaveTextContent(/3\.30 m³/);

  await restart('/calculator/slab');
  expect(field('Name')).toHaveDisplayValue('Hatch');
  expect(total()).toHaveTextContent(/3\.30 m³/);
});

it('offers a saved mix and the last buying unit in the next pour', async () => {
  await typeSlab();
  await press('Tonnes');
  await fill({ 'Mix ratio': '1:2½:3½' });
  await press('My mixes');
  await fill({ 'Mix name': 'Yard mix' });
  await press('Save 1:2.5:3.5');

  await restart('/calculator/footing');
  await fill({ Length: '2', Width: '1', Depth: '0.5' });
  await press('Yard mix');
  // 1.54 m³ dry: 0.55 m³ of sand at 1,600 kg/m³, and 0.77 m³ of gravel at 1,500.
  expect(total()).toHaveTextContent(/Sand0\.88 tonneGravel1\.155 tonne/);
});

it('shows the grade that a lone member took from its own mix, since the order follows it', async () => {
  await typeSlab();
  await press('Duplicate');
  await fill({ 'Own mix': 'M20' });
  await press('Slab 1');
  await press('Remove');
  await press('Ready-mix');
  expect(field('Own grade')).toHaveDisplayValue('M20');
});

it('doubts a slab 150 m thick where the result stands, also from another member', async () => {
  await typeSlab();
  await fill({ Thickness: '150' });
  expect(total()).toHaveTextContent(/Check thickness1,800\.00 m³/);
  await press('Duplicate');
  await fill({ Thickness: '0.15' });
  expect(total()).toHaveTextContent(/Check member 1/);
});

it('doubts a void that is larger than its own member, and says why', async () => {
  await typeSlab();
  await press('Duplicate');
  await press('Add void');
  await fill({ Length: '10', Width: '2' });
  // 2 × 1.8 m³ less 3 m³.
  expect(total()).toHaveTextContent(/Check void size0\.60 m³/);
  expectShown(/larger than the member above/);
  await press('Slab 1');
  expect(total()).toHaveTextContent(/Check member 3/);
});

it('asks before it clears several members', async () => {
  await typeSlab();
  await press('Duplicate');
  await press('Start again');
  await press('Cancel');
  expect(total()).toHaveTextContent(/3\.60 m³/);
  await press('Start again');
  await press('Clear');
  expect(field('Length')).toHaveDisplayValue('');
});
