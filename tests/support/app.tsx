// Drives the real routes as a user would, by what the screen says.
import { afterEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { flushPending } from '@/stores/pending';

export { screen, within };

/** Lets writes, pauses in typing and animations finish. */
export const settle = (ms = 700) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app on whatever the store holds. */
export async function launch(url = '/') {
  renderRouter('./app', { initialUrl: url });
  await settle();
  await settle();
}

/** Closes the app and starts it again. */
export async function restart(url = '/') {
  await act(() => flushPending());
  screen.unmount();
  await launch(url);
}

/** The control of this name that is on top: a sheet or dialog comes after the screen under it. */
export function control(name) {
  const found = screen
    .queryAllByLabelText(name)
    .filter(({ props }) => ['button', 'tab', 'radio', 'checkbox'].includes(props.role ?? props.accessibilityRole));
  return found.at(-1) ?? screen.getByRole('button', { name });
}

export async function press(name) {
  await act(async () => fireEvent.press(control(name)));
  await settle(100);
}

export const field = (label) => screen.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput');

/** Types into fields by label: `fill({ Length: '4' })`. */
export async function fill(texts) {
  for (const [label, text] of Object.entries(texts)) await act(async () => fireEvent.changeText(field(label), text));
  await settle();
}

/** The pinned result or grand total. */
export const total = () => screen.getAllByTestId('total').at(-1);

afterEach(async () => {
  await act(() => flushPending());
  await AsyncStorage.clear();
});
