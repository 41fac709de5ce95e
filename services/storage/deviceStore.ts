import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { safeOnIos } from './iosStore';
import type { KeyValueStore } from './keyValue';

/** On the web, other pages of the same origin share the store. */
const PREFIX = 'estimator:';

const asyncStore: KeyValueStore = {
  keys: async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length)),
  // One key at a time, because on Android one bad row fails a whole multiGet.
  get: (key) => AsyncStorage.getItem(PREFIX + key),
  set: (key, value) => AsyncStorage.setItem(PREFIX + key, value),
  setMany: async (pairs) => {
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs.map(([key, value]) => [PREFIX + key, value]));
  },
  remove: async (keys) => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => PREFIX + key));
  },
};

export const deviceStore: KeyValueStore = Platform.OS === 'ios' ? safeOnIos(asyncStore) : asyncStore;
