// What only a phone does: its keyboard, its screen reader and its WebView.
import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { RichEditor } from 'react-native-pell-rich-editor';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';
import { confirm } from '@/components/common/confirm';
import { useSheets } from '@/components/common/Sheet';
import { toast } from '@/components/common/toast';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { field, fill, launch, press, screen, settle } from '@/tests/support/app';

const KEYBOARD = 300;
jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true, height: KEYBOARD }));

describe('with the keyboard up', () => {
  it('puts the caret after an extra key, so that the next digit does not replace the selected text', async () => {
    const setSelection = jest.fn();
    Object.assign(TextInput.prototype, { setSelection });
    await launch('/calculator/barWeight');
    await press('Metric');
    await fill({ Length: '12' });
    fireEvent(field('Length'), 'focus', {});
    fireEvent(field('Length'), 'selectionChange', { nativeEvent: { selection: { start: 0, end: 2 } } });
    await press('/');
    expect(field('Length').props.value).toBe('12/');
    expect(setSelection.mock.calls).toEqual([[3, 3]]);
    await press('Imperial');
  });

  it('never hands a field in a sheet its old text after a key, which would move the caret', async () => {
    await launch('/calculator/slab');
    await fill({ Length: '4', Width: '3', Thickness: '0.15' });
    await press('Save to project');
    await fill({ Title: 'slab' });
    // The sheet's owner tells the store as soon as it has been drawn, which is when a phone checks the text.
    const held = [];
    const stop = useSheets.subscribe(() => held.push(field('Title').props.value));
    await fill({ Title: 'Rslab' });
    stop();
    expect([held[0], field('Title').props.value]).toEqual(['Rslab', 'Rslab']);
  });

  it('shows a toast above it, and speaks the toast without holding the screen reader', async () => {
    await launch();
    act(() => toast.done('Mark added'));
    await settle(100);
    expect(screen.UNSAFE_getByType(Toaster).props.offset).toBeGreaterThan(KEYBOARD);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Mark added');
    expect(screen.UNSAFE_queryByType(FullWindowOverlay)).toBeNull();
  });

  it('puts it away when a mark is opened from a search, so that the hidden box takes no keys', async () => {
    await launch('/calculator/schedule');
    await press('Add mark');
    await fill({ A: '2000', 'Bars in each': '1' });
    for (const name of ['Done', 'More', 'Find a mark']) await press(name);
    await fill({ 'Find a mark or member': '01' });
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await press('Mark 01');
    expect(dismiss).toHaveBeenCalled();
  });

  it('puts it away for a question', async () => {
    await launch();
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    act(() => void confirm({ title: 'Discard changes?', text: '', action: 'Discard' }));
    expect(dismiss).toHaveBeenCalled();
    await press('Cancel');
  });
});

it('hides the screen from a screen reader for as long as a sheet is open', async () => {
  await launch('/calculator/barWeight');
  await fill({ Length: '4' });
  await press('Save to project');
  await settle();
  expect(screen.queryByTestId('screens')).toBeNull();
  fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityEscape');
  await settle();
  expect(screen.getByTestId('screens')).toBeOnTheScreen();
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('starts the note editor again after %s', (event) => {
  render(<NoteEditor ref={null} html="<div>Pour day</div>" onChange={jest.fn()} onFormats={jest.fn()} />);
  const dead = screen.UNSAFE_getByType(RichEditor).instance;
  fireEvent(screen.getByTestId('note-editor'), event);
  expect(screen.UNSAFE_getByType(RichEditor).instance === dead).toBe(false);
});
