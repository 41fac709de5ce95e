// When a field's error or doubt comes and goes.
import { beforeEach, expect, it } from '@jest/globals';
import { act, fireEvent } from '@testing-library/react-native';
import { field, fill, launch, press, screen, settle } from '@/tests/support/app';

const ERROR = /Must be greater than 0/;
const DOUBT = /150 m is unusually large/;

const focus = (label) => act(async () => fireEvent(field(label), 'focus', {}));
const leave = (label) => act(async () => fireEvent(field(label), 'blur', {}));
const type = (label, text) => act(async () => fireEvent.changeText(field(label), text));
const alerts = () => screen.queryAllByRole('alert').map(({ props }) => props.children);

beforeEach(async () => {
  await launch();
  await press('Slab');
  await fill({ Length: '4', Width: '3' });
  await focus('Thickness');
});

it('waits for the text to stop changing, and goes with the key that mends it', async () => {
  for (const text of ['0', '0.', '0.0']) {
    await type('Thickness', text);
    await settle(400);
    expect(alerts()).toEqual([]);
  }
  await settle(400);
  expect(alerts()).toEqual([expect.stringMatching(ERROR)]);
  expect(field('Thickness').props.accessibilityHint).toMatch(ERROR);
  await type('Thickness', '0.08');
  expect(alerts()).toEqual([]);
  expect(field('Thickness').props.value).toBe('0.08');
});

it('shows at once when its field is left, and stays when the field is entered again', async () => {
  await type('Thickness', '0');
  await leave('Thickness');
  await focus('Width');
  expect(alerts()).toEqual([expect.stringMatching(/^Thickness: Must/)]);
  await leave('Width');
  await focus('Thickness');
  expect(alerts()).toEqual([expect.stringMatching(/^Thickness: Must/)]);
});

it('brings a doubt and its cure together', async () => {
  await type('Thickness', '150');
  expect([screen.queryByText(DOUBT), screen.queryByText('150 mm?')]).toEqual([null, null]);
  await settle();
  expect(screen.getByText(DOUBT)).toBeTruthy();
  await press('150 mm?');
  expect(screen.queryByText(DOUBT)).toBeNull();
});
