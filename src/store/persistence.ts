import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import * as v from 'valibot';

/** Format version of everything in device storage. A format change needs a migration here. */
const STORAGE_VERSION = 1;

interface PersistOptions<State> extends Pick<PersistConfig<State>, 'key' | 'transforms'> {
  /** Stored data that fails this schema is ignored. */
  schema: v.GenericSchema<unknown, State>;
}

/** Persists a reducer under its own key, so that unreadable data affects no other reducer. */
export function createPersistedReducer<State extends object>(
  reducer: Reducer<State>,
  { key, schema, transforms }: PersistOptions<State>,
): ReturnType<typeof persistReducer<State>> {
  return persistReducer(
    {
      key,
      keyPrefix: 'einsatzblick:',
      version: STORAGE_VERSION,
      storage: AsyncStorage,
      transforms,
      // After its timeout, redux-persist would overwrite slow storage with the initial state.
      timeout: 0,
      migrate: async (storedState) => {
        if (!storedState) return undefined;
        const result = v.safeParse(schema, storedState);
        return result.success ? { ...result.output, _persist: storedState._persist } : undefined;
      },
    },
    reducer,
  );
}
