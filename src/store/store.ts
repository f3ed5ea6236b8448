import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '@/services/api';
import type { Services } from '@/services/services';
import { favoritesReducer } from './favorites';
import { pushStatusReducer } from './notifications/pushStatus';
import { sentTokensReducer } from './notifications/sentTokens';
import { operatorReducer } from './operator';
import { settingsReducer } from './settings';
import { snapshotsReducer } from './snapshots';

const rootReducer = combineReducers({
  api: api.reducer,
  favorites: favoritesReducer,
  operator: operatorReducer,
  pushStatus: pushStatusReducer,
  sentTokens: sentTokensReducer,
  settings: settingsReducer,
  snapshots: snapshotsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse every stored incident on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
