import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable } from './Pressable';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radii } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  onPress: () => void;
  onDelete: () => void;
  /** Is handed the row's press, which does nothing at the end of a drag. */
  children: (press: () => void) => ReactNode;
}

/** Swiping left shows Delete. It is hidden from screen readers: each screen also offers a way that needs no swipe. */
export function SwipeRow({ onPress, onDelete, children }: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  const remove = (): void => {
    row.current?.close();
    onDelete();
  };
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      containerStyle={{ borderRadius: radii.lg }}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <Pressable
          testID="swipe-delete"
          aria-hidden
          tabIndex={-1}
          onPress={remove}
          className="ml-2 w-20 items-center justify-center gap-1 rounded-lg bg-error active:opacity-70"
        >
          <Icon name="trash" color="card" />
          <Text variant="chip" color="card">
            Delete
          </Text>
        </Pressable>
      )}
    >
      {children(() => !swiped && onPress())}
    </Swipeable>
  );
}
