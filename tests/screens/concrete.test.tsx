import { expect, it, jest } from '@jest/globals';
import { act, fireEvent } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { saveMaterials } from '@/stores/materials';
import { control, field, fill, launch, press, restart, screen, settle, total } from '@/tests/support/app';

async function typeSlab() {
  await launch();
  await press('Slab');
  await fill({ Length: '4', Width: '3', Thickness: '0.15' });
}

async function priceGoods(prices) {
  const priced = BUILT_IN_MATERIALS.filter(({ id }) => prices[id]);
  void saveMaterials(priced.map((one) => ({ ...one, unitPrice: prices[one.id], currency: '$' })));
  await settle();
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

it('draws the mix on a small phone at a scroll or with the first result, and then keeps it', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 360, height: 640 } });
  try {
    await launch();
    await press('Footing');
    expect(screen.queryByLabelText('Mix ratio')).toBeNull();
    fireEvent.scroll(screen.getByText('Mix and supply'), { nativeEvent: { contentOffset: { x: 0, y: 1 } } });
    expect(field('Mix ratio')).toHaveDisplayValue('1:2:4');

    await press('Back');
    await press('Slab');
    await fill({ Length: '4', Width: '3' });
    expect(screen.queryByLabelText('Mix ratio')).toBeNull();
    await fill({ Thickness: '0.15' });
    await fill({ Thickness: '' });
    expect(field('Mix ratio')).toHaveDisplayValue('1:2:4');
  } finally {
    await act(async () => Dimensions.set({ window }));
  }
});

it('keeps a void with its member through a copy, a removal, an Undo and a restart', async () => {
  await typeSlab();
  await press('Circular slab');
  await press('Slab');
  expect(field('Length')).toHaveDisplayValue('4');

  await press('Add void');
  await fill({ 'Void length': '10', 'Void width': '2' });
  expect(total()).toHaveTextContent(/Voids \(3\.00 m³\) are larger than the concrete \(1\.80 m³\)/);
  await fill({ 'Void length': '5', 'Void width': '1' });
  expect(total()).toHaveTextContent(/Check void size1\.05 m³/);
  expectShown('Void in Slab 1 is longer than its member.');
  await fill({ 'Void length': '2' });
  await press('Remove void');
  expect(total()).toHaveTextContent(/1\.80 m³/);
  await press('Undo');

  await press('Duplicate');
  await fill({ Thickness: '', Name: 'Porch' });
  await press('Done');
  expect(total()).toHaveTextContent(/PorchEnter thickness/);
  await press('Show the problem');
  await fill({ Thickness: '0.1' });
  expect(total()).toHaveTextContent(/2\.50 m³/);

  await press('Remove');
  await fill({ Count: '2' });
  await press('Undo');
  expect(total()).toHaveTextContent(/4\.00 m³/);

  await restart('/calculator/slab');
  await press('Porch');
  expect(field('Void length')).toHaveDisplayValue('2');
  expect(total()).toHaveTextContent(/4\.00 m³/);
});

it('offers a beam the job’s slab, which it then follows', async () => {
  await typeSlab();
  await press('Add member');
  await press('Beam');
  await fill({ Length: '3', 'Span 2': '2', Width: '200', Depth: '450' });
  expect(total()).toHaveTextContent(/2\.25 m³/);
  await press('Slab 1');
  expect(total()).toHaveTextContent(/2\.10 m³/);
  await press('Back');
  await press('Slab 1');
  await fill({ Thickness: '0.25' });
  expect(total()).toHaveTextContent(/3\.20 m³/);
});

it('shows the cost once the Library has prices', async () => {
  await typeSlab();
  expect(screen.queryByText('Cost')).toBeNull();
  await priceGoods({ cement: 9.5 });
  expectShown('Part cost', '$114.00');
  await priceGoods({ sand: 50, gravel: 37.5 });
  // 114 + 0.792 × 50 + 1.584 × 37.5, and that over 1.8 m³.
  expect(total()).toHaveTextContent(/Total cost\$213\.00/);
  expectShown('$118.33');
});

it('offers a saved mix and the last buying unit in the next pour', async () => {
  await typeSlab();
  await press('Tonnes');
  await fill({ 'Mix ratio': '1:2½:3½' });
  await press('My mixes');
  await fill({ 'Mix name': 'Yard mix' });
  await press('Save 1:2.5:3.5');
  await press('Save to project');
  await fill({ 'Project name': 'Yard' });
  await press('Create and save');

  await restart('/calculator/footing');
  await fill({ Length: '2', Width: '1', Depth: '0.5' });
  await press('Yard mix');
  // 1.54 m³ dry: 0.55 m³ of sand at 1,600 kg/m³, and 0.77 m³ of gravel at 1,500.
  expect(total()).toHaveTextContent(/Sand0\.88 tonnesGravel1\.155 tonnes/);
});

it('shows the grade that a lone member took from its own mix, since the order follows it', async () => {
  await typeSlab();
  await press('Duplicate');
  await fill({ 'Own mix': 'M20' });
  await press('Done');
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
  expect(total()).toHaveTextContent(/Check Slab 1/);
});

it('asks about a doubt before the order is shared, and takes its cure', async () => {
  await typeSlab();
  await fill({ Thickness: '150' });
  await press('Share order');
  await press('Change to 150 mm');
  expect(total()).toHaveTextContent(/Wet volume1\.80 m³/);
});

it('closes one page at each press of the phone’s back key, and keeps what was typed', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBackKey = async (heading) => {
    await act(async () => void listen.mock.calls.at(-1)[1]());
    await settle();
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  };
  await typeSlab();
  await press('Duplicate');
  await fill({ Length: '8' });
  await press('Add bars');
  await pressBackKey('Slab 2');
  await pressBackKey('2 members');
  expect(total()).toHaveTextContent(/5\.40 m³/);
  await pressBackKey('Calculators');
  listen.mockRestore();
});
