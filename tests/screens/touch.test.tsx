// What a thumb and a phone's keyboard do, and a browser's mouse does not.
import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Pressable } from '@/components/common/Pressable';
import { TextBox } from '@/components/common/TextBox';

let clock = 0;

/** Taps each named control this many ms after the last, with the finger at this place. */
function tapping(taps) {
  const pressed = [];
  const controls = { Remove: false, Export: false, 5: true };
  render(
    <>
      {Object.entries(controls).map(([name, repeats]) => (
        <Pressable key={name} testID={name} repeats={repeats} onPress={() => pressed.push(name)} />
      ))}
    </>,
  );
  clock += 10_000;
  for (const [name, ms, pageX = 100] of taps)
    fireEvent.press(screen.getByTestId(name), { nativeEvent: { pageX, pageY: 500, timestamp: (clock += ms) } });
  return pressed.join(' ');
}

describe('a double tap', () => {
  it.each([80, 120, 250])('acts once at %i ms', (ms) =>
    expect(
      tapping([
        ['Remove', 0],
        ['Remove', ms, 106],
      ]),
    ).toBe('Remove'),
  );

  it.each([
    ['misses what the first tap put under the finger', ['Remove', 0], ['Export', 100], 'Remove'],
    ['is two taps after a pause', ['Remove', 0], ['Remove', 400], 'Remove Remove'],
    ['is two taps on neighbouring controls', ['Remove', 0], ['Export', 100, 148], 'Remove Export'],
    ['types a digit twice', ['5', 0], ['5', 80], '5 5'],
    ['types nothing on a keypad that it has opened', ['Export', 0], ['5', 80], 'Export'],
  ])('%s', (_, first, second, pressed) => expect(tapping([first, second])).toBe(pressed));
});

// Android lays the input out again when its font changes, and selects the first digit for the second to replace.
it('keeps an input’s font when its first character is typed', () => {
  const box = (value) => <TextBox testID="box" placeholder="0" value={value} onChangeText={jest.fn()} />;
  const style = () => StyleSheet.flatten(screen.getByTestId('box').props.style);
  render(box(''));
  const empty = style();
  screen.rerender(box('1'));
  expect(empty.fontFamily).toMatch(/^Inter/);
  expect(style()).toEqual(empty);
});
