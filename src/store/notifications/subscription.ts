import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { api, type Subscription } from '@/services/api';
import { selectFavorites } from '../favorites';
import type { AppThunk, RootState } from '../store';
import { hasUnloadedUserData } from '../userDataStorage';
import { endSync, startSync } from './pushStatus';
import { addSentToken, removeSentToken } from './sentTokens';

const { putSubscription, deleteSubscription } = api.endpoints;

/** Nothing selects the result of these mutations, so they need no cache entry. */
const UNTRACKED = { track: false };

export const selectNotifyDepartmentIds = createSelector(
  [selectFavorites],
  (favorites) => favorites.filter(({ notify }) => notify).map(({ departmentId }) => departmentId),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The subscription that the server should hold for this device, or null for none. */
export const selectExpectedSubscription = createSelector(
  [
    (state: RootState) => state.settings.notificationsEnabled,
    (state: RootState) => state.settings.pushToken,
    selectNotifyDepartmentIds,
  ],
  (isEnabled, pushToken, departmentIds): Subscription | null =>
    isEnabled && pushToken !== null && departmentIds.length > 0
      ? { pushToken, departmentIds }
      : null,
);

/** Puts before it deletes, so that a token rotation leaves no interval without a subscription. */
function sendSubscription(subscription: Subscription | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (subscription) {
      dispatch(addSentToken(subscription.pushToken));
      await dispatch(putSubscription.initiate({ subscription }, UNTRACKED)).unwrap();
    }
    for (const pushToken of getState().sentTokens.pushTokens) {
      if (pushToken === subscription?.pushToken) continue;
      const subscriptionKey = { pushToken };
      await dispatch(deleteSubscription.initiate({ subscriptionKey }, UNTRACKED)).unwrap();
      dispatch(removeSentToken(pushToken));
    }
  };
}

/**
 * Makes the server hold the expected subscription and no other of this device. Only one sync runs
 * at a time, so that requests cannot be reordered; it repeats if the expectation changed meanwhile.
 */
export function syncSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().pushStatus.isSyncing) return;
    const subscription = selectExpectedSubscription(getState());
    if (!subscription && getState().sentTokens.pushTokens.length === 0) return;
    // Favorites or settings that failed to load are no opt-out.
    if (!subscription && hasUnloadedUserData()) return;

    dispatch(startSync());
    try {
      await dispatch(sendSubscription(subscription));
      dispatch(endSync({ hasFailed: false }));
    } catch {
      dispatch(endSync({ hasFailed: true }));
    }
    if (selectExpectedSubscription(getState()) !== subscription) await dispatch(syncSubscription());
  };
}
