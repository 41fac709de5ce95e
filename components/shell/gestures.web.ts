// Gestures need no root in a browser, so their library is not loaded until one is drawn.
export { View as GestureHandlerRootView } from 'react-native';
