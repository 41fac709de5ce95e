import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { steady } from '@/components/common/steady';

function frame() {
  const drawn = jest.fn();
  const Frame = steady(function Frame({ sizes, onPress, children }) {
    drawn();
    return (
      <View>
        <Text onPress={onPress}>{sizes.join(' × ')}</Text>
        {children}
      </View>
    );
  });
  return { Frame, drawn };
}

test('equal data, a new handler and new children leave the frame as it is, and still take effect', () => {
  const { Frame, drawn } = frame();
  const [first, second] = [jest.fn(), jest.fn()];
  const page = (onPress, result) => (
    <Frame sizes={[4, 3]} onPress={onPress}>
      <Text>{result}</Text>
    </Frame>
  );
  render(page(first, '12 bags'));
  screen.rerender(page(second, '15 bags'));
  fireEvent.press(screen.getByText('4 × 3'));
  expect(screen.getByText('15 bags')).toBeTruthy();
  expect([drawn, first, second].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 1]);
});

test('changed data is drawn, and content that is taken away goes', () => {
  const { Frame } = frame();
  render(
    <Frame sizes={[4, 3]}>
      <Text>12 bags</Text>
    </Frame>,
  );
  screen.rerender(<Frame sizes={[5, 3]} />);
  expect(screen.getByText('5 × 3')).toBeTruthy();
  expect(screen.queryByText('12 bags')).toBeNull();
});
