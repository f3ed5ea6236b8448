import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { stateCodeSchema } from '@/services/api/responseSchemas';
import { createPersistedReducer, subscribeToStoredState } from './persistence';
import type { AppDispatch } from './store';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'de', 'en'] as const;

// Each fallback is the default, and replaces an unreadable stored value without affecting others.
const settingsSchema = v.object({
  theme: v.fallback(v.picklist(THEME_SETTINGS), 'system'),
  language: v.fallback(v.picklist(LANGUAGE_SETTINGS), 'system'),
  lastStateCode: v.fallback(stateCodeSchema, 'NO'),
  isIntroductionDismissed: v.fallback(v.boolean(), false),
  notificationsEnabled: v.fallback(v.boolean(), false),
  pushToken: v.fallback(v.nullable(v.string()), null),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const initialState: Settings = v.getFallbacks(settingsSchema);

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (settings, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(settings, payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;

const PERSIST_OPTIONS = { key: 'settings', schema: settingsSchema };

export const settingsReducer = createPersistedReducer(settingsSlice.reducer, PERSIST_OPTIONS);

/** Adopts the choices made in another browser tab, which the next write would otherwise discard. */
export function subscribeToStoredSettings(dispatch: AppDispatch): () => void {
  return subscribeToStoredState(PERSIST_OPTIONS, ({ theme, language, isIntroductionDismissed }) =>
    dispatch(updateSettings({ theme, language, isIntroductionDismissed })),
  );
}
