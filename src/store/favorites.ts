import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { api, type Department, type DepartmentReference } from '@/services/api';
import {
  createFilteredArraySchema,
  departmentSchema,
  timestampSchema,
} from '@/services/api/responseSchemas';
import { createPersistedReducer, subscribeToStoredState } from './persistence';
import type { AppDispatch, AppThunk, RootState } from './store';

export const MAX_FAVORITE_COUNT = 50;

const favoriteSchema = v.object({
  departmentId: v.string(),
  addedAt: timestampSchema,
  notify: v.boolean(),
  /** The server's latest record, which makes the favorite usable offline. */
  department: departmentSchema,
});

export type Favorite = v.InferOutput<typeof favoriteSchema>;

const favoritesStateSchema = v.object({ entries: createFilteredArraySchema(favoriteSchema) });

type FavoritesState = v.InferOutput<typeof favoritesStateSchema>;

const initialState: FavoritesState = { entries: [] };

export function createFavorite(department: Department): Favorite {
  const addedAt = new Date().toISOString();
  return { departmentId: department.id, addedAt, notify: false, department };
}

function findFavorite({ entries }: FavoritesState, departmentId: string): Favorite | undefined {
  return entries.find((favorite) => favorite.departmentId === departmentId);
}

function updateDepartments(state: FavoritesState, departments: DepartmentReference[]): void {
  const departmentsById = new Map(departments.map((department) => [department.id, department]));
  for (const favorite of state.entries) {
    Object.assign(favorite.department, departmentsById.get(favorite.departmentId));
  }
}

const { searchDepartments, getDepartmentIncidents, getStateIncidents } = api.endpoints;

const favoritesSlice = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    insertFavorite: (state, { payload: favorite }: PayloadAction<Favorite>) => {
      state.entries.unshift(favorite);
    },
    replaceFavorites: (state, { payload: entries }: PayloadAction<Favorite[]>) => {
      state.entries = entries;
    },
    removeFavorite: (state, { payload: departmentId }: PayloadAction<string>) => {
      state.entries = state.entries.filter((favorite) => favorite.departmentId !== departmentId);
    },
    setNotify: (state, { payload }: PayloadAction<Pick<Favorite, 'departmentId' | 'notify'>>) => {
      const favorite = findFavorite(state, payload.departmentId);
      if (favorite) favorite.notify = payload.notify;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(searchDepartments.matchFulfilled, (state, { payload }) =>
        updateDepartments(state, payload.departments),
      )
      .addMatcher(getDepartmentIncidents.matchFulfilled, (state, { payload }) =>
        updateDepartments(state, [payload.department]),
      )
      .addMatcher(getStateIncidents.matchFulfilled, (state, { payload }) => {
        const departments = payload.incidents.flatMap((incident) => incident.departments);
        updateDepartments(state, departments);
      }),
});

export const { removeFavorite, setNotify } = favoritesSlice.actions;

const PERSIST_OPTIONS = { key: 'favorites', schema: favoritesStateSchema };

export const favoritesReducer = createPersistedReducer(favoritesSlice.reducer, PERSIST_OPTIONS);

/** Adopts the favorites of another browser tab, which the next write would otherwise discard. */
export function subscribeToStoredFavorites(dispatch: AppDispatch): () => void {
  return subscribeToStoredState(PERSIST_OPTIONS, ({ entries }) =>
    dispatch(favoritesSlice.actions.replaceFavorites(entries)),
  );
}

/** The most recently added favorite is first. */
export function selectFavorites(state: RootState): Favorite[] {
  return state.favorites.entries;
}

export function selectFavorite(state: RootState, departmentId: string): Favorite | undefined {
  return findFavorite(state.favorites, departmentId);
}

/** Keeps an existing favorite unchanged. Returns false when `MAX_FAVORITE_COUNT` prevents it. */
export function addFavorite(favorite: Favorite): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectFavorite(getState(), favorite.departmentId)) return true;
    if (selectFavorites(getState()).length >= MAX_FAVORITE_COUNT) return false;
    dispatch(favoritesSlice.actions.insertFavorite(favorite));
    return true;
  };
}
