import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStore } from './keyValue';

/** On the web, other pages of the same origin share the store. */
const PREFIX = 'estimator:';

/**
 * iOS keeps every value of up to 1,024 characters in one shared file, and can lose a value that moves into it.
 * A longer value has its own file, which is replaced atomically.
 */
const IOS_OWN_FILE = 1025;

export const deviceStore: KeyValueStore = {
  keys: async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length)),
  // One key at a time, because on Android one bad row fails a whole multiGet.
  get: (key) => AsyncStorage.getItem(PREFIX + key),
  set: (key, value) => AsyncStorage.setItem(PREFIX + key, Platform.OS === 'ios' ? value.padEnd(IOS_OWN_FILE) : value),
  remove: async (keys) => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => PREFIX + key));
  },
};
