import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/services/key-value-storage';

/** `namespace` keeps the data sets, and settings and secure storage, apart. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(`${namespace}/${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`${namespace}/${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`${namespace}/${key}`),
  };
}
