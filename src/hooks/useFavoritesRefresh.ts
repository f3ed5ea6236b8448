import { api } from '@/services/api';
import { selectFavorites } from '@/store/favorites';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/store';

function refetchFavoriteStates(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const stateCodes = selectFavorites(getState()).map(({ department }) => department.stateCode);
    const options = { forceRefetch: true, subscribe: false };
    return Promise.all(
      [...new Set(stateCodes)].map((code) =>
        dispatch(api.endpoints.getStateIncidents.initiate({ code }, options)),
      ),
    );
  };
}

/** The returned function refreshes the feed of every state that has a favorite. */
export function useFavoritesRefresh(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => dispatch(refetchFavoriteStates());
}
