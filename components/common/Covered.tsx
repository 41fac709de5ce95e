import { memo, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

interface Props {
  covered: boolean;
  children: ReactNode;
}

/** Keeps its place in a long list while a page that comes after it lies on top, and takes no new children meanwhile. */
export const Covered = memo(
  function Covered({ covered, children }: Props): ReactElement {
    // On a phone a hidden field keeps the focus, and takes the keys that are meant for the page on top.
    useLayoutEffect(() => {
      if (covered) Keyboard.dismiss();
    }, [covered]);
    return (
      <View aria-hidden={covered} className={covered ? 'invisible flex-1' : 'visible flex-1'}>
        {children}
      </View>
    );
  },
  (before, after) => before.covered && after.covered,
);
