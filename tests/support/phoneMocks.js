// Stand-ins for the native halves of the libraries. The app's own modules, and the libraries' JavaScript, run as they are.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ decimalSeparator: '.' }]) }));

// The router's testing library installs this mock, whose shared values the bottom sheet cannot use as they come.
jest.mock('react-native-reanimated/mock', () => {
  const makeMutable = (value) => {
    const mutable = {
      value,
      get: () => mutable.value,
      set: (next) => void (mutable.value = typeof next === 'function' ? next(mutable.value) : next),
      modify: (change) => mutable.set(change ?? mutable.value),
    };
    return mutable;
  };
  const { useState } = jest.requireActual('react');
  return {
    ...jest.requireActual('react-native-reanimated/mock'),
    makeMutable,
    useSharedValue: (value) => useState(() => makeMutable(value))[0],
    useReducedMotion: () => false,
    isSharedValue: (value) => Boolean(value?.get),
  };
});
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// With no native side there are no worklets or view handles, which two libraries point out at every render.
for (const level of ['warn', 'error']) {
  const log = console[level];
  console[level] = (...parts) =>
    /callbacks in the gesture are worklets|scrollable node handle/.test(parts[0]) || log(...parts);
}
