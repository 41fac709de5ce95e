export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
export { Fragment as KeyboardProvider } from 'react';

const CLOSED = { isVisible: false, height: 0 };

export const useKeyboardState = <T>(select: (state: typeof CLOSED) => T): T => select(CLOSED);
