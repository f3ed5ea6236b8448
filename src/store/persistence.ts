import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, type PersistConfig } from 'redux-persist';
import * as v from 'valibot';
import { subscribeToExternalWrites } from '@/services/externalWrites';
import { markReadOnly, userDataStorage } from './userDataStorage';

/** Format version of everything in device storage. A format change needs a migration here. */
const STORAGE_VERSION = 1;
const KEY_PREFIX = 'einsatzblick:';

interface PersistOptions<State> extends Pick<PersistConfig<State>, 'key' | 'transforms'> {
  /** Stored data that fails this schema is ignored. */
  schema: v.GenericSchema<unknown, State>;
  /** A copy of server data, which may be overwritten even if it could not be read. */
  isCache?: boolean;
}

/** Persists a reducer under its own key, so that unreadable data affects no other reducer. */
export function createPersistedReducer<State extends object>(
  reducer: Reducer<State>,
  { key, schema, transforms, isCache = false }: PersistOptions<State>,
): ReturnType<typeof persistReducer<State>> {
  return persistReducer(
    {
      key,
      keyPrefix: KEY_PREFIX,
      version: STORAGE_VERSION,
      storage: isCache ? AsyncStorage : userDataStorage,
      transforms,
      // After its timeout, redux-persist would overwrite slow storage with the initial state.
      timeout: 0,
      migrate: async (storedState) => {
        if (!storedState?._persist) return undefined;
        const isFromNewerRelease = storedState._persist.version > STORAGE_VERSION;
        if (isFromNewerRelease && !isCache) markReadOnly(`${KEY_PREFIX}${key}`);
        const result = v.safeParse(schema, storedState);
        return result.success ? { ...result.output, _persist: storedState._persist } : undefined;
      },
    },
    reducer,
  );
}

/** Calls `listener` with each valid state that another instance of the app stores under `key`. */
export function subscribeToStoredState<State>(
  { key, schema }: PersistOptions<State>,
  listener: (state: State) => void,
): () => void {
  return subscribeToExternalWrites(`${KEY_PREFIX}${key}`, async () => {
    const config = { key, keyPrefix: KEY_PREFIX, storage: AsyncStorage };
    const result = v.safeParse(schema, await getStoredState(config).catch(() => undefined));
    if (result.success) listener(result.output);
  });
}
