import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

const readOnlyKeys = new Set<string>();
const writeFailureListeners = new Set<() => void>();

/**
 * Storage for data that no server can restore. After a read error, redux-persist writes the
 * initial state; here that key is read-only instead, so that the next launch finds its value.
 */
export const userDataStorage: Storage = {
  async getItem(key: string) {
    readOnlyKeys.delete(key);
    try {
      return await AsyncStorage.getItem(key).catch(() => AsyncStorage.getItem(key));
    } catch {
      markReadOnly(key);
      return null;
    }
  },
  async setItem(key: string, value: string) {
    if (readOnlyKeys.has(key)) return;
    try {
      await AsyncStorage.setItem(key, value);
    } catch {
      writeFailureListeners.forEach((listener) => listener());
    }
  },
  removeItem: (key: string) => AsyncStorage.removeItem(key),
};

/** Ignores writes to `key` until it is read again at the next launch. */
export function markReadOnly(key: string): void {
  readOnlyKeys.add(key);
}

/** True when device storage may hold user data that the store lacks. */
export function hasUnloadedUserData(): boolean {
  return readOnlyKeys.size > 0;
}

export function subscribeToWriteFailures(listener: () => void): () => void {
  writeFailureListeners.add(listener);
  return () => void writeFailureListeners.delete(listener);
}
