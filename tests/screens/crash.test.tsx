import { expect, it, jest } from '@jest/globals';
import { control, launch, press, screen } from '@/tests/support/app';

jest.mock('@/components/calculator/FormScreen', () => ({
  FormScreen: () => {
    throw new Error('A fault in a screen');
  },
}));

it('shows a way back from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launch();
  await press('Bar weight');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.queryByText('This screen stopped working')).toBeNull();
  expect(control('Slab')).toBeOnTheScreen();
});
