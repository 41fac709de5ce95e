// The note's screen, with the editor library's own JavaScript, and the test in the place of the WebView's page.
import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { control, fill, launch, press, restart, screen, settle } from '@/tests/support/app';

const postMessage = jest.fn();
Object.assign(View.prototype, { postMessage, requestFocus() {} });

const page = () => screen.getAllByTestId('note-editor').at(-1);
const sent = () => postMessage.mock.calls.map(([text]) => JSON.parse(text));
const fromPage = (type, data) =>
  act(async () => page().props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } }));

async function newNote() {
  await launch('/projects/new');
  await fill({ 'Project name': 'Garage' });
  for (const name of ['Create project', 'Notes', 'New note']) await press(name);
  postMessage.mockClear();
}

describe('a note', () => {
  it('sends a format to the page, shows the page’s answer, and gives the page what was stored', async () => {
    await newNote();
    await press('Checklist');
    expect(sent()).toEqual([{ type: 'FORMAT', name: 'toggle', data: 'checklist' }]);
    await fromPage('FORMATS', ['checklist']);
    expect(control('Checklist')).toBeChecked();
    await fromPage('CONTENT_CHANGE', '<ul><li data-tick="open"><span style="color:red">Cubes</span></li></ul>');
    await press('Back');

    await restart('/projects');
    for (const name of ['Garage', 'Notes', 'Cubes']) await press(name);
    fireEvent(page(), 'load');
    const stored = '<ul><li data-tick="open">Cubes</li></ul>';
    expect(sent()).toContainEqual({ type: 'content', name: 'setHtml', data: stored });
  });

  it('is not stored when it is left empty', async () => {
    await newNote();
    await fromPage('CONTENT_CHANGE', '<div><br></div>');
    await press('Back');
    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  it('keeps its words when a write fails, and stores them on another try', async () => {
    await newNote();
    const write = jest.mocked(AsyncStorage.setItem).getMockImplementation();
    jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('The disk is full'));
    await fromPage('CONTENT_CHANGE', '<div>Gate code</div>');
    await settle();
    jest.mocked(AsyncStorage.setItem).mockImplementation(write);
    expect(screen.getByText('Could not save – try again')).toBeOnTheScreen();
    await press('Try again');
    await restart('/projects');
    for (const name of ['Garage', 'Notes']) await press(name);
    expect(control('Gate code')).toBeOnTheScreen();
  });
});
