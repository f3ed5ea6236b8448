import type { UnknownAction } from '@reduxjs/toolkit';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { api } from '@/services/api';
import type { AppDispatch } from './store';

/**
 * Reports foreground and reconnection events to the API client, which refetches on both.
 * A lost connection is not reported: only a failed request marks data as stale.
 */
export function subscribeToDeviceEvents(dispatch: AppDispatch): () => void {
  const { onFocus, onFocusLost, onOnline } = api.internalActions;
  let previousNetworkState: NetworkState | undefined;

  // The client skips a query that is running, although its connection may no longer exist.
  function resumeQueries(event: UnknownAction): void {
    for (const query of dispatch(api.util.getRunningQueriesThunk())) {
      void query.then(({ isError }) => {
        if (isError) void query.refetch();
      });
    }
    dispatch(event);
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeQueries(onFocus());
    else dispatch(onFocusLost());
  });
  const networkSubscription = addNetworkStateListener((networkState) => {
    // Android repeats the event whenever a capability, such as the estimated bandwidth, changes.
    if (shallowEqual(networkState, previousNetworkState)) return;
    previousNetworkState = networkState;
    if (networkState.isConnected) resumeQueries(onOnline());
  });
  return () => {
    appStateSubscription.remove();
    networkSubscription.remove();
  };
}
