import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  covered: boolean;
  children: ReactNode;
}

/** Keeps its place in a long list while another screen lies over it, and is neither drawn nor computed meanwhile. */
export const Covered = memo(
  function Covered({ covered, children }: Props): ReactElement {
    return (
      <View aria-hidden={covered} className={covered ? 'invisible flex-1' : 'visible flex-1'}>
        {children}
      </View>
    );
  },
  (before, after) => before.covered && after.covered,
);
